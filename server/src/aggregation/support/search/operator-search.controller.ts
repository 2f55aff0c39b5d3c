import {
  type OperatorSearchQuery,
  operatorSearchQuerySchema,
  type OperatorSearchResult,
  operatorSearchResultSchema,
} from '@holgabun/contracts/support/search';
import { Get, Query } from '@nestjs/common';
import {
  Operation,
  OperatorController,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { SearchQueriesService } from './search-queries.service.ts';

@OperatorController('search')
export class OperatorSearchController {
  constructor(private readonly search: SearchQueriesService) {}

  @Get()
  @RequiresPermission('manage_users')
  @Operation('Find users and records by a name or a number', operatorSearchResultSchema)
  findMatches(
    @Query({ schema: operatorSearchQuerySchema }) { q }: OperatorSearchQuery,
  ): Promise<OperatorSearchResult> {
    return this.search.findMatches(q);
  }
}
