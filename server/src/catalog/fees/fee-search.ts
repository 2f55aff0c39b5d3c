import type { FeeItemFields } from '@holgabun/contracts/catalog/fees';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import type { Dictionary } from '../dictionary/dictionary.ts';

interface FeeSearchMatches<Row> {
  rows: Row[];
  isAppliance: boolean;
}

// The rows of a cached fee list are searched on every keystroke.
const searchTextsByTable = new WeakMap<readonly FeeItemFields[], string[]>();

function listSearchTexts(rows: readonly FeeItemFields[]): string[] {
  const texts =
    searchTextsByTable.get(rows) ??
    rows.map((row) => normalizeName(`${row.category} ${row.itemName} ${row.sizeLabel}`));
  searchTextsByTable.set(rows, texts);
  return texts;
}

/** Finds the rows of the entry that `query` names, then those whose text has its words. */
export function searchFeeRows<Row extends FeeItemFields>(
  { search, feeMatcher }: Dictionary,
  query: string,
  rows: readonly Row[],
): FeeSearchMatches<Row> {
  const words = query.split(/\s+/).map(normalizeName);
  const texts = listSearchTexts(rows);
  const textRows = rows.filter((_row, index) =>
    words.every((word) => texts[index]?.includes(word)),
  );
  const [entry] = search.findEntries(query).entries;
  if (!entry) {
    return { rows: textRows, isAppliance: false };
  }
  const { feeItems, relatedFeeItems } = feeMatcher.matchRows(entry, rows);
  return {
    rows: [...new Set([...feeItems, ...relatedFeeItems, ...textRows])],
    isAppliance: feeMatcher.describeRow({ itemName: entry.name, sizeLabel: '' }).isAppliance,
  };
}
