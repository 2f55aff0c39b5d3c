import { getInitials } from '@holgabun/contracts/search/normalization';
import type { EntityManager } from 'typeorm';
import { queryRow } from '../../database/sql.ts';
import type { BuildingEntity } from '../building.entity.ts';

export interface MergeCounts {
  districtCount: number;
  buildingCount: number;
  approximateCount: number;
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

const KEY_COLUMNS = ['roadKey', 'mainNo', 'subNo', 'isUnderground', 'districtCode', 'areaName'];
const VALUE_COLUMNS = ['roadName', 'buildingName', 'nameKey', 'lat', 'lng', 'isApproximate'];

function listColumns(tableName: string, columnNames: string[]): string {
  return columnNames.map((name) => `${tableName}."${name}"`).join(', ');
}

const SAME_BUILDING_SQL = `(${listColumns('buildings', KEY_COLUMNS)}) = (${listColumns('staged_buildings', KEY_COLUMNS)})`;
const IN_STAGED_DISTRICT_SQL = '"districtCode" IN (SELECT "districtCode" FROM staged_buildings)';

export async function createStagingTables(manager: EntityManager): Promise<void> {
  await manager.query(`
    CREATE TEMPORARY TABLE staged_entrances (LIKE buildings) ON COMMIT DROP;
    CREATE TEMPORARY TABLE staged_initials ("roadName" text COLLATE "C" PRIMARY KEY, "roadInitials" text)
      ON COMMIT DROP;
  `);
}

export async function stageEntrances(
  manager: EntityManager,
  entrances: BuildingEntity[],
): Promise<void> {
  const roadNames = [...new Set(entrances.map((entrance) => entrance.roadName))];
  await manager.query(
    `WITH initials AS (
       INSERT INTO staged_initials SELECT * FROM unnest($2::text[], $3::text[]) ON CONFLICT DO NOTHING
     )
     INSERT INTO staged_entrances SELECT * FROM json_populate_recordset(NULL::buildings, $1)`,
    [JSON.stringify(entrances), roadNames, roadNames.map(getInitials)],
  );
}

async function countAffectedRows(manager: EntityManager, sql: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    manager,
    `WITH affected AS (${sql} RETURNING 1) SELECT count(*)::integer FROM affected`,
  );
  return count;
}

/** Keeps one entrance of each building, preferring one with coordinates and then one with a name. */
async function stageBuildings(manager: EntityManager): Promise<void> {
  const keyColumns = listColumns('staged_entrances', KEY_COLUMNS);
  await manager.query(`
    CREATE TEMPORARY TABLE staged_buildings ON COMMIT DROP AS
      SELECT DISTINCT ON (${keyColumns}) * FROM staged_entrances
      ORDER BY ${keyColumns}, "isApproximate", "nameKey", lat, lng;
    ANALYZE staged_buildings, staged_initials;
  `);
}

async function replaceRoads(manager: EntityManager): Promise<void> {
  await manager.query(`
    DELETE FROM roads WHERE ${IN_STAGED_DISTRICT_SQL};
    INSERT INTO roads ("roadKey", "districtCode", "areaName", "roadName", "roadInitials", lat, lng)
      SELECT DISTINCT ON ("roadKey", "districtCode", "areaName")
        "roadKey", "districtCode", "areaName", "roadName", "roadInitials", lat, lng
      FROM staged_buildings JOIN staged_initials USING ("roadName")
      ORDER BY "roadKey", "districtCode", "areaName", "isApproximate", "mainNo", "subNo";
  `);
}

/** Makes the buildings of each staged district equal to the staged ones. Equal rows are not written. */
export async function mergeStagedBuildings(manager: EntityManager): Promise<MergeCounts> {
  await stageBuildings(manager);
  const stagedValues = listColumns('staged_buildings', VALUE_COLUMNS);
  const removedCount = await countAffectedRows(
    manager,
    `DELETE FROM buildings WHERE ${IN_STAGED_DISTRICT_SQL}
       AND NOT EXISTS (SELECT FROM staged_buildings WHERE ${SAME_BUILDING_SQL})`,
  );
  const changedCount = await countAffectedRows(
    manager,
    `UPDATE buildings SET (${VALUE_COLUMNS.map((name) => `"${name}"`).join(', ')}) = (${stagedValues})
     FROM staged_buildings
     WHERE ${SAME_BUILDING_SQL}
       AND (${listColumns('buildings', VALUE_COLUMNS)}) IS DISTINCT FROM (${stagedValues})`,
  );
  const addedCount = await countAffectedRows(
    manager,
    'INSERT INTO buildings SELECT * FROM staged_buildings ON CONFLICT DO NOTHING',
  );
  await replaceRoads(manager);
  await manager.query('ANALYZE buildings, roads');
  const totals = await queryRow<
    Pick<MergeCounts, 'districtCount' | 'buildingCount' | 'approximateCount'>
  >(
    manager,
    `SELECT count(DISTINCT "districtCode")::integer AS "districtCount",
       count(*)::integer AS "buildingCount",
       count(*) FILTER (WHERE "isApproximate")::integer AS "approximateCount"
     FROM staged_buildings`,
  );
  return { ...totals, addedCount, changedCount, removedCount };
}
