import type { GeoPoint } from '@holgabun/contracts/addresses/geo';

export const METERS_PER_KILOMETER = 1000;
const METERS_PER_LAT_DEGREE = 111_195;
// Both steps are about 300 m at the latitudes of Korea.
const LAT_STEP_DEGREES = 0.0027;
const LNG_STEP_DEGREES = 0.0034;
const COLUMNS_PER_ROW = 100_000;
const CELL_ID_RANGE = 2 ** 31;
const COORDINATE_DECIMALS = 5;

export function getCellId({ lat, lng }: GeoPoint): number {
  return Math.floor(lat / LAT_STEP_DEGREES) * COLUMNS_PER_ROW + Math.floor(lng / LNG_STEP_DEGREES);
}

function getCellCenter(cellId: number): GeoPoint {
  return {
    lat: (Math.floor(cellId / COLUMNS_PER_ROW) + 0.5) * LAT_STEP_DEGREES,
    lng: ((cellId % COLUMNS_PER_ROW) + 0.5) * LNG_STEP_DEGREES,
  };
}

/** The coordinates that a response shows for every address in the cell. */
export function getSnappedPoint(cellId: number): GeoPoint {
  const { lat, lng } = getCellCenter(cellId);
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

function getMetersPerLngDegree(lat: number): number {
  return METERS_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A planar approximation, which is within 5 m of the great-circle distance at 10 km. */
export function getCellDistanceMeters(origin: GeoPoint, cellId: number): number {
  const { lat, lng } = getCellCenter(cellId);
  const northMeters = (lat - origin.lat) * METERS_PER_LAT_DEGREE;
  const eastMeters = (lng - origin.lng) * getMetersPerLngDegree(origin.lat);
  return Math.sqrt(northMeters * northMeters + eastMeters * eastMeters);
}

/** Returns the ids of the cells whose center is within `radiusMeters` of `origin`, nearest first. */
export function listCellIdsByDistance(origin: GeoPoint, radiusMeters: number): number[] {
  const originCellId = getCellId(origin);
  const maxRowOffset = Math.ceil(radiusMeters / (LAT_STEP_DEGREES * METERS_PER_LAT_DEGREE));
  const maxColumnOffset = Math.ceil(
    radiusMeters / (LNG_STEP_DEGREES * getMetersPerLngDegree(origin.lat)),
  );

  // A key holds the distance in centimetres and then the id, so the sort needs no comparator.
  const sortKeys: number[] = [];
  for (let rowOffset = -maxRowOffset; rowOffset <= maxRowOffset; rowOffset += 1) {
    for (let columnOffset = -maxColumnOffset; columnOffset <= maxColumnOffset; columnOffset += 1) {
      const id = originCellId + rowOffset * COLUMNS_PER_ROW + columnOffset;
      const distanceMeters = getCellDistanceMeters(origin, id);
      if (distanceMeters <= radiusMeters) {
        sortKeys.push(Math.round(distanceMeters * 100) * CELL_ID_RANGE + id);
      }
    }
  }
  return [...new Float64Array(sortKeys).sort()].map((sortKey) => sortKey & (CELL_ID_RANGE - 1));
}

/** Returns an id range that contains every cell within `radiusMeters` of `cellId`, in whole rows. */
export function getCellIdRange(cellId: number, radiusMeters: number): [min: number, max: number] {
  const rowCount = Math.ceil(radiusMeters / (LAT_STEP_DEGREES * METERS_PER_LAT_DEGREE)) + 1;
  return [cellId - rowCount * COLUMNS_PER_ROW, cellId + rowCount * COLUMNS_PER_ROW];
}
