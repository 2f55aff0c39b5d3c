import {
  getLatestScheduledDate,
  type OrderStatus,
  UNPAID_ORDER_LIFETIME_MS,
} from '@holgabun/contracts/orders/order-rules';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { OrderEntity } from './order.entity.ts';

/** An unpaid order that was created at or before this instant counts as deleted. */
export function getUnpaidCutoff(now: Date): Date {
  return addDuration(now, -UNPAID_ORDER_LIFETIME_MS);
}

export function isOrderExpired(order: OrderEntity, now: Date): boolean {
  return order.status === 'pending_payment' && order.createdAt <= getUnpaidCutoff(now);
}

/** `cutoffParameter` is the placeholder that holds `getUnpaidCutoff`, such as `$2`. */
export function buildNotExpiredSql(cutoffParameter: string): string {
  return `(status <> 'pending_payment' OR "createdAt" > ${cutoffParameter})`;
}

export function isDueForScheduling(order: OrderEntity, now: Date): boolean {
  return order.status === 'paid' && order.putOutDate <= getLatestScheduledDate(now);
}

export function getCurrentOrderStatus(order: OrderEntity, now: Date): OrderStatus {
  return isDueForScheduling(order, now) ? 'scheduled' : order.status;
}

/** The same deadlines for queries that filter on them. `getDeadlineParameters` binds both. */
export const NOT_EXPIRED_SQL = buildNotExpiredSql(':unpaidCutoff');
export const DUE_FOR_SCHEDULING_SQL = `(status = 'paid' AND "putOutDate" <= :latestScheduledDate)`;

export function getDeadlineParameters(now: Date): Record<string, unknown> {
  return { unpaidCutoff: getUnpaidCutoff(now), latestScheduledDate: getLatestScheduledDate(now) };
}
