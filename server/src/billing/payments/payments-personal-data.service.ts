import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { lockExpiredPaymentIds } from './payment-queries.ts';
import { PaymentEntity } from './payment.entity.ts';
import { toPayment } from './payment-responses.ts';
import { RefundEntity } from './refund.entity.ts';

/** A purged account's payments stay, apart from the account, for the period that the law requires. */
@Injectable()
export class PaymentsPersonalDataService implements OnModuleInit, PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_payments',
      frequency: 'hourly',
      run: () => this.deleteExpiredPayments(),
    });
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const payments = await manager.findBy(PaymentEntity, { userId });
    const refunds = await manager.findBy(RefundEntity, {
      paymentId: Any(payments.map(({ id }) => id)),
    });
    const refundIds = refunds.map((refund) => refund.id);
    await this.statusHistory.eraseReasons(manager, refundIds);
    await manager.update(PaymentEntity, { userId }, { userId: null });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const payments = await manager.findBy(PaymentEntity, { userId });
    return { payments: payments.map(toPayment) };
  }

  private deleteExpiredPayments(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const paymentIds = await lockExpiredPaymentIds(manager, this.clock.now(), batchSize);
      const refunds = await manager.findBy(RefundEntity, { paymentId: Any(paymentIds) });
      const refundIds = refunds.map((refund) => refund.id);
      await this.statusHistory.deleteChanges(manager, [...paymentIds, ...refundIds]);
      await manager.delete(RefundEntity, { paymentId: Any(paymentIds) });
      await manager.delete(PaymentEntity, { id: Any(paymentIds) });
      return paymentIds.length;
    });
  }
}
