import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { TICKET_TIMEOUT_DAYS, type TicketStatus } from '@holgabun/contracts/support/tickets';
import { type FindOptionsWhere, LessThanOrEqual, MoreThan } from 'typeorm';
import type { TicketEntity } from './ticket.entity.ts';

const ACTIVE_STATUSES = ['open', 'answered'] as const;

type TicketFilter = FindOptionsWhere<TicketEntity>;

function getTimeoutMs(status: (typeof ACTIVE_STATUSES)[number]): number {
  return TICKET_TIMEOUT_DAYS[status] * DAY_MS;
}

/** Returns when `ticket` timed out, if no job has stored that yet. */
export function findPassedTimeout(
  { status, statusChangedAt }: TicketEntity,
  now: Date,
): Date | null {
  const timeoutAt = status === 'closed' ? null : addDuration(statusChangedAt, getTimeoutMs(status));
  return timeoutAt && timeoutAt <= now ? timeoutAt : null;
}

/** The alternatives that select the tickets with a passed timeout. */
export function buildTimedOutFilters(now: Date): TicketFilter[] {
  return ACTIVE_STATUSES.map((status) => ({
    status,
    statusChangedAt: LessThanOrEqual(addDuration(now, -getTimeoutMs(status))),
  }));
}

/** The alternatives that select the tickets whose status at `now` is `status`. */
export function buildStatusFilters(status: TicketStatus, now: Date): TicketFilter[] {
  return status === 'closed'
    ? [{ status }, ...buildTimedOutFilters(now)]
    : [{ status, statusChangedAt: MoreThan(addDuration(now, -getTimeoutMs(status))) }];
}
