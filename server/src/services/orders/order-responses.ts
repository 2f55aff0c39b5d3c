import { UNPAID_ORDER_LIFETIME_MS } from '@holgabun/contracts/orders/order-rules';
import type { Order } from '@holgabun/contracts/orders/orders';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { getCurrentOrderStatus } from './order-deadlines.ts';
import type { OrderEntity } from './order.entity.ts';

export function toOrder(order: OrderEntity, now: Date): Order {
  const isUnpaid = order.status === 'pending_payment';
  return {
    id: order.id,
    userId: order.userId,
    addressId: order.addressId,
    address: order.address,
    reservationNo: order.reservationNo,
    items: order.items,
    totalKrw: order.totalKrw,
    putOutDate: order.putOutDate,
    putOutLocation: order.putOutLocation,
    status: getCurrentOrderStatus(order, now),
    paymentId: order.paymentId,
    paymentDueAt: isUnpaid
      ? addDuration(order.createdAt, UNPAID_ORDER_LIFETIME_MS).toISOString()
      : null,
    collectionFailure: order.collectionFailure,
    createdAt: order.createdAt.toISOString(),
  };
}
