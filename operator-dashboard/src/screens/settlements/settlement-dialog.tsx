import {
  getLedgerEntryType,
  getSettlementState,
  type OperatorSettlementDetail,
  type Settlement,
  type SettlementEntry,
} from '@holgabun/contracts/billing/settlements';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { releaseSettlement } from '../../api/settlements';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { type Column, DataTable } from '../../components/tables/data-table';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { TransferDialog } from './transfer-dialog';
import { TransferFileButton } from './transfer-file-button';

const STATUS_TONES = {
  reserved: 'warning',
  transferred: 'success',
  voided: 'neutral',
  reversed: 'neutral',
} as const;

export function SettlementBadge({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[settlement.status]}>
      {t(`settlements.statuses.${getSettlementState(settlement)}`)}
    </Badge>
  );
}

function SettlementActions({ settlement }: { settlement: OperatorSettlementDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, status, exportId } = settlement;
  const action = status === 'reserved' ? 'void' : 'reverse';
  return (
    <>
      {/* The key closes an open form when another operator changes the status, so that a void never becomes a reversal. */}
      <ReasonButton
        key={action}
        texts={t(`settlements.${action}`, { returnObjects: true })}
        onConfirm={(request, idempotencyKey) =>
          releaseSettlement(id, action, request, idempotencyKey)
        }
      />
      {status === 'reserved' && exportId && <TransferFileButton exportId={exportId} />}
      {status === 'reserved' && (
        <DialogButton variant="primary" label={t('settlements.record.label')}>
          {(closeDialog) => <TransferDialog settlement={settlement} onClose={closeDialog} />}
        </DialogButton>
      )}
    </>
  );
}

export function SettlementDialog({
  settlement,
  onClose,
}: {
  settlement: OperatorSettlementDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { status, bankAccount, entries } = settlement;
  const statusLabels = t('settlements.statuses', { returnObjects: true });
  const transferredLabel =
    statusLabels[getSettlementState({ ...settlement, status: 'transferred' })];

  function describeEntry(entry: SettlementEntry): string {
    const entryType = getLedgerEntryType(entry);
    if (entryType === 'carriedForward') {
      return t('settlements.carriedForward');
    }
    const jobLabel = entry.items || t('common.deletedUser');
    return entryType === 'compensation'
      ? `${t('settlements.compensation')} · ${jobLabel}`
      : jobLabel;
  }

  const columns: Column<SettlementEntry>[] = [
    {
      header: t('settlements.entryDate'),
      kind: 'compact',
      renderCell: (entry) => formatDate(entry.date),
    },
    {
      header: t('settlements.items'),
      renderCell: describeEntry,
    },
    {
      header: t('statements.amount'),
      kind: 'number',
      renderCell: (entry) => formatMoney(entry.amountKrw),
    },
  ];

  return (
    <Dialog
      title={settlement.businessName || t('common.deletedUser')}
      badge={<SettlementBadge settlement={settlement} />}
      width="medium"
      onClose={onClose}
      actions={
        (status === 'reserved' || status === 'transferred') && (
          <SettlementActions settlement={settlement} />
        )
      }
    >
      <DetailList>
        <Detail label={t('settlements.amount')}>
          <strong>{formatMoney(settlement.amountKrw)}</strong>
        </Detail>
        <Detail label={t('settlements.account')}>
          {bankAccount &&
            `${t(`common.banks.${bankAccount.bank}`)} ${bankAccount.accountNo} · ${bankAccount.holderName}`}
        </Detail>
        <Detail label={t('settlements.businessNo')}>
          {formatBusinessNo(settlement.businessNo)}
        </Detail>
        <Detail label={t('settlements.batchNo')}>{settlement.id}</Detail>
        <Detail label={t('settlements.note')}>{settlement.note}</Detail>
      </DetailList>
      {entries.length > 0 && (
        <Card>
          <DataTable rows={entries} columns={columns} />
        </Card>
      )}
      <Timeline
        history={settlement.history}
        statusLabels={{ ...statusLabels, transferred: transferredLabel }}
      />
    </Dialog>
  );
}
