import { Injectable, type OnModuleInit } from '@nestjs/common';
import pMap from 'p-map';
import { DataSource } from 'typeorm';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { ChargesService } from './charges.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { RefundEntity } from './refund.entity.ts';
import { RefundsService, SEND_REFUND_JOB } from './refunds.service.ts';

// An error in one row must not stop the processing of the others.
const GATEWAY_CALL_OPTIONS = { concurrency: 4, stopOnError: false };

/**
 * The scheduled jobs work from the pending rows, so a result is reached even when the replica
 * that held the request or the queued job was killed.
 */
@Injectable()
export class PaymentsScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly charges: ChargesService,
    private readonly jobs: JobsService,
    private readonly refunds: RefundsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_REFUND_JOB, ({ refundId }) =>
      this.refunds.sendRefund(refundId),
    );
    this.jobs.registerScheduledJob({
      name: 'refresh_pending_payments',
      frequency: 'minutely',
      run: () => this.refreshPendingPayments(),
    });
    this.jobs.registerScheduledJob({
      name: 'retry_pending_refunds',
      frequency: 'minutely',
      run: () => this.retryPendingRefunds(),
    });
  }

  private async refreshPendingPayments(): Promise<void> {
    const payments = await this.dataSource.manager.findBy(PaymentEntity, { status: 'pending' });
    await pMap(payments, (payment) => this.charges.refreshCharge(payment), GATEWAY_CALL_OPTIONS);
  }

  private async retryPendingRefunds(): Promise<void> {
    const refunds = await this.dataSource.manager.findBy(RefundEntity, { status: 'pending' });
    await pMap(refunds, (refund) => this.refunds.sendRefund(refund.id), GATEWAY_CALL_OPTIONS);
  }
}
