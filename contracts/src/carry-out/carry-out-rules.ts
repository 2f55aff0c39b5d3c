import type { AppErrorCode } from '../common/error-codes.ts';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
  getSeoulTime,
  HOUR_MS,
  toSeoulInstant,
} from '../common/seoul-time.ts';
import { canTransition, type StatusTransitions } from '../common/status-history.ts';
import { hasTimeWindowEnded, type TimeWindow } from '../partners/time-windows.ts';

export const MIN_QUOTE_KRW = 10_000;
export const MAX_QUOTE_KRW = 5_000_000;
export const MIN_FLOOR = -9;
export const MAX_FLOOR = 123;
export const MAX_ITEMS_LENGTH = 500;
export const MAX_QUOTE_NOTE_LENGTH = 200;
const MAX_CARRY_OUT_DAYS_AHEAD = 90;
export const DISPUTE_PERIOD_MS = 72 * HOUR_MS;
export const CONTRACT_RETENTION_YEARS = 5;
export const CLAIM_RETENTION_YEARS = 3;

const SAME_DAY_CUTOFF_TIME = '14:00';
const UNQUOTED_REQUEST_LIFETIME_MS = DAY_MS;
const STARTED_ASSIGNMENT_TIMEOUT_MS = DAY_MS;
const PRICE_CLAIM_PERIOD_MS = 7 * DAY_MS;

export const CARRY_OUT_STATUSES = [
  'open',
  'quoted',
  'booked',
  'done',
  'cancelled',
  'expired',
] as const;
export type CarryOutStatus = (typeof CARRY_OUT_STATUSES)[number];

export const CARRY_OUT_STATUS_TRANSITIONS: StatusTransitions<CarryOutStatus> = {
  open: ['quoted', 'cancelled', 'expired'],
  quoted: ['open', 'booked', 'cancelled', 'expired'],
  booked: ['done', 'cancelled'],
  done: [],
  cancelled: [],
  expired: [],
};

/** Timeline rows that leave the status as it is. */
export type CarryOutEvent =
  | 'started'
  | 'no_show'
  | 'confirmed'
  | 'disputed'
  | 'price_claimed'
  | 'refunded'
  | 'rescheduled'
  | 'extra_charge_paid';

interface AssignmentProgress {
  status: CarryOutStatus;
  date: string;
  timeWindow: TimeWindow | null;
  startedAt: Date | string | null;
  completedAt: Date | string | null;
  confirmedAt: Date | string | null;
}

function isWithinPeriod(start: Date | string | null, durationMs: number, now: Date): boolean {
  return start !== null && now < addDuration(new Date(start), durationMs);
}

export function isAcceptingQuotes(status: CarryOutStatus): boolean {
  return status === 'open' || status === 'quoted';
}

export function isSameDayAvailable(now: Date): boolean {
  return getSeoulTime(now) < SAME_DAY_CUTOFF_TIME;
}

export function getEarliestCarryOutDate(now: Date): string {
  return addCalendarDays(getSeoulDate(now), isSameDayAvailable(now) ? 0 : 1);
}

export function getLatestCarryOutDate(now: Date): string {
  return addCalendarDays(getSeoulDate(now), MAX_CARRY_OUT_DAYS_AHEAD);
}

/** A request for today is a same-day request, whatever its `sameDay` flag says. */
export function findCarryOutDateErrorCode(
  { date, sameDay }: { date: string; sameDay: boolean },
  now: Date,
): AppErrorCode | null {
  const today = getSeoulDate(now);
  if ((sameDay || date === today) && !isSameDayAvailable(now)) {
    return 'SAME_DAY_CUTOFF_PASSED';
  }
  if (date < today) {
    return 'CARRY_OUT_DATE_PASSED';
  }
  if (sameDay && date !== today) {
    return 'SAME_DAY_REQUIRES_TODAY';
  }
  return date > getLatestCarryOutDate(now) ? 'CARRY_OUT_DATE_TOO_LATE' : null;
}

/** A request with quotes expires when its date ends. */
export function getQuotedExpiry(date: string): Date {
  return toSeoulInstant(addCalendarDays(date, 1));
}

/** A request without quotes expires 24 hours after `openedAt`, or when `date` ends if that is sooner. */
export function getUnquotedExpiry(date: string, openedAt: Date): Date {
  const lifetimeEnd = addDuration(openedAt, UNQUOTED_REQUEST_LIFETIME_MS);
  const dateEnd = getQuotedExpiry(date);
  return lifetimeEnd < dateEnd ? lifetimeEnd : dateEnd;
}

export function canResidentCancel({ status, startedAt }: AssignmentProgress): boolean {
  return canTransition(CARRY_OUT_STATUS_TRANSITIONS, status, 'cancelled') && startedAt === null;
}

export function isAssignmentDateReached(date: string, now: Date): boolean {
  return date <= getSeoulDate(now);
}

/** A no-show is an arrival window that ended without a start, or 24 hours without a completion. */
export function canReportNoShow(
  { status, date, timeWindow, startedAt }: AssignmentProgress,
  now: Date,
): boolean {
  if (status !== 'booked') {
    return false;
  }
  return startedAt
    ? !isWithinPeriod(startedAt, STARTED_ASSIGNMENT_TIMEOUT_MS, now)
    : hasTimeWindowEnded(date, timeWindow, now);
}

/** An overdue booking is in the operators' queue. */
export function isBookingOverdue(
  { status, date }: Pick<AssignmentProgress, 'status' | 'date'>,
  now: Date,
): boolean {
  return status === 'booked' && date < getSeoulDate(now);
}

export function isDisputePeriodOpen(
  { completedAt, confirmedAt }: AssignmentProgress,
  now: Date,
): boolean {
  return confirmedAt === null && isWithinPeriod(completedAt, DISPUTE_PERIOD_MS, now);
}

export function isPriceClaimPeriodOpen({ completedAt }: AssignmentProgress, now: Date): boolean {
  return isWithinPeriod(completedAt, PRICE_CLAIM_PERIOD_MS, now);
}

interface PaidAmounts {
  priceKrw: number | null;
  extraKrw: number;
}

/** Returns the booked price plus the paid extra charges, before refunds. */
export function calculatePaidTotal({ priceKrw, extraKrw }: PaidAmounts): number {
  return (priceKrw ?? 0) + extraKrw;
}

/** Returns the difference to the paid total, limited to the part that is not yet refunded. */
export function calculatePriceClaimRefund(
  amounts: PaidAmounts & { refundKrw: number },
  lowerPriceKrw: number,
): number {
  return calculatePaidTotal(amounts) - Math.max(lowerPriceKrw, amounts.refundKrw);
}
