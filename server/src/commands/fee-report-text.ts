import { getDistrict } from '@holgabun/contracts/addresses/districts';
import type { FeeImportResult, FeeSkipReason } from '@holgabun/contracts/catalog/fee-imports';
import type { RowList, RowLocation, TableLayout } from '@holgabun/contracts/common/imports';
import { describeFeeRow } from '../catalog/fees/import/fee-import-report.ts';

const SKIP_REASON_TEXTS: Record<FeeSkipReason, string> = {
  heading_or_note: 'a heading, note or total without a fee of its own',
  missing_item_name: 'no item name',
  missing_fee: 'no fee',
  unreadable_fee: 'the fee is not one whole amount from 0 to 1,000,000 KRW',
  invalid_text: 'a cell is too long or holds an invalid character',
  extra_cells: 'more cells than the header; quote a cell that holds the delimiter',
  unknown_district: 'unknown province or district',
  abolished_district: 'the district was abolished; pass its successor as --district',
  other_district: 'not the district of --district',
  duplicate: 'duplicate of an earlier row',
};

function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

function formatLocation({ sheetName, rowNumber }: RowLocation): string {
  return sheetName ? `${sheetName} row ${rowNumber}` : `row ${rowNumber}`;
}

function formatSection<Row>(
  title: string,
  { count, rows }: RowList<Row>,
  formatRow: (row: Row) => string,
): string[] {
  if (count === 0) {
    return [];
  }
  const remainder = count > rows.length ? [`and ${formatNumber(count - rows.length)} more`] : [];
  const lines = [...rows.map(formatRow), ...remainder];
  return [`${title} (${formatNumber(count)}):`, ...lines.map((line) => `  ${line}`), ''];
}

function formatLayout({ headers, columns, ignoredSheetNames }: TableLayout): string[] {
  const fieldTexts = Object.entries(columns).map(
    ([field, columnNumber]) => `${field} = ${headers[columnNumber - 1] || columnNumber}`,
  );
  const usedNumbers = Object.values(columns);
  const ignoredHeaders = headers.filter((text, index) => text && !usedNumbers.includes(index + 1));
  const lists = {
    Columns: fieldTexts,
    'Ignored columns': ignoredHeaders,
    'Ignored sheets': ignoredSheetNames,
  };
  return Object.entries(lists)
    .filter(([, texts]) => texts.length > 0)
    .map(([title, texts]) => `${title}: ${texts.join(', ')}`);
}

export function formatFeeReport({ layout, report }: FeeImportResult): string {
  const { districts, skipped } = report;
  const listedSkips = skipped.rows.filter((row) => row.reason !== 'other_district');
  const counts = {
    added: report.added.count,
    changed: report.changed.count,
    removed: report.removed.count,
    unchanged: report.unchangedCount,
    skipped: skipped.count,
    'sample fees replaced': report.replacedSampleCount,
  };
  const lines = [
    ...formatSection(
      'Districts',
      { count: districts.length, rows: districts },
      (district) =>
        `${district.districtCode} ${district.districtName}: ${formatNumber(district.itemCount)} rows, fees sum to ${formatNumber(district.feeSumKrw)} KRW`,
    ),
    ...formatSection(
      'Items with several fees, all imported',
      report.severalFees,
      (item) =>
        `${formatLocation(item)}: ${getDistrict(item.districtCode).name} ${`${item.itemName} ${item.sizeLabel}`.trim()}: ${item.feesKrw.join(' / ')}`,
    ),
    ...formatSection(
      'Changed',
      report.changed,
      (row) => `${formatLocation(row)}: ${describeFeeRow(row.previous)} -> ${describeFeeRow(row)}`,
    ),
    ...formatSection(
      'Removed',
      report.removed,
      (row) => `${getDistrict(row.districtCode).name}: ${describeFeeRow(row)}`,
    ),
    ...formatSection(
      'Stored fees kept, because the file has no readable fee',
      report.kept,
      (row) => `${formatLocation(row)}: ${describeFeeRow(row)}`,
    ),
    ...formatSection(
      'Skipped',
      { count: skipped.count, rows: listedSkips },
      (row) => `${formatLocation(row)}: ${SKIP_REASON_TEXTS[row.reason]}: ${row.text}`,
    ),
    ...formatLayout(layout),
    Object.entries(counts)
      .map(([label, count]) => `${formatNumber(count)} ${label}`)
      .join(', '),
  ];
  return lines.join('\n');
}
