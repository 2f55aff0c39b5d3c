import type { ChangedFeeRow, ImportedFeeRow } from '@holgabun/contracts/catalog/fee-imports';
import type { FeeItemFields, FeeRow } from '@holgabun/contracts/catalog/fees';
import { groupRows, iterateWithoutBlocking } from '../../../platform/spreadsheets/row-iteration.ts';
import { getItemKey, getRowKey, hasSameFields } from '../fee-keys.ts';
import type { UnpricedRow } from './fee-row-collector.ts';

export interface FeeTableDiff {
  added: ImportedFeeRow[];
  changed: ChangedFeeRow[];
  removed: FeeRow[];
  /** Stored rows that the file lists without a readable fee, at their location in the file. */
  kept: ImportedFeeRow[];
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
  return { ...diff, added, changed, removed: [...removedByKey.values()].flat() };
}

async function keepUnpricedRows(
  diff: FeeTableDiff,
  unpricedRows: UnpricedRow[],
): Promise<FeeTableDiff> {
  const removedByKey = await groupRows(diff.removed, getItemKey);
  const kept: ImportedFeeRow[] = [];
  for await (const row of iterateWithoutBlocking(unpricedRows)) {
    const storedRow = removedByKey.get(getItemKey(row))?.shift();
    if (storedRow) {
      kept.push({ ...row, category: storedRow.category, feeKrw: storedRow.feeKrw });
    }
  }
  return { ...diff, kept, removed: [...removedByKey.values()].flat() };
}

/**
 * Compares a district's stored rows with those of a file. A row whose item and size remain keeps its
 * id, so that residents' drafts stay valid. Equal fees pair first, for an item that has several.
 */
export async function diffFeeTable(
  storedRows: FeeRow[],
  importedRows: ImportedFeeRow[],
  unpricedRows: UnpricedRow[],
): Promise<FeeTableDiff> {
  const unpairedDiff = { added: importedRows, changed: [], removed: storedRows, kept: [] };
  const diffByRow = await pairRows(unpairedDiff, getRowKey);
  return keepUnpricedRows(await pairRows(diffByRow, getItemKey), unpricedRows);
}
