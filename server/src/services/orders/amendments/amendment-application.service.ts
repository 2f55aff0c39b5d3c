import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { type EntityManager, In, Not } from 'typeorm';
import { RefundsService } from '../../../billing/payments/refunds.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { OrderDatesService } from '../order-dates.service.ts';
import { listOrderPhotoIds, listUncollectedLines, toLineEntities } from '../order-lines.ts';
import { OrderNotifier } from '../order-notifier.service.ts';
import { OrderStatusService } from '../order-status.service.ts';
import { ORDER_LIFECYCLE, OrderEntity, OrderLineEntity } from '../order.entity.ts';
import { OrderAmendmentEntity } from './order-amendment.entity.ts';

@Injectable()
export class AmendmentApplicationService {
  constructor(
    private readonly clock: Clock,
    private readonly notifier: OrderNotifier,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly photos: PhotosService,
    private readonly refunds: RefundsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** `order` is locked and at the amendment's `baseRevision`. Both entities receive the new values. */
  async applyAmendment(
    manager: EntityManager,
    order: OrderEntity,
    amendment: OrderAmendmentEntity,
    actor: Actor,
  ): Promise<void> {
    await this.markApplied(manager, order, amendment);
    await this.statusHistory.recordChange(manager, [order.id], { status: 'amended', actor });
    // A cancelled order keeps its lines, as the record of what was refunded.
    if (amendment.lines.length === 0) {
      await this.orderStatus.cancelOrder(manager, order, actor);
      return;
    }

    await this.updateOrder(manager, order, amendment);
    if (amendment.putOutDate) {
      await this.orderDates.setPutOutDate(manager, order, amendment.putOutDate);
    }
    if (listUncollectedLines(order).length === 0) {
      await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
        status: 'collected',
        actor: SYSTEM_ACTOR,
      });
    }
    if (amendment.refundKrw > 0) {
      await this.refunds.requestRecordRefund(manager, {
        recordId: order.id,
        cause: 'amendment',
        amountKrw: amendment.refundKrw,
      });
    }
    await this.notifyResident(manager, order, amendment);
  }

  private async markApplied(
    manager: EntityManager,
    order: OrderEntity,
    amendment: OrderAmendmentEntity,
  ): Promise<void> {
    // An amendment for tomorrow can be created before midnight and paid after it.
    const putOutDate =
      amendment.putOutDate &&
      (await this.orderDates.resolvePutOutDate(manager, order, amendment.putOutDate));
    const fields = { putOutDate, paymentDueAt: null, appliedAt: this.clock.now() };
    await manager.update(OrderAmendmentEntity, amendment.id, fields);
    Object.assign(amendment, fields);
  }

  private async updateOrder(
    manager: EntityManager,
    order: OrderEntity,
    amendment: OrderAmendmentEntity,
  ): Promise<void> {
    const lines = toLineEntities(order.id, amendment.lines);
    const lineIds = lines.map((line) => line.id);
    await manager.delete(OrderLineEntity, { orderId: order.id, id: Not(In(lineIds)) });
    await manager.upsert(OrderLineEntity, lines, ['id']);

    const photoIds = listOrderPhotoIds({ lines, overdueReport: order.overdueReport });
    await this.photos.detachPhotos(manager, [order.id, amendment.id]);
    await this.photos.attachPhotos(manager, order.userId, photoIds, order.id);

    const fields = {
      totalKrw: calculateOrderTotal(lines),
      putOutLocation: amendment.putOutLocation ?? order.putOutLocation,
      revision: order.revision + 1,
    };
    await manager.update(OrderEntity, order.id, fields);
    Object.assign(order, fields, { lines });
  }

  private notifyResident(
    manager: EntityManager,
    order: OrderEntity,
    { amountDueKrw, refundKrw }: OrderAmendmentEntity,
  ): Promise<void> {
    if (amountDueKrw > 0) {
      return this.notifier.notifyResidents(manager, [order], 'order_increased', {
        amountKrw: amountDueKrw,
      });
    }
    if (refundKrw > 0) {
      return this.notifier.notifyResidents(manager, [order], 'order_reduced', {
        amountKrw: refundKrw,
      });
    }
    return this.notifier.notifyResidents(manager, [order], 'order_amended');
  }
}
