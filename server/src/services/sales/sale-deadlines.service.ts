import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import {
  getAcceptanceDeadline,
  getCurrentSaleStatus,
  type SaleStatus,
} from '@holgabun/contracts/sales/sale-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { ACCEPTANCE_DEADLINE_SQL } from './sale-sources.ts';

/** Stores what `getCurrentSaleStatus` already reports, and tells the sellers. */
@Injectable()
export class SaleDeadlinesService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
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
    await this.notifySellers(manager, listings, 'sale_bidding_closed');
  }

  private async endListings(
    manager: EntityManager,
    listings: SaleListingEntity[],
    status: 'closed_no_bid' | 'expired',
  ): Promise<void> {
    if (listings.length === 0) {
      return;
    }
    const ids = listings.map((listing) => listing.id);
    await manager.update(SaleListingEntity, { id: Any(ids) }, { status });
    await this.statusHistory.recordDeadlines(
      manager,
      status,
      listings.map(({ id, closesAt }) => ({
        recordId: id,
        occurredAt: status === 'expired' ? getAcceptanceDeadline(closesAt) : closesAt,
      })),
    );
    await this.notifySellers(manager, listings, `sale_${status}`);
  }

  private notifySellers(
    manager: EntityManager,
    listings: SaleListingEntity[],
    type: NotificationType,
  ): Promise<void> {
    return this.notifications.notifyUsers(
      manager,
      listings.map(({ id, recordType, userId }) => ({ userId, type, recordType, recordId: id })),
    );
  }
}
