import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { canReopenOrder } from '@holgabun/contracts/orders/order-rules';
import type {
  CollectionFailure,
  OrderLine,
  OverdueReport,
} from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { incrementRevision, listUncollectedLines, setCollectionState } from './order-lines.ts';
import { OrderNotifier } from './order-notifier.service.ts';
import { OrderPricingService, priceItem, type RequestedItem } from './order-pricing.service.ts';
import { ORDER_LIFECYCLE, OrderEntity, type OrderLineEntity } from './order.entity.ts';

export interface CollectionReport {
  actor: Actor;
  /** The time of the crew's visit. Defaults to now. */
  occurredAt?: Date;
  /** Defaults to every line that is not collected. */
  lineIds?: string[];
}

export interface FailedLine {
  lineId: string;
  failure: CollectionFailure & {
    /** The fee item that the crew found. It prefills the resident's amendment. */
    correctItem?: RequestedItem;
  };
}

export interface PreviousOrderState {
  lines: Pick<OrderLine, 'id' | 'collectionFailure' | 'sizeCorrection'>[];
  overdueReport: OverdueReport | null;
}

/** Any result answers the resident's report. */
async function clearOverdueReports(manager: EntityManager, orders: OrderEntity[]): Promise<void> {
  for (const order of orders.filter(({ overdueReport }) => overdueReport)) {
    await manager.update(OrderEntity, order.id, { overdueReport: null });
    order.overdueReport = null;
  }
}

/** Throws unless every order is scheduled and each of `lineIds` is one of their uncollected lines. */
function selectReportedLines(orders: OrderEntity[], lineIds?: string[]): OrderLineEntity[] {
  orders.forEach((order) => assertStatus(order.status, 'scheduled'));
  if (!lineIds) {
    return orders.flatMap(listUncollectedLines);
  }
  const linesById = new Map(orders.flatMap((order) => order.lines).map((line) => [line.id, line]));
  return lineIds.map((lineId) => {
    const line = linesById.get(lineId);
    if (!line) {
      throw new NotFoundError('order line', lineId);
    }
    if (line.collectedAt) {
      throw new ApiError('ORDER_LINE_COLLECTED', `order line ${lineId} is already collected`);
    }
    return line;
  });
}

/** Records collection results on locked orders. */
@Injectable()
export class OrderCollectionService {
  constructor(
    private readonly clock: Clock,
    private readonly notifier: OrderNotifier,
    private readonly pricing: OrderPricingService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** An order becomes collected with its last line. */
  async markCollected(
    manager: EntityManager,
    orders: OrderEntity[],
    { actor, occurredAt = this.clock.now(), lineIds }: CollectionReport,
    { skipsNotification = false }: { skipsNotification?: boolean } = {},
  ): Promise<void> {
    await setCollectionState(manager, selectReportedLines(orders, lineIds), {
      collectedAt: occurredAt,
    });
    await clearOverdueReports(manager, orders);
    await incrementRevision(manager, orders);

    const collectedOrders = orders.filter((order) => listUncollectedLines(order).length === 0);
    await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, collectedOrders, {
      status: 'collected',
      actor,
      occurredAt,
    });
    if (!skipsNotification) {
      await this.notifier.notifyResidents(manager, collectedOrders, 'order_collected');
    }
  }

  /** The orders stay scheduled. */
  async recordFailure(
    manager: EntityManager,
    orders: OrderEntity[],
    collectionFailure: CollectionFailure,
    report: CollectionReport,
  ): Promise<void> {
    await setCollectionState(manager, selectReportedLines(orders, report.lineIds), {
      collectionFailure,
    });
    await this.recordFailedVisit(manager, orders, collectionFailure, report);
    await this.notifier.notifyResidents(manager, orders, 'order_collection_failed', {
      reason: collectionFailure.reason,
    });
  }

