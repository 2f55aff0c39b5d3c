'use client';

import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import type {
  Settlement,
  SettlementBalance,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../../api/server-time';
import {
  type BalanceRow,
  exportBalances,
  listBalances,
  listSettlements,
} from '../../api/settlements';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { DownloadButton } from '../../components/download-button';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { TransferDialog } from './transfer-dialog';

export function SettlementsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatNumber } = useFormatters();
  const balances = usePagedQuery('settlementBalances', listBalances, {});
  const settlements = usePagedQuery('settlements', listSettlements, {});

  function renderTransferAction(balance: SettlementBalance): ReactNode {
    if (balance.amountKrw < 0) {
      return <span className="text-muted">{t('settlements.deductedLater')}</span>;
    }
    return (
      <DialogButton label={t('settlements.record.label')}>
        {(closeDialog) => <TransferDialog balance={balance} onClose={closeDialog} />}
      </DialogButton>
    );
  }

  const balanceColumns: Column<BalanceRow>[] = [
    {
      header: t('common.partner'),
      renderCell: (balance) => (
        <CaptionedText caption={formatBusinessNo(balance.businessNo)}>
          {balance.businessName || t('common.deletedUser')}
        </CaptionedText>
      ),
    },
    {
      header: t('settlements.account'),
      renderCell: ({ hasBankAccount }) => (
        <Badge tone={hasBankAccount ? 'success' : 'error'}>
          {t(hasBankAccount ? 'settlements.hasAccount' : 'settlements.noAccount')}
        </Badge>
      ),
    },
    {
      header: t('settlements.jobCount'),
      kind: 'number',
      renderCell: (balance) => formatNumber(balance.jobCount),
    },
    {
      header: t('settlements.refunds'),
      kind: 'number',
      renderCell: (balance) => formatMoney(balance.refundKrw),
    },
    {
      header: t('settlements.balance'),
      kind: 'number',
      renderCell: (balance) => <strong>{formatMoney(balance.amountKrw)}</strong>,
    },
    { header: t('settlements.transfer'), kind: 'number', renderCell: renderTransferAction },
  ];
  const settlementColumns: Column<Settlement>[] = [
    {
      header: t('settlements.recordedAt'),
      kind: 'compact',
      renderCell: (settlement) => formatDateTime(settlement.createdAt),
    },
    {
      header: t('common.partner'),
      renderCell: (settlement) => <Contact name={settlement.businessName} />,
    },
    { header: t('settlements.note'), renderCell: (settlement) => settlement.note },
    {
      header: t('settlements.amount'),
      kind: 'number',
      renderCell: (settlement) => formatMoney(settlement.amountKrw),
    },
  ];

  return (
    <Screen
      title={t('navigation.settlements')}
      description={t('settlements.description')}
      actions={
        <DownloadButton
          label={t('settlements.export')}
          fileName={`${t('navigation.settlements')} ${getServerDate()}.csv`}
          fetchFile={exportBalances}
        />
      }
    >
      <Card title={t('settlements.balances')}>
        <PagedTable
          list={balances}
          columns={balanceColumns}
          emptyMessage={t('settlements.noBalances')}
        />
      </Card>
      <Card title={t('settlements.history')}>
        <PagedTable
          list={settlements}
          columns={settlementColumns}
          emptyMessage={t('settlements.noHistory')}
        />
      </Card>
    </Screen>
  );
}
