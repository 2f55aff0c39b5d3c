import {
  type LinkedAuditEntry,
  linkedAuditEntrySchema,
} from '@holgabun/contracts/aggregation/operator-logs';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { type AuditLogQuery, auditLogQuerySchema } from '@holgabun/contracts/identity/audit-log';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { AuditEntryQueriesService } from './audit-entry-queries.service.ts';

@OperatorController('audit-log')
export class OperatorAuditLogController {
  constructor(private readonly entries: AuditEntryQueriesService) {}

  @Get()
  @RequiresPermission('read_audit_log')
  @Operation('List audit entries', createPageSchema(linkedAuditEntrySchema))
  listEntries(
    @Query({ schema: auditLogQuerySchema }) query: AuditLogQuery,
  ): Promise<Page<LinkedAuditEntry>> {
    return this.entries.listEntries(query);
  }
}
