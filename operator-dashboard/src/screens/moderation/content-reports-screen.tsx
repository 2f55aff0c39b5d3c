'use client';

import {
  CONTENT_REPORT_STATUSES,
  type OperatorContentReport,
} from '@holgabun/contracts/aggregation/moderation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getContentReport, listContentReports } from '../../api/moderation';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { ContentReportStatusBadge } from './content-report-status-badge';
import { ContentReportDialog } from './content-report-dialog';

export function ContentReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    CONTENT_REPORT_STATUSES,
    (value) => t(`moderation.statuses.${value}`),
    'open',
  );
  const { openRecord } = useOpenRecord();
  const reports = usePagedQuery('contentReports', listContentReports, { status });

  const columns: Column<OperatorContentReport>[] = [
    {
      header: t('common.reason'),
      kind: 'compact',
      renderCell: (report) => (
        <CaptionedText caption={t(`recordTypes.${report.targetType}`)}>
          {t(`moderation.reasons.${report.reason}`)}
        </CaptionedText>
      ),
    },
    {
      header: t('moderation.content'),
      renderCell: (report) => <span className="line-clamp-2 max-w-md">{report.content}</span>,
    },
    {
      header: t('moderation.reportedUser'),
      renderCell: (report) => <Contact name={report.reportedUserName} />,
    },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: (report) => formatDateTime(report.createdAt),
    },
    {
      header: t('common.status'),
      renderCell: (report) => <ContentReportStatusBadge status={report.status} />,
    },
  ];

  return (
    <Screen title={t('navigation.contentReports')} description={t('moderation.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={reports}
          columns={columns}
          emptyMessage={t('moderation.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="contentReport" fetchRecord={getContentReport}>
        {(report, closeDialog) => <ContentReportDialog report={report} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
