import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import type { BulkCollectionResult } from '@holgabun/contracts/orders/operator-orders';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { canCollectInBulk, type CollectionFailure } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { OrderCollectionService } from './order-collection.service.ts';
import { OrderNotifier } from './order-notifier.service.ts';
import { toOrder } from './order-responses.ts';
import { buildScopeCondition, type ScopedOperator } from './order-scope.ts';
import type { OrderEntity } from './order.entity.ts';
import { OrderStatusService } from './order-status.service.ts';

@Injectable()
export class OperatorOrderActionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly collection: OrderCollectionService,
    private readonly notifier: OrderNotifier,
    private readonly orderStatus: OrderStatusService,
  ) {}

  collectOrder(operator: ScopedOperator, id: string): Promise<void> {
    return this.changeOrder(operator, id, 'collect', (manager, order, actor) =>
      this.collection.markCollected(manager, [order], { actor }),
    );
  }

  collectOrders(
    { operatorId, scope }: ScopedOperator,
    orderIds: string[],
  ): Promise<BulkCollectionResult> {
    return this.dataSource.transaction(async (manager) => {
      const orders = await this.orderStatus.lockOrders(manager, {
        id: Any(orderIds),
        ...buildScopeCondition(scope),
      });
      const now = this.clock.now();
      const dueOrders = orders.filter((order) =>
        canCollectInBulk(toOrder(order, now), getSeoulDate(now)),
      );
      await this.collection.markCollected(manager, dueOrders, {
        actor: { type: 'operator', id: operatorId },
      });

      const collectedCount = dueOrders.length;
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

  recordFailure(operator: ScopedOperator, id: string, failure: CollectionFailure): Promise<void> {
    return this.changeOrder(operator, id, 'fail_collection', (manager, order, actor) =>
      this.collection.recordFailure(manager, [order], failure, { actor }),
    );
  }

  refundOrder(operator: ScopedOperator, id: string, reason: string): Promise<void> {
    return this.changeOrder(operator, id, 'refund', async (manager, order, actor) => {
      await this.orderStatus.cancelOrder(manager, order, actor, reason);
      await this.notifier.notifyResidents(manager, [order], 'order_cancelled');
    });
  }

  reopenOrder(operator: ScopedOperator, id: string, reason: string): Promise<void> {
    return this.changeOrder(operator, id, 'reopen', (manager, order, actor) =>
      this.collection.reopenOrder(manager, order, actor, reason),
    );
  }

  private changeOrder(
    { operatorId, scope }: ScopedOperator,
    id: string,
    action: AuditAction,
    applyChange: (manager: EntityManager, order: OrderEntity, actor: Actor) => Promise<void>,
  ): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, {
        id,
        ...buildScopeCondition(scope),
      });
      await applyChange(manager, order, { type: 'operator', id: operatorId });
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
