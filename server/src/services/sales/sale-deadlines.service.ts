import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import {
  getAcceptanceDeadline,
  getCurrentSaleStatus,
  type SaleStatus,
} from '@holgabun/contracts/sales/sale-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { TradeNotifier } from '../../partners/payouts/trade-notifier.service.ts';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { SALE_LIFECYCLE, SaleListingEntity } from './sale-listing.entity.ts';
import { ACCEPTANCE_DEADLINE_SQL } from './sale-sources.ts';

function getEndNotificationType({ status, hasWithdrawnBid }: SaleListingEntity): NotificationType {
  if (status === 'expired') {
    return 'sale_expired';
  }
  return hasWithdrawnBid ? 'sale_closed_bids_withdrawn' : 'sale_closed_no_bid';
}

/** Stores what `getCurrentSaleStatus` already reports, and notifies the sellers. */
@Injectable()
export class SaleDeadlinesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifier: TradeNotifier,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'close_sale_listings',
      frequency: 'minutely',
      run: () => this.closeDueListings(),
    });
  }

  /** `listings` are locked. The number of statements does not depend on their count. */
  async applyDeadlines(
    manager: EntityManager,
    listings: SaleListingEntity[],
    now: Date,
  ): Promise<void> {
    const selectListings = (status: SaleStatus): SaleListingEntity[] =>
      listings.filter(
        (listing) => listing.status === 'bidding' && getCurrentSaleStatus(listing, now) === status,
      );
    const listingsWithBids = selectListings('bidding').filter(
      (listing) => listing.nextDeadlineAt <= now,
    );

    await this.startAcceptancePeriod(manager, listingsWithBids);
    await this.endListings(manager, selectListings('closed_no_bid'), 'closed_no_bid');
    await this.endListings(manager, selectListings('expired'), 'expired');
  }

  private closeDueListings(): Promise<void> {
    const now = this.clock.now();
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const listings = await manager.find(SaleListingEntity, {
        where: { status: 'bidding', nextDeadlineAt: LessThanOrEqual(now) },
        take: batchSize,
        lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
      });
      await this.applyDeadlines(manager, listings, now);
      return listings.length;
    });
  }

  private async startAcceptancePeriod(
    manager: EntityManager,
    listings: SaleListingEntity[],
  ): Promise<void> {
    if (listings.length === 0) {
      return;
    }
    const ids = listings.map((listing) => listing.id);
    await manager.update(
      SaleListingEntity,
      { id: Any(ids) },
      { nextDeadlineAt: () => ACCEPTANCE_DEADLINE_SQL },
    );
    await this.notifier.notifySellers(manager, listings, { type: 'sale_bidding_closed' });
  }

  private async endListings(
    manager: EntityManager,
    listings: SaleListingEntity[],
    status: 'closed_no_bid' | 'expired',
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, SALE_LIFECYCLE, listings, {
      status,
      actor: SYSTEM_ACTOR,
      getOccurredAt: ({ closesAt }) =>
        status === 'expired' ? getAcceptanceDeadline(closesAt) : closesAt,
    });
    for (const type of new Set(listings.map(getEndNotificationType))) {
      const group = listings.filter((listing) => getEndNotificationType(listing) === type);
      await this.notifier.notifySellers(manager, group, { type });
    }
  }
}
