import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName, normalizeText, splitWords } from '@holgabun/contracts/search/normalization';
import { SearchIndex } from '@holgabun/contracts/search/search-index';
import { applyMaterials } from './materials.ts';

export interface EntrySearchResult {
  entries: OperatorEntry[];
  isPartialMatch: boolean;
}

// A remark in parentheses, a question about disposal, a size, or a word such as 세트.
const QUALIFIER_PATTERN = new RegExp(
  [
    '\\([^)]*\\)?',
    '(?:버리|버릴|분리 ?(?:배출|수거)|어떻게| (?:폐기|처리|배출|수거)(?![가-힣])).*',
    '\\d+ ?(?:인용|인치|리터|단|kg|cm|l)(?!\\p{L})',
    '(?:류|세트|덩어리|부스러기|뭉치|과육)$',
  ].join('|'),
  'gu',
);
const KOREAN_NOUN_PATTERN = /^[가-힣]{2,}$/;
// Most one-syllable nouns also end unrelated words. These do not when they follow an item's name.
const SHORT_NOUN_PATTERN = /[밥죽국탕빵떡면전찜뼈캔병컵통솔칼펜못옷]$/;

/**
 * Returns the endings of `query` that could be its main noun, longest first. An ending starts at a
 * word, or inside a Korean compound of which it is at least a third, or after a name: 현미밥.
 */
function listMainNouns(query: string, isName: (text: string) => boolean): string[] {
  const words = splitWords(query.replace(QUALIFIER_PATTERN, ' '));
  const phrases = words.map((_word, index) => words.slice(index).join(''));
  const lastWord = words.at(-1) ?? '';
  const compoundEndings = Array.from(lastWord, (_syllable, index) => lastWord.slice(index)).filter(
    (ending) => KOREAN_NOUN_PATTERN.test(ending) && ending.length * 3 >= lastWord.length,
  );
  const hasShortNoun = SHORT_NOUN_PATTERN.test(lastWord) && isName(lastWord.slice(0, -1));
  return [...phrases, ...compoundEndings, ...(hasShortNoun ? [lastWord.slice(-1)] : [])];
}

function listNormalizedNames(entry: OperatorEntry): string[] {
  return [entry.name, entry.englishName, ...entry.aliases].map(normalizeName);
}

/** The shared search, with a fallback for a query that describes an item, such as `오래된 소파`. */
export class EntrySearch {
  private readonly index = new SearchIndex<OperatorEntry>([], (entry) => ({
    names: [entry.name, entry.englishName],
    aliases: entry.aliases,
  }));
  private readonly entriesByName = new Map<string, Set<OperatorEntry>>();

  addEntry(entry: OperatorEntry): void {
    this.index.addItem(entry);
    for (const name of listNormalizedNames(entry)) {
      const entriesWithName = this.entriesByName.get(name) ?? new Set();
      this.entriesByName.set(name, entriesWithName.add(entry));
    }
  }

  findWholeMatches(query: string): OperatorEntry[] {
    return this.index.findItems(query);
  }

  findEntries(query: string): EntrySearchResult {
    const wholeMatches = this.findWholeMatches(query);
    if (wholeMatches.length > 0) {
      return { entries: wholeMatches, isPartialMatch: false };
    }
    return { entries: this.findPartialMatches(normalizeText(query)), isPartialMatch: true };
  }

  /** Returns every name of the entry that has the name or alias `name`. */
  listSynonyms(name: string): string[] {
    return [...(this.entriesByName.get(normalizeName(name)) ?? [])].flatMap(listNormalizedNames);
  }

  /** The main noun must be a whole name or alias, with no typo. */
  private findPartialMatches(query: string): OperatorEntry[] {
    for (const noun of listMainNouns(query, (text) => this.entriesByName.has(text))) {
      const entries = this.entriesByName.get(noun);
      if (entries) {
        const description = normalizeName(query).replace(noun, ' ');
        return [...entries].flatMap((entry) => applyMaterials(entry, description) ?? []);
      }
    }
    return [];
  }
}
