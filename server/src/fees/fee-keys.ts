import type { FeeItemFields } from '@holgabun/contracts/fees';
import { toComparableText } from '../spreadsheets/cell-text.ts';
import { iterateWithoutBlocking } from '../spreadsheets/iterate-without-blocking.ts';

function createKey(...parts: (string | number)[]): string {
  return toComparableText(parts.join('\0'));
}

/** Equal for two rows of a district that repeat each other. */
export function getRowKey(row: FeeItemFields): string {
  return createKey(row.category, row.itemName, row.sizeLabel, row.feeKrw);
}

/** Stays the same when the district changes the fee or the category of a row. */
export function getItemKey(row: FeeItemFields): string {
  return createKey(row.itemName, row.sizeLabel);
}

export async function groupRows<Row>(
  rows: Iterable<Row>,
  getKey: (row: Row) => string,
): Promise<Map<string, [Row, ...Row[]]>> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for await (const row of iterateWithoutBlocking(rows)) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return groups;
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
