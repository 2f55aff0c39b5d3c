import { isPickupMissed } from '@holgabun/contracts/common/pickup-dates';
import type { Review } from '@holgabun/contracts/partners/reviews';
import { ACCEPTANCE_DURATION_MS, BIDDING_DURATION_MS } from '@holgabun/contracts/sales/sale-rules';
import type {
  CreateSaleListingRequest,
  OfferDecision,
  SaleListingDetail,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales/sales';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, MoreThan } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError, InvalidStatusError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { ReviewsService, type ReviewSubmission } from '../../partners/accounts/reviews.service.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertOfferUnchanged } from './offer-decision.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { SaleStatusService } from './sale-status.service.ts';

type Seller = Pick<SaleListingEntity, 'userId' | 'addressId' | 'address'>;

/** An omitted `brand`, `ageYears` or `condition` shows to partners as not stated. */
export type NewListing = Pick<SaleListingEntity, 'id' | 'category' | 'photoIds'> &
  Partial<Pick<SaleListingEntity, 'brand' | 'ageYears' | 'condition' | 'qty' | 'description'>>;

/** A listing past its deadline is closed, whether or not the closing job has run. */
function countOpenListings(manager: EntityManager, userId: string, now: Date): Promise<number> {
  const withinAcceptancePeriod = MoreThan(addDuration(now, -ACCEPTANCE_DURATION_MS));
  return manager.countBy(SaleListingEntity, [
    { userId, status: 'bidding', closesAt: MoreThan(now) },
    { userId, status: 'bidding', closesAt: withinAcceptancePeriod, bidCount: MoreThan(0) },
    { userId, status: 'accepted' },
  ]);
}

/** The seller's actions. */
@Injectable()
export class SaleListingsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly notifier: TradeNotifier,
    private readonly photos: PhotosService,
    private readonly queries: SaleQueriesService,
    private readonly quotas: QuotasService,
    private readonly reviews: ReviewsService,
    private readonly saleStatus: SaleStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createListing(
    userId: string,
    id: string,
    request: CreateSaleListingRequest,
  ): Promise<SaleListingDetail> {
    await createIdempotentRecord<unknown>(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockUnsuspendedUser(manager, userId);
          const { addressId } = request;
          const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
          await this.insertListings(manager, { userId, addressId, address }, [{ ...request, id }]);
        }),
      () => this.dataSource.manager.findOneBy(SaleListingEntity, { id, userId }),
    );
    return this.queries.getListing(userId, id);
  }

  async cancelListing(userId: string, id: string): Promise<SaleListingDetail> {
    await this.dataSource.transaction(async (manager) => {
      const listing = await this.saleStatus.lockListing(manager, { id, userId });
      await this.saleStatus.cancelListing(manager, listing, { type: 'resident', id: userId });
    });
    return this.queries.getListing(userId, id);
  }

  async rescheduleCollection(
    userId: string,
    id: string,
    request: ScheduleCollectionRequest,
  ): Promise<SaleListingDetail> {
    await this.dataSource.transaction(async (manager) => {
      const listing = await this.saleStatus.lockListing(manager, { id, userId });
      await this.saleStatus.scheduleCollection(manager, listing, request, {
        type: 'resident',
        id: userId,
      });
    });
    return this.queries.getListing(userId, id);
  }

  /** Removes a partner who missed the pickup, and starts a new round of bidding. */
  async replacePartner(userId: string, id: string): Promise<SaleListingDetail> {
    await this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const listing = await this.saleStatus.lockListing(manager, { id, userId });
      if (!isPickupMissed(listing, this.clock.now())) {
        throw new InvalidStatusError(`pickupDeadlineAt of sale listing ${id} has not passed`);
      }
      await this.notifier.notifyBuyer(manager, listing, { type: 'assignment_revoked' });
      await this.saleStatus.reopenListing(manager, listing, { type: 'resident', id: userId });
    });
    return this.queries.getListing(userId, id);
  }

  /** A declined price leaves the agreed one. The partner then pays that or withdraws. */
  async decidePrice(
    userId: string,
    id: string,
    event: 'price_approved' | 'price_declined',
    decision: OfferDecision,
  ): Promise<SaleListingDetail> {
    await this.dataSource.transaction(async (manager) => {
      const listing = await this.saleStatus.lockListing(manager, { id, userId });
      const amountKrw = listing.proposedPriceKrw;
      if (amountKrw === null) {
        throw new InvalidStatusError(`sale listing ${id} has no proposedPriceKrw`);
      }
      assertOfferUnchanged(decision, amountKrw);
      const priceKrw = event === 'price_approved' ? amountKrw : listing.priceKrw;
      await this.saleStatus.changeTerms(
        manager,
        listing,
        { status: event, actor: { type: 'resident', id: userId } },
        { priceKrw, proposedPriceKrw: null },
      );
      await this.notifier.notifyBuyer(manager, listing, {
        type: `sale_${event}`,
        params: { amountKrw },
      });
    });
    return this.queries.getListing(userId, id);
  }

  async reviewPartner(userId: string, id: string, request: ReviewSubmission): Promise<Review> {
    const { status, partner } = await this.queries.getListing(userId, id);
    if (status !== 'collected' || !partner) {
      throw new InvalidStatusError(`status must be collected, received ${status}`);
    }
    return this.reviews.createReview({
      ...request,
      jobId: id,
      kind: 'purchase',
      partnerId: partner.id,
      userId,
    });
  }

  /** The caller has called `lockUnsuspendedUser`. */
  async insertListings(
    manager: EntityManager,
    seller: Seller,
    listings: NewListing[],
  ): Promise<void> {
    const { userId, address } = seller;
    if (listings.some(({ photoIds }) => photoIds.length === 0)) {
      throw new FieldRuleError('photoIds', 'TOO_FEW', 'photoIds must have at least 1 item', 1);
    }
    const createdAt = this.clock.now();
    const closesAt = addDuration(createdAt, BIDDING_DURATION_MS);
    const countOpen = (): Promise<number> => countOpenListings(manager, userId, createdAt);
    await this.quotas.consumeQuota(manager, userId, 'sale_listing', countOpen, listings.length);
    await this.photos.attachRecordPhotos(manager, userId, listings);
    const rows = listings.map((fields) => ({
      ...fields,
      ...seller,
      brand: fields.brand ?? '',
      description: fields.description ?? '',
      districtCode: address.districtCode,
      status: 'bidding' as const,
      closesAt,
      nextDeadlineAt: closesAt,
      createdAt,
    }));
    await manager.insert(SaleListingEntity, rows);
    const listingIds = listings.map((listing) => listing.id);
    await this.statusHistory.recordChange(manager, listingIds, {
      status: 'bidding',
      actor: { type: 'resident', id: userId },
    });
    for (const listing of await manager.findBy(SaleListingEntity, { id: Any(listingIds) })) {
      await this.saleStatus.alertPartners(manager, listing);
    }
  }
}
