import { getTimeWindowEnd, type TimeWindow } from '../partners/time-windows.ts';
import { addCalendarDays, addDuration, getSeoulDate, HOUR_MS } from './seoul-time.ts';

const MAX_PICKUP_DAYS_AHEAD = 90;
/** The time that a partner has after the window to load the goods and record the pickup. */
const PICKUP_GRACE_PERIOD_MS = HOUR_MS;

/** Both dates are inclusive. */
export interface PickupDateRange {
  minDate: string;
  maxDate: string;
}

/** A resident books a clothes pickup or a donation for tomorrow or later. */
export function getPickupDateRange(now: Date): PickupDateRange {
  const today = getSeoulDate(now);
  return {
    minDate: addCalendarDays(today, 1),
    maxDate: addCalendarDays(today, MAX_PICKUP_DAYS_AHEAD),
  };
}

/** A pickup that has a partner may also move to today. */
export function getCollectionDateRange(now: Date): PickupDateRange {
  return { ...getPickupDateRange(now), minDate: getSeoulDate(now) };
}

/** From this instant a pickup that its partner has not recorded is missed. */
export function getPickupDeadline(date: string, timeWindow: TimeWindow | null): Date {
  return addDuration(getTimeWindowEnd(date, timeWindow), PICKUP_GRACE_PERIOD_MS);
}

/** `pickupDeadlineAt` is null unless a partner's visit is awaited. */
export function isPickupMissed(
  { pickupDeadlineAt }: { pickupDeadlineAt: Date | null },
  now: Date,
): boolean {
  return pickupDeadlineAt !== null && pickupDeadlineAt <= now;
}
