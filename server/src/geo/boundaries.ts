import type { District } from '@holgabun/contracts/districts';
import type { GeoPoint, Neighborhood } from '@holgabun/contracts/geo';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { Feature, Geometry, MultiPolygon, Polygon } from 'geojson';
import { feature as decodeFeatures } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { readBundledFile } from './bundled-files.ts';

type Boundary = Feature<Polygon | MultiPolygon, Neighborhood>;

// The boundaries are simplified, and a building on a border road may lie just across the line.
const LAND_TOLERANCE_METERS = 500;
// The boundaries leave out small islands and recently reclaimed land.
const OFFSHORE_TOLERANCE_METERS = 10_000;
const SEARCH_MARGIN_DEGREES = 0.12;

function isBoundary(feature: Feature<Geometry, Neighborhood>): feature is Boundary {
  return feature.geometry.type === 'Polygon' || feature.geometry.type === 'MultiPolygon';
}

function loadBoundaries(): Boundary[] {
  const topology: Topology<{ neighborhoods: GeometryCollection<Neighborhood> }> = JSON.parse(
    readBundledFile('boundaries.generated.topojson'),
  );
  const { features } = decodeFeatures(topology, topology.objects.neighborhoods);
  // Turf tests a point against `bbox` before it walks the polygon.
  return features.filter(isBoundary).map((boundary) => ({ ...boundary, bbox: bbox(boundary) }));
}

const BOUNDARIES = loadBoundaries();

const BOUNDARIES_BY_DISTRICT_CODE = new Map<string, Boundary[]>();
for (const boundary of BOUNDARIES) {
  const { districtCode } = boundary.properties;
  BOUNDARIES_BY_DISTRICT_CODE.set(districtCode, [...listBoundaries(districtCode), boundary]);
}

export const NEIGHBORHOODS = BOUNDARIES.map((boundary) => boundary.properties);

function listBoundaries(districtCode: string): Boundary[] {
  return BOUNDARIES_BY_DISTRICT_CODE.get(districtCode) ?? [];
}

export function findNeighborhoodByName(
  districtCode: string,
  name: string,
): Neighborhood | undefined {
  return listBoundaries(districtCode).find(({ properties }) => properties.name === name)
    ?.properties;
}

/** A cheap test that spares measuring the distance to boundaries beyond either tolerance. */
function isNearBoundingBox({ lat, lng }: GeoPoint, boundary: Boundary): boolean {
  const [west, south, east, north] = bbox(boundary);
  return Math.max(west - lng, lng - east, south - lat, lat - north) < SEARCH_MARGIN_DEGREES;
}

/** Returns the neighbourhood of `districts` at or nearest to `point`, unless the point is far outside. */
export function findNeighborhoodAt(
  { lat, lng }: GeoPoint,
  districts: District[],
): Neighborhood | undefined {
  const position = [lng, lat];
  const candidates = districts.flatMap((district) => listBoundaries(district.code));
  const enclosingBoundary = candidates.find((boundary) =>
    booleanPointInPolygon(position, boundary),
  );
  if (enclosingBoundary) {
    return enclosingBoundary.properties;
  }

  const isOnLand = BOUNDARIES.some((boundary) => booleanPointInPolygon(position, boundary));
  const toleranceMeters = isOnLand ? LAND_TOLERANCE_METERS : OFFSHORE_TOLERANCE_METERS;
  const [nearest] = candidates
    .filter((boundary) => isNearBoundingBox({ lat, lng }, boundary))
    .map((boundary) => ({
      boundary,
      distanceMeters: pointToPolygonDistance(position, boundary, { units: 'meters' }),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= toleranceMeters)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest?.boundary.properties;
}
