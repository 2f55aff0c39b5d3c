import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';

const RETENTION_INTERVAL = '5 years';

/**
 * Locks the payments of purged accounts whose retention period has ended. The period runs from the
 * payment or its latest refund. Money that is still owed keeps its record.
 */
export async function lockExpiredPaymentIds(
  manager: EntityManager,
  now: Date,
  limit: number,
): Promise<string[]> {
  const payments = await queryRows<{ id: string }>(
    manager,
    `SELECT id FROM payments
     WHERE "userId" IS NULL AND "createdAt" <= $1::timestamptz - $2::interval
       AND status <> 'pending' AND "refundedKrw" = "refundRequestedKrw"
       AND NOT EXISTS (
         SELECT 1 FROM refunds
         WHERE "paymentId" = payments.id AND "refundedAt" > $1::timestamptz - $2::interval
       )
     LIMIT $3 FOR UPDATE SKIP LOCKED`,
    [now, RETENTION_INTERVAL, limit],
  );
  return payments.map((payment) => payment.id);
}
