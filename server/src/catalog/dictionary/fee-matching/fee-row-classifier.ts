import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import type { EntryNames } from './entry-names.ts';
import {
  type FeeLabel,
  getExcludedName,
  type ParsedLabel,
  parseLabel,
  type Phrase,
  removeRepeatedName,
  toNameText,
} from './fee-labels.ts';
import { expandAlternative, type Heading, readHeadings } from './headings.ts';
import {
  getAccessorySuffix,
  isCategory,
  isPartHeading,
  isPartName,
  isStoredIn,
} from './vocabulary.ts';

export interface FeeRowClassification {
  /** The normalized phrases of the item name, separated by spaces. */
  nameText: string;
  /** The entries that the row is filed under. */
  headingEntries: OperatorEntry[];
  /** The entries that the fee is for: 매트리스 for the row `침대 / 1인용 매트리스`. */
  pricedEntries: OperatorEntry[];
  /** The entries that `pricedEntries` are kinds of. */
  parentEntries: OperatorEntry[];
  /**
   * The entries that the fee may be for: 에어컨 in `에어컨(온풍기)`, where the parentheses may add an
   * item or narrow it, and 침대 in 병원침대.
   */
  ambiguousEntries: OperatorEntry[];
  /** The entries of all the lists above. */
  namedEntries: Set<OperatorEntry>;
}

type FeeSubject = Pick<FeeRowClassification, 'pricedEntries' | 'ambiguousEntries'>;

const SET_PATTERN = /세트|셋트/;
/** The parts that together are a bed, and a desk. */
const ASSEMBLIES = [
  [/^(?:틀|프레임|받침대)$/, /^(?:[매메]트리스|라텍스)$/],
  [/^상판$/, /^책장$/],
];
const PLAIN_SIZE_PATTERN = /^(?:\d인용|일반[형용]?|기본형?|디럭스|기내용외?|[대중소]형)$/;

function isPart(entry: OperatorEntry): boolean {
  return isPartName(entry.name);
}

/** `매트리스+프레임` is a whole bed. */
function isWholeItem(phrases: Phrase[]): boolean {
  const nouns = phrases.map((phrase) => phrase.at(-1) ?? '');
  const hasPart = (pattern: RegExp): boolean => nouns.some((noun) => pattern.test(noun));
  return ASSEMBLIES.some((partPatterns) => partPatterns.every(hasPart));
}

function listEntries(headings: Heading[]): OperatorEntry[] {
  return headings.flatMap(({ entry }) => entry ?? []);
}

/**
 * Under 아기 침대, the word 침대 is still the crib. Under 매트리스, 돌침대 says which bed the
 * mattress belongs to, and under 선반, 전자레인지 says what stands on it.
 */
function isHeadingQualifier(entry: OperatorEntry, headingEntry: OperatorEntry): boolean {
  return (
    headingEntry.name.endsWith(entry.name) ||
    (headingEntry.name === '화장대' && entry.name === '거울') ||
    (isPart(headingEntry) && entry.name.endsWith('침대')) ||
    isStoredIn(entry, headingEntry)
  );
}

/** Reads which entries a district's fee row names. */
export class FeeRowClassifier {
  constructor(private readonly names: EntryNames) {}

  classifyRow({ itemName, sizeLabel }: FeeLabel): FeeRowClassification {
    const name = parseLabel(expandAlternative(this.names, itemName));
    const excludedEntry = this.names.findItem(getExcludedName(itemName));
    const headings = readHeadings(this.names, name.phrases).filter(
      ({ entry }) => !entry || entry !== excludedEntry,
    );
    const remainders = headings.map(({ remainder = [] }) => remainder);
    const remarks = [...remainders, ...name.remarks].filter((phrase) => phrase.length > 0);
    const size = removeRepeatedName(parseLabel(sizeLabel), name);
    const subject = this.readSubject(headings, remarks, size);
    const headingEntries = listEntries(headings);
    const parentEntries = subject.pricedEntries.flatMap(
      (entry) => this.names.findParent(entry) ?? [],
    );
    return {
      ...subject,
      nameText: toNameText(itemName),
      headingEntries,
      parentEntries,
      namedEntries: new Set([...subject.pricedEntries, ...headingEntries, ...parentEntries]),
    };
  }

