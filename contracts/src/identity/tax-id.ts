import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { calendarDateSchema, removeSeparators } from '../common/fields.ts';
import { getSeoulDate } from '../common/seoul-time.ts';

// The seventh digit gives the century of birth. The digits 5 to 8 mark a foreign resident.
const CENTURY_BY_SEVENTH_DIGIT: Record<string, string> = {
  1: '19',
  2: '19',
  3: '20',
  4: '20',
  5: '19',
  6: '19',
  7: '20',
  8: '20',
};

/** Numbers issued since October 2020 have no check digit, so only the birth date is checked. */
function isValidTaxId(digits: string): boolean {
  const century = CENTURY_BY_SEVENTH_DIGIT[digits.charAt(6)];
  if (!/^\d{13}$/.test(digits) || !century) {
    return false;
  }
  const birthDate = `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4, 6)}`;
  return calendarDateSchema.safeParse(birthDate).success && birthDate <= getSeoulDate(new Date());
}

export const taxIdSchema = z
  .string()
  .overwrite(removeSeparators)
  .refine(
    isValidTaxId,
    describeIssue('INVALID_TAX_ID', 'must be 13 digits that start with a past birth date'),
  );

/** Keeps only the year of birth, because the phone caches the masked value. */
export function maskTaxId(taxId: string): string {
  return `${taxId.slice(0, 2)}****-*******`;
}
