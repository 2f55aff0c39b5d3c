import type {
  CorrectWeightRequest,
  OperatorClothesPickup,
  OperatorClothesPickupDetail,
  OperatorClothesQuery,
  OperatorRescheduleRequest,
} from '@holgabun/contracts/clothes/clothes';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorSaleListing,
  OperatorSaleListingDetail,
  OperatorSaleQuery,
  OperatorScheduleRequest,
} from '@holgabun/contracts/sales/sales';
import { getJson, postIdempotentJson, postJson } from './http-client';

export function listSaleListings(query: OperatorSaleQuery): Promise<Page<OperatorSaleListing>> {
  return getJson('/sale-listings', query);
}

export function getSaleListing(id: string): Promise<OperatorSaleListingDetail> {
  return getJson(`/sale-listings/${id}`);
}

export function rescheduleSaleListing(
  id: string,
  request: OperatorScheduleRequest,
  idempotencyKey: string,
): Promise<OperatorSaleListingDetail> {
  return postIdempotentJson(`/sale-listings/${id}/reschedule`, request, idempotencyKey);
}

export function cancelSaleListing(
  id: string,
  request: ReasonRequest,
): Promise<OperatorSaleListingDetail> {
  return postJson(`/sale-listings/${id}/cancel`, request);
}

export function listClothesPickups(
  query: OperatorClothesQuery,
): Promise<Page<OperatorClothesPickup>> {
  return getJson('/clothes-pickups', query);
}

export function getClothesPickup(id: string): Promise<OperatorClothesPickupDetail> {
  return getJson(`/clothes-pickups/${id}`);
}

export function rescheduleClothesPickup(
  id: string,
  request: OperatorRescheduleRequest,
  idempotencyKey: string,
): Promise<OperatorClothesPickupDetail> {
  return postIdempotentJson(`/clothes-pickups/${id}/reschedule`, request, idempotencyKey);
}

export function cancelClothesPickup(
  id: string,
  request: ReasonRequest,
): Promise<OperatorClothesPickupDetail> {
  return postJson(`/clothes-pickups/${id}/cancel`, request);
}

export function correctWeight(
  id: string,
  request: CorrectWeightRequest,
  idempotencyKey: string,
): Promise<OperatorClothesPickupDetail> {
  return postIdempotentJson(`/clothes-pickups/${id}/correct-weight`, request, idempotencyKey);
}
