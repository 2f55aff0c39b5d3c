import type {
  Charge,
  ChargeRequest,
  PaymentGateway,
  RefundOutcome,
  RefundRequest,
} from '../../src/billing/payments/payment-gateway.ts';

export interface GatewayOutcomes {
  /** A slow charge stays pending until another outcome is set, and then takes that outcome. */
  paymentOutcome: 'paid' | 'failed' | 'slow';
  refundOutcome: RefundOutcome;
}

/** Money that moved. */
export interface GatewayTransaction {
  type: 'charge' | 'refund';
  amountKrw: number;
}

interface StoredCharge extends ChargeRequest {
  status: Charge['status'];
}

export class FakePaymentGateway implements PaymentGateway {
  private outcomes: GatewayOutcomes = { paymentOutcome: 'paid', refundOutcome: 'refunded' };
  private readonly charges = new Map<string, StoredCharge>();
  private readonly refundIds = new Set<string>();
  readonly ledger: (GatewayTransaction & { orderRef?: string })[] = [];

  setOutcomes(outcomes: Partial<GatewayOutcomes>): void {
    this.outcomes = { ...this.outcomes, ...outcomes };
    this.charges.forEach((charge) => this.settleCharge(charge));
  }

  listTransactions(orderRef?: string): GatewayTransaction[] {
    return this.ledger
      .filter((transaction) => !orderRef || transaction.orderRef === orderRef)
      .map(({ type, amountKrw }) => ({ type, amountKrw }));
  }

  async createCharge(request: ChargeRequest): Promise<Charge> {
    const charge = this.charges.get(request.paymentId) ?? { ...request, status: 'pending' };
    this.charges.set(request.paymentId, charge);
    this.settleCharge(charge);
    return this.toCharge(charge);
  }

  async findCharge(paymentId: string): Promise<Charge | null> {
    const charge = this.charges.get(paymentId);
    return charge ? this.toCharge(charge) : null;
  }

  /** Also refunds a charge from before a restart, which this gateway no longer has in memory. */
  async refundCharge({ refundId, paymentId, amountKrw }: RefundRequest): Promise<RefundOutcome> {
    if (this.outcomes.refundOutcome === 'refunded' && !this.refundIds.has(refundId)) {
      this.refundIds.add(refundId);
      this.ledger.push({
        type: 'refund',
        amountKrw,
        orderRef: this.charges.get(paymentId)?.orderRef,
      });
    }
    return this.refundIds.has(refundId) ? 'refunded' : 'failed';
  }

  private settleCharge(charge: StoredCharge): void {
    if (charge.status !== 'pending' || this.outcomes.paymentOutcome === 'slow') {
      return;
    }
    charge.status = this.outcomes.paymentOutcome;
    if (charge.status === 'paid') {
      this.ledger.push({ type: 'charge', amountKrw: charge.amountKrw, orderRef: charge.orderRef });
    }
  }

  private toCharge({ status, paymentId }: StoredCharge): Charge {
    return { status, providerRef: `fake-${paymentId}` };
  }
}
