import { addLineAmounts, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import { listSeparateParts } from '@holgabun/contracts/catalog/fee-sizes/separate-parts';
import {
  isChargedBySection,
  listSizeVariants,
  type SizeVariant,
} from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';

const TERM_MATCHERS = [
  ['sections', isChargedBySection],
  ['singlePedestal', (row: FeeItem) => `${row.itemName}${row.sizeLabel}`.includes('편수')],
  ['doublePedestal', (row: FeeItem) => /양수(?!기)/.test(row.itemName + row.sizeLabel)],
] as const;

/** What the size assistant asks and explains for one item. */
export interface SizeHelp {
  item: FeeItem;
  /** Every row under the item's name, with its surcharges. */
  itemRows: FeeItem[];
  variants: SizeVariant<FeeItem>[];
  terms: (typeof TERM_MATCHERS)[number][0][];
}

/** `rows` share an item name. Returns undefined if the assistant would add nothing to the list. */
export function findSizeHelp(rows: FeeItem[], tableRows: FeeItem[]): SizeHelp | undefined {
  const [item] = rows;
  const rowIds = new Set(rows.map((row) => row.id));
  const itemRows = tableRows.filter((row) => row.itemName === item?.itemName);
  const variants = listSizeVariants(itemRows).filter((variant) =>
    variant.rows.some((row) => rowIds.has(row.id)),
  );
  const terms = TERM_MATCHERS.flatMap(([term, usesTerm]) => (rows.some(usesTerm) ? term : []));
  const hasSizeHelp = variants.some(
    ({ axes, rows: [row] }) =>
      terms.length > 0 ||
      row.hasSeveralFees ||
      axes.length > 0 ||
      listSeparateParts(row, tableRows).length > 0,
  );
  return item && hasSizeHelp ? { item, itemRows, variants, terms } : undefined;
}

/** A rate row that was only tapped is the item that the user then measures, and not a second one. */
export function addAssistedAmount(current: LineAmount | undefined, added: LineAmount): LineAmount {
  const isSameItem = added.measurement && current?.qty === 1 && !current.measurement;
  return addLineAmounts(isSameItem ? undefined : current, added);
}
