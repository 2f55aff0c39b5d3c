import type { CarryOutDetail } from '@holgabun/contracts/carry-out';
import { canReportNoShow, canResidentCancel } from '@holgabun/contracts/carry-out-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useCancelCarryOut, useReportNoShow } from '../../../hooks/use-carry-out';
import { useConfirm } from '../../../hooks/use-confirm';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatMoney } from '../../../localization/formatters';

export function CancelActions({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const confirm = useConfirm();
  const cancellation = useCancelCarryOut();
  const noShowReport = useReportNoShow();
  const { id, priceKrw } = request;
  const cancelLabel = t(priceKrw === null ? 'carryOut.cancel.request' : 'carryOut.cancel.booking');
  const message =
    priceKrw === null
      ? t('carryOut.cancel.unpaidMessage')
      : t('carryOut.cancel.refundMessage', { amount: formatMoney(priceKrw) });

  async function cancelRequest(): Promise<void> {
    if (
      await confirm({
        title: t('carryOut.cancel.title'),
        message,
        confirmLabel: cancelLabel,
        isDestructive: true,
      })
    ) {
      cancellation.mutate(id);
    }
  }

  async function reportNoShow(): Promise<void> {
    if (
      await confirm({
        title: t('carryOut.cancel.noShowTitle'),
        message,
        confirmLabel: cancelLabel,
        isDestructive: true,
      })
    ) {
      noShowReport.mutate(id);
    }
  }

  return (
    <>
      {canReportNoShow(request, now) && (
        <Button
          label={t('carryOut.cancel.noShow')}
          variant="outline"
          size="small"
          isLoading={noShowReport.isPending}
          requiresNetwork
          onPress={reportNoShow}
        />
      )}
      {canResidentCancel(request) && (
        <Button
          label={cancelLabel}
          variant="destructive"
          size="small"
          isLoading={cancellation.isPending}
          requiresNetwork
          onPress={cancelRequest}
        />
      )}
    </>
  );
}
