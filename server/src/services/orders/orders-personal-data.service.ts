import { calculateUncollectedTotal } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, In } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import { loadLines } from './order-lines.ts';
import { OrderEntity, OrderLineEntity } from './order.entity.ts';
import { toAmendment, toOrder } from './order-responses.ts';
import { OrderStatusService } from './order-status.service.ts';

const CANCELLABLE_STATUSES = ['paid', 'scheduled'] as const;

@Injectable()
export class OrdersPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const orders = await manager.findBy(OrderEntity, { userId, status: In(CANCELLABLE_STATUSES) });
    await loadLines(manager, orders);
    const refundKrw = calculateUncollectedTotal(orders.flatMap((order) => order.lines));
    return [{ recordType: 'order', count: orders.length, refundKrw }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const orders = await this.orderStatus.lockOrders(manager, {
      userId,
      status: In(['pending_payment', ...CANCELLABLE_STATUSES]),
    });
    for (const order of orders) {
      if (order.status === 'pending_payment') {
        await this.orderStatus.deleteUnpaidOrders(manager, [order]);
      } else {
        await this.orderStatus.cancelOrder(manager, order, { type: 'resident', id: userId });
      }
    }
  }

  /** The district, items and amounts stay, because statements and statistics list them. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const orders = await manager.findBy(OrderEntity, { userId });
    for (const order of orders) {
      await manager.update(OrderEntity, order.id, {
        address: anonymizeAddress(order.address),
        putOutLocation: '',
        overdueReport: null,
      });
    }
    const orderIds = orders.map((order) => order.id);
    await manager.update(
      OrderLineEntity,
      { orderId: Any(orderIds) },
      { photoIds: [], collectionFailure: null },
    );
    await manager.update(
      OrderAmendmentEntity,
      { orderId: Any(orderIds) },
      { lines: [], putOutLocation: null },
    );
    await this.statusHistory.deleteChanges(manager, orderIds);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const orders = await manager.findBy(OrderEntity, { userId });
    await loadLines(manager, orders);
    const amendments = await manager.findBy(OrderAmendmentEntity, { order: { userId } });
    return {
      orders: orders.map((order) => toOrder(order, this.clock.now())),
      orderAmendments: amendments.map(toAmendment),
    };
  }
}
