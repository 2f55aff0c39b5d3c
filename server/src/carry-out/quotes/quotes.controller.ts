import { createPageSchema, type Page } from '@holgabun/contracts/pagination';
import {
  type CreateQuoteRequest,
  createQuoteRequestSchema,
  type Quote,
  type QuoteQuery,
  quoteQuerySchema,
  quoteSchema,
  type QuoteTerms,
  quoteTermsSchema,
} from '@holgabun/contracts/quotes';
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
import { NewRecordId } from '../../http/idempotency.ts';
import { IdParam, Returns, UserId } from '../../http/route-decorators.ts';
import { QuoteSelectionService } from './quote-selection.service.ts';
import { QuotesService } from './quotes.service.ts';

@Controller('quotes')
export class QuotesController {
  constructor(
    private readonly quotes: QuotesService,
    private readonly quoteSelection: QuoteSelectionService,
  ) {}

  @Get()
  @Returns(createPageSchema(quoteSchema))
  listQuotes(
    @UserId() userId: string,
    @Query({ schema: quoteQuerySchema }) query: QuoteQuery,
  ): Promise<Page<Quote>> {
    return this.quoteSelection.listQuotes(userId, query);
  }

  @Post()
  @Returns(quoteSchema)
  createQuote(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createQuoteRequestSchema }) values: CreateQuoteRequest,
  ): Promise<Quote> {
    return this.quotes.createQuote(userId, id, values);
  }

  @Put(':id')
  @Returns(quoteSchema)
  updateQuote(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: quoteTermsSchema }) terms: QuoteTerms,
  ): Promise<Quote> {
    return this.quotes.updateQuote(userId, id, terms);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  withdrawQuote(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.quotes.withdrawQuote(userId, id);
  }

  @Post(':id/select')
  @Returns(quoteSchema)
  selectQuote(@UserId() userId: string, @IdParam() id: string): Promise<Quote> {
    return this.quoteSelection.selectQuote(userId, id);
  }
}
