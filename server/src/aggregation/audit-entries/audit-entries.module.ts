import { Module } from '@nestjs/common';
import { AuditEntryQueriesService } from './audit-entry-queries.service.ts';
import { OperatorAuditLogController } from './operator-audit-log.controller.ts';

/** Reads the audit log together with the records that it refers to. `AuditLogModule` writes it. */
@Module({
  controllers: [OperatorAuditLogController],
  providers: [AuditEntryQueriesService],
})
export class AuditEntriesModule {}
