import { randomUUID } from 'node:crypto';
import type { FeeImportReport, ImportedFeeRow } from '@holgabun/contracts/fee-imports';
import type { FeeRow } from '@holgabun/contracts/fees';
import type { EntityManager } from 'typeorm';
import { findSeveralFeeGroups, getRowKey, groupRows } from '../fee-keys.ts';
import { deleteFeeRows, lockFeeTables, selectFeeRows, upsertFeeRows } from '../fee-rows.ts';
import { assertHasRows, type FeeFile } from './fee-file.ts';
import { createFeeImportReport, type DistrictPlan } from './fee-import-report.ts';
import { diffFeeTable } from './fee-table-diff.ts';

interface ApplyOptions {
  now: Date;
  /** Called after each district, with the number of file rows that it took. */
  onProgress?: (rowCount: number) => void;
}

async function planDistrict(
  manager: EntityManager,
  districtCode: string,
  fileRows: ImportedFeeRow[],
): Promise<DistrictPlan> {
  const equalRowGroups = [...(await groupRows(fileRows, getRowKey)).values()];
  const rows = equalRowGroups.map(([firstRow]) => firstRow);
  const storedRows = await selectFeeRows(manager, districtCode);
  const officialRows = storedRows.filter((row) => !row.isSample);
  return {
    districtCode,
    rows,
    duplicateRows: equalRowGroups.flatMap((group) => group.slice(1)),
    sampleRows: storedRows.filter((row) => row.isSample),
    severalFeeGroups: await findSeveralFeeGroups(rows),
    ...(await diffFeeTable(officialRows, rows)),
  };
}

async function planDistricts(manager: EntityManager, file: FeeFile): Promise<DistrictPlan[]> {
  const plans: DistrictPlan[] = [];
  for (const [districtCode, rows] of await groupRows(file.rows, (row) => row.districtCode)) {
    plans.push(await planDistrict(manager, districtCode, rows));
  }
  return plans;
}

function toFeeRow(id: string, row: ImportedFeeRow): FeeRow {
  const { districtCode, category, itemName, sizeLabel, feeKrw } = row;
  return { id, districtCode, category, itemName, sizeLabel, feeKrw, isSample: false };
}

/** Reports what `applyFeeFile` would do, and changes nothing. */
export async function previewFeeFile(
  manager: EntityManager,
  file: FeeFile,
): Promise<FeeImportReport> {
  return createFeeImportReport(await planDistricts(manager, file), file.skippedRows);
}

/** Replaces the table of each district in the file, and no other. Call it in a transaction. */
export async function applyFeeFile(
  manager: EntityManager,
  file: FeeFile,
  { now, onProgress }: ApplyOptions,
): Promise<FeeImportReport> {
  assertHasRows(file);
  await lockFeeTables(manager);
  const plans = await planDistricts(manager, file);
  for (const plan of plans) {
    const addedRows = plan.added.map((row) => toFeeRow(randomUUID(), row));
    const changedRows = plan.changed.map((row) => toFeeRow(row.previous.id, row));
    await deleteFeeRows(manager, [...plan.sampleRows, ...plan.removed]);
    await upsertFeeRows(manager, [...addedRows, ...changedRows], now);
    onProgress?.(plan.rows.length + plan.duplicateRows.length);
  }
  return createFeeImportReport(plans, file.skippedRows);
}
