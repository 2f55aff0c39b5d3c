import {
  type ConstructionReport,
  type ConstructionReportDetail,
  constructionReportDetailSchema,
  constructionReportSchema,
  type CreateConstructionReportRequest,
  createConstructionReportRequestSchema,
} from '@holgabun/contracts/construction';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../http/route-decorators.ts';
import { ConstructionReportsService } from './construction-reports.service.ts';

@Controller('construction-reports')
export class ConstructionReportsController {
  constructor(private readonly reports: ConstructionReportsService) {}

  @Get()
  @Returns(createPageSchema(constructionReportSchema))
  listReports(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ConstructionReport>> {
    return this.reports.listReports(userId, query);
  }

  @Post()
  @Returns(constructionReportDetailSchema)
  createReport(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createConstructionReportRequestSchema })
    request: CreateConstructionReportRequest,
  ): Promise<ConstructionReportDetail> {
    return this.reports.createReport(userId, id, request);
  }

  @Get(':id')
  @Returns(constructionReportDetailSchema)
  getReport(@UserId() userId: string, @IdParam() id: string): Promise<ConstructionReportDetail> {
    return this.reports.getReport(userId, id);
  }
}
