import type { PickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import { FieldRuleError } from '../platform/http/api-error.ts';

export function assertPickupDate(field: string, date: string, range: PickupDateRange): void {
  const message = `${field} must be between ${range.minDate} and ${range.maxDate}, received ${date}`;
  if (date < range.minDate) {
    throw new FieldRuleError(field, 'PICKUP_DATE_TOO_EARLY', message);
  }
  if (date > range.maxDate) {
    throw new FieldRuleError(field, 'PICKUP_DATE_TOO_LATE', message);
  }
}
