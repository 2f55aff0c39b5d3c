import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import {
  calculatePaidTotal,
  canReportNoShow,
  canResidentCancel,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/confirm-button';
import { useCancelCarryOut, useReportNoShow } from '../../../hooks/use-carry-out';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatMoney } from '../../../localization/formatters';

export function CancelActions({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const { id, priceKrw, pendingPayment } = request;
  const cancelMutation = useCancelCarryOut(id);
  const noShowMutation = useReportNoShow(id);
  const cancelLabel = t(priceKrw === null ? 'carryOut.cancel.request' : 'carryOut.cancel.booking');
  const unpaidMessage = pendingPayment
    ? t('payments.pendingRefundNote', { amount: formatMoney(pendingPayment.amountKrw) })
    : t('carryOut.cancel.unpaidMessage');
  const message =
    priceKrw === null
      ? unpaidMessage
      : t('carryOut.cancel.refundMessage', { amount: formatMoney(calculatePaidTotal(request)) });

  return (
    <>
      {canReportNoShow(request, now) && (
        <ConfirmButton
          label={t('carryOut.cancel.noShow')}
          variant="outline"
          size="small"
          question={t('carryOut.cancel.noShowTitle')}
          message={message}
          confirmLabel={cancelLabel}
          isDestructive
          mutation={noShowMutation}
        />
      )}
      {canResidentCancel(request) && (
        <ConfirmButton
          label={cancelLabel}
          variant="destructive"
          size="small"
          question={t('carryOut.cancel.title')}
          message={message}
          mutation={cancelMutation}
        />
      )}
    </>
  );
}
