import { addCalendarDays, getSeoulDate } from '../common/seoul-time.ts';
import { getEarliestPutOutDate, getLatestPutOutDate } from '../orders/order-rules.ts';
import type { DistrictCalendar } from './calendars.ts';
import type { Holiday, PutOutDate } from './put-out-dates.ts';

const FRIDAY = 5;
const SUNDAY = 7;

/** A district's calendar with the public holidays of the period in question. */
export interface CalendarWithHolidays extends DistrictCalendar {
  holidays: Holiday[];
}

/** Both dates are inclusive. */
interface DatePeriod {
  firstDate: string;
  lastDate: string;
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

function getOfferPeriod(calendar: DistrictCalendar, now: Date): DatePeriod {
  return {
    firstDate: addCalendarDays(getSeoulDate(now), calendar.leadDayCount),
    lastDate: getLatestPutOutDate(now),
  };
}

export function isDateOnOffer(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  date: string,
  now: Date,
): boolean {
  const { firstDate, lastDate } = getOfferPeriod(calendar, now);
  return date >= firstDate && date <= lastDate && isOpenDate(calendar, neighborhood, date);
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

/** Lists the working days on which waste that is put out in the period can be collected. */
function listCollectionDays(
  calendar: CalendarWithHolidays,
  { firstDate, lastDate }: DatePeriod,
): string[] {
  const collectionDays: string[] = [];
  let date = firstDate;
  let dayCountAfterPeriod = 0;
  while (dayCountAfterPeriod < calendar.collectionDayCount) {
    date = addCalendarDays(date, 1);
    if (isWorkingDay(calendar, date)) {
      collectionDays.push(date);
      dayCountAfterPeriod += date > lastDate ? 1 : 0;
    }
  }
  return collectionDays;
}

/** Returns the last date on which a collection is still on time. */
export function calculateExpectedCollectionDate(
  calendar: CalendarWithHolidays,
  putOutDate: string,
  collectionDays = listCollectionDays(calendar, { firstDate: putOutDate, lastDate: putOutDate }),
): string {
  const laterDays = collectionDays.filter((date) => date > putOutDate);
  return laterDays[calendar.collectionDayCount - 1] ?? putOutDate;
}

/** Returns every date on offer, earliest first. */
export function listPutOutDates(
  calendar: CalendarWithHolidays,
  neighborhood: string,
  now: Date,
): PutOutDate[] {
  const period = getOfferPeriod(calendar, now);
  const collectionDays = listCollectionDays(calendar, period);
  const putOutDates: PutOutDate[] = [];
  for (let date = period.firstDate; date <= period.lastDate; date = addCalendarDays(date, 1)) {
    if (isOpenDate(calendar, neighborhood, date)) {
      const expectedCollectionDate = calculateExpectedCollectionDate(
        calendar,
        date,
        collectionDays,
      );
      putOutDates.push({ date, expectedCollectionDate });
    }
  }
  return putOutDates;
}
