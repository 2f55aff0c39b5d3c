import {
  canAmendOrder,
  getLatestScheduledDate,
  type OrderStatus,
  UNPAID_ORDER_LIFETIME_MS,
} from '@holgabun/contracts/orders/order-rules';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import type { OrderEntity } from './order.entity.ts';

/** An unpaid order that was created at or before this instant counts as deleted. */
export function getUnpaidCutoff(now: Date): Date {
  return addDuration(now, -UNPAID_ORDER_LIFETIME_MS);
}

export function isOrderExpired(order: OrderEntity, now: Date): boolean {
  return order.status === 'pending_payment' && order.createdAt <= getUnpaidCutoff(now);
}

type DatedOrder = Pick<OrderEntity, 'status' | 'putOutDate'>;

export function isDueForScheduling(order: DatedOrder, now: Date): boolean {
  return order.status === 'paid' && order.putOutDate <= getLatestScheduledDate(now);
}

export function getCurrentOrderStatus(order: DatedOrder, now: Date): OrderStatus {
  return isDueForScheduling(order, now) ? 'scheduled' : order.status;
}

/** An increase lapses at its deadline, and with any other change to the order. */
export function isAmendmentPayable(
  { paymentDueAt, baseRevision }: OrderAmendmentEntity,
  order: OrderEntity,
  now: Date,
): boolean {
  return (
    paymentDueAt !== null &&
    paymentDueAt > now &&
    baseRevision === order.revision &&
    canAmendOrder(order)
  );
}

export function buildNotExpiredSql(unpaidCutoffSql: string): string {
  return `(status <> 'pending_payment' OR "createdAt" > ${unpaidCutoffSql})`;
}

/** The order's deadlines for queries that filter on them. `getDeadlineParameters` binds both. */
export const NOT_EXPIRED_SQL = buildNotExpiredSql(':unpaidCutoff');
export const DUE_FOR_SCHEDULING_SQL = `(status = 'paid' AND "putOutDate" <= :latestScheduledDate)`;

export function getDeadlineParameters(now: Date): Record<string, unknown> {
  return { unpaidCutoff: getUnpaidCutoff(now), latestScheduledDate: getLatestScheduledDate(now) };
}
