import { normalizePhone } from '@holgabun/contracts/common/phone';

const MIN_DIGIT_COUNT = 4;
const PHONE_SUFFIX_PATTERN = /^\d{4,11}$/;
const BUSINESS_NO_PATTERN = /^\d{10}$/;
const REPORT_NO_PATTERN = /^(?:CW)?(20\d\d)(\d{6,})$/;
const RESERVATION_PART_PATTERN = /^[A-Z]{0,4}(\d{4,8})$/;
const NAME_AND_DIGITS_PATTERN = /^(\D+) (\d{4,11})$/;

/** Each reading of a search text. Eight digits, for example, can end a phone or a reservation number. */
export interface SearchTerms {
  name: string;
  phone?: string;
  phoneSuffix?: string;
  /** The name in `김민수 5678`. It narrows the matches of `phoneSuffix`. */
  phoneOwnerName?: string;
  businessNo?: string;
  reportNo?: string;
  reservationPart?: string;
  /** Every run of four digits in `reservationPart`. */
  reservationDigitGroups: string[];
}

function listDigitGroups(digits: string): string[] {
  return Array.from({ length: digits.length - MIN_DIGIT_COUNT + 1 }, (_, index) =>
    digits.slice(index, index + MIN_DIGIT_COUNT),
  );
}

export function parseSearchTerms(text: string): SearchTerms {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\p{P}]/gu, '')
    .toUpperCase();
  const phone = normalizePhone(text) ?? undefined;
  const [, phoneOwnerName, trailingDigits] = NAME_AND_DIGITS_PATTERN.exec(text) ?? [];
  const [, reportYear, reportSerial] = REPORT_NO_PATTERN.exec(code) ?? [];
  const [reservationPart, reservationDigits = ''] = RESERVATION_PART_PATTERN.exec(code) ?? [];
  return {
    name: text,
    phone,
    phoneSuffix: phone ?? PHONE_SUFFIX_PATTERN.exec(code)?.[0] ?? trailingDigits,
    phoneOwnerName,
    businessNo: BUSINESS_NO_PATTERN.exec(code)?.[0],
    reportNo: reportYear && `CW-${reportYear}-${reportSerial}`,
    reservationPart,
    reservationDigitGroups: listDigitGroups(reservationDigits),
  };
}
