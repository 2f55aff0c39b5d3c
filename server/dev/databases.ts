import pg from 'pg';
import { getErrorMessage } from '../src/platform/logging/error-message.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/holgabun';
const MISSING_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the server that `databaseUrl` names. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** One line that names the address and the fix, without the password. */
function createConnectionError(databaseUrl: string, error: unknown): Error {
  const { username, host } = new URL(databaseUrl);
  const reason = getErrorMessage(error);
  return new Error(
    `Cannot use PostgreSQL at ${username}@${host} (${reason}). ` +
      'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/holgabun.',
  );
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? getQuotedName(templateUrl) : `template0 ENCODING 'UTF8'`;
  try {
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${template}`,
    );
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MISSING_DATABASE_CODE)) {
      throw createConnectionError(databaseUrl, error);
    }
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
