import {
  type GeoSearchQuery,
  geoSearchQuerySchema,
  type GeoSearchResult,
  geoSearchResultSchema,
} from '@holgabun/contracts/geo';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { Returns } from '../http/route-decorators.ts';
import { GeoSearchService } from './geo-search.service.ts';

@Controller('geo')
export class GeoController {
  constructor(private readonly geoSearch: GeoSearchService) {}

  @Get('search')
  @Returns(createPageSchema(geoSearchResultSchema))
  searchAddresses(
    @Query({ schema: geoSearchQuerySchema }) query: GeoSearchQuery,
  ): Promise<Page<GeoSearchResult>> {
    return this.geoSearch.searchAddresses(query);
  }
}
