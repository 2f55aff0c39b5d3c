import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { describeIssue } from './errors.ts';

export const MAX_PHOTO_COUNT = 10;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_REASON_LENGTH = 300;

// The longest emoji sequence has 15 UTF-16 code units. The bound stops unlimited combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb. Tabs and line breaks are allowed.
const FORBIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const INTEGER_TEXT_PATTERN = /^-?(\d+|\d{1,3}(,\d{3})+)$/;

interface Range {
  min: number;
  max: number;
}

/** Counts what a reader sees as characters: one for each Hangul syllable or emoji. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function isWithinLength(text: string, max: number): boolean {
  if (text.length <= max) {
    return true;
  }
  return text.length <= max * MAX_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= max;
}

/** Typed text: trimmed, NFC-normalized and at most `max` characters. `min: 0` allows an empty string. */
export function createTextSchema({ min, max }: { min: 0 | 1; max: number }): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => text.length >= min, describeIssue('REQUIRED', 'must not be empty'))
    .refine(
      (text) => !FORBIDDEN_CHARACTER_PATTERN.test(text),
      describeIssue('INVALID_CHARACTER', 'must not contain control characters'),
    )
    .refine(
      (text) => isWithinLength(text, max),
      describeIssue('TOO_LONG', `must be at most ${max} characters`, max),
    )
    .meta({ minLength: min, maxLength: max });
}

/** Removes the hyphens and spaces that people type inside a long number. */
export function removeSeparators(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

/** Reads `30000`, `30,000` and full-width digits. Returns NaN for any other text. */
export function parseInteger(value: number | string): number {
  if (typeof value === 'number') {
    return value;
  }
  const text = value.normalize('NFKC').trim();
  return INTEGER_TEXT_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : NaN;
}

/** An integer in an inclusive range, given as a number or as typed text. */
export function createIntegerSchema({ min, max }: Range): z.ZodType<number, number | string> {
  const rangeMessage = `must be between ${min} and ${max}`;
  return z
    .union([z.number(), z.string()])
    .refine((value) => value !== '', describeIssue('REQUIRED', 'must not be empty'))
    .transform(parseInteger)
    .refine(Number.isInteger, describeIssue('INVALID_NUMBER', 'must be an integer'))
    .refine((value) => value >= min, describeIssue('TOO_SMALL', rangeMessage, min))
    .refine((value) => value <= max, describeIssue('TOO_LARGE', rangeMessage, max))
    .meta({ minimum: min, maximum: max });
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

const UNSUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2199';

/** Lower-cased, so that an id from a request equals the id that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const calendarDateSchema = z.iso
  .date()
  .refine(hasSupportedYear, describeIssue('INVALID_DATE', UNSUPPORTED_YEAR_MESSAGE));
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, describeIssue('INVALID_DATE', UNSUPPORTED_YEAR_MESSAGE));
/** `YYYY-MM`. */
export const monthSchema = z.string().regex(/^20\d{2}-(0[1-9]|1[0-2])$/);

export const districtCodeSchema = z.string().regex(/^\d{5}$/);
export const searchQuerySchema = createTextSchema({ min: 0, max: MAX_SEARCH_QUERY_LENGTH });
export const reasonSchema = createTextSchema({ min: 1, max: MAX_REASON_LENGTH });
export const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_COUNT).overwrite(removeDuplicates);

/** The body of an action that records why it was taken, such as a rejection. */
export const reasonRequestSchema = z.object({ reason: reasonSchema });
export type ReasonRequest = z.infer<typeof reasonRequestSchema>;

/**
 * The record as an edit form read it. An update that would replace a value which has changed since
 * fails with `STALE_WRITE`. The values are only compared, so they are not validated.
 */
export const expectedFieldsSchema = z.record(z.string(), z.unknown()).optional();
