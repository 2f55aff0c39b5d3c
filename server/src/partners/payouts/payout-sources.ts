import { buildSeoulDateSql } from '../../platform/database/sql.ts';

/** A condition on `payout`: the seller's report, or the SQL form of `isTransferUnconfirmed`. */
export const MISSING_PAYOUT_SQL = `(payout.status = 'missing'
  OR (payout.status = 'transferred' AND payout."encryptedPayee" IS NOT NULL))`;

/** A condition that holds while the record with the id `idSql` has an outstanding payout. */
export function buildOutstandingPayoutSql(idSql: string): string {
  return `EXISTS (
    SELECT FROM payouts WHERE payouts.id = ${idSql} AND payouts.status IN ('due', 'missing')
  )`;
}

/** The `earningsSql` of a `JobSource` whose partners pay for the records in `tableName`. */
export function buildPayoutEarningsSql(tableName: string, summarySql: string): string {
  return `
    SELECT id, id AS "jobId", ${summarySql}, ${buildSeoulDateSql('"transferredAt"')} AS date,
      "amountKrw", false AS "isCarriedForward", false AS "isCompensation", 'paid_out' AS status
    FROM ${tableName} trade JOIN payouts USING (id)
    WHERE trade."partnerId" = :partnerId AND "transferredAt" IS NOT NULL`;
}
