import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { workerLogger } from '../logging/worker-logger.ts';
import { MIGRATIONS } from './migrations/index.ts';

/** Applies pending migrations. An advisory lock serializes replicas that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = new DataSource({ type: 'postgres', url: databaseUrl, migrations: MIGRATIONS });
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
