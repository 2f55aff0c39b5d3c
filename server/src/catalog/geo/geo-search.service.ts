import { isDeepStrictEqual } from 'node:util';
import {
  type BuildingNumber,
  parseRegion,
  parseStreetAddress,
  type RegionMatch,
  type StreetAddress,
} from '@holgabun/contracts/addresses/address-text';
import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import type { GeoSearchQuery, GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import type { Page } from '@holgabun/contracts/common/pagination';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { BundledPlaceIndex } from './bundled-place-index.ts';
import {
  findBuildingsByName,
  findBuildingsByNumber,
  findImportedRoads,
} from './imported-places.ts';
import { type Place, toSearchResult } from './place.ts';
import { createTypedPlaces } from './typed-places.ts';

type RegionScope = RegionMatch & { limit: number };

/** Keeps the first result for each address. */
function toDistinctResults(places: Place[], limit: number): GeoSearchResult[] {
  const resultsByAddress = new Map<string, GeoSearchResult>();
  for (const place of places) {
    if (resultsByAddress.size === limit) {
      break;
    }
    const result = toSearchResult(place);
    if (!resultsByAddress.has(result.roadAddress)) {
      resultsByAddress.set(result.roadAddress, result);
    }
  }
  return [...resultsByAddress.values()];
}

/** A listed road may run on into a ward or an 읍 of its district for which no table lists it. */
function isUnlistedSection(typedPlace: Place, listedRoads: Place[]): boolean {
  const districtRoads = listedRoads.filter((road) => road.districtCode === typedPlace.districtCode);
  return (
    districtRoads.length > 0 &&
    !districtRoads.some((road) => road.areaName.includes(typedPlace.areaName))
  );
}

@Injectable()
export class GeoSearchService {
  private bundledIndex?: BundledPlaceIndex;

  constructor(private readonly manager: EntityManager) {}

  /** Builds the index at the first call. A server calls it before listening, and a test only if it searches. */
  getBundledIndex(): BundledPlaceIndex {
    this.bundledIndex ??= new BundledPlaceIndex();
    return this.bundledIndex;
  }

  /** Returns one page of the best matches. Someone who needs more narrows the query. */
  async searchAddresses({ q, limit }: GeoSearchQuery): Promise<Page<GeoSearchResult>> {
    const places = normalizeName(q) === '' ? [] : await this.findPlaces(q, limit);
    return { items: toDistinctResults(places, limit), nextCursor: null };
  }

  private async findPlaces(query: string, limit: number): Promise<Place[]> {
    const scope = { ...parseRegion(query), limit };
    const places = await this.findPlacesInRegion(scope);
    if (scope.districts.length === DISTRICTS.length) {
      return places;
    }
    // The first word may be part of a building's name instead of a region: 강남 파이낸스센터.
    const buildings = await findBuildingsByName(this.manager, query, {
      districts: DISTRICTS,
      limit,
    });
    return [...places, ...buildings];
  }

  private async findPlacesInRegion(scope: RegionScope): Promise<Place[]> {
    if (normalizeName(scope.remainder) === '') {
      return this.getBundledIndex().listRegionPlaces(scope);
    }
    const street = parseStreetAddress(scope.remainder);
    const numberedPlaces =
      street.buildingNumber && normalizeName(street.name) !== ''
        ? await this.findNumberedPlaces(street, street.buildingNumber, scope)
        : [];
    if (numberedPlaces[0]?.kind === 'building') {
      return numberedPlaces;
    }
    return [
      ...numberedPlaces,
      ...(await this.findNamedPlaces(street.buildingNumber ? scope.remainder : street.name, scope)),
    ];
  }

  private async findNumberedPlaces(
    street: StreetAddress,
    buildingNumber: BuildingNumber,
    scope: RegionScope,
  ): Promise<Place[]> {
    const importedRoads = await findImportedRoads(this.manager, street.name, scope);
    const exactRoads = [
      ...importedRoads.filter((road) => normalizeName(road.name) === normalizeName(street.name)),
      ...this.getBundledIndex().findRoads(street.name, scope),
    ];
    // A neighbourhood with a number is a lot address: 역삼동 737.
    const similarPlaces = [
      ...this.getBundledIndex().findPlaces(street.name, scope),
      ...importedRoads,
    ];
    const candidates = (exactRoads.length > 0 ? exactRoads : similarPlaces)
      .filter((place) => place.kind !== 'building')
      .slice(0, scope.limit);

    const roadNames = candidates.map((place) => place.name);
    const importedBuildings = await findBuildingsByNumber(
      this.manager,
      roadNames,
      buildingNumber,
      scope,
    );
    if (importedBuildings.length > 0 && exactRoads.length > 0) {
      return importedBuildings;
    }
    const bundledBuildings = this.getBundledIndex()
      .listPlaces('building', scope)
      .filter(
        (place) =>
          roadNames.includes(place.name) && isDeepStrictEqual(place.buildingNumber, buildingNumber),
      );
    const typedPlaces = createTypedPlaces(this.getBundledIndex(), scope, street).filter(
      (typedPlace) => exactRoads.length === 0 || isUnlistedSection(typedPlace, exactRoads),
    );
    const estimatedPlaces = candidates.map((place) => ({ ...place, buildingNumber }));
    return [...importedBuildings, ...bundledBuildings, ...typedPlaces, ...estimatedPlaces];
  }

  private async findNamedPlaces(text: string, scope: RegionScope): Promise<Place[]> {
    const importedPlaces = [
      ...(await findImportedRoads(this.manager, text, scope)),
      ...(await findBuildingsByName(this.manager, text, scope)),
    ];
    const places = [
      ...importedPlaces,
      ...this.getBundledIndex().findPlaces(text, scope).slice(0, scope.limit),
    ];
    const exactPlaces = places.filter(
      (place) => normalizeName(place.buildingName ?? place.name) === normalizeName(text),
    );
    return [...exactPlaces, ...places];
  }
}
