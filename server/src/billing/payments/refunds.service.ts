import { randomUUID } from 'node:crypto';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  type OperatorRefundQuery,
  RECORD_TYPES_BY_PAYABLE_TYPE,
  type Refund,
  type RefundCause,
  type RefundTransfer,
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
  type StatusUpdate,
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

interface LockedRefund {
  refund: RefundEntity;
  payment: PaymentEntity;
  /** False when the order or request was deleted. */
  hasPayable: boolean;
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
    if (refund.isRejected && !(await this.clearRejection(refund))) {
      return 'failed';
    }
    const outcome = refund.amountKrw === 0 ? 'refunded' : await this.callGateway(refund);
    if (outcome === 'refunded') {
      await this.recordConfirmation(refund);
    } else {
      await this.recordFailedAttempt(refund, outcome);
    }
    return outcome;
  }

  async retryRefund(operatorId: string, id: string): Promise<Refund> {
    const { manager } = this.dataSource;
    const { isRetryStopped } = await this.getRefund(manager, id);
    if (isRetryStopped) {
      throw new InvalidStatusError(`retries of refund ${id} are stopped`);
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

  /** Refused while the gateway may still pay the refund, because an attempt is running or timed out. */
  stopRetries(operatorId: string, id: string): Promise<Refund> {
    return this.dataSource.transaction(async (manager) => {
      const refund = await lockRecord(manager, RefundEntity, { id }, 'refund');
      if (!refund.isRejected) {
        throw new InvalidStatusError(
          `refund ${id} is complete, or the result of its latest gateway attempt is unknown`,
        );
      }
      return this.setRetryStopped(manager, operatorId, refund, true);
    });
  }

  resumeRetries(operatorId: string, id: string): Promise<Refund> {
    return this.dataSource.transaction(async (manager) => {
      const refund = await lockRecord(manager, RefundEntity, { id }, 'refund');
      return this.setRetryStopped(manager, operatorId, refund, false);
    });
  }

  /** Completes a refund that was paid by bank transfer after `stopRetries`. */
  recordTransfer(
    operatorId: string,
    id: string,
    { transferRef, reason }: RefundTransfer,
  ): Promise<Refund> {
    return this.dataSource.transaction(async (manager) => {
      const lockedRefund = await this.lockRefund(manager, await this.getRefund(manager, id));
      const { refund } = lockedRefund;
      if (!refund.isRetryStopped) {
        throw new InvalidStatusError(`refund ${id} is complete, or its retries are not stopped`);
      }
      await this.completeRefund(manager, lockedRefund, {
        actor: { type: 'operator', id: operatorId },
        reason,
        fields: { transferRef },
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'settle',
        targetType: 'refund',
        targetId: id,
        details: { amountKrw: refund.amountKrw, transferRef },
      });
      return toRefund(refund);
    });
  }

  async listRefunds({ cursor, limit, ...filters }: OperatorRefundQuery): Promise<Page<Refund>> {
    const queryBuilder = this.dataSource.createQueryBuilder(RefundEntity, 'refund').where(filters);
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toRefund);
  }

  private async getRefund(manager: EntityManager, id: string): Promise<RefundEntity> {
    const refund = await manager.findOneBy(RefundEntity, { id });
    if (!refund) {
      throw new NotFoundError('refund', id);
    }
    return refund;
  }

  private async setRetryStopped(
    manager: EntityManager,
    operatorId: string,
    refund: RefundEntity,
    isRetryStopped: boolean,
  ): Promise<Refund> {
    if (refund.isRetryStopped === isRetryStopped) {
      throw new InvalidStatusError(
        `isRetryStopped of refund ${refund.id} is already ${isRetryStopped}`,
      );
    }
    await manager.update(RefundEntity, refund.id, { isRetryStopped });
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: isRetryStopped ? 'stop_retries' : 'resume_retries',
      targetType: 'refund',
      targetId: refund.id,
    });
    return toRefund({ ...refund, isRetryStopped });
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

  /**
   * Blocks `stopRetries` before the new key reaches the gateway. Returns false if the retries are
   * stopped, or another attempt's result was recorded since `idempotencyKey` was read.
   */
  private async clearRejection({ id, idempotencyKey }: RefundEntity): Promise<boolean> {
    const { affected } = await this.dataSource.manager.update(
      RefundEntity,
      { id, status: 'pending', idempotencyKey, isRetryStopped: false },
      { isRejected: false },
    );
    return affected === 1;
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
        isRejected: outcome === 'failed',
        failedAttemptCount: failedAttemptCount + 1,
        lastAttemptAt: this.clock.now(),
      },
    );
  }

  private recordConfirmation(refund: RefundEntity): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const lockedRefund = await this.lockRefund(manager, refund);
      // Of several concurrent attempts, only the first takes effect.
      if (lockedRefund.refund.status === 'pending') {
        await this.completeRefund(manager, lockedRefund, {
          actor: SYSTEM_ACTOR,
          fields: { lastAttemptAt: this.clock.now() },
        });
      }
    });
  }

  private async lockRefund(
    manager: EntityManager,
    { id, paymentId, payableType, orderRef }: RefundEntity,
  ): Promise<LockedRefund> {
    const payable = await this.payables.getHandler(payableType).lockPayable(manager, orderRef);
    const payment = await lockRecord(manager, PaymentEntity, { id: paymentId }, 'payment');
    const refund = await lockRecord(manager, RefundEntity, { id }, 'refund');
    return { refund, payment, hasPayable: payable !== null };
  }

  private async completeRefund(
    manager: EntityManager,
    { refund, payment, hasPayable }: LockedRefund,
    { actor, reason, fields }: Omit<StatusUpdate<RefundEntity>, 'status'>,
  ): Promise<void> {
    const now = this.clock.now();
    const change = { status: 'refunded', actor } as const;
    await this.statusHistory.changeStatus(manager, REFUND_LIFECYCLE, [refund], {
      ...change,
      reason,
      fields: { ...fields, isRejected: false, isRetryStopped: false, refundedAt: now },
    });
    const refundedKrw = payment.refundedKrw + refund.amountKrw;
    await manager.update(PaymentEntity, payment.id, { refundedKrw });
    if (payment.status === 'paid' && refundedKrw === payment.amountKrw) {
      await this.statusHistory.changeStatus(manager, PAYMENT_LIFECYCLE, [payment], change);
    }
    if (refund.districtCode) {
      await this.statementEntries.addEntry(manager, {
        id: refund.id,
        orderId: refund.recordId,
        type: refund.cause === 'amendment' ? 'reduction' : 'cancellation',
        amountKrw: -refund.amountKrw,
        occurredAt: now,
      });
    }

    if (hasPayable && refund.cause !== 'unmatched_payment') {
      await this.payables.getHandler(refund.payableType).completeRefund(manager, toRefund(refund));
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
