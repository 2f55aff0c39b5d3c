import type {
  CarryOut,
  CarryOutDetail,
  CarryOutAssignment,
  CreateCarryOutRequest,
  ThreadReference,
  UpdateCarryOutRequest,
} from '@holgabun/contracts/carry-out/carry-out';
import type {
  Claim,
  DisputeRequest,
  PriceClaimRequest,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import type {
  BookingParty,
  CreateExtraChargeRequest,
  ExtraCharge,
  VisitTime,
} from '@holgabun/contracts/carry-out/booking-changes';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { CreateQuoteRequest, Quote, QuoteTerms } from '@holgabun/contracts/carry-out/quotes';
import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import { deleteJson, getJson, postJson, putJson } from './client';

export const carryOutAssignmentKeys = {
  root: 'carry_out_job',
  getDetailKey: (id: string) => ['carry_out_job', id],
};

export const carryOutKeys = {
  root: 'carry_out',
  getDetailKey: (id: string) => ['carry_out', id],
  getQuotesKey: (requestId: string) => ['carry_out', requestId, 'quotes'],
};

export function createCarryOut(request: CreateCarryOutRequest): Promise<CarryOut> {
  return postJson('/carry-out', request);
}

export function getCarryOut(id: string): Promise<CarryOutDetail> {
  return getJson(`/carry-out/${id}`);
}

export function updateCarryOut(
  id: string,
  request: UpdateCarryOutRequest,
): Promise<CarryOutDetail> {
  return putJson(`/carry-out/${id}`, request);
}

export function cancelCarryOut(id: string): Promise<CarryOutDetail> {
  return postJson(`/carry-out/${id}/cancel`);
}

export function reportNoShow(id: string): Promise<CarryOutDetail> {
  return postJson(`/carry-out/${id}/no-show`);
}

export function confirmCarryOut(id: string): Promise<CarryOutDetail> {
  return postJson(`/carry-out/${id}/confirm`);
}

export function reviewCarryOut(id: string, review: CreateReviewRequest): Promise<Review> {
  return postJson(`/carry-out/${id}/review`, review);
}

export function createPriceClaim(id: string, claim: PriceClaimRequest): Promise<Claim> {
  return postJson(`/carry-out/${id}/price-claim`, claim);
}

export function createDispute(id: string, dispute: DisputeRequest): Promise<Claim> {
  return postJson(`/carry-out/${id}/dispute`, dispute);
}

export function listQuotes(requestId: string, cursor?: string): Promise<Page<Quote>> {
  return getJson('/quotes', { requestId, cursor });
}

export function selectQuote(id: string): Promise<Quote> {
  return postJson(`/quotes/${id}/select`);
}

export function createQuote(request: CreateQuoteRequest): Promise<Quote> {
  return postJson('/quotes', request);
}

export function updateQuote(id: string, terms: QuoteTerms): Promise<Quote> {
  return putJson(`/quotes/${id}`, terms);
}

export function withdrawQuote(id: string): Promise<unknown> {
  return deleteJson(`/quotes/${id}`);
}

export function getCarryOutAssignment(id: string): Promise<CarryOutAssignment> {
  return getJson(`/partner/carry-out/${id}`);
}

export function startAssignment(id: string): Promise<CarryOutAssignment> {
  return postJson(`/partner/carry-out/${id}/start`);
}

export function completeAssignment(id: string, photoIds: string[]): Promise<CarryOutAssignment> {
  return postJson(`/partner/carry-out/${id}/complete`, { photoIds });
}

export function cancelAssignment(id: string, reason: string): Promise<CarryOutAssignment> {
  return postJson(`/partner/carry-out/${id}/cancel`, { reason });
}

export function openQuestionThread(id: string): Promise<ThreadReference> {
  return postJson(`/partner/carry-out/${id}/thread`);
}

export function respondToDispute(
  id: string,
  response: DisputeRequest,
): Promise<CarryOutAssignment> {
  return postJson(`/partner/carry-out/${id}/dispute-response`, response);
}

function getDateProposalPath(party: BookingParty, id: string): string {
  return `${party === 'partner' ? '/partner' : ''}/carry-out/${id}/date-proposal`;
}

export function proposeDate(
  party: BookingParty,
  id: string,
  visitTime: VisitTime,
): Promise<unknown> {
  return postJson(getDateProposalPath(party, id), visitTime);
}

export function acceptDateProposal(
  party: BookingParty,
  id: string,
  visitTime: VisitTime,
): Promise<unknown> {
  return postJson(`${getDateProposalPath(party, id)}/accept`, visitTime);
}

export function removeDateProposal(party: BookingParty, id: string): Promise<unknown> {
  return deleteJson(getDateProposalPath(party, id));
}

export function createExtraCharge(
  id: string,
  charge: CreateExtraChargeRequest,
): Promise<ExtraCharge> {
  return postJson(`/partner/carry-out/${id}/extra-charges`, charge);
}

export function withdrawExtraCharge({ id, requestId }: ExtraCharge): Promise<CarryOutAssignment> {
  return postJson(`/partner/carry-out/${requestId}/extra-charges/${id}/withdraw`);
}

export function declineExtraCharge({ id, requestId }: ExtraCharge): Promise<CarryOutDetail> {
  return postJson(`/carry-out/${requestId}/extra-charges/${id}/decline`);
}
