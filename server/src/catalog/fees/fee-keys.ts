import type { FeeItemFields } from '@holgabun/contracts/catalog/fees';
import { toComparableText } from '../../platform/spreadsheets/cell-text.ts';
import { groupRows } from '../../platform/spreadsheets/row-iteration.ts';

function createKey(...parts: (string | number)[]): string {
  return toComparableText(parts.join('\0'));
}

/** Equal for two rows of a district that repeat each other. */
export function getRowKey(row: FeeItemFields): string {
  return createKey(row.category, row.itemName, row.sizeLabel, row.feeKrw);
}

/** Stays the same when the district changes the fee or the category of a row. */
export function getItemKey(row: Pick<FeeItemFields, 'itemName' | 'sizeLabel'>): string {
  return createKey(row.itemName, row.sizeLabel);
}

export function hasSameFields(first: FeeItemFields, second: FeeItemFields): boolean {
  return (
    first.category === second.category &&
    first.itemName === second.itemName &&
    first.sizeLabel === second.sizeLabel &&
    first.feeKrw === second.feeKrw
  );
}

/** Returns each group of a district's rows that differ only in their fee. */
export async function findSeveralFeeGroups<Row extends FeeItemFields>(
  rows: readonly Row[],
): Promise<[Row, ...Row[]][]> {
  const groups = await groupRows(rows, (row) =>
    createKey(row.category, row.itemName, row.sizeLabel),
  );
  return [...groups.values()].filter((group) =>
    group.some((row) => row.feeKrw !== group[0].feeKrw),
  );
}
