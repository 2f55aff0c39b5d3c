import {
  type GeoSearchQuery,
  geoSearchQuerySchema,
  type GeoSearchResult,
  geoSearchResultSchema,
} from '@holgabun/contracts/addresses/geo';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Operation } from '../../platform/http/route-decorators.ts';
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
}
