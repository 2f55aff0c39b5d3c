/** A condition on `donations`. */
export const AWAITING_VALUATION_SQL = `status = 'collected' AND "isReceiptRequested"`;
