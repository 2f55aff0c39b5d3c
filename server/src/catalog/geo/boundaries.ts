import { type District, DISTRICTS } from '@holgabun/contracts/addresses/districts';
import type { GeoPoint, Neighborhood } from '@holgabun/contracts/addresses/geo';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { BBox, Feature, Geometry, MultiPolygon, Polygon } from 'geojson';
import { feature as decodeFeatures } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import { groupByKeys } from '../group-by-keys.ts';
import { readBundledFile } from './bundled-files.ts';

type Boundary = Feature<Polygon | MultiPolygon, Neighborhood>;

interface NeighborhoodCollection extends GeometryCollection<Neighborhood> {
  geometries: (GeometryObject<Neighborhood> & { properties: Neighborhood })[];
}

// The boundaries are simplified, and a building on a border road may lie just across the line.
const LAND_TOLERANCE_METERS = 500;
// The boundaries leave out small islands and recently reclaimed land.
const OFFSHORE_TOLERANCE_METERS = 10_000;
// The length of a degree of longitude at the northern border. Every other degree is longer.
const MIN_METERS_PER_DEGREE = 86_000;

function isBoundary(feature: Feature<Geometry, Neighborhood>): feature is Boundary {
  return feature.geometry.type === 'Polygon' || feature.geometry.type === 'MultiPolygon';
}

function readTopology(): Topology<{ neighborhoods: NeighborhoodCollection }> {
  return JSON.parse(readBundledFile('boundaries.generated.topojson'));
}

export const NEIGHBORHOODS = readTopology().objects.neighborhoods.geometries.map(
  (geometry) => geometry.properties,
);

const NEIGHBORHOODS_BY_KEY = new Map(
  NEIGHBORHOODS.map((neighborhood) => [
    neighborhood.districtCode + neighborhood.name,
    neighborhood,
  ]),
);

interface DistrictOutline {
  boundingBox: BBox;
  boundaries: Boundary[];
}

function decodeOutlines(): Map<string, DistrictOutline> {
  const topology = readTopology();
  const { features } = decodeFeatures<Neighborhood>(topology, topology.objects.neighborhoods);
  const allBoundaries = features.filter(isBoundary);
  for (const boundary of allBoundaries) {
    // Turf tests a point against `bbox` before it walks the polygon.
    boundary.bbox = bbox(boundary);
  }
  const groups = groupByKeys(allBoundaries, ({ properties }) => [properties.districtCode]);
  return new Map(
    Array.from(groups, ([districtCode, boundaries]) => {
      const boundingBox = bbox({ type: 'FeatureCollection', features: boundaries });
      return [districtCode, { boundingBox, boundaries }];
    }),
  );
}

let outlinesByDistrictCode: Map<string, DistrictOutline> | undefined;

/** Decodes the polygons at first use, because they take ten times the memory of the file. */
function listNearbyBoundaries(
  point: GeoPoint,
  district: District,
  toleranceMeters: number,
): Boundary[] {
  outlinesByDistrictCode ??= decodeOutlines();
  const outline = outlinesByDistrictCode.get(district.code);
  return outline && isNearBoundingBox(point, outline.boundingBox, toleranceMeters)
    ? outline.boundaries.filter((boundary) =>
        isNearBoundingBox(point, bbox(boundary), toleranceMeters),
      )
    : [];
}

/** Returns the neighbourhoods of a district in the order of their names. */
export function listNeighborhoods(districtCode: string): Neighborhood[] {
  return NEIGHBORHOODS.filter((neighborhood) => neighborhood.districtCode === districtCode).sort(
    (left, right) => left.name.localeCompare(right.name, 'ko'),
  );
}

export function findNeighborhoodByName(
  districtCode: string,
  name: string,
): Neighborhood | undefined {
  return NEIGHBORHOODS_BY_KEY.get(districtCode + name);
}

function isNearBoundingBox(
  { lat, lng }: GeoPoint,
  [west, south, east, north]: BBox,
  toleranceMeters: number,
): boolean {
  return (
    Math.max(west - lng, lng - east, south - lat, lat - north) <=
    toleranceMeters / MIN_METERS_PER_DEGREE
  );
}

/**
 * Accepts every point that `findNeighborhoodAt` accepts, and the rest of each neighbourhood's
 * bounding box. Measuring a distance takes milliseconds, which is too slow for each imported row.
 */
export function isNearDistrict(point: GeoPoint, district: District): boolean {
  const isNearAnyBox = (toleranceMeters: number): boolean =>
    listNearbyBoundaries(point, district, toleranceMeters).length > 0;
  return (
    isNearAnyBox(LAND_TOLERANCE_METERS) ||
    (isNearAnyBox(OFFSHORE_TOLERANCE_METERS) && !isOnLand(point))
  );
}

function findEnclosingBoundary(point: GeoPoint, districts: District[]): Boundary | undefined {
  return districts
    .flatMap((district) => listNearbyBoundaries(point, district, 0))
    .find((boundary) => booleanPointInPolygon([point.lng, point.lat], boundary));
}

function isOnLand(point: GeoPoint): boolean {
  return findEnclosingBoundary(point, DISTRICTS) !== undefined;
}

/** Returns the neighbourhood of `districts` at or nearest to `point`, unless the point is far outside. */
export function findNeighborhoodAt(
  point: GeoPoint,
  districts: District[],
): Neighborhood | undefined {
  const enclosingBoundary = findEnclosingBoundary(point, districts);
  if (enclosingBoundary) {
    return enclosingBoundary.properties;
  }

  const toleranceMeters = isOnLand(point) ? LAND_TOLERANCE_METERS : OFFSHORE_TOLERANCE_METERS;
  const position = [point.lng, point.lat];
  const [nearest] = districts
    .flatMap((district) => listNearbyBoundaries(point, district, toleranceMeters))
    .map((boundary) => ({
      boundary,
      distanceMeters: pointToPolygonDistance(position, boundary, { units: 'meters' }),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= toleranceMeters)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest?.boundary.properties;
}
