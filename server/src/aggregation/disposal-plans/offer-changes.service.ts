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

/** Sorted by id, the order in which a block or a suspension locks the same posts. */
function listActiveOffers({ items, recordsById }: PlanState): Offer[] {
  return [...recordsById.values()]
    .filter((record) => record.isActive)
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
    let hasChanges = false;
    for (const { record, items } of listActiveOffers(state)) {
      const isObsolete = !items.some((item) => isItemAvailable(state, item));
      const postItem = items.find((item) => hasPlannedEnd(item, record));
      if (isObsolete || (hasEnded && record.status === 'bidding')) {
        await this.closeOffer(manager, record, SYSTEM_ACTOR);
        hasChanges = true;
      } else if (postItem && !hasEnded && postItem.postEndsAt?.getTime() !== postEnd.getTime()) {
        await this.sharePosts.changeAvailableUntil(manager, record.id, postEnd);
        postItem.postEndsAt = postEnd;
        hasChanges = true;
      }
    }
    if (hasChanges) {
      await this.store.reloadRecords(manager, state);
    }
  }

  async closeOffers(manager: EntityManager, state: PlanState, actor: Actor): Promise<void> {
    for (const { record } of listActiveOffers(state)) {
      await this.closeOffer(manager, record, actor);
    }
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

  private async closeOffer(
    manager: EntityManager,
    { id, recordType, isPickupMarked }: PlanRecordRow,
    actor: Actor,
  ): Promise<void> {
    if (recordType === 'share_post' && !isPickupMarked) {
      await this.sharePosts.withdrawPost(manager, id, actor);
    } else if (recordType === 'sale_listing') {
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
