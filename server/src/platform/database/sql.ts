import type { PoolClient } from 'pg';
import { type EntityManager, QueryFailedError } from 'typeorm';

const UNIQUE_VIOLATION_CODE = '23505';

interface PreparedStatement {
  name: string;
  text: string;
}

const statementsByText = new Map<string, PreparedStatement>();

/**
 * Makes each connection parse `text` once, and lets it reuse the plan. It suits a hot statement
 * with few variants of its text and the same best plan for all values. `text` must name its result
 * columns: with `*`, it would fail after a migration adds a column under a running replica.
 */
export function prepareStatement(text: string): PreparedStatement {
  const statement = statementsByText.get(text) ?? {
    name: `statement_${statementsByText.size}`,
    text,
  };
  statementsByText.set(text, statement);
  return statement;
}

/**
 * Runs one SQL statement and returns its rows. Unlike `manager.query`, it has the same result
 * shape for SELECT and for UPDATE or DELETE with RETURNING.
 */
export async function queryRows<Row>(
  manager: EntityManager,
  sql: string | PreparedStatement,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    if (typeof sql === 'string') {
      return (await queryRunner.query(sql, parameters, true)).records;
    }
    // TypeORM cannot name a statement, so this one goes to the driver's connection.
    const client: PoolClient = await queryRunner.connect();
    const result = await client.query(sql, parameters).catch((error: Error) => {
      throw new QueryFailedError(sql.text, parameters, error);
    });
    return result.rows;
  } finally {
    if (!manager.queryRunner) {
      await queryRunner.release();
    }
  }
}

/** Runs a statement that always returns one row, such as an aggregate or INSERT with RETURNING. */
export async function queryRow<Row>(
  manager: EntityManager,
  sql: string | PreparedStatement,
  parameters: unknown[] = [],
): Promise<Row> {
  const [row] = await queryRows<Row>(manager, sql, parameters);
  if (!row) {
    throw new Error(
      `expected one row, received none from: ${typeof sql === 'string' ? sql : sql.text}`,
    );
  }
  return row;
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof QueryFailedError && error.driverError.code === UNIQUE_VIOLATION_CODE;
}

/** The SQL form of `getSeoulDate`. */
export function buildSeoulDateSql(instantSql: string): string {
  return `(${instantSql} AT TIME ZONE 'Asia/Seoul')::date`;
}

/** The calendar date in Seoul at the named parameter `:now`. */
export const SEOUL_TODAY_SQL = buildSeoulDateSql('CAST(:now AS timestamptz)');