  /** The most specific part of the label that names an item decides what the fee is for. */
  private readSubject(headings: Heading[], remarks: Phrase[], size: ParsedLabel): FeeSubject {
    const headingEntries = listEntries(headings);
    if (headingEntries.length === 0) {
      const listedEntries = [size.phrases, remarks]
        .map((phrases) => this.readListedItems(phrases, headings[0]?.text ?? ''))
        .find((entries) => entries.length > 0);
      return { pricedEntries: listedEntries ?? [], ambiguousEntries: [] };
    }

    const remarkEntries = this.readDetail({ phrases: remarks, remarks: [] }, headings);
    const remarkHeadings = remarkEntries?.map((entry) => ({
      text: normalizeName(entry.name),
      entry,
    }));
    const sizeEntries = this.readDetail(size, remarkHeadings ?? headings);
    if (sizeEntries) {
      return { pricedEntries: sizeEntries, ambiguousEntries: [] };
    }
    if (remarkEntries) {
      const remainingHeadings = headings.filter(
        (heading) => !this.isHeadingReplaced(heading, remarks, remarkEntries),
      );
      return { pricedEntries: remarkEntries, ambiguousEntries: listEntries(remainingHeadings) };
    }
    return {
      pricedEntries: listEntries(headings.filter(({ isVariant }) => !isVariant)),
      ambiguousEntries: listEntries(headings.filter(({ isVariant }) => isVariant)),
    };
  }

  /** Returns false when the remarks may list more items beside the heading. */
  private isHeadingReplaced(
    { text, entry, remainder }: Heading,
    remarks: Phrase[],
    remarkEntries: OperatorEntry[],
  ): boolean {
    // 대리석 in `식탁(대리석)` names an item only together with its heading.
    const hasModifier = remarks.some((phrase) => {
      const compound = this.names.findCompound(phrase, [text]);
      return compound !== undefined && compound !== this.names.findLongestSuffix(phrase);
    });
    // `침대 유아용침대` and `전자레인지 선반` are one item each. `서랍장 신발장` is two.
    const isOneItem =
      remainder !== undefined &&
      (remainder.join('').endsWith(text) ||
        remarkEntries.every(({ wasteType }) => wasteType !== entry?.wasteType));
    return hasModifier || isOneItem || isCategory(text) || remarkEntries.every(isPart);
  }

  /** Reads the items under a heading that names none: 변기 under 유아용품 is 유아용 변기. */
  private readListedItems(phrases: Phrase[], category: string): OperatorEntry[] {
    if (isPartHeading(category)) {
      return [];
    }
    const qualifier = category.replace(/품$/, '');
    return phrases.flatMap((words) => {
      const names = [qualifier + words.join(''), words.join(''), ...words.slice(0, 1)];
      return names.map((name) => this.names.findItem(name)).find(Boolean) ?? [];
    });
  }

  /**
   * Returns the items that a detail names in place of its heading: undefined if it names none, and
   * an empty list if it names an accessory that has no entry.
   */
  private readDetail(
    { phrases, remarks }: ParsedLabel,
    headings: Heading[],
  ): OperatorEntry[] | undefined {
    if (isWholeItem(phrases)) {
      return undefined;
    }
    const headingTexts = headings.map(({ text }) => text);
    const headingEntries = listEntries(headings);
    const words = phrases.flat();
    const isSet = words.some((word) => SET_PATTERN.test(word));
    // The label of a set lists its parts, and the fee is for none of them alone.
    const namedEntries = isSet
      ? phrases.slice(0, 1).flatMap((phrase) => this.names.findCompound(phrase, headingTexts) ?? [])
      : phrases.flatMap((phrase) => this.names.findMainNoun(phrase, headingTexts) ?? []);
    const entries = namedEntries.map(
      (entry) => headingEntries.find((heading) => isHeadingQualifier(entry, heading)) ?? entry,
    );
    if (entries.length > 0) {
      // `1인용, 스툴` lists a size of the heading beside another item.
      const hasPlainSize = phrases.some((phrase) => PLAIN_SIZE_PATTERN.test(phrase.join('')));
      return hasPlainSize && !entries.some(isPart) ? [...headingEntries, ...entries] : entries;
    }
    if (words.some(getAccessorySuffix) && !headingTexts.some(getAccessorySuffix)) {
      return [];
    }
    const kinds = remarks.flatMap((phrase) => this.names.findCompound(phrase, headingTexts) ?? []);
    return kinds.length > 0 && !isSet ? kinds : undefined;
  }
}
