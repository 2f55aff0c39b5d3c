import { getKeystrokes, normalizeName, splitWords } from '@holgabun/contracts/search/normalization';

// Bounds the size of the index. A longer word is matched by its beginning.
const MAX_TERM_LENGTH = 8;

/**
 * Keystrokes make a half-typed syllable a prefix of the complete one. They hold no character that
 * has a meaning in the syntax of tsvector or tsquery.
 */
function toTerm(characters: string[]): string {
  return getKeystrokes(characters.slice(0, MAX_TERM_LENGTH).join(''));
}

/**
 * Returns a tsvector literal with every suffix of `title`, ignoring spaces. A prefix search of the
 * suffixes is a substring search, which a GIN index serves without an extension.
 */
export function buildTitleTerms(title: string): string {
  const characters = [...normalizeName(title)];
  return characters.map((_character, index) => toTerm(characters.slice(index))).join(' ');
}

/** Returns a tsquery literal for the titles that contain every word of `keyword`. */
export function buildTitleQuery(keyword: string): string {
  return splitWords(keyword)
    .map((word) => `${toTerm([...word])}:*`)
    .join(' & ');
}
