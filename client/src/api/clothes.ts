import type {
  ClothesAssignment,
  ClothesPickupDetail,
  CorrectWeightRequest,
  CreateClothesPickupRequest,
  ReschedulePickupRequest,
  WeighClothesRequest,
} from '@holgabun/contracts/clothes/clothes';
import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import { getJson, postJson } from './client';

export const clothesAssignmentKeys = {
  root: 'clothes_job',
  getDetailKey: (id: string) => ['clothes_job', id],
};

export const clothesPickupKeys = {
  root: 'clothes_pickup',
  getDetailKey: (id: string) => ['clothes_pickup', id],
};

export function createClothesPickup(
  request: CreateClothesPickupRequest,
): Promise<ClothesPickupDetail> {
  return postJson('/clothes-pickups', request);
}

export function getClothesPickup(id: string): Promise<ClothesPickupDetail> {
  return getJson(`/clothes-pickups/${id}`);
}

export function rescheduleClothesPickup(
  id: string,
  request: ReschedulePickupRequest,
): Promise<ClothesPickupDetail> {
  return postJson(`/clothes-pickups/${id}/reschedule`, request);
}

export function replaceClothesPartner(
  id: string,
  request: ReschedulePickupRequest,
): Promise<ClothesPickupDetail> {
  return postJson(`/clothes-pickups/${id}/replace-partner`, request);
}

export function cancelClothesPickup(id: string): Promise<ClothesPickupDetail> {
  return postJson(`/clothes-pickups/${id}/cancel`);
}

export function reviewClothesPickup(id: string, request: CreateReviewRequest): Promise<Review> {
  return postJson(`/clothes-pickups/${id}/review`, request);
}

export function getClothesAssignment(id: string): Promise<ClothesAssignment> {
  return getJson(`/partner/clothes-pickups/${id}`);
}

export function claimClothesAssignment(id: string): Promise<ClothesAssignment> {
  return postJson(`/clothes-pickups/${id}/claim`);
}

export function weighClothes(id: string, request: WeighClothesRequest): Promise<ClothesAssignment> {
  return postJson(`/clothes-pickups/${id}/weigh`, request);
}

export function correctWeight(
  id: string,
  request: CorrectWeightRequest,
): Promise<ClothesAssignment> {
  return postJson(`/clothes-pickups/${id}/correct-weight`, request);
}

export function releaseClothesAssignment(id: string, reason: string): Promise<ClothesAssignment> {
  return postJson(`/clothes-pickups/${id}/release`, { reason });
}
