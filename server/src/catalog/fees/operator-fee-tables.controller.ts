import { getDistrict } from '@holgabun/contracts/addresses/districts';
import {
  feeDistrictCodeSchema,
  type FeeRow,
  feeRowSchema,
  type FeeTableQuery,
  feeTableQuerySchema,
  type FeeTableSummary,
  feeTableSummarySchema,
} from '@holgabun/contracts/catalog/fees';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Param, Query, type StreamableFile } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import {
  createCsvFile,
  CSV_MEDIA_TYPE,
  type CsvColumn,
} from '../../platform/spreadsheets/csv-export.ts';
import { FeeTablesService } from './fee-tables.service.ts';

/** The headers of the national standard, so that an edited export imports again. */
const EXPORT_COLUMNS: CsvColumn<FeeRow>[] = [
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
    @Query({ schema: feeTableQuerySchema }) query: FeeTableQuery,
  ): Promise<Page<FeeTableSummary>> {
    return { items: await this.feeTables.listTables(query), nextCursor: null };
  }

  @Get(':districtCode')
  @RequiresPermission('read_fees')
  @Operation('Get a fee table', createPageSchema(feeRowSchema))
  async getFeeTable(
    @Param('districtCode', { schema: feeDistrictCodeSchema }) districtCode: string,
  ): Promise<Page<FeeRow>> {
    return { items: await this.feeTables.listRows(districtCode), nextCursor: null };
  }

  @Get(':districtCode/export')
  @RequiresPermission('manage_fees')
  @Operation('Export a fee table', CSV_MEDIA_TYPE)
  async exportFeeTable(
    @OperatorId() operatorId: string,
    @Param('districtCode', { schema: feeDistrictCodeSchema }) districtCode: string,
  ): Promise<StreamableFile> {
    const rows = await this.feeTables.exportRows(operatorId, districtCode);
    return createCsvFile(`fees-${districtCode}.csv`, EXPORT_COLUMNS, rows);
  }
}
