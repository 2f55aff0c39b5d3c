import { readdir } from 'node:fs/promises';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { DataSource, type MigrationInterface } from 'typeorm';
import { workerLogger } from '../logging/worker-logger.ts';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

type MigrationClass = new () => MigrationInterface;

/** TypeORM sorts the classes by the timestamp in their names. A released migration never changes. */
async function importMigrations(): Promise<MigrationClass[]> {
  const fileNames = (await readdir(MIGRATIONS_URL)).filter((name) => /\.[jt]s$/.test(name));
  const modules: Record<string, MigrationClass>[] = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, MIGRATIONS_URL).href)),
  );
  return modules.flatMap((moduleExports) => Object.values(moduleExports));
}

/** Applies pending migrations. An advisory lock serializes replicas that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const migrations = await importMigrations();
  const dataSource = new DataSource({ type: 'postgres', url: databaseUrl, migrations });
  await dataSource.initialize();
  try {
    // Closing the connection releases the lock.
    await dataSource.createQueryRunner().query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await migrateJobQueue({ connectionString: databaseUrl, logger: workerLogger });
    await dataSource.runMigrations({ transaction: 'all' });
  } finally {
    await dataSource.destroy();
  }
}
