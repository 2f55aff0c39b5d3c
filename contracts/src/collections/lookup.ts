import { removeDuplicates, removeSeparators } from '../common/fields.ts';
import {
  getDistrictPrefix,
  RESERVATION_PREFIX_LENGTH,
  RESERVATION_SERIAL_LENGTH,
} from '../orders/reservation-number.ts';

const DIGITS = [...'0123456789'];
const LAST_DIGITS_PATTERN = /^\d{4}$/;
const SERIAL_PATTERN = /^\d{8}$/;
const MIN_SERIAL_LENGTH = RESERVATION_SERIAL_LENGTH - 1;
const MAX_SERIAL_LENGTH = RESERVATION_SERIAL_LENGTH + 1;

/** What the text on an item can stand for. */
export interface LookupCandidates {
  /** Set when the text is only the last four digits. */
  lastDigits: string | null;
  exactNos: string[];
  /** The numbers from which the text differs by one mistake. */
  similarNos: string[];
}

/** Returns every serial within one wrong, missing or extra character, or one transposition. */
function listSimilarSerials(text: string): string[] {
  if (text.length < MIN_SERIAL_LENGTH || text.length > MAX_SERIAL_LENGTH) {
    return [];
  }
  const variants: string[] = [];
  for (let index = 0; index <= text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    variants.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const digit of DIGITS) {
      variants.push(head + digit + tail.slice(1), head + digit + tail);
    }
  }
  return removeDuplicates(variants.filter((variant) => SERIAL_PATTERN.test(variant)));
}

/** `districtCodes` supply the letters when the text has none, or wrong ones. */
export function listLookupCandidates(
  typedText: string,
  districtCodes: readonly string[],
): LookupCandidates {
  const text = removeSeparators(typedText).toUpperCase();
  if (LAST_DIGITS_PATTERN.test(text)) {
    return { lastDigits: text, exactNos: [], similarNos: [] };
  }
  const prefixes = districtCodes.map(getDistrictPrefix);
  const addPrefixes = (serial: string): string[] => prefixes.map((prefix) => prefix + serial);
  if (text.length <= MAX_SERIAL_LENGTH) {
    const similarNos = listSimilarSerials(text).flatMap(addPrefixes);
    return { lastDigits: null, exactNos: addPrefixes(text), similarNos };
  }
  const serials = [
    text.slice(-RESERVATION_SERIAL_LENGTH),
    ...listSimilarSerials(text.slice(RESERVATION_PREFIX_LENGTH)),
  ];
  return { lastDigits: null, exactNos: [text], similarNos: serials.flatMap(addPrefixes) };
}
