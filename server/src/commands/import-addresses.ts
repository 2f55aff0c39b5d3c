import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  type AddressFileReport,
  type AddressImportReport,
  importAddressFiles,
} from '../geo/import/address-import.ts';
import { COLUMN_COUNT, type SkipReason } from '../geo/import/entrance-row.ts';
import { runWithProgressBar } from './progress-bar.ts';
import { runCommand } from './run-command.ts';
import { runWithDatabase } from './run-with-database.ts';

const USAGE = 'Usage: npm run import:addresses -- FILE...';
// After the last byte is read, PostgreSQL merges and indexes for about this share of the reading time.
const MERGE_PROGRESS_RATIO = 0.5;

const SKIP_REASON_TEXTS: Record<SkipReason, string> = {
  column_count: `the row does not have ${COLUMN_COUNT} columns`,
  invalid_text: '도로명 is empty, or a name is too long or holds an invalid character',
  unknown_district: '시도명 and 시군구명 name no district',
  invalid_number: '지하여부, 건물본번 or 건물부번 is not a whole number',
  invalid_point: 'X and Y are not EPSG:5179 coordinates in Korea',
  missing_point: 'X and Y are empty, and 읍면동명 names no known neighbourhood',
};

const { format: formatCount } = new Intl.NumberFormat('en');

function formatFileReport({
  filePath,
  entranceCount,
  skippedCount,
  skippedRows,
}: AddressFileReport): string[] {
  const unlistedCount = skippedCount - skippedRows.length;
  return [
    `${filePath}: ${formatCount(entranceCount)} entrances, ${formatCount(skippedCount)} rows skipped`,
    ...skippedRows.map(
      ({ rowNumber, reason }) => `  row ${rowNumber}: ${SKIP_REASON_TEXTS[reason]}`,
    ),
    ...(unlistedCount > 0 ? [`  and ${formatCount(unlistedCount)} more`] : []),
  ];
}

function formatReport(report: AddressImportReport): string {
  return [
    ...report.files.flatMap(formatFileReport),
    `${formatCount(report.buildingCount)} buildings in ${report.districtCount} districts, ${formatCount(report.approximateCount)} without coordinates`,
    `${formatCount(report.addedCount)} added, ${formatCount(report.changedCount)} changed, ${formatCount(report.removedCount)} removed`,
  ].join('\n');
}

runCommand(async () => {
  const { positionals: filePaths } = parseArgs({ allowPositionals: true });
  if (filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const fileStats = await Promise.all(filePaths.map((filePath) => stat(filePath)));
  const byteCount = fileStats.reduce((sum, { size }) => sum + size, 0);
  const mergeProgress = Math.ceil(byteCount * MERGE_PROGRESS_RATIO);

  const report = await runWithDatabase((dataSource) =>
    runWithProgressBar('Importing addresses', byteCount + mergeProgress, async (advance) => {
      const result = await importAddressFiles(dataSource, filePaths, advance);
      advance(mergeProgress);
      return result;
    }),
  );
  console.log(formatReport(report));
});
