import { randomUUID } from 'node:crypto';
import { countLineItems, getItemStem, listSurcharges } from '@holgabun/contracts/catalog/fee-lines';
import { isSurchargeLabel } from '@holgabun/contracts/catalog/fee-sizes/size-fields';
import type { StickerLine } from '@holgabun/contracts/disposal-plans/plans';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import type { LineReduction } from '../../services/orders/amendments/amendments.service.ts';
import { toPricedItem } from '../../services/orders/order-responses.ts';
import type { OrderLineEntity } from '../../services/orders/order.entity.ts';
import { NO_ITEM_PROGRESS, type PlanItemEntity } from './disposal-plan.entity.ts';
import { isItemGone, listItemLines, type PlanState } from './plan-state.ts';

/** A district's remarks in an item name, as in `장롱*유리별도` and `냉장고(무상 수거 품목)`. */
const REMARK_PATTERN = /\([^)]*\)|\*.*/g;

export function toStickerLine(line: OrderLineEntity): StickerLine {
  return { ...toPricedItem(line), id: line.id };
}

function createItemForLine({ plan, items }: PlanState, line: OrderLineEntity): PlanItemEntity {
  return {
    ...NO_ITEM_PROGRESS,
    id: randomUUID(),
    planId: plan.id,
    position: (items.at(-1)?.position ?? -1) + 1,
    dictionaryEntryId: null,
    name: line.itemName.replace(REMARK_PATTERN, '').trim() || line.itemName,
    englishName: line.englishName ?? null,
    qty: countLineItems(line),
    optionType: 'sticker',
    photoIds: [],
    saleCategory: null,
    donationKind: null,
    hasFreePickup: false,
    stickerLines: [toStickerLine(line)],
  };
}

function isLineOfItem(line: OrderLineEntity, item: PlanItemEntity): boolean {
  const itemName = item.stickerLines[0]?.itemName ?? item.name;
  return (
    getItemStem(line.itemName) === getItemStem(itemName) ||
    (item.englishName !== null && line.englishName === item.englishName)
  );
}

/** A new line is another size of an item, a surcharge of one, or a new item. */
function attachOrderLine(state: PlanState, line: OrderLineEntity): void {
  const isSurcharge = isSurchargeLabel(line.sizeLabel);
  const item = state.items.find((candidate) => {
    const baseLineId = candidate.stickerLines[0]?.id;
    const hasBaseLine = listItemLines(state, candidate).some(({ id }) => id === baseLineId);
    const needsBaseLine = !hasBaseLine && candidate.refundKrw === null;
    return (
      isLineOfItem(line, candidate) &&
      (isSurcharge ? hasBaseLine : needsBaseLine && !isItemGone(state, candidate))
    );
  });
  if (!item) {
    state.items.push(createItemForLine(state, line));
  } else if (isSurcharge) {
    item.stickerLines = [...item.stickerLines, toStickerLine(line)];
  } else {
    item.stickerLines = [toStickerLine(line), ...item.stickerLines];
  }
}

/** An offer does not grow with its line, so a taker causes no refund of the added pieces. */
function refreshLines(state: PlanState, item: PlanItemEntity): void {
  const orderLines = listItemLines(state, item);
  const [storedBaseLine] = item.stickerLines;
  item.stickerLines = item.stickerLines
    .flatMap(({ id }) => orderLines.find((line) => line.id === id) ?? [])
    .map(toStickerLine);
  const [baseLine] = item.stickerLines;
  if (!baseLine || baseLine.id !== storedBaseLine?.id || baseLine.qty === storedBaseLine.qty) {
    return;
  }
  if (item.optionType === 'sticker') {
    item.qty = countLineItems(baseLine);
  } else {
    baseLine.qty = Math.min(baseLine.qty, storedBaseLine.qty);
  }
}

/** Applies the resident's and the crew's amendments of the order to `state.items`. */
export function matchOrderLines(state: PlanState): void {
  if (!state.order || isOrderCancelled(state.order)) {
    return;
  }
  const knownLines = state.items.flatMap((item) => listItemLines(state, item));
  const newLines = state.order.lines.filter((line) => !knownLines.includes(line));
  const surcharges = listSurcharges(newLines);
  // A surcharge joins the item of its base line, which can come later in the order.
  for (const line of [...newLines.filter((other) => !surcharges.includes(other)), ...surcharges]) {
    attachOrderLine(state, line);
  }
  for (const item of state.items.filter(({ refundKrw }) => refundKrw === null)) {
    const hadLines = item.stickerLines.length > 0;
    refreshLines(state, item);
    // The resident has withdrawn an item for which the plan had only a sticker.
    if (hadLines && item.stickerLines.length === 0 && item.optionType === 'sticker') {
      item.isCheckedOff = true;
    }
  }
}

/** Subtracts `goneLines` from `orderLines`, and removes each surcharge that loses its last base line. */
export function listReductions(
  orderLines: OrderLineEntity[],
  goneLines: StickerLine[],
): LineReduction[] {
  const lines = orderLines.map((line) => {
    const goneQty = goneLines.find(({ id }) => id === line.id)?.qty ?? 0;
    return { ...line, qty: line.qty - goneQty };
  });
  const keptSurcharges = listSurcharges(lines.filter((line) => line.qty > 0));
  const removedSurcharges = listSurcharges(lines).filter((line) => !keptSurcharges.includes(line));
  return lines
    .map((line) => ({ lineId: line.id, qty: removedSurcharges.includes(line) ? 0 : line.qty }))
    .filter(({ qty }, index) => qty !== orderLines[index]?.qty);
}
