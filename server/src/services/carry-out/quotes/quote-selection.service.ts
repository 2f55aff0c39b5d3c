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
import { queryRows } from '../../../platform/database/sql.ts';
import { ApiError, NotFoundError } from '../../../platform/http/api-error.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { PaymentsService } from '../../../billing/payments/payments.service.ts';
import { toQuote } from '../carry-out-responses.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { assertAcceptingQuotes } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { RequestsService } from '../requests/requests.service.ts';
import { QuoteEntity } from './quote.entity.ts';

const priceCursorSchema = z.tuple([z.int32(), cursorInstantSchema, idSchema]);

/** The resident's side of quotes. */
@Injectable()
export class QuoteSelectionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly partners: PartnersService,
    private readonly payments: PaymentsService,
    private readonly requests: RequestsService,
    private readonly requestStatus: RequestStatusService,
  ) {}

  /** The lowest price comes first, and of equal prices the earlier quote. */
  async listQuotes(userId: string, { requestId, cursor, limit }: QuoteQuery): Promise<Page<Quote>> {
    const { manager } = this.dataSource;
    const { chosenQuoteId } = await this.requests.getOwnRequest(userId, requestId);
    const cursorValues = cursor
      ? decodeCursor(cursor, priceCursorSchema)
      : [0, '-infinity', NIL_UUID];
    const rows = await queryRows<QuoteEntity>(
      manager,
      `SELECT * FROM quotes WHERE "requestId" = $1 AND ("priceKrw", "createdAt", id) > ($2, $3, $4)
       ORDER BY "priceKrw", "createdAt", id LIMIT $5`,
      [requestId, ...cursorValues, limit + 1],
    );
    const page = toPage(rows, limit, (quote) => [quote.priceKrw, quote.createdAt, quote.id]);
    const partnerIds = page.items.map((quote) => quote.partnerId);
    const partners = await this.partners.findSummaries(manager, partnerIds);
    const items = page.items.flatMap((quote) => {
      const partner = partners.get(quote.partnerId);
      return partner ? toQuote(quote, partner, chosenQuoteId) : [];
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
      assertAcceptingQuotes(request);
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
      return toQuote(quote, await this.partners.getSummary(manager, quote.partnerId), id);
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
