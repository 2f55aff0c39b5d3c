import { removeSeparators } from '../common/fields.ts';

export const RESERVATION_SERIAL_LENGTH = 8;
export const RESERVATION_PREFIX_LENGTH = 4;

// Consonants only: handwritten I and O read as digits, and vowels could spell words.
const PREFIX_ALPHABET = 'BCDFGHJKLMNPRSTVWXYZ';
const RESERVATION_NO_PATTERN = /^[A-Z]{4}\d{8}$/;

/** Writes the five-digit `districtCode` in base 20, so that each district has its own four letters. */
export function getDistrictPrefix(districtCode: string): string {
  const radix = PREFIX_ALPHABET.length;
  const digits = Number(districtCode).toString(radix).padStart(RESERVATION_PREFIX_LENGTH, '0');
  return Array.from(digits, (digit) => PREFIX_ALPHABET.charAt(parseInt(digit, radix))).join('');
}

/** Accepts any case, spaces and hyphens. Returns null when `text` is not a reservation number. */
export function normalizeReservationNo(text: string): string | null {
  const reservationNo = removeSeparators(text).toUpperCase();
  return RESERVATION_NO_PATTERN.test(reservationNo) ? reservationNo : null;
}

/** Formats the 12 characters as three groups of four. */
export function formatReservationNo(reservationNo: string): string {
  return [reservationNo.slice(0, 4), reservationNo.slice(4, 8), reservationNo.slice(8)].join(' ');
}