  /** Gives each line its own reason. The resident receives one timeline row and one notification. */
  async recordLineFailures(
    manager: EntityManager,
    order: OrderEntity,
    failedLines: FailedLine[],
    report: Omit<CollectionReport, 'lineIds'>,
  ): Promise<void> {
    const firstFailure = failedLines[0]?.failure;
    if (!firstFailure) {
      return;
    }
    const correctItems = failedLines.flatMap(({ failure }) => failure.correctItem ?? []);
    const priceList = await this.pricing.loadPriceList(manager, order.districtCode, correctItems);
    for (const [index, { lineId, failure }] of failedLines.entries()) {
      const { correctItem, ...collectionFailure } = failure;
      // A fee import can remove the row while the result waits on the crew's phone.
      const isPriced = correctItem && priceList.has(correctItem.feeItemId);
      await setCollectionState(manager, selectReportedLines([order], [lineId]), {
        collectionFailure,
        sizeCorrection: isPriced ? priceItem(priceList, correctItem, index) : null,
      });
    }
    await this.recordFailedVisit(manager, [order], firstFailure, report);
    const hasCorrection = order.lines.some((line) => line.sizeCorrection);
    await this.notifier.notifyResidents(
      manager,
      [order],
      hasCorrection ? 'order_size_corrected' : 'order_collection_failed',
      { reason: firstFailure.reason },
    );
  }

  /**
   * Reverses the collection of every collected line. After the put-out date
   * the lines count as failed, which lets the resident choose a new date.
   */
  async reopenOrder(
    manager: EntityManager,
    order: OrderEntity,
    actor: Actor,
    reason: string,
  ): Promise<void> {
    const lines = order.lines.filter((line) => line.collectedAt);
    if (!canReopenOrder(order.status, lines)) {
      throw new InvalidStatusError(
        `order ${order.id} is ${order.status} with ${lines.length} collected lines, and cannot be reopened`,
      );
    }
    const hasDatePassed = order.putOutDate < getSeoulDate(this.clock.now());
    await setCollectionState(manager, lines, {
      collectionFailure: hasDatePassed ? { reason: 'other', note: '' } : null,
    });
    await incrementRevision(manager, [order]);
    await this.statusHistory.recordChange(manager, [order.id], {
      status: 'reopened',
      actor,
      reason,
    });
    if (order.status === 'collected') {
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
        status: 'scheduled',
        actor,
      });
    }
    await this.notifier.notifyResidents(manager, [order], 'order_reopened');
  }

  /** Reverses results that a crew entered by mistake. */
  async restoreResults(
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
    await this.recordUndoneResult(manager, order, actor);
    await this.notifier.notifyResidents(manager, [order], 'order_reopened');
  }

  /** Reverses the collection of `lines` without a notification, for a caller that then refunds them. */
  async reopenLines(
    manager: EntityManager,
    order: OrderEntity,
    lines: OrderLineEntity[],
    actor: Actor,
  ): Promise<void> {
    await setCollectionState(manager, lines, { collectedAt: null });
    await this.recordUndoneResult(manager, order, actor);
  }

  private async recordUndoneResult(
    manager: EntityManager,
    order: OrderEntity,
    actor: Actor,
  ): Promise<void> {
    await incrementRevision(manager, [order]);
    await this.statusHistory.recordChange(manager, [order.id], { status: 'result_undone', actor });
    if (order.status === 'collected') {
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
        status: 'scheduled',
        actor,
      });
    }
  }

  /** The reason of the timeline row is the `CollectionFailureReason`. */
  private async recordFailedVisit(
    manager: EntityManager,
    orders: OrderEntity[],
    { reason }: CollectionFailure,
    { actor, occurredAt }: CollectionReport,
  ): Promise<void> {
    await incrementRevision(manager, orders);
    await clearOverdueReports(manager, orders);
    const orderIds = orders.map((order) => order.id);
    await this.statusHistory.recordChange(manager, orderIds, {
      status: 'collection_failed',
      actor,
      reason,
      occurredAt,
    });
  }
}
