import { getCurrentSaleStatus } from '@holgabun/contracts/sales/sale-rules';
import type {
  ProposePriceRequest,
  SaleAssignment,
  ScheduleCollectionRequest,
} from '@holgabun/contracts/sales/sales';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { TradeRegistry } from '../../partners/payouts/trade-registry.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, FieldRuleError, InvalidStatusError } from '../../platform/http/api-error.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { PayoutsService } from '../../partners/payouts/payouts.service.ts';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { assertPickupDateReached } from '../pickup-dates.ts';
import {
  type Actor,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { BidEntity } from './bid.entity.ts';
import { BidsService } from './bids.service.ts';
import { SALE_LIFECYCLE, SaleListingEntity } from './sale-listing.entity.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { SaleStatusService } from './sale-status.service.ts';

type AssignmentChange = (
  manager: EntityManager,
  listing: SaleListingEntity,
  actor: Actor,
) => Promise<void>;

/** The actions of the partner whose bid was accepted. */
@Injectable()
export class SaleAssignmentsService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly bids: BidsService,
    private readonly notifier: TradeNotifier,
    private readonly partners: PartnersService,
    private readonly payouts: PayoutsService,
    private readonly queries: SaleQueriesService,
    private readonly saleStatus: SaleStatusService,
    private readonly statusHistory: StatusHistoryService,
    private readonly suspensions: SuspensionRegistry,
    private readonly trades: TradeRegistry,
  ) {}

  onModuleInit(): void {
    this.suspensions.registerHandler('purchase', (manager, partnerId) =>
      this.withdrawPartner(manager, partnerId),
    );
    this.trades.registerHandler('sale_listing', { entity: SaleListingEntity });
  }

  scheduleCollection(
    userId: string,
    id: string,
    request: ScheduleCollectionRequest,
  ): Promise<SaleAssignment> {
    return this.changeAssignment(userId, id, (manager, listing, actor) =>
      this.saleStatus.scheduleCollection(manager, listing, request, actor),
    );
  }

  proposePrice(
    userId: string,
    id: string,
    { amountKrw, reason }: ProposePriceRequest,
  ): Promise<SaleAssignment> {
    return this.changeAssignment(userId, id, async (manager, listing, actor) => {
      if (listing.priceKrw !== null && amountKrw >= listing.priceKrw) {
        const message = `amountKrw must be below ${listing.priceKrw}, received ${amountKrw}`;
        throw new FieldRuleError('amountKrw', 'PRICE_NOT_LOWER', message);
      }
      await this.saleStatus.changeTerms(
        manager,
        listing,
        { status: 'price_proposed', actor, reason },
        { proposedPriceKrw: amountKrw },
      );
      await this.notifier.notifySeller(manager, listing, {
        type: 'sale_price_proposed',
        params: { amountKrw },
      });
    });
  }

  withdrawPrice(userId: string, id: string): Promise<SaleAssignment> {
    return this.changeAssignment(userId, id, async (manager, listing, actor) => {
      if (listing.proposedPriceKrw === null) {
        throw new InvalidStatusError(`sale listing ${id} has no proposedPriceKrw`);
      }
      await this.saleStatus.changeTerms(
        manager,
        listing,
        { status: 'price_withdrawn', actor },
        { proposedPriceKrw: null },
      );
      await this.notifier.notifySeller(manager, listing, { type: 'sale_price_withdrawn' });
    });
  }

  collectItem(userId: string, id: string): Promise<SaleAssignment> {
    return this.changeAssignment(userId, id, async (manager, listing, actor) => {
      const { partnerId, priceKrw: amountKrw } = listing;
      if (partnerId === null || amountKrw === null) {
        throw new InvalidStatusError(`sale listing ${id} has no accepted bid`);
      }
      if (listing.proposedPriceKrw !== null) {
        throw new ApiError(
          'PRICE_APPROVAL_PENDING',
          'the seller has not answered proposedPriceKrw',
        );
      }
      const collectedAt = this.clock.now();
      if (listing.collectionDate) {
        assertPickupDateReached(listing.collectionDate, collectedAt);
      }
      await this.statusHistory.changeStatus(manager, SALE_LIFECYCLE, [listing], {
        status: 'collected',
        actor,
        fields: {
          collectedAt,
          collectionDate: getSeoulDate(collectedAt),
          collectionSlot: null,
          pickupDeadlineAt: null,
        },
      });
      await this.notifier.notifySeller(manager, listing, {
        type: 'sale_collected',
        params: { amountKrw },
      });
      await this.payouts.createPayout(manager, listing, partnerId, amountKrw);
    });
  }

  async releaseAssignment(userId: string, id: string, reason: string): Promise<SaleAssignment> {
    await this.commitChange(userId, id, (manager, listing, actor) =>
      this.saleStatus.reopenListing(manager, listing, actor, reason),
    );
    return this.queries.getReleasedAssignment(id);
  }

  private async changeAssignment(
    userId: string,
    id: string,
    applyChange: AssignmentChange,
  ): Promise<SaleAssignment> {
    await this.commitChange(userId, id, applyChange);
    return this.queries.getAssignment(userId, id);
  }

  private async commitChange(
    userId: string,
    id: string,
    applyChange: AssignmentChange,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'purchase');
      const listing = await this.saleStatus.lockListing(manager, { id, partnerId: partner.id });
      await applyChange(manager, listing, { type: 'partner', id: userId });
    });
  }

  /** Removes a suspended partner's open bids, and reopens the listings that they won. */
  private async withdrawPartner(manager: EntityManager, partnerId: string): Promise<void> {
    const listings = await manager
      .createQueryBuilder(SaleListingEntity, 'listing')
      .innerJoin(BidEntity, 'bid', 'bid.listingId = listing.id')
      .where({ status: Any(['bidding', 'accepted']) })
      .andWhere('bid.partnerId = :partnerId', { partnerId })
      .orderBy('listing.id')
      .setLock('pessimistic_write', undefined, ['listing'])
      .getMany();
    for (const listing of listings) {
      if (listing.partnerId === partnerId) {
        await this.saleStatus.reopenListing(manager, listing, SYSTEM_ACTOR);
      } else if (getCurrentSaleStatus(listing, this.clock.now()) === 'bidding') {
        await this.bids.removeBid(manager, listing, partnerId);
      }
    }
  }
}
