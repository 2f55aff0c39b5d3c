import type { DataSource } from 'typeorm';
import { prepareStatement, queryRows } from './sql.ts';

interface MergedQuery {
  selectSqls: string[];
  orderSql: string;
  limit: number;
  parameters: Record<string, unknown>;
  /** See `prepareStatement`. */
  isPrepared?: boolean;
}

/** Returns the first `limit + 1` rows of several statements. Each is limited first, so that it can use its index. */
export async function queryMergedRows<Row>(
  dataSource: DataSource,
  { selectSqls, orderSql, limit, parameters, isPrepared }: MergedQuery,
): Promise<Row[]> {
  if (selectSqls.length === 0) {
    return [];
  }
  const pageSql = `ORDER BY ${orderSql} LIMIT :rowLimit`;
  const unionSql = selectSqls.map((selectSql) => `(${selectSql} ${pageSql})`).join(' UNION ALL ');
  const [sql, values] = dataSource.driver.escapeQueryWithParameters(
    `SELECT * FROM (${unionSql}) merged ${pageSql}`,
    { ...parameters, rowLimit: limit + 1 },
  );
  return queryRows<Row>(dataSource.manager, isPrepared ? prepareStatement(sql) : sql, values);
}
