import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@holgabun/contracts/common/pagination';
import { isPayoutOutstanding } from '@holgabun/contracts/billing/payouts';
import { getCurrentSaleStatus } from '@holgabun/contracts/sales/sale-rules';
import type {
  SaleAssignment,
  SaleBooking,
  SaleListing,
  SaleListingDetail,
} from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { PartnerEntity } from '../../partners/accounts/partner.entity.ts';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { ReviewsService } from '../../partners/accounts/reviews.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { selectAssignmentHistory } from '../../platform/status-history/assignment-history.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { BidQueriesService } from './bid-queries.service.ts';
import { BidEntity } from './bid.entity.ts';
import { SaleDeadlinesService } from './sale-deadlines.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { toSaleItem, toSaleListing, toSaleTerms } from './sale-responses.ts';

/** A listing as its seller sees it, and as a partner does. */
@Injectable()
export class SaleQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly bidQueries: BidQueriesService,
    private readonly deadlines: SaleDeadlinesService,
    private readonly parties: TradePartiesService,
    private readonly partners: PartnersService,
    private readonly payouts: PayoutsService,
    private readonly photos: PhotosService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listListings(userId: string, query: PageQuery): Promise<Page<SaleListing>> {
    const { manager } = this.dataSource;
    const queryBuilder = manager.createQueryBuilder(SaleListingEntity, 'listing').where({ userId });
    const page = await findNewestFirstPage(queryBuilder, query);
    const photosById = await this.photos.findPhotosById(
      manager,
      page.items.flatMap((listing) => listing.photoIds),
    );
    const now = this.clock.now();
    return mapPage(page, (listing) =>
      toSaleListing(listing, selectPhotos(photosById, listing.photoIds), now),
    );
  }

  async getListing(userId: string, id: string): Promise<SaleListingDetail> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const listing = await manager.findOneBy(SaleListingEntity, { id, userId });
    if (!listing) {
      throw new NotFoundError('sale listing', id);
    }
    const status = getCurrentSaleStatus(listing, now);
    if (status !== listing.status) {
      await this.storeDeadline(id, now);
    }
    const isCollected = status === 'collected';
    const bidPage =
      status === 'bidding'
        ? await this.bidQueries.findBidPage({ listingId: id }, { limit: MAX_PAGE_SIZE })
        : null;
    return {
      ...toSaleListing(listing, await this.photos.findPhotos(manager, listing.photoIds), now),
      bids: bidPage?.items ?? [],
      partner: listing.partnerId
        ? await this.partners.getContact(manager, listing.partnerId)
        : null,
      payout: isCollected ? await this.payouts.findPayout(manager, id) : null,
      review: isCollected ? await this.reviews.findReview(manager, id) : null,
      history: await this.statusHistory.listChanges(manager, id),
    };
  }

  async getAssignment(userId: string, id: string): Promise<SaleAssignment> {
    const { manager } = this.dataSource;
    const listing = await manager.findOneBy(SaleListingEntity, { id });
    const partner = await this.parties.getViewingPartner(manager, userId, 'purchase', listing);
    if (!listing) {
      throw new NotFoundError('job', id);
    }
    const isAssigned = listing.partnerId === partner.id;
    const ownBid = await manager.findOneBy(BidEntity, { listingId: id, partnerId: partner.id });
    if (!isAssigned && !ownBid) {
      await this.partners.assertJobVisible(manager, partner, listing);
    }
    return {
      ...(await this.buildAssignment(listing, isAssigned ? partner : null)),
      ownBid: ownBid && { id: ownBid.id, amountKrw: ownBid.amountKrw, threadId: ownBid.threadId },
    };
  }

  /** The response to a release. The partner may no longer cover the listing's region. */
  async getReleasedAssignment(id: string): Promise<SaleAssignment> {
    const listing = await this.dataSource.manager.findOneByOrFail(SaleListingEntity, { id });
    return { ...(await this.buildAssignment(listing, null)), ownBid: null };
  }

  private async buildAssignment(
    listing: SaleListingEntity,
    assignedPartner: PartnerEntity | null,
  ): Promise<Omit<SaleAssignment, 'ownBid'>> {
    const photos = await this.photos.findPhotos(this.dataSource.manager, listing.photoIds);
    const item = toSaleItem(listing, photos, this.clock.now());
    // Photos show the seller's home, so other partners see them only while the listing is open.
    const isContentVisible = assignedPartner
      ? item.status !== 'cancelled'
      : item.status === 'bidding';
    return {
      ...(isContentVisible ? item : { ...item, description: '', photos: [] }),
      districtName: listing.address.districtName,
      neighborhood: listing.address.neighborhood,
      assignment: assignedPartner && (await this.buildBooking(listing, assignedPartner)),
    };
  }

  private async buildBooking(
    listing: SaleListingEntity,
    partner: PartnerEntity,
  ): Promise<SaleBooking> {
    const { manager } = this.dataSource;
    const history = await this.statusHistory.listChanges(manager, listing.id);
    const payout = await this.payouts.findPayout(manager, listing.id);
    const needsContact = payout ? isPayoutOutstanding(payout) : listing.status === 'accepted';
    return {
      ...toSaleTerms(listing, this.clock.now()),
      customer:
        needsContact && partner.status === 'approved'
          ? await this.partners.getCustomerContact(manager, listing)
          : null,
      payout,
      history: selectAssignmentHistory(history, 'accepted'),
    };
  }

  /** Puts a passed deadline on the timeline before the closing job has reached it. */
  private storeDeadline(id: string, now: Date): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const listing = await lockRecord(manager, SaleListingEntity, { id }, 'sale listing');
      await this.deadlines.applyDeadlines(manager, [listing], now);
    });
  }
}
