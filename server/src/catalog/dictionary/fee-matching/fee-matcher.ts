import type { OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { EntryNames } from './entry-names.ts';
import type { FeeLabel } from './fee-labels.ts';
import { type FeeRowClassification, FeeRowClassifier } from './fee-row-classifier.ts';

export type FeeRowDescription = Pick<FeeItem, 'englishName' | 'aliases' | 'isAppliance'>;

function isCollectedAsEWaste({ services }: OperatorEntry): boolean {
  return services.includes('large_e_waste') || services.includes('small_e_waste');
}

/** Connects dictionary entries with the rows of a district's fee table. */
export class FeeMatcher {
  private readonly names = new EntryNames();
  private readonly classifier = new FeeRowClassifier(this.names);
  // Bounded by the labels that operators have imported, and dropped with the dictionary.
  private readonly classificationsByLabel = new Map<string, FeeRowClassification>();

  addEntry(entry: OperatorEntry): void {
    if (entry.wasteType !== 'food') {
      this.names.addEntry(entry);
    }
  }

  /**
   * Returns the first of these that the table has: the rows for the entry and its kinds, the rows
   * that name it beside another item, or those for the entry that it is a kind of.
   */
  findRows<Row extends FeeLabel>(entry: OperatorEntry, rows: readonly Row[]): Row[] {
    const parent = this.names.findParent(entry);
    const candidates = [
      rows.filter((row) => this.addParents(this.classifyRow(row).pricedEntries).includes(entry)),
      rows.filter((row) => this.classifyRow(row).ambiguousEntries.includes(entry)),
      rows.filter((row) => parent && this.classifyRow(row).pricedEntries.includes(parent)),
    ];
    return candidates.find((matchingRows) => matchingRows.length > 0) ?? [];
  }

  /** Returns what lets the app search and translate the row without a network. */
  describeRow(row: FeeLabel): FeeRowDescription {
    const { headingEntries, pricedEntries } = this.classifyRow(row);
    const names = this.addParents([...pricedEntries, ...headingEntries]).flatMap((entry) => [
      entry.name,
      entry.englishName,
      ...entry.aliases,
    ]);
    const englishNames = pricedEntries.map((entry) => entry.englishName).filter(Boolean);
    return {
      englishName: englishNames.length > 0 ? englishNames.join(' / ') : null,
      aliases: [...new Set(names.filter(Boolean))],
      isAppliance: pricedEntries.length > 0 && pricedEntries.every(isCollectedAsEWaste),
    };
  }

  private addParents(entries: OperatorEntry[]): OperatorEntry[] {
    return [...entries, ...entries.flatMap((entry) => this.names.findParent(entry) ?? [])];
  }

  private classifyRow(row: FeeLabel): FeeRowClassification {
    const label = `${row.itemName}\0${row.sizeLabel}`;
    const classification =
      this.classificationsByLabel.get(label) ?? this.classifier.classifyRow(row);
    this.classificationsByLabel.set(label, classification);
    return classification;
  }
}
