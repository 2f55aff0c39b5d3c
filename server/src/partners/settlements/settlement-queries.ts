/** The unsettled ledger entries whose job is ready for settlement at `$1`. */
export const READY_ENTRIES_SQL = `
  SELECT entry.*, greatest(request."settlementReadyAt", entry."createdAt") AS "readyAt"
  FROM ledger_entries entry JOIN carry_out_requests request ON request.id = entry."requestId"
  WHERE entry."settlementId" IS NULL AND request."settlementReadyAt" <= $1`;

/** One row for each partner whose balance at `$1` is not zero. */
export const BALANCES_SQL = `
  SELECT balance.*, partners."userId", partners."businessName", partners."businessNo",
    users."encryptedBankAccount" IS NOT NULL AS "hasBankAccount"
  FROM (
    SELECT "partnerId", count(*) FILTER (WHERE "amountKrw" > 0) AS "jobCount",
      -sum(least("amountKrw", 0)) AS "refundKrw", sum("amountKrw") AS "amountKrw"
    FROM (${READY_ENTRIES_SQL}) ready_entries
    GROUP BY "partnerId" HAVING sum("amountKrw") <> 0
  ) balance
  JOIN partners ON partners.id = balance."partnerId"
  JOIN users ON users.id = partners."userId"`;

/** True when the money of the ledger entry with the alias `entry` has been transferred. */
export const IS_ENTRY_SETTLED_SQL = 'entry."settlementId" IS NOT NULL';
