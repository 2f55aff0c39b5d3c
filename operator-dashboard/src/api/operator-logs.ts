import type {
  AccessLogEntry,
  AccessLogQuery,
  LinkedAuditEntry,
} from '@holgabun/contracts/aggregation/operator-logs';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { AuditLogQuery } from '@holgabun/contracts/identity/audit-log';
import { getJson } from './http-client';

export function listAuditEntries(query: AuditLogQuery): Promise<Page<LinkedAuditEntry>> {
  return getJson('/audit-log', query);
}

export function listAccessLogEntries(query: AccessLogQuery): Promise<Page<AccessLogEntry>> {
  return getJson('/access-log', query);
}
