import { createDatabase } from '../../dev/databases.ts';
import {
  generateStorage,
  removeStorage,
  TEST_SERVER_VARIABLES,
} from '../../dev/temporary-storage.ts';
import { migrateDatabase } from '../../src/platform/database/migrate.ts';

/** Migrates the template database that each server clones, and names the storage of each worker. */
export default async function createTestStorage({ globalConfig, provide }) {
  Object.assign(process.env, TEST_SERVER_VARIABLES);

  const template = generateStorage();
  await createDatabase(template.databaseUrl);
  await migrateDatabase(template.databaseUrl);
  provide('templateUrl', template.databaseUrl);

  const workerStorages = Array.from({ length: globalConfig.maxWorkers }, generateStorage);
  provide('workerStorages', workerStorages);
  return () => Promise.all([template, ...workerStorages].map(removeStorage));
}
