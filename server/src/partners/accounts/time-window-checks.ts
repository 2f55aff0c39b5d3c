import { hasTimeWindowEnded, type TimeWindow } from '@holgabun/contracts/partners/time-windows';
import { FieldRuleError } from '../../platform/http/api-error.ts';

/** `field` names the request field that holds `timeWindow`. A null `timeWindow` always passes. */
export function assertTimeWindowOpen(
  field: string,
  date: string,
  timeWindow: TimeWindow | null,
  now: Date,
): void {
  if (timeWindow && hasTimeWindowEnded(date, timeWindow, now)) {
    throw new FieldRuleError(
      field,
      'TIME_WINDOW_ENDED',
      `${field} ${timeWindow} of ${date} has ended`,
    );
  }
}
