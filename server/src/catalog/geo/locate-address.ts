import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { parseRegion } from '@holgabun/contracts/addresses/address-text';
import { getDistrict } from '@holgabun/contracts/addresses/districts';
import { parseStreetAddress } from '@holgabun/contracts/addresses/street-address';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { findNeighborhoodAt, findNeighborhoodByName } from './boundaries.ts';

type AddressInput = Pick<AddressSnapshot, 'roadAddress' | 'lat' | 'lng'>;
type AddressArea = Pick<
  AddressSnapshot,
  'districtCode' | 'districtName' | 'neighborhood' | 'isCapital'
>;

/** Reads the district from the text. The point confirms it, and decides between equal names. */
export function locateAddress({ roadAddress, lat, lng }: AddressInput): AddressArea {
  const { districts, isDistrictNamed, remainder } = parseRegion(roadAddress);
  if (!isDistrictNamed) {
    throw new FieldRuleError(
      'roadAddress',
      'DISTRICT_NOT_RECOGNIZED',
      'roadAddress must start with its district, as in 서울특별시 강남구 테헤란로 152',
    );
  }
  const neighborhood = findNeighborhoodAt({ lat, lng }, districts);
  if (!neighborhood) {
    const districtCodes = districts.map((district) => district.code).join(', ');
    throw new FieldRuleError(
      'lat',
      'POINT_OUTSIDE_DISTRICT',
      `lat ${lat}, lng ${lng} is outside the district of roadAddress (${districtCodes})`,
    );
  }
  // The point is often approximate, so a typed neighbourhood outranks the one at the point.
  const { neighborhoodName } = parseStreetAddress(remainder);
  const typedNeighborhood = findNeighborhoodByName(neighborhood.districtCode, neighborhoodName);
  const { code, name, isCapital } = getDistrict(neighborhood.districtCode);
  return {
    districtCode: code,
    districtName: name,
    neighborhood: (typedNeighborhood ?? neighborhood).name,
    isCapital,
  };
}
