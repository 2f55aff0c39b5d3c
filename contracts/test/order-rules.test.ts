import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getLatestScheduledDate, getSchedulingInstant } from '../src/orders/order-rules.ts';
import { getDistrictPrefix } from '../src/orders/reservation-number.ts';
import { addCalendarDays, getSeoulDate } from '../src/common/seoul-time.ts';

const instantArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

it('gives the same Seoul date as the time zone database', () => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });
  const property = fc.property(instantArbitrary, (instant) => {
    expect(getSeoulDate(instant)).toBe(dateFormat.format(instant));
  });
  fc.assert(property, { seed: 1 });
});

it('counts a put-out date as scheduled exactly from its scheduling instant', () => {
  const property = fc.property(
    instantArbitrary,
    fc.integer({ min: -1, max: 2 }),
    (now, dayCount) => {
      const putOutDate = addCalendarDays(getSeoulDate(now), dayCount);

      expect(putOutDate <= getLatestScheduledDate(now)).toBe(
        getSchedulingInstant(putOutDate) <= now,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('gives every five-digit district code its own four letters', () => {
  const prefixes = Array.from({ length: 90_000 }, (_value, index) =>
    getDistrictPrefix(String(10_000 + index)),
  );

  expect(new Set(prefixes.filter((prefix) => /^[A-Z]{4}$/.test(prefix))).size).toBe(90_000);
});
