import { type EntityManager, QueryFailedError } from 'typeorm';

const UNIQUE_VIOLATION_CODE = '23505';

/**
 * Runs one SQL statement and returns its rows. Unlike `manager.query`, it has the same result
 * shape for SELECT and for UPDATE or DELETE with RETURNING.
 */
export async function queryRows<Row>(
  manager: EntityManager,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const queryRunner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
  try {
    const result = await queryRunner.query(sql, parameters, true);
    return result.records;
  } finally {
    if (!manager.queryRunner) {
      await queryRunner.release();
    }
  }
}

/** Runs a statement that always returns one row, such as an aggregate or INSERT with RETURNING. */
export async function queryRow<Row>(
  manager: EntityManager,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row> {
  const [row] = await queryRows<Row>(manager, sql, parameters);
  if (!row) {
    throw new Error(`expected one row, received none from: ${sql}`);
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
