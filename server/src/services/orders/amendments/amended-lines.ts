import { allocateItems, type AmendedItem } from '@holgabun/contracts/orders/amendments';
import type { LineChange, OrderLine } from '@holgabun/contracts/orders/orders';
import { ApiError } from '../../../platform/http/api-error.ts';
import { createLine } from '../order-lines.ts';
import { assertMeasurement, priceItem, type PriceList } from '../order-pricing.service.ts';
import { toPricedItem } from '../order-responses.ts';

function amendLine(
  line: OrderLine,
  { qty, measurement, photoIds }: AmendedItem,
  index: number,
): OrderLine {
  if (line.collectedAt) {
    return { ...line, qty };
  }
  const storedMeasurement = qty === line.qty ? line.measurement : null;
  const amendedLine = {
    ...line,
    qty,
    measurement: measurement ?? storedMeasurement,
    photoIds: photoIds ?? line.photoIds,
  };
  if (measurement) {
    assertMeasurement(amendedLine, index);
  }
  return amendedLine;
}

function assertCollectedLinesKept(currentLines: OrderLine[], amendedLines: OrderLine[]): void {
  for (const { id, qty, collectedAt } of currentLines) {
    if (collectedAt && !amendedLines.some((line) => line.id === id && line.qty === qty)) {
      const message = `order line ${id} is collected, so items must keep it with qty ${qty}`;
      throw new ApiError('ORDER_LINE_COLLECTED', message);
    }
  }
}

/** Returns the lines of an order whose whole list becomes `items`. */
export function buildAmendedLines(
  currentLines: OrderLine[],
  items: AmendedItem[],
  priceList: PriceList,
): OrderLine[] {
  const allocatedItems = allocateItems(currentLines, items, (id) => priceList.get(id)?.feeKrw);
  const amendedLines = allocatedItems.flatMap(({ item, allocations }, index) =>
    allocations.map(({ keptLine, qty }, allocationIndex) => {
      // A measurement describes the item's whole quantity, so it does not fit a part of it.
      const measurement = qty === item.qty ? item.measurement : null;
      const photoIds = allocationIndex === 0 ? item.photoIds : undefined;
      const part = { feeItemId: item.feeItemId, qty, measurement, photoIds };
      return keptLine
        ? amendLine(keptLine, part, index)
        : createLine(priceItem(priceList, part, index), photoIds ?? []);
    }),
  );
  assertCollectedLinesKept(currentLines, amendedLines);
  return amendedLines;
}

/** Lists the lines whose quantity changes, starting with the removed ones. */
export function listLineChanges(
  currentLines: OrderLine[],
  amendedLines: OrderLine[],
): LineChange[] {
  const removals = currentLines
    .filter((line) => !amendedLines.some(({ id }) => id === line.id))
    .map((line) => ({ ...toPricedItem(line), previousQty: line.qty, qty: 0 }));
  const otherChanges = amendedLines.map((line) => ({
    ...toPricedItem(line),
    previousQty: currentLines.find(({ id }) => id === line.id)?.qty ?? 0,
  }));
  return [...removals, ...otherChanges.filter((change) => change.qty !== change.previousQty)];
}
