import {
  type AuditEntry,
  auditEntrySchema,
  type AuditLogQuery,
  auditLogQuerySchema,
} from '@holgabun/contracts/audit-log';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Get, Query } from '@nestjs/common';
import { OperatorController, Returns } from '../http/route-decorators.ts';
import { AuditLogService } from './audit-log.service.ts';

@OperatorController('audit-log')
export class OperatorAuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @Returns(createPageSchema(auditEntrySchema))
  listEntries(
    @Query({ schema: auditLogQuerySchema }) query: AuditLogQuery,
  ): Promise<Page<AuditEntry>> {
    return this.auditLog.listEntries(query);
  }
}
