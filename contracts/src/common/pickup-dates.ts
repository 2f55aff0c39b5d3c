import { addCalendarDays, getSeoulDate } from './seoul-time.ts';

const MAX_PICKUP_DAYS_AHEAD = 90;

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

/** A purchasing partner may also collect today. */
export function getCollectionDateRange(now: Date): PickupDateRange {
  return { ...getPickupDateRange(now), minDate: getSeoulDate(now) };
}
