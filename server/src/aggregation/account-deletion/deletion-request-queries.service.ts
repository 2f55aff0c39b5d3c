import {
  type DeletionRequest,
  type DeletionRequestQuery,
  type OutstandingAmounts,
  PURGE_DELAY_MS,
} from '@holgabun/contracts/aggregation/account-deletion';
import type { Page } from '@holgabun/contracts/common/pagination';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import type { DeletionRequestEntity } from './deletion-request.entity.ts';
import { OUTSTANDING_AMOUNT_COLUMNS } from './outstanding-amount-queries.ts';

type RequestRow = DeletionRequestEntity &
  OutstandingAmounts &
  Pick<DeletionRequest, 'displayName' | 'phone'>;

function toDeletionRequest(row: RequestRow): DeletionRequest {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    purgeDueAt: addDuration(row.createdAt, PURGE_DELAY_MS).toISOString(),
    purgedAt: row.purgedAt?.toISOString() ?? null,
  };
}

@Injectable()
export class DeletionRequestQueriesService {
  constructor(private readonly manager: EntityManager) {}

  async listRequests({
    status,
    cursor,
    limit,
  }: DeletionRequestQuery): Promise<Page<DeletionRequest>> {
    const rows = await queryRows<RequestRow>(
      this.manager,
      `SELECT request.*, nullif(users."displayName", '') AS "displayName",
         nullif(users.phone, '') AS phone, ${OUTSTANDING_AMOUNT_COLUMNS}
       FROM deletion_requests request JOIN users ON users.id = request.id
       WHERE ($1::text IS NULL OR request.status = $1)
         AND (request."createdAt", request.id) < ($2, $3)
       ORDER BY request."createdAt" DESC, request.id DESC LIMIT $4`,
      [status, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    return mapPage(toNewestFirstPage(rows, limit), toDeletionRequest);
  }
}
