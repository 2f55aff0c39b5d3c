import {
  type ConstructionReport,
  type ConstructionReportDetail,
  constructionReportDetailSchema,
  constructionReportSchema,
  type CreateConstructionReportRequest,
  createConstructionReportRequestSchema,
} from '@holgabun/contracts/construction/construction';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ConstructionReportsService } from './construction-reports.service.ts';

@Controller('construction-reports')
export class ConstructionReportsController {
  constructor(private readonly reports: ConstructionReportsService) {}

  @Get()
  @Operation('List construction reports', createPageSchema(constructionReportSchema))
  listReports(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ConstructionReport>> {
    return this.reports.listReports(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a construction report', constructionReportDetailSchema)
  createReport(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createConstructionReportRequestSchema })
    request: CreateConstructionReportRequest,
  ): Promise<ConstructionReportDetail> {
    return this.reports.createReport(userId, id, request);
  }

  @Get(':id')
  @Operation('Get a construction report', constructionReportDetailSchema)
  getReport(@UserId() userId: string, @IdParam() id: string): Promise<ConstructionReportDetail> {
    return this.reports.getReport(userId, id);
  }

  @Post(':id/withdraw')
  @Idempotent()
  @Operation('Withdraw a construction report', constructionReportDetailSchema)
  withdrawReport(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<ConstructionReportDetail> {
    return this.reports.withdrawReport(userId, id);
  }
}
