import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import type {
  Bid,
  CreateSaleListingRequest,
  PlaceBidRequest,
  ProposePriceRequest,
  SaleAssignment,
  SaleListingDetail,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales/sales';
import { deleteJson, getJson, postJson } from './client';

export const saleAssignmentKeys = {
  root: 'sale_job',
  getDetailKey: (id: string) => ['sale_job', id],
};

export const saleListingKeys = {
  root: 'sale_listing',
  getDetailKey: (id: string) => ['sale_listing', id],
};

export type PriceDecision = 'approve' | 'decline';

export function createSaleListing(request: CreateSaleListingRequest): Promise<SaleListingDetail> {
  return postJson('/sale-listings', request);
}

export function getSaleListing(id: string): Promise<SaleListingDetail> {
  return getJson(`/sale-listings/${id}`);
}

export function cancelSaleListing(id: string): Promise<SaleListingDetail> {
  return postJson(`/sale-listings/${id}/cancel`);
}

export function rescheduleSale(
  id: string,
  request: ScheduleCollectionRequest,
): Promise<SaleListingDetail> {
  return postJson(`/sale-listings/${id}/reschedule`, request);
}

export function replaceSalePartner(id: string): Promise<SaleListingDetail> {
  return postJson(`/sale-listings/${id}/replace-partner`);
}

export function acceptBid({ id, amountKrw }: Bid): Promise<SaleListingDetail> {
  return postJson(`/bids/${id}/accept`, { expectedAmountKrw: amountKrw });
}

export function sendPriceDecision(
  id: string,
  decision: PriceDecision,
  expectedAmountKrw: number,
): Promise<SaleListingDetail> {
  return postJson(`/sale-listings/${id}/${decision}-price`, { expectedAmountKrw });
}

export function reviewSale(id: string, request: CreateReviewRequest): Promise<Review> {
  return postJson(`/sale-listings/${id}/review`, request);
}

export function getSaleAssignment(id: string): Promise<SaleAssignment> {
  return getJson(`/partner/sale-listings/${id}`);
}

export function placeBid(request: PlaceBidRequest): Promise<Bid> {
  return postJson('/bids', request);
}

export function withdrawBid(id: string): Promise<void> {
  return deleteJson(`/bids/${id}`);
}

export function scheduleCollection(
  id: string,
  request: ScheduleCollectionRequest,
): Promise<SaleAssignment> {
  return postJson(`/partner/sale-listings/${id}/schedule`, request);
}

export function proposePrice(id: string, request: ProposePriceRequest): Promise<SaleAssignment> {
  return postJson(`/partner/sale-listings/${id}/propose-price`, request);
}

export function withdrawPrice(id: string): Promise<SaleAssignment> {
  return postJson(`/partner/sale-listings/${id}/withdraw-price`);
}

export function collectSaleItem(id: string): Promise<SaleAssignment> {
  return postJson(`/partner/sale-listings/${id}/collect`);
}

export function releaseSaleAssignment(id: string, reason: string): Promise<SaleAssignment> {
  return postJson(`/partner/sale-listings/${id}/release`, { reason });
}
