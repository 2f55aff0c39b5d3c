import { getCollectionDateRange, getPickupDeadline } from '@holgabun/contracts/common/pickup-dates';
import {
  BIDDING_DURATION_MS,
  getCurrentSaleStatus,
  type SaleEvent,
} from '@holgabun/contracts/sales/sale-rules';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { ScheduleCollectionRequest } from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { assertTimeWindowOpen } from '../../partners/accounts/time-window-checks.ts';
import { NewJobAlertsService } from '../../partners/job-board/new-job-alerts.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { assertPickupDate } from '../pickup-dates.ts';
import { BidEntity } from './bid.entity.ts';
import { SALE_LIFECYCLE, SaleListingEntity } from './sale-listing.entity.ts';

/** The status changes that sellers, partners and operators share. Each takes a locked listing. */
@Injectable()
export class SaleStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly newJobAlerts: NewJobAlertsService,
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Returns the listing with its deadlines applied to `status`. */
  async lockListing(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<SaleListingEntity> {
    const listing = await lockRecord(manager, SaleListingEntity, where, 'sale listing');
    listing.status = getCurrentSaleStatus(listing, this.clock.now());
    return listing;
  }

  /** Changes the terms of an accepted listing, and adds `event` to its timeline. */
  async changeTerms(
    manager: EntityManager,
    listing: SaleListingEntity,
    event: NewStatusChange<SaleEvent>,
    fields: Partial<SaleListingEntity>,
  ): Promise<void> {
    assertStatus(listing.status, 'accepted');
    await manager.update(SaleListingEntity, listing.id, fields);
    Object.assign(listing, fields);
    await this.statusHistory.recordChange(manager, [listing.id], event);
  }

  async scheduleCollection(
    manager: EntityManager,
    listing: SaleListingEntity,
    { collectionDate, collectionSlot }: ScheduleCollectionRequest,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const now = this.clock.now();
    const type =
      listing.collectionDate || actor.type !== 'partner'
        ? 'sale_rescheduled'
        : 'sale_collection_scheduled';
    assertPickupDate('collectionDate', collectionDate, getCollectionDateRange(now));
    assertTimeWindowOpen('collectionSlot', collectionDate, collectionSlot, now);
    await this.changeTerms(
      manager,
      listing,
      { status: 'collection_scheduled', actor, reason },
      {
        collectionDate,
        collectionSlot,
        pickupDeadlineAt: getPickupDeadline(collectionDate, collectionSlot),
        isMissedNoticeSent: false,
      },
    );
    await this.notifier.notifyOtherParties(manager, listing, actor, { type });
  }

  async cancelListing(
    manager: EntityManager,
    listing: SaleListingEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, SALE_LIFECYCLE, [listing], {
      status: 'cancelled',
      actor,
      reason,
      fields: { proposedPriceKrw: null, pickupDeadlineAt: null },
    });
    const type = actor.type === 'operator' ? 'sale_cancelled_by_operator' : 'sale_cancelled';
    if (actor.type === 'operator') {
      await this.notifier.notifySeller(manager, listing, { type });
    }
    const partnerIds = listing.partnerId
      ? [listing.partnerId]
      : await this.findBidderIds(manager, listing.id);
    await this.notifier.notifyPartners(manager, listing, partnerIds, { type });
  }

  /** Starts a new round without the old bids, because their partners received a rejection notice. */
  async reopenListing(
    manager: EntityManager,
    listing: SaleListingEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const releasedPartnerId = listing.partnerId;
    const closesAt = addDuration(this.clock.now(), BIDDING_DURATION_MS);
    await this.changeTerms(
      manager,
      listing,
      { status: 'released', actor, reason },
      {
        partnerId: null,
        priceKrw: null,
        proposedPriceKrw: null,
        collectionDate: null,
        collectionSlot: null,
        threadId: null,
        pickupDeadlineAt: null,
      },
    );
    await this.statusHistory.changeStatus(manager, SALE_LIFECYCLE, [listing], {
      status: 'bidding',
      actor: SYSTEM_ACTOR,
      fields: { closesAt, nextDeadlineAt: closesAt, bidCount: 0, hasWithdrawnBid: false },
    });
    const bidderIds = await this.findBidderIds(manager, listing.id);
    const otherBidderIds = bidderIds.filter((partnerId) => partnerId !== releasedPartnerId);
    await manager.delete(BidEntity, { listingId: listing.id });
    await this.notifier.notifyOtherParties(manager, listing, actor, { type: 'sale_reopened' });
    await this.notifier.notifyPartners(manager, listing, otherBidderIds, { type: 'sale_reopened' });
    await this.alertPartners(manager, listing, releasedPartnerId);
  }

  alertPartners(
    manager: EntityManager,
    listing: SaleListingEntity,
    releasedPartnerId?: string | null,
  ): Promise<void> {
    const { id, userId, districtCode } = listing;
    return this.newJobAlerts.enqueueAlerts(manager, {
      kind: 'purchase',
      jobId: id,
      userId,
      districtCode,
      excludedPartnerId: releasedPartnerId ?? undefined,
      params: listing.getSubject(),
    });
  }

  async findBidderIds(manager: EntityManager, listingId: string): Promise<string[]> {
    const bids = await manager.findBy(BidEntity, { listingId });
    return bids.map((bid) => bid.partnerId);
  }

  async cancelUnsoldListings(manager: EntityManager, userId: string): Promise<void> {
    const listings = await manager.find(SaleListingEntity, {
      where: { userId, status: 'bidding' },
      order: { id: 'ASC' },
    });
    for (const { id } of listings) {
      const listing = await this.lockListing(manager, { id });
      if (listing.status === 'bidding') {
        await this.cancelListing(manager, listing, SYSTEM_ACTOR);
      }
    }
  }
}
