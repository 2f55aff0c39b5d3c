import type { LinkedAuditEntry } from '@holgabun/contracts/aggregation/operator-logs';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { AuditLogQuery } from '@holgabun/contracts/identity/audit-log';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { AuditEntryEntity } from '../../identity/audit-log/audit-entry.entity.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { findDistrictLink, findRecordLinks, type LinkSource } from '../record-link-queries.ts';

/** Documents and fee rows are deleted in normal use, so their entries link to what held them. */
function getLinkSource({ targetType, targetId, details }: AuditEntryEntity): LinkSource {
  if (targetType === 'partner_document') {
    return { type: 'partner', id: String(details.partnerId) };
  }
  if (targetType === 'fee_item') {
    return { type: 'fee_table', id: String(details.districtCode) };
  }
  return { type: targetType, id: targetId ?? '' };
}

@Injectable()
export class AuditEntryQueriesService {
  constructor(private readonly manager: EntityManager) {}

  async listEntries({
    operatorId,
    targetType,
    cursor,
    limit,
  }: AuditLogQuery): Promise<Page<LinkedAuditEntry>> {
    const rows = await queryRows<AuditEntryEntity & { operatorName: string }>(
      this.manager,
      `SELECT entry.*, operators.name AS "operatorName"
       FROM audit_entries entry JOIN operators ON operators.id = entry."operatorId"
       WHERE ($1::uuid IS NULL OR entry."operatorId" = $1)
         AND ($2::text IS NULL OR entry."targetType" = $2)
         AND (entry."createdAt", entry.id) < ($3, $4)
       ORDER BY entry."createdAt" DESC, entry.id DESC LIMIT $5`,
      [operatorId, targetType, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    const linksById = await findRecordLinks(this.manager, rows.map(getLinkSource));
    return mapPage(toNewestFirstPage(rows, limit), (row) => {
      const source = getLinkSource(row);
      const target = linksById.get(source.id) ?? findDistrictLink(source) ?? null;
      return { ...row, target, createdAt: row.createdAt.toISOString() };
    });
  }
}
