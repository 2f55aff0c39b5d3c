import type { Page } from '@holgabun/contracts/common/pagination';
import {
  type CreatePaymentRequest,
  type OperatorPaymentQuery,
  PAYABLE_TYPES,
  type PayableType,
  type Payment,
} from '@holgabun/contracts/billing/payments';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { buildColumnsSql, prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { ChargesService } from './charges.service.ts';
import { type Payable, PayableRegistry } from './payable-registry.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { toPayment } from './payment-responses.ts';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly charges: ChargesService,
    private readonly payables: PayableRegistry,
  ) {}

  /** Commits the payment row, then calls the gateway. A record has one payment under way at a time. */
  async createPayment(userId: string, id: string, request: CreatePaymentRequest): Promise<Payment> {
    const payment = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.findOrInsertPayment(manager, userId, id, request),
        ),
      () => this.dataSource.manager.findOneBy(PaymentEntity, { id }),
    );
    return toPayment(
      payment.status === 'pending' ? await this.charges.sendCharge(payment) : payment,
    );
  }

  /** The app polls this while it waits, so a pending payment is checked with the gateway. */
  async getPayment(userId: string, id: string): Promise<Payment> {
    const payment = await this.dataSource.manager.findOneBy(PaymentEntity, { id, userId });
    if (!payment) {
      throw new NotFoundError('payment', id);
    }
    return toPayment(
      payment.status === 'pending' ? await this.charges.refreshCharge(payment) : payment,
    );
  }

  hasPendingPayment(manager: EntityManager, orderRef: string): Promise<boolean> {
    return manager.existsBy(PaymentEntity, { orderRef, status: 'pending' });
  }

  async listPayments({ cursor, limit, ...filters }: OperatorPaymentQuery): Promise<Page<Payment>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(PaymentEntity, 'payment')
      .where(filters);
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toPayment);
  }

  private async findOrInsertPayment(
    manager: EntityManager,
    userId: string,
    id: string,
    request: CreatePaymentRequest,
  ): Promise<PaymentEntity> {
    const { orderRef, amountKrw } = request;
    const { payableType, payable } = await this.lockOwnPayable(manager, userId, orderRef);
    if (payable.amountDueKrw === null) {
      return this.getCompletedPayment(manager, request);
    }
    if (payable.amountDueKrw !== amountKrw) {
      throw new ApiError(
        'AMOUNT_MISMATCH',
        `amountKrw must be ${payable.amountDueKrw}, received ${amountKrw}`,
      );
    }
    const [payment] = await queryRows<PaymentEntity>(
      manager,
      prepareStatement(`INSERT INTO payments (id, "userId", "orderRef", "payableType", "amountKrw", status, "createdAt")
       VALUES ($1, $2, $3, $4, $5, 'pending', $6)
       ON CONFLICT ("orderRef") WHERE status = 'pending' DO NOTHING
       RETURNING ${buildColumnsSql(manager, PaymentEntity)}`),
      [id, userId, orderRef, payableType, amountKrw, this.clock.now()],
    );
    return payment ?? this.getPendingPayment(manager, request);
  }

  private async lockOwnPayable(
    manager: EntityManager,
    userId: string,
    orderRef: string,
  ): Promise<{ payableType: PayableType; payable: Payable }> {
    for (const payableType of PAYABLE_TYPES) {
      const payable = await this.payables.lockPayable(manager, payableType, orderRef);
      if (payable?.userId === userId) {
        return { payableType, payable };
      }
    }
    throw new NotFoundError('orderRef', orderRef);
  }

  /** A request to pay a record again receives the payment that paid it. */
  private async getCompletedPayment(
    manager: EntityManager,
    request: CreatePaymentRequest,
  ): Promise<PaymentEntity> {
    const payment = await manager.findOneBy(PaymentEntity, {
      ...request,
      status: 'paid',
      refundRequestedKrw: 0,
    });
    if (!payment) {
      throw new InvalidStatusError(`orderRef ${request.orderRef} does not await a payment`);
    }
    return payment;
  }

  private async getPendingPayment(
    manager: EntityManager,
    request: CreatePaymentRequest,
  ): Promise<PaymentEntity> {
    const payment = await manager.findOneBy(PaymentEntity, { ...request, status: 'pending' });
    if (!payment) {
      throw new ApiError(
        'PAYMENT_IN_PROGRESS',
        `orderRef ${request.orderRef} has a pending payment of another amount`,
      );
    }
    return payment;
  }
}
