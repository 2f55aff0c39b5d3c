import type { OperatorEntry } from '@holgabun/contracts/dictionary';
import { normalizeName, normalizeText, splitWords } from '@holgabun/contracts/search/normalization';
import { SearchIndex } from '@holgabun/contracts/search/search-index';

export interface EntrySearchResult {
  entries: OperatorEntry[];
  isPartialMatch: boolean;
}

const QUALIFIER_PATTERN = /\([^)]*\)?|(?:버리|분리 ?(?:배출|수거)|어떻게).*|류$/g;
const MATERIAL_PATTERN =
  /금속|스테인리스|알루미늄|플라스틱|비닐|종이|코팅|나무|실리콘|고무|가죽|도자기|유리|섬유|복합|첩합|전기|전동|디지털/g;
const KOREAN_NOUN_PATTERN = /^[가-힣]{2,}$/;

/**
 * Returns the endings of `query` that could be its main noun, longest first. An ending starts at a
 * word, or inside a Korean compound of which it is at least a third.
 */
function listMainNouns(query: string): string[] {
  const words = splitWords(query.replace(QUALIFIER_PATTERN, ' '));
  const phrases = words.map((_word, index) => words.slice(index).join(''));
  const lastWord = words.at(-1) ?? '';
  const compoundEndings = Array.from(lastWord, (_syllable, index) => lastWord.slice(index)).filter(
    (ending) => KOREAN_NOUN_PATTERN.test(ending) && ending.length * 3 >= lastWord.length,
  );
  return [...phrases, ...compoundEndings];
}

/** For `플라스틱 빗`, answers with the condition of 빗 that mentions 플라스틱. */
function applyMaterialCondition(entry: OperatorEntry, materials: string[]): OperatorEntry {
  const [condition] = materials.flatMap((material) =>
    entry.conditions.filter(({ text }) => text.includes(material)),
  );
  if (!condition) {
    return entry;
  }
  const { wasteType, text, englishText } = condition;
  return { ...entry, wasteType, method: text, englishMethod: englishText };
}

/** The shared search, with a fallback for a query that describes an item, such as `오래된 소파`. */
export class EntrySearch {
  private readonly index: SearchIndex<OperatorEntry>;
  private readonly entriesByName = new Map<string, Set<OperatorEntry>>();

  constructor(entries: readonly OperatorEntry[]) {
    this.index = new SearchIndex(entries, (entry) => ({
      names: [entry.name, entry.englishName],
      aliases: entry.aliases,
    }));
    for (const entry of entries) {
      for (const name of [entry.name, entry.englishName, ...entry.aliases].map(normalizeName)) {
        const entriesWithName = this.entriesByName.get(name) ?? new Set();
        this.entriesByName.set(name, entriesWithName.add(entry));
      }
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

  /** The main noun must be a whole name or alias, with no typo. */
  private findPartialMatches(query: string): OperatorEntry[] {
    for (const noun of listMainNouns(query)) {
      const entries = this.entriesByName.get(noun);
      if (entries) {
        const materials = normalizeName(query).replace(noun, ' ').match(MATERIAL_PATTERN) ?? [];
        return [...entries].map((entry) => applyMaterialCondition(entry, materials));
      }
    }
    return [];
  }
}
