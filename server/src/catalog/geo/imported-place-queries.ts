import type { BuildingNumber } from '@holgabun/contracts/addresses/street-address';
import { type District, DISTRICTS } from '@holgabun/contracts/addresses/districts';
import {
  getKeystrokes,
  normalizeName,
  switchKeyboardLayout,
} from '@holgabun/contracts/search/normalization';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';
import type { BuildingEntity } from './building.entity.ts';
import type { Place } from './place.ts';
import type { RoadEntity } from './road.entity.ts';

export interface SearchScope {
  districts: District[];
  limit: number;
}

// One character matches so many names that filtering them by district is slow.
const MIN_BUILDING_NAME_LENGTH = 2;

// Every statement takes the scope as $1 and $2, and reads an index in order up to the limit.
// Keystrokes hold no punctuation, so they cannot act as LIKE wildcards.
const IN_SCOPE_SQL = '($1::text[] IS NULL OR "districtCode" = ANY($1))';

function toScopeParameters({ districts, limit }: SearchScope): unknown[] {
  const isNationwide = districts.length === DISTRICTS.length;
  return [isNationwide ? null : districts.map((district) => district.code), limit];
}

function toBuildingPlace(building: BuildingEntity): Place {
  const { roadKey, nameKey, roadName, isUnderground, mainNo, subNo, ...fields } = building;
  return {
    ...fields,
    kind: 'building',
    name: roadName,
    buildingNumber: { isUnderground, mainNo, subNo },
  };
}

function toRoadPlace({
  roadKey,
  roadInitials,
  englishKey,
  roadName,
  ...fields
}: RoadEntity): Place {
  return { ...fields, kind: 'road', name: roadName, isApproximate: true, needsNeighborhood: true };
}

/** Finds roads that start with `text` as typed, as initial consonants, in English or in the other keyboard layout. */
export async function findImportedRoads(
  manager: EntityManager,
  text: string,
  scope: SearchScope,
): Promise<Place[]> {
  const keystrokes = getKeystrokes(text);
  const switchedKeystrokes = switchKeyboardLayout(text)[0] || keystrokes;
  const roads = await queryRows<RoadEntity>(
    manager,
    `(SELECT * FROM roads WHERE ${IN_SCOPE_SQL} AND "roadKey" LIKE $3 || '%'
      ORDER BY "roadKey", "districtCode" LIMIT $2)
     UNION ALL
     (SELECT * FROM roads WHERE ${IN_SCOPE_SQL} AND "roadInitials" LIKE $3 || '%'
      ORDER BY "roadInitials", "districtCode" LIMIT $2)
     UNION ALL
     (SELECT * FROM roads WHERE ${IN_SCOPE_SQL} AND "englishKey" LIKE $3 || '%'
      ORDER BY "englishKey", "districtCode" LIMIT $2)
     UNION ALL
     (SELECT * FROM roads WHERE ${IN_SCOPE_SQL} AND "roadKey" LIKE $4 || '%'
      ORDER BY "roadKey", "districtCode" LIMIT $2)
     LIMIT $2`,
    [...toScopeParameters(scope), keystrokes, switchedKeystrokes],
  );
  return roads.map(toRoadPlace);
}

/** A number without a hyphen also finds its hyphenated neighbours, after itself: 12, 12-1, 12-3. */
export async function findBuildingsByNumber(
  manager: EntityManager,
  roadNames: string[],
  { isUnderground, mainNo, subNo }: BuildingNumber,
  scope: SearchScope,
): Promise<Place[]> {
  const roadKeys = [...new Set(roadNames)].map(getKeystrokes);
  const buildings = await queryRows<BuildingEntity>(
    manager,
    `SELECT * FROM buildings
     WHERE ${IN_SCOPE_SQL} AND "roadKey" = ANY($3) AND "mainNo" = $4 AND $5 IN (0, "subNo")
     ORDER BY array_position($3, "roadKey"), "isUnderground" <> $6, "subNo", "districtCode", "areaName"
     LIMIT $2`,
    [...toScopeParameters(scope), roadKeys, mainNo, subNo, isUnderground],
  );
  return buildings.map(toBuildingPlace);
}

/** Finds buildings whose name starts with `text`, and then those whose name ends with it. */
export async function findBuildingsByName(
  manager: EntityManager,
  text: string,
  scope: SearchScope,
): Promise<Place[]> {
  if (normalizeName(text).length < MIN_BUILDING_NAME_LENGTH) {
    return [];
  }
  const buildings = await queryRows<BuildingEntity>(
    manager,
    `(SELECT * FROM buildings WHERE ${IN_SCOPE_SQL} AND "nameKey" LIKE $3 || '%'
      ORDER BY "nameKey", "districtCode" LIMIT $2)
     UNION ALL
     (SELECT * FROM buildings WHERE ${IN_SCOPE_SQL} AND reverse("nameKey") LIKE reverse($3) || '%'
      ORDER BY reverse("nameKey"), "districtCode" LIMIT $2)
     LIMIT $2`,
    [...toScopeParameters(scope), getKeystrokes(text)],
  );
  return buildings.map(toBuildingPlace);
}
