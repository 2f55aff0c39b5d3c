import {
  type ContentReport,
  contentReportSchema,
  type CreateContentReportRequest,
  createContentReportRequestSchema,
} from '@holgabun/contracts/aggregation/moderation';
import { Body, Controller, Post } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { ContentReportsService } from './content-reports.service.ts';

@Controller('content-reports')
export class ContentReportsController {
  constructor(private readonly reports: ContentReportsService) {}

  @Post()
  @Idempotent()
  @Operation('Create a content report', contentReportSchema)
  createReport(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createContentReportRequestSchema }) body: CreateContentReportRequest,
  ): Promise<ContentReport> {
    return this.reports.createReport(userId, id, body);
  }
}
