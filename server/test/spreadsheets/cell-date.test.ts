import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseCellDate } from '../../src/platform/spreadsheets/cell-date.ts';

it.each([
  '2027-01-09',
  '2027.1.9',
  '2027. 1. 9.(토)',
  '2027/01/09',
  '20270109',
  '2027년 1월 9일',
  '46396',
  '2027-01-09 00:00:00',
])('reads %s as a date without a time', (text) => {
  expect(parseCellDate(text)).toEqual({ date: '2027-01-09', time: null });
});

it.each([
  '2027-01-09 18:00',
  '2027-01-09T18:00:00',
  '2027. 1. 9. 오후 6:00:00',
  '2027-01-09 6:00 PM',
  '2027-01-09T09:00:00Z',
  '46396.75',
])('reads %s as 18:00 in Seoul', (text) => {
  expect(parseCellDate(text)).toEqual({ date: '2027-01-09', time: '18:00' });
});

it.each(['2027.2.30', '01/09/2027', '27.1.9', '1월 9일', '2027-01-09 25:00', '2027.1.9~1.10'])(
  'does not read %s',
  (text) => {
    expect(parseCellDate(text)).toBeNull();
  },
);

it('reads every date in its Korean form', () => {
  const dateArbitrary = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(dateArbitrary, (date) => {
    const text = `${date.getUTCFullYear()}년 ${date.getUTCMonth() + 1}월 ${date.getUTCDate()}일`;
    expect(parseCellDate(text).date).toBe(date.toISOString().slice(0, 10));
  });

  fc.assert(property, { seed: 20270107 });
});
