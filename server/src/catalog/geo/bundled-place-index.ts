import type { RegionMatch } from '@holgabun/contracts/addresses/address-text';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { SearchIndex } from '@holgabun/contracts/search/search-index';
import { groupByKeys } from '../group-by-keys.ts';
import { loadBundledPlaces } from './bundled-places.ts';
import {
  getSearchFields,
  isCorrectedMatch,
  listSpellings,
  markAsSimilar,
  toLegalNeighborhoodName,
} from './name-matching.ts';
import type { Place } from './place.ts';
import { RoadNameTranslator } from './road-name-translator.ts';

function filterByRegion(places: Place[], { districts }: RegionMatch): Place[] {
  const districtCodes = new Set(districts.map((district) => district.code));
  return places.filter((place) => districtCodes.has(place.districtCode));
}

function preferWard(places: Place[], { wardName }: RegionMatch): Place[] {
  const wardPlaces = places.filter((place) => place.areaName.startsWith(wardName));
  // The wards of 화성시 are newer than the table.
  return wardPlaces.length > 0 ? wardPlaces : places;
}

/** The bundled address table, in memory. */
export class BundledPlaceIndex {
  private readonly places = loadBundledPlaces();
  private readonly searchIndex = new SearchIndex(this.places, getSearchFields);
  private readonly placesByKindAndDistrict = groupByKeys(this.places, (place) => [
    place.kind + place.districtCode,
  ]);
  private readonly placesByName = groupByKeys(this.places, (place) =>
    listSpellings(place).map(normalizeName),
  );
  readonly roadNameTranslator = new RoadNameTranslator(this.places.map((place) => place.name));

  /** Returns at most `limit` places that match `text`, best first. */
  findPlaces(text: string, region: RegionMatch, limit: number): Place[] {
    const query = toLegalNeighborhoodName(text);
    const places = filterByRegion(this.searchIndex.findItems(query), region).slice(0, limit);
    // The index corrects a typo only when nothing matches as typed, so the first place decides.
    return places[0] && isCorrectedMatch(places[0], query) ? places.map(markAsSimilar) : places;
  }

  /** Returns the places whose whole name is `name`, in Korean or English. */
  findByName(kind: 'road' | 'neighborhood', name: string, region: RegionMatch): Place[] {
    const places =
      this.placesByName.get(normalizeName(name)) ??
      this.placesByName.get(normalizeName(toLegalNeighborhoodName(name))) ??
      [];
    return preferWard(
      filterByRegion(
        places.filter((place) => place.kind === kind),
        region,
      ),
      region,
    );
  }

  listPlaces(kind: Place['kind'], region: RegionMatch): Place[] {
    return region.districts.flatMap(
      ({ code }) => this.placesByKindAndDistrict.get(kind + code) ?? [],
    );
  }

  /** Lists the public buildings and then the neighbourhoods of a region, or of the ward that it names. */
  listRegionPlaces(region: RegionMatch): Place[] {
    return preferWard(
      [...this.listPlaces('building', region), ...this.listPlaces('neighborhood', region)],
      region,
    );
  }
}
