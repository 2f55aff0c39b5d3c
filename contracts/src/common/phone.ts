import { AsYouType, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { describeIssue } from './errors.ts';

const MOBILE_NUMBER_PATTERN = /^(010\d{8}|01[16789]\d{7,8})$/;

/** Returns a Korean mobile number in its stored form (`01012345678`), or null for other text. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC').trim(), {
    defaultCountry: 'KR',
    extract: false,
  });
  if (phoneNumber?.countryCallingCode !== '82' || phoneNumber.ext) {
    return null;
  }
  const digits = `0${phoneNumber.nationalNumber}`;
  return MOBILE_NUMBER_PATTERN.test(digits) ? digits : null;
}

/** Formats a complete or partly typed number: `010-1234-5678`. */
export function formatPhone(text: string): string {
  return new AsYouType('KR').input(text);
}

export const phoneSchema = z
  .string()
  .overwrite((text) => normalizePhone(text) ?? '')
  .refine(
    (phone) => phone !== '',
    describeIssue('INVALID_PHONE', 'must be a Korean mobile number'),
  );
