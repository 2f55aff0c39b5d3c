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

export type SynonymLookup = (name: string) => string[];

function toPrefixQuery(name: string): string {
  return `${toTerm([...name])}:*`;
}

/** Leaves out a synonym that other items' titles contain: one syllable, or 시계 for 벽시계. */
function listSpecificSynonyms(name: string, listSynonyms: SynonymLookup): string[] {
  return listSynonyms(name).filter((synonym) => synonym.length > 1 && !name.includes(synonym));
}

function listSynonymQueries(name: string, listSynonyms: SynonymLookup): string[] {
  return listSpecificSynonyms(name, listSynonyms).map(toPrefixQuery);
}

/**
 * Returns a tsquery literal for the titles that contain every word of `keyword`. A synonym may
 * replace one word or the whole keyword.
 */
export function buildTitleQuery(keyword: string, listSynonyms: SynonymLookup): string {
  const words = splitWords(keyword);
  const everyWordQuery = words
    .map((word) => [toPrefixQuery(word), ...listSynonymQueries(word, listSynonyms)])
    .map((alternatives) => `(${alternatives.join(' | ')})`)
    .join(' & ');
  const phraseQueries = words.length > 1 ? listSynonymQueries(words.join(''), listSynonyms) : [];
  return [everyWordQuery, ...phraseQueries].join(' | ');
}

/** Applies the rule of `buildTitleQuery` to one title, comparing complete syllables. */
export function matchesKeyword(
  title: string,
  keyword: string,
  listSynonyms: SynonymLookup,
): boolean {
  const normalizedTitle = normalizeName(title);
  const containsName = (name: string): boolean =>
    [name, ...listSpecificSynonyms(name, listSynonyms)].some((text) =>
      normalizedTitle.includes(text),
    );
  return splitWords(keyword).every(containsName) || containsName(normalizeName(keyword));
}

/**
 * Returns every substring of `title` and its synonyms. For a keyword that matches `title`, the
 * result contains its first word or its whole normalized text.
 */
export function listCandidateNames(title: string, listSynonyms: SynonymLookup): string[] {
  const characters = [...normalizeName(title)];
  const substrings = characters.flatMap((_character, startIndex) => {
    const suffix = characters.slice(startIndex);
    return suffix.map((_suffixCharacter, index) => suffix.slice(0, index + 1).join(''));
  });
  return [...new Set([...substrings, ...substrings.flatMap(listSynonyms)])];
}
