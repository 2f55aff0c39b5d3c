import type { RefundedItem } from '@holgabun/contracts/collections/discrepancies';
import type { LineResult } from '@holgabun/contracts/collections/visits';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import type { LineChange } from '@holgabun/contracts/orders/orders';
import { toPricedItem } from '../../orders/order-responses.ts';
import type { OrderEntity } from '../../orders/order.entity.ts';

/** A time from a phone or a file counts only between the order's creation and `now`. */
export function resolveVisitInstant(order: OrderEntity, reportedInstant: Date, now: Date): Date {
  return reportedInstant > order.createdAt && reportedInstant < now ? reportedInstant : now;
}

/**
 * A result can stay in a phone's offline outbox while the resident changes the order. It applies
 * only to an open line that has not grown since, and a failure only to the date that the crew saw.
 */
export function isResultApplicable(
  order: OrderEntity,
  { lineId, qty, failure }: LineResult,
  visitDate: string,
): boolean {
  const line = order.lines.find(({ id }) => id === lineId);
  if (order.status !== 'scheduled' || !line || line.collectedAt) {
    return false;
  }
  return failure ? visitDate >= order.putOutDate : qty >= line.qty;
}

/** Returns the part of a collected result that a cancellation or one of `lineChanges` refunded. */
export function findRefundedItem(
  order: OrderEntity,
  { lineId, feeItemId, qty, failure }: LineResult,
  lineChanges: LineChange[],
): RefundedItem | null {
  const line = order.lines.find(({ id }) => id === lineId);
  if (failure || line?.collectedAt) {
    return null;
  }
  const reductions = lineChanges.filter(
    (change) => change.feeItemId === feeItemId && change.qty < change.previousQty,
  );
  const reducedQty = reductions.reduce((sum, change) => sum + change.previousQty - change.qty, 0);
  const lineQty = line?.qty ?? 0;
  const refundedQty = Math.min(qty, lineQty + reducedQty) - (isOrderCancelled(order) ? 0 : lineQty);
  const item = line ?? reductions[0];
  return item && refundedQty > 0 ? { ...toPricedItem(item), lineId, qty: refundedQty } : null;
}
