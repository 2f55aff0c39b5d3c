import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { CloudUploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/use-formatters';
import { CollapsibleSection } from '../collapsible-section';
import { CrewButton } from '../crew-button';
import { useOutbox, useOutboxEntries } from '../outbox/outbox-context';
import { isEntryPending, type OutboxEntry } from '../outbox/outbox-storage';
import { EntryNotice, UndoButton } from './entry-status';

function EntryCard({ entry, children }: { entry: OutboxEntry; children: ReactNode }): ReactNode {
  const { formatDateTime } = useFormatters();
  return (
    <div className="grid grid-cols-1 gap-2 rounded-card border bg-surface p-gutter">
      <div>
        <p className="text-lg font-bold tabular-nums">{formatReservationNo(entry.reservationNo)}</p>
        <p className="text-sm text-muted">{formatDateTime(entry.visit.visitedAt)}</p>
      </div>
      <EntryNotice entry={entry} />
      {children}
    </div>
  );
}

export function PendingCountBar(): ReactNode {
  const { t } = useTranslation();
  const pendingCount = useOutboxEntries().filter(isEntryPending).length;
  if (pendingCount === 0) {
    return null;
  }
  return (
    <p
      role="status"
      className="sticky bottom-3 flex items-center gap-2 rounded-card bg-foreground px-gutter py-3 text-sm font-medium text-surface shadow-lg"
    >
      <CloudUploadIcon className="size-5 shrink-0" />
      {t('crew.pendingCount', { pendingCount })}
    </p>
  );
}

/** A response can arrive long after the crew has left the stop. */
export function ResultWarnings(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const entries = useOutboxEntries().filter((entry) => entry.hasWarning);
  return entries.map((entry) => (
    <EntryCard key={entry.visit.id} entry={entry}>
      <CrewButton onClick={() => outbox.dismissWarning(entry.visit.id)}>
        {t('common.close')}
      </CrewButton>
    </EntryCard>
  ));
}

export function RecentResults(): ReactNode {
  const { t } = useTranslation();
  const entries = useOutboxEntries();
  if (entries.length === 0) {
    return null;
  }
  return (
    <CollapsibleSection title={t('crew.recentResults')} count={entries.length}>
      {entries.toReversed().map((entry) => (
        <EntryCard key={entry.visit.id} entry={entry}>
          <UndoButton entry={entry} />
        </EntryCard>
      ))}
    </CollapsibleSection>
  );
}
