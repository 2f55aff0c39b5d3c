import { isRoadName } from '@holgabun/contracts/addresses/address-text';
import {
  type District,
  findDistrictByName,
  findSuccessorDistricts,
  getDistrict,
} from '@holgabun/contracts/addresses/districts';
import { parseInteger } from '@holgabun/contracts/common/fields';
import type { GeoPoint, Neighborhood } from '@holgabun/contracts/addresses/geo';
import { formatAreaName } from '@holgabun/contracts/addresses/street-address';
import { getKeystrokes } from '@holgabun/contracts/search/normalization';
import proj4 from 'proj4';
import { findNeighborhoodAt, findNeighborhoodByName, isNearDistrict } from '../boundaries.ts';
import type { BuildingEntity } from '../building.entity.ts';

export type SkipReason =
  | 'column_count'
  | 'invalid_text'
  | 'unknown_district'
  | 'invalid_number'
  | 'invalid_point'
  | 'missing_point';

export const COLUMN_COUNT = 18;

/** The columns of 위치정보요약DB that the import reads. */
const COLUMN_INDEXES = {
  provinceName: 3,
  districtName: 4,
  neighborhoodName: 5,
  roadName: 7,
  levelCode: 8,
  mainNo: 9,
  subNo: 10,
  buildingName: 11,
  x: 16,
  y: 17,
};
type CellReader = (column: keyof typeof COLUMN_INDEXES) => string;
type Location = Pick<BuildingEntity, 'districtCode' | 'lat' | 'lng' | 'isApproximate'>;

const UNDERGROUND_LEVEL_CODE = 1;
const MAX_BUILDING_NUMBER = 99_999;
// The keystrokes of a longer name could exceed the size of an index entry.
const MAX_NAME_LENGTH = 100;
// U+FFFD stands for bytes that the file's encoding cannot decode.
const INVALID_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\uFFFD]/u;
// Includes the seas, where the official files put some points. Beyond, the file has another projection.
const KOREA_BOUNDS = { south: 29, north: 42, west: 120, east: 136 };

const EPSG_5179 =
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m';
const projection = proj4(EPSG_5179);

/** Returns undefined for coordinates that are not numbers or lie outside Korea. */
function convertPoint(x: number, y: number): GeoPoint | undefined {
  if (!Number.isFinite(x) || !Number.isFinite(y)) {
    return undefined;
  }
  const { x: lng, y: lat } = projection.inverse({ x, y });
  const { south, north, west, east } = KOREA_BOUNDS;
  const isInKorea = lat > south && lat < north && lng > west && lng < east;
  return isInKorea ? { lat, lng } : undefined;
}

/** Returns the row's district, or the successors of one that was abolished. */
function listRowDistricts(readCell: CellReader): District[] {
  const names = [readCell('provinceName'), readCell('districtName')] as const;
  const district = findDistrictByName(...names);
  return district ? [district] : findSuccessorDistricts(...names);
}

function findRowNeighborhood(
  readCell: CellReader,
  districts: District[],
): Neighborhood | undefined {
  const name = readCell('neighborhoodName');
  return districts.map(({ code }) => findNeighborhoodByName(code, name)).find(Boolean);
}

function readLocation(readCell: CellReader): Location | SkipReason {
  const districts = listRowDistricts(readCell);
  if (districts.length === 0) {
    return 'unknown_district';
  }
  const x = readCell('x');
  const y = readCell('y');
  if (x !== '' && y !== '') {
    const point = convertPoint(Number(x), Number(y));
    if (!point) {
      return 'invalid_point';
    }
    const districtCode =
      districts.length === 1
        ? districts[0]?.code
        : (findRowNeighborhood(readCell, districts) ?? findNeighborhoodAt(point, districts))
            ?.districtCode;
    if (districtCode && isNearDistrict(point, getDistrict(districtCode))) {
      return { districtCode, lat: point.lat, lng: point.lng, isApproximate: false };
    }
  }
  const neighborhood = findRowNeighborhood(readCell, districts);
  if (!neighborhood) {
    return 'missing_point';
  }
  const { districtCode, lat, lng } = neighborhood;
  return { districtCode, lat, lng, isApproximate: true };
}

function isValidName(name: string): boolean {
  return name.length <= MAX_NAME_LENGTH && !INVALID_CHARACTER_PATTERN.test(name);
}

function isValidNumber(value: number): boolean {
  return value >= 0 && value <= MAX_BUILDING_NUMBER;
}

function createCellReader(cells: string[]): CellReader {
  return (column) => (cells[COLUMN_INDEXES[column]] ?? '').trim().normalize('NFC');
}

/** Reads the road of a row that may be otherwise unreadable. */
export function findRoadName(cells: string[]): string | undefined {
  const roadName = createCellReader(cells)('roadName');
  return isValidName(roadName) && isRoadName(roadName) ? roadName : undefined;
}

/** Reads one entrance of a building, or returns why the row cannot be imported. */
export function parseEntranceRow(cells: string[]): BuildingEntity | SkipReason {
  if (cells.length < COLUMN_COUNT || cells.slice(COLUMN_COUNT).some((cell) => cell.trim() !== '')) {
    return 'column_count';
  }
  const readCell = createCellReader(cells);
  const location = readLocation(readCell);
  if (typeof location === 'string') {
    return location;
  }
  const roadName = readCell('roadName');
  const buildingName = readCell('buildingName');
  const [, wardName = ''] = readCell('districtName').split(/\s+/);
  const areaName = formatAreaName(wardName, readCell('neighborhoodName'));
  if (roadName === '' || ![roadName, buildingName, areaName].every(isValidName)) {
    return 'invalid_text';
  }
  const levelCode = parseInteger(readCell('levelCode') || 0);
  const mainNo = parseInteger(readCell('mainNo'));
  const subNo = parseInteger(readCell('subNo') || 0);
  if (![levelCode, mainNo, subNo].every(isValidNumber)) {
    return 'invalid_number';
  }
  return {
    roadKey: getKeystrokes(roadName),
    mainNo,
    subNo,
    isUnderground: levelCode === UNDERGROUND_LEVEL_CODE,
    areaName,
    roadName,
    buildingName,
    nameKey: getKeystrokes(buildingName) || null,
    ...location,
  };
}
