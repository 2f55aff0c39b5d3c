import type { OutstandingAmounts } from '@holgabun/contracts/aggregation/account-deletion';
import type { EntityManager } from 'typeorm';
import { IS_ENTRY_SETTLED_SQL } from '../../partners/settlements/settlement-queries.ts';
import { queryRow } from '../../platform/database/sql.ts';

const OUTSTANDING_PAYOUTS_SQL = `
  SELECT coalesce(sum("amountKrw"), 0) FROM payouts WHERE status IN ('due', 'missing')`;
const PARTNER_ID_SQL = 'SELECT id FROM partners WHERE "userId" = users.id';
const UNSETTLED_BALANCE_SQL = `
  SELECT sum("amountKrw") FROM ledger_entries entry
  WHERE "partnerId" = (${PARTNER_ID_SQL}) AND NOT (${IS_ENTRY_SETTLED_SQL})`;

/** The columns of `OutstandingAmounts`, for a query that reads `users`. */
export const OUTSTANDING_AMOUNT_COLUMNS = `
  (${OUTSTANDING_PAYOUTS_SQL} AND "userId" = users.id)
    + greatest((${UNSETTLED_BALANCE_SQL}), 0) AS "receivableKrw",
  (${OUTSTANDING_PAYOUTS_SQL} AND "partnerId" = (${PARTNER_ID_SQL}))
    + greatest(-(${UNSETTLED_BALANCE_SQL}), 0) AS "payableKrw"`;

export function getOutstandingAmounts(
  manager: EntityManager,
  userId: string,
): Promise<OutstandingAmounts> {
  return queryRow(manager, `SELECT ${OUTSTANDING_AMOUNT_COLUMNS} FROM users WHERE id = $1`, [
    userId,
  ]);
}
