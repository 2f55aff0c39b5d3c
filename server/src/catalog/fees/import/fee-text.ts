const FREE_PATTERN = /^(수수료 ?)?(무 ?료|무 ?상|면 ?제|free)( ?(수거|배출|처리))?$/i;
// CP949 shows the backslash as the won sign.
const CURRENCY_PATTERN = /^([₩\\]|KRW) ?| ?(원|₩|KRW|won)$/gi;
const GROUPED_NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+|\d{1,2} \d{3})(\.\d{1,2})?$/;
const KOREAN_UNITS_PATTERN = /^(?:(\d+)만)? ?(?:(\d+)천)? ?(?:(\d)백)?$/;
const THOUSANDS_UNIT_PATTERN = /(\(|단위 ?:?) ?천 ?원/;
const WON_UNIT_PATTERN = /\( ?원 ?\)|단위 ?:? ?원/;

// A run of single letters with a space after each. 및 is a word of its own.
const SPACED_LETTERS_PATTERN = /(?<![\p{L}\d])(?!및)[가-힣A-Z]( (?!및)[가-힣A-Z](?![\p{L}\d]))+/gu;
const ONLY_SPACED_LETTERS_PATTERN = /^[가-힣]( [가-힣])+$/;

const CATEGORY_HEADING_PATTERN =
  /^(?:[가-하]\.)?[^가-힣]*([가-힣 ·]{0,10}(?:(?<![종분])류|제품|용품|가구|가전|기타))[^가-힣]*$/;

/** Returns 가구류 for a heading such as `1. 가 구 류`. */
export function parseCategoryHeading(text: string): string | undefined {
  return CATEGORY_HEADING_PATTERN.exec(removeNameLetterSpacing(text))?.[1]?.trim();
}

export function isFreeText(text: string): boolean {
  return FREE_PATTERN.test(text);
}

/** Returns 1,000 when a title or header says that amounts are in 천원, and 1 when it says 원. */
export function findUnitKrw(captions: readonly string[]): number | undefined {
  const text = captions.join('\n').normalize('NFKC');
  if (THOUSANDS_UNIT_PATTERN.test(text)) {
    return 1000;
  }
  return WON_UNIT_PATTERN.test(text) ? 1 : undefined;
}

/**
 * Reads `7000`, `7,000원`, `₩7,000`, `1만 5천원`, `무료` and `면제`. A bare number counts in `unitKrw`.
 * Returns null for anything else, such as a range, a rate or the ambiguous `7.000`.
 */
export function parseFee(cellText: string, unitKrw = 1): number | null {
  const text = cellText.normalize('NFKC');
  if (isFreeText(text)) {
    return 0;
  }
  const amountText = text.replace(CURRENCY_PATTERN, '');
  if (GROUPED_NUMBER_PATTERN.test(amountText)) {
    const hundredths = Math.round(Number(amountText.replace(/[, ]/g, '')) * 100);
    const feeKrw = (hundredths * (amountText === text ? unitKrw : 1)) / 100;
    return Number.isInteger(feeKrw) ? feeKrw : null;
  }
  const [unitsText, tenThousands = 0, thousands = 0, hundreds = 0] =
    KOREAN_UNITS_PATTERN.exec(amountText) ?? [];
  return unitsText
    ? Number(tenThousands) * 10_000 + Number(thousands) * 1000 + Number(hundreds) * 100
    : null;
}

/** Printed tables spread a short name over its cell: `냉 장 고`, `식 탁(나무)`. */
export function removeNameLetterSpacing(text: string): string {
  return text.replace(SPACED_LETTERS_PATTERN, (letters) => letters.replaceAll(' ', ''));
}

/** A size is often a phrase with one-syllable words (`가장 긴 면`), so only a wholly spaced one is joined. */
export function removeSizeLetterSpacing(text: string): string {
  return ONLY_SPACED_LETTERS_PATTERN.test(text) ? text.replaceAll(' ', '') : text;
}
