import type { DisposalOption } from '../catalog/disposal-options.ts';
import { getPickupDateRange } from '../common/pickup-dates.ts';
import { addCalendarDays, addDuration, toSeoulInstant } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';
import { BIDDING_DURATION_MS } from '../sales/sale-rules.ts';

export const MAX_PLAN_ITEM_COUNT = 50;

export const PLAN_STATUSES = [
  'pending_payment',
  'active',
  'completed',
  'cancelled',
  'expired',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const PLAN_STATUS_TRANSITIONS: StatusTransitions<PlanStatus> = {
  pending_payment: ['active', 'cancelled', 'expired'],
  active: ['completed', 'cancelled'],
  // An operator reopens the plan's order.
  completed: ['active'],
  cancelled: [],
  expired: [],
};

/** The best option is first. */
export const PLAN_OPTION_TYPES = [
  'sale',
  'clothes_sale',
  'donation',
  'share',
  'e_waste',
  'sticker',
] as const;
export type PlanOptionType = (typeof PLAN_OPTION_TYPES)[number];

/** An option that looks for a taker through a listing, a pickup or a post. */
export type OfferType = Exclude<PlanOptionType, 'e_waste' | 'sticker'>;

const REUSED_STATUSES = ['sold', 'given', 'donated'] as const;
const GONE_STATUSES = [...REUSED_STATUSES, 'collected', 'checked_off'] as const;

/** `waiting` lasts until the payment. Nobody comes for an `uncovered` item. */
export const PLAN_ITEM_STATUSES = [
  'waiting',
  'offered',
  'to_put_out',
  'e_waste',
  'uncovered',
  'cancelled',
  ...GONE_STATUSES,
] as const;
export type PlanItemStatus = (typeof PLAN_ITEM_STATUSES)[number];

export interface PlanDates {
  deadlineDate: string;
  /** Null without a sticker order. */
  putOutDate: string | null;
}

export function isOfferType(optionType: PlanOptionType): optionType is OfferType {
  return optionType !== 'e_waste' && optionType !== 'sticker';
}

export function isReused(status: PlanItemStatus): boolean {
  return REUSED_STATUSES.some((reusedStatus) => reusedStatus === status);
}

export function isGone(status: PlanItemStatus): boolean {
  return GONE_STATUSES.some((goneStatus) => goneStatus === status);
}

/** Posts and bidding end when the put-out date begins. */
export function getOfferEnd({ deadlineDate, putOutDate }: PlanDates): Date {
  return toSeoulInstant(putOutDate ?? deadlineDate);
}

/** The day before the deadline, or the deadline itself when that day cannot be booked. */
export function getPlannedPickupDate(deadlineDate: string, now: Date): string {
  const previousDate = addCalendarDays(deadlineDate, -1);
  return previousDate >= getPickupDateRange(now).minDate ? previousDate : deadlineDate;
}

export function hasTimeForOption(optionType: PlanOptionType, dates: PlanDates, now: Date): boolean {
  switch (optionType) {
    case 'sale':
      return addDuration(now, BIDDING_DURATION_MS) < getOfferEnd(dates);
    case 'share':
      return now < getOfferEnd(dates);
    case 'clothes_sale':
    case 'donation':
      return dates.deadlineDate >= getPickupDateRange(now).minDate;
    default:
      return true;
  }
}

export function findOption<Type extends DisposalOption['type']>(
  options: readonly DisposalOption[],
  type: Type,
): Extract<DisposalOption, { type: Type }> | undefined {
  return options.find(
    (option): option is Extract<DisposalOption, { type: Type }> => option.type === type,
  );
}

/** The e-waste service takes every appliance of a visit, once one appliance's minimum is met. */
export function isEWasteVisitPossible(
  items: readonly { qty: number; eWasteMinItemCount: number | null }[],
): boolean {
  const appliances = items.filter((item) => item.eWasteMinItemCount !== null);
  const applianceCount = appliances.reduce((count, item) => count + item.qty, 0);
  return appliances.some((item) => applianceCount >= (item.eWasteMinItemCount ?? 0));
}
