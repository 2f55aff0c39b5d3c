export interface ChargeRequest {
  /** The idempotency key: the gateway creates one charge for it, however often it is sent. */
  paymentId: string;
  orderRef: string;
  amountKrw: number;
  description: string;
  customerName: string;
  /** The gateway fails a charge that the payer has not completed by this instant. */
  expiresAt: Date;
}

export interface Charge {
  status: 'pending' | 'paid' | 'failed';
  providerRef: string;
  checkoutUrl?: string | null;
}

export interface RefundRequest {
  /** The idempotency key. A retry repeats it after an unknown result, and has a new one after `failed`. */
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

  /**
   * Fails a pending charge, and returns a finished one unchanged. A charge that the gateway has not
   * received fails too, so that a delayed `createCharge` moves no money.
   */
  abstract cancelCharge(paymentId: string): Promise<Charge>;

  abstract refundCharge(request: RefundRequest): Promise<RefundOutcome>;
}
