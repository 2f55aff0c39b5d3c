import { getSchedulingInstant } from '@holgabun/contracts/orders/order-rules';
import { type Order, type OrderDetail } from '@holgabun/contracts/orders/orders';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { PaymentsService } from '../../billing/payments/payments.service.ts';
import { Clock } from '../../platform/clock.ts';
import { mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { buildDeadlineChange } from '../../platform/status-history/deadline-change.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import { OrderDatesService } from './order-dates.service.ts';
import { isAmendmentPayable, isDueForScheduling, isOrderExpired } from './order-deadlines.ts';
import { listOrderPhotoIds, loadLines } from './order-lines.ts';
import { listUserOrders } from './order-list-queries.ts';
import { toAmendment, toOrder } from './order-responses.ts';
import { type OrderSelector, OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';

/** Reads orders, and runs a resident's changes to one in a transaction. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly payments: PaymentsService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listOrders(userId: string, query: PageQuery): Promise<Page<Order>> {
    const now = this.clock.now();
    const page = await listUserOrders(this.dataSource.manager, userId, query, now);
    return mapPage(page, (order) => toOrder(order, now));
  }

  async listOrderIds(manager: EntityManager, userId: string): Promise<string[]> {
    const orders = await manager.find(OrderEntity, { select: { id: true }, where: { userId } });
    return orders.map((order) => order.id);
  }

  /** Reads one snapshot, so that a concurrent amendment or payment shows in every field or in none. */
  getOrder(where: OrderSelector): Promise<OrderDetail> {
    return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
      const order = await manager.findOneBy(OrderEntity, where);
      if (!order || isOrderExpired(order, this.clock.now())) {
        throw new NotFoundError('order', where.id);
      }
      await loadLines(manager, [order]);
      return this.buildDetail(manager, order);
    });
  }

  cancelOrder(userId: string, id: string): Promise<OrderDetail> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id, userId });
      await this.orderStatus.cancelOrder(manager, order, { type: 'resident', id: userId });
      return this.buildDetail(manager, order);
    });
  }

  rescheduleOrder(userId: string, id: string, putOutDate: string): Promise<OrderDetail> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id, userId });
      await this.orderDates.rescheduleOrder(manager, order, putOutDate, {
        type: 'resident',
        id: userId,
      });
      return this.buildDetail(manager, order);
    });
  }

  deleteUnpaidOrder(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id, userId });
      await this.orderStatus.deleteUnpaidOrders(manager, [order]);
    });
  }

  private async buildDetail(manager: EntityManager, order: OrderEntity): Promise<OrderDetail> {
    const now = this.clock.now();
    const history = await this.statusHistory.listChanges(manager, order.id);
    const isSchedulingRecorded = history.some((change) => change.status === 'scheduled');
    if (isDueForScheduling(order, now) && !isSchedulingRecorded) {
      history.push(buildDeadlineChange('scheduled', getSchedulingInstant(order.putOutDate)));
    }
    const photos = await this.photos.findPhotos(manager, listOrderPhotoIds(order));
    const amendments = await manager.find(OrderAmendmentEntity, {
      where: [
        { orderId: order.id, appliedAt: Not(IsNull()) },
        { orderId: order.id, paymentDueAt: Not(IsNull()) },
      ],
      order: { baseRevision: 'ASC' },
    });
    const pendingAmendment = amendments.find((amendment) =>
      isAmendmentPayable(amendment, order, now),
    );
    return {
      ...toOrder(order, now),
      history,
      photos,
      amendments: amendments.filter((amendment) => amendment.appliedAt).map(toAmendment),
      pendingAmendment: pendingAmendment ? toAmendment(pendingAmendment) : null,
      pendingPayment: await this.payments.findPendingPayment(manager, order.id),
      transactions: await this.payments.listTransactions(manager, order.id),
    };
  }
}
