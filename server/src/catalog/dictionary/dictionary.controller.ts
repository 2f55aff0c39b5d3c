import {
  type DictionaryEntry,
  type DictionaryEntryDetail,
  dictionaryEntryDetailSchema,
  dictionaryEntrySchema,
  type DictionaryQuery,
  dictionaryQuerySchema,
  type DictionarySearchResult,
  dictionarySearchResultSchema,
} from '@holgabun/contracts/catalog/dictionary';
import {
  type CreateSuggestionRequest,
  createSuggestionRequestSchema,
  type Suggestion,
  suggestionSchema,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { DictionaryService } from './dictionary.service.ts';
import { type Language, RequestLanguage } from '../../platform/http/request-language.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Controller('dictionary')
export class DictionaryController {
  constructor(
    private readonly dictionary: DictionaryService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @Get()
  @Operation('Search dictionary entries', createPageSchema(dictionarySearchResultSchema))
  searchEntries(
    @Query({ schema: dictionaryQuerySchema }) query: DictionaryQuery,
    @RequestLanguage() language: Language,
  ): Page<DictionarySearchResult> {
    return this.dictionary.searchEntries(query, language);
  }

  @Get('common')
  @Operation('List common dictionary entries', createPageSchema(dictionaryEntrySchema))
  listCommonEntries(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @RequestLanguage() language: Language,
  ): Page<DictionaryEntry> {
    return this.dictionary.listCommonEntries(query, language);
  }

  @Get(':id')
  @Operation('Get a dictionary entry', dictionaryEntryDetailSchema)
  getEntry(@IdParam() id: string, @RequestLanguage() language: Language): DictionaryEntryDetail {
    return this.dictionary.getEntry(id, language);
  }

  @Post('suggestions')
  @Idempotent()
  @Operation('Create a dictionary suggestion', suggestionSchema)
  createSuggestion(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createSuggestionRequestSchema }) request: CreateSuggestionRequest,
  ): Promise<Suggestion> {
    return this.suggestions.createSuggestion(userId, id, request);
  }
}
