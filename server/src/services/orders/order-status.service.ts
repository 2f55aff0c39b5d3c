import {
  calculateUncollectedTotal,
  getSchedulingInstant,
} from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { RefundsService } from '../../billing/payments/refunds.service.ts';
import { Clock } from '../../platform/clock.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { isDueForScheduling, isOrderExpired } from './order-deadlines.ts';
import { loadLines } from './order-lines.ts';
import { ORDER_LIFECYCLE, OrderEntity } from './order.entity.ts';

export type OrderSelector = FindOptionsWhere<OrderEntity> & { id: string };

/** Locks orders and changes their status. Each method also updates the entities that it is given. */
@Injectable()
export class OrderStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly refunds: RefundsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /**
   * Locks the orders in id order, which avoids deadlocks, and applies the deadlines that have passed.
   * The lock also covers the order's lines and amendments.
   */
  async lockOrdersWithoutLines(
    manager: EntityManager,
    where: FindOptionsWhere<OrderEntity>,
  ): Promise<OrderEntity[]> {
    const rows = await manager.find(OrderEntity, {
      where,
      order: { id: 'ASC' },
      lock: { mode: 'pessimistic_write' },
    });
    const now = this.clock.now();
    const orders = rows.filter((order) => !isOrderExpired(order, now));
    const dueOrders = orders.filter((order) => isDueForScheduling(order, now));
    await this.scheduleAtDeadline(manager, dueOrders);
    return orders;
  }

  async lockOrders(
    manager: EntityManager,
    where: FindOptionsWhere<OrderEntity>,
  ): Promise<OrderEntity[]> {
    const orders = await this.lockOrdersWithoutLines(manager, where);
    await loadLines(manager, orders);
    return orders;
  }

  async lockOrder(manager: EntityManager, where: OrderSelector): Promise<OrderEntity> {
    const [order] = await this.lockOrders(manager, where);
    if (!order) {
      throw new NotFoundError('order', where.id);
    }
    return order;
  }

  /** Schedules orders whose 18:00 has passed. The timeline shows 18:00, whenever this runs. */
  async scheduleAtDeadline(manager: EntityManager, dueOrders: OrderEntity[]): Promise<void> {
    for (const putOutDate of new Set(dueOrders.map((order) => order.putOutDate))) {
      const orders = dueOrders.filter((order) => order.putOutDate === putOutDate);
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, orders, {
        status: 'scheduled',
        actor: SYSTEM_ACTOR,
        occurredAt: getSchedulingInstant(putOutDate),
      });
    }
  }

  /** An order that is paid or moved after its 18:00 is scheduled at once. */
  async scheduleIfDue(manager: EntityManager, order: OrderEntity): Promise<void> {
    if (isDueForScheduling(order, this.clock.now())) {
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
        status: 'scheduled',
        actor: SYSTEM_ACTOR,
      });
    }
  }

  /** Refunds the lines that are not collected. */
  async cancelOrder(
    manager: EntityManager,
    order: OrderEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
      status: 'cancelled',
      actor,
      reason,
    });
    const refund = {
      cause: 'cancellation',
      amountKrw: calculateUncollectedTotal(order.lines),
    } as const;
    if (refund.amountKrw === 0 && order.paymentId) {
      // A 0 KRW refund skips the gateway, and moves the order to its final status like any other.
      await this.refunds.requestRefund(manager, { ...refund, paymentId: order.paymentId });
    } else {
      await this.refunds.requestRecordRefund(manager, { ...refund, recordId: order.id });
    }
  }

  /** The payments module refunds a payment that arrives for a deleted order. */
  async deleteUnpaidOrders(manager: EntityManager, orders: OrderEntity[]): Promise<void> {
    orders.forEach((order) => assertStatus(order.status, 'pending_payment'));
    const orderIds = orders.map((order) => order.id);
    await manager.delete(OrderEntity, { id: Any(orderIds) });
    await this.photos.detachPhotos(manager, orderIds);
    await this.statusHistory.deleteChanges(manager, orderIds);
  }
}
