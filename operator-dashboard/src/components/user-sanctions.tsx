import type { SanctionAction, SanctionHistory } from '@holgabun/contracts/identity/user-sanctions';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applySanction, getSanctionHistory } from '../api/user-sanctions';
import { useFormatters } from '../hooks/use-formatters';
import { Badge, type Tone } from './badge';
import { DetailSection } from './details';
import { ReasonButton } from './dialogs/reason-button';
import { QueryBoundary } from './query-states';

const ACTION_TONES: Record<SanctionAction, Tone> = {
  warn: 'warning',
  suspend: 'error',
  reinstate: 'success',
};

function listAvailableActions({ isDeleted, isSuspended }: SanctionHistory): SanctionAction[] {
  if (isDeleted) {
    return [];
  }
  return isSuspended ? ['reinstate'] : ['warn', 'suspend'];
}

function SanctionList({ sanctions }: Pick<SanctionHistory, 'sanctions'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (sanctions.length === 0) {
    return <p className="text-muted">{t('sanctions.empty')}</p>;
  }
  return (
    <ul className="space-y-2">
      {sanctions.map(({ id, action, reason, operatorName, createdAt }) => (
        <li key={id} className="flex flex-wrap items-baseline gap-x-3 gap-y-1">
          <Badge tone={ACTION_TONES[action]}>{t(`sanctions.states.${action}`)}</Badge>
          <span className="min-w-0 flex-1 whitespace-pre-line">{reason}</span>
          <span className="text-xs text-muted">{`${operatorName} · ${formatDateTime(createdAt)}`}</span>
        </li>
      ))}
    </ul>
  );
}

/** A user's warnings and suspensions, with the buttons that add one. It needs `manage_users`. */
export function UserSanctions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['userSanctions', userId],
    queryFn: () => getSanctionHistory(userId),
  });
  return (
    <DetailSection title={t('sanctions.title')}>
      <QueryBoundary query={query}>
        {(history) => (
          <div className="space-y-3">
            <SanctionList sanctions={history.sanctions} />
            <div className="flex flex-wrap gap-2">
              {listAvailableActions(history).map((action) => (
                <ReasonButton
                  key={action}
                  variant={action === 'suspend' ? 'destructive' : undefined}
                  texts={t(`sanctions.${action}`, { returnObjects: true })}
                  onConfirm={(request, key) => applySanction(userId, action, request, key)}
                />
              ))}
            </div>
          </div>
        )}
      </QueryBoundary>
    </DetailSection>
  );
}
