import { Injectable } from '@nestjs/common';
import { type EntityManager, In } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { OrderEntity } from './order.entity.ts';
import { toOrder } from './order-responses.ts';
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
    const refundKrw = orders.reduce((sumKrw, order) => sumKrw + order.totalKrw, 0);
    return [{ recordType: 'order', count: orders.length, refundKrw }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const orders = await this.orderStatus.lockOrders(manager, {
      userId,
      status: In(['pending_payment', ...CANCELLABLE_STATUSES]),
    });
    for (const order of orders) {
      if (order.status === 'pending_payment') {
        await this.orderStatus.deleteUnpaidOrder(manager, order);
      } else {
        await this.orderStatus.cancelOrder(manager, order, { type: 'resident', id: userId });
      }
    }
  }

  /** The district, items and amounts stay, because the totals owed to districts are built from them. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const orders = await manager.findBy(OrderEntity, { userId });
    for (const order of orders) {
      const items = order.items.map((line) => ({ ...line, photoIds: [] }));
      await manager.update(OrderEntity, order.id, {
        address: anonymizeAddress(order.address),
        items,
        putOutLocation: '',
        collectionFailure: null,
      });
    }
    await this.statusHistory.deleteChanges(
      manager,
      orders.map((order) => order.id),
    );
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const orders = await manager.findBy(OrderEntity, { userId });
    return { orders: orders.map((order) => toOrder(order, this.clock.now())) };
  }
}
