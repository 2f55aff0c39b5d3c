import type { Stop } from '@holgabun/contracts/collections/stops';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import { CheckIcon, ListChecksIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CrewButton } from '../crew-button';
import { useOutboxEntries, useSaveVisit } from '../outbox/outbox-context';
import { EntryNotice, UndoButton } from './entry-status';
import { buildLineResult } from './line-results-form';
import { LineResultsDialog } from './line-results-dialog';

/** An item with the wrong size, or one that is not accepted, is not paid for. */
export function isLineCollectable({ collectedAt, collectionFailure }: OrderLine): boolean {
  const reason = collectionFailure?.reason;
  return !collectedAt && reason !== 'wrong_size' && reason !== 'not_accepted';
}

function ResultButtons({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const saveVisit = useSaveVisit(stop);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openLines = stop.items.filter((line) => !line.collectedAt);
  const collectableLines = openLines.filter(isLineCollectable);

  function collectLines(lines: OrderLine[]): void {
    saveVisit(lines.map((line) => buildLineResult(line, null)));
  }

  if (stop.validity === 'refunded') {
    return (
      <CrewButton onClick={() => collectLines(openLines)}>{t('crew.reportLoaded')}</CrewButton>
    );
  }
  if (stop.status !== 'scheduled') {
    return null;
  }
  return (
    <>
      {collectableLines.length > 0 && (
        <CrewButton
          variant={stop.validity === 'valid' ? 'primary' : 'secondary'}
          icon={CheckIcon}
          onClick={() => collectLines(collectableLines)}
        >
          {t(collectableLines.length < openLines.length ? 'crew.collectOthers' : 'crew.collect')}
        </CrewButton>
      )}
      <CrewButton
        icon={ListChecksIcon}
        aria-haspopup="dialog"
        onClick={() => setIsDialogOpen(true)}
      >
        {t('crew.lineResults')}
      </CrewButton>
      {isDialogOpen && <LineResultsDialog stop={stop} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

export function StopActions({ stop }: { stop: Stop }): ReactNode {
  const entry = useOutboxEntries().findLast(({ stopId }) => stopId === stop.id);
  const isReportedAsLoaded = stop.validity === 'refunded' && entry?.status === 'discrepancy';
  return (
    <div className="grid grid-cols-1 gap-2 empty:hidden">
      {/* The notice replaces the first button, so that a double tap does not undo the result. */}
      {entry && <EntryNotice entry={entry} />}
      {entry && <UndoButton entry={entry} />}
      {entry?.status !== 'queued' && !isReportedAsLoaded && <ResultButtons stop={stop} />}
    </div>
  );
}
