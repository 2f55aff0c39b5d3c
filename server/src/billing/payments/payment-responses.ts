import type { Payment, Refund, Transaction } from '@holgabun/contracts/billing/payments';
import type { PaymentEntity } from './payment.entity.ts';
import type { RefundEntity } from './refund.entity.ts';

export function toPayment(payment: PaymentEntity): Payment {
  return {
    id: payment.id,
    orderRef: payment.orderRef,
    payableType: payment.payableType,
    recordId: payment.recordId,
    amountKrw: payment.amountKrw,
    refundedKrw: payment.refundedKrw,
    status: payment.status,
    providerRef: payment.providerRef,
    checkoutUrl: null,
    createdAt: payment.createdAt.toISOString(),
  };
}

/** The checkout page shows the payer's name and accepts the payment, so only the payer receives its URL. */
export function toOwnPayment(payment: PaymentEntity): Payment {
  return { ...toPayment(payment), checkoutUrl: payment.checkoutUrl };
}

export function toRefund(refund: RefundEntity): Refund {
  return {
    id: refund.id,
    paymentId: refund.paymentId,
    orderRef: refund.orderRef,
    payableType: refund.payableType,
    recordId: refund.recordId,
    amountKrw: refund.amountKrw,
    cause: refund.cause,
    status: refund.status,
    failedAttemptCount: refund.failedAttemptCount,
    lastAttemptAt: refund.lastAttemptAt?.toISOString() ?? null,
    isRejected: refund.isRejected,
    isRetryStopped: refund.isRetryStopped,
    transferRef: refund.transferRef,
    createdAt: refund.createdAt.toISOString(),
  };
}

/** Leaves out what the gateway has not confirmed, and amounts of 0 KRW, which it never receives. */
export function toTransactions(payments: PaymentEntity[], refunds: RefundEntity[]): Transaction[] {
  const chargeTransactions = payments.flatMap<Transaction>(({ amountKrw, paidAt }) =>
    paidAt ? { type: 'charge', amountKrw, occurredAt: paidAt.toISOString() } : [],
  );
  const refundTransactions = refunds.flatMap<Transaction>(({ amountKrw, refundedAt }) =>
    refundedAt ? { type: 'refund', amountKrw, occurredAt: refundedAt.toISOString() } : [],
  );
  return [...chargeTransactions, ...refundTransactions]
    .filter((transaction) => transaction.amountKrw > 0)
    .sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
}
