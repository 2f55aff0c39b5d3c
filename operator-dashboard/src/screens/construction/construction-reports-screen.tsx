'use client';

import type { OperatorConstructionReport } from '@holgabun/contracts/construction/construction';
import { CONSTRUCTION_REPORT_STATUSES } from '@holgabun/contracts/construction/construction-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getConstructionReport, listConstructionReports } from '../../api/construction';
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
import { ConstructionReportDialog } from './construction-report-dialog';
import { ConstructionStatusBadge } from './construction-status-badge';

export function ConstructionReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    CONSTRUCTION_REPORT_STATUSES,
    (value) => t(`construction.statuses.${value}`),
    'submitted',
  );
  const { openRecord } = useOpenRecord();
  const reports = usePagedQuery('constructionReports', listConstructionReports, { status });

  const columns: Column<OperatorConstructionReport>[] = [
    {
      header: t('construction.reportNo'),
      kind: 'compact',
      renderCell: (report) => report.reportNo,
    },
    {
      header: t('common.reporter'),
      kind: 'compact',
      renderCell: (report) => <Contact name={report.displayName} phone={report.phone} />,
    },
    { header: t('construction.site'), renderCell: (report) => report.siteAddress },
    {
      header: t('construction.startDate'),
      kind: 'compact',
      renderCell: (report) => formatDate(report.startDate),
    },
    {
      header: t('construction.weight'),
      kind: 'number',
      renderCell: ({ weightKg }) => t('construction.weightKg', { weightKg }),
    },
    {
      header: t('common.status'),
      renderCell: (report) => <ConstructionStatusBadge status={report.status} />,
    },
  ];

  return (
    <Screen title={t('navigation.construction')} description={t('construction.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={reports}
          columns={columns}
          emptyMessage={t('construction.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="constructionReport" fetchRecord={getConstructionReport}>
        {(report, closeDialog) => (
          <ConstructionReportDialog report={report} onClose={closeDialog} />
        )}
      </RecordDialogLoader>
    </Screen>
  );
}
