import type {
  LineResult,
  VisitOutcome,
  VisitRequest,
  VisitResult,
} from '@holgabun/contracts/collections/visits';
import { type Photo, photoSchema } from '@holgabun/contracts/common/photos';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { InvalidStatusError } from '../../../platform/http/api-error.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { AmendmentsService } from '../../orders/amendments/amendments.service.ts';
import {
  type CollectionReport,
  OrderCollectionService,
  type PreviousOrderState,
} from '../../orders/order-collection.service.ts';
import { buildScopeCondition, type ScopedOperator } from '../../orders/order-scope.ts';
import { OrderStatusService } from '../../orders/order-status.service.ts';
import type { OrderEntity } from '../../orders/order.entity.ts';
import { OrdersService } from '../../orders/orders.service.ts';
import { DiscrepanciesService } from '../discrepancies/discrepancies.service.ts';
import { StopsService } from './stops.service.ts';
import { findRefundedItem, isResultApplicable, resolveVisitInstant } from './visit-plan.ts';
import { VisitEntity } from './visit.entity.ts';

interface Visit {
  id: string;
  operatorId: string;
  visitedAt: Date;
  results: LineResult[];
}

function capturePreviousState(
  order: OrderEntity,
  results: LineResult[],
): PreviousOrderState | null {
  const lines = order.lines
    .filter((line) => results.some((result) => result.lineId === line.id))
    .map(({ id, collectionFailure, sizeCorrection }) => ({
      id,
      collectionFailure,
      sizeCorrection,
    }));
  return lines.length > 0 ? { lines, overdueReport: order.overdueReport } : null;
}

/** Records the results that a crew enters for one order. */
@Injectable()
export class VisitsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly amendments: AmendmentsService,
    private readonly auditLog: AuditLogService,
    private readonly discrepancies: DiscrepanciesService,
    private readonly orderCollection: OrderCollectionService,
    private readonly orders: OrdersService,
    private readonly orderStatus: OrderStatusService,
    private readonly photos: PhotosService,
    private readonly stops: StopsService,
  ) {}

  recordVisit(
    { operatorId, scope }: ScopedOperator,
    orderId: string,
    request: VisitRequest,
  ): Promise<VisitResult> {
    return this.dataSource.transaction(async (manager) => {
      const where = { id: orderId, ...buildScopeCondition(scope) };
      const order = await this.orderStatus.lockOrder(manager, where);
      if (order.status === 'pending_payment' || order.status === 'paid') {
        throw new InvalidStatusError(`order ${orderId} is ${order.status} and not scheduled yet`);
      }
      const earlierVisit = await manager.findOneBy(VisitEntity, { id: request.id });
      if (earlierVisit && earlierVisit.orderId !== orderId) {
        throw new InvalidStatusError(`visit ${request.id} belongs to another order`);
      }
      const now = this.clock.now();
      const visitedAt = resolveVisitInstant(order, new Date(request.visitedAt ?? now), now);
      const visit = { ...request, operatorId, visitedAt };
      const outcome = earlierVisit?.outcome ?? (await this.insertVisit(manager, order, visit));
      return { outcome, stop: await this.stops.getStop(manager, orderId) };
    });
  }

  /** The photo shows the resident's home, so it belongs to their account and is purged with it. */
  async createPhoto(
    scope: DistrictScope,
    orderId: string,
    photoId: string,
    bytes: Buffer,
  ): Promise<Photo> {
    const order = await this.orders.getOrder({ id: orderId, ...buildScopeCondition(scope) });
    return photoSchema.parse(await this.photos.createPhoto(order.userId, photoId, bytes));
  }

  private async insertVisit(
    manager: EntityManager,
    order: OrderEntity,
    visit: Visit,
  ): Promise<VisitOutcome> {
    const visitDate = getSeoulDate(visit.visitedAt);
    const results = visit.results.filter((result) => isResultApplicable(order, result, visitDate));
    const previousState = capturePreviousState(order, results);
    const hasDiscrepancy = await this.reportRefundedItems(manager, order, visit);
    await this.applyResults(manager, order, { ...visit, results });

    const resultOutcome = results.length < visit.results.length ? 'outdated' : 'recorded';
    const outcome = hasDiscrepancy ? 'discrepancy' : resultOutcome;
    await manager.insert(VisitEntity, {
      id: visit.id,
      orderId: order.id,
      operatorId: visit.operatorId,
      outcome,
      previousState,
      orderRevision: order.revision,
      isUndone: false,
      createdAt: this.clock.now(),
    });
    await this.auditLog.recordAction(manager, {
      operatorId: visit.operatorId,
      action: visit.results.some((result) => result.failure) ? 'fail_collection' : 'collect',
      targetType: 'order',
      targetId: order.id,
      details: { reservationNo: order.reservationNo ?? '' },
    });
    return outcome;
  }

  /** Returns whether it opened a discrepancy, which then has the id of the visit. */
  private async reportRefundedItems(
    manager: EntityManager,
    order: OrderEntity,
    { id, results, visitedAt }: Visit,
  ): Promise<boolean> {
    const lineChanges = await this.amendments.listRefundedChanges(manager, order.id);
    const refundedItems = results.flatMap(
      (result) => findRefundedItem(order, result, lineChanges) ?? [],
    );
    const items = await this.discrepancies.selectUnreportedItems(
      manager,
      order,
      refundedItems,
      visitedAt,
    );
    if (items.length > 0) {
      await this.discrepancies.openDiscrepancy(manager, order, {
        id,
        items,
        collectedAt: visitedAt,
      });
    }
    return items.length > 0;
  }

  private async applyResults(
    manager: EntityManager,
    order: OrderEntity,
    { operatorId, visitedAt, results }: Visit,
  ): Promise<void> {
    const report: CollectionReport = {
      actor: { type: 'operator', id: operatorId },
      occurredAt: visitedAt,
    };
    const lineIds = results.filter((result) => !result.failure).map((result) => result.lineId);
    if (lineIds.length > 0) {
      await this.orderCollection.markCollected(manager, [order], { ...report, lineIds });
    }
    const failedLines = results.flatMap(({ lineId, failure }) =>
      failure ? { lineId, failure } : [],
    );
    const photoIds = failedLines.flatMap(({ failure }) => failure.photoIds);
    await this.photos.attachPhotos(manager, order.userId, photoIds, order.id);
    await this.orderCollection.recordLineFailures(manager, order, failedLines, report);
  }
}
