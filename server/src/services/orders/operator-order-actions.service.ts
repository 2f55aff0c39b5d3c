import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import type { BulkCollectionResult } from '@holgabun/contracts/orders/operator-orders';
import type { CollectionFailure } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { OrderCollectionService } from './order-collection.service.ts';
import type { OrderEntity } from './order.entity.ts';
import { OrderStatusService } from './order-status.service.ts';

@Injectable()
export class OperatorOrderActionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly collection: OrderCollectionService,
    private readonly orderStatus: OrderStatusService,
  ) {}

  collectOrder(operatorId: string, id: string): Promise<void> {
    return this.changeOrder(operatorId, id, 'collect', (manager, order) =>
      this.collection.markCollected(manager, [order], { operatorId }),
    );
  }

  collectOrders(operatorId: string, orderIds: string[]): Promise<BulkCollectionResult> {
    return this.dataSource.transaction(async (manager) => {
      const orders = await this.orderStatus.lockOrders(manager, { id: Any(orderIds) });
      const scheduledOrders = orders.filter((order) => order.status === 'scheduled');
      await this.collection.markCollected(manager, scheduledOrders, { operatorId });

      const collectedCount = scheduledOrders.length;
      const result = { collectedCount, skippedCount: new Set(orderIds).size - collectedCount };
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'collect',
        targetType: 'order',
        details: result,
      });
      return result;
    });
  }

  recordFailure(operatorId: string, id: string, failure: CollectionFailure): Promise<void> {
    return this.changeOrder(operatorId, id, 'fail_collection', (manager, order) =>
      this.collection.recordFailure(manager, [order], failure, { operatorId }),
    );
  }

  refundOrder(operatorId: string, id: string, reason: string): Promise<void> {
    return this.changeOrder(operatorId, id, 'refund', async (manager, order) => {
      await this.orderStatus.cancelOrder(
        manager,
        order,
        { type: 'operator', id: operatorId },
        reason,
      );
      await this.orderStatus.notifyResidents(manager, [order], 'order_cancelled');
    });
  }

  private changeOrder(
    operatorId: string,
    id: string,
    action: AuditAction,
    applyChange: (manager: EntityManager, order: OrderEntity) => Promise<void>,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id });
      await applyChange(manager, order);
      const details = { reservationNo: order.reservationNo ?? '' };
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'order',
        targetId: id,
        details,
      });
    });
  }
}
