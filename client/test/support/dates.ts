import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { getTestNow } from '../../../server/dev/test-clock';

export function getDateFromToday(dayOffset: number) {
  return addCalendarDays(getSeoulDate(getTestNow()), dayOffset);
}

export const PICKUP_DATE = getDateFromToday(3);
