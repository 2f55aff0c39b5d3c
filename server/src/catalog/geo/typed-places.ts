import {
  isRoadName,
  type RegionMatch,
  type StreetAddress,
} from '@holgabun/contracts/addresses/address-text';
import { findNeighborhoodByName } from './boundaries.ts';
import type { BundledPlaceIndex } from './bundled-place-index.ts';
import { formatAreaName, type Place } from './place.ts';

// A side street carries the name of the road that it leaves: 테헤란로7길, Teheran-ro 7-gil.
const SIDE_STREET_PATTERN = /^(.+(?:로|ro)) ?\d+\D*(?:길|gil)$/i;

/** Repeats the query as an address in each district that it can mean, for a road that no table lists. */
export function createTypedPlaces(
  index: BundledPlaceIndex,
  region: RegionMatch,
  street: StreetAddress,
): Place[] {
  if (!isRoadName(street.name) || !street.buildingNumber) {
    return [];
  }
  const [, mainRoadName = ''] = SIDE_STREET_PATTERN.exec(street.name) ?? [];
  const mainRoads = index.findRoads(mainRoadName, region);
  const neighborhoodDistricts = region.districts.filter(({ code }) =>
    findNeighborhoodByName(code, street.neighborhoodName),
  );
  const districts = neighborhoodDistricts.length > 0 ? neighborhoodDistricts : region.districts;

  return districts.flatMap((district): Place[] => {
    const mainRoad = mainRoads.find((road) => road.districtCode === district.code);
    const neighborhood = findNeighborhoodByName(district.code, street.neighborhoodName);
    const districtPoint = region.isDistrictNamed
      ? index.listRegionPlaces({ ...region, districts: [district] })[0]
      : undefined;
    const point = neighborhood ?? mainRoad ?? districtPoint;
    if (!point) {
      return [];
    }
    return [
      {
        kind: 'typed',
        districtCode: district.code,
        areaName:
          formatAreaName(region.wardName, street.neighborhoodName) || (mainRoad?.areaName ?? ''),
        // A Korean road name has no spaces.
        name: street.name.replace(/(?<=[가-힣]) (?=\d)/g, ''),
        buildingNumber: street.buildingNumber,
        lat: point.lat,
        lng: point.lng,
        isApproximate: true,
      },
    ];
  });
}
