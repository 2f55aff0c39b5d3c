import {
  type GeoSearchQuery,
  geoSearchQuerySchema,
  type GeoSearchResult,
  geoSearchResultSchema,
  type Neighborhood,
  type NeighborhoodQuery,
  neighborhoodQuerySchema,
  neighborhoodSchema,
} from '@holgabun/contracts/addresses/geo';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Operation } from '../../platform/http/route-decorators.ts';
import { listNeighborhoods } from './boundaries.ts';
import { GeoSearchService } from './geo-search.service.ts';

@Controller('geo')
export class GeoController {
  constructor(private readonly geoSearch: GeoSearchService) {}

  @Get('search')
  @Operation('Search addresses', createPageSchema(geoSearchResultSchema))
  searchAddresses(
    @Query({ schema: geoSearchQuerySchema }) query: GeoSearchQuery,
  ): Promise<Page<GeoSearchResult>> {
    return this.geoSearch.searchAddresses(query);
  }

  @Get('neighborhoods')
  @Operation('List the neighbourhoods of a district', createPageSchema(neighborhoodSchema))
  listNeighborhoods(
    @Query({ schema: neighborhoodQuerySchema }) { districtCode }: NeighborhoodQuery,
  ): Page<Neighborhood> {
    return { items: listNeighborhoods(districtCode), nextCursor: null };
  }
}
