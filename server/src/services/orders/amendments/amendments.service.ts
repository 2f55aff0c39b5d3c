import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addDuration, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { CreateAmendmentRequest } from '@holgabun/contracts/orders/amendments';
import {
  calculateOrderTotal,
  canAmendOrder,
  UNPAID_AMENDMENT_LIFETIME_MS,
} from '@holgabun/contracts/orders/order-rules';
import type { LineChange, OrderAmendment } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, MoreThan, Not } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import type { Actor } from '../../../platform/status-history/status-history.service.ts';
import { OrderDatesService } from '../order-dates.service.ts';
import {
  assertExpectedTotal,
  assertSurchargesHaveBase,
  OrderPricingService,
} from '../order-pricing.service.ts';
import { toAmendment, toOrderLine } from '../order-responses.ts';
import { OrderStatusService } from '../order-status.service.ts';
import { OrderEntity } from '../order.entity.ts';
import { buildAmendedLines, listLineChanges } from './amended-lines.ts';
import { AmendmentApplicationService } from './amendment-application.service.ts';
import { OrderAmendmentEntity } from './order-amendment.entity.ts';

export interface NewAmendment extends CreateAmendmentRequest {
  id: string;
}

export interface LineReduction {
  lineId: string;
  /** The quantity that remains. 0 removes the line. */
  qty: number;
}

function assertAmendable(order: OrderEntity, expectedRevision = order.revision): void {
  if (!canAmendOrder(order)) {
    throw new InvalidStatusError(`status must be paid or scheduled, received ${order.status}`);
  }
  if (expectedRevision !== order.revision) {
    throw new InvalidStatusError(
      `order changed from revision ${expectedRevision} to ${order.revision}`,
    );
  }
}

/** Added items need a new date once the crew has visited or the put-out date has passed. */
function isNewVisitRequired(order: OrderEntity, lineChanges: LineChange[], now: Date): boolean {
  const hasAddition = lineChanges.some((change) => change.qty > change.previousQty);
  const hasResult = order.lines.some((line) => line.collectedAt || line.collectionFailure);
  return hasAddition && (hasResult || order.putOutDate < getSeoulDate(now));
}

