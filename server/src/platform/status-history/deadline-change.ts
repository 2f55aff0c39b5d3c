import type { StatusChange } from '@holgabun/contracts/common/status-history';

/** Builds the timeline row of a deadline that has passed, as the job will later store it. */
export function buildDeadlineChange(status: string, deadline: Date): StatusChange {
  return { status, actorType: 'system', reason: null, createdAt: deadline.toISOString() };
}
