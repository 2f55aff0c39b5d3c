import { createDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/platform/database/migrate.ts';
import { generateDatabaseUrl } from './databases.ts';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase({ provide }) {
  // A rule that used the host's time zone in place of Seoul's would fail in this one.
  process.env.TZ = 'America/Los_Angeles';

  const templateUrl = generateDatabaseUrl();
  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
