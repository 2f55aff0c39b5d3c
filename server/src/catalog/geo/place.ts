import {
  type BuildingNumber,
  formatBuildingNumber,
} from '@holgabun/contracts/addresses/address-text';
import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import type { GeoPoint, GeoSearchResult } from '@holgabun/contracts/addresses/geo';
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
  isApproximate: boolean;
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/** A road address names its 읍 or 면, but not its 동. */
export function formatAreaName(wardName: string, neighborhoodName: string): string {
  return joinWords(wardName, /[읍면]$/.test(neighborhoodName) ? neighborhoodName : '');
}

export function toSearchResult(place: Place): GeoSearchResult {
  const { kind, districtCode, areaName, name, buildingName = '', lat, lng, isApproximate } = place;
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
    buildingName,
    lat,
    lng,
    districtCode,
    isCapital: district.isCapital,
    isApproximate,
  };
}
