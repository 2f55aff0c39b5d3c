import { randomUUID } from 'node:crypto';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorRefundQuery,
  RECORD_TYPES_BY_PAYABLE_TYPE,
  type Refund,
  type RefundCause,
} from '@holgabun/contracts/billing/payments';
import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { z } from 'zod';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { JobsService, type QueuedJob } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { StatementEntriesService } from '../statements/statement-entries.service.ts';
import { PayableRegistry } from './payable-registry.service.ts';
import { PAYMENT_LIFECYCLE, PaymentEntity } from './payment.entity.ts';
import { PaymentGateway, type RefundOutcome } from './payment-gateway.ts';
import { toRefund } from './payment-responses.ts';
import { REFUND_LIFECYCLE, RefundEntity } from './refund.entity.ts';

export const SEND_REFUND_JOB: QueuedJob<{ refundId: string }> = {
  name: 'send_refund',
  workerPool: 'gateway',
  payloadSchema: z.object({ refundId: z.string() }),
};

export interface NewRefund {
  paymentId: string;
  cause: RefundCause;
  /** Defaults to the whole amount that no earlier refund covers. */
  amountKrw?: number;
}

export interface NewRecordRefund {
  recordId: string;
  cause: RefundCause;
  amountKrw: number;
}

function getRefundableKrw(payment: PaymentEntity): number {
  return payment.amountKrw - payment.refundRequestedKrw;
}

