import type {
  SettlementBalance,
  SettlementExportRequest,
} from '@holgabun/contracts/billing/settlements';
import { formatPhone } from '@holgabun/contracts/common/phone';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type BalanceRow, listBalances } from '../../api/settlements';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { BankAccountDialog } from './bank-account-dialog';
import { ExportDialog } from './export-dialog';
import { RepaymentDialog } from './repayment-dialog';
import { WriteOffDialog } from './write-off-dialog';

export function BalancesCard(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const balances = usePagedQuery('settlementBalances', listBalances, {});
  // The dialog is outside the table, because an export removes its own row.
  const [exportRequest, setExportRequest] = useState<SettlementExportRequest | null>(null);

  function renderPartner({
    businessName,
    businessNo,
    phone,
    isClosed,
  }: SettlementBalance): ReactNode {
    const details = [
      formatBusinessNo(businessNo),
      phone && formatPhone(phone),
      isClosed && t('settlements.closed'),
    ];
    return (
      <CaptionedText
        caption={<span className="whitespace-pre">{details.filter(Boolean).join('\n')}</span>}
      >
        {businessName || t('common.deletedUser')}
      </CaptionedText>
    );
  }

  function renderAccount(balance: SettlementBalance): ReactNode {
    const { bankAccount } = balance;
    return (
      <div className="flex flex-wrap items-center gap-2">
        {bankAccount ? (
          <CaptionedText
            caption={`${t(`common.banks.${bankAccount.bank}`)} · ${bankAccount.holderName}`}
          >
            {bankAccount.accountNo}
          </CaptionedText>
        ) : (
          <Badge tone="error">{t('settlements.noAccount')}</Badge>
        )}
        {balance.isClosed && (
          <DialogButton label={t('settlements.setAccount.label')}>
            {(closeDialog) => <BankAccountDialog balance={balance} onClose={closeDialog} />}
          </DialogButton>
        )}
      </div>
    );
  }

  function renderAction(balance: SettlementBalance): ReactNode {
    const { partnerId, amountKrw, bankAccount } = balance;
    if (amountKrw < 0) {
      return (
        <div className="flex justify-end gap-2">
          <DialogButton label={t('settlements.writeOff.label')}>
            {(closeDialog) => <WriteOffDialog balance={balance} onClose={closeDialog} />}
          </DialogButton>
          <DialogButton label={t('settlements.repay.label')}>
            {(closeDialog) => <RepaymentDialog balance={balance} onClose={closeDialog} />}
          </DialogButton>
        </div>
      );
    }
    return (
      <Button
        aria-haspopup="dialog"
        disabled={amountKrw === 0 || !bankAccount}
        onClick={() => setExportRequest({ partnerId })}
      >
        {t('settlements.exportOne')}
      </Button>
    );
  }

  const columns: Column<BalanceRow>[] = [
    { header: t('common.partner'), renderCell: renderPartner },
    { header: t('settlements.account'), renderCell: renderAccount },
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
      renderCell: ({ amountKrw }) => (
        <CaptionedText caption={amountKrw < 0 && t('settlements.debt')}>
          <strong>{formatMoney(amountKrw)}</strong>
        </CaptionedText>
      ),
    },
    { header: t('settlements.action'), kind: 'number', renderCell: renderAction },
  ];

  return (
    <Card
      title={t('settlements.balances')}
      toolbar={
        <Button
          variant="primary"
          aria-haspopup="dialog"
          disabled={!balances.data?.length}
          onClick={() => setExportRequest({})}
        >
          {t('settlements.export.label')}
        </Button>
      }
    >
      <PagedTable list={balances} columns={columns} emptyMessage={t('settlements.noBalances')} />
      {exportRequest && (
        <ExportDialog request={exportRequest} onClose={() => setExportRequest(null)} />
      )}
    </Card>
  );
}
