import { z } from 'zod';
import { calendarDateSchema, idSchema, photoIdsSchema } from '../common/fields.ts';
import type { StatusChange } from '../common/status-history.ts';
import { MAX_ORDER_LINE_COUNT } from './order-rules.ts';
import {
  type OrderAmendment,
  type OrderDetail,
  type OrderLine,
  orderLineRequestSchema,
  putOutLocationSchema,
} from './orders.ts';

const amendedItemSchema = orderLineRequestSchema.extend({
  /** Selects one of several lines of the same fee item. */
  lineId: idSchema.optional(),
  /** Without it, a kept line keeps its photos. */
  photoIds: photoIdsSchema.optional(),
});
export type AmendedItem = z.infer<typeof amendedItemSchema>;

export const createAmendmentRequestSchema = z.object({
  /** The whole new list. An empty one cancels the order. */
  items: z.array(amendedItemSchema).max(MAX_ORDER_LINE_COUNT),
  putOutDate: calendarDateSchema.optional(),
  putOutLocation: putOutLocationSchema.optional(),
  /** The order's `revision` on the screen. The amendment is refused when the order has changed since. */
  expectedRevision: z.int().nonnegative().optional(),
  /** The new total on the screen. The amendment is refused when the current fees give another. */
  expectedTotalKrw: z.int().nonnegative().optional(),
});
export type CreateAmendmentRequest = z.infer<typeof createAmendmentRequestSchema>;

/** The part of an item's quantity that one line holds. */
export interface LineAllocation {
  /** The existing line, which keeps its fee, or null for a new line at the current fee. */
  keptLine: OrderLine | null;
  qty: number;
}

export interface AllocatedItem {
  item: AmendedItem;
  allocations: LineAllocation[];
}

function allocateQuantity(
  qty: number,
  lines: OrderLine[],
  currentFeeKrw: number | undefined,
): LineAllocation[] {
  const allocations: LineAllocation[] = [];
  let remainingQty = qty;
  // Collected lines come first, because a reduction may only affect the others.
  const collectedLines = lines.filter((line) => line.collectedAt);
  for (const line of [...collectedLines, ...lines.filter(({ collectedAt }) => !collectedAt)]) {
    const keptQty = Math.min(remainingQty, line.qty);
    if (keptQty > 0) {
      allocations.push({ keptLine: line, qty: keptQty });
      remainingQty -= keptQty;
    }
  }
  const extensibleAllocation = allocations.find(
    ({ keptLine }) => keptLine && !keptLine.collectedAt && keptLine.feeKrw === currentFeeKrw,
  );
  if (extensibleAllocation) {
    extensibleAllocation.qty += remainingQty;
  } else if (remainingQty > 0) {
    allocations.push({ keptLine: null, qty: remainingQty });
  }
  return allocations;
}

/**
 * Distributes each of `items` over the order's lines of the same fee item. Quantity that was already
 * bought keeps its fee, and only the rest takes the fee that `findCurrentFeeKrw` returns.
 */
export function allocateItems(
  lines: readonly OrderLine[],
  items: readonly AmendedItem[],
  findCurrentFeeKrw: (feeItemId: string) => number | undefined,
): AllocatedItem[] {
  const freeLines = new Set(lines);
  const namedLineIds = new Set(items.map((item) => item.lineId));

  return items.map((item, index) => {
    const candidates = [...freeLines].filter(
      (line) =>
        line.feeItemId === item.feeItemId &&
        (item.lineId ? line.id === item.lineId : !namedLineIds.has(line.id)),
    );
    const isListedAgain = items
      .slice(index + 1)
      .some((laterItem) => laterItem.feeItemId === item.feeItemId);
    // A fee item that is listed several times is matched line by line, so that no line is split.
    const equalLine = isListedAgain && candidates.find((line) => line.qty === item.qty);
    const allocations = allocateQuantity(
      item.qty,
      equalLine ? [equalLine] : candidates,
      findCurrentFeeKrw(item.feeItemId),
    );
    for (const { keptLine } of allocations) {
      if (keptLine) {
        freeLines.delete(keptLine);
      }
    }
    return { item, allocations };
  });
}

/** Returns the order's timeline, with `describeAmendment`'s text as the reason of each `amended` row. */
export function describeHistory(
  { history, amendments }: Pick<OrderDetail, 'history' | 'amendments'>,
  describeAmendment: (amendment: OrderAmendment) => string,
): StatusChange[] {
  const amendedChanges = history.filter((change) => change.status === 'amended');
  return history.map((change) => {
    const amendment = amendments[amendedChanges.indexOf(change)];
    return amendment ? { ...change, reason: describeAmendment(amendment) } : change;
  });
}
