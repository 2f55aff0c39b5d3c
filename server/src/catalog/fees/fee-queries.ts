import type { ImportedFeeRow } from '@holgabun/contracts/catalog/fee-imports';
import type { FeeRow, FeeTableStatus } from '@holgabun/contracts/catalog/fees';
import type { EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';

const ROWS_PER_STATEMENT = 2000;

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

export interface FeeTableStatistics {
  districtCode: string;
  status: FeeTableStatus;
  itemCount: number;
  updatedAt: Date;
}

export function selectFeeTableStatistics(manager: EntityManager): Promise<FeeTableStatistics[]> {
  return queryRows<FeeTableStatistics>(
    manager,
    `SELECT "districtCode", count(*) AS "itemCount", max("updatedAt") AS "updatedAt",
       CASE WHEN bool_or("isSample") THEN 'sample' ELSE 'official' END AS status
     FROM fee_items GROUP BY "districtCode"`,
  );
}

const ROW_VERSIONS_STATEMENT = prepareStatement(
  `SELECT xmin || ':' || count(*) AS version FROM fee_items
   WHERE "districtCode" = $1 GROUP BY xmin ORDER BY version`,
);

/**
 * Counts the rows by `xmin`, the transaction that wrote them. The rows of a finished transaction
 * only become fewer, so equal versions mean equal tables.
 */
export async function getFeeTableVersion(
  manager: EntityManager,
  districtCode: string,
): Promise<string> {
  const rows = await queryRows<{ version: string }>(manager, ROW_VERSIONS_STATEMENT, [
    districtCode,
  ]);
  return rows.map((row) => row.version).join();
}

/** Updates each row that has an id, and inserts the others. */
export async function upsertFeeRows(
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

export async function deleteFeeRows(manager: EntityManager, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) {
    await manager.query('DELETE FROM fee_items WHERE id = ANY($1)', [ids]);
  }
}

/** Serializes imports and edits until the transaction ends. Readers are not blocked. */
export async function lockFeeTables(manager: EntityManager): Promise<void> {
  await acquireAdvisoryLock(manager, 'fee_items');
}
