import {
  CLAIM_RETENTION_YEARS,
  CONTRACT_RETENTION_YEARS,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';

/** The retention period of a claim starts at its decision. */
export async function lockExpiredClaimIds(
  manager: EntityManager,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    manager,
    `SELECT id FROM carry_out_claims
     WHERE "createdAt" <= $1::timestamptz - $2::interval AND "decidedAt" <= $1::timestamptz - $2::interval
     LIMIT $3 FOR UPDATE SKIP LOCKED`,
    [now, `${CLAIM_RETENTION_YEARS} years`, limit],
  );
  return rows.map((row) => row.id);
}

/**
 * The retention period of an ended request starts at its last timeline row, or at the settlement of
 * its ledger entries if that is later. A claim or a pending refund extends it. The partner is locked
 * too, because the deletion of a review changes their rating.
 */
export async function lockExpiredRequestIds(
  manager: EntityManager,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    manager,
    `SELECT id FROM carry_out_requests request
     WHERE status IN ('done', 'cancelled', 'expired') AND "createdAt" <= $1::timestamptz - $2::interval
       AND NOT EXISTS (
         SELECT FROM status_changes WHERE "recordId" = request.id AND "createdAt" > $1::timestamptz - $2::interval
       )
       AND NOT EXISTS (SELECT FROM carry_out_claims WHERE "requestId" = request.id)
       AND NOT EXISTS (
         SELECT FROM ledger_entries LEFT JOIN settlements ON settlements.id = "settlementId"
         WHERE "requestId" = request.id
           AND ("transferredAt" IS NULL OR "transferredAt" > $1::timestamptz - $2::interval)
       )
       AND NOT EXISTS (SELECT FROM refunds WHERE "recordId" = request.id AND status = 'pending')
       AND (request."partnerId" IS NULL OR EXISTS (
         SELECT FROM partners WHERE id = request."partnerId" FOR NO KEY UPDATE SKIP LOCKED
       ))
     LIMIT $3 FOR UPDATE SKIP LOCKED`,
    [now, `${CONTRACT_RETENTION_YEARS} years`, limit],
  );
  return rows.map((row) => row.id);
}
