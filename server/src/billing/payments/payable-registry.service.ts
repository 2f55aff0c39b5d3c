import { PAYABLE_TYPES, type PayableType, type Refund } from '@holgabun/contracts/billing/payments';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { HandlerRegistry } from '../../platform/handler-registry.ts';

export interface DuePayment {
  amountKrw: number;
  /** The district whose statement lists the payment, or null for money that no district is owed. */
  districtCode: string | null;
  /** Applies a confirmed payment of `amountKrw` to the record. */
  markPaid(paymentId: string): Promise<void>;
}

/** A locked record that can be paid for. It is valid until its transaction ends. */
export interface Payable {
  userId: string;
  /** The order or request. Its payments share one refundable balance. */
  recordId: string;
  /** Null when the record does not await a payment. */
  duePayment: DuePayment | null;
}

export interface PayableHandler {
  /** What the payer sees on the gateway's checkout page. */
  readonly description: string;

  /** Locks the record's row. Every transaction locks the record before its payment, to avoid deadlocks. */
  lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null>;

  /**
   * Called with the record locked, when the gateway confirms a refund that the domain requested.
   * The handler notifies the payer.
   */
  completeRefund(manager: EntityManager, refund: Refund): Promise<void>;
}

@Injectable()
export class PayableRegistry extends HandlerRegistry<PayableType, PayableHandler> {
  constructor() {
    super(PAYABLE_TYPES);
  }
}
