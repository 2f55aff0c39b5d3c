import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { PaymentEntity } from './payment.entity.ts';
import { toPayment } from './payment-responses.ts';
import { RefundEntity } from './refund.entity.ts';

const RETENTION_INTERVAL = '5 years';

/** A purged account's payments stay, apart from the account, for the period that the law requires. */
@Injectable()
export class PaymentsPersonalDataService implements OnModuleInit, PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_payments',
      frequency: 'hourly',
      run: () => this.deleteExpiredPayments(),
    });
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(PaymentEntity, { userId }, { userId: null });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const payments = await manager.findBy(PaymentEntity, { userId });
    return { payments: payments.map(toPayment) };
  }

  /** The period runs from the payment or its latest refund. Money that is still owed keeps its record. */
  private deleteExpiredPayments(): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const payments = await queryRows<Pick<PaymentEntity, 'id'>>(
        manager,
        `SELECT id FROM payments
         WHERE "userId" IS NULL AND "createdAt" <= $1::timestamptz - $2::interval
           AND status <> 'pending' AND "refundedKrw" = "refundRequestedKrw"
           AND NOT EXISTS (
             SELECT 1 FROM refunds
             WHERE "paymentId" = payments.id AND "lastAttemptAt" > $1::timestamptz - $2::interval
           )
         LIMIT $3 FOR UPDATE SKIP LOCKED`,
        [this.clock.now(), RETENTION_INTERVAL, batchSize],
      );
      const paymentIds = payments.map((payment) => payment.id);
      await manager.delete(RefundEntity, { paymentId: Any(paymentIds) });
      await manager.delete(PaymentEntity, { id: Any(paymentIds) });
      return paymentIds.length;
    });
  }
}
