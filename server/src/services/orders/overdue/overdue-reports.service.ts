import { addDuration, DAY_MS, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { OverdueReport } from '@holgabun/contracts/orders/orders';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { processInBatches } from '../../../platform/database/batches.ts';
import { ApiError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { JobsService } from '../../../platform/queue/jobs.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { OrderCollectionService } from '../order-collection.service.ts';
import { loadLines } from '../order-lines.ts';
import { OrderStatusService } from '../order-status.service.ts';
import { OrderEntity } from '../order.entity.ts';

/** The period in which a clerk can override a resident's report that the items were taken. */
const TAKEN_CONFIRMATION_PERIOD_MS = 7 * DAY_MS;

function assertOverdue(order: OrderEntity, today: string): void {
  if (!canAmendOrder(order)) {
    throw new InvalidStatusError(`status must be scheduled, received ${order.status}`);
  }
  const date = order.expectedCollectionDate;
  if (today <= date) {
    const message = `collection is expected until ${date}, and today is ${today}`;
    throw new ApiError('MISSED_COLLECTION_TOO_EARLY', message, { params: { date } });
  }
}

/** Accepts the resident's report on an order that has no result after its expected date. */
@Injectable()
export class OverdueReportsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly orderCollection: OrderCollectionService,
    private readonly orderStatus: OrderStatusService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'confirm_taken_orders',
      frequency: 'hourly',
      run: () => this.confirmTakenOrders(),
    });
  }

  /** A report replaces the earlier one, so the resident can correct an answer. */
  saveReport(userId: string, id: string, report: Omit<OverdueReport, 'reportedAt'>): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id, userId });
      const now = this.clock.now();
      assertOverdue(order, getSeoulDate(now));
      await this.photos.attachPhotos(manager, userId, report.photoIds, id);
      await manager.update(OrderEntity, id, {
        overdueReport: { ...report, reportedAt: now.toISOString() },
      });
      if (report.answer !== order.overdueReport?.answer) {
        await this.statusHistory.recordChange(manager, [id], {
          status: `reported_${report.answer}`,
          actor: { type: 'resident', id: userId },
        });
      }
    });
  }

  private confirmTakenOrders(): Promise<void> {
    const cutoff = addDuration(this.clock.now(), -TAKEN_CONFIRMATION_PERIOD_MS);
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const orders = await manager
        .createQueryBuilder(OrderEntity, 'orders')
        .where(`status = 'scheduled' AND "overdueReport" IS NOT NULL`)
        .andWhere(`"overdueReport" ->> 'answer' = 'taken'`)
        .andWhere(`CAST("overdueReport" ->> 'reportedAt' AS timestamptz) <= :cutoff`, { cutoff })
        .limit(batchSize)
        .setLock('pessimistic_write')
        .setOnLocked('skip_locked')
        .getMany();
      await loadLines(manager, orders);
      await this.orderCollection.markCollected(manager, orders, { actor: SYSTEM_ACTOR });
      return orders.length;
    });
  }
}
