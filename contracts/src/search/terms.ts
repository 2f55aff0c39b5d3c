import { abbreviateHangul, disassembleHangul, splitWords } from './normalization.ts';

/** A name, alias or keyword in the forms that a query is compared with. */
export interface Term {
  keystrokes: string;
  initials: string;
  /** The keystrokes of each word. */
  words: string[];
}

/** How a pattern matches a term. Lower is better. */
export const MATCH_RANKS = {
  exact: 0,
  // The last part of a Korean compound says what the thing is: 식탁의자 is a chair, 의자커버 is not.
  suffix: 1,
  prefix: 2,
  halfTypedPrefix: 3,
  substring: 4,
  halfTypedSubstring: 5,
};

const SYLLABLE_START_PATTERN = /^[ㄱ-ㅎ][ㅏ-ㅣ]/;
// A vowel, or a consonant that no vowel follows, belongs to the syllable before it.
const SYLLABLE_CONTINUATION_PATTERN = /^(?:[ㅏ-ㅣ]|[ㄱ-ㅎ](?![ㅏ-ㅣ]))/;
const SINGLE_SYLLABLE_PATTERN = /^[ㄱ-ㅎ][ㅏ-ㅣ]+[ㄱ-ㅎ]*$/;
const MIN_INNER_INITIALS_LENGTH = 3;

export function createTerm(text: string): Term {
  const normalizedWords = splitWords(text);
  const words = normalizedWords.map(disassembleHangul);
  const initials = abbreviateHangul(normalizedWords.join(''));
  return { keystrokes: words.join(''), initials, words };
}

/** Korean compounds have no spaces, so Hangul matches at any syllable; other text at a word start. */
function findMatchOffset(term: Term, pattern: string): number {
  if (SYLLABLE_START_PATTERN.test(pattern)) {
    return term.keystrokes.indexOf(pattern);
  }
  let offset = 0;
  for (const word of term.words) {
    if (term.keystrokes.startsWith(pattern, offset)) {
      return offset;
    }
    offset += word.length;
  }
  return -1;
}

/** Returns one of MATCH_RANKS, or undefined when `pattern` does not match. */
export function rankKeystrokeMatch(term: Term, pattern: string): number | undefined {
  const offset = findMatchOffset(term, pattern);
  if (offset === -1) {
    return undefined;
  }
  const remainder = term.keystrokes.slice(offset + pattern.length);
  if (offset === 0 && remainder === '') {
    return MATCH_RANKS.exact;
  }
  const isHalfTyped = SYLLABLE_CONTINUATION_PATTERN.test(remainder);
  if (offset === 0) {
    return isHalfTyped ? MATCH_RANKS.halfTypedPrefix : MATCH_RANKS.prefix;
  }
  // One syllable is more often the start of a longer word than the end of a compound.
  if (remainder === '' && !SINGLE_SYLLABLE_PATTERN.test(pattern)) {
    return MATCH_RANKS.suffix;
  }
  return isHalfTyped ? MATCH_RANKS.halfTypedSubstring : MATCH_RANKS.substring;
}

/** Returns one of MATCH_RANKS, or undefined when `initials` does not match. */
export function rankInitialsMatch(term: Term, initials: string): number | undefined {
  if (term.initials.startsWith(initials)) {
    return term.initials === initials ? MATCH_RANKS.exact : MATCH_RANKS.prefix;
  }
  const isInnerMatch =
    initials.length >= MIN_INNER_INITIALS_LENGTH && term.initials.includes(initials);
  return isInnerMatch ? MATCH_RANKS.substring : undefined;
}
