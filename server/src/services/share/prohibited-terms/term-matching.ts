import { splitWords } from '@holgabun/contracts/search/normalization';

const HANGUL_PATTERN = /^[가-힣]+$/;
// A shorter term occurs by chance across a space: 대마 in `침대 마루` and `2대 마포구`.
const MIN_UNALIGNED_TERM_LENGTH = 3;

/**
 * Tests whether `text` contains `normalizedTerm`, ignoring case, spaces and punctuation. A match
 * normally covers whole words, so `gun` is not in `burgundy`. Korean joins compounds and particles
 * without a space, so a Hangul term of two or more syllables also matches inside one word, and a
 * match of three or more syllables that starts with a word may end inside a later word.
 */
export function containsTerm(text: string, normalizedTerm: string): boolean {
  const words = splitWords(text);
  const syllableCount = HANGUL_PATTERN.test(normalizedTerm) ? normalizedTerm.length : 0;
  if (syllableCount > 1 && words.some((word) => word.includes(normalizedTerm))) {
    return true;
  }
  return words.some((_word, startIndex) => {
    const phrase = joinWordsToLength(words.slice(startIndex), normalizedTerm.length);
    return syllableCount >= MIN_UNALIGNED_TERM_LENGTH
      ? phrase.startsWith(normalizedTerm)
      : phrase === normalizedTerm;
  });
}

/** Joins the fewest leading words that have at least `minLength` characters. */
function joinWordsToLength(words: string[], minLength: number): string {
  return words.reduce((phrase, word) => (phrase.length < minLength ? phrase + word : phrase), '');
}
