import { getQuotedExpiry, getUnquotedExpiry } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { CreateQuoteRequest, Quote, QuoteTerms } from '@holgabun/contracts/carry-out/quotes';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { assertJobVisible } from '../../../partners/accounts/job-visibility.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { toQuote } from '../carry-out-responses.ts';
import {
  CARRY_OUT_LIFECYCLE,
  CarryOutRequestEntity,
} from '../requests/carry-out-request.entity.ts';
import { assertAcceptingQuotes } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { QuoteEntity } from './quote.entity.ts';

/** The partner's side of quotes. */
@Injectable()
export class QuotesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: CarryOutNotifier,
    private readonly partners: PartnersService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createQuote(userId: string, id: string, values: CreateQuoteRequest): Promise<Quote> {
    const quote = await createIdempotentRecord(
      () => this.dataSource.transaction((manager) => this.insertQuote(manager, userId, id, values)),
      () => this.dataSource.manager.findOneBy(QuoteEntity, { id }),
    );
    return toQuote(
      quote,
      await this.partners.getSummary(this.dataSource.manager, quote.partnerId),
      null,
    );
  }

  updateQuote(userId: string, id: string, terms: QuoteTerms): Promise<Quote> {
    return this.dataSource.transaction(async (manager) => {
      const { request, quote } = await this.lockOwnQuote(manager, userId, id);
      if (request.chosenQuoteId === id) {
        throw new InvalidStatusError(`quote ${id} is chosen and cannot be edited`);
      }
      await manager.update(QuoteEntity, id, terms);
      this.notifier.publishToResident(manager, request);
      return toQuote(
        { ...quote, ...terms },
        await this.partners.getSummary(manager, quote.partnerId),
        null,
      );
    });
  }

  withdrawQuote(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { request } = await this.lockOwnQuote(manager, userId, id);
      await this.removeQuote(manager, request, id);
    });
  }

  /** `request` is locked. A pending payment for this quote is refunded when it arrives, because nothing is due. */
  async removeQuote(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    quoteId: string,
  ): Promise<void> {
    await manager.delete(QuoteEntity, quoteId);
    if (request.chosenQuoteId === quoteId) {
      await manager.update(CarryOutRequestEntity, request.id, { chosenQuoteId: null });
      await this.notifier.notifyResident(manager, request, 'chosen_quote_withdrawn');
    } else {
      this.notifier.publishToResident(manager, request);
    }
    if (await manager.existsBy(QuoteEntity, { requestId: request.id })) {
      return;
    }
    const now = this.clock.now();
    const unquotedExpiry = getUnquotedExpiry(request.date, request.createdAt);
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
      status: 'open',
      actor: SYSTEM_ACTOR,
      fields: { expiresAt: unquotedExpiry > now ? unquotedExpiry : now },
    });
  }

  private async insertQuote(
    manager: EntityManager,
    userId: string,
    id: string,
    values: CreateQuoteRequest,
  ): Promise<QuoteEntity> {
    const { requestId, priceKrw } = values;
    await lockUnsuspendedUser(manager, userId);
    const partner = await this.partners.lockApprovedPartner(manager, userId, 'carry_out');
    const request = await this.requestStatus.lockRequest(manager, { id: requestId });
    assertJobVisible(partner, request);
    assertAcceptingQuotes(request);
    if (await manager.existsBy(QuoteEntity, { requestId, partnerId: partner.id })) {
      throw new ApiError(
        'ALREADY_EXISTS',
        `this partner already has a quote on request ${requestId}`,
      );
    }
    const quote = { ...values, id, partnerId: partner.id, createdAt: this.clock.now() };
    await manager.insert(QuoteEntity, quote);
    if (request.status === 'open') {
      await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
        status: 'quoted',
        actor: { type: 'partner', id: userId },
        fields: { expiresAt: getQuotedExpiry(request.date) },
      });
    }
    await this.notifier.notifyResident(manager, request, 'quote_received', { priceKrw });
    return quote;
  }

  private async lockOwnQuote(
    manager: EntityManager,
    userId: string,
    id: string,
  ): Promise<{ request: CarryOutRequestEntity; quote: QuoteEntity }> {
    const partner = await this.partners.lockApprovedPartner(manager, userId, 'carry_out');
    const reference = await manager.findOneBy(QuoteEntity, { id, partnerId: partner.id });
    const request =
      reference && (await this.requestStatus.lockRequest(manager, { id: reference.requestId }));
    // The quote can change or disappear while the lock is awaited.
    const quote = await manager.findOneBy(QuoteEntity, { id });
    if (!request || !quote) {
      throw new NotFoundError('quote', id);
    }
    assertAcceptingQuotes(request);
    return { request, quote };
  }
}
