import type { DataSource, EntityManager } from 'typeorm';

// Requests wait while the event loop handles a batch's rows.
const BATCH_SIZE = 200;

/**
 * Calls `processBatch`, each time in a new transaction, until it returns a row count below
 * `batchSize`. Short transactions keep a large job from blocking requests.
 */
export async function processInBatches(
  dataSource: DataSource,
  processBatch: (manager: EntityManager, batchSize: number) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await dataSource.transaction((manager) => processBatch(manager, BATCH_SIZE));
  } while (rowCount >= BATCH_SIZE);
}
