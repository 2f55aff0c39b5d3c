import { stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import {
  type AddressFileReport,
  type AddressImportReport,
  importAddressFiles,
  formatSkippedRow,
} from '../catalog/geo/import/address-import.ts';
import { runWithProgressBar } from './progress-bar.ts';
import { runCommand } from './run-command.ts';
import { runWithDatabase } from './run-with-database.ts';

const USAGE = 'Usage: npm run import:addresses -- FILE...';
// After the last byte is read, PostgreSQL merges and indexes for about this share of the reading time.
const MERGE_PROGRESS_RATIO = 0.5;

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
    ...skippedRows.map((row) => `  ${formatSkippedRow(row)}`),
    ...(unlistedCount > 0 ? [`  and ${formatCount(unlistedCount)} more`] : []),
  ];
}

function formatReport(report: AddressImportReport): string {
  return [
    ...report.files.flatMap(formatFileReport),
    `${formatCount(report.buildingCount)} buildings in ${report.districtCount} districts, ${formatCount(report.approximateCount)} without coordinates in their district`,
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
    runWithProgressBar(
      'Importing addresses',
      byteCount + mergeProgress,
      async (incrementProgress) => {
        const result = await importAddressFiles(dataSource, filePaths, incrementProgress);
        incrementProgress(mergeProgress);
        return result;
      },
    ),
  );
  console.log(formatReport(report));
});
