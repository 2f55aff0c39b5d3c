import type { TicketStatus } from '@holgabun/contracts/support/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`tickets.statuses.${status}`)}</Badge>;
}
