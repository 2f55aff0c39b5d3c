import { expect } from 'vitest';

async function countBlockedStatements(dataSource) {
  const [{ count }] = await dataSource.query(
    `SELECT count(*) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return count;
}

/**
 * Locks the rows `ids` of `table`, starts each call once the earlier ones wait for a lock, and then
 * releases the rows. The calls therefore overlap in a fixed order. Returns their results.
 */
export async function runBehindRowLock({ dataSource }, { table, ids }, calls) {
  const resultPromises = [];
  await dataSource.transaction(async (manager) => {
    await manager.query(`SELECT FROM ${table} WHERE id = ANY($1) FOR NO KEY UPDATE`, [ids]);
    for (const call of calls) {
      resultPromises.push(call());
      await expect.poll(() => countBlockedStatements(dataSource)).toBe(resultPromises.length);
    }
  });
  return Promise.all(resultPromises);
}