function assertRefundAmount(amountKrw: number, refundableKrw: number): void {
  if (amountKrw < 0 || amountKrw > refundableKrw) {
    const message = `refund must be between 0 and ${refundableKrw} KRW, received ${amountKrw}`;
    throw new ApiError('REFUND_EXCEEDS_PAYMENT', message, { params: { refundableKrw } });
  }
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
    private readonly statementEntries: StatementEntriesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Records the refund and queues the gateway call. The caller holds the lock on the paid record. */
  async requestRefund(manager: EntityManager, request: NewRefund): Promise<void> {
    const { paymentId, cause } = request;
    const payment = await lockRecord(manager, PaymentEntity, { id: paymentId }, 'payment');
    if (payment.status === 'pending' || payment.status === 'failed') {
      throw new InvalidStatusError(
        `payment ${paymentId} is ${payment.status} and cannot be refunded`,
      );
    }
    const amountKrw = request.amountKrw ?? getRefundableKrw(payment);
    assertRefundAmount(amountKrw, getRefundableKrw(payment));
    await this.insertRefund(manager, payment, cause, amountKrw);
  }

  /** Splits a refund across the record's payments, newest first. The caller holds the record's lock. */
  async requestRecordRefund(
    manager: EntityManager,
    { recordId, cause, amountKrw }: NewRecordRefund,
  ): Promise<void> {
    const payments = await manager.find(PaymentEntity, {
      where: { recordId, status: 'paid' },
      order: { paidAt: 'DESC', id: 'DESC' },
      lock: { mode: 'for_no_key_update' },
    });
    const refundableKrw = payments.reduce(
      (sumKrw, payment) => sumKrw + getRefundableKrw(payment),
      0,
    );
    assertRefundAmount(amountKrw, refundableKrw);

    let remainingKrw = amountKrw;
    for (const payment of payments) {
      const partKrw = Math.min(remainingKrw, getRefundableKrw(payment));
      if (partKrw > 0) {
        await this.insertRefund(manager, payment, cause, partKrw);
        remainingKrw -= partKrw;
      }
    }
  }

  /** Ignores the refund of an unmatched payment, which was never applied to the record. */
  hasPendingRefund(manager: EntityManager, recordId: string): Promise<boolean> {
    return manager.existsBy(RefundEntity, {
      recordId,
      status: 'pending',
      cause: Not('unmatched_payment'),
    });
  }

  /** Makes one attempt, and returns null for an unknown result. An unconfirmed refund stays pending. */
  async sendRefund(id: string): Promise<RefundOutcome | null> {
    const refund = await this.dataSource.manager.findOneBy(RefundEntity, { id, status: 'pending' });
    if (!refund) {
      return 'refunded';
    }
    const outcome = refund.amountKrw === 0 ? 'refunded' : await this.callGateway(refund);
    if (outcome === 'refunded') {
      await this.dataSource.transaction((manager) => this.completeRefund(manager, refund));
    } else {
      await this.recordFailedAttempt(refund, outcome);
    }
    return outcome;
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

  private async insertRefund(
    manager: EntityManager,
    { id: paymentId, orderRef, payableType, recordId, districtCode }: PaymentEntity,
    cause: RefundCause,
    amountKrw: number,
  ): Promise<void> {
    const id = randomUUID();
    await manager.increment(PaymentEntity, { id: paymentId }, 'refundRequestedKrw', amountKrw);
    await manager.insert(RefundEntity, {
      id,
      paymentId,
      orderRef,
      payableType,
      recordId,
      districtCode,
      amountKrw,
      cause,
      status: 'pending',
      idempotencyKey: id,
      createdAt: this.clock.now(),
    });
    await this.jobs.enqueueJob(manager, SEND_REFUND_JOB, { refundId: id });
  }

  private async callGateway(refund: RefundEntity): Promise<RefundOutcome | null> {
    const { id, idempotencyKey, paymentId, amountKrw } = refund;
    try {
      return await this.gateway.refundCharge({ refundId: idempotencyKey, paymentId, amountKrw });
    } catch (error) {
      this.logger.warn(`result of refund ${id} is unknown: ${String(error)}`);
      return null;
    }
  }

  private async recordFailedAttempt(
    { id, idempotencyKey, failedAttemptCount }: RefundEntity,
    outcome: 'failed' | null,
  ): Promise<void> {
    // The key condition stops a concurrent attempt from replacing a newer key that may have moved money.
    await this.dataSource.manager.update(
      RefundEntity,
      { id, status: 'pending', idempotencyKey },
      {
        idempotencyKey: outcome === 'failed' ? randomUUID() : idempotencyKey,
        failedAttemptCount: failedAttemptCount + 1,
        lastAttemptAt: this.clock.now(),
      },
    );
  }

  private async completeRefund(
    manager: EntityManager,
    { id, paymentId, payableType, orderRef }: RefundEntity,
  ): Promise<void> {
    const handler = this.payables.getHandler(payableType);
    const payable = await handler.lockPayable(manager, orderRef);
    const payment = await lockRecord(manager, PaymentEntity, { id: paymentId }, 'payment');
    const refund = await lockRecord(manager, RefundEntity, { id }, 'refund');
    // Of several concurrent attempts, only the first takes effect.
    if (refund.status !== 'pending') {
      return;
    }
    const now = this.clock.now();
    const change = { status: 'refunded', actor: SYSTEM_ACTOR } as const;
    await this.statusHistory.changeStatus(manager, REFUND_LIFECYCLE, [refund], {
      ...change,
      fields: { lastAttemptAt: now, refundedAt: now },
    });
    const refundedKrw = payment.refundedKrw + refund.amountKrw;
    await manager.update(PaymentEntity, paymentId, { refundedKrw });
    if (payment.status === 'paid' && refundedKrw === payment.amountKrw) {
      await this.statusHistory.changeStatus(manager, PAYMENT_LIFECYCLE, [payment], change);
    }
    if (refund.districtCode) {
      await this.statementEntries.addEntry(manager, {
        id,
        orderId: refund.recordId,
        type: refund.cause === 'amendment' ? 'reduction' : 'cancellation',
        amountKrw: -refund.amountKrw,
        occurredAt: now,
      });
    }

    if (payable && refund.cause !== 'unmatched_payment') {
      await handler.completeRefund(manager, toRefund(refund));
    } else if (payment.userId && refund.amountKrw > 0) {
      await this.notifyPayer(manager, payment.userId, refund);
    }
  }

  private async notifyPayer(
    manager: EntityManager,
    userId: string,
    refund: RefundEntity,
  ): Promise<void> {
    const subject = await this.notifications.findSubject(manager, userId, refund.recordId);
    await this.notifications.notifyUsers(manager, [
      {
        userId,
        type: 'payment_returned',
        recordType: RECORD_TYPES_BY_PAYABLE_TYPE[refund.payableType],
        recordId: refund.recordId,
        params: { ...subject, amountKrw: refund.amountKrw },
      },
    ]);
  }
}
