import { canBeBulky, type OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import type { Phrase } from './fee-labels.ts';
import { getAccessorySuffix, isAttributeWord, removeGenericAffixes } from './vocabulary.ts';

const MAX_NAME_WORD_COUNT = 4;
// As a word of its own, 대 means large. Joined to 화분 it would spell a plant stand.
const SIZE_GRADE_PATTERN = /^[대중소]$/;
const FORM_SUFFIX_PATTERN = /(?<=..)형$|(?<=식)용$/;

/** Excludes entries such as 상장 and 바인더, whose names occur in sizes only by coincidence. */
function isLargeItem(entry: OperatorEntry): boolean {
  return canBeBulky(entry) || ['electronic', 'construction'].includes(entry.wasteType);
}

/** Finds entries by the words of a fee table. Only whole names and aliases count. */
export class EntryNames {
  private readonly entriesByName = new Map<string, OperatorEntry>();
  private readonly entriesByAlias = new Map<string, OperatorEntry>();

  addEntry(entry: OperatorEntry): void {
    this.entriesByName.set(normalizeName(entry.name), entry);
    entry.aliases.forEach((alias) => this.entriesByAlias.set(normalizeName(alias), entry));
  }

  findParent({ parentName }: OperatorEntry): OperatorEntry | undefined {
    return parentName === null ? undefined : this.findExactName(normalizeName(parentName));
  }

  findEntry(name: string): OperatorEntry | undefined {
    return this.findExactName(name) ?? this.findExactName(removeGenericAffixes(name));
  }

  /** Like `findEntry`, for a name that stands beside another and could be an attribute of it. */
  findItem(name: string): OperatorEntry | undefined {
    const noun = removeGenericAffixes(name);
    const entry = noun.length > 1 && !isAttributeWord(noun) ? this.findEntry(name) : undefined;
    return entry && isLargeItem(entry) ? entry : undefined;
  }

  /** Under the heading 식탁, 대리석, 대리석형 and 대리석식탁 all mean 대리석 식탁. */
  findCompound(phrase: Phrase, headings: string[]): OperatorEntry | undefined {
    const words = [phrase.join(''), ...phrase]
      .map(removeGenericAffixes)
      .flatMap((word) => [word, word.replace(FORM_SUFFIX_PATTERN, '')])
      .filter((word) => word !== '' && !headings.includes(word) && !SIZE_GRADE_PATTERN.test(word));
    const names = headings
      .map(removeGenericAffixes)
      .flatMap((heading) =>
        words.flatMap((word) => (word.endsWith(heading) ? word : [word + heading, heading + word])),
      );
    return names.map((name) => this.findExactName(name)).find(Boolean);
  }

  /** The last noun of a Korean phrase is the item, so 피아노 의자 is a chair. */
  findMainNoun(phrase: Phrase, headings: string[]): OperatorEntry | undefined {
    const lastWord = phrase.at(-1);
    if (lastWord === undefined) {
      return undefined;
    }
    if (lastWord === '등') {
      return this.findMainNoun(phrase.slice(0, -1), headings);
    }
    const entry = this.findCompound([lastWord], headings) ?? this.findLongestSuffix(phrase);
    return entry || getAccessorySuffix(lastWord)
      ? entry
      : this.findMainNoun(phrase.slice(0, -1), headings);
  }

  /**
   * The longest name wins, so 안마의자 is never read as 의자, nor 받침대 as 침대. A name starts at a
   * word or inside the last one, so `이상 장` does not spell 상장.
   */
  findLongestSuffix(phrase: Phrase): OperatorEntry | undefined {
    const words = phrase.slice(-MAX_NAME_WORD_COUNT);
    const lastWord = removeGenericAffixes(words.at(-1) ?? '');
    const accessoryLength = getAccessorySuffix(lastWord).length;
    const suffixes = [
      ...words.map((_word, index) => words.slice(index).join('')),
      ...Array.from(lastWord, (_character, index) => lastWord.slice(index)),
    ];
    return suffixes
      .filter((suffix) => suffix.length > accessoryLength)
      .map((suffix) => this.findItem(suffix))
      .find(Boolean);
  }

  /** A name wins over another entry's alias. */
  private findExactName(name: string): OperatorEntry | undefined {
    return this.entriesByName.get(name) ?? this.entriesByAlias.get(name);
  }
}
