import { getAcceptanceDeadline } from '@holgabun/contracts/sales/sale-rules';
import type { SaleItem, SaleTerms } from '@holgabun/contracts/sales/sales';
import { HOUR_MS } from '@holgabun/contracts/common/seoul-time';
import type { TFunction } from 'i18next';
import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDuration,
} from '../../localization/formatters';

function formatRemainingTime(deadline: Date, now: Date): string {
  const remainingMs = Math.max(0, deadline.getTime() - now.getTime());
  return remainingMs < HOUR_MS ? formatCountdown(remainingMs) : formatDuration(remainingMs);
}

function formatVisit(terms: SaleTerms | null, t: TFunction): string {
  if (!terms?.collectionDate || !terms.collectionSlot) {
    return '';
  }
  return `${formatDate(terms.collectionDate)} ${t(`sales.slots.${terms.collectionSlot}`)}`;
}

/** The values that the title and the message of a stage interpolate. */
export function getStageParams(
  item: SaleItem,
  terms: SaleTerms | null,
  now: Date,
  t: TFunction,
): Record<'timeLeft' | 'deadline' | 'visit', string> {
  const closesAt = new Date(item.closesAt);
  const deadline = now < closesAt ? closesAt : getAcceptanceDeadline(closesAt);
  return {
    timeLeft: formatRemainingTime(deadline, now),
    deadline: formatDateTime(deadline),
    visit: formatVisit(terms, t),
  };
}
