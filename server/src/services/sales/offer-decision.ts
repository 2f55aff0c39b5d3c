import type { OfferDecision } from '@holgabun/contracts/sales/sales';
import { ApiError } from '../../platform/http/api-error.ts';

/** Keeps a seller from agreeing to an amount that changed after their screen loaded. */
export function assertOfferUnchanged(
  { expectedAmountKrw }: OfferDecision,
  amountKrw: number,
): void {
  if (expectedAmountKrw !== undefined && expectedAmountKrw !== amountKrw) {
    const message = `expectedAmountKrw must be ${amountKrw}, received ${expectedAmountKrw}`;
    throw new ApiError('OFFER_CHANGED', message, { params: { amountKrw } });
  }
}
