import { isRoadName, type RegionMatch } from '@holgabun/contracts/addresses/address-text';
import { listDistricts } from '@holgabun/contracts/addresses/districts';
import {
  formatAreaName,
  formatBuildingNumber,
  isLotAddress,
  joinWords,
  type StreetAddress,
} from '@holgabun/contracts/addresses/street-address';
import type { BundledPlaceIndex } from './bundled-place-index.ts';
import { markAsSimilar } from './name-matching.ts';
import type { Place } from './place.ts';
import { romanizeName } from './romanization.ts';

// A side street carries the name of the road that it leaves: 테헤란로7길.
const SIDE_STREET_PATTERN = /^(.+로)\d+\D*길$/;

/** Puts `street` at the point of `nearbyPlace`. */
function createTypedPlace(street: StreetAddress, wardName: string, nearbyPlace: Place): Place {
  const { neighborhoodName, villageName, name, buildingNumber } = street;
  const { districtCode, lat, lng } = nearbyPlace;
  const location = { kind: 'typed', districtCode, lat, lng, isApproximate: true } as const;
  if (isRoadName(name)) {
    return {
      ...location,
      areaName: formatAreaName(wardName, neighborhoodName),
      name,
      buildingNumber,
    };
  }
  const englishName = [villageName, neighborhoodName].filter(Boolean).map(romanizeName).join(', ');
  const area = { ...location, areaName: wardName, englishName };
  if (isLotAddress(street)) {
    return { ...area, name: joinWords(neighborhoodName, villageName, name), buildingNumber };
  }
  // A number after a building's name is not a lot number.
  const buildingName = joinWords(name, buildingNumber && formatBuildingNumber(buildingNumber));
  return { ...area, name: joinWords(neighborhoodName, villageName, buildingName), buildingName };
}

function createPlacesWithoutNeighborhood(
  index: BundledPlaceIndex,
  region: RegionMatch,
  street: StreetAddress,
): Place[] {
  const [, mainRoadName = ''] = SIDE_STREET_PATTERN.exec(street.name) ?? [];
  const mainRoads = index.findByName('road', mainRoadName, region);
  return region.districts.flatMap((district) => {
    const mainRoad = mainRoads.find((road) => road.districtCode === district.code);
    const [districtPlace] = region.isDistrictNamed
      ? index.listRegionPlaces({ ...region, districts: [district] })
      : [];
    const nearbyPlace = mainRoad ?? districtPlace;
    if (!nearbyPlace) {
      return [];
    }
    const place = createTypedPlace(street, region.wardName, nearbyPlace);
    const areaName = place.areaName || (mainRoad?.areaName ?? '');
    return [{ ...place, areaName, needsNeighborhood: true }];
  });
}

/** Repeats the query as an address in each neighbourhood, or else each district, that it can mean. */
export function createTypedPlaces(
  index: BundledPlaceIndex,
  region: RegionMatch,
  street: StreetAddress,
): Place[] {
  const neighborhoods = index.findByName('neighborhood', street.neighborhoodName, region);
  if (neighborhoods.length > 0) {
    return neighborhoods.map((neighborhood) =>
      createTypedPlace(
        { ...street, neighborhoodName: neighborhood.name },
        neighborhood.areaName || region.wardName,
        neighborhood,
      ),
    );
  }
  const isRoadAddress = isRoadName(street.name) && street.buildingNumber !== undefined;
  const namesArea = street.neighborhoodName !== '' || street.villageName !== '';
  return isRoadAddress || namesArea ? createPlacesWithoutNeighborhood(index, region, street) : [];
}

/** For `강남구 서초동 1300`, offers the address in the district of that province that has a 서초동. */
export function createPlacesInOtherDistricts(
  index: BundledPlaceIndex,
  region: RegionMatch,
  street: StreetAddress,
): Place[] {
  const provinceCodes = new Set(region.districts.map(({ province }) => province.code));
  const districts = [...provinceCodes].flatMap((provinceCode) => listDistricts(provinceCode));
  const provinceRegion = { ...region, districts, wardName: '', isDistrictNamed: false };
  const places = street.neighborhoodName ? createTypedPlaces(index, provinceRegion, street) : [];
  return places
    .filter((place) => !place.needsNeighborhood)
    .map((place) => markAsSimilar({ ...place, unitDetail: street.unitDetail }));
}
