import { getLatestScheduledDate } from '@holgabun/contracts/orders/order-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { getUnpaidCutoff } from './order-deadlines.ts';
import { OrderStatusService } from './order-status.service.ts';
import type { OrderEntity } from './order.entity.ts';

@Injectable()
export class OrdersScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly orderStatus: OrderStatusService,
    private readonly statusHistory: StatusHistoryService,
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
  }

  private scheduleDueOrders(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const orders = await queryRows<OrderEntity>(
        manager,
        `SELECT * FROM orders WHERE status = 'paid' AND "putOutDate" <= $1
         ORDER BY "putOutDate" LIMIT $2 FOR UPDATE SKIP LOCKED`,
        [getLatestScheduledDate(this.clock.now()), batchSize],
      );
      await this.orderStatus.scheduleAtDeadline(manager, orders);
      await this.orderStatus.notifyResidents(manager, orders, 'order_scheduled');
      return orders.length;
    });
  }

  private deleteUnpaidOrders(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const orders = await queryRows<Pick<OrderEntity, 'id'>>(
        manager,
        `DELETE FROM orders WHERE id IN (
           SELECT id FROM orders WHERE status = 'pending_payment' AND "createdAt" <= $1
           LIMIT $2 FOR UPDATE SKIP LOCKED
         ) RETURNING id`,
        [getUnpaidCutoff(this.clock.now()), batchSize],
      );
      await this.statusHistory.deleteChanges(
        manager,
        orders.map((order) => order.id),
      );
      return orders.length;
    });
  }
}
