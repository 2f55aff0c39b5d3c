export const CLOTHES_ERROR_CODES = [
  'INVALID_WEIGHT',
  'PICKUP_DATE_TOO_EARLY',
  'PICKUP_DATE_TOO_LATE',
] as const;

export const CLOTHES_NOTIFICATION_TYPES = [
  'clothes_claimed',
  'clothes_released',
  'clothes_unclaimed',
  'clothes_weighed',
  'clothes_cancelled',
] as const;
