import { Logger } from '@nestjs/common';
import type { TypeOrmModuleOptions } from '@nestjs/typeorm';
import pg from 'pg';
import type { Config } from '../config/config.ts';
import { AfterCommitSubscriber } from './after-commit.ts';
import { PostgresNamingStrategy } from './naming-strategy.ts';

export const CONNECTION_TIMEOUT_MS = 8000;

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

/**
 * By default PostgreSQL would compile the dashboard's statistics on every request, and start parallel
 * workers for unions of index lookups, which takes longer than the lookups.
 */
async function configurePlanner(client: pg.ClientBase): Promise<void> {
  await client.query('SET jit = off; SET parallel_setup_cost = 10000');
}

export function createTypeOrmOptions(config: Config): TypeOrmModuleOptions {
  return {
    type: 'postgres',
    url: config.databaseUrl,
    poolSize: config.databasePoolSize,
    connectTimeoutMS: CONNECTION_TIMEOUT_MS,
    poolErrorHandler: logConnectionError,
    extra: { types: createTypeParsers(), onConnect: configurePlanner },
    namingStrategy: new PostgresNamingStrategy(),
    subscribers: [AfterCommitSubscriber],
    autoLoadEntities: true,
    installExtensions: false,
    retryAttempts: 0,
  };
}

/** Without these listeners, a dropped connection is an uncaught error. */
export function logPoolErrors(pool: pg.Pool): void {
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
}

/** Creates a pool for a library that queries PostgreSQL itself. */
export function createPool(databaseUrl: string, size: number): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: size });
  logPoolErrors(pool);
  return pool;
}
