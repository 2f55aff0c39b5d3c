import type { SmsLogEntry, SmsStatus } from '@holgabun/contracts/messaging/sms';
import type { UserReport } from '@holgabun/contracts/support/operator-users';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTickets } from '../../api/support';
import { listUserReports, listUserSmsMessages } from '../../api/users';
import { Badge, type Tone } from '../../components/badge';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { getRecordHref } from '../../config/record-links';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { ContentReportStatusBadge } from '../moderation/content-report-status-badge';
import { TicketTable } from '../support/ticket-table';

const SMS_STATUS_TONES: Record<SmsStatus, Tone> = {
  queued: 'warning',
  sent: 'success',
  capped: 'error',
  dropped: 'neutral',
};

export function UserTickets({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const tickets = usePagedQuery('tickets', listTickets, { userId });
  return (
    <TicketTable
      tickets={tickets}
      emptyMessage={t('users.emptyList')}
      onOpenRow={({ id }) => router.push(getRecordHref({ type: 'support_ticket', id }))}
    />
  );
}

export function UserReports({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const reports = usePagedQuery('userReports', listUserReports, { userId });
  const columns: Column<UserReport>[] = [
    {
      header: t('users.reportRole'),
      renderCell: ({ isReporter }) => t(isReporter ? 'users.filedReport' : 'users.wasReported'),
    },
    {
      header: t('moderation.content'),
      renderCell: ({ targetType }) => t(`recordTypes.${targetType}`),
    },
    { header: t('common.reason'), renderCell: ({ reason }) => t(`moderation.reasons.${reason}`) },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: t('common.status'),
      renderCell: ({ status }) => <ContentReportStatusBadge status={status} />,
    },
  ];
  return (
    <PagedTable
      list={reports}
      columns={columns}
      emptyMessage={t('users.emptyList')}
      onOpenRow={({ id }) => router.push(getRecordHref({ type: 'content_report', id }))}
    />
  );
}

export function UserSmsMessages({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const messages = usePagedQuery('userSmsMessages', listUserSmsMessages, { userId });
  const columns: Column<SmsLogEntry>[] = [
    {
      header: t('auditLog.time'),
      kind: 'compact',
      renderCell: ({ sentAt, createdAt }) => formatDateTime(sentAt ?? createdAt),
    },
    { header: t('users.smsText'), renderCell: ({ text }) => text },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <Badge tone={SMS_STATUS_TONES[status]}>{t(`users.smsStatuses.${status}`)}</Badge>
      ),
    },
  ];
  return <PagedTable list={messages} columns={columns} emptyMessage={t('users.emptyList')} />;
}
