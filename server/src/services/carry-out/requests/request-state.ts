import type { DateProposal } from '@holgabun/contracts/carry-out/booking-changes';
import {
  findCarryOutDateErrorCode,
  getEarliestCarryOutDate,
  getLatestCarryOutDate,
  isAcceptingQuotes,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { hasTimeWindowEnded } from '@holgabun/contracts/partners/time-windows';
import { FieldRuleError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { assertStatus } from '../../../platform/status-history/transitions.ts';
import type { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import type { QuoteEntity } from '../quotes/quote.entity.ts';

export interface PaidRequest extends CarryOutRequestEntity {
  partnerId: string;
  priceKrw: number;
  paymentId: string;
}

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

export function assertRequestDate(values: { date: string; sameDay: boolean }, now: Date): void {
  const dateErrorCode = findCarryOutDateErrorCode(values, now);
  if (dateErrorCode) {
    const dateRange = `${getEarliestCarryOutDate(now)} and ${getLatestCarryOutDate(now)}`;
    const message = `date must be between ${dateRange}; sameDay requires today's date and a time before 14:00 in Seoul`;
    throw new FieldRuleError('date', dateErrorCode, message);
  }
}

/** True when the request was edited after the quote was saved, or the arrival window has ended. */
export function isQuoteOutdated(
  { requestRevision, arrivalWindow }: QuoteEntity,
  { status, revision, date }: CarryOutRequestEntity,
  now: Date,
): boolean {
  const hasWindowEnded = arrivalWindow !== null && hasTimeWindowEnded(date, arrivalWindow, now);
  return status === 'quoted' && (requestRevision !== revision || hasWindowEnded);
}

export function findOpenDateProposal(
  { status, startedAt, dateProposal }: CarryOutRequestEntity,
  now: Date,
): DateProposal | null {
  if (status !== 'booked' || startedAt || !dateProposal) {
    return null;
  }
  return hasTimeWindowEnded(dateProposal.date, dateProposal.timeWindow, now) ? null : dateProposal;
}
