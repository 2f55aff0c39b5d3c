import { getDistrict } from '@holgabun/contracts/districts';
import {
  feeDistrictCodeSchema,
  type FeeRow,
  feeRowSchema,
  type FeeTableQuery,
  feeTableQuerySchema,
  type FeeTableSummary,
  feeTableSummarySchema,
} from '@holgabun/contracts/fees';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { createCsvFile, CSV_MEDIA_TYPE, type CsvColumn } from '../spreadsheets/csv-export.ts';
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
  @Returns(createPageSchema(feeTableSummarySchema))
  async listFeeTables(
    @Query({ schema: feeTableQuerySchema }) query: FeeTableQuery,
  ): Promise<Page<FeeTableSummary>> {
    return { items: await this.feeTables.listTables(query), nextCursor: null };
  }

  @Get(':districtCode')
  @Returns(createPageSchema(feeRowSchema))
  async getFeeTable(
    @Param('districtCode', { schema: feeDistrictCodeSchema }) districtCode: string,
  ): Promise<Page<FeeRow>> {
    return { items: await this.feeTables.listRows(districtCode), nextCursor: null };
  }

  @Get(':districtCode/export')
  @Returns(CSV_MEDIA_TYPE)
  async exportFeeTable(
    @OperatorId() operatorId: string,
    @Param('districtCode', { schema: feeDistrictCodeSchema }) districtCode: string,
  ): Promise<StreamableFile> {
    const rows = await this.feeTables.exportRows(operatorId, districtCode);
    return createCsvFile(`fees-${districtCode}.csv`, EXPORT_COLUMNS, rows);
  }
}
