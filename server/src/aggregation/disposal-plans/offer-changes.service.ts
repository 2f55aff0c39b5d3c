import { CLOTHES_STATUS_TRANSITIONS } from '@holgabun/contracts/clothes/clothes-rules';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { getOfferEnd, getPlannedPickupDate } from '@holgabun/contracts/disposal-plans/plan-rules';
import { DONATION_STATUS_TRANSITIONS } from '@holgabun/contracts/donations/donation-rules';
import { SALE_STATUS_TRANSITIONS } from '@holgabun/contracts/sales/sale-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { type Actor, SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { ClothesStatusService } from '../../services/clothes/clothes-status.service.ts';
import { DonationStatusService } from '../../services/donations/donation-status.service.ts';
import { SaleStatusService } from '../../services/sales/sale-status.service.ts';
import { SharePostsService } from '../../services/share/share-posts.service.ts';
import type { PlanItemEntity } from './disposal-plan.entity.ts';
import { getPostEnd, hasPlannedEnd, isItemAvailable } from './offer-rules.ts';
import type { PlanRecordRow } from './plan-record-queries.ts';
import { getPlanDates, type PlanState } from './plan-state.ts';
import { PlanStore } from './plan-store.service.ts';

interface Offer {
  record: PlanRecordRow;
  /** A pickup can have several. */
  items: PlanItemEntity[];
}

/** Sorted by id, which is the lock order. A post that is marked Picked up is left to its two users. */
function listActiveOffers({ items, recordsById }: PlanState): Offer[] {
  return [...recordsById.values()]
    .filter((record) => record.isActive && !record.pickupMarkedAt)
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .map((record) => ({ record, items: items.filter((item) => item.recordId === record.id) }))
    .filter((offer) => offer.items.length > 0);
}

/** Changes a plan's existing listings, pickups and posts. Each checks its status again once locked. */
@Injectable()
export class OfferChangesService {
  constructor(
    private readonly clock: Clock,
    private readonly clothesStatus: ClothesStatusService,
    private readonly donationStatus: DonationStatusService,
    private readonly saleStatus: SaleStatusService,
    private readonly sharePosts: SharePostsService,
    private readonly store: PlanStore,
  ) {}

  /** Closes the offers of removed items, and ends the others at the put-out time. */
  async updateOffers(manager: EntityManager, state: PlanState): Promise<void> {
    const now = this.clock.now();
    const hasEnded = getOfferEnd(getPlanDates(state)) <= now;
    const postEnd = getPostEnd(state, now);
    const obsoleteRecords: PlanRecordRow[] = [];
    const movedPostIds: string[] = [];
    for (const { record, items } of listActiveOffers(state)) {
      const hasAvailableItem = items.some((item) => isItemAvailable(state, item));
      const postItem = items.find((item) => hasPlannedEnd(item, record));
      if (!hasAvailableItem || (hasEnded && record.status === 'bidding')) {
        obsoleteRecords.push(record);
      } else if (postItem && !hasEnded && postItem.postEndsAt?.getTime() !== postEnd.getTime()) {
        movedPostIds.push(record.id);
        postItem.postEndsAt = postEnd;
      }
    }
    if (obsoleteRecords.length > 0 || movedPostIds.length > 0) {
      await this.closeRecords(manager, obsoleteRecords, SYSTEM_ACTOR);
      await this.sharePosts.changeAvailableUntil(manager, movedPostIds, postEnd);
      await this.store.reloadRecords(manager, state);
    }
  }

  closeOffers(manager: EntityManager, state: PlanState, actor: Actor): Promise<void> {
    const records = listActiveOffers(state).map((offer) => offer.record);
    return this.closeRecords(manager, records, actor);
  }

  /** A pickup before the deadline keeps its date, because a partner may have planned for it. */
  async moveLatePickups(manager: EntityManager, state: PlanState, actor: Actor): Promise<void> {
    const { deadlineDate } = state.plan;
    const pickupDate = getPlannedPickupDate(deadlineDate, this.clock.now());
    const lateRecords = listActiveOffers(state)
      .map((offer) => offer.record)
      .filter(({ date }) => date !== null && date > deadlineDate);
    for (const { id, recordType } of lateRecords) {
      if (recordType === 'clothes_pickup') {
        const pickup = await this.clothesStatus.lockPickup(manager, { id });
        if (pickup.status === 'booked') {
          const schedule = { pickupDate, pickupWindow: pickup.pickupWindow };
          await this.clothesStatus.reschedulePickup(manager, pickup, schedule, actor);
        }
      } else if (recordType === 'donation') {
        const donation = await this.donationStatus.lockDonation(manager, { id });
        if (donation.status === 'booked') {
          await this.donationStatus.rescheduleDonation(manager, donation, pickupDate, actor);
        }
      }
    }
  }

  /** Posts are last, as in a suspension and an account deletion, which lock the same records. */
  private async closeRecords(
    manager: EntityManager,
    records: PlanRecordRow[],
    actor: Actor,
  ): Promise<void> {
    for (const record of records) {
      await this.cancelListingOrPickup(manager, record, actor);
    }
    const postIds = records
      .filter(({ recordType }) => recordType === 'share_post')
      .map(({ id }) => id);
    await this.sharePosts.withdrawPosts(manager, postIds, actor);
  }

  private async cancelListingOrPickup(
    manager: EntityManager,
    { id, recordType }: PlanRecordRow,
    actor: Actor,
  ): Promise<void> {
    if (recordType === 'sale_listing') {
      const listing = await this.saleStatus.lockListing(manager, { id });
      if (canTransition(SALE_STATUS_TRANSITIONS, listing.status, 'cancelled')) {
        await this.saleStatus.cancelListing(manager, listing, actor);
      }
    } else if (recordType === 'clothes_pickup') {
      const pickup = await this.clothesStatus.lockPickup(manager, { id });
      if (canTransition(CLOTHES_STATUS_TRANSITIONS, pickup.status, 'cancelled')) {
        await this.clothesStatus.cancelPickup(manager, pickup, actor);
      }
    } else if (recordType === 'donation') {
      const donation = await this.donationStatus.lockDonation(manager, { id });
      if (canTransition(DONATION_STATUS_TRANSITIONS, donation.status, 'cancelled')) {
        await this.donationStatus.cancelDonation(manager, donation, actor);
      }
    }
  }
}
