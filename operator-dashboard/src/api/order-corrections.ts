import type { PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import type { MoveOrderRequest } from '@holgabun/contracts/support/order-corrections';
import { getJson, postIdempotentJson } from './http-client';

export function listPutOutDates(orderId: string): Promise<PutOutDateList> {
  return getJson(`/orders/${orderId}/put-out-dates`);
}

export function moveOrder(
  orderId: string,
  request: MoveOrderRequest,
  idempotencyKey: string,
): Promise<OrderDetail> {
  return postIdempotentJson(`/orders/${orderId}/reschedule`, request, idempotencyKey);
}

export function removeOrderLine(
  orderId: string,
  lineId: string,
  idempotencyKey: string,
): Promise<OrderDetail> {
  return postIdempotentJson(`/orders/${orderId}/lines/${lineId}/remove`, {}, idempotencyKey);
}
