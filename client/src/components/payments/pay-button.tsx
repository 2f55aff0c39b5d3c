import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isConnectionError } from '../../api/api-error';
import type { PaymentFlow } from '../../hooks/use-payment';
import { formatMoney } from '../../localization/formatters';
import { Button, Notice } from '../ui';

function PaymentNotice({ payment }: { payment: PaymentFlow }): ReactNode {
  const { t } = useTranslation();
  const { phase, requestError } = payment;

  if (phase === 'failed') {
    return <Notice tone="error" message={t('payments.failed')} />;
  }
  if (isConnectionError(requestError)) {
    return <Notice tone="error" message={t('payments.unknownResult')} />;
  }
  return requestError && <Notice tone="error" message={getErrorMessage(requestError)} />;
}

export function PendingPaymentPanel({
  payment,
  amountKrw,
}: {
  payment: PaymentFlow;
  amountKrw: number;
}): ReactNode {
  const { t } = useTranslation();
  const { reopenCheckout } = payment;
  const amount = formatMoney(amountKrw);
  return (
    <>
      <Notice
        icon="timer-sand"
        message={t(reopenCheckout ? 'payments.checkoutOpen' : 'payments.pending', { amount })}
        action={reopenCheckout && { label: t('payments.reopenCheckout'), onPress: reopenCheckout }}
      />
      <Button
        label={t('payments.abandon')}
        variant="outline"
        size="small"
        isLoading={payment.isAbandoning}
        requiresNetwork
        onPress={payment.abandonPayment}
      />
    </>
  );
}

interface PayButtonProps {
  payment: PaymentFlow;
  amountKrw: number;
  onPress: () => unknown;
  /** The record to pay for is still being created. */
  isPreparing?: boolean;
  disabledReason?: string;
}

/** The button of a screen's footer, under a notice about the last attempt. */
export function PayButton({
  payment,
  amountKrw,
  isPreparing,
  ...buttonProps
}: PayButtonProps): ReactNode {
  const { t } = useTranslation();
  const amount = formatMoney(amountKrw);
  const payLabel =
    payment.phase === 'failed' ? t('payments.payAgain', { amount }) : t('payments.pay', { amount });

  if (payment.phase === 'pending') {
    return <PendingPaymentPanel payment={payment} amountKrw={amountKrw} />;
  }
  return (
    <>
      <PaymentNotice payment={payment} />
      <Button
        label={amountKrw === 0 ? t('payments.submitFree') : payLabel}
        isLoading={isPreparing || payment.isBusy || payment.phase === 'paid'}
        requiresNetwork
        {...buttonProps}
      />
    </>
  );
}
