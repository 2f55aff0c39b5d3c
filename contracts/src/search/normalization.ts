import {
  convertHangulToQwerty,
  convertQwertyToAlphabet,
  disassemble,
  getChoseong,
} from 'es-hangul';
import pluralize from 'pluralize';

// A word is a run of one script. A number keeps its inner punctuation, so 12-3 differs from 123.
const WORD_PATTERN = /[가-힣ㄱ-ㅣ]+|\d+(?:[-.]\d+)*|(?:(?![가-힣ㄱ-ㅣ])\p{L})+/gu;
const HANGUL_PATTERN = /[가-힣ㄱ-ㅣ]/;
// NFKC on the whole text would turn a typed consonant such as ㄴ into a conjoining jamo.
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g;
// Text that no normalization changes, which is most text.
const PLAIN_TEXT_PATTERN = /^[ -~가-힣]*$/;
const PLAIN_WORD_PATTERN = /^(?:[가-힣]+|[a-z]+)$/;

/** Returns a function that applies `convert` to each Hangul character, and caches the results. */
function createHangulConverter(convert: (character: string) => string): (text: string) => string {
  const resultsByCharacter = new Map<string, string>();

  function convertNewCharacter(character: string): string {
    if (!HANGUL_PATTERN.test(character)) {
      return character;
    }
    const result = convert(character);
    resultsByCharacter.set(character, result);
    return result;
  }

  return (text) => {
    if (!HANGUL_PATTERN.test(text)) {
      return text;
    }
    let result = '';
    for (const character of text) {
      result += resultsByCharacter.get(character) ?? convertNewCharacter(character);
    }
    return result;
  };
}

/** Like `getKeystrokes`, for text that is already normalized. */
export const disassembleHangul = createHangulConverter(disassemble);
/** Like `getInitials`, for text that is already normalized. */
export const abbreviateHangul = createHangulConverter(
  (character) => getChoseong(character) || character,
);

/** Composes Hangul (NFC) and replaces full-width letters and digits. */
export function normalizeText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) {
    return text;
  }
  return text.normalize('NFC').replace(FULL_WIDTH_PATTERN, (match) => match.normalize('NFKC'));
}

/** Returns the lower-case words of `text` without punctuation: `벽걸이TV(55")` gives 벽걸이, tv, 55. */
export function splitWords(text: string): string[] {
  if (PLAIN_WORD_PATTERN.test(text)) {
    return [text];
  }
  return normalizeText(text).toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Returns the form in which two names are equal whatever their case, spacing and punctuation. */
export function normalizeName(text: string): string {
  return splitWords(text).join('');
}

/** Makes a final English plural singular: `kitchen knives` gives `kitchen knife`. */
export function toSingular(text: string): string {
  return text.replace(/[a-z]{3,}(?=\W*$)/i, (word) => pluralize.singular(word));
}

/** Returns one character for each key that types `text`: 냉장 gives ㄴㅐㅇㅈㅏㅇ. */
export function getKeystrokes(text: string): string {
  return disassembleHangul(normalizeName(text));
}

/** Replaces each syllable with its initial consonant: 냉장고 gives ㄴㅈㄱ. */
export function getInitials(text: string): string {
  return abbreviateHangul(normalizeName(text));
}

/** Returns the keystrokes that the same keys produce in the other keyboard layout. */
export function switchKeyboardLayout(text: string): string[] {
  const typedText = normalizeText(text);
  if (HANGUL_PATTERN.test(typedText)) {
    return [getKeystrokes(convertHangulToQwerty(typedText))];
  }
  // A capital is either the shift key of ㄲ or the keyboard's automatic capitalization.
  const variants = new Set([typedText, typedText.toLowerCase()]);
  return [...variants].map((variant) => getKeystrokes(convertQwertyToAlphabet(variant)));
}

export type Replacement = [pattern: RegExp, template: string];

export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, template]) => result.replace(pattern, template),
    text,
  );
}
