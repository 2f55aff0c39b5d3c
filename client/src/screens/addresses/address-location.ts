import { isRoadName, parseRegion } from '@holgabun/contracts/addresses/address-text';
import type { GeoPoint, Neighborhood } from '@holgabun/contracts/addresses/geo';
import {
  formatStreetAddress,
  isLotAddress,
  joinWords,
  parseStreetAddress,
} from '@holgabun/contracts/addresses/street-address';

/** An address with its point, before it is saved. */
export interface AddressLocation extends GeoPoint {
  roadAddress: string;
  unitDetail?: string;
  isApproximate?: boolean;
}

export function locateInNeighborhood(
  addressText: string,
  neighborhood: Neighborhood,
): AddressLocation {
  const street = parseStreetAddress(parseRegion(addressText).remainder);
  return {
    roadAddress: formatStreetAddress(street, neighborhood),
    unitDetail: street.unitDetail,
    lat: neighborhood.lat,
    lng: neighborhood.lng,
  };
}

/** Leaves `roadAddress` ending in its area, so that the user can append the missing number. */
export function moveBuildingNameToUnit(location: AddressLocation): AddressLocation {
  const { roadAddress, unitDetail } = location;
  const street = parseStreetAddress(parseRegion(roadAddress).remainder);
  const nameIndex = roadAddress.lastIndexOf(street.name);
  if (isRoadName(street.name) || isLotAddress(street) || nameIndex === -1) {
    return location;
  }
  return {
    ...location,
    roadAddress: roadAddress.slice(0, nameIndex).trim(),
    unitDetail: joinWords(roadAddress.slice(nameIndex), unitDetail),
  };
}

/** True if `editedText` names another district, neighbourhood or road than the text of the pin. */
export function isPinOutdated(pinnedText: string, editedText: string): boolean {
  const pinnedRegion = parseRegion(pinnedText);
  const editedRegion = parseRegion(editedText);
  if (!editedRegion.districts.some((district) => pinnedRegion.districts.includes(district))) {
    return true;
  }
  const pinnedStreet = parseStreetAddress(pinnedRegion.remainder);
  const editedStreet = parseStreetAddress(editedRegion.remainder);
  return editedStreet.neighborhoodName
    ? editedStreet.neighborhoodName !== pinnedStreet.neighborhoodName
    : editedStreet.name !== pinnedStreet.name;
}
