import type { EntityManager } from 'typeorm';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';

interface SessionUserRow {
  tokenHash: string;
  userId: string;
  lastActiveAt: Date;
}

// Every request runs this statement, and the query builder would cost more than a short request's handler.
const SESSION_USER_STATEMENT = prepareStatement(`
  SELECT "tokenHash", "userId", "lastActiveAt" FROM sessions JOIN users ON users.id = "userId"
  WHERE "tokenHash" = ANY($1) AND "expiresAt" > $2`);

/** Returns the session of each of `tokenHashes` at its index, or undefined for an invalid token. */
export async function findSessionUsers(
  manager: EntityManager,
  tokenHashes: readonly string[],
  now: Date,
): Promise<(SessionUserRow | undefined)[]> {
  const rows = await queryRows<SessionUserRow>(manager, SESSION_USER_STATEMENT, [tokenHashes, now]);
  const rowsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => rowsByTokenHash.get(tokenHash));
}
