import type { EntityManager } from 'typeorm';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';

interface SessionUserRow {
  userId: string;
  lastActiveAt: Date;
}

// Every request runs this statement, and the query builder would cost more than a short request's handler.
const SESSION_USER_STATEMENT = prepareStatement(`
  SELECT "userId", "lastActiveAt" FROM sessions JOIN users ON users.id = "userId"
  WHERE "tokenHash" = $1 AND "expiresAt" > $2`);

export async function findSessionUser(
  manager: EntityManager,
  tokenHash: string,
  now: Date,
): Promise<SessionUserRow | undefined> {
  const [row] = await queryRows<SessionUserRow>(manager, SESSION_USER_STATEMENT, [tokenHash, now]);
  return row;
}
