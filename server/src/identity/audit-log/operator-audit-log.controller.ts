import {
  type AuditEntry,
  auditEntrySchema,
  type AuditLogQuery,
  auditLogQuerySchema,
} from '@holgabun/contracts/identity/audit-log';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { AuditLogService } from './audit-log.service.ts';

@OperatorController('audit-log')
export class OperatorAuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @RequiresPermission('read_audit_log')
  @Operation('List audit entries', createPageSchema(auditEntrySchema))
  listEntries(
    @Query({ schema: auditLogQuerySchema }) query: AuditLogQuery,
  ): Promise<Page<AuditEntry>> {
    return this.auditLog.listEntries(query);
  }
}
