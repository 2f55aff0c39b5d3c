import type { FeeImportReport, ImportedFeeRow } from '@holgabun/contracts/catalog/fee-imports';
import type { EntityManager } from 'typeorm';
import { groupRows } from '../../../platform/spreadsheets/row-iteration.ts';
import { findSeveralFeeGroups, getRowKey } from '../fee-keys.ts';
import { lockFeeTables, selectFeeRows } from '../fee-rows.ts';
import { assertHasRows, type FeeFile } from './fee-file.ts';
import { createFeeImportReport, type DistrictPlan } from './fee-import-report.ts';
import { diffFeeTable } from './fee-table-diff.ts';

const ROWS_PER_STATEMENT = 2000;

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

/** Updates each row that has an id, and inserts the others. */
async function upsertRows(
  manager: EntityManager,
  rows: readonly (ImportedFeeRow & { id?: string })[],
  now: Date,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await manager.query(
      `INSERT INTO fee_items
         (id, "districtCode", category, "itemName", "sizeLabel", "feeKrw", "updatedAt")
       SELECT coalesce(id, gen_random_uuid()), "districtCode", category, "itemName", "sizeLabel",
         "feeKrw", $2
       FROM json_populate_recordset(NULL::fee_items, $1)
       ON CONFLICT (id) DO UPDATE SET
         category = excluded.category, "itemName" = excluded."itemName",
         "sizeLabel" = excluded."sizeLabel", "feeKrw" = excluded."feeKrw", "updatedAt" = $2`,
      [JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT)), now],
    );
  }
}

async function applyPlan(manager: EntityManager, plan: DistrictPlan, now: Date): Promise<void> {
  const removedIds = [...plan.sampleRows, ...plan.removed].map((row) => row.id);
  const changedRows = plan.changed.map(({ previous, ...row }) => ({ ...row, id: previous.id }));
  await manager.query('DELETE FROM fee_items WHERE id = ANY($1)', [removedIds]);
  await upsertRows(manager, [...plan.added, ...changedRows], now);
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
