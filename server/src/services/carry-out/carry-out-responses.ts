import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import type { Claim } from '@holgabun/contracts/carry-out/carry-out-claims';
import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import type { ClaimEntity } from './claims/claim.entity.ts';
import type { QuoteEntity } from './quotes/quote.entity.ts';
import type { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';

export function toCarryOut(request: CarryOutRequestEntity): CarryOut {
  const { districtCode, partnerId, completionPhotoIds, settlementReadyAt, ...fields } = request;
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
  chosenQuoteId: string | null,
): Quote {
  return {
    ...quote,
    partner,
    isChosen: quote.id === chosenQuoteId,
    createdAt: quote.createdAt.toISOString(),
  };
}

export function toClaim({ photoIds, createdAt, ...fields }: ClaimEntity): Claim {
  return { ...fields, createdAt: createdAt.toISOString() };
}
