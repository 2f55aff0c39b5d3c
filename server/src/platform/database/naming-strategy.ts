import { DefaultNamingStrategy, type Table } from 'typeorm';

/** Uses PostgreSQL's own constraint names, so that a migration can write `REFERENCES` and `UNIQUE` inline. */
export class PostgresNamingStrategy extends DefaultNamingStrategy {
  override foreignKeyName(table: Table | string, columnNames: string[]): string {
    return [this.getTableName(table), ...columnNames, 'fkey'].join('_');
  }

  override uniqueConstraintName(table: Table | string, columnNames: string[]): string {
    return [this.getTableName(table), ...columnNames, 'key'].join('_');
  }
}
