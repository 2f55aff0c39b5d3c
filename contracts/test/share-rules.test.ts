import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findAvailableUntilErrorCode } from '../src/share/share-rules.ts';

const FOURTEEN_DAYS_MS = 1_209_600_000;

it.each([
  [-FOURTEEN_DAYS_MS, 0, 'AVAILABLE_UNTIL_PASSED'],
  [1, FOURTEEN_DAYS_MS, null],
  [FOURTEEN_DAYS_MS + 1, 2 * FOURTEEN_DAYS_MS, 'AVAILABLE_UNTIL_TOO_LATE'],
])('for an availableUntil %i to %i ms ahead, finds the error %s', (min, max, expectedCode) => {
  const now = new Date('2027-01-07T10:00:00+09:00');
  const property = fc.property(fc.integer({ min, max }), (offsetMs) => {
    expect(findAvailableUntilErrorCode(new Date(now.getTime() + offsetMs), now)).toBe(expectedCode);
  });
  fc.assert(property, { seed: 3, examples: [[min], [max]] });
});
