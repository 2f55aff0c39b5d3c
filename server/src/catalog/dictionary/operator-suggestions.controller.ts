import {
  type AcceptSuggestionRequest,
  acceptSuggestionRequestSchema,
  type Suggestion,
  type SuggestionQuery,
  suggestionQuerySchema,
  suggestionSchema,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { SuggestionsService } from './suggestions.service.ts';

@OperatorController('dictionary-suggestions')
export class OperatorSuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get()
  @RequiresPermission('manage_dictionary')
  @Operation('List dictionary suggestions', createPageSchema(suggestionSchema))
  listSuggestions(
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    return this.suggestions.listSuggestions(query);
  }

  @Get(':id')
  @RequiresPermission('manage_dictionary')
  @Operation('Get a dictionary suggestion', suggestionSchema)
  getSuggestion(@IdParam() id: string): Promise<Suggestion> {
    return this.suggestions.getSuggestion(id);
  }

  @Post(':id/accept')
  @Idempotent()
  @RequiresPermission('manage_dictionary')
  @Operation('Accept a dictionary suggestion', suggestionSchema)
  acceptSuggestion(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: acceptSuggestionRequestSchema }) { entryId }: AcceptSuggestionRequest,
  ): Promise<Suggestion> {
    return this.suggestions.acceptSuggestion(operatorId, id, entryId);
  }

  @Post(':id/dismiss')
  @Idempotent()
  @RequiresPermission('manage_dictionary')
  @Operation('Dismiss a dictionary suggestion', suggestionSchema)
  dismissSuggestion(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Suggestion> {
    return this.suggestions.dismissSuggestion(operatorId, id);
  }
}
