import { isAcceptingQuotes } from '@holgabun/contracts/carry-out/carry-out-rules';
import { InvalidStatusError } from '../../../platform/http/api-error.ts';
import { assertStatus } from '../../../platform/status-history/transitions.ts';
import type { CarryOutRequestEntity } from './carry-out-request.entity.ts';

export interface PaidRequest extends CarryOutRequestEntity {
  partnerId: string;
  priceKrw: number;
  paymentId: string;
}

/** The SQL form of `applyDeadline`, for a table with the alias `request`. */
export const CURRENT_STATUS_SQL = `
  CASE WHEN request.status IN ('open', 'quoted') AND request."expiresAt" <= :now
    THEN 'expired' ELSE request.status END`;

/** Returns the request as it is at `now`, whether or not the expiry job has run. */
export function applyDeadline(request: CarryOutRequestEntity, now: Date): CarryOutRequestEntity {
  const isOverdue = isAcceptingQuotes(request.status) && request.expiresAt <= now;
  return isOverdue ? { ...request, status: 'expired' } : request;
}

export function isPaid(request: CarryOutRequestEntity): request is PaidRequest {
  return request.paymentId !== null;
}

export function assertPaidStatus(
  request: CarryOutRequestEntity,
  expectedStatus: 'booked' | 'done',
): asserts request is PaidRequest {
  assertStatus(request.status, expectedStatus);
}

export function assertAcceptingQuotes({ status }: CarryOutRequestEntity): void {
  if (!isAcceptingQuotes(status)) {
    throw new InvalidStatusError(`status must be open or quoted, received ${status}`);
  }
}
