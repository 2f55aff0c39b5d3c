'use client';

import { type Refund, REFUND_STATUSES } from '@holgabun/contracts/billing/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRefunds } from '../../api/payments';
import { Card } from '../../components/card';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { PayableLink } from './payable-link';
import { RefundStatusCell } from './refund-status-cell';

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
