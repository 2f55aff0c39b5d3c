import { getSeoulDate } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { GRAMS_PER_KG } from '../common/weight.ts';

export const MAX_BAG_COUNT = 50;

export const CLOTHES_STATUSES = ['booked', 'collected', 'paid', 'cancelled'] as const;
export type ClothesStatus = (typeof CLOTHES_STATUSES)[number];

export const CLOTHES_STATUS_TRANSITIONS: StatusTransitions<ClothesStatus> = {
  booked: ['collected', 'cancelled'],
  collected: ['paid'],
  paid: [],
  cancelled: [],
};

/** Timeline rows that leave the status as it is. */
export type ClothesEvent = 'claimed' | 'released' | 'rescheduled';

export function calculateClothesPayout(grams: number, ratePerKg: number): number {
  return Math.floor((grams * ratePerKg) / GRAMS_PER_KG);
}

interface PickupState {
  status: ClothesStatus;
  partnerId: string | null;
  pickupDate: string;
}

function isPickupOpen({ status, partnerId }: PickupState): boolean {
  return status === 'booked' && partnerId === null;
}

/** A partner can claim a pickup until its date ends. */
export function isPickupClaimable(pickup: PickupState, now: Date): boolean {
  return isPickupOpen(pickup) && pickup.pickupDate >= getSeoulDate(now);
}

/** The resident learns when the date begins, so that they do not wait at home for nobody. */
export function isPickupUnclaimed(pickup: PickupState, now: Date): boolean {
  return isPickupOpen(pickup) && pickup.pickupDate <= getSeoulDate(now);
}
