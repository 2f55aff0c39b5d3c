import {
  type AcceptSuggestionRequest,
  acceptSuggestionRequestSchema,
  type Suggestion,
  type SuggestionQuery,
  suggestionQuerySchema,
  suggestionSchema,
} from '@holgabun/contracts/dictionary-suggestions';
import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import { Body, Get, Post, Query } from '@nestjs/common';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { SuggestionsService } from './suggestions.service.ts';

@OperatorController('dictionary-suggestions')
export class OperatorSuggestionsController {
  constructor(private readonly suggestions: SuggestionsService) {}

  @Get()
  @Returns(createPageSchema(suggestionSchema))
  listSuggestions(
    @Query({ schema: suggestionQuerySchema }) query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    return this.suggestions.listSuggestions(query);
  }

  @Post(':id/accept')
  @Returns(suggestionSchema)
  acceptSuggestion(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: acceptSuggestionRequestSchema }) { entryId }: AcceptSuggestionRequest,
  ): Promise<Suggestion> {
    return this.suggestions.acceptSuggestion(operatorId, id, entryId);
  }

  @Post(':id/dismiss')
  @Returns(suggestionSchema)
  dismissSuggestion(@OperatorId() operatorId: string, @IdParam() id: string): Promise<Suggestion> {
    return this.suggestions.dismissSuggestion(operatorId, id);
  }
}
