import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { type EntryNames, isAccessory } from './entry-names.ts';
import { type FeeLabel, type ParsedLabel, parseLabel, type Phrase } from './fee-labels.ts';

export interface FeeRowClassification {
  /** The entries that the row is filed under. */
  headingEntries: OperatorEntry[];
  /** The entries that the fee is for: 매트리스 for the row `침대 / 1인용 매트리스`. */
  pricedEntries: OperatorEntry[];
  /** The heading of `에어컨(온풍기)`, where the parentheses may add an item or replace it. */
  ambiguousEntries: OperatorEntry[];
}

const SET_PATTERN = /세트|셋트/;

/** Reads which entries a district's fee row names. */
export class FeeRowClassifier {
  constructor(private readonly names: EntryNames) {}

  classifyRow({ itemName, sizeLabel }: FeeLabel): FeeRowClassification {
    const name = parseLabel(itemName);
    const size = parseLabel(sizeLabel);
    const headings = name.phrases.map((words) => words.join(''));
    const headingEntries = headings.flatMap((heading) => this.names.findEntry(heading) ?? []);
    if (headingEntries.length === 0) {
      const listedEntries = [size.phrases, name.remarks].map((phrases) =>
        this.readListedItems(phrases, headings),
      );
      const pricedEntries = listedEntries.find((entries) => entries.length > 0) ?? [];
      return { headingEntries, pricedEntries, ambiguousEntries: [] };
    }

    // The most specific part of the label that names an item decides what the fee is for.
    const remarkEntries = this.readDetail({ phrases: name.remarks, remarks: [] }, headings);
    const sizeEntries = this.readDetail(
      size,
      remarkEntries?.map((entry) => normalizeName(entry.name)) ?? headings,
    );
    const isCompound = name.remarks.some((phrase) => this.names.findCompound(phrase, headings));
    const isAmbiguous = Boolean(remarkEntries?.length) && !isCompound && !sizeEntries;
    return {
      headingEntries,
      pricedEntries: [...new Set(sizeEntries ?? remarkEntries ?? headingEntries)],
      ambiguousEntries: isAmbiguous ? headingEntries : [],
    };
  }

  /** Reads the items under a heading that is a category: 변기 under 유아용품 is 유아용 변기. */
  private readListedItems(phrases: Phrase[], [category = '']: string[]): OperatorEntry[] {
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
    headings: string[],
  ): OperatorEntry[] | undefined {
    const words = phrases.flat();
    const isSet = words.some((word) => SET_PATTERN.test(word));
    // The label of a set lists its parts, and the fee is for none of them alone.
    const entries = isSet
      ? phrases.slice(0, 1).flatMap((phrase) => this.names.findCompound(phrase, headings) ?? [])
      : phrases.flatMap((phrase) => this.names.findMainNoun(phrase, headings) ?? []);
    if (entries.length > 0 || words.some(isAccessory)) {
      return entries;
    }
    const kinds = remarks.flatMap((phrase) => this.names.findCompound(phrase, headings) ?? []);
    return kinds.length > 0 && !isSet ? kinds : undefined;
  }
}
