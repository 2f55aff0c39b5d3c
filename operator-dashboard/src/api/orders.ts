import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type {
  BulkCollectionResult,
  CollectionListQuery,
  OperatorOrder,
  OperatorOrderDetail,
  OperatorOrderQuery,
} from '@holgabun/contracts/orders/operator-orders';
import type { CollectionFailure } from '@holgabun/contracts/orders/orders';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postIdempotentJson, postJson } from './http-client';

export function listOrders(query: OperatorOrderQuery): Promise<Page<OperatorOrder>> {
  return getJson('/orders', query);
}

export function getOrder(id: string): Promise<OperatorOrderDetail> {
  return getJson(`/orders/${id}`);
}

export function collectOrder(id: string): Promise<OperatorOrderDetail> {
  return postJson(`/orders/${id}/collect`);
}

export function recordCollectionFailure(
  id: string,
  failure: CollectionFailure,
  idempotencyKey: string,
): Promise<OperatorOrderDetail> {
  return postIdempotentJson(`/orders/${id}/collection-failure`, failure, idempotencyKey);
}

export function refundOrder(id: string, request: ReasonRequest): Promise<OperatorOrderDetail> {
  return postJson(`/orders/${id}/refund`, request);
}

export function reopenOrder(id: string, request: ReasonRequest): Promise<OperatorOrderDetail> {
  return postJson(`/orders/${id}/reopen`, request);
}

export function getCollectionList(query: CollectionListQuery): Promise<Page<OperatorOrder>> {
  return getJson('/orders/collection-list', query);
}

export function collectOrders(orderIds: string[]): Promise<BulkCollectionResult> {
  return postJson('/orders/collect', { orderIds });
}
