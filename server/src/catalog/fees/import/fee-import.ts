import type { FeeImportReport, ImportedFeeRow } from '@holgabun/contracts/catalog/fee-imports';
import type { EntityManager } from 'typeorm';
import { groupRows } from '../../../platform/spreadsheets/row-iteration.ts';
import { findSeveralFeeGroups, getRowKey } from '../fee-keys.ts';
import { deleteFeeRows, lockFeeTables, selectFeeRows, upsertFeeRows } from '../fee-queries.ts';
import { assertHasRows, type FeeFile } from './fee-file.ts';
import { createFeeImportReport, type DistrictPlan } from './fee-import-report.ts';
import type { UnpricedRow } from './fee-row-collector.ts';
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
  unpricedRows: UnpricedRow[],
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
    ...(await diffFeeTable(officialRows, rows, unpricedRows)),
  };
}

async function planDistricts(manager: EntityManager, file: FeeFile): Promise<DistrictPlan[]> {
  const plans: DistrictPlan[] = [];
  const unpricedRowsByDistrict = await groupRows(file.unpricedRows, (row) => row.districtCode);
  for (const [districtCode, rows] of await groupRows(file.rows, (row) => row.districtCode)) {
    const unpricedRows = unpricedRowsByDistrict.get(districtCode) ?? [];
    plans.push(await planDistrict(manager, districtCode, rows, unpricedRows));
  }
  return plans;
}

async function applyPlan(manager: EntityManager, plan: DistrictPlan, now: Date): Promise<void> {
  const removedIds = [...plan.sampleRows, ...plan.removed].map((row) => row.id);
  const changedRows = plan.changed.map(({ previous, ...row }) => ({ ...row, id: previous.id }));
  await deleteFeeRows(manager, removedIds);
  await upsertFeeRows(manager, [...plan.added, ...changedRows], now);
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
    await applyPlan(manager, plan, now);
    onProgress?.(plan.rows.length + plan.duplicateRows.length);
  }
  return createFeeImportReport(plans, file.skippedRows);
}
