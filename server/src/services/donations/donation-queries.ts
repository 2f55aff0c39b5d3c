import type { DonationYearTotal } from '@holgabun/contracts/donations/donations';
import type { EntityManager } from 'typeorm';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import type { ReceiptCounterEntity } from './receipt-counter.entity.ts';

export function listYearTotals(
  manager: EntityManager,
  userId: string,
): Promise<DonationYearTotal[]> {
  return queryRows(
    manager,
    `SELECT extract(year FROM "collectedDate")::integer AS year,
       count(*) AS "receiptCount", sum("amountKrw") AS "amountKrw"
     FROM donations WHERE "userId" = $1 AND status = 'receipted'
     GROUP BY year ORDER BY year DESC`,
    [userId],
  );
}

/** Creates the counter of `year` at 1 if it is missing. Its row stays locked until the commit. */
export function incrementReceiptCounter(
  manager: EntityManager,
  year: number,
): Promise<ReceiptCounterEntity> {
  return queryRow(
    manager,
    `INSERT INTO receipt_counters (year, "issuedCount") VALUES ($1, 1)
     ON CONFLICT (year) DO UPDATE SET "issuedCount" = receipt_counters."issuedCount" + 1
     RETURNING *`,
    [year],
  );
}
