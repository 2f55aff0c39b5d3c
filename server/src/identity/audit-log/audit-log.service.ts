import { randomUUID } from 'node:crypto';
import type {
  AuditAction,
  AuditDetails,
  AuditEntry,
  AuditLogQuery,
  AuditTargetType,
} from '@holgabun/contracts/identity/audit-log';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { AuditEntryEntity } from './audit-entry.entity.ts';

export interface OperatorAction {
  operatorId: string;
  action: AuditAction;
  targetType: AuditTargetType;
  targetId?: string;
  details?: AuditDetails;
}

@Injectable()
export class AuditLogService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Call it in the transaction of the change, so that no change commits without its entry. */
  async recordAction(manager: EntityManager, action: OperatorAction): Promise<void> {
    await manager.insert(AuditEntryEntity, {
      ...action,
      id: randomUUID(),
      details: action.details ?? {},
      createdAt: this.clock.now(),
    });
  }

  async listEntries({
    operatorId,
    targetType,
    cursor,
    limit,
  }: AuditLogQuery): Promise<Page<AuditEntry>> {
    const rows = await queryRows<AuditEntryEntity & { operatorName: string }>(
      this.dataSource.manager,
      `SELECT entry.*, operators.name AS "operatorName"
       FROM audit_entries entry JOIN operators ON operators.id = entry."operatorId"
       WHERE ($1::uuid IS NULL OR entry."operatorId" = $1)
         AND ($2::text IS NULL OR entry."targetType" = $2)
         AND (entry."createdAt", entry.id) < ($3, $4)
       ORDER BY entry."createdAt" DESC, entry.id DESC LIMIT $5`,
      [operatorId, targetType, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    return mapPage(toNewestFirstPage(rows, limit), (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
