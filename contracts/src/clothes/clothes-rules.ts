import { getSeoulDate } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { GRAMS_PER_KG } from '../common/weight.ts';
import { hasTimeWindowEnded, type TimeWindow } from '../partners/time-windows.ts';

export const MAX_BAG_COUNT = 50;
/** The estimate for a booking that has only a bag count. */
export const TYPICAL_BAG_WEIGHT_KG = 5;
/** A pickup that nobody claimed or moved is cancelled this many days after its date. */
export const UNCLAIMED_EXPIRY_DAY_COUNT = 14;
const SUSPICIOUS_WEIGHT_RATIO = 3;

export const CLOTHES_STATUSES = ['booked', 'collected', 'paid', 'cancelled'] as const;
export type ClothesStatus = (typeof CLOTHES_STATUSES)[number];

export const CLOTHES_STATUS_TRANSITIONS: StatusTransitions<ClothesStatus> = {
  booked: ['collected', 'cancelled'],
  collected: ['paid'],
  // An operator finds that the recorded transfer was not made.
  paid: ['collected'],
  cancelled: [],
};

/** Timeline rows that leave the status as it is. */
export type ClothesEvent = 'claimed' | 'released' | 'rescheduled';

export function calculateClothesPayout(grams: number, ratePerKg: number): number {
  return Math.floor((grams * ratePerKg) / GRAMS_PER_KG);
}

/** True for a likely typing error, such as a missing decimal point. */
export function isWeightFarFromEstimate(actualGrams: number, estimatedGrams: number): boolean {
  return (
    Math.max(actualGrams, estimatedGrams) >=
    SUSPICIOUS_WEIGHT_RATIO * Math.min(actualGrams, estimatedGrams)
  );
}

interface PickupState {
  status: ClothesStatus;
  partnerId: string | null;
  pickupDate: string;
  pickupWindow: TimeWindow | null;
}

function isPickupOpen({ status, partnerId }: PickupState): boolean {
  return status === 'booked' && partnerId === null;
}

/** A partner can claim a pickup until its window ends, or without one until its date ends. */
export function isPickupClaimable(pickup: PickupState, now: Date): boolean {
  const { pickupDate, pickupWindow } = pickup;
  const hasEnded = pickupWindow
    ? hasTimeWindowEnded(pickupDate, pickupWindow, now)
    : pickupDate < getSeoulDate(now);
  return isPickupOpen(pickup) && !hasEnded;
}

/**
 * The resident is notified when the date begins, so that they do not wait for an unclaimed pickup.
 */
export function isPickupUnclaimed(pickup: PickupState, now: Date): boolean {
  return isPickupOpen(pickup) && pickup.pickupDate <= getSeoulDate(now);
}
