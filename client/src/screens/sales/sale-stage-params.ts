import { getAcceptanceDeadline } from '@holgabun/contracts/sales/sale-rules';
import type { SaleItem, SaleTerms } from '@holgabun/contracts/sales/sales';
import { HOUR_MS } from '@holgabun/contracts/common/seoul-time';
import { formatCountdown, formatDateTime, formatDuration } from '../../localization/formatters';
import { formatVisitTime } from '../../localization/time-window-text';

function formatRemainingTime(deadline: Date, now: Date): string {
  const remainingMs = Math.max(0, deadline.getTime() - now.getTime());
  return remainingMs < HOUR_MS ? formatCountdown(remainingMs) : formatDuration(remainingMs);
}

/** The values that the title and the message of a stage interpolate. */
export function getStageParams(
  item: SaleItem,
  terms: SaleTerms | null,
  now: Date,
): Record<'timeLeft' | 'deadline' | 'visit', string> {
  const closesAt = new Date(item.closesAt);
  const deadline = now < closesAt ? closesAt : getAcceptanceDeadline(closesAt);
  return {
    timeLeft: formatRemainingTime(deadline, now),
    deadline: formatDateTime(deadline),
    visit: terms?.collectionDate ? formatVisitTime(terms.collectionDate, terms.collectionSlot) : '',
  };
}
