import {
  type DistrictTotal,
  districtTotalSchema,
  type DistrictTotalsQuery,
  districtTotalsQuerySchema,
} from '@holgabun/contracts/operator-orders';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Query, type StreamableFile } from '@nestjs/common';
import { OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { CSV_MEDIA_TYPE } from '../spreadsheets/csv-export.ts';
import { DistrictTotalsService } from './district-totals.service.ts';

@OperatorController('district-totals')
export class OperatorDistrictTotalsController {
  constructor(private readonly districtTotals: DistrictTotalsService) {}

  @Get()
  @Returns(createPageSchema(districtTotalSchema))
  async listTotals(
    @Query({ schema: districtTotalsQuerySchema }) { month }: DistrictTotalsQuery,
  ): Promise<Page<DistrictTotal>> {
    return { items: await this.districtTotals.listTotals(month), nextCursor: null };
  }

  @Get('export')
  @Returns(CSV_MEDIA_TYPE)
  exportTotals(
    @OperatorId() operatorId: string,
    @Query({ schema: districtTotalsQuerySchema }) { month }: DistrictTotalsQuery,
  ): Promise<StreamableFile> {
    return this.districtTotals.exportTotals(operatorId, month);
  }
}
