import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toFieldErrors } from '../src/common/errors.ts';
import { createIntegerSchema, createTextSchema } from '../src/common/fields.ts';

function getErrorCode(schema, value) {
  return toFieldErrors(schema.safeParse(value).error.issues)[''].code;
}

describe('createTextSchema', () => {
  const titleSchema = createTextSchema({ min: 1, max: 40 });

  it('trims and composes the text', () => {
    expect(titleSchema.parse(` ${'소파'.normalize('NFD')} `)).toBe('소파');
  });

  it.each(['가', '👨‍👩‍👧‍👦', '🇰🇷'])('counts %s as one character', (character) => {
    expect(titleSchema.safeParse(character.repeat(40)).success).toBe(true);
    expect(getErrorCode(titleSchema, character.repeat(41))).toBe('TOO_LONG');
  });

  it.each([
    ['only spaces', '   ', 'REQUIRED'],
    ['a NUL character', 'a\u0000b', 'INVALID_CHARACTER'],
    ['an unpaired surrogate', 'a\ud800', 'INVALID_CHARACTER'],
    ['a thousand combining marks', `a${'\u0301'.repeat(1000)}`, 'TOO_LONG'],
  ])('rejects %s', (_description, text, errorCode) => {
    expect(getErrorCode(titleSchema, text)).toBe(errorCode);
  });
});

describe('createIntegerSchema', () => {
  const amountSchema = createIntegerSchema({ min: 0, max: 5_000_000 });

  it('reads any amount that is typed with thousands separators', () => {
    const property = fc.property(fc.nat(5_000_000), (amount) => {
      expect(amountSchema.parse(amount.toLocaleString('en-US'))).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });

  it('reads full-width digits', () => {
    expect(amountSchema.parse('３０，０００')).toBe(30_000);
  });

  it.each(['3,00', '1.5', '1e3', 'abc', '0x10'])('rejects %j', (text) => {
    expect(getErrorCode(amountSchema, text)).toBe('INVALID_NUMBER');
  });
});
