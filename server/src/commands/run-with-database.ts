import { DataSource, type DataSourceOptions } from 'typeorm';
import { databaseEnvironmentSchema, parseEnvironment } from '../platform/config/environment.ts';
import { migrateDatabase } from '../platform/database/migrate.ts';

/** Migrates the database at `DATABASE_URL` and runs `action` on it. The data source maps only `entities`. */
export async function runWithDatabase<Result>(
  action: (dataSource: DataSource) => Promise<Result>,
  entities: DataSourceOptions['entities'] = [],
): Promise<Result> {
  const { DATABASE_URL: url } = parseEnvironment(databaseEnvironmentSchema, process.env);
  await migrateDatabase(url);
  const dataSource = await new DataSource({ type: 'postgres', url, entities }).initialize();
  try {
    return await action(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
