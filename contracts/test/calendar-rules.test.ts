import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calculateExpectedCollectionDate,
  isOpenDate,
  listPutOutDates,
} from '../src/districts/calendar-rules.ts';
import { DEFAULT_CALENDAR, WEEKDAYS } from '../src/districts/calendars.ts';

const NOW = new Date('2027-01-07T23:59:59+09:00');
const CALENDAR = {
  ...DEFAULT_CALENDAR,
  holidays: [{ date: '2027-03-01', name: '삼일절', englishName: 'March 1st Movement Day' }],
};

it('starts the dates after the lead days', () => {
  const [first] = listPutOutDates({ ...CALENDAR, leadDayCount: 3 }, '연동면', NOW);

  expect(first?.date).toBe('2027-01-10');
});

it.each([
  [false, true],
  [true, false],
])(
  'with isClosedOnHolidays %s, decides that a holiday is open: %s',
  (isClosedOnHolidays, isOpen) => {
    expect(isOpenDate({ ...CALENDAR, isClosedOnHolidays }, '연동면', '2027-03-01')).toBe(isOpen);
  },
);

it('gives a neighbourhood in two overrides the weekdays of both', () => {
  const neighborhoodOverrides = [1, 4].map((weekday) => ({
    neighborhoods: ['연동면'],
    putOutWeekdays: [weekday],
  }));

  const dates = listPutOutDates({ ...CALENDAR, neighborhoodOverrides }, '연동면', NOW);

  expect(dates.slice(0, 2).map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-14']);
});

it.each([
  [0, [], '2027-02-26'],
  [1, [], '2027-03-02'],
  [1, ['2027-03-02'], '2027-03-03'],
])(
  'expects collection %i working days after a Friday, with %j closed, on %s',
  (collectionDayCount, closedDates, expectedDate) => {
    const calendar = { ...CALENDAR, collectionDayCount, closedDates };

    expect(calculateExpectedCollectionDate(calendar, '2027-02-26')).toBe(expectedDate);
  },
);

it('counts the working days of the last date on offer beyond the list', () => {
  const dates = listPutOutDates({ ...CALENDAR, collectionDayCount: 14 }, '연동면', NOW);

  expect(dates.at(-1)).toEqual({ date: '2027-04-07', expectedCollectionDate: '2027-04-27' });
});

it('offers exactly the weekdays of the calendar', () => {
  fc.assert(
    fc.property(fc.subarray([...WEEKDAYS], { minLength: 1 }), (putOutWeekdays) => {
      const dates = listPutOutDates({ ...CALENDAR, putOutWeekdays }, '연동면', NOW);
      const weekdays = dates.map(({ date }) => new Date(date).getUTCDay() || 7);
      expect(new Set(weekdays)).toEqual(new Set(putOutWeekdays));
    }),
    { seed: 1, numRuns: 30 },
  );
});
