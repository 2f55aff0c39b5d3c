import type { CollectionFailure } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';

export interface CollectionReport {
  operatorId: string;
  /** When the crew came. Defaults to now. */
  occurredAt?: Date;
}

/** Records what the district's crew did, for the operator routes and the collection import. */
@Injectable()
export class OrderCollectionService {
  constructor(
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  lockOrdersByReservationNo(
    manager: EntityManager,
    reservationNos: string[],
  ): Promise<OrderEntity[]> {
    return this.orderStatus.lockOrders(manager, { reservationNo: Any(reservationNos) });
  }

  /** Throws unless every order is scheduled. */
  async markCollected(
    manager: EntityManager,
    orders: OrderEntity[],
    { operatorId, occurredAt }: CollectionReport,
  ): Promise<void> {
    await this.orderStatus.changeStatus(manager, orders, {
      status: 'collected',
      actor: { type: 'operator', id: operatorId },
      occurredAt,
    });
    const orderIds = orders.map((order) => order.id);
    await manager.update(
      OrderEntity,
      { id: Any(orderIds), collectionFailure: Not(IsNull()) },
      { collectionFailure: null },
    );
    await this.orderStatus.notifyResidents(manager, orders, 'order_collected');
  }

  /** The orders stay scheduled. The reason of the timeline row is the `CollectionFailureReason`. */
  async recordFailure(
    manager: EntityManager,
    orders: OrderEntity[],
    failure: CollectionFailure,
    { operatorId, occurredAt }: CollectionReport,
  ): Promise<void> {
    orders.forEach((order) => assertStatus(order.status, 'scheduled'));
    const orderIds = orders.map((order) => order.id);
    await manager.update(OrderEntity, { id: Any(orderIds) }, { collectionFailure: failure });
    await this.statusHistory.recordChange(manager, orderIds, {
      status: 'collection_failed',
      actor: { type: 'operator', id: operatorId },
      reason: failure.reason,
      occurredAt,
    });
    await this.orderStatus.notifyResidents(manager, orders, 'order_collection_failed', {
      reason: failure.reason,
    });
  }
}
