import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { runExclusively } from '../../platform/database/locks.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { ChargesService } from './charges.service.ts';
import { pollGateway } from './gateway-polling.ts';
import { PaymentEntity } from './payment.entity.ts';
import { RefundEntity } from './refund.entity.ts';
import { RefundsService, SEND_REFUND_JOB } from './refunds.service.ts';

const MAX_POLLED_ROW_COUNT = 5000;
const NULLS_FIRST = { direction: 'ASC', nulls: 'FIRST' } as const;

/**
 * The scheduled jobs work from the pending rows, so a result is reached even when the replica
 * that held the request or the queued job was killed.
 */
@Injectable()
export class PaymentsScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly charges: ChargesService,
    private readonly jobs: JobsService,
    private readonly refunds: RefundsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_REFUND_JOB, async ({ refundId }) => {
      await this.refunds.sendRefund(refundId);
    });
    this.jobs.registerScheduledJob({
      name: 'refresh_pending_payments',
      frequency: 'minutely',
      workerPool: 'gateway',
      run: () =>
        runExclusively(this.dataSource, 'payment_polling', () => this.refreshPendingPayments()),
    });
    this.jobs.registerScheduledJob({
      name: 'retry_pending_refunds',
      frequency: 'minutely',
      workerPool: 'gateway',
      run: () =>
        runExclusively(this.dataSource, 'refund_polling', () => this.retryPendingRefunds()),
    });
  }

  private async refreshPendingPayments(): Promise<void> {
    const { manager } = this.dataSource;
    const payments = await manager.find(PaymentEntity, {
      where: { status: 'pending' },
      order: { lastPolledAt: NULLS_FIRST },
      take: MAX_POLLED_ROW_COUNT,
    });
    await pollGateway(payments, async (payment) => {
      await manager.update(PaymentEntity, payment.id, { lastPolledAt: this.clock.now() });
      return this.charges.refreshCharge(payment);
    });
  }

  private async retryPendingRefunds(): Promise<void> {
    const refunds = await this.dataSource.manager.find(RefundEntity, {
      where: { status: 'pending', isRetryStopped: false },
      order: { lastAttemptAt: NULLS_FIRST },
      take: MAX_POLLED_ROW_COUNT,
    });
    await pollGateway(refunds, (refund) => this.refunds.sendRefund(refund.id));
  }
}
