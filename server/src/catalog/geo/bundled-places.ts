import type { Neighborhood } from '@holgabun/contracts/addresses/geo';
import { formatAreaName } from '@holgabun/contracts/addresses/street-address';
import { parse } from 'csv-parse/sync';
import { findNeighborhoodByName, NEIGHBORHOODS } from './boundaries.ts';
import { readBundledFile } from './bundled-files.ts';
import type { Place } from './place.ts';

type RoadRow = Record<
  'districtCode' | 'neighborhoodName' | 'roadName' | 'mainNo' | 'buildingName' | 'lat' | 'lng',
  string
>;
type UnmappedNeighborhoodRow = Record<'districtCode' | 'name' | 'nearestNeighborhoodName', string>;

function readRows<Row>(fileName: string): Row[] {
  return parse<Row>(readBundledFile(fileName), { columns: true });
}

function getNeighborhood(districtCode: string, name: string): Neighborhood {
  const neighborhood = findNeighborhoodByName(districtCode, name);
  if (!neighborhood) {
    throw new Error(`district ${districtCode} has no neighborhood named ${name}`);
  }
  return neighborhood;
}

function toNeighborhoodPlace({ wardName, ...fields }: Neighborhood): Place {
  return { kind: 'neighborhood', areaName: wardName, isApproximate: true, ...fields };
}

function toUnmappedPlace(row: UnmappedNeighborhoodRow): Place {
  const nearest = getNeighborhood(row.districtCode, row.nearestNeighborhoodName);
  return { ...toNeighborhoodPlace(nearest), name: row.name, englishName: undefined };
}

/** Returns the road, and also the building if the row has one. */
function toRoadPlaces(row: RoadRow): Place[] {
  const neighborhood = getNeighborhood(row.districtCode, row.neighborhoodName);
  const road: Place = {
    kind: 'road',
    districtCode: row.districtCode,
    areaName: formatAreaName(neighborhood.wardName, neighborhood.name),
    name: row.roadName,
    lat: Number(row.lat || neighborhood.lat),
    lng: Number(row.lng || neighborhood.lng),
    isApproximate: true,
    needsNeighborhood: true,
  };
  if (!row.mainNo) {
    return [road];
  }
  const buildingNumber = { isUnderground: false, mainNo: Number(row.mainNo), subNo: 0 };
  return [
    road,
    {
      ...road,
      kind: 'building',
      buildingNumber,
      buildingName: row.buildingName,
      needsNeighborhood: false,
    },
  ];
}

/** Every neighbourhood, and the model-labelled main roads and public buildings. */
export function loadBundledPlaces(): Place[] {
  return [
    ...NEIGHBORHOODS.map(toNeighborhoodPlace),
    ...readRows<UnmappedNeighborhoodRow>('unmapped-neighborhoods.csv').map(toUnmappedPlace),
    ...readRows<RoadRow>('main-roads.csv').flatMap(toRoadPlaces),
  ];
}
