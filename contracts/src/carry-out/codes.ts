export const CARRY_OUT_ERROR_CODES = [
  'SAME_DAY_CUTOFF_PASSED',
  'SAME_DAY_REQUIRES_TODAY',
  'CARRY_OUT_DATE_PASSED',
  'CARRY_OUT_DATE_TOO_LATE',
  'JOB_DATE_NOT_REACHED',
  'CLAIM_PERIOD_ENDED',
  'CLAIM_PRICE_NOT_LOWER',
] as const;

export const CARRY_OUT_NOTIFICATION_TYPES = [
  'quote_received',
  'chosen_quote_withdrawn',
  'carry_out_expired',
  'carry_out_started',
  'carry_out_completed',
  'carry_out_cancelled',
  'carry_out_refunded',
  'claim_approved',
  'claim_rejected',
  'quote_booked',
  'quote_not_chosen',
  'carry_out_job_cancelled',
  'carry_out_job_confirmed',
  'carry_out_job_disputed',
  'carry_out_job_refunded',
  'carry_out_job_dispute_rejected',
  'settlement_recorded',
] as const;
