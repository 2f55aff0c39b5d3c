import { getInitials } from '@holgabun/contracts/search/normalization';
import type { EntityManager } from 'typeorm';
import { queryRow, queryRows } from '../../../platform/database/sql.ts';
import { getEnglishKey } from '../romanization.ts';
import {
  BUILDING_COLUMNS,
  KEY_COLUMNS,
  qualifyColumns,
  quoteColumns,
  VALUE_COLUMNS,
} from './building-columns.ts';

export interface MergeCounts {
  districtCount: number;
  buildingCount: number;
  approximateCount: number;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

const SAME_BUILDING_SQL = `(${qualifyColumns('buildings', KEY_COLUMNS)}) = (${qualifyColumns('staged_buildings', KEY_COLUMNS)})`;
const IN_STAGED_DISTRICT_SQL = '"districtCode" IN (TABLE staged_districts)';

async function countAffectedRows(
  manager: EntityManager,
  sql: string,
  parameters: unknown[] = [],
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    manager,
    `WITH affected AS (${sql} RETURNING 1) SELECT count(*)::integer FROM affected`,
    parameters,
  );
  return count;
}

/** Keeps one entrance of each building, preferring one with coordinates and then one with a name. */
async function stageBuildings(manager: EntityManager): Promise<void> {
  const keyColumns = qualifyColumns('staged_entrances', KEY_COLUMNS);
  await manager.query(`
    CREATE TEMPORARY TABLE staged_buildings ON COMMIT DROP AS
      SELECT DISTINCT ON (${keyColumns}) * FROM staged_entrances
      ORDER BY ${keyColumns}, "isApproximate", "nameKey", lat, lng;
    ANALYZE staged_buildings;
    CREATE TEMPORARY TABLE staged_districts ON COMMIT DROP AS
      SELECT DISTINCT "districtCode" FROM staged_buildings;
  `);
}

async function replaceRoads(manager: EntityManager): Promise<void> {
  const rows = await queryRows<{ roadName: string }>(
    manager,
    `SELECT DISTINCT "roadName" FROM buildings WHERE ${IN_STAGED_DISTRICT_SQL}`,
  );
  const roadNames = rows.map((row) => row.roadName);
  await manager.query(`DELETE FROM roads WHERE ${IN_STAGED_DISTRICT_SQL}`);
  await manager.query(
    `INSERT INTO roads
       ("roadKey", "districtCode", "areaName", "roadName", "roadInitials", "englishKey", lat, lng)
     SELECT DISTINCT ON ("roadKey", "districtCode", "areaName")
       "roadKey", "districtCode", "areaName", "roadName", "roadInitials", "englishKey", lat, lng
     FROM buildings
       JOIN unnest($1::text[], $2::text[], $3::text[])
         AS names ("roadName", "roadInitials", "englishKey") USING ("roadName")
     WHERE ${IN_STAGED_DISTRICT_SQL}
     ORDER BY "roadKey", "districtCode", "areaName", "isApproximate", "mainNo", "subNo"`,
    [roadNames, roadNames.map(getInitials), roadNames.map(getEnglishKey)],
  );
}

/**
 * Makes the buildings of each staged district equal to the staged ones, but removes none on
 * `keptRoadNames`. Equal rows are not written.
 */
export async function mergeStagedBuildings(
  manager: EntityManager,
  keptRoadNames: string[],
): Promise<MergeCounts> {
  await stageBuildings(manager);
  const stagedValues = qualifyColumns('staged_buildings', VALUE_COLUMNS);
  const removedCount = await countAffectedRows(
    manager,
    `DELETE FROM buildings WHERE ${IN_STAGED_DISTRICT_SQL} AND "roadName" <> ALL($1)
       AND NOT EXISTS (SELECT FROM staged_buildings WHERE ${SAME_BUILDING_SQL})`,
    [keptRoadNames],
  );
  const changedCount = await countAffectedRows(
    manager,
    `UPDATE buildings SET (${quoteColumns(VALUE_COLUMNS)}) = (${stagedValues})
     FROM staged_buildings
     WHERE ${SAME_BUILDING_SQL}
       AND (${qualifyColumns('buildings', VALUE_COLUMNS)}) IS DISTINCT FROM (${stagedValues})`,
  );
  const addedCount = await countAffectedRows(
    manager,
    `INSERT INTO buildings (${quoteColumns(BUILDING_COLUMNS)})
     SELECT ${quoteColumns(BUILDING_COLUMNS)} FROM staged_buildings ON CONFLICT DO NOTHING`,
  );
  await manager.query('ANALYZE buildings');
  await replaceRoads(manager);
  await manager.query('ANALYZE roads');
  const totals = await queryRow<
    Pick<MergeCounts, 'districtCount' | 'buildingCount' | 'approximateCount'>
  >(
    manager,
    `SELECT (SELECT count(*) FROM staged_districts)::integer AS "districtCount",
       count(*)::integer AS "buildingCount",
       count(*) FILTER (WHERE "isApproximate")::integer AS "approximateCount"
     FROM staged_buildings`,
  );
  return { ...totals, addedCount, changedCount, removedCount };
}
