import type { FeeRow } from '@holgabun/contracts/fees';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../database/sql.ts';

const ROWS_PER_STATEMENT = 5000;

/** The whole table of a district, by item name and then by fee. */
export function selectFeeRows(manager: EntityManager, districtCode: string): Promise<FeeRow[]> {
  // Code point order is 가나다 order, whatever the locale of the database.
  return queryRows<FeeRow>(
    manager,
    `SELECT id, "districtCode", category, "itemName", "sizeLabel", "feeKrw", "isSample"
     FROM fee_items WHERE "districtCode" = $1
     ORDER BY "itemName" COLLATE "C", "feeKrw", "sizeLabel" COLLATE "C", id`,
    [districtCode],
  );
}

/** Makes imports and edits take turns until the transaction ends. Readers are not blocked. */
export async function lockFeeTables(manager: EntityManager): Promise<void> {
  await manager.query(`SELECT pg_advisory_xact_lock(hashtext('fee_items'))`);
}

export async function upsertFeeRows(
  manager: EntityManager,
  rows: readonly FeeRow[],
  updatedAt: Date,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    await manager.query(
      `INSERT INTO fee_items
         (id, "districtCode", category, "itemName", "sizeLabel", "feeKrw", "isSample", "updatedAt")
       SELECT id, "districtCode", category, "itemName", "sizeLabel", "feeKrw", "isSample", $2
       FROM json_populate_recordset(NULL::fee_items, $1)
       ON CONFLICT (id) DO UPDATE SET
         category = excluded.category, "itemName" = excluded."itemName",
         "sizeLabel" = excluded."sizeLabel", "feeKrw" = excluded."feeKrw",
         "isSample" = excluded."isSample", "updatedAt" = excluded."updatedAt"`,
      [JSON.stringify(rows.slice(offset, offset + ROWS_PER_STATEMENT)), updatedAt],
    );
  }
}

export async function deleteFeeRows(
  manager: EntityManager,
  rows: readonly FeeRow[],
): Promise<void> {
  if (rows.length > 0) {
    await manager.query('DELETE FROM fee_items WHERE id = ANY($1)', [rows.map((row) => row.id)]);
  }
}
