import type { Order } from '@holgabun/contracts/orders/orders';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PayButton } from '../../components/payments/pay-button';
import { SummaryRow } from '../../components/ui';
import type { PaymentFlow } from '../../hooks/use-payment';
import { useServerNow } from '../../hooks/use-server-now';
import { formatCountdown } from '../../localization/formatters';

interface UnpaidOrderFooterProps {
  order: Order;
  paymentDueAt: string;
  payment: PaymentFlow;
  onExpired: () => unknown;
}

export function UnpaidOrderFooter({
  order,
  paymentDueAt,
  payment,
  onExpired,
}: UnpaidOrderFooterProps): ReactNode {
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
      <SummaryRow label={t('orders.unpaid.timeLeft')} value={formatCountdown(remainingMs)} />
      <PayButton
        payment={payment}
        amountKrw={order.totalKrw}
        disabledReason={isExpired ? t('orders.unpaid.expired') : undefined}
        onPress={() => payment.startPayment({ orderRef: order.id, amountKrw: order.totalKrw })}
      />
    </>
  );
}
