import type { ChangedFeeRow, ImportedFeeRow } from '@holgabun/contracts/catalog/fee-imports';
import type { FeeItemFields, FeeRow } from '@holgabun/contracts/catalog/fees';
import { groupRows, iterateWithoutBlocking } from '../../../platform/spreadsheets/row-iteration.ts';
import { getItemKey, getRowKey } from '../fee-keys.ts';

export interface FeeTableDiff {
  added: ImportedFeeRow[];
  changed: ChangedFeeRow[];
  removed: FeeRow[];
}

function hasSameFields(first: FeeItemFields, second: FeeItemFields): boolean {
  return (
    first.category === second.category &&
    first.itemName === second.itemName &&
    first.sizeLabel === second.sizeLabel &&
    first.feeKrw === second.feeKrw
  );
}

/** Pairs each added row with a removed row of the same key. A pair is a changed or an unchanged row. */
async function pairRows(
  diff: FeeTableDiff,
  getKey: (row: FeeItemFields) => string,
): Promise<FeeTableDiff> {
  if (diff.removed.length === 0) {
    return diff;
  }
  const removedByKey = await groupRows(diff.removed, getKey);
  const added: ImportedFeeRow[] = [];
  const changed = [...diff.changed];
  for await (const row of iterateWithoutBlocking(diff.added)) {
    const previous = removedByKey.get(getKey(row))?.shift();
    if (!previous) {
      added.push(row);
    } else if (!hasSameFields(previous, row)) {
      changed.push({ ...row, previous });
    }
  }
  return { added, changed, removed: [...removedByKey.values()].flat() };
}

/**
 * Compares a district's stored rows with those of a file. A row whose item and size remain keeps its
 * id, so that residents' drafts stay valid. Equal fees pair first, for an item that has several.
 */
export async function diffFeeTable(
  storedRows: FeeRow[],
  importedRows: ImportedFeeRow[],
): Promise<FeeTableDiff> {
  const diff = await pairRows({ added: importedRows, changed: [], removed: storedRows }, getRowKey);
  return pairRows(diff, getItemKey);
}
