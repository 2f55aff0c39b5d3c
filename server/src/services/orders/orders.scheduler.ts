import { getLatestScheduledDate } from '@holgabun/contracts/orders/order-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { AmendmentsService } from './amendments/amendments.service.ts';
import { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import { getUnpaidCutoff } from './order-deadlines.ts';
import { loadLines } from './order-lines.ts';
import { OrderNotifier } from './order-notifier.service.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';

const SKIP_LOCKED = { mode: 'pessimistic_write', onLocked: 'skip_locked' } as const;
// A whole day's orders become due at 18:00, and a batch mostly waits for the database.
const SCHEDULING_CONCURRENCY = 3;

@Injectable()
export class OrdersScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly amendments: AmendmentsService,
    private readonly notifier: OrderNotifier,
    private readonly orderStatus: OrderStatusService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'schedule_due_orders',
      frequency: 'minutely',
      run: () => this.scheduleDueOrders(),
    });
    this.jobs.registerScheduledJob({
      name: 'delete_unpaid_orders',
      frequency: 'minutely',
      run: () => this.deleteUnpaidOrders(),
    });
    this.jobs.registerScheduledJob({
      name: 'discard_unpaid_amendments',
      frequency: 'hourly',
      run: () => this.discardUnpaidAmendments(),
    });
  }

  private discardUnpaidAmendments(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const amendments = await manager.find(OrderAmendmentEntity, {
        where: { paymentDueAt: LessThanOrEqual(this.clock.now()) },
        take: batchSize,
        lock: SKIP_LOCKED,
      });
      await this.amendments.discardAmendments(manager, amendments);
      return amendments.length;
    });
  }

  private async scheduleDueOrders(): Promise<void> {
    await Promise.all(
      Array.from({ length: SCHEDULING_CONCURRENCY }, () => this.scheduleDueBatches()),
    );
  }

  private scheduleDueBatches(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const orders = await manager.find(OrderEntity, {
        where: {
          status: 'paid',
          putOutDate: LessThanOrEqual(getLatestScheduledDate(this.clock.now())),
        },
        order: { putOutDate: 'ASC' },
        take: batchSize,
        lock: SKIP_LOCKED,
      });
      await loadLines(manager, orders);
      await this.orderStatus.scheduleAtDeadline(manager, orders);
      await this.notifier.notifyResidents(manager, orders, 'order_scheduled');
      return orders.length;
    });
  }

  private deleteUnpaidOrders(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const orders = await manager.find(OrderEntity, {
        where: {
          status: 'pending_payment',
          createdAt: LessThanOrEqual(getUnpaidCutoff(this.clock.now())),
        },
        take: batchSize,
        lock: SKIP_LOCKED,
      });
      await this.orderStatus.deleteUnpaidOrders(manager, orders);
      return orders.length;
    });
  }
}
