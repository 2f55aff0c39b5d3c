export const PARTNER_ERROR_CODES = [
  'PARTNER_NOT_APPROVED',
  'PARTNER_CHECKS_INCOMPLETE',
  'INVALID_BUSINESS_NO',
  'DOCUMENT_UNREADABLE',
  'DOCUMENT_UNAVAILABLE',
  'TIME_WINDOW_ENDED',
  'BUSINESS_NO_IN_USE',
  'PARTNER_UNDERAGE',
] as const;

export const PARTNER_NOTIFICATION_TYPES = [
  'partner_approved',
  'partner_rejected',
  'partner_suspended',
  'partner_reinstated',
  'partner_change_approved',
  'partner_change_rejected',
  'review_received',
  'carry_out_job_posted',
  'purchase_job_posted',
  'clothes_job_posted',
] as const;
