import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { EntityManager } from 'typeorm';
import type { BuildingEntity } from '../building.entity.ts';
import { BUILDING_COLUMNS, quoteColumns } from './building-columns.ts';

const BATCH_SIZE = 100;
// A millionth of a degree is about 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;

export async function createStagingTable(manager: EntityManager): Promise<void> {
  await manager.query('CREATE TEMPORARY TABLE staged_entrances (LIKE buildings) ON COMMIT DROP');
}

function formatNumber(value: number): string {
  return value.toFixed(Number.isInteger(value) ? 0 : COORDINATE_DECIMAL_COUNT);
}

function formatCsv(entrances: BuildingEntity[]): string {
  const rows = entrances.map((entrance) => BUILDING_COLUMNS.map((column) => entrance[column]));
  return stringify(rows, { cast: { boolean: String, number: formatNumber } });
}

/** Joins rows into chunks, because each chunk costs one write to the socket. */
async function* formatCsvChunks(entrances: AsyncIterable<BuildingEntity>): AsyncGenerator<string> {
  let batch: BuildingEntity[] = [];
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
  entrances: AsyncIterable<BuildingEntity>,
): Promise<void> {
  const connection: PoolClient = await manager.queryRunner?.connect();
  const sql = `COPY staged_entrances (${quoteColumns(BUILDING_COLUMNS)}) FROM STDIN
    (FORMAT csv, FORCE_NOT_NULL ("roadKey", "areaName", "buildingName"))`;
  await pipeline(formatCsvChunks(entrances), connection.query(copyFrom(sql)));
}
