import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { EntityManager } from 'typeorm';
import { BUILDING_COLUMNS, quoteColumns } from './building-columns.ts';
import type { Entrance } from './entrance-row.ts';

const STAGED_COLUMNS = [...BUILDING_COLUMNS, 'roadInitials'] as const;
const BATCH_SIZE = 100;
// A millionth of a degree is about 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;

export async function createStagingTable(manager: EntityManager): Promise<void> {
  await manager.query(
    'CREATE TEMPORARY TABLE staged_entrances (LIKE buildings, "roadInitials" text) ON COMMIT DROP',
  );
}

function formatNumber(value: number): string {
  return value.toFixed(Number.isInteger(value) ? 0 : COORDINATE_DECIMAL_COUNT);
}

function formatCsv(entrances: Entrance[]): string {
  const rows = entrances.map((entrance) => STAGED_COLUMNS.map((column) => entrance[column]));
  // COPY reads an empty field as NULL unless it is quoted.
  return stringify(rows, { quoted_match: /^$/, cast: { boolean: String, number: formatNumber } });
}

/** Joins rows into chunks, because each chunk costs one write to the socket. */
async function* formatCsvChunks(entrances: AsyncIterable<Entrance>): AsyncGenerator<string> {
  let batch: Entrance[] = [];
  for await (const entrance of entrances) {
    batch.push(entrance);
    if (batch.length === BATCH_SIZE) {
      yield formatCsv(batch);
      batch = [];
    }
  }
  yield formatCsv(batch);
}

/** Copies `entrances` into the staging table, on the connection of the transaction of `manager`. */
export async function stageEntrances(
  manager: EntityManager,
  entrances: AsyncIterable<Entrance>,
): Promise<void> {
  const connection: PoolClient = await manager.queryRunner?.connect();
  const sql = `COPY staged_entrances (${quoteColumns(STAGED_COLUMNS)}) FROM STDIN CSV`;
  await pipeline(formatCsvChunks(entrances), connection.query(copyFrom(sql)));
}
