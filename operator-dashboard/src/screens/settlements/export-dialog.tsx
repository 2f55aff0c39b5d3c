import type { SettlementExportRequest } from '@holgabun/contracts/billing/settlements';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSettlementExport } from '../../api/settlements';
import { Button } from '../../components/button';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { ErrorNotice, Notice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useFormatters } from '../../hooks/use-formatters';
import { TransferFileButton } from './transfer-file-button';

interface ExportDialogProps {
  request: SettlementExportRequest;
  onClose: () => void;
}

/** Confirms an export, then shows what it reserved and offers its file. */
export function ExportDialog({ request, onClose }: ExportDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const mutation = useApiMutation(() => createSettlementExport(request, idempotencyKey));

  if (!mutation.data) {
    return (
      <Dialog
        title={t('settlements.export.title')}
        description={t('settlements.export.description')}
        onClose={onClose}
        actions={
          <>
            <Button variant="ghost" disabled={mutation.isPending} onClick={onClose}>
              {t('common.back')}
            </Button>
            <Button
              variant="primary"
              isPending={mutation.isPending}
              onClick={() => mutation.mutate()}
            >
              {t('settlements.export.label')}
            </Button>
          </>
        }
      >
        <ErrorNotice error={mutation.error} />
      </Dialog>
    );
  }

  const { exportId, batchCount, amountKrw, skippedCount } = mutation.data;
  const result = batchCount > 0 ? 'exported' : 'nothingExported';
  return (
    <Dialog
      title={t(`settlements.${result}.title`)}
      description={t(`settlements.${result}.description`)}
      onClose={onClose}
      actions={batchCount > 0 && <TransferFileButton exportId={exportId} />}
    >
      <DetailList>
        <Detail label={t('settlements.batchCount')}>{formatNumber(batchCount)}</Detail>
        <Detail label={t('settlements.amount')}>{formatMoney(amountKrw)}</Detail>
      </DetailList>
      {skippedCount > 0 && (
        <Notice tone="warning">{t('settlements.skipped', { skippedCount })}</Notice>
      )}
    </Dialog>
  );
}
