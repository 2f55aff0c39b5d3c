import { UNPAID_ORDER_LIFETIME_MS } from '@holgabun/contracts/orders/order-rules';
import type {
  Order,
  OrderAmendment,
  OrderLine,
  PricedItem,
} from '@holgabun/contracts/orders/orders';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import { getCurrentOrderStatus } from './order-deadlines.ts';
import { findCollectionFailure } from './order-lines.ts';
import type { OrderEntity, OrderLineEntity } from './order.entity.ts';

export function toPricedItem(line: PricedItem): PricedItem {
  const { feeItemId, category, itemName, englishName, sizeLabel, feeKrw, qty, measurement } = line;
  return { feeItemId, category, itemName, englishName, sizeLabel, feeKrw, qty, measurement };
}

export function toOrderLine(line: OrderLineEntity): OrderLine {
  return {
    id: line.id,
    ...toPricedItem(line),
    photoIds: line.photoIds,
    collectedAt: line.collectedAt?.toISOString() ?? null,
    collectionFailure: line.collectionFailure,
    sizeCorrection: line.sizeCorrection,
  };
}

export function toOrder(order: OrderEntity, now: Date): Order {
  const isUnpaid = order.status === 'pending_payment';
  return {
    id: order.id,
    userId: order.userId,
    addressId: order.addressId,
    address: order.address,
    reservationNo: order.reservationNo,
    items: order.lines.map(toOrderLine),
    totalKrw: order.totalKrw,
    putOutDate: order.putOutDate,
    expectedCollectionDate: order.expectedCollectionDate,
    putOutLocation: order.putOutLocation,
    status: getCurrentOrderStatus(order, now),
    paymentId: order.paymentId,
    paymentDueAt: isUnpaid
      ? addDuration(order.createdAt, UNPAID_ORDER_LIFETIME_MS).toISOString()
      : null,
    collectionFailure: findCollectionFailure(order),
    overdueReport: order.overdueReport,
    revision: order.revision,
    createdAt: order.createdAt.toISOString(),
  };
}

export function toAmendment(amendment: OrderAmendmentEntity): OrderAmendment {
  return {
    id: amendment.id,
    orderId: amendment.orderId,
    amountDueKrw: amendment.amountDueKrw,
    refundKrw: amendment.refundKrw,
    lineChanges: amendment.lineChanges,
    putOutDate: amendment.putOutDate,
    putOutLocation: amendment.putOutLocation,
    paymentDueAt: amendment.paymentDueAt?.toISOString() ?? null,
    appliedAt: amendment.appliedAt?.toISOString() ?? null,
    createdAt: amendment.createdAt.toISOString(),
  };
}
