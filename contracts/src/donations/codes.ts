export const DONATION_ERROR_CODES = [
  'TAX_ID_REQUIRED',
  'RECEIPT_NOT_REQUESTED',
  'CHARITY_DETAILS_REQUIRED',
] as const;

export const DONATION_NOTIFICATION_TYPES = [
  'donation_collected',
  'donation_reopened',
  'donation_receipted',
  'donation_cancelled',
  'donation_rescheduled',
  'donation_receipt_voided',
] as const;
