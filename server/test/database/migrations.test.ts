import { expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/platform/database/migrate.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { generateDatabaseUrl } from '../support/databases.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

it('builds the schema that the entities describe', async () => {
  // TypeORM reads array column types concurrently on one connection, which pg warns about.
  vi.spyOn(process, 'emitWarning').mockReturnValue();

  const { upQueries } = await testContext.dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

it('migrates an empty database when several replicas start together', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const migrations = runConcurrently(4, () => migrateDatabase(databaseUrl));

  await expect(migrations).resolves.toHaveLength(4);
});
