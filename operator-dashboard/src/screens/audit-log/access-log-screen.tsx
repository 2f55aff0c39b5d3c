'use client';

import type { AccessLogEntry } from '@holgabun/contracts/aggregation/operator-logs';
import { calendarDateSchema, idSchema } from '@holgabun/contracts/common/fields';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAccessLogEntries } from '../../api/operator-logs';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DateFilter } from '../../components/filters/date-filter';
import { RecordAnchor } from '../../components/record-anchor';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useUrlParam } from '../../hooks/use-url-param';
import { OperatorFilter } from './operator-filter';

function Subjects({ entry: { subjects, subjectCount } }: { entry: AccessLogEntry }): ReactNode {
  const { t } = useTranslation();
  const otherCount = subjectCount - subjects.length;
  return (
    <div className="flex flex-wrap gap-x-3 text-muted">
      {subjects.map((subject) => (
        <RecordAnchor key={subject.id} record={subject}>
          {subject.name || t('common.deletedUser')}
        </RecordAnchor>
      ))}
      {otherCount > 0 && <span>{t('accessLog.otherSubjects', { otherCount })}</span>}
      {subjectCount === 0 && t('accessLog.noSubject')}
    </div>
  );
}

function RequestSummary({
  entry: { permission, method, url },
}: {
  entry: AccessLogEntry;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <details>
      <summary className="cursor-pointer">
        {`${t(`accessLog.areas.${permission}`)} · ${t(method === 'GET' ? 'accessLog.read' : 'accessLog.write')}`}
      </summary>
      <code className="block max-w-xs break-all text-xs text-muted">{`${method} ${url}`}</code>
    </details>
  );
}

export function AccessLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [operatorId, setOperatorId] = useUrlParam('operatorId', idSchema);
  const [userId, setUserId] = useUrlParam('userId', idSchema);
  const [endDate, setEndDate] = useUrlParam('endDate', calendarDateSchema);
  const entries = usePagedQuery('accessLogEntries', listAccessLogEntries, {
    operatorId,
    userId,
    endDate,
  });

  const columns: Column<AccessLogEntry>[] = [
    {
      header: t('auditLog.time'),
      kind: 'compact',
      renderCell: (entry) => formatDateTime(entry.createdAt),
    },
    {
      header: t('common.actors.operator'),
      kind: 'compact',
      renderCell: (entry) => entry.operatorName,
    },
    { header: t('accessLog.ipAddress'), kind: 'compact', renderCell: (entry) => entry.ipAddress },
    { header: t('accessLog.request'), renderCell: (entry) => <RequestSummary entry={entry} /> },
    { header: t('accessLog.subjects'), renderCell: (entry) => <Subjects entry={entry} /> },
  ];

  return (
    <Screen title={t('navigation.accessLog')} description={t('accessLog.description')}>
      <Card
        toolbar={
          <>
            <OperatorFilter operatorId={operatorId} onChange={setOperatorId} />
            <DateFilter label={t('accessLog.endDate')} value={endDate} onChange={setEndDate} />
            {userId && (
              <Button icon={XIcon} onClick={() => setUserId(undefined)}>
                {t('accessLog.clearUserFilter')}
              </Button>
            )}
          </>
        }
      >
        <PagedTable list={entries} columns={columns} emptyMessage={t('auditLog.empty')} />
      </Card>
    </Screen>
  );
}
