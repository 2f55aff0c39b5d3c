import { expect, it } from 'vitest';
import { taxIdSchema } from '../src/identity/tax-id.ts';

it.each([
  ['a citizen', '900101-1234567', '9001011234567'],
  ['a foreign resident', '850315 6123456', '8503156123456'],
  ['a birth on February 29, 2000', '000229-3000000', '0002293000000'],
])('accepts the number of %s', (_description, text, taxId) => {
  expect(taxIdSchema.parse(text)).toBe(taxId);
});

it.each([
  ['twelve digits', '900101-123456'],
  ['month 13', '901301-1234567'],
  ['a birth in 2090', '900101-3234567'],
  ['a foreign resident born in 2090', '900101-7234567'],
  ['February 29, 1900', '000229-1000000'],
])('rejects %s', (_description, text) => {
  expect(taxIdSchema.safeParse(text).success).toBe(false);
});
