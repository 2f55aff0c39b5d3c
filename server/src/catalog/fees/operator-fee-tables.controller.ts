import { getDistrict, knownDistrictCodeSchema } from '@holgabun/contracts/addresses/districts';
import {
  type FeeRow,
  type FeeRowQuery,
  feeRowQuerySchema,
  feeRowSchema,
  type FeeTableQuery,
  feeTableQuerySchema,
  type FeeTableSummary,
  feeTableSummarySchema,
} from '@holgabun/contracts/catalog/fees';
import { type ExportQuery, exportQuerySchema } from '@holgabun/contracts/common/exports';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Param, Query, type StreamableFile } from '@nestjs/common';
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
import {
  createTableExport,
  EXPORT_MEDIA_TYPES,
  type ExportColumn,
} from '../../platform/spreadsheets/table-export.ts';
import { FeeTablesService } from './fee-tables.service.ts';

/** The headers of the national standard, so that an edited export imports again. */
const EXPORT_COLUMNS: ExportColumn<FeeRow>[] = [
  { header: '시도명', getValue: (row) => getDistrict(row.districtCode).province.name },
  { header: '시군구명', getValue: (row) => getDistrict(row.districtCode).name },
  { header: '대형폐기물구분명', getValue: (row) => row.category },
  { header: '대형폐기물명', getValue: (row) => row.itemName },
  { header: '대형폐기물규격', getValue: (row) => row.sizeLabel },
  { header: '수수료', getValue: (row) => row.feeKrw },
];

@OperatorController('fee-tables')
export class OperatorFeeTablesController {
  constructor(private readonly feeTables: FeeTablesService) {}

  @Get()
  @RequiresPermission('read_fees')
  @Operation('List fee tables', createPageSchema(feeTableSummarySchema))
  async listFeeTables(
    @OperatorScope() scope: DistrictScope,
    @Query({ schema: feeTableQuerySchema }) query: FeeTableQuery,
  ): Promise<Page<FeeTableSummary>> {
    return { items: await this.feeTables.listTables(scope, query), nextCursor: null };
  }

  @Get(':districtCode')
  @RequiresPermission('read_fees')
  @Operation('Get a fee table', createPageSchema(feeRowSchema))
  async getFeeTable(
    @OperatorScope() scope: DistrictScope,
    @Param('districtCode', { schema: knownDistrictCodeSchema }) districtCode: string,
    @Query({ schema: feeRowQuerySchema }) query: FeeRowQuery,
  ): Promise<Page<FeeRow>> {
    assertDistrictInScope(scope, districtCode);
    return { items: await this.feeTables.listRows(districtCode, query), nextCursor: null };
  }

  @Get(':districtCode/export')
  @RequiresPermission('manage_fees')
  @Operation('Export a fee table', EXPORT_MEDIA_TYPES.csv)
  async exportFeeTable(
    @OperatorId() operatorId: string,
    @OperatorScope() scope: DistrictScope,
    @Param('districtCode', { schema: knownDistrictCodeSchema }) districtCode: string,
    @Query({ schema: exportQuerySchema }) { format }: ExportQuery,
  ): Promise<StreamableFile> {
    assertDistrictInScope(scope, districtCode);
    const rows = await this.feeTables.exportRows(operatorId, districtCode);
    return createTableExport({
      name: `fees-${districtCode}`,
      format,
      columns: EXPORT_COLUMNS,
      rows,
    });
  }
}
