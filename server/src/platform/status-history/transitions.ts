import { canTransition, type StatusTransitions } from '@holgabun/contracts/common/status-history';
import { InvalidStatusError } from '../http/api-error.ts';

export function assertTransition<Status extends string>(
  transitions: StatusTransitions<Status>,
  currentStatus: Status,
  nextStatus: Status,
): void {
  if (!canTransition(transitions, currentStatus, nextStatus)) {
    throw new InvalidStatusError(`status cannot change from ${currentStatus} to ${nextStatus}`);
  }
}

export function assertStatus<Status extends string>(
  currentStatus: Status,
  expectedStatus: NoInfer<Status>,
): void {
  if (currentStatus !== expectedStatus) {
    throw new InvalidStatusError(`status must be ${expectedStatus}, received ${currentStatus}`);
  }
}
