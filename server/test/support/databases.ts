import { generateStorage } from '../../dev/temporary-storage.ts';

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export function generateDatabaseUrl() {
  return generateStorage().databaseUrl;
}
