import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { Quote, QuoteQuery } from '@holgabun/contracts/carry-out/quotes';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import {
  cursorInstantSchema,
  decodeCursor,
  toPage,
} from '../../../platform/database/pagination.ts';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, NotFoundError } from '../../../platform/http/api-error.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { PaymentsService } from '../../../billing/payments/payments.service.ts';
import { toQuote } from '../carry-out-responses.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { assertAcceptingQuotes, isQuoteOutdated } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { RequestsService } from '../requests/requests.service.ts';
import { QuoteEntity } from './quote.entity.ts';

const priceCursorSchema = z.tuple([z.int32(), cursorInstantSchema, idSchema]);

/** The resident's side of quotes. */
@Injectable()
export class QuoteSelectionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly payments: PaymentsService,
    private readonly requests: RequestsService,
    private readonly requestStatus: RequestStatusService,
  ) {}

  /** The lowest price comes first, and of equal prices the earlier quote. */
  async listQuotes(userId: string, { requestId, cursor, limit }: QuoteQuery): Promise<Page<Quote>> {
    const { manager } = this.dataSource;
    const request = await this.requests.getOwnRequest(userId, requestId);
    const cursorValues = cursor
      ? decodeCursor(cursor, priceCursorSchema)
      : [0, '-infinity', NIL_UUID];
    const rows = await manager
      .createQueryBuilder(QuoteEntity, 'quote')
      .where({ requestId })
      .andWhere('(quote.priceKrw, quote.createdAt, quote.id) > (:...cursorValues)', {
        cursorValues,
      })
      .orderBy({ 'quote.priceKrw': 'ASC', 'quote.createdAt': 'ASC', 'quote.id': 'ASC' })
      .limit(limit + 1)
      .getMany();
    const page = toPage(rows, limit, (quote) => [quote.priceKrw, quote.createdAt, quote.id]);
    const partnerIds = page.items.map((quote) => quote.partnerId);
    const partners = await this.partners.findSummaries(manager, partnerIds);
    const items = page.items.flatMap((quote) => {
      const partner = partners.get(quote.partnerId);
      return partner ? toQuote(quote, partner, request, this.clock.now()) : [];
    });
    return { ...page, items };
  }

  /** The selection cannot change while a payment is pending, so a payment books the quote that it was made for. */
  selectQuote(userId: string, id: string): Promise<Quote> {
    return this.dataSource.transaction(async (manager) => {
      const { requestId } = await this.getQuote(manager, id);
      const [request] = await this.requestStatus.lockRequests(manager, { id: requestId, userId });
      if (!request) {
        throw new NotFoundError('quote', id);
      }
      // The partner may have edited or withdrawn the quote before the lock was granted.
      const quote = await this.getQuote(manager, id);
      const now = this.clock.now();
      assertAcceptingQuotes(request);
      if (isQuoteOutdated(quote, request, now)) {
        throw new ApiError(
          'QUOTE_NEEDS_CONFIRMATION',
          `quote ${id} awaits its partner's confirmation`,
        );
      }
      if (
        request.chosenQuoteId !== id &&
        (await this.payments.hasPendingPayment(manager, requestId))
      ) {
        throw new ApiError(
          'PAYMENT_IN_PROGRESS',
          `request ${requestId} has a pending payment for another quote`,
        );
      }
      await manager.update(CarryOutRequestEntity, requestId, { chosenQuoteId: id });
      const partner = await this.partners.getSummary(manager, quote.partnerId);
      return toQuote(quote, partner, { ...request, chosenQuoteId: id }, now);
    });
  }

  private async getQuote(manager: EntityManager, id: string): Promise<QuoteEntity> {
    const quote = await manager.findOneBy(QuoteEntity, { id });
    if (!quote) {
      throw new NotFoundError('quote', id);
    }
    return quote;
  }
}
