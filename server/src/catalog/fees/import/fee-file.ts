import { findDistrict } from '@holgabun/contracts/addresses/districts';
import type {
  FeeImportField,
  ImportedFeeRow,
  SkippedFeeRow,
} from '@holgabun/contracts/catalog/fee-imports';
import { ApiError } from '../../../platform/http/api-error.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import type { Table } from '../../../platform/spreadsheets/table-reader.ts';
import { FeeRowCollector, type UnpricedRow } from './fee-row-collector.ts';
import { joinWrappedSizes } from './wrapped-sizes.ts';

export interface FeeFile {
  rows: ImportedFeeRow[];
  skippedRows: SkippedFeeRow[];
  unpricedRows: UnpricedRow[];
}

/**
 * `districtCode` is the district of a file that names none, and selects one from any other file.
 * Rows of districts outside `scope` are skipped.
 */
export async function readFeeFile(
  table: Table<FeeImportField>,
  districtCode: string | undefined,
  scope: DistrictScope = null,
): Promise<FeeFile> {
  const selectedDistrict = districtCode ? findDistrict(districtCode) : undefined;
  const collector = new FeeRowCollector(selectedDistrict, scope);
  for await (const record of joinWrappedSizes(table.readRecords())) {
    collector.addRecord(record);
  }
  const { rows, skippedRows, unpricedRows } = collector;
  const lacksDistrict = skippedRows.some((row) => row.reason === 'unknown_district');
  if (rows.length === 0 && lacksDistrict && !selectedDistrict) {
    throw new ApiError(
      'IMPORT_DISTRICT_REQUIRED',
      'districtCode is required, because no row of the file names a known province and district',
    );
  }
  return { rows, skippedRows, unpricedRows };
}

export function assertHasRows({ rows, skippedRows }: FeeFile): void {
  if (rows.length > 0) {
    return;
  }
  const examples = skippedRows
    .slice(0, 5)
    .map(({ rowNumber, reason, text }) => `; row ${rowNumber}: ${reason} (${text})`);
  throw new ApiError('IMPORT_HAS_NO_ROWS', `file has no fee row to import${examples.join('')}`);
}