/** Prices changes to a paid order. An increase waits for its payment; any other change applies at once. */
@Injectable()
export class AmendmentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly application: AmendmentApplicationService,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly photos: PhotosService,
    private readonly pricing: OrderPricingService,
  ) {}

  async createAmendment(
    userId: string,
    orderId: string,
    request: NewAmendment,
  ): Promise<OrderAmendment> {
    const where = { id: orderId, userId };
    // The revision from before the lock rejects the second of two concurrent requests.
    const expectedRevision =
      request.expectedRevision ??
      (await this.dataSource.manager.findOneBy(OrderEntity, where))?.revision;
    const amendment = await createIdempotentRecord(
      () =>
        this.dataSource.transaction(async (manager) => {
          const order = await this.orderStatus.lockOrder(manager, where);
          const actor: Actor = { type: 'resident', id: userId };
          return this.amendOrder(manager, order, { ...request, expectedRevision }, actor);
        }),
      () => this.dataSource.manager.findOneBy(OrderAmendmentEntity, { id: request.id }),
    );
    return toAmendment(amendment);
  }

  /** The payments module refunds a payment that arrives for a discarded amendment. */
  discardAmendment(userId: string, orderId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id: orderId, userId });
      await this.discardPendingAmendment(manager, order);
    });
  }

  async discardAmendments(
    manager: EntityManager,
    amendments: OrderAmendmentEntity[],
  ): Promise<void> {
    for (const { id } of amendments) {
      await manager.update(OrderAmendmentEntity, id, { paymentDueAt: null });
      await this.photos.detachPhotos(manager, [id]);
    }
  }

  /** `order` is locked. The amendment replaces a pending one, and is not applied if it changes nothing. */
  async amendOrder(
    manager: EntityManager,
    order: OrderEntity,
    request: NewAmendment,
    actor: Actor,
  ): Promise<OrderAmendmentEntity> {
    assertAmendable(order, request.expectedRevision);
    const amendment = await this.buildAmendment(manager, order, request);
    const photoIds = amendment.lines.flatMap((line) => line.photoIds);
    const photoRecordId = amendment.paymentDueAt ? amendment.id : order.id;
    await this.photos.attachPhotos(manager, order.userId, photoIds, photoRecordId);
    await this.discardPendingAmendment(manager, order);
    await manager.insert(OrderAmendmentEntity, amendment);

    const hasChanges =
      amendment.putOutDate !== null ||
      amendment.putOutLocation !== null ||
      !isDeepStrictEqual(amendment.lines, order.lines.map(toOrderLine));
    if (hasChanges && amendment.amountDueKrw === 0) {
      await this.application.applyAmendment(manager, order, amendment, actor);
    }
    return amendment;
  }

  /** Reduces or removes lines of the locked `order` with a refund. Removing the last line cancels it. */
  async reduceLines(
    manager: EntityManager,
    order: OrderEntity,
    reductions: LineReduction[],
    actor: Actor,
  ): Promise<OrderAmendmentEntity> {
    const items = order.lines.map(({ id, feeItemId, qty }) => ({ lineId: id, feeItemId, qty }));
    for (const { lineId, qty } of reductions) {
      const item = items.find((candidate) => candidate.lineId === lineId);
      if (!item) {
        throw new NotFoundError('order line', lineId);
      }
      item.qty = Math.min(item.qty, qty);
    }
    const keptItems = items.filter((item) => item.qty > 0);
    return this.amendOrder(manager, order, { id: randomUUID(), items: keptItems }, actor);
  }

  /** Lists the line changes of every applied amendment that refunded money. */
  async listRefundedChanges(manager: EntityManager, orderId: string): Promise<LineChange[]> {
    const amendments = await manager.findBy(OrderAmendmentEntity, {
      orderId,
      appliedAt: Not(IsNull()),
      refundKrw: MoreThan(0),
    });
    return amendments.flatMap((amendment) => amendment.lineChanges);
  }

  private async buildAmendment(
    manager: EntityManager,
    order: OrderEntity,
    request: NewAmendment,
  ): Promise<OrderAmendmentEntity> {
    const { items, putOutDate = order.putOutDate, putOutLocation = order.putOutLocation } = request;
    const now = this.clock.now();
    const isDateChanged = putOutDate !== order.putOutDate;
    if (isDateChanged) {
      await this.orderDates.assertNewDate(manager, order, putOutDate);
    }

    const currentLines = order.lines.map(toOrderLine);
    const priceList = await this.pricing.loadPriceList(manager, order.districtCode, items);
    const lines = buildAmendedLines(currentLines, items, priceList);
    const lineChanges = listLineChanges(currentLines, lines);
    if (lineChanges.length > 0) {
      assertSurchargesHaveBase(priceList, lines);
    }
    const totalKrw = calculateOrderTotal(lines);
    assertExpectedTotal(totalKrw, request.expectedTotalKrw);

    return {
      id: request.id,
      orderId: order.id,
      baseRevision: order.revision,
      lines,
      lineChanges,
      putOutDate:
        isDateChanged || isNewVisitRequired(order, lineChanges, now)
          ? await this.orderDates.resolvePutOutDate(manager, order, putOutDate)
          : null,
      putOutLocation: putOutLocation === order.putOutLocation ? null : putOutLocation,
      amountDueKrw: Math.max(totalKrw - order.totalKrw, 0),
      refundKrw: Math.max(order.totalKrw - totalKrw, 0),
      paymentDueAt:
        totalKrw > order.totalKrw ? addDuration(now, UNPAID_AMENDMENT_LIFETIME_MS) : null,
      appliedAt: null,
      createdAt: now,
    };
  }

  private async discardPendingAmendment(manager: EntityManager, order: OrderEntity): Promise<void> {
    const where = { orderId: order.id, paymentDueAt: Not(IsNull()) };
    await this.discardAmendments(manager, await manager.findBy(OrderAmendmentEntity, where));
  }
}
