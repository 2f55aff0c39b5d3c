'use client';

import { type Refund, REFUND_STATUSES } from '@holgabun/contracts/billing/payments';
import { RotateCwIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { listRefunds, retryRefund } from '../../api/payments';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { ErrorNotice } from '../../components/notice';
import { PermissionGuard } from '../../components/permission-guard';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { PayableLink } from './payable-link';
import { RefundTransferDialog } from './refund-transfer-dialog';
import { isFailedRefund, RefundStatusBadge } from './status-badges';

function RefundStatusCell({ refund }: { refund: Refund }): ReactNode {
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
      <Button
        icon={RotateCwIcon}
        isPending={retryMutation.isPending}
        onClick={() => retryMutation.mutate()}
      >
        {t('common.retry')}
      </Button>
      {refund.isRejected && (
        <PermissionGuard permission="manage_payouts">
          <DialogButton label={t('refunds.transfer.label')}>
            {(closeDialog) => <RefundTransferDialog refund={refund} onClose={closeDialog} />}
          </DialogButton>
        </PermissionGuard>
      )}
      <ErrorNotice error={retryMutation.error} />
    </div>
  );
}

export function RefundsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    REFUND_STATUSES,
    (value) => t(`refunds.statuses.${value}`),
    'pending',
  );
  const refunds = usePagedQuery('refunds', listRefunds, { status });

  const columns: Column<Refund>[] = [
    {
      header: t('payments.requestedAt'),
      kind: 'compact',
      renderCell: (refund) => formatDateTime(refund.createdAt),
    },
    { header: t('common.service'), renderCell: (refund) => <PayableLink {...refund} /> },
    { header: t('common.reason'), renderCell: (refund) => t(`refunds.causes.${refund.cause}`) },
    {
      header: t('refunds.lastAttemptAt'),
      kind: 'compact',
      renderCell: ({ lastAttemptAt }) => lastAttemptAt && formatDateTime(lastAttemptAt),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (refund) => <strong>{formatMoney(refund.amountKrw)}</strong>,
    },
    { header: t('common.status'), renderCell: (refund) => <RefundStatusCell refund={refund} /> },
  ];

  return (
    <Screen title={t('navigation.refunds')} description={t('refunds.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable list={refunds} columns={columns} emptyMessage={t('refunds.empty')} />
      </Card>
    </Screen>
  );
}
