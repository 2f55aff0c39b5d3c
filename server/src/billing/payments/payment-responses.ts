import type { Payment, Refund } from '@holgabun/contracts/billing/payments';
import type { PaymentEntity } from './payment.entity.ts';
import type { RefundEntity } from './refund.entity.ts';

export function toPayment(payment: PaymentEntity): Payment {
  return {
    id: payment.id,
    orderRef: payment.orderRef,
    payableType: payment.payableType,
    amountKrw: payment.amountKrw,
    refundedKrw: payment.refundedKrw,
    status: payment.status,
    providerRef: payment.providerRef,
    checkoutUrl: payment.checkoutUrl,
    createdAt: payment.createdAt.toISOString(),
  };
}

export function toRefund(refund: RefundEntity): Refund {
  return {
    ...refund,
    lastAttemptAt: refund.lastAttemptAt?.toISOString() ?? null,
    createdAt: refund.createdAt.toISOString(),
  };
}
