import type { Stop } from '@holgabun/contracts/collections/stops';
import { VISIT_UNDO_PERIOD_MS } from '@holgabun/contracts/collections/visits';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { incrementRevision, setCollectionState } from '../../orders/order-lines.ts';
import { OrderNotifier } from '../../orders/order-notifier.service.ts';
import { buildScopeCondition, type ScopedOperator } from '../../orders/order-scope.ts';
import { OrderStatusService } from '../../orders/order-status.service.ts';
import { ORDER_LIFECYCLE, OrderEntity } from '../../orders/order.entity.ts';
import { DiscrepanciesService } from '../discrepancies/discrepancies.service.ts';
import { StopsService } from './stops.service.ts';
import { type PreviousOrderState, VisitEntity } from './visit.entity.ts';

function assertOrderUnchanged(order: OrderEntity, visit: VisitEntity): void {
  if (isOrderCancelled(order) || order.revision !== visit.orderRevision) {
    throw new InvalidStatusError(`order ${order.id} has changed since visit ${visit.id}`);
  }
}

@Injectable()
export class VisitUndoService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly discrepancies: DiscrepanciesService,
    private readonly notifier: OrderNotifier,
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
    private readonly stops: StopsService,
  ) {}

  /** Reverses one of the operator's own visits. A repeat changes nothing. */
  undoVisit(
    { operatorId, scope }: ScopedOperator,
    orderId: string,
    visitId: string,
  ): Promise<Stop> {
    return this.dataSource.transaction(async (manager) => {
      const where = { id: orderId, ...buildScopeCondition(scope) };
      const order = await this.orderStatus.lockOrder(manager, where);
      const visit = await manager.findOneBy(VisitEntity, { id: visitId, orderId, operatorId });
      if (!visit) {
        throw new NotFoundError('visit', visitId);
      }
      if (!visit.isUndone) {
        await this.reverseVisit(manager, order, visit);
      }
      return this.stops.getStop(manager, orderId);
    });
  }

  private async reverseVisit(
    manager: EntityManager,
    order: OrderEntity,
    visit: VisitEntity,
  ): Promise<void> {
    const deadline = addDuration(visit.createdAt, VISIT_UNDO_PERIOD_MS);
    if (this.clock.now() > deadline) {
      throw new InvalidStatusError(
        `visit ${visit.id} could be undone until ${deadline.toISOString()}`,
      );
    }
    if (visit.outcome === 'discrepancy') {
      await this.discrepancies.deleteOpenDiscrepancy(manager, visit.id);
    }
    if (visit.previousState) {
      assertOrderUnchanged(order, visit);
      const actor: Actor = { type: 'operator', id: visit.operatorId };
      await this.restoreOrder(manager, order, visit.previousState, actor);
    }
    await manager.update(VisitEntity, visit.id, { isUndone: true });
    await this.auditLog.recordAction(manager, {
      operatorId: visit.operatorId,
      action: 'reopen',
      targetType: 'order',
      targetId: order.id,
      details: { reservationNo: order.reservationNo ?? '' },
    });
  }

  private async restoreOrder(
    manager: EntityManager,
    order: OrderEntity,
    { lines, overdueReport }: PreviousOrderState,
    actor: Actor,
  ): Promise<void> {
    for (const { id, ...state } of lines) {
      const restoredLines = order.lines.filter((line) => line.id === id);
      await setCollectionState(manager, restoredLines, state);
    }
    await manager.update(OrderEntity, order.id, { overdueReport });
    await incrementRevision(manager, [order]);
    await this.statusHistory.recordChange(manager, [order.id], { status: 'result_undone', actor });
    if (order.status === 'collected') {
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
        status: 'scheduled',
        actor,
      });
    }
    await this.notifier.notifyResidents(manager, [order], 'order_reopened');
  }
}
