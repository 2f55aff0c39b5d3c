import {
  type OperatorContentReport,
  type OperatorContentReportQuery,
  operatorContentReportQuerySchema,
  operatorContentReportSchema,
} from '@holgabun/contracts/aggregation/moderation';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorContentReportsService } from './operator-content-reports.service.ts';

@OperatorController('content-reports')
export class OperatorContentReportsController {
  constructor(private readonly reports: OperatorContentReportsService) {}

  @Get()
  @RequiresPermission('moderate_content')
  @Operation('List content reports', createPageSchema(operatorContentReportSchema))
  listReports(
    @Query({ schema: operatorContentReportQuerySchema }) query: OperatorContentReportQuery,
  ): Promise<Page<OperatorContentReport>> {
    return this.reports.listReports(query);
  }

  @Get(':id')
  @RequiresPermission('moderate_content')
  @Operation('Get a content report', operatorContentReportSchema)
  getReport(@IdParam() id: string): Promise<OperatorContentReport> {
    return this.reports.getReport(id);
  }

  @Post(':id/resolve')
  @Idempotent()
  @RequiresPermission('moderate_content')
  @Operation('Resolve a content report', operatorContentReportSchema)
  resolveReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorContentReport> {
    return this.reports.closeReport(operatorId, id, 'resolve');
  }

  @Post(':id/dismiss')
  @Idempotent()
  @RequiresPermission('moderate_content')
  @Operation('Dismiss a content report', operatorContentReportSchema)
  dismissReport(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
  ): Promise<OperatorContentReport> {
    return this.reports.closeReport(operatorId, id, 'dismiss');
  }
}
