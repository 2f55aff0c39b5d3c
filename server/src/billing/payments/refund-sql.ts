/** A condition on `refunds`. */
export const OVERDUE_REFUND_SQL = `status = 'pending' AND "failedAttemptCount" > 0`;
