const ZERO_WIDTH_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// An export writes an apostrophe before text that Excel would run as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

/** Returns the text that a reader sees in a cell, on one line. */
export function cleanCellText(text: string): string {
  return text
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '')
    .normalize('NFC');
}

/** Ignores case, spaces and the full-width or unit form of a character, such as ㎏. */
export function toComparableText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}
