import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName, splitWords, toSingular } from '@holgabun/contracts/search/normalization';
import { getAccessorySuffix } from '../fee-matching/vocabulary.ts';

export interface MainNoun {
  /** Normalized. */
  text: string;
  entries: OperatorEntry[];
}

const KOREAN_NOUN_PATTERN = /^[가-힣]{2,}$/;
// Most one-syllable nouns also end unrelated words. These do not when they follow an item's name.
const SHORT_NOUN_PATTERN = /^[밥죽국탕빵떡면전찜뼈캔병컵통솔칼펜못옷]$/;
// Names that also have an abstract sense, as in 와일드카드, or that end many unrelated words.
const AMBIGUOUS_NOUNS = new Set(
  `박스 보드 블록 비디오 디스크 소스 스위치 스크린 스팸 시트 체인 카드 케이스 코드 탱크 프레임 필터
   가지 나무 바퀴 피스`.split(/\s+/),
);
const MODIFIER_SUFFIX_PATTERN = /.[용형식]$/;
const MIN_DISTINCTIVE_NAME_LENGTH = 3;
const MIN_COMPOUND_COUNT = 3;

export function listNormalizedNames(entry: OperatorEntry): string[] {
  return [entry.name, entry.englishName, ...entry.aliases].map(normalizeName).filter(Boolean);
}

/** Finds the whole name, with no typo, that ends a query. In both languages that is the item. */
export class MainNounIndex {
  private readonly entriesByName = new Map<string, OperatorEntry[]>();
  /** Each Korean name is under its first and its last syllable. */
  private readonly namesBySyllable = new Map<string, string[]>();

  addEntry(entry: OperatorEntry): void {
    for (const name of new Set(listNormalizedNames(entry))) {
      const entries = this.entriesByName.get(name);
      if (entries) {
        entries.push(entry);
      } else {
        this.entriesByName.set(name, [entry]);
      }
      if (KOREAN_NOUN_PATTERN.test(name)) {
        this.addKoreanName(name);
      }
    }
  }

  findByName(name: string): OperatorEntry[] {
    return [...(this.entriesByName.get(normalizeName(name)) ?? [])];
  }

  findMainNoun(query: string): MainNoun | undefined {
    const words = splitWords(query);
    const phrases = words
      .map((_word, index) => words.slice(index).join(' '))
      .flatMap((phrase) => [phrase, toSingular(phrase)])
      .map(normalizeName);
    const text =
      phrases.find((phrase) => this.entriesByName.has(phrase)) ??
      this.findCompoundEnding(words.at(-1) ?? '');
    return text === undefined ? undefined : { text, entries: this.findByName(text) };
  }

  private addKoreanName(name: string): void {
    for (const syllable of new Set([name.slice(0, 1), name.slice(-1)])) {
      const names = this.namesBySyllable.get(syllable) ?? [];
      names.push(name);
      this.namesBySyllable.set(syllable, names);
    }
  }

  /** 자개 starts the compound 자개장롱. */
  private startsCompound(word: string): boolean {
    const names = this.namesBySyllable.get(word.slice(0, 1)) ?? [];
    return names
      .filter((name) => name.startsWith(word))
      .map((name) => name.slice(word.length))
      .some((ending) => ending.length > 1 && this.entriesByName.has(ending));
  }

  private countCompounds(ending: string): number {
    const names = this.namesBySyllable.get(ending.slice(-1)) ?? [];
    return names.filter((name) => name !== ending && name.endsWith(ending)).length;
  }

  private findCompoundEnding(word: string): string | undefined {
    return Array.from(word, (_syllable, index) => word.slice(index)).find(
      (ending) =>
        this.entriesByName.has(ending) && this.isCompound(word.slice(0, -ending.length), ending),
    );
  }

  /** 자개 + 장롱 is a compound. 다이 + 아몬드 and 받 + 침대 end in a name by coincidence. */
  private isCompound(prefix: string, ending: string): boolean {
    if (!KOREAN_NOUN_PATTERN.test(ending)) {
      return SHORT_NOUN_PATTERN.test(ending) && this.entriesByName.has(prefix);
    }
    if (getAccessorySuffix(prefix + ending).length > ending.length) {
      return false;
    }
    const isModifier = this.isKnownModifier(prefix);
    if (AMBIGUOUS_NOUNS.has(ending)) {
      return isModifier && !AMBIGUOUS_NOUNS.has(prefix);
    }
    // One syllable is weak evidence: 소화전 is no 화전, and 유튜브 is no 튜브.
    return prefix.length === 1 && !this.entriesByName.has(prefix)
      ? isModifier && this.isDistinctiveName(ending)
      : isModifier || this.isDistinctiveName(ending);
  }

  /** A name, a word such as 캠핑용, or the first part of another compound in the dictionary. */
  private isKnownModifier(word: string): boolean {
    return (
      this.entriesByName.has(word) ||
      MODIFIER_SUFFIX_PATTERN.test(word) ||
      this.startsCompound(word)
    );
  }

  /**
   * A name that may follow any word, such as a brand: a long one, one that ends several other
   * names, or that of a bulky item or a large appliance. Foods too often end an unrelated loanword.
   */
  private isDistinctiveName(name: string): boolean {
    const entries = this.findByName(name);
    const isFood = entries.some(({ wasteType }) => wasteType === 'food');
    return (
      (name.length >= MIN_DISTINCTIVE_NAME_LENGTH && !isFood) ||
      this.countCompounds(name) >= MIN_COMPOUND_COUNT ||
      entries.some((entry) => entry.name === name && entry.wasteType === 'bulky') ||
      entries.some((entry) => entry.services.includes('large_e_waste'))
    );
  }
}
