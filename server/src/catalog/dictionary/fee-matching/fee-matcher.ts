import { canBeBulky, type OperatorEntry } from '@holgabun/contracts/catalog/dictionary';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { yieldToEventLoop } from '../../../platform/event-loop.ts';
import { EntryNames } from './entry-names.ts';
import type { FeeLabel } from './fee-labels.ts';
import { type FeeRowClassification, FeeRowClassifier } from './fee-row-classifier.ts';

export type FeeRowDescription = Pick<FeeItem, 'englishName' | 'aliases' | 'isAppliance'>;

export interface PricedFeeLabel extends FeeLabel {
  feeKrw: number;
  isSurcharge?: boolean;
}

/** In both lists, surcharges come last. */
export interface FeeMatches<Row> {
  /** The rows that price the item itself, cheapest first. */
  feeItems: Row[];
  /** Its variants and parts, and every other row that has its name. */
  relatedFeeItems: Row[];
}

const ROWS_PER_EVENT_LOOP_TURN = 20;

type RowPredicate = (row: FeeRowClassification) => boolean;

function isCollectedAsEWaste({ services }: OperatorEntry): boolean {
  return services.includes('large_e_waste') || services.includes('small_e_waste');
}

function moveSurchargesLast<Row extends PricedFeeLabel>(rows: Row[]): Row[] {
  return [...rows.filter((row) => !row.isSurcharge), ...rows.filter((row) => row.isSurcharge)];
}

function isKindUnderHeading(row: FeeRowClassification, entry: OperatorEntry): boolean {
  return row.headingEntries.includes(entry) && row.parentEntries.includes(entry);
}

/** Returns the tests for an entry's own rows, from the most certain to the least. */
function listOwnRowPredicates(entry: OperatorEntry, parent?: OperatorEntry): RowPredicate[] {
  const isPriced: RowPredicate = (row) => row.pricedEntries.includes(entry);
  const isAmbiguous: RowPredicate = (row) => row.ambiguousEntries.includes(entry);
  const isKind: RowPredicate = (row) =>
    row.parentEntries.includes(entry) &&
    row.headingEntries.every((heading) => heading === entry || row.pricedEntries.includes(heading));
  const parentPredicates: RowPredicate[] = parent
    ? [(row) => row.pricedEntries.includes(parent), (row) => row.ambiguousEntries.includes(parent)]
    : [];
  return [
    isPriced,
    isAmbiguous,
    isKind,
    (row) => isKindUnderHeading(row, entry),
    ...parentPredicates,
  ];
}

/**
 * Matches a name of a bulky item anywhere, except the 침대 that ends 받침대. The aliases of a small
 * item must be a whole phrase, or 박스 would relate a cardboard box to 아이스박스.
 */
function createNamePattern(entry: OperatorEntry): RegExp {
  // A normalized name has no character that is special in a pattern, other than a decimal point.
  const alternatives = [entry.name, ...entry.aliases].map(normalizeName).map((name, index) => {
    if (name.length > 1 && canBeBulky(entry)) {
      return `(?<!받)${name}`;
    }
    const canBePrefix = name.length > 1 && index === 0 && entry.wasteType !== 'food';
    return canBePrefix ? `(?<!\\S)${name}` : `(?<!\\S)${name}(?!\\S)`;
  });
  return new RegExp(alternatives.join('|'));
}

/** Connects dictionary entries with the rows of a district's fee table. */
export class FeeMatcher {
  private readonly names = new EntryNames();
  private readonly classifier = new FeeRowClassifier(this.names);
  // Bounded by the labels that operators have imported, and dropped with the dictionary.
  private readonly classificationsByLabel = new Map<string, FeeRowClassification>();
  // Saves building the label when many entries are matched against one table.
  private readonly classificationsByRow = new WeakMap<FeeLabel, FeeRowClassification>();

  addEntry(entry: OperatorEntry): void {
    if (entry.wasteType !== 'food') {
      this.names.addEntry(entry);
    }
  }

  /**
   * Parses new labels, and yields to the event loop periodically. Call it before a loop over a
   * whole table.
   */
  async prepareRows(rows: readonly FeeLabel[]): Promise<void> {
    let knownLabelCount = this.classificationsByLabel.size;
    for (const row of rows) {
      this.classifyRow(row);
      if (this.classificationsByLabel.size - knownLabelCount >= ROWS_PER_EVENT_LOOP_TURN) {
        await yieldToEventLoop();
        knownLabelCount = this.classificationsByLabel.size;
      }
    }
  }

  matchRows<Row extends PricedFeeLabel>(
    entry: OperatorEntry,
    rows: readonly Row[],
  ): FeeMatches<Row> {
    const parent = this.names.findParent(entry);
    const namePattern = createNamePattern(entry);
    const classifiedRows = rows
      .map((row) => ({ row, classification: this.classifyRow(row) }))
      .filter(
        ({ classification: { namedEntries, nameText } }) =>
          namedEntries.has(entry) ||
          (parent && namedEntries.has(parent)) ||
          namePattern.test(nameText),
      );
    const selectRows = (predicate: RowPredicate): Row[] =>
      classifiedRows
        .filter(({ classification }) => predicate(classification))
        .map(({ row }) => row);

    const bestRows = listOwnRowPredicates(entry, parent)
      .map(selectRows)
      .find((candidates) => candidates.some((row) => !row.isSurcharge));
    const kindsUnderHeading = selectRows((row) => isKindUnderHeading(row, entry));
    const ownRows = new Set(bestRows ? [...bestRows, ...kindsUnderHeading] : []);

    const namingRows = new Set([
      ...selectRows(
        (row) => row.headingEntries.includes(entry) || row.pricedEntries.includes(entry),
      ),
      ...selectRows((row) => row.parentEntries.includes(entry)),
      ...selectRows((row) => namePattern.test(row.nameText)),
    ]);
    return {
      feeItems: moveSurchargesLast([...ownRows].sort((left, right) => left.feeKrw - right.feeKrw)),
      relatedFeeItems: moveSurchargesLast([...namingRows].filter((row) => !ownRows.has(row))),
    };
  }

  /** Returns what lets the app search and translate the row without a network. */
  describeRow(row: FeeLabel): FeeRowDescription {
    const { namedEntries, pricedEntries, ambiguousEntries } = this.classifyRow(row);
    const subjects = [...new Set([...ambiguousEntries, ...pricedEntries])];
    const names = [...namedEntries].flatMap((entry) => [
      entry.name,
      entry.englishName,
      ...entry.aliases,
    ]);
    const englishNames = [...new Set(subjects.map((entry) => entry.englishName))];
    return {
      englishName:
        subjects.length > 0 && englishNames.every(Boolean) ? englishNames.join(' / ') : null,
      aliases: [...new Set(names.filter(Boolean))],
      isAppliance: subjects.length > 0 && subjects.every(isCollectedAsEWaste),
    };
  }

  private classifyRow(row: FeeLabel): FeeRowClassification {
    let classification = this.classificationsByRow.get(row);
    if (!classification) {
      const label = `${row.itemName}\0${row.sizeLabel}`;
      classification = this.classificationsByLabel.get(label) ?? this.classifier.classifyRow(row);
      this.classificationsByLabel.set(label, classification);
      this.classificationsByRow.set(row, classification);
    }
    return classification;
  }
}
