import type {
  Charge,
  ChargeRequest,
  PaymentGateway,
  RefundOutcome,
  RefundRequest,
} from '../../src/billing/payments/payment-gateway.ts';

export const CHECKOUT_PATH = '/fake-gateway/checkout';

export interface GatewayOutcomes {
  /**
   * A `slow` or `checkout` charge stays pending until `paid` or `failed` is set, and then takes
   * that outcome. A `checkout` charge also has a page on which the payer decides it.
   */
  paymentOutcome: 'paid' | 'failed' | 'slow' | 'checkout';
  refundOutcome: RefundOutcome;
}

/** Money that moved. */
export interface GatewayTransaction {
  type: 'charge' | 'refund';
  amountKrw: number;
}

export class FakePaymentGateway implements PaymentGateway {
  private outcomes: GatewayOutcomes = { paymentOutcome: 'paid', refundOutcome: 'refunded' };
  private readonly chargeRequests = new Map<string, ChargeRequest>();
  private readonly chargeResults = new Map<string, 'paid' | 'failed'>();
  private readonly refundResults = new Map<string, RefundOutcome>();
  readonly ledger: (GatewayTransaction & { orderRef?: string })[] = [];
  checkoutOrigin = '';

  setOutcomes(outcomes: Partial<GatewayOutcomes>): void {
    this.outcomes = { ...this.outcomes, ...outcomes };
    this.chargeRequests.forEach(({ paymentId }) => this.applyPaymentOutcome(paymentId));
  }

  clearCharges(): void {
    this.chargeRequests.clear();
    this.chargeResults.clear();
    this.refundResults.clear();
    this.ledger.length = 0;
  }

  listTransactions(orderRef?: string): GatewayTransaction[] {
    return this.ledger
      .filter((transaction) => !orderRef || transaction.orderRef === orderRef)
      .map(({ type, amountKrw }) => ({ type, amountKrw }));
  }

  findChargeRequest(paymentId: string): ChargeRequest | undefined {
    return this.chargeRequests.get(paymentId);
  }

  /** The first result of a charge is final. */
  settleCharge(paymentId: string, result: 'paid' | 'failed'): void {
    if (this.chargeResults.has(paymentId)) {
      return;
    }
    this.chargeResults.set(paymentId, result);
    const request = this.chargeRequests.get(paymentId);
    if (request && result === 'paid') {
      this.ledger.push({
        type: 'charge',
        amountKrw: request.amountKrw,
        orderRef: request.orderRef,
      });
    }
  }

  async createCharge(request: ChargeRequest): Promise<Charge> {
    this.chargeRequests.set(request.paymentId, request);
    this.applyPaymentOutcome(request.paymentId);
    return this.toCharge(request.paymentId);
  }

  async findCharge(paymentId: string): Promise<Charge | null> {
    return this.chargeRequests.has(paymentId) ? this.toCharge(paymentId) : null;
  }

  async cancelCharge(paymentId: string): Promise<Charge> {
    this.settleCharge(paymentId, 'failed');
    return this.toCharge(paymentId);
  }

  /**
   * Replays the first result of `refundId`, including a failure. Also refunds a charge from before
   * a restart, which this gateway no longer has in memory.
   */
  async refundCharge({ refundId, paymentId, amountKrw }: RefundRequest): Promise<RefundOutcome> {
    const earlierResult = this.refundResults.get(refundId);
    if (earlierResult) {
      return earlierResult;
    }
    const { refundOutcome } = this.outcomes;
    this.refundResults.set(refundId, refundOutcome);
    if (refundOutcome === 'refunded') {
      const orderRef = this.chargeRequests.get(paymentId)?.orderRef;
      this.ledger.push({ type: 'refund', amountKrw, orderRef });
    }
    return refundOutcome;
  }

  private applyPaymentOutcome(paymentId: string): void {
    const { paymentOutcome } = this.outcomes;
    if (paymentOutcome === 'paid' || paymentOutcome === 'failed') {
      this.settleCharge(paymentId, paymentOutcome);
    }
  }

  private toCharge(paymentId: string): Charge {
    const status = this.chargeResults.get(paymentId) ?? 'pending';
    const charge: Charge = { status, providerRef: `fake-${paymentId}` };
    return status === 'pending' && this.outcomes.paymentOutcome === 'checkout'
      ? { ...charge, checkoutUrl: `${this.checkoutOrigin}${CHECKOUT_PATH}/${paymentId}` }
      : charge;
  }
}
