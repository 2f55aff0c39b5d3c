import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { getCurrentSaleStatus, SCHEDULING_DURATION_MS } from '@holgabun/contracts/sales/sale-rules';
import type { Bid, OfferDecision, PlaceBidRequest } from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { BidQueriesService } from './bid-queries.service.ts';
import { BidEntity } from './bid.entity.ts';
import { assertOfferUnchanged } from './offer-decision.ts';
import { SaleDeadlinesService } from './sale-deadlines.service.ts';
import { SALE_LIFECYCLE, SaleListingEntity } from './sale-listing.entity.ts';
import { SaleStatusService } from './sale-status.service.ts';

interface LockedBid {
  bid: BidEntity;
  listing: SaleListingEntity;
}

function assertBiddingOpen({ closesAt, status }: SaleListingEntity, now: Date): void {
  if (now >= closesAt) {
    throw new ApiError('BIDDING_CLOSED', `bidding closed at ${closesAt.toISOString()}`);
  }
  assertStatus(status, 'bidding');
}

@Injectable()
export class BidsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly bidQueries: BidQueriesService,
    private readonly deadlines: SaleDeadlinesService,
    private readonly notifier: TradeNotifier,
    private readonly parties: TradePartiesService,
    private readonly partners: PartnersService,
    private readonly saleStatus: SaleStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  placeBid(userId: string, id: string, { listingId, amountKrw }: PlaceBidRequest): Promise<Bid> {
    return this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'purchase');
      const listing = await this.saleStatus.lockListing(manager, { id: listingId });
      await this.partners.assertJobVisible(manager, partner, listing);
      const earlierBid = await manager.findOneBy(BidEntity, { listingId, partnerId: partner.id });
      const isRepeatedRequest = earlierBid?.id === id;
      if (isRepeatedRequest) {
        return this.bidQueries.getBid(manager, id);
      }
      const createdAt = this.clock.now();
      assertBiddingOpen(listing, createdAt);
      if (earlierBid) {
        await manager.update(BidEntity, earlierBid.id, { amountKrw });
      } else {
        await manager.insert(BidEntity, {
          id,
          listingId,
          partnerId: partner.id,
          amountKrw,
          threadId: await this.parties.openThread(manager, listing, partner),
          createdAt,
        });
        await manager.increment(SaleListingEntity, { id: listingId }, 'bidCount', 1);
      }
      if (earlierBid?.amountKrw !== amountKrw) {
        await this.notifier.notifySeller(manager, listing, {
          type: 'sale_bid_received',
          params: { amountKrw },
        });
      }
      return this.bidQueries.getBid(manager, earlierBid?.id ?? id);
    });
  }

  /** Returns the id of the listing. */
  acceptBid(userId: string, id: string, decision: OfferDecision): Promise<string> {
    return this.dataSource.transaction(async (manager) => {
      const { bid, listing } = await this.lockBid(manager, id);
      if (listing.userId !== userId) {
        throw new NotFoundError('bid', id);
      }
      const { partnerId, amountKrw } = bid;
      assertOfferUnchanged(decision, amountKrw);
      await this.statusHistory.changeStatus(manager, SALE_LIFECYCLE, [listing], {
        status: 'accepted',
        actor: { type: 'resident', id: userId },
        fields: {
          partnerId,
          priceKrw: amountKrw,
          threadId: bid.threadId,
          pickupDeadlineAt: addDuration(this.clock.now(), SCHEDULING_DURATION_MS),
          isMissedNoticeSent: false,
        },
      });
      const bidderIds = await this.saleStatus.findBidderIds(manager, listing.id);
      const otherBidderIds = bidderIds.filter((bidderId) => bidderId !== partnerId);
      await this.notifier.notifyPartners(manager, listing, [partnerId], {
        type: 'sale_bid_accepted',
        params: { amountKrw },
      });
      await this.notifier.notifyPartners(manager, listing, otherBidderIds, {
        type: 'sale_bid_not_accepted',
      });
      return listing.id;
    });
  }

  withdrawBid(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'purchase');
      const { bid, listing } = await this.lockBid(manager, id);
      if (bid.partnerId !== partner.id) {
        throw new NotFoundError('bid', id);
      }
      const status = getCurrentSaleStatus(listing, this.clock.now());
      assertStatus(status, 'bidding');
      await this.removeBid(manager, listing, partner.id);
    });
  }

  /** Removes the bid of `partnerId` from a locked listing. After `closesAt`, the last one closes it. */
  async removeBid(
    manager: EntityManager,
    listing: SaleListingEntity,
    partnerId: string,
  ): Promise<void> {
    await manager.delete(BidEntity, { listingId: listing.id, partnerId });
    const bidCount = await manager.countBy(BidEntity, { listingId: listing.id });
    const fields = { bidCount, hasWithdrawnBid: true };
    await manager.update(SaleListingEntity, listing.id, fields);
    Object.assign(listing, fields);
    await this.notifier.notifySeller(manager, listing, { type: 'sale_bid_withdrawn' });
    await this.deadlines.applyDeadlines(manager, [listing], this.clock.now());
  }

  /** Locks the bid's partner and then its listing, which is the order in which a suspension does. */
  private async lockBid(manager: EntityManager, id: string): Promise<LockedBid> {
    const reference = await manager.findOneBy(BidEntity, { id });
    if (!reference) {
      throw new NotFoundError('bid', id);
    }
    await this.partners.lockAgainstSuspension(manager, reference.partnerId);
    const listing = await this.saleStatus.lockListing(manager, { id: reference.listingId });
    // The bid can change or disappear while the locks are awaited.
    const bid = await manager.findOneBy(BidEntity, { id });
    if (!bid) {
      throw new NotFoundError('bid', id);
    }
    return { bid, listing };
  }
}
