import { addDuration, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { buildColumnsSql, prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { PayableRegistry } from './payable-registry.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { type Charge, PaymentGateway } from './payment-gateway.ts';
import { RefundsService } from './refunds.service.ts';

const CHARGE_LIFETIME_MS = 30 * MINUTE_MS;
const ZERO_AMOUNT_CHARGE: Charge = { status: 'paid', providerRef: 'zero-amount' };

/** Calls the gateway for pending payments and applies its results. No call happens inside a transaction. */
@Injectable()
export class ChargesService {
  private readonly logger = new Logger(ChargesService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly gateway: PaymentGateway,
    private readonly payables: PayableRegistry,
    private readonly realtime: RealtimeService,
    private readonly refunds: RefundsService,
  ) {}

  sendCharge(payment: PaymentEntity): Promise<PaymentEntity> {
    return this.settlePayment(payment, () => this.createCharge(payment));
  }

  /** A charge that never reached the gateway is sent again, so that every payment gets a final result. */
  async refreshCharge(pendingPayment: PaymentEntity): Promise<PaymentEntity> {
    const payment = await this.settlePayment(
      pendingPayment,
      async () =>
        (await this.gateway.findCharge(pendingPayment.id)) ?? this.createCharge(pendingPayment),
    );
    if (payment.status !== 'pending' && payment.userId) {
      const change = { recordType: payment.payableType, recordId: payment.orderRef };
      this.realtime.publishChange(this.dataSource.manager, [payment.userId], change);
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

  private createCharge({
    id,
    orderRef,
    payableType,
    amountKrw,
    createdAt,
  }: PaymentEntity): Promise<Charge> {
    const { description } = this.payables.getHandler(payableType);
    const expiresAt = addDuration(createdAt, CHARGE_LIFETIME_MS);
    return this.gateway.createCharge({
      paymentId: id,
      orderRef,
      amountKrw,
      description,
      expiresAt,
    });
  }

  private async settlePayment(
    payment: PaymentEntity,
    callGateway: () => Promise<Charge>,
  ): Promise<PaymentEntity> {
    let charge: Charge;
    try {
      charge = payment.amountKrw === 0 ? ZERO_AMOUNT_CHARGE : await callGateway();
    } catch (error) {
      this.logger.warn(`result of payment ${payment.id} is unknown: ${String(error)}`);
      return payment;
    }
    return this.dataSource.transaction((manager) => this.applyCharge(manager, payment, charge));
  }

  private async applyCharge(
    manager: EntityManager,
    { id, payableType, orderRef, checkoutUrl }: PaymentEntity,
    charge: Charge,
  ): Promise<PaymentEntity> {
    const payable = await this.payables.lockPayable(manager, payableType, orderRef);
    // The status condition lets only one of several concurrent results take effect.
    const [payment] = await queryRows<PaymentEntity>(
      manager,
      prepareStatement(`UPDATE payments SET status = $2, "providerRef" = $3, "checkoutUrl" = $4
       WHERE id = $1 AND status = 'pending' RETURNING ${buildColumnsSql(manager, PaymentEntity)}`),
      [
        id,
        charge.status,
        charge.providerRef,
        charge.status === 'pending' ? (charge.checkoutUrl ?? checkoutUrl) : null,
      ],
    );
    if (!payment) {
      return manager.findOneByOrFail(PaymentEntity, { id });
    }
    if (payment.status !== 'paid') {
      return payment;
    }
    if (payable?.amountDueKrw === payment.amountKrw) {
      await payable.markPaid(id);
    } else {
      await this.refunds.requestRefund(manager, { paymentId: id, cause: 'unmatched_payment' });
    }
    return payment;
  }
}
