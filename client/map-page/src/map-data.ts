import type { Neighborhood } from '@holgabun/contracts/addresses/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { bounds, CRS, type LatLngLiteral, latLng, type Point } from 'leaflet';
import RBush, { type BBox } from 'rbush';
import { feature as decodeFeatures, mesh, neighbors } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';

/** Coordinates are pixels at zoom 0. */
export interface Shape extends BBox {
  lines: Point[][];
}

export interface Area extends Shape {
  neighborhood: Neighborhood;
  geometry: Polygon | MultiPolygon;
  /** A small integer that differs between adjacent areas. */
  shadeIndex: number;
}

export interface MapData {
  areas: RBush<Area>;
  districtBorders: RBush<Shape>;
}

export function projectPoint({ lat, lng }: LatLngLiteral): Point {
  return CRS.EPSG3857.latLngToPoint(latLng(lat, lng), 0);
}

function createShape(positionLines: Position[][]): Shape {
  const lines = positionLines.map((line) =>
    line.map(([lng = 0, lat = 0]) => projectPoint({ lat, lng })),
  );
  const shapeBounds = bounds(lines.flat());
  const { x: minX, y: minY } = shapeBounds.getTopLeft();
  const { x: maxX, y: maxY } = shapeBounds.getBottomRight();
  return { lines, minX, minY, maxX, maxY };
}

function getDistrictCode({ properties = {} }: GeometryObject): unknown {
  return 'districtCode' in properties && properties.districtCode;
}

/** Greedy graph colouring: each area takes the lowest index that no adjacent area has. */
function assignShadeIndexes(adjacencyLists: number[][]): number[] {
  const shadeIndexes: number[] = [];
  for (const adjacentIndexes of adjacencyLists) {
    const usedIndexes = new Set(adjacentIndexes.map((index) => shadeIndexes[index]));
    let shadeIndex = 0;
    while (usedIndexes.has(shadeIndex)) {
      shadeIndex += 1;
    }
    shadeIndexes.push(shadeIndex);
  }
  return shadeIndexes;
}

export function parseMapData(topologyJson: string): MapData {
  const topology: Topology<{ neighborhoods: GeometryCollection<Neighborhood> }> =
    JSON.parse(topologyJson);
  const { neighborhoods } = topology.objects;
  const shadeIndexes = assignShadeIndexes(neighbors(neighborhoods.geometries));
  const areas = decodeFeatures(topology, neighborhoods).features.flatMap(
    ({ geometry, properties }, index): Area[] => {
      if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
        return [];
      }
      const rings =
        geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
      return [
        {
          ...createShape(rings),
          neighborhood: properties,
          geometry,
          shadeIndex: shadeIndexes[index] ?? 0,
        },
      ];
    },
  );
  const borders = mesh(
    topology,
    neighborhoods,
    (left, right) => getDistrictCode(left) !== getDistrictCode(right),
  );
  return {
    areas: new RBush<Area>().load(areas),
    districtBorders: new RBush<Shape>().load(
      borders.coordinates.map((line) => createShape([line])),
    ),
  };
}

export function findArea({ areas }: MapData, point: LatLngLiteral): Area | undefined {
  const { x, y } = projectPoint(point);
  return areas
    .search({ minX: x, minY: y, maxX: x, maxY: y })
    .find((area) => booleanPointInPolygon([point.lng, point.lat], area.geometry));
}
