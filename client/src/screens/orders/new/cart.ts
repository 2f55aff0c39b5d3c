import { countLineItems, type LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem, FeeRow } from '@holgabun/contracts/catalog/fees';
import { calculateOrderTotal, MAX_ORDER_LINE_COUNT } from '@holgabun/contracts/orders/order-rules';
import { i18n } from '../../../localization/i18n';
import { showErrorToast } from '../../../services/feedback';
import { formatItemLabel } from '../order-text';
import type { DraftLine, OrderForm } from './order-draft';

/** A line with the current row of the fee table. */
export interface PricedLine extends DraftLine, FeeItem {}

export interface Cart {
  lines: PricedLine[];
  /** Lines whose item was removed from the table, or belongs to another district's. */
  unavailableLines: DraftLine[];
  itemCount: number;
  totalKrw: number;
}

export function priceCart(draftLines: DraftLine[], feeItems: FeeItem[]): Cart {
  const lines: PricedLine[] = [];
  const unavailableLines: DraftLine[] = [];
  for (const line of draftLines) {
    const feeItem = feeItems.find((item) => item.id === line.feeItemId);
    if (feeItem) {
      lines.push({ ...line, ...feeItem });
    } else {
      unavailableLines.push(line);
    }
  }
  const baseLines = lines.filter((line) => !line.isSurcharge);
  const itemCount = baseLines.reduce((count, line) => count + countLineItems(line), 0);
  return { lines, unavailableLines, itemCount, totalKrw: calculateOrderTotal(lines) };
}

function createDraftLine(item: FeeRow, photos: DraftLine['photos']): DraftLine {
  return {
    feeItemId: item.id,
    qty: 1,
    photos,
    label: formatItemLabel(item),
    addedFeeKrw: item.feeKrw,
  };
}

function setLines(form: OrderForm, lines: DraftLine[]): void {
  form.clearErrors(['items', 'root']);
  form.setValue('items', lines);
}

function addLine(form: OrderForm, item: FeeItem, amount: Partial<DraftLine>): void {
  const { items: lines, unassignedPhotos: photos } = form.getValues();
  if (lines.length >= MAX_ORDER_LINE_COUNT) {
    showErrorToast(i18n.t('orders.form.tooManyLines', { limit: MAX_ORDER_LINE_COUNT }));
    return;
  }
  setLines(form, [...lines, { ...createDraftLine(item, photos), ...amount }]);
  form.setValue('unassignedPhotos', []);
}

/** An emptied cart keeps its first line's photos, because the next line is usually another size. */
export function removeLines(form: OrderForm, feeItemIds: string[]): void {
  const lines = form.getValues('items');
  const remainingLines = lines.filter((line) => !feeItemIds.includes(line.feeItemId));
  if (remainingLines.length === 0 && lines[0]) {
    form.setValue('unassignedPhotos', lines[0].photos);
  }
  setLines(form, remainingLines);
}

export function setLineAmount(
  form: OrderForm,
  item: FeeItem,
  { qty, measurement }: LineAmount,
): void {
  const amount = { qty, measurement: measurement ?? undefined };
  const lines = form.getValues('items');
  if (qty === 0) {
    removeLines(form, [item.id]);
  } else if (lines.some((line) => line.feeItemId === item.id)) {
    setLines(
      form,
      lines.map((line) => (line.feeItemId === item.id ? { ...line, ...amount } : line)),
    );
  } else {
    addLine(form, item, amount);
  }
}
