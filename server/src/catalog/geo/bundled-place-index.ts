import type { RegionMatch } from '@holgabun/contracts/addresses/address-text';
import { getDistrict } from '@holgabun/contracts/addresses/districts';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { type SearchFields, SearchIndex } from '@holgabun/contracts/search/search-index';
import { loadBundledPlaces } from './bundled-places.ts';
import type { Place } from './place.ts';
import { romanizeName } from './romanization.ts';

// People know their administrative 동 (역삼1동, 성수2가제3동); the table has the legal one.
const ADMINISTRATIVE_NAME_PATTERN = /([가-힣]+?)(\d가)?제?\d[\d.·]*동/;

function toLegalNeighborhoodName(text: string): string {
  return text.replace(ADMINISTRATIVE_NAME_PATTERN, '$1동$2');
}

function listSpellings({ name, englishName }: Place): string[] {
  return [name, englishName ?? romanizeName(name)];
}

function getSearchFields(place: Place): SearchFields {
  const keywords = [getDistrict(place.districtCode).name, ...place.areaName.split(' ')];
  const names = place.kind === 'building' ? [place.buildingName ?? ''] : listSpellings(place);
  const aliases = names.map((name) => name.replace(/(?:특별|광역)시청$/, '시청'));
  return { names, aliases, keywords };
}

function filterByRegion(places: Place[], { districts }: RegionMatch): Place[] {
  const districtCodes = new Set(districts.map((district) => district.code));
  return places.filter((place) => districtCodes.has(place.districtCode));
}

/** The bundled address table, in memory. */
export class BundledPlaceIndex {
  private readonly places = loadBundledPlaces();
  private readonly searchIndex = new SearchIndex(this.places, getSearchFields);
  private readonly placesByDistrictCode = new Map<string, Place[]>();

  constructor() {
    for (const place of this.places) {
      const districtPlaces = this.placesByDistrictCode.get(place.districtCode) ?? [];
      this.placesByDistrictCode.set(place.districtCode, [...districtPlaces, place]);
    }
  }

  /** Returns the places that match `text`, best first. */
  findPlaces(text: string, region: RegionMatch): Place[] {
    const places = this.searchIndex.findItems(toLegalNeighborhoodName(text));
    return filterByRegion(places, region);
  }

  /** Returns the roads whose whole name is `name`, in Korean or English. */
  findRoads(name: string, region: RegionMatch): Place[] {
    const normalizedName = normalizeName(name);
    return this.findPlaces(name, region).filter(
      (place) =>
        place.kind === 'road' && listSpellings(place).map(normalizeName).includes(normalizedName),
    );
  }

  listPlaces(kind: Place['kind'], region: RegionMatch): Place[] {
    return region.districts
      .flatMap(({ code }) => this.placesByDistrictCode.get(code) ?? [])
      .filter((place) => place.kind === kind);
  }

  /** Lists the public buildings and then the neighbourhoods of a region, or of the ward that it names. */
  listRegionPlaces(region: RegionMatch): Place[] {
    const places = [
      ...this.listPlaces('building', region),
      ...this.listPlaces('neighborhood', region),
    ];
    const wardPlaces = places.filter((place) => place.areaName.startsWith(region.wardName));
    // The wards of 화성시 are newer than the table.
    return wardPlaces.length > 0 ? wardPlaces : places;
  }
}
