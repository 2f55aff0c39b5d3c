import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateClothesPayout, isWeightFarFromEstimate } from '../src/clothes/clothes-rules.ts';
import { kilogramsSchema, parseGrams, toKilograms } from '../src/common/weight.ts';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 2000 };
const gramsArbitrary = fc.integer({ min: 1, max: 1_000_000 });

it.each([
  [12.5, 300, 3750],
  [8.04, 300, 2412],
  [2.3, 200, 460],
  [1.999, 300, 599],
])('pays for %s kg at %i KRW %i KRW', (kilograms, ratePerKg, expectedKrw) => {
  expect(calculateClothesPayout(parseGrams(kilograms), ratePerKg)).toBe(expectedKrw);
});

it('pays what integer arithmetic gives for every weight and rate', () => {
  const property = fc.property(
    gramsArbitrary,
    fc.integer({ min: 1, max: 10_000 }),
    (grams, ratePerKg) => {
      const expectedKrw = Number((BigInt(grams) * BigInt(ratePerKg)) / 1000n);

      expect(calculateClothesPayout(parseGrams(grams / 1000), ratePerKg)).toBe(expectedKrw);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads back every weight that a response gives', () => {
  const property = fc.property(gramsArbitrary, (grams) => {
    expect(parseGrams(toKilograms(grams))).toBe(grams);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [' 12.5 ', 12_500],
  ['１２．５', 12_500],
  ['12,5', 12_500],
  ['12.', 12_000],
  ['.5', 500],
])('reads the typed weight %j as %i g', (text, expectedGrams) => {
  expect(parseGrams(text)).toBe(expectedGrams);
});

it.each([0, -1, 'abc', '', '.', '1e2', '1,000', '1.2.3', 0.0001, 1000.001, 1e21])(
  'rejects the weight %j',
  (value) => {
    expect(kilogramsSchema.safeParse(value).success).toBe(false);
  },
);

it.each([
  [125_000, true],
  [45_000, true],
  [44_999, false],
  [12_500, false],
  [1250, true],
])('decides that %i g is far from an estimate of 15 kg: %s', (actualGrams, isFar) => {
  expect(isWeightFarFromEstimate(actualGrams, 15_000)).toBe(isFar);
});
