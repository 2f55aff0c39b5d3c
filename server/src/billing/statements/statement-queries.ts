import { type DistrictTotal, getStatementMonth } from '@holgabun/contracts/billing/statements';
import type { EntityManager } from 'typeorm';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import type { StatementEntryEntity } from './statement-entry.entity.ts';

export type NewStatementEntry = Pick<
  StatementEntryEntity,
  'id' | 'orderId' | 'type' | 'amountKrw' | 'occurredAt'
>;

const FIRST_OPEN_MONTH_SQL = `
  SELECT to_char(to_date(max(month), 'YYYY-MM') + interval '1 month', 'YYYY-MM') FROM statement_closings`;

/** Copies the order's district and number. The month is that of `occurredAt`, unless it is closed. */
export async function insertEntry(
  manager: EntityManager,
  { id, orderId, type, amountKrw, occurredAt }: NewStatementEntry,
): Promise<void> {
  await queryRow(
    manager,
    `INSERT INTO statement_entries (id, "orderId", type, "amountKrw", "occurredAt", month, "districtCode", "reservationNo")
     SELECT $1, id, $3, $4, $5, greatest($6, (${FIRST_OPEN_MONTH_SQL})), "districtCode", "reservationNo"
     FROM orders WHERE id = $2 RETURNING id`,
    [id, orderId, type, amountKrw, occurredAt, getStatementMonth(occurredAt)],
  );
}

/** Returns one row for each district of `scope` that has an entry in `month`. */
export function sumEntries(
  manager: EntityManager,
  scope: DistrictScope,
  month: string,
): Promise<DistrictTotal[]> {
  return queryRows(
    manager,
    `SELECT "districtCode", count(*) FILTER (WHERE type = 'charge') AS "orderCount",
       coalesce(sum("amountKrw") FILTER (WHERE type IN ('charge', 'top_up')), 0) AS "chargedKrw",
       coalesce(-sum("amountKrw") FILTER (WHERE type IN ('cancellation', 'reduction')), 0) AS "refundedKrw",
       coalesce(sum("amountKrw") FILTER (WHERE type = 'adjustment'), 0) AS "adjustedKrw",
       sum("amountKrw") AS "owedKrw",
       (SELECT coalesce(sum(remittances."amountKrw"), 0) FROM remittances
        WHERE month = $1 AND "districtCode" = entry."districtCode" AND "voidReason" IS NULL) AS "remittedKrw"
     FROM statement_entries entry
     WHERE month = $1 AND ($2::text[] IS NULL OR "districtCode" = ANY($2))
     GROUP BY "districtCode" ORDER BY "districtCode"`,
    [month, scope],
  );
}
