import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import type { Phrase } from './fee-labels.ts';

const MAX_NAME_WORD_COUNT = 4;
const ACCESSORY_PATTERN = /(?:받침대?|커버|케이스|탱크|물통|유류통)$/;
const GENERIC_AFFIX_PATTERN =
  /^(?:가구류|가전제품|실[내외]잡화|가정용|업소용|일반|소형|대형|폐)|(?:가정용|업소용|모든규격|세트|셋트|류|등|만)$/g;
/** Names of entries that, beside another item, describe its material, part or unit. */
const ATTRIBUTE_WORDS = new Set(
  `목재 나무 원목 합판 유리 강화유리 플라스틱 합성수지 고무 비닐 가죽 대리석 도자기 사기 아크릴 스티로폼
   알루미늄 스테인리스 종이 시멘트 타일 박스 상자 자루 포대 마대자루 스탠드 드럼 거울 배터리 전구 연탄
   석유 등유 기름 mdf pvc 앵글 파이프 철망 옹기 스프링 바퀴 물통 모래 식기 가구 매트
   pp pe 도기 석재 메모리폼 자석 건축자재 스텐드 음료 음료수 담배 봉투`.split(/\s+/),
);

/** 폐소화기 gives 소화기, and 가방류 gives 가방. */
function removeGenericAffixes(name: string): string {
  return name.replace(GENERIC_AFFIX_PATTERN, '');
}

export function isAccessory(word: string): boolean {
  return ACCESSORY_PATTERN.test(removeGenericAffixes(word));
}

/** Finds entries by the words of a fee table. Only whole names and aliases count. */
export class EntryNames {
  private readonly entriesByName = new Map<string, OperatorEntry>();

  /** A name wins over another entry's alias. */
  addEntry(entry: OperatorEntry): void {
    for (const alias of entry.aliases.map(normalizeName)) {
      const otherEntry = this.entriesByName.get(alias);
      if (!otherEntry || normalizeName(otherEntry.name) !== alias) {
        this.entriesByName.set(alias, entry);
      }
    }
    this.entriesByName.set(normalizeName(entry.name), entry);
  }

  findParent({ parentName }: OperatorEntry): OperatorEntry | undefined {
    return parentName === null ? undefined : this.entriesByName.get(normalizeName(parentName));
  }

  findEntry(name: string): OperatorEntry | undefined {
    return this.entriesByName.get(name) ?? this.entriesByName.get(removeGenericAffixes(name));
  }

  /** Like `findEntry`, for a name that stands beside another and could be an attribute of it. */
  findItem(name: string): OperatorEntry | undefined {
    const noun = removeGenericAffixes(name);
    return noun.length > 1 && !ATTRIBUTE_WORDS.has(noun) ? this.findEntry(name) : undefined;
  }

  /** Under the heading 식탁, both 대리석 and 대리석식탁 mean 대리석 식탁. */
  findCompound(phrase: Phrase, headings: string[]): OperatorEntry | undefined {
    const words = [phrase.join(''), ...phrase]
      .map(removeGenericAffixes)
      .filter((word) => word !== '' && !headings.includes(word));
    const names = headings
      .map(removeGenericAffixes)
      .flatMap((heading) =>
        words.flatMap((word) => (word.endsWith(heading) ? word : [word + heading, heading + word])),
      );
    return names.map((name) => this.entriesByName.get(name)).find(Boolean);
  }

  /** The last noun of a Korean phrase is the item, so 피아노 의자 is a chair. */
  findMainNoun(phrase: Phrase, headings: string[]): OperatorEntry | undefined {
    if (phrase.length === 0) {
      return undefined;
    }
    const ending = removeGenericAffixes(phrase.slice(-MAX_NAME_WORD_COUNT).join(''));
    const entry = this.findCompound(phrase.slice(-1), headings) ?? this.findLongestSuffix(ending);
    return entry || isAccessory(ending) ? entry : this.findMainNoun(phrase.slice(0, -1), headings);
  }

  /** The longest name wins, so 안마의자 is never read as 의자, nor 받침대 as 침대. */
  private findLongestSuffix(text: string): OperatorEntry | undefined {
    const accessoryLength = ACCESSORY_PATTERN.exec(text)?.[0].length ?? 0;
    return Array.from(text, (_character, index) => text.slice(index))
      .filter((suffix) => suffix.length > accessoryLength)
      .map((suffix) => this.findItem(suffix))
      .find(Boolean);
  }
}
