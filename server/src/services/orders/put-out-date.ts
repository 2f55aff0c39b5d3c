import {
  getEarliestPutOutDate,
  getLatestPutOutDate,
  MAX_PUT_OUT_DAYS_AHEAD,
} from '@holgabun/contracts/orders/order-rules';
import { FieldRuleError } from '../../platform/http/api-error.ts';

export function assertPutOutDate(putOutDate: string, now: Date): void {
  const earliestDate = getEarliestPutOutDate(now);
  if (putOutDate < earliestDate) {
    const message = `putOutDate must be ${earliestDate} or later, received ${putOutDate}`;
    throw new FieldRuleError('putOutDate', 'PUT_OUT_DATE_TOO_EARLY', message);
  }
  const latestDate = getLatestPutOutDate(now);
  if (putOutDate > latestDate) {
    const message = `putOutDate must be ${latestDate} or earlier, received ${putOutDate}`;
    throw new FieldRuleError(
      'putOutDate',
      'PUT_OUT_DATE_TOO_LATE',
      message,
      MAX_PUT_OUT_DAYS_AHEAD,
    );
  }
}
