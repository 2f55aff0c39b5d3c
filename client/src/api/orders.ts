import type { ActivityItem } from '@holgabun/contracts/aggregation/activity';
import type { ReceiptLink } from '@holgabun/contracts/donations/donations';
import type { CreateAmendmentRequest } from '@holgabun/contracts/orders/amendments';
import type {
  CreateOrderRequest,
  MissedCollectionRequest,
  Order,
  OrderAmendment,
  OrderDetail,
  RescheduleOrderRequest,
} from '@holgabun/contracts/orders/orders';
import { MAX_PAGE_SIZE, type Page } from '@holgabun/contracts/common/pagination';
import { deleteJson, getJson, postJson } from './client';

export const orderKeys = {
  root: 'order',
  list: ['order', 'list'],
  active: ['order', 'active'],
  getDetailKey: (id: string) => ['order', id],
};

export function listOrders(cursor: string | undefined): Promise<Page<Order>> {
  return getJson('/orders', { cursor });
}

export async function listActiveOrders(): Promise<ActivityItem[]> {
  const query = { state: 'active', recordType: 'order', limit: MAX_PAGE_SIZE };
  const { items } = await getJson<Page<ActivityItem>>('/activity', query);
  return items;
}

export function getOrder(id: string): Promise<OrderDetail> {
  return getJson(`/orders/${id}`);
}

export function createOrder(request: CreateOrderRequest): Promise<Order> {
  return postJson('/orders', request);
}

export function cancelOrder(id: string): Promise<OrderDetail> {
  return postJson(`/orders/${id}/cancel`);
}

export function rescheduleOrder(id: string, request: RescheduleOrderRequest): Promise<OrderDetail> {
  return postJson(`/orders/${id}/reschedule`, request);
}

export async function deleteUnpaidOrder(id: string): Promise<void> {
  await deleteJson(`/orders/${id}`);
}

export function createAmendment(
  id: string,
  request: CreateAmendmentRequest,
): Promise<OrderAmendment> {
  return postJson(`/orders/${id}/amendments`, request);
}

export async function discardAmendment(id: string): Promise<void> {
  await deleteJson(`/orders/${id}/amendments/pending`);
}

export function getOrderReceiptLink(id: string): Promise<ReceiptLink> {
  return getJson(`/orders/${id}/receipt-link`);
}

export function reportMissedCollection(
  id: string,
  request: MissedCollectionRequest,
): Promise<OrderDetail> {
  return postJson(`/orders/${id}/missed-collection`, request);
}

export function reportTaken(id: string): Promise<OrderDetail> {
  return postJson(`/orders/${id}/report-taken`);
}
