import { randomUUID } from 'node:crypto';
import { formatMeasurement } from '@holgabun/contracts/catalog/fee-lines';
import { MAX_BAG_COUNT } from '@holgabun/contracts/clothes/clothes-rules';
import { formatListedItem } from '@holgabun/contracts/disposal-plans/item-list';
import {
  getPlannedPickupDate,
  type OfferType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import { DONATION_KINDS, MAX_BOX_COUNT } from '@holgabun/contracts/donations/donation-rules';
import { MAX_POST_TITLE_LENGTH } from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { ClothesPickupsService } from '../../services/clothes/clothes-pickups.service.ts';
import { DonationsService } from '../../services/donations/donations.service.ts';
import { SaleListingsService } from '../../services/sales/sale-listings.service.ts';
import { SharePostsService } from '../../services/share/share-posts.service.ts';
import type { DisposalPlanEntity, PlanItemEntity } from './disposal-plan.entity.ts';
import { findMissingOffer, getPostEnd } from './offer-rules.ts';
import type { PlanState } from './plan-state.ts';
import { linkRecords } from './plan-store.service.ts';

type RecordOwner = Pick<DisposalPlanEntity, 'userId' | 'addressId' | 'address'>;

export function getRecordOwner({ userId, addressId, address }: DisposalPlanEntity): RecordOwner {
  return { userId, addressId, address };
}

/** Neighbours and partners read Korean, whatever the resident's language. */
export function describeItem({ name, qty, stickerLines: [baseLine] }: PlanItemEntity): string {
  const size = baseLine?.measurement
    ? formatMeasurement(baseLine.measurement, 'ko')
    : baseLine?.sizeLabel.replace(/^모든 ?규격$/, '');
  return formatListedItem({ name: size ? `${name} (${size})` : name, qty });
}

/** Points `items` to one new record, and returns its id. */
function assignRecordId(items: PlanItemEntity[], postEndsAt: Date | null = null): string {
  const recordId = randomUUID();
  items.forEach((item) => Object.assign(item, { recordId, postEndsAt }));
  return recordId;
}

function countPackages(items: PlanItemEntity[], limit: number): number {
  const packageCount = items.reduce((count, item) => count + item.qty, 0);
  if (packageCount > limit) {
    const message = `the qty of one pickup must total at most ${limit}, received ${packageCount}`;
    throw new ApiError('PLAN_PICKUP_TOO_LARGE', message, { params: { limit } });
  }
  return packageCount;
}

@Injectable()
export class OfferCreationService {
  constructor(
    private readonly clock: Clock,
    private readonly clothesPickups: ClothesPickupsService,
    private readonly donations: DonationsService,
    private readonly saleListings: SaleListingsService,
    private readonly sharePosts: SharePostsService,
  ) {}

  /** Creates the listings, pickups and posts that `state.items` lack, and sets their `recordId`. */
  async createOffers(manager: EntityManager, state: PlanState): Promise<void> {
    const now = this.clock.now();
    const offerTypes = state.items.map((item) => findMissingOffer(state, item, now));
    const selectItems = (offerType: OfferType): PlanItemEntity[] =>
      state.items.filter((_item, index) => offerTypes[index] === offerType);

    await this.createListings(manager, state.plan, selectItems('sale'));
    await this.createClothesPickup(manager, state.plan, selectItems('clothes_sale'));
    await this.createDonations(manager, state.plan, selectItems('donation'));
    await this.createPosts(manager, state.plan, selectItems('share'), getPostEnd(state, now));
  }

  private async createListings(
    manager: EntityManager,
    plan: DisposalPlanEntity,
    items: PlanItemEntity[],
  ): Promise<void> {
    const listings = items.flatMap((item) => {
      const { saleCategory: category, qty, photoIds } = item;
      const description = describeItem(item);
      return category ? { id: assignRecordId([item]), category, qty, photoIds, description } : [];
    });
    if (listings.length > 0) {
      await this.saleListings.insertListings(manager, getRecordOwner(plan), listings);
      const listingIds = listings.map((listing) => listing.id);
      await linkRecords(manager, plan.id, 'sale_listing', listingIds);
    }
  }

  /** All clothes go in one visit. */
  private async createClothesPickup(
    manager: EntityManager,
    plan: DisposalPlanEntity,
    items: PlanItemEntity[],
  ): Promise<void> {
    if (items.length > 0) {
      const { id } = await this.clothesPickups.insertPickup(manager, {
        ...getRecordOwner(plan),
        id: assignRecordId(items),
        bags: countPackages(items, MAX_BAG_COUNT),
        pickupDate: getPlannedPickupDate(plan.deadlineDate, this.clock.now()),
      });
      await linkRecords(manager, plan.id, 'clothes_pickup', [id]);
    }
  }

  /** The donor can request a receipt on the donation's own screen. */
  private async createDonations(
    manager: EntityManager,
    plan: DisposalPlanEntity,
    items: PlanItemEntity[],
  ): Promise<void> {
    for (const kind of DONATION_KINDS) {
      const kindItems = items.filter((item) => item.donationKind === kind);
      if (kindItems.length > 0) {
        const { id } = await this.donations.insertDonation(manager, {
          ...getRecordOwner(plan),
          id: assignRecordId(kindItems),
          kind,
          boxes: countPackages(kindItems, MAX_BOX_COUNT),
          pickupDate: getPlannedPickupDate(plan.deadlineDate, this.clock.now()),
          isReceiptRequested: false,
        });
        await linkRecords(manager, plan.id, 'donation', [id]);
      }
    }
  }

  private async createPosts(
    manager: EntityManager,
    plan: DisposalPlanEntity,
    items: PlanItemEntity[],
    availableUntil: Date,
  ): Promise<void> {
    const posts = items.map((item) => ({
      id: assignRecordId([item], availableUntil),
      title: [...formatListedItem(item)].slice(0, MAX_POST_TITLE_LENGTH).join(''),
      description: `${describeItem(item)}\n필요한 분께 무료로 드려요.`,
      photoIds: item.photoIds,
      availableUntil,
    }));
    if (posts.length > 0) {
      await this.sharePosts.insertPosts(manager, getRecordOwner(plan), posts);
      const postIds = posts.map((post) => post.id);
      await linkRecords(manager, plan.id, 'share_post', postIds);
    }
  }
}
