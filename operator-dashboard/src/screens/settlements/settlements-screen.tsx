'use client';

import {
  type OperatorSettlement,
  SETTLEMENT_STATUSES,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSettlement, listSettlements } from '../../api/settlements';
import { Card } from '../../components/card';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { BalancesCard } from './balances-card';
import { SettlementBadge, SettlementDialog } from './settlement-dialog';

export function SettlementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useFormatters();
  const { openRecord } = useOpenRecord();
  const { status, controlProps } = useStatusFilter(
    SETTLEMENT_STATUSES,
    (value) => t(`settlements.statuses.${value}`),
    'reserved',
  );
  const settlements = usePagedQuery('settlements', listSettlements, { status });

  const columns: Column<OperatorSettlement>[] = [
    {
      header: t('common.partner'),
      renderCell: (batch) => batch.businessName || t('common.deletedUser'),
    },
    {
      header: t('common.status'),
      kind: 'compact',
      renderCell: (batch) => <SettlementBadge settlement={batch} />,
    },
    {
      header: t('settlements.createdAt'),
      kind: 'compact',
      renderCell: (batch) => formatDateTime(batch.createdAt),
    },
    { header: t('settlements.note'), renderCell: (batch) => batch.note },
    {
      header: t('settlements.jobCount'),
      kind: 'number',
      renderCell: (batch) => formatNumber(batch.jobCount),
    },
    {
      header: t('settlements.amount'),
      kind: 'number',
      renderCell: (batch) => <strong>{formatMoney(batch.amountKrw)}</strong>,
    },
  ];

  return (
    <Screen title={t('navigation.settlements')} description={t('settlements.description')}>
      <BalancesCard />
      <Card title={t('settlements.batches')} toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={settlements}
          columns={columns}
          emptyMessage={t('settlements.noBatches')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="settlement" fetchRecord={getSettlement}>
        {(settlement, closeDialog) => (
          <SettlementDialog settlement={settlement} onClose={closeDialog} />
        )}
      </RecordDialogLoader>
    </Screen>
  );
}
