import {
  type DistrictTotal,
  districtTotalSchema,
  type MonthQuery,
  monthQuerySchema,
} from '@holgabun/contracts/billing/statements';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query, type StreamableFile } from '@nestjs/common';
import { type DistrictScope, OperatorScope } from '../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { EXPORT_MEDIA_TYPES } from '../../platform/spreadsheets/table-export.ts';
import { StatementExportsService } from './statement-exports.service.ts';
import { StatementsService } from './statements.service.ts';

@OperatorController('district-totals')
export class OperatorDistrictTotalsController {
  constructor(
    private readonly statementExports: StatementExportsService,
    private readonly statements: StatementsService,
  ) {}

  @Get()
  @RequiresPermission('read_statements')
  @Operation('List the district totals of a month', createPageSchema(districtTotalSchema))
  async listTotals(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: monthQuerySchema }) { month }: MonthQuery,
  ): Promise<Page<DistrictTotal>> {
    return { items: await this.statements.listTotals(scope, month), nextCursor: null };
  }

  @Get('export')
  @RequiresPermission('read_statements')
  @Operation('Export the district totals of a month', EXPORT_MEDIA_TYPES.csv)
  exportTotals(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: monthQuerySchema }) { month }: MonthQuery,
  ): Promise<StreamableFile> {
    return this.statementExports.exportTotals(operatorId, scope, month);
  }
}
