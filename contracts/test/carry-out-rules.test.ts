import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculatePriceClaimRefund,
  findCarryOutDateErrorCode,
  getEarliestCarryOutDate,
  getUnquotedExpiry,
} from '../src/carry-out/carry-out-rules.ts';
import { addCalendarDays } from '../src/common/seoul-time.ts';
import { splitItems } from '../src/carry-out/item-list.ts';
import { businessPhoneSchema } from '../src/partners/business-contact.ts';

const instants = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

describe('carry-out dates', () => {
  it('accepts the earliest date that the form offers', () => {
    const property = fc.property(instants, (now) => {
      expect(
        findCarryOutDateErrorCode({ date: getEarliestCarryOutDate(now), sameDay: false }, now),
      ).toBeNull();
    });
    fc.assert(property, { seed: 4 });
  });

  it('rejects the day before the earliest date', () => {
    const property = fc.property(instants, fc.boolean(), (now, sameDay) => {
      const date = addCalendarDays(getEarliestCarryOutDate(now), -1);
      expect(findCarryOutDateErrorCode({ date, sameDay }, now)).not.toBeNull();
    });
    fc.assert(property, { seed: 4 });
  });

  it('expires an unquoted same-day request at midnight in Seoul', () => {
    const expiry = getUnquotedExpiry('2027-01-07', new Date('2027-01-07T10:00:00+09:00'));

    expect(expiry.toISOString()).toBe('2027-01-07T15:00:00.000Z');
  });
});

describe('calculatePriceClaimRefund', () => {
  it('never exceeds the difference or the unrefunded amount', () => {
    const lowerPrices = fc.integer({ min: 1, max: 49_999 });
    const property = fc.property(lowerPrices, fc.nat(50_000), (lowerPriceKrw, refundKrw) => {
      const claimKrw = calculatePriceClaimRefund(
        { priceKrw: 30_000, extraKrw: 20_000, refundKrw },
        lowerPriceKrw,
      );
      expect(claimKrw).toBe(Math.min(50_000 - lowerPriceKrw, 50_000 - refundKrw));
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('splitItems', () => {
  it.each([
    ['소파 1개, 스툴 1개', ['소파 1개', '스툴 1개']],
    ['소파\n\n책상, 의자 세트', ['소파', '책상, 의자 세트']],
    ['장판 × 2 (1m당 (2m, 3m), 폭 무관)', ['장판 × 2 (1m당 (2m, 3m), 폭 무관)']],
    ['장롱 (분해, 2짝), 의자', ['장롱 (분해, 2짝)', '의자']],
    ['책상 1,200mm', ['책상 1,200mm']],
    ['침대 (퀸, 의자', ['침대 (퀸', '의자']],
    ['', []],
  ])('splits %j', (items, expectedItems) => {
    expect(splitItems(items)).toEqual(expectedItems);
  });

  it('drops only separators', () => {
    const texts = fc.string({ unit: fc.constantFrom('소', '1', '(', ')', ',', ' ', '\n') });
    const property = fc.property(texts, (items) => {
      expect(splitItems(items).join('').replace(/[\s,]/g, '')).toBe(items.replace(/[\s,]/g, ''));
    });
    fc.assert(property, { seed: 4 });
  });
});

it.each([
  ['02-555-0134', '025550134'],
  ['+82 10 1234 5678', '01012345678'],
  ['１５８８-０１３４', '15880134'],
  ['0507-1234-5678', '050712345678'],
  ['119', undefined],
])('reads the business phone %s as %s', (text, expectedDigits) => {
  expect(businessPhoneSchema.safeParse(text).data).toBe(expectedDigits);
});
