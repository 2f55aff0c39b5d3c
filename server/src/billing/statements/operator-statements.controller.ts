import {
  type MonthQuery,
  monthQuerySchema,
  type Statement,
  type StatementEntry,
  type StatementEntryQuery,
  statementEntryQuerySchema,
  statementEntrySchema,
  statementSchema,
} from '@holgabun/contracts/billing/statements';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query, type StreamableFile } from '@nestjs/common';
import { DistrictCodeParam } from '../../catalog/districts/district-code-param.ts';
import {
  assertDistrictInScope,
  type DistrictScope,
  OperatorScope,
} from '../../platform/http/district-scope.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { EXPORT_MEDIA_TYPES } from '../../platform/spreadsheets/table-export.ts';
import { StatementExportsService } from './statement-exports.service.ts';
import { StatementsService } from './statements.service.ts';

@OperatorController('statements/:districtCode')
export class OperatorStatementsController {
  constructor(
    private readonly statementExports: StatementExportsService,
    private readonly statements: StatementsService,
  ) {}

  @Get()
  @RequiresPermission('read_statements')
  @Operation("Get a district's statement of a month", statementSchema)
  getStatement(
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Query({ schema: monthQuerySchema }) { month }: MonthQuery,
  ): Promise<Statement> {
    assertDistrictInScope(scope, districtCode);
    return this.statements.getStatement(districtCode, month);
  }

  @Get('entries')
  @RequiresPermission('read_statements')
  @Operation('List the entries of a statement', createPageSchema(statementEntrySchema))
  listStatementEntries(
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Query({ schema: statementEntryQuerySchema }) query: StatementEntryQuery,
  ): Promise<Page<StatementEntry>> {
    assertDistrictInScope(scope, districtCode);
    return this.statements.listEntries(districtCode, query);
  }

  @Get('export')
  @RequiresPermission('read_statements')
  @Operation('Export a statement', EXPORT_MEDIA_TYPES.xlsx)
  exportStatement(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @DistrictCodeParam() districtCode: string,
    @Query({ schema: monthQuerySchema }) { month }: MonthQuery,
  ): Promise<StreamableFile> {
    assertDistrictInScope(scope, districtCode);
    return this.statementExports.exportStatement(operatorId, districtCode, month);
  }
}
