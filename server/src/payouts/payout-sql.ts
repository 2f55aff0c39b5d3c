/** A condition that holds while the record with the id `idSql` still waits for its money. */
export function buildOutstandingPayoutSql(idSql: string): string {
  return `EXISTS (
    SELECT FROM payouts WHERE payouts.id = ${idSql} AND payouts.status IN ('due', 'missing')
  )`;
}
