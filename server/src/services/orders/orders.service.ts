import { getSchedulingInstant } from '@holgabun/contracts/orders/order-rules';
import {
  canRescheduleOrder,
  type Order,
  type OrderDetail,
} from '@holgabun/contracts/orders/orders';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { buildColumnsSql, prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { buildDeadlineChange } from '../../platform/status-history/deadline-change.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import {
  buildNotExpiredSql,
  getUnpaidCutoff,
  isDueForScheduling,
  isOrderExpired,
} from './order-deadlines.ts';
import { toOrder } from './order-responses.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';
import { assertPutOutDate } from './put-out-date.ts';

/** What a resident does with their existing orders. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly orderStatus: OrderStatusService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listOrders(userId: string, { cursor, limit }: PageQuery): Promise<Page<Order>> {
    const now = this.clock.now();
    const { manager } = this.dataSource;
    const rows = await queryRows<OrderEntity>(
      manager,
      prepareStatement(`SELECT ${buildColumnsSql(manager, OrderEntity)} FROM orders
       WHERE "userId" = $1 AND ${buildNotExpiredSql('$2')}
         AND ("createdAt", id) < ($3, $4)
       ORDER BY "createdAt" DESC, id DESC LIMIT $5`),
      [userId, getUnpaidCutoff(now), ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    return mapPage(toNewestFirstPage(rows, limit), (order) => toOrder(order, now));
  }

  /** An operator's request has no `userId`. */
  async getOrder(where: { id: string; userId?: string }): Promise<OrderDetail> {
    const { manager } = this.dataSource;
    const order = await manager.findOneBy(OrderEntity, where);
    if (!order || isOrderExpired(order, this.clock.now())) {
      throw new NotFoundError('order', where.id);
    }
    return this.buildDetail(manager, order);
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
      if (!canRescheduleOrder(order)) {
        throw new InvalidStatusError(
          `putOutDate can change only before scheduling or after a failed collection; status is ${order.status}`,
        );
      }
      assertPutOutDate(putOutDate, this.clock.now());

      const changes = { putOutDate, collectionFailure: null };
      const movedOrder = { ...order, ...changes };
      await manager.update(OrderEntity, id, changes);
      await this.statusHistory.recordChange(manager, [id], {
        status: 'rescheduled',
        actor: { type: 'resident', id: userId },
      });
      await this.orderStatus.scheduleIfDue(manager, movedOrder);
      return this.buildDetail(manager, movedOrder);
    });
  }

  deleteUnpaidOrder(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id, userId });
      await this.orderStatus.deleteUnpaidOrder(manager, order);
    });
  }

  private async buildDetail(manager: EntityManager, order: OrderEntity): Promise<OrderDetail> {
    const now = this.clock.now();
    const history = await this.statusHistory.listChanges(manager, order.id);
    const isSchedulingRecorded = history.some((change) => change.status === 'scheduled');
    if (isDueForScheduling(order, now) && !isSchedulingRecorded) {
      history.push(buildDeadlineChange('scheduled', getSchedulingInstant(order.putOutDate)));
    }
    const photos = await this.photos.findPhotos(manager, [
      ...new Set(order.items.flatMap((line) => line.photoIds)),
    ]);
    return { ...toOrder(order, now), history, photos };
  }
}
