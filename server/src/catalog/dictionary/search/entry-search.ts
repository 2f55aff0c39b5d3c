import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName, normalizeText } from '@holgabun/contracts/search/normalization';
import { SearchIndex } from '@holgabun/contracts/search/search-index';
import { applyAttributes, removeStateWords } from './attributes.ts';
import { listNormalizedNames, type MainNoun, MainNounIndex } from './main-nouns.ts';
import {
  isEmoticon,
  removeIntentWords,
  removeParticle,
  removeQualifiers,
  removeStickerWord,
} from './query-words.ts';

export interface EntrySearchResult {
  entries: OperatorEntry[];
  isPartialMatch: boolean;
}

/** 가죽 소파 is a kind of the noun 소파. 판유리 is no kind of 식탁, although 식탁유리 is its alias. */
function isKindOf(entry: OperatorEntry, noun: MainNoun): boolean {
  return (
    noun.entries.includes(entry) ||
    [entry.name, entry.englishName].some((name) => normalizeName(name).includes(noun.text))
  );
}

/** Returns `query` without its main noun, however the noun was spaced. */
function removeNoun(query: string, noun: MainNoun): string {
  return query.replace(new RegExp(Array.from(noun.text).join('\\s*')), ' ');
}

/** The shared search, with a fallback for a query that describes an item, such as `오래된 소파`. */
export class EntrySearch {
  private readonly index = new SearchIndex<OperatorEntry>([], (entry) => ({
    names: [entry.name, entry.englishName],
    aliases: entry.aliases,
  }));
  private readonly nouns = new MainNounIndex();

  addEntry(entry: OperatorEntry): void {
    this.index.addItem(entry);
    this.nouns.addEntry(entry);
  }

  findWholeMatches(query: string): OperatorEntry[] {
    return this.index.findItems(query);
  }

  findEntries(query: string): EntrySearchResult {
    if (isEmoticon(query)) {
      return { entries: [], isPartialMatch: false };
    }
    const literalMatches = this.index.findLiteralItems(query);
    if (literalMatches.length > 0) {
      return { entries: literalMatches, isPartialMatch: false };
    }
    const text = normalizeText(query).toLowerCase().trim();
    const subject = this.findSubject(text);
    const { entries, isPartialMatch } = this.findDescribedEntries(subject);
    return { entries, isPartialMatch: isPartialMatch || subject !== text };
  }

  /** Returns the entries whose whole name, English name or alias is `name`. */
  findByName(name: string): OperatorEntry[] {
    return this.nouns.findByName(name);
  }

  /** Returns every name of the entry that has the name or alias `name`. */
  listSynonyms(name: string): string[] {
    return this.findByName(name).flatMap(listNormalizedNames);
  }

  /** After a large item, 스티커 means the disposal sticker. After another it is the item. */
  private findSubject(query: string): string {
    const subject = this.removeParticleAfterNoun(removeIntentWords(query));
    const item = removeStickerWord(subject);
    const [entry] = this.nouns.findMainNoun(removeQualifiers(item))?.entries ?? [];
    return entry?.wasteType === 'bulky' || entry?.wasteType === 'electronic' ? item : subject;
  }

  /** The 이 of 옷걸이 is part of the noun, and that of 책상이 is a particle. */
  private removeParticleAfterNoun(query: string): string {
    const stem = removeParticle(query);
    return !this.nouns.findMainNoun(query) && this.nouns.findMainNoun(stem) ? stem : query;
  }

  private findDescribedEntries(description: string): EntrySearchResult {
    const name = removeQualifiers(removeStateWords(description));
    const noun = this.nouns.findMainNoun(name);
    const wordMatches = this.index.findItems(description);
    if (!noun) {
      if (wordMatches.length > 0 || name === description) {
        // One word that did not match as typed was corrected, and may have meant something else.
        return { entries: wordMatches, isPartialMatch: !description.includes(' ') };
      }
      const attributes = description.replace(name, ' ');
      const entries = this.index
        .findItems(name)
        .flatMap((entry) => applyAttributes(entry, attributes) ?? []);
      return { entries, isPartialMatch: true };
    }

    const attributes = removeNoun(description, noun);
    const nounMatches = noun.entries.flatMap((entry) => applyAttributes(entry, attributes) ?? []);
    const hasCondition = nounMatches.some((entry) => !noun.entries.includes(entry));
    const kinds = wordMatches.filter((entry) => isKindOf(entry, noun));
    const otherMatches = wordMatches.filter((entry) => !kinds.includes(entry));
    return kinds.length > 0 && !hasCondition
      ? { entries: [...kinds, ...otherMatches], isPartialMatch: false }
      : { entries: [...nounMatches, ...otherMatches], isPartialMatch: true };
  }
}
