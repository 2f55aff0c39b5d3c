import type { OperatorEntry } from '@holgabun/contracts/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { type FeeLabel, parseFeeLabel, removeGenericAffixes } from './fee-labels.ts';

export interface FeeRowClassification {
  /** The entries that the row is filed under. */
  headingEntries: OperatorEntry[];
  /** The entries that the fee is for: 매트리스 for the row `침대 / 1인용 매트리스`. */
  pricedEntries: OperatorEntry[];
}

const MAX_MENTION_LENGTH = 10;
const SET_PATTERN = /세트|셋트|일체/;
/** Names of entries that, beside another item, describe its material, part or unit. */
const ATTRIBUTE_WORDS = new Set(
  `목재 나무 원목 합판 유리 강화유리 플라스틱 고무 비닐 가죽 대리석 도자기 사기 아크릴 스티로폼 알루미늄
   스테인리스 종이 시멘트 타일 라텍스 박스 상자 자루 포대 마대자루 스탠드 드럼 거울 허브 보드 배터리
   전구 연탄 석유 등유 기름 mdf 앵글 파이프 철망 옹기 튜브 이불솜 pc 부직포`.split(/\s+/),
);

/** Reads which entries a district's fee row names. Only whole names and aliases count. */
export class FeeRowClassifier {
  private readonly entriesByName = new Map<string, OperatorEntry>();

  constructor(entries: readonly OperatorEntry[]) {
    // Names are added last, so that a name wins over another entry's alias.
    for (const entry of entries) {
      entry.aliases.forEach((alias) => this.entriesByName.set(normalizeName(alias), entry));
    }
    entries.forEach((entry) => this.entriesByName.set(normalizeName(entry.name), entry));
  }

  findParent({ parentName }: OperatorEntry): OperatorEntry | undefined {
    return parentName === null ? undefined : this.entriesByName.get(normalizeName(parentName));
  }

  classifyRow(row: FeeLabel): FeeRowClassification {
    const { headings, remarks, sizes } = parseFeeLabel(row);
    const headingNames = headings.map((heading) =>
      this.entriesByName.has(heading) ? heading : removeGenericAffixes(heading),
    );
    const headingEntries = this.findEntries(headingNames);
    // The most specific part of the label that names an item decides what the fee is for.
    const candidates = [sizes, remarks].map((phrases) =>
      headingEntries.length > 0
        ? this.findMentionedEntries(phrases, headingNames)
        : this.findEntries(phrases),
    );
    const pricedEntries = candidates.find((entries) => entries.length > 0) ?? headingEntries;
    return { headingEntries, pricedEntries };
  }

  private findEntries(names: string[]): OperatorEntry[] {
    return [...new Set(names.flatMap((name) => this.entriesByName.get(name) ?? []))];
  }

  private findMentionedEntries(phrases: string[], headingNames: string[]): OperatorEntry[] {
    // What follows the word 세트 lists the parts of the set.
    const setIndex = phrases.findIndex((phrase) => SET_PATTERN.test(phrase));
    const itemPhrases = setIndex === -1 ? phrases : phrases.slice(0, setIndex + 1);
    const headingEntries = this.findEntries(headingNames);
    const entries = itemPhrases.flatMap((phrase) => {
      const mentions = this.scanPhrase(phrase, headingNames);
      // Some tables repeat the heading before the actual item, as in `침대 1인용 매트리스`.
      const otherEntries = mentions.filter((entry) => !headingEntries.includes(entry));
      return otherEntries.length > 0 ? otherEntries : mentions;
    });
    return [...new Set(entries)];
  }

  /** Takes the longest name at each position, so 안마의자 is never read as 의자. */
  private scanPhrase(phrase: string, headingNames: string[]): OperatorEntry[] {
    if (phrase === '') {
      return [];
    }
    for (let length = Math.min(phrase.length, MAX_MENTION_LENGTH); length > 0; length -= 1) {
      const entry = this.findMentionedEntry(phrase.slice(0, length), headingNames);
      if (entry) {
        return [entry, ...this.scanPhrase(phrase.slice(length), headingNames)];
      }
    }
    return this.scanPhrase(phrase.slice(1), headingNames);
  }

  /** Under the heading 식탁, the word 대리석 means 대리석 식탁. */
  private findMentionedEntry(word: string, headingNames: string[]): OperatorEntry | undefined {
    for (const heading of headingNames) {
      const compound =
        this.entriesByName.get(word + heading) ?? this.entriesByName.get(heading + word);
      if (compound) {
        return compound;
      }
    }
    return word.length > 1 && !ATTRIBUTE_WORDS.has(word) ? this.entriesByName.get(word) : undefined;
  }
}
