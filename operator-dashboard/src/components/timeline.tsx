import type { StatusChange } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';
import { DetailSection } from './details';

interface TimelineProps {
  history: StatusChange[];
  statusLabels: Record<string, string>;
  /** For reasons that are codes. Any other reason is typed text. */
  formatReason?: (reason: string) => string;
}

export function Timeline({
  history,
  statusLabels,
  formatReason = String,
}: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <DetailSection title={t('common.history')}>
      <ol className="ml-1.5 space-y-3 border-l pl-5">
        {history.map((change, index) => (
          <li key={index} className="group relative">
            <span className="absolute -left-[25px] top-1.5 size-[9px] rounded-full bg-border-strong group-last:bg-primary" />
            <span className="mr-2 font-semibold">{statusLabels[change.status]}</span>
            <span className="text-xs text-muted">
              {formatDateTime(change.createdAt)} · {t(`common.actors.${change.actorType}`)}
            </span>
            {change.reason && <p className="whitespace-pre-line">{formatReason(change.reason)}</p>}
          </li>
        ))}
      </ol>
    </DetailSection>
  );
}
