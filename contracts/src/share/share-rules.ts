import { addDuration, DAY_MS, HOUR_MS } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';

export const MAX_POST_TITLE_LENGTH = 40;
export const MAX_POST_DESCRIPTION_LENGTH = 500;
export const MAX_PICKUP_MESSAGE_LENGTH = 300;
export const MAX_AVAILABLE_DAYS = 14;
export const FEED_RADII_KM = [1, 3, 5, 10] as const;

/** A pickup that only one side has confirmed completes after this time. */
export const PICKUP_CONFIRMATION_TIMEOUT_MS = 48 * HOUR_MS;

/** The owner can report a no-show this long after accepting the request. */
export const NO_SHOW_DELAY_MS = 2 * HOUR_MS;

/** A reservation that neither side has marked Picked up expires this long after `availableUntil`. */
export const RESERVATION_GRACE_PERIOD_MS = 7 * DAY_MS;

export const SHARE_POST_STATUSES = ['open', 'reserved', 'picked_up', 'expired', 'deleted'] as const;
export type SharePostStatus = (typeof SHARE_POST_STATUSES)[number];

/** A reserved post expires when it is released after `availableUntil`, or after its grace period. */
export const SHARE_POST_STATUS_TRANSITIONS: StatusTransitions<SharePostStatus> = {
  open: ['reserved', 'expired', 'deleted'],
  reserved: ['open', 'picked_up', 'expired', 'deleted'],
  expired: ['deleted'],
  picked_up: ['deleted'],
  deleted: [],
};

export const PICKUP_REQUEST_STATUSES = ['pending', 'accepted', 'declined', 'done'] as const;
export type PickupRequestStatus = (typeof PICKUP_REQUEST_STATUSES)[number];

export const PICKUP_REQUEST_STATUS_TRANSITIONS: StatusTransitions<PickupRequestStatus> = {
  pending: ['accepted', 'declined'],
  accepted: ['done', 'declined'],
  declined: [],
  done: [],
};

/**
 * Every request that ends without a pickup is `declined`, for one of these reasons. `closed` is the
 * result of the owner's block or suspension. `post_reopened` is never stored: it replaces
 * `other_accepted` in a response while the post is open again.
 */
export const DECLINE_REASONS = [
  'other_accepted',
  'withdrawn',
  'released',
  'no_show',
  'post_expired',
  'post_deleted',
  'post_reopened',
  'reservation_expired',
  'closed',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

function getLatestAvailableUntil(now: Date): Date {
  return addDuration(now, MAX_AVAILABLE_DAYS * DAY_MS);
}

/** Returns the code of the rule that `availableUntil` breaks, or null. */
export function findAvailableUntilErrorCode(
  availableUntil: Date,
  now: Date,
): 'AVAILABLE_UNTIL_PASSED' | 'AVAILABLE_UNTIL_TOO_LATE' | null {
  if (availableUntil <= now) {
    return 'AVAILABLE_UNTIL_PASSED';
  }
  return availableUntil > getLatestAvailableUntil(now) ? 'AVAILABLE_UNTIL_TOO_LATE' : null;
}
