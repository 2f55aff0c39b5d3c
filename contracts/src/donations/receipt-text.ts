import type { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema } from '../common/fields.ts';

// The receipt's font covers Hangul, Latin letters and punctuation, but no Hanja or emoji.
const UNPRINTABLE_PATTERN = /[^ -~¡-ſƠơƯưẠ-ỹ–—‘’“”…〈-』㈜ㄱ-ㅣㆍ가-힣]+/gu;

/** Replaces what the receipt cannot print with a space. */
export function toReceiptText(text: string): string {
  return text.replace(UNPRINTABLE_PATTERN, ' ').trim();
}

/** Typed text that a donation receipt prints unchanged. */
export function createReceiptTextSchema(maxLength: number): z.ZodString {
  return createTextSchema({ min: 1, max: maxLength }).refine(
    (text) => toReceiptText(text) === text,
    describeIssue('INVALID_CHARACTER', 'must be Hangul, Latin letters, digits or punctuation'),
  );
}
