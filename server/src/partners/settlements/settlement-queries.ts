import type { SettlementEntry } from '@holgabun/contracts/billing/settlements';
import type { EntityManager } from 'typeorm';
import { buildSeoulDateSql, queryRows } from '../../platform/database/sql.ts';

const RETENTION_INTERVAL = '5 years';

export interface BalanceRow {
  partnerId: string;
  entryIds: string[];
  jobCount: number;
  refundKrw: number;
  amountKrw: number;
}

/** True when the money of the ledger entry with the alias `entry` has been transferred. */
export const IS_ENTRY_SETTLED_SQL = `
  (SELECT settlements.status FROM settlements WHERE settlements.id = entry."settlementId")
    IS NOT DISTINCT FROM 'transferred'`;

/** True for a ledger entry that is a refund, a part of one that was carried forward, or its compensation. */
export const IS_REFUND_SQL = '("amountKrw" < 0 OR "isCarriedForward" OR "isCompensation")';

/**
 * One `BalanceRow` for each partner with entries that are ready at `$1` and in no batch. The lateral
 * join sums one partner at a time, so that a page reads only its own partners' entries.
 */
const BALANCES_SQL = `
  SELECT "partnerId", balance.*
  FROM (SELECT DISTINCT "partnerId" FROM ledger_entries WHERE "settlementId" IS NULL) partner
  JOIN LATERAL (
    SELECT array_agg(id) AS "entryIds", count(*) FILTER (WHERE NOT ${IS_REFUND_SQL}) AS "jobCount",
      coalesce(-sum("amountKrw") FILTER (WHERE ${IS_REFUND_SQL}), 0) AS "refundKrw",
      sum("amountKrw") AS "amountKrw"
    FROM ledger_entries entry
    WHERE entry."partnerId" = partner."partnerId" AND "settlementId" IS NULL
      AND (SELECT "settlementReadyAt" FROM carry_out_requests WHERE id = entry."requestId") <= $1
  ) balance ON "entryIds" IS NOT NULL`;

/**
 * One row for each transfer that is still to be exported or recorded at `$1`. That includes the debt
 * of a closed partner, who has no later batch from which it would be deducted.
 */
export const DUE_TRANSFERS_SQL = `
  SELECT "partnerId" FROM settlements WHERE status = 'reserved'
  UNION ALL SELECT "partnerId" FROM (${BALANCES_SQL}) balances
  WHERE "amountKrw" > 0 OR ("amountKrw" < 0 AND (SELECT "isClosed" FROM partners WHERE id = "partnerId"))`;

export function listBalanceRows(
  manager: EntityManager,
  now: Date,
  afterPartnerId: string,
  limit: number,
): Promise<BalanceRow[]> {
  return queryRows(
    manager,
    `${BALANCES_SQL} WHERE "partnerId" > $2 ORDER BY "partnerId" LIMIT $3`,
    [now, afterPartnerId, limit],
  );
}

export async function findBalanceRow(
  manager: EntityManager,
  now: Date,
  partnerId: string,
): Promise<BalanceRow | undefined> {
  const [row] = await queryRows<BalanceRow>(manager, `${BALANCES_SQL} WHERE "partnerId" = $2`, [
    now,
    partnerId,
  ]);
  return row;
}

export async function assignEntries(
  manager: EntityManager,
  batches: { id: string; entryIds: string[] }[],
): Promise<void> {
  const entryIds = batches.flatMap((batch) => batch.entryIds);
  const settlementIds = batches.flatMap((batch) => batch.entryIds.map(() => batch.id));
  await queryRows(
    manager,
    `UPDATE ledger_entries SET "settlementId" = pair."settlementId"
     FROM unnest($1::uuid[], $2::uuid[]) pair ("entryId", "settlementId") WHERE id = pair."entryId"`,
    [entryIds, settlementIds],
  );
}

export function listSettlementEntries(
  manager: EntityManager,
  settlementId: string,
): Promise<SettlementEntry[]> {
  return queryRows(
    manager,
    `SELECT entry.id, request.id AS "jobId", items, ${buildSeoulDateSql('entry."createdAt"')} AS date,
       entry."amountKrw", "isCarriedForward", "isCompensation"
     FROM ledger_entries entry JOIN carry_out_requests request ON request.id = entry."requestId"
     WHERE "settlementId" = $1 ORDER BY entry."createdAt", entry.id`,
    [settlementId],
  );
}

/**
 * A batch outlasts its retention period while one of its entries is retained, and while its payee
 * is a closed partner with a balance, because it can hold the only copy of their details.
 */
export async function lockExpiredSettlementIds(
  manager: EntityManager,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    manager,
    `SELECT id FROM settlements
     WHERE status <> 'reserved' AND "createdAt" <= $1::timestamptz - $2::interval
       AND coalesce("transferredAt", "createdAt") <= $1::timestamptz - $2::interval
       AND NOT EXISTS (SELECT FROM ledger_entries WHERE "settlementId" = settlements.id)
       AND NOT EXISTS (
         SELECT FROM ledger_entries entry JOIN partners ON partners.id = entry."partnerId"
         WHERE partners.id = settlements."partnerId" AND "isClosed" AND "settlementId" IS NULL
       )
     LIMIT $3 FOR UPDATE SKIP LOCKED`,
    [now, RETENTION_INTERVAL, limit],
  );
  return rows.map((row) => row.id);
}
