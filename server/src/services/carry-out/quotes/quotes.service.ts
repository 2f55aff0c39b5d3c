import { getQuotedExpiry, getUnquotedExpiry } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { CreateQuoteRequest, Quote, QuoteTerms } from '@holgabun/contracts/carry-out/quotes';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../../identity/users/active-user-lock.ts';
import { Clock } from '../../../platform/clock.ts';
import { ApiError, InvalidStatusError, NotFoundError } from '../../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../../platform/http/idempotency.ts';
import { ChatThreadsService } from '../../../messaging/chat/chat-threads.service.ts';
import type { PartnerEntity } from '../../../partners/accounts/partner.entity.ts';
import { assertTimeWindowOpen } from '../../../partners/accounts/time-window-checks.ts';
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
import { assertAcceptingQuotes, isQuoteOutdated } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { QuoteEntity } from './quote.entity.ts';

/** Applies the defaults that come from `request`. Throws if `terms` are already outdated. */
function resolveTerms(
  terms: QuoteTerms,
  request: CarryOutRequestEntity,
  now: Date,
): Pick<QuoteEntity, keyof QuoteTerms> {
  const {
    priceKrw,
    note,
    arrivalWindow = request.timeWindow,
    requestRevision = request.revision,
  } = terms;
  if (requestRevision !== request.revision) {
    const message = `requestRevision must be ${request.revision}, received ${requestRevision}`;
    throw new ApiError('CARRY_OUT_REQUEST_CHANGED', message);
  }
  assertTimeWindowOpen('arrivalWindow', request.date, arrivalWindow, now);
  return { priceKrw, note, arrivalWindow, requestRevision };
}

/** The partner's side of quotes. */
@Injectable()
export class QuotesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly chatThreads: ChatThreadsService,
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
    return this.describeQuote(this.dataSource.manager, quote);
  }

  /** Saving also confirms a quote that is outdated. */
  updateQuote(userId: string, id: string, terms: QuoteTerms): Promise<Quote> {
    return this.dataSource.transaction(async (manager) => {
      const { request, quote } = await this.lockOwnQuote(manager, userId, id);
      const now = this.clock.now();
      const wasOutdated = isQuoteOutdated(quote, request, now);
      if (request.chosenQuoteId === id) {
        if (!wasOutdated) {
          throw new InvalidStatusError(`quote ${id} is chosen and cannot be edited`);
        }
        await manager.update(CarryOutRequestEntity, request.id, { chosenQuoteId: null });
      }
      const values = resolveTerms(terms, request, now);
      await manager.update(QuoteEntity, id, values);
      if (wasOutdated) {
        await this.notifier.notifyResident(manager, request, 'quote_confirmed', {
          priceKrw: values.priceKrw,
        });
      } else {
        this.notifier.publishToResident(manager, request);
      }
      return this.describeQuote(manager, { ...quote, ...values });
    });
  }

  /** Returns the id of the thread in which a partner asks about a request before quoting. */
  openQuestionThread(userId: string, requestId: string): Promise<string> {
    return this.dataSource.transaction(async (manager) => {
      const { partner, request } = await this.lockOpenRequest(manager, userId, requestId);
      return this.openThread(manager, partner, request);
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
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
      status: 'open',
      actor: SYSTEM_ACTOR,
      fields: { expiresAt: getUnquotedExpiry(request.date, this.clock.now()) },
    });
  }

  private async insertQuote(
    manager: EntityManager,
    userId: string,
    id: string,
    values: CreateQuoteRequest,
  ): Promise<QuoteEntity> {
    const { requestId, priceKrw } = values;
    const { partner, request } = await this.lockOpenRequest(manager, userId, requestId);
    if (await manager.existsBy(QuoteEntity, { requestId, partnerId: partner.id })) {
      throw new ApiError(
        'ALREADY_EXISTS',
        `this partner already has a quote on request ${requestId}`,
      );
    }
    const now = this.clock.now();
    const quote = {
      ...resolveTerms(values, request, now),
      id,
      requestId,
      partnerId: partner.id,
      threadId: await this.openThread(manager, partner, request),
      createdAt: now,
    };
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

  private async describeQuote(manager: EntityManager, quote: QuoteEntity): Promise<Quote> {
    const partner = await this.partners.getSummary(manager, quote.partnerId);
    const request = await manager.findOneByOrFail(CarryOutRequestEntity, { id: quote.requestId });
    return toQuote(quote, partner, request, this.clock.now());
  }

  /** The thread has no cover photo, because it outlives the partner's access to the photos. */
  private openThread(
    manager: EntityManager,
    { userId, businessName }: PartnerEntity,
    request: CarryOutRequestEntity,
  ): Promise<string> {
    return this.chatThreads.openThread(manager, {
      recordId: request.id,
      title: formatItemsTitle(request.items),
      coverPhotoId: null,
      owner: { userId: request.userId, recordType: 'carry_out' },
      counterpart: { userId, recordType: 'carry_out_job', businessName },
    });
  }

  private async lockOpenRequest(
    manager: EntityManager,
    userId: string,
    requestId: string,
  ): Promise<{ partner: PartnerEntity; request: CarryOutRequestEntity }> {
    await lockUnsuspendedUser(manager, userId);
    const partner = await this.partners.lockApprovedPartner(manager, userId, 'carry_out');
    const request = await this.requestStatus.lockRequest(manager, { id: requestId });
    await this.partners.assertJobVisible(manager, partner, request);
    assertAcceptingQuotes(request);
    return { partner, request };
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
