import { formatMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import {
  COLLECTION_FAILURE_REASONS,
  type CollectionFailure,
  type Order,
  type OrderAmendment,
  type PricedItem,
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

/** The district's size label, with the measured sizes when the fee is a rate. */
export function formatLineSize({ sizeLabel, measurement }: PricedItem): string {
  return measurement ? `${sizeLabel} (${formatMeasurement(measurement, 'ko')})` : sizeLabel;
}

export function describeAmendment(
  t: TFunction,
  amendment: OrderAmendment,
  formatDate: (date: string) => string,
): string {
  const { lineChanges, putOutDate, putOutLocation, amountDueKrw, refundKrw } = amendment;
  const rows = [
    ...lineChanges.map(
      (change) =>
        `${change.itemName} ${formatLineSize(change)} ×${change.previousQty} → ×${change.qty}`,
    ),
    putOutDate && `${t('orders.putOutDate')}: ${formatDate(putOutDate)}`,
    putOutLocation && `${t('orders.putOutLocation')}: ${putOutLocation}`,
    amountDueKrw > 0 && t('orders.amendment.charged', { amountKrw: amountDueKrw }),
    refundKrw > 0 && t('orders.amendment.refunded', { amountKrw: refundKrw }),
  ];
  return rows.filter(Boolean).join('\n');
}
