import { addCalendarDays, getSeoulDate } from '../common/seoul-time.ts';
import {
  getEarliestPutOutDate,
  getLatestPutOutDate,
  MAX_PUT_OUT_DAYS_AHEAD,
} from '../orders/order-rules.ts';
import type { DistrictCalendar } from './calendars.ts';
import type { Holiday, PutOutDate } from './put-out-dates.ts';

const FRIDAY = 5;
const SUNDAY = 7;

/** A district's calendar with the public holidays of the period in question. */
export interface CalendarWithHolidays extends DistrictCalendar {
  holidays: Holiday[];
}

function getWeekday(date: string): number {
  return new Date(`${date}T00:00Z`).getUTCDay() || SUNDAY;
}

function isHoliday({ holidays }: CalendarWithHolidays, date: string): boolean {
  return holidays.some((holiday) => holiday.date === date);
}

export function isPutOutWeekday(
  calendar: DistrictCalendar,
  neighborhood: string,
  date: string,
): boolean {
  const overrideWeekdays = calendar.neighborhoodOverrides
    .filter((override) => override.neighborhoods.includes(neighborhood))
    .flatMap((override) => override.putOutWeekdays);
  const weekdays = overrideWeekdays.length > 0 ? overrideWeekdays : calendar.putOutWeekdays;
  return weekdays.includes(getWeekday(date));
}

/** Ignores `leadDayCount`, which does not apply to an order that already has its date. */
export function isOpenDate(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  date: string,
): boolean {
  return (
    isPutOutWeekday(calendar, neighborhood, date) &&
    !calendar.closedDates.includes(date) &&
    !(calendar.isClosedOnHolidays && isHoliday(calendar, date))
  );
}

export function isDateOnOffer(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  date: string,
  now: Date,
): boolean {
  const today = getSeoulDate(now);
  return (
    date >= addCalendarDays(today, calendar.leadDayCount) &&
    date <= addCalendarDays(today, MAX_PUT_OUT_DAYS_AHEAD) &&
    isOpenDate(calendar, neighborhood, date)
  );
}

/** Returns the date to which an existing order can move, from `startDate` or tomorrow on. */
export function findFirstOpenDate(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  startDate: string,
  now: Date,
): string | undefined {
  const earliestDate = getEarliestPutOutDate(now);
  const latestDate = getLatestPutOutDate(now);
  let date = startDate > earliestDate ? startDate : earliestDate;
  while (date <= latestDate && !isOpenDate(calendar, neighborhood, date)) {
    date = addCalendarDays(date, 1);
  }
  return date <= latestDate ? date : undefined;
}

function isWorkingDay(calendar: CalendarWithHolidays, date: string): boolean {
  return (
    getWeekday(date) <= FRIDAY && !isHoliday(calendar, date) && !calendar.closedDates.includes(date)
  );
}

/** Returns the last date on which a collection is still on time. */
export function calculateExpectedCollectionDate(
  calendar: CalendarWithHolidays,
  putOutDate: string,
): string {
  let date = putOutDate;
  let workingDayCount = 0;
  while (workingDayCount < calendar.collectionDayCount) {
    date = addCalendarDays(date, 1);
    workingDayCount += isWorkingDay(calendar, date) ? 1 : 0;
  }
  return date;
}

/** Returns every date on offer, earliest first. */
export function listPutOutDates(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  now: Date,
): PutOutDate[] {
  const today = getSeoulDate(now);
  return Array.from({ length: MAX_PUT_OUT_DAYS_AHEAD }, (_, index) =>
    addCalendarDays(today, index + 1),
  )
    .filter((date) => isDateOnOffer(calendar, neighborhood, date, now))
    .map((date) => ({
      date,
      expectedCollectionDate: calculateExpectedCollectionDate(calendar, date),
    }));
}
