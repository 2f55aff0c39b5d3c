import {
  type AccessLogEntry,
  accessLogEntrySchema,
  type AccessLogQuery,
  accessLogQuerySchema,
} from '@holgabun/contracts/aggregation/operator-logs';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { AccessLogService } from './access-log.service.ts';

@OperatorController('access-log')
export class OperatorAccessLogController {
  constructor(private readonly accessLog: AccessLogService) {}

  @Get()
  @RequiresPermission('read_audit_log')
  @Operation('List operators’ accesses to personal data', createPageSchema(accessLogEntrySchema))
  listEntries(
    @Query({ schema: accessLogQuerySchema }) query: AccessLogQuery,
  ): Promise<Page<AccessLogEntry>> {
    return this.accessLog.listEntries(query);
  }
}
