import type {
  CollectionExportQuery,
  CollectionListSummary,
  OverdueOrderQuery,
} from '@holgabun/contracts/collections/collection-lists';
import type {
  DecideDiscrepancyRequest,
  Discrepancy,
  DiscrepancyQuery,
} from '@holgabun/contracts/collections/discrepancies';
import type {
  Stop,
  StopLookupQuery,
  StopLookupResult,
} from '@holgabun/contracts/collections/stops';
import type { VisitRequest, VisitResult } from '@holgabun/contracts/collections/visits';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { Photo } from '@holgabun/contracts/common/photos';
import type { OperatorOrder } from '@holgabun/contracts/orders/operator-orders';
import { getFile, getJson, postIdempotentJson, postJson } from './http-client';

export function listStops(districtCode: string): Promise<Page<Stop>> {
  return getJson('/stops', { districtCode });
}

export function lookUpStops(query: StopLookupQuery): Promise<StopLookupResult> {
  return getJson('/stops/lookup', query);
}

export function recordVisit(stopId: string, request: VisitRequest): Promise<VisitResult> {
  return postJson(`/stops/${stopId}/visits`, request);
}

export function undoVisit(stopId: string, visitId: string): Promise<Stop> {
  return postJson(`/stops/${stopId}/undo`, { visitId });
}

export function uploadStopPhoto(
  stopId: string,
  photo: Blob,
  idempotencyKey: string,
): Promise<Photo> {
  const body = new FormData();
  body.set('file', photo, 'photo.jpg');
  return postIdempotentJson(`/stops/${stopId}/photos`, body, idempotencyKey);
}

export function listCollectionLists(putOutDate: string): Promise<Page<CollectionListSummary>> {
  return getJson('/collection-lists', { putOutDate });
}

export function exportCollectionList(query: CollectionExportQuery): Promise<Blob> {
  return getFile('/collection-lists/export', query);
}

export function listOverdueOrders(query: OverdueOrderQuery): Promise<Page<OperatorOrder>> {
  return getJson('/overdue-orders', query);
}

export function listDiscrepancies(query: DiscrepancyQuery): Promise<Page<Discrepancy>> {
  return getJson('/collection-discrepancies', query);
}

export function decideDiscrepancy(
  id: string,
  request: DecideDiscrepancyRequest,
  idempotencyKey: string,
): Promise<Discrepancy> {
  return postIdempotentJson(`/collection-discrepancies/${id}/decide`, request, idempotencyKey);
}
