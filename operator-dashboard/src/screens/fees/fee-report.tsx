import type {
  ChangedFeeRow,
  FeeImportReport,
  SkippedFeeRow,
} from '@holgabun/contracts/catalog/fee-imports';
import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRowNumberColumn,
  createSkippedRowColumns,
} from '../../components/imports/report-columns';
import { createReportTab, ReportTabs } from '../../components/imports/report-tabs';
import { Notice } from '../../components/notice';
import type { Column } from '../../components/tables/data-table';
import { useFormatters } from '../../hooks/use-formatters';

type FeeLabels = Pick<FeeRow, 'districtCode' | 'category' | 'itemName' | 'sizeLabel'>;

export function FeeReport({ report }: { report: FeeImportReport }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatRegion } = useFormatters();

  /** The old values of the fields that the file changes. */
  function formatPreviousValues({ previous, ...row }: ChangedFeeRow): string {
    const labelFields = ['category', 'itemName', 'sizeLabel'] as const;
    const labels = labelFields
      .filter((field) => previous[field] !== row[field])
      .map((field) => previous[field]);
    const fees = previous.feeKrw === row.feeKrw ? [] : [formatMoney(previous.feeKrw)];
    return [...labels, ...fees].join(' · ');
  }

  const rowNumberColumn = createRowNumberColumn(t);
  const labelColumns: Column<FeeLabels>[] = [
    {
      header: t('common.district'),
      kind: 'compact',
      renderCell: (row) => formatRegion(row.districtCode),
    },
    { header: t('fees.fields.category'), renderCell: (row) => row.category },
    { header: t('fees.fields.itemName'), renderCell: (row) => row.itemName },
    { header: t('fees.fields.sizeLabel'), renderCell: (row) => row.sizeLabel },
  ];
  const feeColumn: Column<{ feeKrw: number }> = {
    header: t('fees.fields.feeKrw'),
    kind: 'number',
    renderCell: (row) => formatMoney(row.feeKrw),
  };
  const skippedColumns = createSkippedRowColumns<SkippedFeeRow>(t, ({ reason }) =>
    t(`feeImport.skipReasons.${reason}`),
  );
  const districtList = { count: report.districts.length, rows: report.districts };

  const tabs = [
    createReportTab(t('feeImport.added'), report.added, [
      rowNumberColumn,
      ...labelColumns,
      feeColumn,
    ]),
    createReportTab(t('feeImport.changed'), report.changed, [
      rowNumberColumn,
      ...labelColumns,
      { header: t('feeImport.previous'), kind: 'number', renderCell: formatPreviousValues },
      feeColumn,
    ]),
    createReportTab(t('feeImport.removed'), report.removed, [...labelColumns, feeColumn]),
    createReportTab(t('feeImport.kept'), report.kept, [
      rowNumberColumn,
      ...labelColumns,
      feeColumn,
    ]),
    createReportTab(t('imports.skipped'), report.skipped, skippedColumns),
    createReportTab(t('feeImport.severalFees'), report.severalFees, [
      rowNumberColumn,
      ...labelColumns,
      {
        header: t('fees.fields.feeKrw'),
        renderCell: (row) => row.feesKrw.map(formatMoney).join(' / '),
      },
    ]),
    createReportTab(t('feeImport.districts'), districtList, [
      { header: t('common.district'), renderCell: (row) => formatRegion(row.districtCode) },
      {
        header: t('fees.itemCount'),
        kind: 'number',
        renderCell: (row) => formatNumber(row.itemCount),
      },
      {
        header: t('feeImport.feeSum'),
        kind: 'number',
        renderCell: (row) => formatMoney(row.feeSumKrw),
      },
    ]),
  ];

  return (
    <div className="space-y-3">
      {report.removed.count > 0 && (
        <Notice tone="warning">
          {t('feeImport.removalWarning', { removedCount: report.removed.count })}
        </Notice>
      )}
      {report.kept.count > 0 && (
        <Notice tone="warning">
          {t('feeImport.keptWarning', { keptCount: report.kept.count })}
        </Notice>
      )}
      <ReportTabs tabs={tabs} />
      <p className="text-muted">
        {t('feeImport.footnote', { unchangedCount: report.unchangedCount })}
      </p>
    </div>
  );
}
