'use client';

import type { OperatorPayout } from '@holgabun/contracts/billing/payouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPayout, listPayouts } from '../../api/payouts';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { PayoutDialog } from './payout-dialog';
import { PayoutStatusBadge } from './payout-status-badge';

const FILTERS_IN_WORK_ORDER = [
  'missing',
  'overdue',
  'due',
  'transferred',
  'resolved',
  'written_off',
] as const;

export function MissingPayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    FILTERS_IN_WORK_ORDER,
    (value) => t(`payouts.statuses.${value}`),
    'missing',
  );
  const { openRecord } = useOpenRecord();
  const payouts = usePagedQuery('payouts', listPayouts, { status });

  const columns: Column<OperatorPayout>[] = [
    {
      header: t('payouts.seller'),
      renderCell: (payout) => <Contact name={payout.sellerName} phone={payout.sellerPhone} />,
    },
    {
      header: t('common.partner'),
      renderCell: (payout) => <Contact name={payout.partnerName} phone={payout.partnerPhone} />,
    },
    {
      header: t('common.service'),
      renderCell: (payout) => t(`recordTypes.${payout.recordType}`),
    },
    {
      header: t('payouts.collectedAt'),
      kind: 'compact',
      renderCell: (payout) => formatDateTime(payout.createdAt),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (payout) => formatMoney(payout.amountKrw),
    },
    {
      header: t('common.status'),
      renderCell: (payout) => <PayoutStatusBadge status={payout.status} />,
    },
  ];

  return (
    <Screen title={t('navigation.missingPayouts')} description={t('payouts.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={payouts}
          columns={columns}
          emptyMessage={t('payouts.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="payout" fetchRecord={getPayout}>
        {(payout, closeDialog) => <PayoutDialog payout={payout} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
