import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';

export function getDateFromToday(dayOffset: number) {
  return addCalendarDays(getSeoulDate(new Date()), dayOffset);
}

/** Stays bookable if midnight passes in Seoul during a run. */
export const PICKUP_DATE = getDateFromToday(3);
