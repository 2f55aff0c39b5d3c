import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import { formatDate } from './formatters';
import { i18n } from './i18n';

export function formatTimeWindow(timeWindow: TimeWindow | null): string {
  return i18n.t(`partners.timeWindows.${timeWindow ?? 'anyTime'}`);
}

/** Returns the date alone when `timeWindow` is null. */
export function formatVisitTime(date: string, timeWindow: TimeWindow | null): string {
  return timeWindow
    ? i18n.t('partners.visitTime', { date: formatDate(date), time: formatTimeWindow(timeWindow) })
    : formatDate(date);
}
