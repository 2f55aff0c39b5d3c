import { randomUUID } from 'node:crypto';
import { calculateOrderTotal, isOrderCancelled } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { DiscrepanciesService } from '../../services/collections/discrepancies/discrepancies.service.ts';
import {
  AmendmentsService,
  type LineReduction,
} from '../../services/orders/amendments/amendments.service.ts';
import { OrderCollectionService } from '../../services/orders/order-collection.service.ts';
import { toPricedItem } from '../../services/orders/order-responses.ts';
import type { OrderEntity } from '../../services/orders/order.entity.ts';
import type { PlanItemEntity } from './disposal-plan.entity.ts';
import { listReductions, matchOrderLines } from './line-matching.ts';
import { findRecord, isItemGone, listItemLines, type PlanState } from './plan-state.ts';

/** A pickup counts from its first confirmation, although it completes up to 48 hours later. */
function isPickedUpBefore(state: PlanState, item: PlanItemEntity, instant: Date): boolean {
  const { status, pickupMarkedAt } = findRecord(state, item.recordId) ?? {};
  return status === 'picked_up' && Boolean(pickupMarkedAt && pickupMarkedAt <= instant);
}

function isRefundDue(state: PlanState, item: PlanItemEntity): boolean {
  const lines = listItemLines(state, item);
  const collectionInstants = lines.flatMap((line) => line.collectedAt ?? []);
  return collectionInstants.length > 0
    ? collectionInstants.every((collectedAt) => isPickedUpBefore(state, item, collectedAt))
    : lines.length > 0 && isItemGone(state, item);
}

@Injectable()
export class PlanRefundsService {
  constructor(
    private readonly amendments: AmendmentsService,
    private readonly discrepancies: DiscrepanciesService,
    private readonly orderCollection: OrderCollectionService,
  ) {}

  /** Removes the lines of the items that were gone before the crew's visit, in one amendment. */
  async refundGoneItems(manager: EntityManager, state: PlanState): Promise<void> {
    const { order } = state;
    const goneItems = state.items.filter((item) => isRefundDue(state, item));
    if (!order || isOrderCancelled(order) || goneItems.length === 0) {
      return;
    }
    const goneLines = goneItems.flatMap((item) => item.stickerLines);
    await this.reduceLines(manager, order, listReductions(order.lines, goneLines));
    for (const item of goneItems) {
      item.refundKrw = calculateOrderTotal(item.stickerLines);
    }
    matchOrderLines(state);
  }

  /**
   * A crew can mark a whole order collected, including an item that was not there. Such a line is
   * reopened for its refund, and an operator decides whether the district is owed its fee.
   */
  private async reduceLines(
    manager: EntityManager,
    order: OrderEntity,
    reductions: LineReduction[],
  ): Promise<void> {
    const keptQtyByLineId = new Map(reductions.map(({ lineId, qty }) => [lineId, qty]));
    const collectedLines = order.lines.filter(
      (line) => line.collectedAt && keptQtyByLineId.has(line.id),
    );
    const collectedAt = collectedLines[0]?.collectedAt;
    if (!collectedAt) {
      await this.amendments.reduceLines(manager, order, reductions, SYSTEM_ACTOR);
      return;
    }
    const refundedItems = collectedLines.map((line) => ({
      ...toPricedItem(line),
      lineId: line.id,
      qty: line.qty - (keptQtyByLineId.get(line.id) ?? 0),
    }));
    const keptLineIds = collectedLines.map(({ id }) => id).filter((id) => keptQtyByLineId.get(id));
    // The resident of a collected order has already received `order_collected`.
    const skipsNotification = order.status === 'collected';

    await this.orderCollection.reopenLines(manager, order, collectedLines, SYSTEM_ACTOR);
    await this.amendments.reduceLines(manager, order, reductions, SYSTEM_ACTOR);
    if (keptLineIds.length > 0) {
      const report = { actor: SYSTEM_ACTOR, occurredAt: collectedAt, lineIds: keptLineIds };
      await this.orderCollection.markCollected(manager, [order], report, { skipsNotification });
    }
    const items = await this.discrepancies.selectUnreportedItems(
      manager,
      order,
      refundedItems,
      collectedAt,
    );
    if (items.length > 0) {
      const discrepancy = { id: randomUUID(), items, collectedAt };
      await this.discrepancies.openDiscrepancy(manager, order, discrepancy);
    }
  }
}
