export const ORDER_ERROR_CODES = [
  'FEE_ITEM_UNAVAILABLE',
  'PUT_OUT_DATE_TOO_EARLY',
  'PUT_OUT_DATE_TOO_LATE',
  'ORDER_TOTAL_CHANGED',
  'SURCHARGE_WITHOUT_BASE',
  'ORDER_LINE_COLLECTED',
  'MISSED_COLLECTION_TOO_EARLY',
  'AMOUNT_MISMATCH',
  'PAYMENT_IN_PROGRESS',
  'REFUND_EXCEEDS_PAYMENT',
] as const;

export const ORDER_NOTIFICATION_TYPES = [
  'order_scheduled',
  'order_collected',
  'order_collection_failed',
  'order_size_corrected',
  'order_reopened',
  'order_rescheduled',
  'order_date_moved',
  'order_amended',
  'order_increased',
  'order_reduced',
  'order_cancelled',
  'order_refunded',
  'payment_returned',
] as const;
