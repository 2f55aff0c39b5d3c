import type {
  CauseTotal,
  Difference,
  DifferenceCause,
  Reconciliation,
} from '@holgabun/contracts/billing/reconciliation';
import { CONTRACT_RETENTION_YEARS } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { EntityManager } from 'typeorm';
import { IS_ENTRY_SETTLED_SQL } from '../../partners/settlements/settlement-queries.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';

/** `$1` is the month in every statement of this file, and `$2` the current instant. */
function buildInMonthSql(column: string): string {
  const startSql = `($1::text || '-01')::timestamp`;
  return `"${column}" >= ${startSql} AT TIME ZONE 'Asia/Seoul'
    AND "${column}" < (${startSql} + interval '1 month') AT TIME ZONE 'Asia/Seoul'`;
}

const CHARGES_SQL = `payments WHERE ${buildInMonthSql('paidAt')}`;
const REFUNDS_SQL = `refunds WHERE ${buildInMonthSql('refundedAt')}`;
const STATEMENT_ENTRIES_SQL = 'statement_entries WHERE month = $1';
const LEDGER_ENTRIES_SQL = `ledger_entries entry WHERE ${buildInMonthSql('createdAt')}`;

/** What each of the month's transfers paid beyond its entries. It is zero, except for a write-off. */
const OVERPAYMENTS_SQL = `(
  SELECT id, CASE WHEN "isWriteOff" THEN 0 ELSE "amountKrw" END
    - ${buildSumSql('ledger_entries WHERE "settlementId" = settlements.id')} AS "amountKrw"
  FROM settlements WHERE status = 'transferred' AND ${buildInMonthSql('transferredAt')}
) overpayment`;

function buildSumSql(rowsSql: string): string {
  return `(SELECT coalesce(sum("amountKrw"), 0)::bigint FROM ${rowsSql})`;
}

/** The records whose money in the month differs from what they added to the amounts owed. */
const UNBALANCED_RECORDS_SQL = `
  SELECT id, sum("receivedKrw")::bigint AS "receivedKrw", sum("owedKrw")::bigint AS "owedKrw"
  FROM (
    SELECT "recordId" AS id, "amountKrw" AS "receivedKrw", 0 AS "owedKrw" FROM ${CHARGES_SQL}
    UNION ALL SELECT "recordId", -"amountKrw", 0 FROM ${REFUNDS_SQL}
    UNION ALL SELECT "orderId", 0, "amountKrw" FROM ${STATEMENT_ENTRIES_SQL}
    UNION ALL SELECT "requestId", 0, "amountKrw" FROM ${LEDGER_ENTRIES_SQL}
    UNION ALL SELECT id, 0, "amountKrw"::integer FROM ${OVERPAYMENTS_SQL}
  ) movement
  GROUP BY id HAVING sum("receivedKrw") <> sum("owedKrw")`;

/**
 * The money of `record` in all months that is neither refunded, due to be refunded, nor owed.
 * A district is owed a fee until its refund is confirmed, so that pending refund is not subtracted.
 */
const UNASSIGNED_AMOUNT_SQL = `
  ${buildSumSql('payments WHERE "recordId" = record.id AND "paidAt" IS NOT NULL')}
  - ${buildSumSql(`refunds WHERE "recordId" = record.id AND (status <> 'pending' OR "districtCode" IS NULL)`)}
  - ${buildSumSql(`statement_entries WHERE "orderId" = record.id AND type <> 'adjustment'`)}
  - ${buildSumSql('ledger_entries WHERE "requestId" = record.id AND NOT "isCompensation"')}`;

/** The payments of `record` and its other rows are deleted separately, so either can be missing. */
const HAS_RETENTION_ENDED_SQL = `least(
    settlements."transferredAt",
    (SELECT min("createdAt") FROM payments WHERE "recordId" = record.id),
    (SELECT "createdAt" FROM orders WHERE id = record.id),
    (SELECT "createdAt" FROM carry_out_requests WHERE id = record.id)
  ) <= $2::timestamptz - interval '${CONTRACT_RETENTION_YEARS} years'`;

