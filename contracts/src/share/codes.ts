export const SHARE_ERROR_CODES = [
  'AVAILABLE_UNTIL_PASSED',
  'AVAILABLE_UNTIL_TOO_LATE',
  'CANNOT_REQUEST_OWN_POST',
  'CANNOT_TARGET_SELF',
  'CHAT_BLOCKED',
] as const;

export const SHARE_NOTIFICATION_TYPES = [
  'pickup_requested',
  'pickup_withdrawn',
  'pickup_accepted',
  'pickup_declined',
  'pickup_released',
  'pickup_no_show',
  'pickup_confirmation_requested',
  'pickup_completed',
  'pickup_request_expired',
  'share_post_reopened',
  'share_post_expired',
  'share_post_deleted',
  'share_post_removed',
] as const;
