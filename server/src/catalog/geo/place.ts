import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import type { GeoPoint, GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import {
  type BuildingNumber,
  formatBuildingNumber,
  joinWords,
} from '@holgabun/contracts/addresses/street-address';
import { romanizeName } from './romanization.ts';

/** What a search finds, before its parts are joined into an address. */
export interface Place extends GeoPoint {
  kind: GeoSearchResult['kind'];
  districtCode: string;
  /** What an address has between its district and `name`: a ward, an 읍 or 면, or both. */
  areaName: string;
  /** The road or the neighbourhood. */
  name: string;
  /** The published spelling. Without one, `name` is romanized. */
  englishName?: string;
  buildingNumber?: BuildingNumber;
  buildingName?: string;
  unitDetail?: string;
  isApproximate: boolean;
  needsNeighborhood?: boolean;
  splitDistrictName?: string;
}

export function toSearchResult(place: Place): GeoSearchResult {
  const { kind, districtCode, areaName, name, lat, lng, isApproximate } = place;
  const district = getDistrict(districtCode);
  const numberText = place.buildingNumber && formatBuildingNumber(place.buildingNumber);
  const englishStreet = joinWords(
    numberText?.replace('지하 ', 'B'),
    place.englishName ?? romanizeName(name),
  );
  return {
    kind,
    roadAddress: joinWords(formatDistrictName(district), areaName, name, numberText),
    englishAddress: `${englishStreet}, ${formatDistrictName(district, 'en')}`,
    buildingName: place.buildingName ?? '',
    unitDetail: place.unitDetail ?? '',
    lat,
    lng,
    districtCode,
    isCapital: district.isCapital,
    isApproximate,
    needsNeighborhood: place.needsNeighborhood ?? false,
    splitDistrictName: place.splitDistrictName ?? null,
  };
}
