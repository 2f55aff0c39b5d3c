import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { businessNoSchema } from '../src/partners/business-number.ts';

describe('businessNoSchema', () => {
  it.each([
    ['124-81-00998', '1248100998'],
    ['220 81 62517', '2208162517'],
    ['１２３４５６７８９１', '1234567891'],
  ])('reads %s as %s', (text, expected) => {
    expect(businessNoSchema.parse(text)).toBe(expected);
  });

  it.each(['124-81-00999', '124-81-0099', '124-81-009980', '000-00-00000', 'abcdefghij', ''])(
    'rejects "%s"',
    (text) => {
      expect(businessNoSchema.safeParse(text).success).toBe(false);
    },
  );

  it('accepts exactly one check digit for any first nine digits', () => {
    const property = fc.property(fc.integer({ min: 100_000_000, max: 999_999_999 }), (prefix) => {
      const acceptedDigits = [...'0123456789'].filter(
        (digit) => businessNoSchema.safeParse(`${prefix}${digit}`).success,
      );
      expect(acceptedDigits).toHaveLength(1);
    });
    fc.assert(property, { seed: 4 });
  });
});
