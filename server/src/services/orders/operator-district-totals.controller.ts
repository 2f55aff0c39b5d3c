import {
  type DistrictTotal,
  districtTotalSchema,
  type DistrictTotalsQuery,
  districtTotalsQuerySchema,
} from '@holgabun/contracts/orders/operator-orders';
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
import { DistrictTotalsService } from './district-totals.service.ts';

@OperatorController('district-totals')
export class OperatorDistrictTotalsController {
  constructor(private readonly districtTotals: DistrictTotalsService) {}

  @Get()
  @RequiresPermission('read_statements')
  @Operation('List the district totals of a month', createPageSchema(districtTotalSchema))
  async listTotals(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: districtTotalsQuerySchema }) { month }: DistrictTotalsQuery,
  ): Promise<Page<DistrictTotal>> {
    return { items: await this.districtTotals.listTotals(scope, month), nextCursor: null };
  }

  @Get('export')
  @RequiresPermission('read_statements')
  @Operation('Export the district totals of a month', EXPORT_MEDIA_TYPES.csv)
  exportTotals(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: districtTotalsQuerySchema }) { month }: DistrictTotalsQuery,
  ): Promise<StreamableFile> {
    return this.districtTotals.exportTotals(operatorId, scope, month);
  }
}
