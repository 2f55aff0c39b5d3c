export const CLOTHES_ERROR_CODES = [
  'INVALID_WEIGHT',
  'PICKUP_DATE_TOO_EARLY',
  'PICKUP_DATE_TOO_LATE',
  'PICKUP_DATE_NOT_REACHED',
] as const;

export const CLOTHES_NOTIFICATION_TYPES = [
  'clothes_claimed',
  'clothes_released',
  'clothes_unclaimed',
  'clothes_weighed',
  'clothes_cancelled',
  'clothes_rescheduled',
  'clothes_weight_corrected',
  'clothes_expired',
] as const;
