import type { CreatePaymentRequest } from '@holgabun/contracts/billing/payments';
import type { OrderAmendment, OrderDetail } from '@holgabun/contracts/orders/orders';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '../../components/payments/pay-button';
import { SummaryRow } from '../../components/ui';
import { type PaymentFlow, usePayment } from '../../hooks/use-payment';
import { useServerNow } from '../../hooks/use-server-now';
import { formatCountdown } from '../../localization/formatters';

interface PaymentFooterProps extends CreatePaymentRequest {
  paymentDueAt: string;
  payment: PaymentFlow;
  onExpired: () => unknown;
}

export function PaymentFooter({
  orderRef,
  amountKrw,
  paymentDueAt,
  payment,
  onExpired,
}: PaymentFooterProps): ReactNode {
  const { t } = useTranslation();
  const remainingMs = Date.parse(paymentDueAt) - useServerNow(SECOND_MS).getTime();
  const isExpired = remainingMs <= 0;

  useEffect(() => {
    if (isExpired) {
      onExpired();
    }
  }, [isExpired, onExpired]);

  return (
    <>
      {payment.phase !== 'pending' && (
        <SummaryRow label={t('orders.unpaid.timeLeft')} value={formatCountdown(remainingMs)} />
      )}
      <PayButton
        payment={payment}
        amountKrw={amountKrw}
        disabledReason={isExpired ? t('orders.unpaid.expired') : undefined}
        onPress={() => payment.startPayment({ orderRef, amountKrw })}
      />
    </>
  );
}

interface AmendmentPaymentFooterProps {
  order: OrderDetail;
  amendment: OrderAmendment;
  onExpired: () => unknown;
}

export function AmendmentPaymentFooter({
  order,
  amendment,
  onExpired,
}: AmendmentPaymentFooterProps): ReactNode {
  const { id, amountDueKrw, paymentDueAt } = amendment;
  const pendingPayment = order.pendingPayment?.orderRef === id ? order.pendingPayment : null;
  const payment = usePayment({ recordType: 'order', pendingPayment });
  return (
    paymentDueAt && (
      <PaymentFooter
        orderRef={id}
        amountKrw={amountDueKrw}
        paymentDueAt={paymentDueAt}
        payment={payment}
        onExpired={onExpired}
      />
    )
  );
}
