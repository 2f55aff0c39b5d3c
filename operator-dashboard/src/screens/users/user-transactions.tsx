import type { Payment, Refund } from '@holgabun/contracts/billing/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listUserPayments, listUserRefunds } from '../../api/users';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { PayableLink } from '../payments/payable-link';
import { PaymentStatusBadge, RefundStatusBadge } from '../payments/status-badges';

function useTransactionColumns(): Column<Payment | Refund>[] {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  return [
    {
      header: t('payments.requestedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    { header: t('users.record'), renderCell: (transaction) => <PayableLink {...transaction} /> },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: ({ amountKrw }) => formatMoney(amountKrw),
    },
  ];
}

export function UserPayments({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const payments = usePagedQuery('userPayments', listUserPayments, { userId });
  const columns: Column<Payment>[] = [
    ...useTransactionColumns(),
    {
      header: t('payments.refundedAmount'),
      kind: 'number',
      renderCell: ({ refundedKrw }) => refundedKrw > 0 && formatMoney(refundedKrw),
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => <PaymentStatusBadge status={status} />,
    },
  ];
  return <PagedTable list={payments} columns={columns} emptyMessage={t('users.emptyList')} />;
}

export function UserRefunds({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const refunds = usePagedQuery('userRefunds', listUserRefunds, { userId });
  const columns: Column<Refund>[] = [
    ...useTransactionColumns(),
    { header: t('common.reason'), renderCell: ({ cause }) => t(`refunds.causes.${cause}`) },
    {
      header: t('common.status'),
      renderCell: (refund) => <RefundStatusBadge refund={refund} />,
    },
  ];
  return <PagedTable list={refunds} columns={columns} emptyMessage={t('users.emptyList')} />;
}
