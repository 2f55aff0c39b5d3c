import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type CreateQuoteRequest,
  createQuoteRequestSchema,
  type Quote,
  type QuoteQuery,
  quoteQuerySchema,
  quoteSchema,
  type QuoteTerms,
  quoteTermsSchema,
} from '@holgabun/contracts/carry-out/quotes';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { QuoteSelectionService } from './quote-selection.service.ts';
import { QuotesService } from './quotes.service.ts';

@Controller('quotes')
export class QuotesController {
  constructor(
    private readonly quotes: QuotesService,
    private readonly quoteSelection: QuoteSelectionService,
  ) {}

  @Get()
  @Operation('List quotes', createPageSchema(quoteSchema))
  listQuotes(
    @UserId() userId: string,
    @Query({ schema: quoteQuerySchema }) query: QuoteQuery,
  ): Promise<Page<Quote>> {
    return this.quoteSelection.listQuotes(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a quote', quoteSchema)
  createQuote(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createQuoteRequestSchema }) values: CreateQuoteRequest,
  ): Promise<Quote> {
    return this.quotes.createQuote(userId, id, values);
  }

  @Put(':id')
  @Operation('Update a quote', quoteSchema)
  updateQuote(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: quoteTermsSchema }) terms: QuoteTerms,
  ): Promise<Quote> {
    return this.quotes.updateQuote(userId, id, terms);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Withdraw a quote')
  withdrawQuote(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.quotes.withdrawQuote(userId, id);
  }

  @Post(':id/select')
  @Idempotent()
  @Operation('Select a quote', quoteSchema)
  selectQuote(@UserId() userId: string, @IdParam() id: string): Promise<Quote> {
    return this.quoteSelection.selectQuote(userId, id);
  }
}
