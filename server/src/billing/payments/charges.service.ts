import { RECORD_TYPES_BY_PAYABLE_TYPE } from '@holgabun/contracts/billing/payments';
import { addDuration, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { StatementEntriesService } from '../statements/statement-entries.service.ts';
import { PayableRegistry } from './payable-registry.service.ts';
import { PAYMENT_LIFECYCLE, PaymentEntity } from './payment.entity.ts';
import { type Charge, PaymentGateway } from './payment-gateway.ts';
import { RefundsService } from './refunds.service.ts';

const CHARGE_LIFETIME_MS = 30 * MINUTE_MS;
const ZERO_AMOUNT_CHARGE: Charge = { status: 'paid', providerRef: 'zero-amount' };
// Gateways require a name, and an account has none before onboarding or after deletion.
const DEFAULT_CUSTOMER_NAME = '홀가분 고객';

/** Calls the gateway for pending payments and applies its results. No call happens inside a transaction. */
@Injectable()
export class ChargesService {
  private readonly logger = new Logger(ChargesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly gateway: PaymentGateway,
    private readonly payables: PayableRegistry,
    private readonly realtime: RealtimeService,
    private readonly refunds: RefundsService,
    private readonly statementEntries: StatementEntriesService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  /** Returns the updated payment, or null when the gateway's result is unknown. */
  sendCharge(payment: PaymentEntity): Promise<PaymentEntity | null> {
    return payment.isCancelRequested
      ? this.refreshCharge(payment)
      : this.settlePayment(payment, () => this.createCharge(payment));
  }

  /** Returns the updated payment, or null when the gateway's result is unknown. */
  async refreshCharge(pendingPayment: PaymentEntity): Promise<PaymentEntity | null> {
    const payment = await this.settlePayment(pendingPayment, () =>
      this.queryCharge(pendingPayment),
    );
    if (payment?.userId && payment.status !== 'pending') {
      this.realtime.publishChange(this.dataSource.manager, [payment.userId], {
        recordType: RECORD_TYPES_BY_PAYABLE_TYPE[payment.payableType],
        recordId: payment.recordId,
      });
    }
    return payment;
  }

  async refreshChargeById(id: string): Promise<void> {
    const payment = await this.dataSource.manager.findOneBy(PaymentEntity, {
      id,
      status: 'pending',
    });
    if (payment) {
      await this.refreshCharge(payment);
    }
  }

  /** Repeats a charge or a cancellation that never reached the gateway, so that every payment ends. */
  private async queryCharge(payment: PaymentEntity): Promise<Charge> {
    if (payment.isCancelRequested) {
      return this.gateway.cancelCharge(payment.id);
    }
    return (await this.gateway.findCharge(payment.id)) ?? this.createCharge(payment);
  }

  private async createCharge(payment: PaymentEntity): Promise<Charge> {
    return this.gateway.createCharge({
      paymentId: payment.id,
      orderRef: payment.orderRef,
      amountKrw: payment.amountKrw,
      description: this.payables.getHandler(payment.payableType).description,
      customerName: await this.getCustomerName(payment),
      expiresAt: addDuration(payment.createdAt, CHARGE_LIFETIME_MS),
    });
  }

  private async getCustomerName({ userId }: PaymentEntity): Promise<string> {
    if (!userId) {
      return DEFAULT_CUSTOMER_NAME;
    }
    const displayNames = await this.users.findDisplayNames(this.dataSource.manager, [userId]);
    return displayNames.get(userId) || DEFAULT_CUSTOMER_NAME;
  }

  private async settlePayment(
    payment: PaymentEntity,
    callGateway: () => Promise<Charge>,
  ): Promise<PaymentEntity | null> {
    let charge: Charge;
    try {
      charge = payment.amountKrw === 0 ? ZERO_AMOUNT_CHARGE : await callGateway();
    } catch (error) {
      this.logger.warn(`result of payment ${payment.id} is unknown: ${String(error)}`);
      return null;
    }
    return this.dataSource.transaction((manager) => this.applyCharge(manager, payment, charge));
  }

  private async applyCharge(
    manager: EntityManager,
    { id, payableType, orderRef }: PaymentEntity,
    { status, providerRef, checkoutUrl }: Charge,
  ): Promise<PaymentEntity> {
    const payable = await this.payables.getHandler(payableType).lockPayable(manager, orderRef);
    const payment = await lockRecord(manager, PaymentEntity, { id }, 'payment');
    // Of several concurrent results, only the first takes effect.
    if (payment.status !== 'pending') {
      return payment;
    }
    if (status === 'pending') {
      const fields = { providerRef, checkoutUrl: checkoutUrl ?? payment.checkoutUrl };
      await manager.update(PaymentEntity, id, fields);
      return { ...payment, ...fields };
    }

    const now = this.clock.now();
    const duePayment = payable?.duePayment;
    const isApplicable = status === 'paid' && duePayment?.amountKrw === payment.amountKrw;
    await this.statusHistory.changeStatus(manager, PAYMENT_LIFECYCLE, [payment], {
      status,
      actor: SYSTEM_ACTOR,
      fields: {
        providerRef,
        checkoutUrl: null,
        paidAt: status === 'paid' ? now : null,
        districtCode: isApplicable ? duePayment.districtCode : null,
      },
    });
    if (isApplicable) {
      await duePayment.markPaid(id);
    } else if (status === 'paid') {
      await this.refunds.requestRefund(manager, { paymentId: id, cause: 'unmatched_payment' });
    }
    if (payment.districtCode) {
      await this.statementEntries.addEntry(manager, {
        id,
        orderId: payment.recordId,
        type: payableType === 'order_amendment' ? 'top_up' : 'charge',
        amountKrw: payment.amountKrw,
        occurredAt: now,
      });
    }
    return payment;
  }
}
