import type { Refund } from '@holgabun/contracts/billing/payments';
import { RotateCwIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { resumeRefundRetries, retryRefund, stopRefundRetries } from '../../api/payments';
import { Button } from '../../components/button';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ErrorNotice } from '../../components/notice';
import { PermissionGuard } from '../../components/permission-guard';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { RefundTransferDialog } from './refund-transfer-dialog';
import { isFailedRefund, RefundStatusBadge } from './status-badges';

function TransferActions({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();
  if (!refund.isRetryStopped) {
    return (
      <ConfirmButton
        texts={t('refunds.stopRetries', { returnObjects: true })}
        onConfirm={() => stopRefundRetries(refund.id)}
      />
    );
  }
  return (
    <>
      <DialogButton label={t('refunds.transfer.label')}>
        {(closeDialog) => <RefundTransferDialog refund={refund} onClose={closeDialog} />}
      </DialogButton>
      <ConfirmButton
        texts={t('refunds.resumeRetries', { returnObjects: true })}
        onConfirm={() => resumeRefundRetries(refund.id)}
      />
    </>
  );
}

export function RefundStatusCell({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation();

  async function retryRefundWithToast(): Promise<void> {
    const { status } = await retryRefund(refund.id);
    if (status === 'refunded') {
      toast.success(t('refunds.retrySucceeded'));
    } else {
      toast.error(t('refunds.retryFailed'));
    }
  }

  const retryMutation = useApiMutation(retryRefundWithToast);
  if (!isFailedRefund(refund)) {
    return <RefundStatusBadge refund={refund} />;
  }
  return (
    <div className="flex flex-wrap items-center gap-2">
      <RefundStatusBadge refund={refund} />
      {!refund.isRetryStopped && (
        <Button
          icon={RotateCwIcon}
          isPending={retryMutation.isPending}
          onClick={() => retryMutation.mutate()}
        >
          {t('common.retry')}
        </Button>
      )}
      {refund.isRejected && (
        <PermissionGuard permission="manage_payouts">
          <TransferActions refund={refund} />
        </PermissionGuard>
      )}
      <ErrorNotice error={retryMutation.error} />
    </div>
  );
}
