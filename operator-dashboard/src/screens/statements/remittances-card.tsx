import type { Remittance, Statement } from '@holgabun/contracts/billing/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { voidRemittance } from '../../api/statements';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { type Column, DataTable } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useHasPermission } from '../../hooks/use-permission';
import { RemittanceDialog } from './remittance-dialog';
import { StatementBadge } from './statement-badge';

export function RemittancesCard({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const canRecord = useHasPermission('manage_statements');
  const { isClosed, owedKrw, remittedKrw, remittances } = statement;

  function renderStatus({ id, voidReason }: Remittance): ReactNode {
    if (voidReason) {
      return <Badge tone="neutral">{t('statements.voided')}</Badge>;
    }
    return canRecord ? (
      <ReasonButton
        texts={t('statements.void', { returnObjects: true })}
        onConfirm={(request) => voidRemittance(id, request)}
      />
    ) : (
      <Badge tone="success">{t('statements.recorded')}</Badge>
    );
  }

  const columns: Column<Remittance>[] = [
    { header: t('statements.date'), kind: 'compact', renderCell: ({ date }) => formatDate(date) },
    { header: t('statements.note'), renderCell: ({ note, voidReason }) => voidReason ?? note },
    {
      header: t('statements.amount'),
      kind: 'number',
      renderCell: ({ amountKrw, voidReason }) =>
        voidReason ? <s>{formatMoney(amountKrw)}</s> : formatMoney(amountKrw),
    },
    { header: t('common.status'), kind: 'number', renderCell: renderStatus },
  ];

  return (
    <Card
      title={t('statements.remittances')}
      toolbar={
        <>
          <StatementBadge {...statement} />
          {canRecord && isClosed && owedKrw !== remittedKrw && (
            <DialogButton
              variant="primary"
              label={t(owedKrw > 0 ? 'statements.remit.label' : 'statements.settleCredit.label')}
            >
              {(closeDialog) => <RemittanceDialog statement={statement} onClose={closeDialog} />}
            </DialogButton>
          )}
        </>
      }
    >
      {remittances.length > 0 ? (
        <DataTable rows={remittances} columns={columns} getRowId={({ id }) => id} />
      ) : (
        <p className="px-5 py-4 text-muted">
          {t(isClosed ? 'statements.noRemittances' : 'statements.openMonth')}
        </p>
      )}
    </Card>
  );
}
