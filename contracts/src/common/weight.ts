import { z } from 'zod';
import { describeIssue } from './errors.ts';

export const GRAMS_PER_KG = 1000;
const MAX_WEIGHT_KG = 1000;

// Some keypads have a decimal comma. With three digits after it, a comma would separate thousands.
const DECIMAL_COMMA_PATTERN = /,(?=\d{1,2}$)/;
const KILOGRAMS_PATTERN = /^(?=\.?\d)(\d{0,9})(?:\.(\d{0,3}))?$/;

/**
 * Converts kilograms to integer grams by their decimal digits, because 8.04 * 1000 is 8039.99… in
 * floating point. Returns NaN unless `kilograms` is an unsigned number with at most three decimals.
 */
export function parseGrams(kilograms: number | string): number {
  const text = String(kilograms).normalize('NFKC').trim().replace(DECIMAL_COMMA_PATTERN, '.');
  const match = KILOGRAMS_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const [, wholeDigits = '', decimalDigits = ''] = match;
  return Number(wholeDigits + decimalDigits.padEnd(3, '0'));
}

/** For responses and display. Calculations use grams. */
export function toKilograms(grams: number): number {
  return grams / GRAMS_PER_KG;
}

/** A weight in kilograms, as a number or as typed text. `parseGrams` reads a valid one exactly. */
export const kilogramsSchema = z
  .union([z.number(), z.string()])
  .refine((value) => value !== '', describeIssue('REQUIRED', 'must not be empty'))
  .refine(
    (value) => parseGrams(value) > 0,
    describeIssue('INVALID_WEIGHT', 'must be a number above 0 with at most three decimals'),
  )
  .refine(
    (value) => parseGrams(value) <= MAX_WEIGHT_KG * GRAMS_PER_KG,
    describeIssue('TOO_LARGE', `must be at most ${MAX_WEIGHT_KG} kg`, MAX_WEIGHT_KG),
  );
