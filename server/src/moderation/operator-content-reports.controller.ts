import {
  type OperatorContentReport,
  type OperatorContentReportQuery,
  operatorContentReportQuerySchema,
  operatorContentReportSchema,
} from '@holgabun/contracts/moderation';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';

@OperatorController('content-reports')
export class OperatorContentReportsController {
  constructor(private readonly reports: OperatorContentReportsService) {}

  @Get()
  @Returns(createPageSchema(operatorContentReportSchema))
  listReports(
    @Query({ schema: operatorContentReportQuerySchema }) query: OperatorContentReportQuery,
  ): Promise<Page<OperatorContentReport>> {
    return this.reports.listReports(query);
  }

  @Get(':id')
  @Returns(operatorContentReportSchema)
  getReport(@IdParam() id: string): Promise<OperatorContentReport> {
    return this.reports.getReport(id);
  }

  @Post(':id/resolve')
  @Returns(operatorContentReportSchema)
  resolveReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorContentReport> {
    return this.reports.closeReport(operatorId, id, 'resolve');
  }

  @Post(':id/dismiss')
  @Returns(operatorContentReportSchema)
  dismissReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorContentReport> {
    return this.reports.closeReport(operatorId, id, 'dismiss');
  }
}
