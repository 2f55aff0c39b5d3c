import { Logger } from '@nestjs/common';
import type { TypeOrmModuleOptions } from '@nestjs/typeorm';
import pg from 'pg';
import type { Config } from '../config/config.ts';
import { AfterCommitSubscriber } from './after-commit.ts';
import { PostgresNamingStrategy } from './naming-strategy.ts';

const CONNECTION_TIMEOUT_MS = 8000;

function createTypeParsers(): pg.TypeOverrides {
  const typeParsers = new pg.TypeOverrides();
  // A calendar date stays a string, because a Date would depend on the host's time zone.
  typeParsers.setTypeParser(pg.types.builtins.DATE, String);
  typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
  return typeParsers;
}

function logConnectionError(error: Error): void {
  Logger.warn(`database connection failed: ${error.message}`, 'Database');
}

/** PostgreSQL would compile the dashboard's statistics on every request. */
async function disableJit(client: pg.ClientBase): Promise<void> {
  await client.query('SET jit = off');
}

export function createTypeOrmOptions(config: Config): TypeOrmModuleOptions {
  return {
    type: 'postgres',
    url: config.databaseUrl,
    poolSize: config.databasePoolSize,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    poolErrorHandler: logConnectionError,
    extra: { types: createTypeParsers(), onConnect: disableJit },
    namingStrategy: new PostgresNamingStrategy(),
    subscribers: [AfterCommitSubscriber],
    autoLoadEntities: true,
    installExtensions: false,
    retryAttempts: 0,
  };
}

/** A pool for a library that talks to PostgreSQL itself. A dropped connection is logged and replaced. */
export function createPool(databaseUrl: string, size: number): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: size });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/**
 * Releases a client whose connection ends while it is checked out. The socket.io adapter abandons
 * its LISTEN client in that case, so each dropped connection would cost the pool one slot for good.
 */
export function releaseEndedClients(pool: pg.Pool): void {
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (checkedOutClients.has(client)) {
        client.release(true);
      }
    });
  });
}
