import type { Statement } from '@holgabun/contracts/billing/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';

const STATE_TONES = {
  open: 'neutral',
  remitted: 'success',
  due: 'warning',
  credit: 'info',
} as const;

type StatementBadgeProps = Pick<Statement, 'isClosed' | 'owedKrw' | 'remittedKrw'>;

function getState({
  isClosed,
  owedKrw,
  remittedKrw,
}: StatementBadgeProps): keyof typeof STATE_TONES {
  if (!isClosed) {
    return 'open';
  }
  if (remittedKrw === owedKrw) {
    return 'remitted';
  }
  return owedKrw > 0 ? 'due' : 'credit';
}

export function StatementBadge(props: StatementBadgeProps): ReactNode {
  const { t } = useTranslation();
  const state = getState(props);
  return <Badge tone={STATE_TONES[state]}>{t(`statements.states.${state}`)}</Badge>;
}
