import { parseArgs } from 'node:util';
import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import type {
  DistrictImportReport,
  ImportedDistrict,
} from '@holgabun/contracts/districts/district-imports';
import { DistrictProfileEntity } from '../catalog/districts/district-profile.entity.ts';
import { readDistrictFile } from '../catalog/districts/import/district-file.ts';
import {
  applyDistrictFile,
  planDistrictImport,
} from '../catalog/districts/import/district-import.ts';
import { DISTRICT_TABLE_DEFINITION } from '../catalog/districts/import/district-rows.ts';
import { openTable } from '../platform/spreadsheets/table-reader.ts';
import { runWithDatabase } from './run-with-database.ts';
import { readTableFile, runImportCommand } from './table-import.ts';

const USAGE = 'Usage: npm run import:districts -- FILE [--dry-run]';
const MAX_LISTED_SKIP_COUNT = 20;

function formatDistrict(district: ImportedDistrict): string {
  const { districtCode, departmentName, departmentPhone, localOffices, notice } = district;
  const parts = [
    `${departmentName} ${departmentPhone}`,
    localOffices.length > 0 && `local offices: ${localOffices.length}`,
    notice,
  ];
  return `  ${districtCode} ${formatDistrictName(getDistrict(districtCode))}: ${parts.filter(Boolean).join('; ')}`;
}

function formatReport({
  changed,
  overridden,
  skipped,
  unchangedCount,
}: DistrictImportReport): string {
  const listedRows = skipped.rows.slice(0, MAX_LISTED_SKIP_COUNT);
  const unlistedCount = skipped.count - listedRows.length;
  return [
    `Districts changed: ${changed.count}`,
    ...changed.rows.map(formatDistrict),
    `Districts unchanged: ${unchangedCount}`,
    `Districts that keep an operator's values in place of these: ${overridden.count}`,
    ...overridden.rows.map(formatDistrict),
    `Rows skipped: ${skipped.count}`,
    ...listedRows.map(({ rowNumber, reason, text }) => `  row ${rowNumber}: ${reason} (${text})`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
  ].join('\n');
}

async function importDistricts(filePath: string, isDryRun: boolean): Promise<DistrictImportReport> {
  const table = await openTable(await readTableFile(filePath), DISTRICT_TABLE_DEFINITION, {});
  const file = await readDistrictFile(table, null);
  return runWithDatabase(
    async (dataSource) =>
      isDryRun
        ? (await planDistrictImport(dataSource.manager, file)).report
        : dataSource.transaction((manager) => applyDistrictFile(manager, file)),
    [DistrictProfileEntity],
  );
}

runImportCommand(USAGE, async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false } },
  });
  const [filePath, ...otherPaths] = positionals;
  if (!filePath || otherPaths.length > 0) {
    throw new Error(USAGE);
  }
  console.log(formatReport(await importDistricts(filePath, values['dry-run'])));
  if (values['dry-run']) {
    console.log('Dry run: no district was changed.');
  }
});
