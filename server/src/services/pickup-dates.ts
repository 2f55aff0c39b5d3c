import type { PickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { ApiError, FieldRuleError } from '../platform/http/api-error.ts';

export function assertPickupDate(field: string, date: string, range: PickupDateRange): void {
  const message = `${field} must be between ${range.minDate} and ${range.maxDate}, received ${date}`;
  if (date < range.minDate) {
    throw new FieldRuleError(field, 'PICKUP_DATE_TOO_EARLY', message);
  }
  if (date > range.maxDate) {
    throw new FieldRuleError(field, 'PICKUP_DATE_TOO_LATE', message);
  }
}

/** Recording a pickup ends the seller's right to cancel, so it must not precede `date`. */
export function assertPickupDateReached(date: string, now: Date): void {
  if (getSeoulDate(now) < date) {
    throw new ApiError('PICKUP_DATE_NOT_REACHED', `the pickup cannot be recorded before ${date}`, {
      params: { date },
    });
  }
}
