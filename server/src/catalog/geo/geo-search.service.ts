import { isDeepStrictEqual } from 'node:util';
import {
  findSplitDistrictName,
  parseRegion,
  type RegionMatch,
} from '@holgabun/contracts/addresses/address-text';
import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import type { GeoSearchQuery, GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import {
  type BuildingNumber,
  isLotAddress,
  parseStreetAddress,
  type StreetAddress,
} from '@holgabun/contracts/addresses/street-address';
import type { Page } from '@holgabun/contracts/common/pagination';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { findNeighborhoodAt } from './boundaries.ts';
import { BundledPlaceIndex } from './bundled-place-index.ts';
import {
  findBuildingsByName,
  findBuildingsByNumber,
  findImportedRoads,
} from './imported-place-queries.ts';
import { filterByWholeName, markAsSimilar } from './name-matching.ts';
import { type Place, toSearchResult } from './place.ts';
import { createPlacesInOtherDistricts, createTypedPlaces } from './typed-places.ts';

interface ParsedQuery extends RegionMatch {
  street: StreetAddress;
  /** The neighbourhoods that `street` names. `districts` holds only theirs, if there are any. */
  neighborhoods: Place[];
  limit: number;
}

/** Keeps the first result for each address, and puts the similar names last. */
function toDistinctResults(places: Place[], limit: number): GeoSearchResult[] {
  const resultsByAddress = new Map<string, GeoSearchResult>();
  const getRank = (place: Place): number => (place.kind === 'similar' ? 1 : 0);
  for (const place of places.toSorted((left, right) => getRank(left) - getRank(right))) {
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
  return !listedRoads.some(
    (road) =>
      road.districtCode === typedPlace.districtCode && road.areaName.includes(typedPlace.areaName),
  );
}

function isInNamedNeighborhood(place: Place, { neighborhoods, districts }: ParsedQuery): boolean {
  const [neighborhood] = neighborhoods;
  return !neighborhood || findNeighborhoodAt(place, districts)?.name === neighborhood.name;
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

  /** Returns one page of the best matches. Further matches need a narrower query. */
  async searchAddresses({ q, limit }: GeoSearchQuery): Promise<Page<GeoSearchResult>> {
    const places = normalizeName(q) === '' ? [] : await this.findPlaces(q, limit);
    return { items: toDistinctResults(places, limit), nextCursor: null };
  }

  private parseQuery(text: string, limit: number): ParsedQuery {
    const index = this.getBundledIndex();
    const region = parseRegion(text);
    const street = parseStreetAddress(region.remainder);
    const neighborhoods = index.findByName('neighborhood', street.neighborhoodName, region);
    const neighborhoodDistricts = region.districts.filter(({ code }) =>
      neighborhoods.some((neighborhood) => neighborhood.districtCode === code),
    );
    return {
      ...region,
      districts: neighborhoods.length > 0 ? neighborhoodDistricts : region.districts,
      street: { ...street, name: index.roadNameTranslator.translateName(street.name) },
      neighborhoods,
      limit,
    };
  }

  private async findPlaces(text: string, limit: number): Promise<Place[]> {
    const query = this.parseQuery(text, limit);
    const splitDistrictName = findSplitDistrictName(query.districts);
    const places = (await this.findPlacesInRegion(query)).map((place) => ({
      ...place,
      unitDetail: query.street.unitDetail,
      splitDistrictName: place.needsNeighborhood ? splitDistrictName : undefined,
    }));
    if (query.districts.length === DISTRICTS.length) {
      return places;
    }
    // The first word may be part of a building's name instead of a region: 강남 파이낸스센터.
    const buildings = await findBuildingsByName(this.manager, text, {
      districts: DISTRICTS,
      limit,
    });
    const otherDistrictPlaces =
      query.neighborhoods.length > 0
        ? []
        : createPlacesInOtherDistricts(this.getBundledIndex(), query, query.street);
    return [...places, ...buildings, ...otherDistrictPlaces];
  }

  private async findPlacesInRegion(query: ParsedQuery): Promise<Place[]> {
    const { street, remainder } = query;
    if (normalizeName(remainder) === '') {
      return this.getBundledIndex().listRegionPlaces(query);
    }
    if (isLotAddress(street)) {
      return this.findLotPlaces(query);
    }
    if (normalizeName(street.name) === '') {
      return [];
    }
    if (!street.buildingNumber) {
      const namedPlaces = await this.findNamedPlaces(street.name, query);
      return [
        ...namedPlaces.filter((place) => isInNamedNeighborhood(place, query)),
        ...createTypedPlaces(this.getBundledIndex(), query, street),
      ];
    }
    const roadPlaces = await this.findRoadPlaces(street.buildingNumber, query);
    // The number may be part of a building's name: 타워 8.
    return roadPlaces[0]?.kind === 'building'
      ? roadPlaces
      : [...roadPlaces, ...(await this.findNamedPlaces(remainder, query))];
  }

  /** For a query that names only areas, with or without a lot number. */
  private async findLotPlaces(query: ParsedQuery): Promise<Place[]> {
    const { neighborhoodName, villageName, buildingNumber } = query.street;
    const isNeighborhoodOnly = !villageName && !buildingNumber;
    const typedPlaces = isNeighborhoodOnly
      ? query.neighborhoods
      : createTypedPlaces(this.getBundledIndex(), query, query.street);
    if (query.neighborhoods.length > 0 && !isNeighborhoodOnly) {
      return typedPlaces;
    }
    const namedPlaces = await this.findNamedPlaces(neighborhoodName || villageName, query);
    if (!buildingNumber) {
      return [...typedPlaces, ...namedPlaces];
    }
    const similarLots = namedPlaces
      .filter((place) => !place.buildingNumber && !villageName)
      .map((place) => markAsSimilar({ ...place, buildingNumber }));
    return [...typedPlaces, ...similarLots];
  }

  private async findRoadPlaces(
    buildingNumber: BuildingNumber,
    query: ParsedQuery,
  ): Promise<Place[]> {
    const { street, limit } = query;
    const index = this.getBundledIndex();
    const roads = [
      ...(await findImportedRoads(this.manager, street.name, query)),
      ...index.findPlaces(street.name, query, limit).filter((place) => !place.buildingNumber),
    ].map((road) => ({ ...road, buildingNumber }));
    const exactRoads = filterByWholeName(roads, street.name);
    if (!exactRoads[0]) {
      const similarBuildings = await this.findBuildings(roads, buildingNumber, query);
      return [
        ...createTypedPlaces(index, query, street),
        ...[...similarBuildings, ...roads].map(markAsSimilar),
      ];
    }

    const buildings = await this.findBuildings(exactRoads, buildingNumber, query);
    if (buildings.some((building) => !building.isApproximate)) {
      return buildings;
    }
    const typedPlaces = createTypedPlaces(index, query, {
      ...street,
      name: exactRoads[0].name,
    }).filter((place) => exactRoads.some((road) => road.districtCode === place.districtCode));
    // The point of a typed neighbourhood is nearer to the address than the point of a whole road.
    return query.neighborhoods.length > 0
      ? [...buildings, ...typedPlaces]
      : [
          ...buildings,
          ...typedPlaces.filter((place) => isUnlistedSection(place, exactRoads)),
          ...exactRoads,
        ];
  }

  private async findBuildings(
    roads: Place[],
    buildingNumber: BuildingNumber,
    query: ParsedQuery,
  ): Promise<Place[]> {
    const roadNames = roads.map((road) => road.name);
    const importedBuildings = await findBuildingsByNumber(
      this.manager,
      roadNames,
      buildingNumber,
      query,
    );
    const bundledBuildings = this.getBundledIndex()
      .listPlaces('building', query)
      .filter(
        (place) =>
          roadNames.includes(place.name) && isDeepStrictEqual(place.buildingNumber, buildingNumber),
      );
    return [...importedBuildings, ...bundledBuildings];
  }

  private async findNamedPlaces(text: string, query: ParsedQuery): Promise<Place[]> {
    const places = [
      ...(await findImportedRoads(this.manager, text, query)),
      ...(await findBuildingsByName(this.manager, text, query)),
      ...this.getBundledIndex().findPlaces(text, query, query.limit),
    ];
    const exactPlaces = places.filter(
      (place) => normalizeName(place.buildingName ?? place.name) === normalizeName(text),
    );
    return [...exactPlaces, ...places];
  }
}
