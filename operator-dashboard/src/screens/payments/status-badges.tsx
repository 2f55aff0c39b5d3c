import type { PaymentStatus, Refund } from '@holgabun/contracts/billing/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';

const STATUS_TONES: Record<PaymentStatus, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'neutral',
};

export function PaymentStatusBadge({ status }: { status: PaymentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`payments.statuses.${status}`)}</Badge>;
}

export function isFailedRefund({ status, failedAttemptCount }: Refund): boolean {
  return status === 'pending' && failedAttemptCount > 0;
}

export function RefundStatusBadge({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();
  if (refund.isRetryStopped) {
    return <Badge tone="warning">{t('refunds.awaitingTransfer')}</Badge>;
  }
  if (isFailedRefund(refund)) {
    return (
      <Badge tone="error">{t('refunds.stuck', { attemptCount: refund.failedAttemptCount })}</Badge>
    );
  }
  const { transferRef } = refund;
  return (
    <CaptionedText caption={transferRef && t('refunds.transferred', { transferRef })}>
      <Badge tone={refund.status === 'pending' ? 'warning' : 'success'}>
        {t(`refunds.statuses.${refund.status}`)}
      </Badge>
    </CaptionedText>
  );
}