const DIFFERENCES_SQL = `
  SELECT record.*, settlements.id IS NOT NULL AS "isSettlement", CASE
    WHEN (SELECT status FROM carry_out_requests WHERE id = record.id) = 'booked' THEN 'job_not_completed'
    WHEN settlements."isWriteOff" AND record."owedKrw" = -settlements."amountKrw" THEN 'adjustment'
    WHEN settlements.id IS NOT NULL OR ${UNASSIGNED_AMOUNT_SQL} <> 0
      THEN CASE WHEN ${HAS_RETENTION_ENDED_SQL} THEN 'retention_ended' ELSE 'unexplained' END
    WHEN ${buildSumSql(`${STATEMENT_ENTRIES_SQL} AND "orderId" = record.id AND type = 'adjustment'`)} <> 0
      OR ${buildSumSql(`${LEDGER_ENTRIES_SQL} AND "requestId" = record.id AND "isCompensation"`)} <> 0
      THEN 'adjustment'
    WHEN ${buildSumSql(`refunds WHERE "recordId" = record.id AND status = 'pending'`)} > 0
      THEN 'refund_pending'
    ELSE 'other_month' END AS cause
  FROM (${UNBALANCED_RECORDS_SQL}) record LEFT JOIN settlements ON settlements.id = record.id`;

/** Grouping a month's records spills to disk under the default `work_mem` of 4 MB. */
export async function raiseWorkMemory(manager: EntityManager): Promise<void> {
  await manager.query(`SET LOCAL work_mem = '64MB'`);
}

export function sumMonth(
  manager: EntityManager,
  month: string,
): Promise<Omit<Reconciliation, 'differenceKrw' | 'causes'>> {
  return queryRow(
    manager,
    `SELECT ${buildSumSql(CHARGES_SQL)} AS "chargedKrw", ${buildSumSql(REFUNDS_SQL)} AS "refundedKrw",
       ${buildSumSql(STATEMENT_ENTRIES_SQL)} AS "districtOwedKrw",
       ${buildSumSql('remittances WHERE month = $1 AND "voidReason" IS NULL')} AS "districtPaidKrw",
       ${buildSumSql(LEDGER_ENTRIES_SQL)} + "overpaidKrw" AS "partnerOwedKrw",
       ${buildSumSql(`${LEDGER_ENTRIES_SQL} AND ${IS_ENTRY_SETTLED_SQL}`)} + "overpaidKrw" AS "partnerPaidKrw"
     FROM ${buildSumSql(OVERPAYMENTS_SQL)} total ("overpaidKrw")`,
    [month],
  );
}

export function sumDifferences(
  manager: EntityManager,
  month: string,
  now: Date,
): Promise<CauseTotal[]> {
  return queryRows(
    manager,
    `SELECT cause, count(*) AS "recordCount", sum("receivedKrw" - "owedKrw")::bigint AS "differenceKrw"
     FROM (${DIFFERENCES_SQL}) difference GROUP BY cause ORDER BY cause DESC`,
    [month, now],
  );
}

export function listDifferenceRows(
  manager: EntityManager,
  filters: { month: string; cause?: DifferenceCause },
  now: Date,
  afterId: string,
  limit: number,
): Promise<Difference[]> {
  return queryRows(
    manager,
    `SELECT id, "receivedKrw", "owedKrw", cause,
       (SELECT "reservationNo" FROM orders WHERE id = difference.id) AS "reservationNo",
       CASE WHEN "isSettlement" THEN 'settlement'
         WHEN EXISTS (SELECT FROM payments WHERE "recordId" = difference.id AND "payableType" = 'carry_out')
           OR EXISTS (SELECT FROM carry_out_requests WHERE id = difference.id)
           THEN 'carry_out'
         ELSE 'order' END AS "recordType"
     FROM (${DIFFERENCES_SQL}) difference
     WHERE id > $3 AND ($4::text IS NULL OR cause = $4) ORDER BY id LIMIT $5`,
    [filters.month, now, afterId, filters.cause ?? null, limit],
  );
}
