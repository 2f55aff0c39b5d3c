/** A condition on `refunds`. */
export const STUCK_REFUND_SQL = `status = 'pending' AND "failedAttemptCount" > 0`;
