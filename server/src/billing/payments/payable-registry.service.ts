import type { PayableType, Refund } from '@holgabun/contracts/billing/payments';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';

/** A locked record that can be paid for. It is valid until its transaction ends. */
export interface Payable {
  userId: string;
  /** Null when the record does not await a payment. */
  amountDueKrw: number | null;
  /** Moves the record to its paid status. It is called only for a payment of `amountDueKrw`. */
  markPaid(paymentId: string): Promise<void>;
}

export interface PayableHandler {
  readonly payableType: PayableType;
  /** What the payer sees on the gateway's checkout page. */
  readonly description: string;

  /** Locks the record's row. Every transaction locks the record before its payment, to avoid deadlocks. */
  lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null>;

  /** Called with the record locked, when the gateway confirms a refund that the domain requested. */
  completeRefund(manager: EntityManager, refund: Refund): Promise<void>;
}

/** Domains register here in `onModuleInit`, so that this module imports none of them. */
@Injectable()
export class PayableRegistry {
  private readonly handlers = new Map<PayableType, PayableHandler>();

  registerHandler(handler: PayableHandler): void {
    this.handlers.set(handler.payableType, handler);
  }

  getHandler(payableType: PayableType): PayableHandler {
    const handler = this.handlers.get(payableType);
    if (!handler) {
      throw new Error(`no handler is registered for payableType ${payableType}`);
    }
    return handler;
  }

  async lockPayable(
    manager: EntityManager,
    payableType: PayableType,
    orderRef: string,
  ): Promise<Payable | null> {
    return this.handlers.get(payableType)?.lockPayable(manager, orderRef) ?? null;
  }
}
