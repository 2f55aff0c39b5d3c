import {
  type CreatePaymentRequest,
  type OperatorPaymentQuery,
  PAYABLE_TYPES,
  type PayableType,
  type Payment,
  type Transaction,
} from '@holgabun/contracts/billing/payments';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { insertRows } from '../../platform/database/insert-rows.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { ChargesService } from './charges.service.ts';
import { type Payable, PayableRegistry } from './payable-registry.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { toOwnPayment, toPayment, toTransactions } from './payment-responses.ts';
import { RefundEntity } from './refund.entity.ts';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly charges: ChargesService,
    private readonly payables: PayableRegistry,
  ) {}

  /** Commits the payment row, then calls the gateway. An `orderRef` has one pending payment at a time. */
  async createPayment(userId: string, id: string, request: CreatePaymentRequest): Promise<Payment> {
    const payment = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.findOrInsertPayment(manager, userId, id, request),
        ),
      () => this.dataSource.manager.findOneBy(PaymentEntity, { id }),
    );
    if (payment.status !== 'pending') {
      return toOwnPayment(payment);
    }
    return toOwnPayment((await this.charges.sendCharge(payment)) ?? payment);
  }

  /** The app polls this while it waits, so a pending payment is checked with the gateway. */
  async getPayment(userId: string, id: string): Promise<Payment> {
    return this.refreshPayment(await this.getOwnPayment(userId, id));
  }

  /** The result is `paid` when the payer completed the charge first, and `pending` after a gateway timeout. */
  async cancelPayment(userId: string, id: string): Promise<Payment> {
    await this.dataSource.manager.update(
      PaymentEntity,
      { id, userId, status: 'pending' },
      { isCancelRequested: true },
    );
    const payment = await this.getOwnPayment(userId, id);
    if (payment.paidAt) {
      throw new InvalidStatusError(`payment ${id} is ${payment.status} and cannot be cancelled`);
    }
    return this.refreshPayment(payment);
  }

  hasPendingPayment(manager: EntityManager, orderRef: string): Promise<boolean> {
    return manager.existsBy(PaymentEntity, { orderRef, status: 'pending' });
  }

  /** Returns the latest pending payment of an order or a request, with its payer's `checkoutUrl`. */
  async findPendingPayment(manager: EntityManager, recordId: string): Promise<Payment | null> {
    const payment = await manager.findOne(PaymentEntity, {
      where: { recordId, status: 'pending' },
      order: { createdAt: 'DESC' },
    });
    return payment && toOwnPayment(payment);
  }

  /** Returns the confirmed charges and refunds of an order or a request, oldest first. */
  async listTransactions(manager: EntityManager, recordId: string): Promise<Transaction[]> {
    const payments = await manager.findBy(PaymentEntity, { recordId });
    const hasRefunds = payments.some((payment) => payment.refundedKrw > 0);
    return toTransactions(
      payments,
      hasRefunds ? await manager.findBy(RefundEntity, { recordId }) : [],
    );
  }

  async listPayments({
    cursor,
    limit,
    orderRef,
    ...filters
  }: OperatorPaymentQuery): Promise<Page<Payment>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(PaymentEntity, 'payment')
      .where(filters);
    if (orderRef) {
      queryBuilder.andWhere([{ orderRef }, { recordId: orderRef }]);
    }
    return mapPage(await findNewestFirstPage(queryBuilder, { cursor, limit }), toPayment);
  }

  private async getOwnPayment(userId: string, id: string): Promise<PaymentEntity> {
    const payment = await this.dataSource.manager.findOneBy(PaymentEntity, { id, userId });
    if (!payment) {
      throw new NotFoundError('payment', id);
    }
    return payment;
  }

  private async refreshPayment(payment: PaymentEntity): Promise<Payment> {
    if (payment.status !== 'pending') {
      return toOwnPayment(payment);
    }
    return toOwnPayment((await this.charges.refreshCharge(payment)) ?? payment);
  }

  private async findOrInsertPayment(
    manager: EntityManager,
    userId: string,
    id: string,
    request: CreatePaymentRequest,
  ): Promise<PaymentEntity> {
    const { orderRef, amountKrw } = request;
    const { payableType, recordId, duePayment } = await this.lockOwnPayable(
      manager,
      userId,
      orderRef,
    );
    if (!duePayment) {
      return this.getCompletedPayment(manager, request);
    }
    if (duePayment.amountKrw !== amountKrw) {
      const message = `amountKrw must be ${duePayment.amountKrw}, received ${amountKrw}`;
      throw new ApiError('AMOUNT_MISMATCH', message);
    }
    const pendingPayment = await manager.findOneBy(PaymentEntity, { orderRef, status: 'pending' });
    if (pendingPayment?.amountKrw === amountKrw) {
      return pendingPayment;
    }
    if (pendingPayment) {
      const message = `orderRef ${orderRef} has a pending payment of another amount`;
      throw new ApiError('PAYMENT_IN_PROGRESS', message);
    }
    const payment: PaymentEntity = {
      id,
      userId,
      orderRef,
      payableType,
      recordId,
      districtCode: null,
      amountKrw,
      refundRequestedKrw: 0,
      refundedKrw: 0,
      status: 'pending',
      providerRef: null,
      checkoutUrl: null,
      isCancelRequested: false,
      lastPolledAt: null,
      paidAt: null,
      createdAt: this.clock.now(),
    };
    await insertRows(manager, PaymentEntity, [payment]);
    return payment;
  }

  private async lockOwnPayable(
    manager: EntityManager,
    userId: string,
    orderRef: string,
  ): Promise<Payable & { payableType: PayableType }> {
    for (const payableType of PAYABLE_TYPES) {
      const payable = await this.payables.getHandler(payableType).lockPayable(manager, orderRef);
      if (payable?.userId === userId) {
        return { ...payable, payableType };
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
}
