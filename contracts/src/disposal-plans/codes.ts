export const PLAN_ERROR_CODES = [
  'PLAN_DEADLINE_OUT_OF_RANGE',
  'PLAN_DEADLINE_BEFORE_PUT_OUT',
  'PLAN_OPTION_UNAVAILABLE',
  'PLAN_TOO_MANY_STICKERS',
  'PLAN_PICKUP_TOO_LARGE',
  'PLAN_CARRY_OUT_TOO_LARGE',
] as const;

export const PLAN_NOTIFICATION_TYPES = [
  'plan_item_shared',
  'plan_records_failed',
  'plan_completed',
] as const;
