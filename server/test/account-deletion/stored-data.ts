import { readdir } from 'node:fs/promises';
import { EncryptionService } from '../../src/platform/crypto/encryption.service.ts';

export async function listTableNames({ dataSource }, schemaName = 'public') {
  const tables = await dataSource.query('SELECT tablename FROM pg_tables WHERE schemaname = $1', [
    schemaName,
  ]);
  return tables.map((table) => table.tablename).sort();
}

export function readRows({ dataSource }, tableName) {
  return dataSource.query(`SELECT * FROM ${tableName}`);
}

/** Returns each `table.column` with a match. Job payloads and encrypted columns are searched too. */
export async function findMatchingColumns(testContext, searchValues) {
  const encryption = testContext.application.get(EncryptionService);
  const jobTableNames = await listTableNames(testContext, 'graphile_worker');
  const tableNames = [
    ...(await listTableNames(testContext)),
    ...jobTableNames.map((tableName) => `graphile_worker.${tableName}`),
  ];
  const matchingColumns = new Set();
  for (const tableName of tableNames) {
    const rows = await readRows(testContext, tableName);
    for (const [columnName, value] of rows.flatMap(Object.entries)) {
      const isEncrypted = value && columnName.startsWith('encrypted');
      const text = isEncrypted ? encryption.decrypt(value).toString() : JSON.stringify(value);
      if (searchValues.some((searchValue) => text.includes(searchValue))) {
        matchingColumns.add(`${tableName}.${columnName}`);
      }
    }
  }
  return [...matchingColumns];
}

export async function listMediaFileNames({ config }) {
  const entries = await readdir(config.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
