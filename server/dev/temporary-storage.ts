import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from './databases.ts';

/** The environment of a server under test. */
export const TEST_SERVER_VARIABLES = {
  // A rule that used the host's time zone in place of Seoul's would fail in this one.
  TZ: 'America/Los_Angeles',
  // A commit to a temporary database need not wait for the disk.
  PGOPTIONS: '-c synchronous_commit=off',
};

export interface TemporaryStorage {
  databaseUrl: string;
  mediaDirectory: string;
}

/** Names a database on the server of `DATABASE_URL`, and a directory. Neither exists yet. */
export function generateStorage(): TemporaryStorage {
  const name = `holgabun_test_${randomBytes(6).toString('hex')}`;
  return {
    databaseUrl: replaceDatabaseName(getDatabaseUrl(), name),
    mediaDirectory: path.join(tmpdir(), name),
  };
}

export async function removeStorage(storage: TemporaryStorage): Promise<void> {
  await dropDatabase(storage.databaseUrl);
  await rm(storage.mediaDirectory, { recursive: true, force: true });
}
