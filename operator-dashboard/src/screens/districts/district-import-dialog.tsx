import {
  DISTRICT_IMPORT_FIELDS,
  type DistrictImportReport,
  type ImportedDistrict,
  REQUIRED_DISTRICT_IMPORT_FIELDS,
  type SkippedDistrictRow,
} from '@holgabun/contracts/districts/district-imports';
import { UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyDistrictImport, previewDistrictImport } from '../../api/imports';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ImportDialog } from '../../components/imports/import-dialog';
import { createSkippedRowColumns } from '../../components/imports/report-columns';
import { createReportTab, ReportTabs } from '../../components/imports/report-tabs';
import type { Column } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

function DistrictReport({ report }: { report: DistrictImportReport }): ReactNode {
  const { t } = useTranslation();
  const { formatRegion } = useFormatters();
  const columns: Column<ImportedDistrict>[] = [
    {
      header: t('common.district'),
      kind: 'compact',
      renderCell: (row) => formatRegion(row.districtCode),
    },
    { header: t('districts.fields.departmentName'), renderCell: (row) => row.departmentName },
    {
      header: t('districts.fields.departmentPhone'),
      kind: 'compact',
      renderCell: (row) => row.departmentPhone,
    },
    { header: t('districts.fields.notice'), renderCell: (row) => row.notice },
  ];
  const skippedColumns = createSkippedRowColumns<SkippedDistrictRow>(t, (row) =>
    t(`districts.import.skipReasons.${row.reason}`),
  );
  return (
    <ReportTabs
      tabs={[
        createReportTab(t('districts.import.changed'), report.changed, columns),
        createReportTab(t('districts.import.overridden'), report.overridden, columns),
        createReportTab(t('imports.skipped'), report.skipped, skippedColumns),
      ]}
    />
  );
}

export function DistrictImportButton(): ReactNode {
  const { t } = useTranslation();
  const fields = DISTRICT_IMPORT_FIELDS.map((name) => ({
    name,
    label: t(`districts.fields.${name}`),
    isRequired: REQUIRED_DISTRICT_IMPORT_FIELDS.includes(name),
  }));
  return (
    <DialogButton label={t('districts.import.title')} icon={UploadIcon} variant="primary">
      {(closeDialog) => (
        <ImportDialog
          title={t('districts.import.title')}
          description={t('districts.import.description')}
          fields={fields}
          previewImport={previewDistrictImport}
          applyImport={applyDistrictImport}
          countChanges={(report) => report.changed.count}
          renderReport={(report) => <DistrictReport report={report} />}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}
