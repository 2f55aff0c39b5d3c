import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import type { Claim, ClaimWithPhotos } from '@holgabun/contracts/carry-out/carry-out-claims';
import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import type { ExtraCharge } from '@holgabun/contracts/carry-out/booking-changes';
import type { Photo } from '@holgabun/contracts/common/photos';
import { selectPhotos } from '../../platform/media/photos.service.ts';
import type { ExtraChargeEntity } from './changes/extra-charge.entity.ts';
import type { ClaimEntity } from './claims/claim.entity.ts';
import type { QuoteEntity } from './quotes/quote.entity.ts';
import type { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';
import { isQuoteOutdated } from './requests/request-state.ts';

export function toCarryOut(request: CarryOutRequestEntity): CarryOut {
  const {
    districtCode,
    partnerId,
    completionPhotoIds,
    settlementReadyAt,
    dateProposal,
    ...fields
  } = request;
  return {
    ...fields,
    expiresAt: request.expiresAt.toISOString(),
    startedAt: request.startedAt?.toISOString() ?? null,
    completedAt: request.completedAt?.toISOString() ?? null,
    confirmedAt: request.confirmedAt?.toISOString() ?? null,
    createdAt: request.createdAt.toISOString(),
  };
}

export function toQuote(
  quote: QuoteEntity,
  partner: PartnerSummary,
  request: CarryOutRequestEntity,
  now: Date,
): Quote {
  const { requestRevision, ...fields } = quote;
  return {
    ...fields,
    partner,
    isChosen: quote.id === request.chosenQuoteId,
    needsConfirmation: isQuoteOutdated(quote, request, now),
    createdAt: quote.createdAt.toISOString(),
  };
}

export function toClaim({
  photoIds,
  responsePhotoIds,
  encryptedTexts,
  isCompensated,
  decidedAt,
  createdAt,
  ...fields
}: ClaimEntity): Claim {
  return { ...fields, createdAt: createdAt.toISOString() };
}

export function listClaimPhotoIds(claim: ClaimEntity): string[] {
  return [...claim.photoIds, ...claim.responsePhotoIds];
}

export function toClaimWithPhotos(
  claim: ClaimEntity,
  photosById: Map<string, Photo>,
): ClaimWithPhotos {
  return {
    ...toClaim(claim),
    photos: selectPhotos(photosById, claim.photoIds),
    responsePhotos: selectPhotos(photosById, claim.responsePhotoIds),
  };
}

export function toExtraCharge(
  { photoIds, createdAt, ...fields }: ExtraChargeEntity,
  photosById: Map<string, Photo>,
): ExtraCharge {
  return {
    ...fields,
    photos: selectPhotos(photosById, photoIds),
    createdAt: createdAt.toISOString(),
  };
}
