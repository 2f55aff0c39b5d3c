import type { Stop } from '@holgabun/contracts/collections/stops';
import { VISIT_UNDO_PERIOD_MS } from '@holgabun/contracts/collections/visits';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import type { Actor } from '../../../platform/status-history/status-history.service.ts';
import { OrderCollectionService } from '../../orders/order-collection.service.ts';
import { buildScopeCondition, type ScopedOperator } from '../../orders/order-scope.ts';
import { OrderStatusService } from '../../orders/order-status.service.ts';
import type { OrderEntity } from '../../orders/order.entity.ts';
import { DiscrepanciesService } from '../discrepancies/discrepancies.service.ts';
import { StopsService } from './stops.service.ts';
import { VisitEntity } from './visit.entity.ts';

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
    private readonly orderCollection: OrderCollectionService,
    private readonly orderStatus: OrderStatusService,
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
      await this.orderCollection.restoreResults(manager, order, visit.previousState, actor);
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
}
