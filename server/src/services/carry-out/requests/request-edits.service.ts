import { isDeepStrictEqual } from 'node:util';
import type { UpdateCarryOutRequest } from '@holgabun/contracts/carry-out/carry-out';
import {
  getQuotedExpiry,
  getUnquotedExpiry,
  isAcceptingQuotes,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { PaymentsService } from '../../../billing/payments/payments.service.ts';
import { lockUnsuspendedUser } from '../../../identity/users/active-user-lock.ts';
import { ChatThreadsService } from '../../../messaging/chat/chat-threads.service.ts';
import { assertTimeWindowOpen } from '../../../partners/accounts/time-window-checks.ts';
import { Clock } from '../../../platform/clock.ts';
import { ApiError } from '../../../platform/http/api-error.ts';
import { PhotosService } from '../../../platform/media/photos.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { assertAcceptingQuotes, assertRequestDate } from './request-state.ts';
import { RequestStatusService } from './request-status.service.ts';

/** An unchanged date or window is not checked, so a same-day request stays editable after 14:00. */
function assertEditedTime(
  request: CarryOutRequestEntity,
  { date, timeWindow }: CarryOutRequestEntity,
  now: Date,
): void {
  if (date !== request.date) {
    assertRequestDate({ date, sameDay: false }, now);
  }
  if (date !== request.date || timeWindow !== request.timeWindow) {
    assertTimeWindowOpen('timeWindow', date, timeWindow, now);
  }
}

@Injectable()
export class RequestEditsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly chatThreads: ChatThreadsService,
    private readonly notifier: CarryOutNotifier,
    private readonly payments: PaymentsService,
    private readonly photos: PhotosService,
    private readonly requestStatus: RequestStatusService,
  ) {}

  editAsResident(userId: string, id: string, values: UpdateCarryOutRequest): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const request = await this.requestStatus.lockRequest(manager, { id, userId });
      if (await this.payments.hasPendingPayment(manager, id)) {
        throw new ApiError('PAYMENT_IN_PROGRESS', `request ${id} has a pending payment`);
      }
      await this.editRequest(manager, request, values);
    });
  }

  /**
   * `request` is locked, and receives the new values. Clears the selection, and each quote then
   * needs its partner's confirmation. Does nothing when `changes` equal the stored values.
   */
  async editRequest(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    changes: Partial<UpdateCarryOutRequest>,
  ): Promise<void> {
    assertAcceptingQuotes(request);
    const editedRequest = { ...request, ...changes };
    if (isDeepStrictEqual(editedRequest, { ...request })) {
      return;
    }
    const { id, userId, status, revision, date, items, photoIds } = editedRequest;
    const now = this.clock.now();
    assertEditedTime(request, editedRequest, now);
    await this.photos.detachPhotos(manager, [id]);
    await this.photos.attachPhotos(manager, userId, photoIds, id);
    const values = {
      ...changes,
      sameDay: date === request.date ? request.sameDay : date === getSeoulDate(now),
      expiresAt: status === 'quoted' ? getQuotedExpiry(date) : getUnquotedExpiry(date, now),
      revision: revision + 1,
      chosenQuoteId: null,
    };
    await manager.update(CarryOutRequestEntity, id, values);
    Object.assign(request, values);
    await this.chatThreads.updateTitles(manager, id, formatItemsTitle(items));

    // A partner who has not confirmed since the previous edit already has this notification.
    const quotes = await manager.findBy(QuoteEntity, { requestId: id, requestRevision: revision });
    await this.notifier.notifyPartners(manager, request, {
      partnerIds: quotes.map((quote) => quote.partnerId),
      type: 'carry_out_job_edited',
    });
    this.notifier.publishToResident(manager, request);
  }

  /**
   * `request` is locked, and `items` lists a subset of its items. The quotes and a booking stay
   * valid, because the work only decreases. Does nothing for a request that has ended.
   */
  async reduceItems(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    items: string,
  ): Promise<void> {
    const isActive = isAcceptingQuotes(request.status) || request.status === 'booked';
    if (!isActive || items === request.items) {
      return;
    }
    await manager.update(CarryOutRequestEntity, request.id, { items });
    request.items = items;
    await this.chatThreads.updateTitles(manager, request.id, formatItemsTitle(items));
    await this.notifier.notifyInvolvedPartners(manager, request, 'carry_out_job_reduced');
    this.notifier.publishToResident(manager, request);
  }
}
