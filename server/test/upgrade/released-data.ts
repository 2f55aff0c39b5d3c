import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { createDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/platform/database/migrate.ts';
import { createDedicatedTestContext } from '../support/test-context.ts';

// Release 1.0.0 wrote these files, with a record of every type in every status. They never change.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'version-1');

function readFixtureFile(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** The instant of the dump, and the ids and tokens of its open records. */
export const MANIFEST = JSON.parse(readFixtureFile('manifest.json'));

/**
 * What the release responded, without signed URLs and without the fee rows' aliases, which come from
 * the bundled dictionary. An entry without `token` is an operator's.
 */
export const RELEASED_RESPONSES = readFixtureFile('responses.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

async function restoreAndMigrate({ databaseUrl, mediaDirectory }) {
  await createDatabase(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFixtureFile('database.sql')).finally(() => client.end());
  await cp(path.join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });
  await migrateDatabase(databaseUrl);
}

export function createUpgradedTestContext() {
  return createDedicatedTestContext(
    {},
    { createStorage: restoreAndMigrate, startInstant: MANIFEST.now },
  );
}

export function createTokenClient(testContext, token) {
  return testContext.apiClient.withHeaders({ authorization: `Bearer ${token}` });
}
