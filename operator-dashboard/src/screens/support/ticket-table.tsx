import { DAY_MS, HOUR_MS, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import type { OperatorTicket } from '@holgabun/contracts/support/operator-tickets';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerNow } from '../../api/server-time';
import { Contact } from '../../components/contact';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { TicketStatusBadge } from './ticket-status-badge';

function formatWaitingTime(t: TFunction, startedAt: string): string {
  const durationMs = Math.max(0, getServerNow().getTime() - Date.parse(startedAt));
  if (durationMs >= DAY_MS) {
    return t('tickets.durations.days', { value: Math.floor(durationMs / DAY_MS) });
  }
  if (durationMs >= HOUR_MS) {
    return t('tickets.durations.hours', { value: Math.floor(durationMs / HOUR_MS) });
  }
  return t('tickets.durations.minutes', { value: Math.floor(durationMs / MINUTE_MS) });
}

interface TicketTableProps {
  tickets: PagedQuery<OperatorTicket>;
  emptyMessage: string;
  onOpenRow: (ticket: OperatorTicket) => void;
}

export function TicketTable({ tickets, ...tableProps }: TicketTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const columns: Column<OperatorTicket>[] = [
    {
      header: t('tickets.question'),
      renderCell: ({ text }) => (
        <span className="line-clamp-2 max-w-md">{text || t('tickets.erased')}</span>
      ),
    },
    {
      header: t('users.user'),
      kind: 'compact',
      renderCell: ({ user }) => <Contact name={user?.displayName} phone={user?.phone} />,
    },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: t('tickets.waitingTime'),
      kind: 'compact',
      renderCell: ({ status, statusChangedAt }) =>
        status === 'open' && formatWaitingTime(t, statusChangedAt),
    },
    {
      header: t('tickets.assignee'),
      kind: 'compact',
      renderCell: ({ assigneeName }) =>
        assigneeName ?? <span className="text-muted">{t('tickets.unassigned')}</span>,
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => <TicketStatusBadge status={status} />,
    },
  ];
  return <PagedTable list={tickets} columns={columns} {...tableProps} />;
}
