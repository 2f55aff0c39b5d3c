import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import {
  getSchedulingInstant,
  ORDER_STATUS_TRANSITIONS,
  type OrderStatus,
} from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { RefundsService } from '../../billing/payments/refunds.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus, assertTransition } from '../../platform/status-history/transitions.ts';
import { isDueForScheduling, isOrderExpired } from './order-deadlines.ts';
import { OrderEntity } from './order.entity.ts';

/** Status changes of locked orders. Each method also updates the entities that it is given. */
@Injectable()
export class OrderStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly refunds: RefundsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Locks the orders in id order, which avoids deadlocks, and applies the deadlines that have passed. */
  async lockOrders(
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
    await this.scheduleAtDeadline(
      manager,
      orders.filter((order) => isDueForScheduling(order, now)),
    );
    return orders;
  }

  async lockOrder(
    manager: EntityManager,
    where: { id: string; userId?: string },
  ): Promise<OrderEntity> {
    const [order] = await this.lockOrders(manager, where);
    if (!order) {
      throw new NotFoundError('order', where.id);
    }
    return order;
  }

  async changeStatus(
    manager: EntityManager,
    orders: OrderEntity[],
    change: NewStatusChange<OrderStatus>,
  ): Promise<void> {
    for (const order of orders) {
      assertTransition(ORDER_STATUS_TRANSITIONS, order.status, change.status);
      order.status = change.status;
    }
    const orderIds = orders.map((order) => order.id);
    await queryRows(manager, 'UPDATE orders SET status = $2 WHERE id = ANY($1)', [
      orderIds,
      change.status,
    ]);
    await this.statusHistory.recordChange(manager, orderIds, change);
  }

  /** Schedules orders whose 18:00 has passed. The timeline shows 18:00, whenever this runs. */
  async scheduleAtDeadline(manager: EntityManager, dueOrders: OrderEntity[]): Promise<void> {
    for (const putOutDate of new Set(dueOrders.map((order) => order.putOutDate))) {
      const orders = dueOrders.filter((order) => order.putOutDate === putOutDate);
      await this.changeStatus(manager, orders, {
        status: 'scheduled',
        actor: SYSTEM_ACTOR,
        occurredAt: getSchedulingInstant(putOutDate),
      });
    }
  }

  /** An order that is paid or moved after its 18:00 is scheduled at once. */
  async scheduleIfDue(manager: EntityManager, order: OrderEntity): Promise<void> {
    if (isDueForScheduling(order, this.clock.now())) {
      await this.changeStatus(manager, [order], { status: 'scheduled', actor: SYSTEM_ACTOR });
    }
  }

  async cancelOrder(
    manager: EntityManager,
    order: OrderEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.changeStatus(manager, [order], { status: 'cancelled', actor, reason });
    if (!order.paymentId) {
      throw new Error(`paid order ${order.id} has no paymentId`);
    }
    await this.refunds.requestRefund(manager, {
      paymentId: order.paymentId,
      cause: 'cancellation',
    });
  }

  /** Money that still arrives for the order is refunded by the payments module. */
  async deleteUnpaidOrder(manager: EntityManager, order: OrderEntity): Promise<void> {
    assertStatus(order.status, 'pending_payment');
    await manager.delete(OrderEntity, order.id);
    await this.statusHistory.deleteChanges(manager, [order.id]);
  }

  /** Each entry has the parameters `itemName`, `englishName`, `date`, `amountKrw` and `extraParams`. */
  async notifyResidents(
    manager: EntityManager,
    orders: OrderEntity[],
    type: NotificationType,
    extraParams: MessageParams = {},
  ): Promise<void> {
    await this.notifications.notifyUsers(
      manager,
      orders.map(({ id, userId, items, putOutDate, totalKrw }) => ({
        userId,
        type,
        recordType: 'order',
        recordId: id,
        params: {
          itemName: items[0]?.itemName ?? '',
          englishName: items[0]?.englishName ?? items[0]?.itemName ?? '',
          date: putOutDate,
          amountKrw: totalKrw,
          ...extraParams,
        },
      })),
    );
  }
}
