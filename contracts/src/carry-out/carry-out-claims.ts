import { z } from 'zod';
import { MAX_QUOTE_KRW } from './carry-out-rules.ts';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  MAX_REASON_LENGTH,
  photoIdsSchema,
  reasonSchema,
} from '../common/fields.ts';
import { photoSchema } from '../common/photos.ts';
import { addDuration, HOUR_MS } from '../common/seoul-time.ts';
import type { StatusTransitions } from '../common/status-history.ts';

const DISPUTE_RESPONSE_PERIOD_MS = 48 * HOUR_MS;

/** A claim asks an operator for a refund on a completed assignment, once for each type. */
export const CLAIM_TYPES = ['price_claim', 'dispute'] as const;
export type ClaimType = (typeof CLAIM_TYPES)[number];

export const CLAIM_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const CLAIM_STATUS_TRANSITIONS: StatusTransitions<ClaimStatus> = {
  pending: ['approved', 'rejected'],
  approved: [],
  // An operator reverses a wrong rejection.
  rejected: ['pending'],
};

export const priceClaimRequestSchema = z.object({
  lowerPriceKrw: createIntegerSchema({ min: 1, max: MAX_QUOTE_KRW }),
  photoIds: photoIdsSchema.min(1),
  reason: createTextSchema({ min: 0, max: MAX_REASON_LENGTH }).default(''),
});
export type PriceClaimRequest = z.infer<typeof priceClaimRequestSchema>;

/** The body of a dispute, and of the partner's response to it. */
export const disputeRequestSchema = z.object({
  reason: reasonSchema,
  photoIds: photoIdsSchema.default([]),
});
export type DisputeRequest = z.infer<typeof disputeRequestSchema>;

export const claimSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  type: z.enum(CLAIM_TYPES),
  status: z.enum(CLAIM_STATUSES),
  reason: z.string(),
  /** Null for a dispute. */
  lowerPriceKrw: z.int().nullable(),
  /** Set on approval. */
  refundKrw: z.int().nullable(),
  rejectionReason: z.string().nullable(),
  /** The partner's statement on a dispute. */
  response: z.string().nullable(),
  createdAt: instantSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export const claimWithPhotosSchema = claimSchema.extend({
  photos: z.array(photoSchema),
  responsePhotos: z.array(photoSchema),
});
export type ClaimWithPhotos = z.infer<typeof claimWithPhotosSchema>;

/** A later response is still accepted, until the decision. */
export function getDisputeResponseDeadline({ createdAt }: Claim): Date {
  return addDuration(new Date(createdAt), DISPUTE_RESPONSE_PERIOD_MS);
}

/** While this holds, an operator cannot approve the dispute. */
export function isAwaitingResponse(claim: Claim, now: Date): boolean {
  return (
    claim.type === 'dispute' && claim.response === null && now < getDisputeResponseDeadline(claim)
  );
}
