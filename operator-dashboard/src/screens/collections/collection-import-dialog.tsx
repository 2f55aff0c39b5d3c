import {
  COLLECTION_IMPORT_FIELDS,
  type CollectionImportReport,
  type CollectionRow,
  REQUIRED_COLLECTION_IMPORT_FIELDS,
  type SkippedCollectionRow,
} from '@holgabun/contracts/orders/collection-imports';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyCollectionImport, previewCollectionImport } from '../../api/imports';
import { ImportDialog } from '../../components/imports/import-dialog';
import {
  createRowNumberColumn,
  createSkippedRowColumns,
} from '../../components/imports/report-columns';
import { createReportTab, ReportTabs } from '../../components/imports/report-tabs';
import type { Column } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';
import { formatCollectionFailure } from '../orders/order-text';

function CollectionReport({ report }: { report: CollectionImportReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const collectedColumns: Column<CollectionRow>[] = [
    createRowNumberColumn(t),
    {
      header: t('orders.reservationNo'),
      renderCell: (row) => formatReservationNo(row.reservationNo),
    },
    {
      header: t('collectionImport.fields.date'),
      renderCell: (row) => (row.date ? formatDate(row.date) : t('collectionImport.now')),
    },
  ];
  const failedColumns: Column<CollectionRow>[] = [
    ...collectedColumns,
    {
      header: t('common.reason'),
      renderCell: ({ failure }) => failure && formatCollectionFailure(t, failure),
    },
  ];
  const skippedColumns = createSkippedRowColumns<SkippedCollectionRow>(t, ({ reason }) =>
    t(`collectionImport.skipReasons.${reason}`),
  );

  return (
    <ReportTabs
      tabs={[
        createReportTab(t('orders.statuses.collected'), report.collected, collectedColumns),
        createReportTab(t('orders.statuses.collection_failed'), report.failed, failedColumns),
        createReportTab(t('navigation.discrepancies'), report.refunded, collectedColumns),
        createReportTab(t('imports.skipped'), report.skipped, skippedColumns),
      ]}
    />
  );
}

export function CollectionImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const fields = COLLECTION_IMPORT_FIELDS.map((name) => ({
    name,
    label: t(`collectionImport.fields.${name}`),
    isRequired: REQUIRED_COLLECTION_IMPORT_FIELDS.includes(name),
  }));
  return (
    <ImportDialog
      title={t('collectionImport.title')}
      description={t('collectionImport.description')}
      fields={fields}
      previewImport={previewCollectionImport}
      applyImport={applyCollectionImport}
      countChanges={({ collected, failed, refunded }) =>
        collected.count + failed.count + refunded.count
      }
      renderReport={(report) => <CollectionReport report={report} />}
      onClose={onClose}
    />
  );
}
