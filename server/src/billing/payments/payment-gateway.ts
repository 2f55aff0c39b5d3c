export interface ChargeRequest {
  /** The idempotency key: the gateway creates one charge for it, however often it is sent. */
  paymentId: string;
  orderRef: string;
  amountKrw: number;
  description: string;
  /** The gateway fails a charge that the payer has not completed by this instant. */
  expiresAt: Date;
}

export interface Charge {
  status: 'pending' | 'paid' | 'failed';
  providerRef: string;
  checkoutUrl?: string | null;
}

export interface RefundRequest {
  /** The idempotency key. A failed refund is retried with the same key. */
  refundId: string;
  paymentId: string;
  amountKrw: number;
}

export type RefundOutcome = 'refunded' | 'failed';

/** A method that throws, as on a timeout, leaves the result unknown. It does not mean failure. */
export abstract class PaymentGateway {
  abstract createCharge(request: ChargeRequest): Promise<Charge>;

  /** Returns null when the gateway has not received the charge. */
  abstract findCharge(paymentId: string): Promise<Charge | null>;

  abstract refundCharge(request: RefundRequest): Promise<RefundOutcome>;
}
