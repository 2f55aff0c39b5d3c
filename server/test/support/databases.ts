import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, replaceDatabaseName } from '../../dev/databases.ts';

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDatabaseUrl(), `holgabun_test_${randomBytes(6).toString('hex')}`);
}
