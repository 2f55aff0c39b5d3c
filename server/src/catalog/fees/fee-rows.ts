import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import type { EntityManager } from 'typeorm';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';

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

/** Changes with every insert, update and delete, because `xmin` is the transaction that wrote a row. */
export async function getFeeTableHash(
  manager: EntityManager,
  districtCode: string,
): Promise<string | null> {
  const { tableHash } = await queryRow<{ tableHash: string | null }>(
    manager,
    `SELECT md5(string_agg(id || xmin::text, '' ORDER BY id)) AS "tableHash"
     FROM fee_items WHERE "districtCode" = $1`,
    [districtCode],
  );
  return tableHash;
}

/** Serializes imports and edits until the transaction ends. Readers are not blocked. */
export async function lockFeeTables(manager: EntityManager): Promise<void> {
  await acquireAdvisoryLock(manager, 'fee_items');
}
