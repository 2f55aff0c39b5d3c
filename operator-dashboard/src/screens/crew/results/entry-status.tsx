import { Undo2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../api/api-error';
import { translateError } from '../../../api/error-messages';
import type { Tone } from '../../../components/badge';
import { Notice } from '../../../components/notice';
import { CrewButton } from '../crew-button';
import { useOutbox } from '../outbox/outbox-context';
import type { OutboxEntry } from '../outbox/outbox-storage';

const STATUS_TONES: Record<OutboxEntry['status'], Tone> = {
  queued: 'info',
  undo_queued: 'info',
  recorded: 'success',
  outdated: 'warning',
  discrepancy: 'warning',
  refused: 'error',
};

export function EntryNotice({
  entry: { status, error, visit },
}: {
  entry: OutboxEntry;
}): ReactNode {
  const { t } = useTranslation();
  const failedCount = visit.results.filter((result) => result.failure).length;
  const collectedCount = visit.results.length - failedCount;
  const isUndoRefused = error && status !== 'refused';
  return (
    <Notice tone={error ? 'error' : STATUS_TONES[status]}>
      <p className="font-bold">
        {failedCount === 0
          ? t('orders.statuses.collected')
          : t('crew.resultCounts', { collectedCount, failedCount })}
      </p>
      <p>{t(`crew.entryStatuses.${isUndoRefused ? 'undo_refused' : status}`)}</p>
      {error && <p>{translateError(t, new ApiError(error))}</p>}
    </Notice>
  );
}

export function UndoButton({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  if (entry.error || entry.status === 'undo_queued') {
    return null;
  }
  return (
    <CrewButton icon={Undo2Icon} onClick={() => outbox.enqueueUndo(entry.visit.id)}>
      {t('crew.undo')}
    </CrewButton>
  );
}
