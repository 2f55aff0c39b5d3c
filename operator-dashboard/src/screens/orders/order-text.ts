import {
  COLLECTION_FAILURE_REASONS,
  type CollectionFailure,
  type Order,
} from '@holgabun/contracts/orders/orders';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { TFunction } from 'i18next';

export function formatOrderNo(t: TFunction, { reservationNo }: Order): string {
  return reservationNo ? formatReservationNo(reservationNo) : t('orders.noReservationNo');
}

export function summarizeOrderItems(t: TFunction, { items }: Order): string {
  const itemName = items[0]?.itemName ?? '';
  return items.length > 1
    ? t('orders.itemSummary', { itemName, otherCount: items.length - 1 })
    : itemName;
}

export function formatCollectionFailure(t: TFunction, { reason, note }: CollectionFailure): string {
  const label = t(`orders.failureReasons.${reason}`);
  return note ? `${label} · ${note}` : label;
}

/** The timeline holds a failed collection's reason as a code, and other reasons as typed text. */
export function formatOrderHistoryReason(t: TFunction, reason: string): string {
  const failureReason = COLLECTION_FAILURE_REASONS.find((candidate) => candidate === reason);
  return failureReason ? t(`orders.failureReasons.${failureReason}`) : reason;
}
