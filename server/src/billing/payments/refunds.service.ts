import { randomUUID } from 'node:crypto';
import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorRefundQuery,
  Refund,
  RefundCause,
} from '@holgabun/contracts/billing/payments';
import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { formatSmsAmount } from '../../messaging/sms/sms-text.ts';
import { SmsService } from '../../messaging/sms/sms.service.ts';
import { PayableRegistry } from './payable-registry.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { PaymentGateway } from './payment-gateway.ts';
import { toRefund } from './payment-responses.ts';
import { RefundEntity } from './refund.entity.ts';

export const SEND_REFUND_JOB = {
  name: 'send_refund',
  payloadSchema: z.object({ refundId: z.string() }),
};

export interface NewRefund {
  paymentId: string;
  cause: RefundCause;
  /** Defaults to the whole amount that no earlier refund covers. */
  amountKrw?: number;
}

@Injectable()
export class RefundsService {
  private readonly logger = new Logger(RefundsService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly gateway: PaymentGateway,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly payables: PayableRegistry,
    private readonly sms: SmsService,
  ) {}

  /** Records the refund and queues the gateway call. The caller holds the lock on the paid record. */
  async requestRefund(manager: EntityManager, request: NewRefund): Promise<void> {
    const { paymentId, cause } = request;
    const payment = await manager.findOneOrFail(PaymentEntity, {
      where: { id: paymentId },
      lock: { mode: 'for_no_key_update' },
    });
    if (payment.status === 'pending' || payment.status === 'failed') {
      throw new InvalidStatusError(
        `payment ${paymentId} is ${payment.status} and cannot be refunded`,
      );
    }
    const refundableKrw = payment.amountKrw - payment.refundRequestedKrw;
    const amountKrw = request.amountKrw ?? refundableKrw;
    if (amountKrw > refundableKrw) {
      const message = `refund must be at most ${refundableKrw} KRW, received ${amountKrw}`;
      throw new ApiError('REFUND_EXCEEDS_PAYMENT', message, { params: { refundableKrw } });
    }
    const { orderRef, payableType } = payment;
    const id = randomUUID();
    await manager.increment(PaymentEntity, { id: paymentId }, 'refundRequestedKrw', amountKrw);
    await manager.insert(RefundEntity, {
      id,
      paymentId,
      orderRef,
      payableType,
      amountKrw,
      cause,
      status: 'pending',
      createdAt: this.clock.now(),
    });
    await this.jobs.enqueueJob(manager, SEND_REFUND_JOB, { refundId: id });
  }

  /** Makes one attempt. A refund that the gateway does not confirm stays pending. */
  async sendRefund(id: string): Promise<void> {
    const refund = await this.dataSource.manager.findOneBy(RefundEntity, { id, status: 'pending' });
    if (!refund) {
      return;
    }
    if (refund.amountKrw === 0 || (await this.isConfirmedByGateway(refund))) {
      await this.dataSource.transaction((manager) => this.completeRefund(manager, refund));
      return;
    }
    await this.dataSource.manager.update(
      RefundEntity,
      { id, status: 'pending' },
      { failedAttemptCount: () => '"failedAttemptCount" + 1', lastAttemptAt: this.clock.now() },
    );
  }

  async retryRefund(operatorId: string, id: string): Promise<Refund> {
    const { manager } = this.dataSource;
    if (!(await manager.existsBy(RefundEntity, { id }))) {
      throw new NotFoundError('refund', id);
    }
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'retry',
      targetType: 'refund',
      targetId: id,
    });
    await this.sendRefund(id);
    return toRefund(await manager.findOneByOrFail(RefundEntity, { id }));
  }

  async listRefunds({ cursor, limit, ...filters }: OperatorRefundQuery): Promise<Page<Refund>> {
    const queryBuilder = this.dataSource.createQueryBuilder(RefundEntity, 'refund').where(filters);
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toRefund);
  }

  private async isConfirmedByGateway({ id, paymentId, amountKrw }: RefundEntity): Promise<boolean> {
    try {
      return (
        (await this.gateway.refundCharge({ refundId: id, paymentId, amountKrw })) === 'refunded'
      );
    } catch (error) {
      this.logger.warn(`result of refund ${id} is unknown: ${String(error)}`);
      return false;
    }
  }

  private async completeRefund(
    manager: EntityManager,
    { id, payableType, orderRef }: RefundEntity,
  ): Promise<void> {
    const payable = await this.payables.lockPayable(manager, payableType, orderRef);
    // The status condition lets only one of several concurrent attempts take effect.
    const [refund] = await queryRows<RefundEntity>(
      manager,
      `UPDATE refunds SET status = 'refunded', "lastAttemptAt" = $2
       WHERE id = $1 AND status = 'pending' RETURNING *`,
      [id, this.clock.now()],
    );
    if (!refund) {
      return;
    }
    const { userId } = await queryRow<Pick<PaymentEntity, 'userId'>>(
      manager,
      `UPDATE payments SET "refundedKrw" = "refundedKrw" + $2,
         status = CASE WHEN "refundedKrw" + $2 = "amountKrw" THEN 'refunded' ELSE status END
       WHERE id = $1 RETURNING "userId"`,
      [refund.paymentId, refund.amountKrw],
    );
    if (payable && refund.cause !== 'unmatched_payment') {
      await this.payables.getHandler(payableType).completeRefund(manager, toRefund(refund));
    }
    if (userId && refund.amountKrw > 0) {
      await this.notifyPayer(manager, userId, refund);
    }
  }

  private async notifyPayer(
    manager: EntityManager,
    userId: string,
    refund: RefundEntity,
  ): Promise<void> {
    const { payableType, orderRef, amountKrw } = refund;
    const { description } = this.payables.getHandler(payableType);
    await this.sms.enqueueMessage(
      manager,
      userId,
      `${description} ${formatSmsAmount(amountKrw)}을 환불했어요.`,
    );
    if (refund.cause === 'unmatched_payment') {
      await this.notifications.notifyUsers(manager, [
        {
          userId,
          type: 'payment_returned',
          recordType: payableType,
          recordId: orderRef,
          params: { amountKrw },
        },
      ]);
    }
  }
}
