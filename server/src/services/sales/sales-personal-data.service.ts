import {
  getCurrentSaleStatus,
  SALE_STATUS_TRANSITIONS,
} from '@holgabun/contracts/sales/sale-rules';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, type FindOneOptions, IsNull } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { BidEntity } from './bid.entity.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleStatusService } from './sale-status.service.ts';

/** A partner's own deletion request withdraws their bids through the suspension handler. */
@Injectable()
export class SalesPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly saleStatus: SaleStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const listings = await this.findOpenListings(manager, userId);
    return [{ recordType: 'sale_listing', count: listings.length, refundKrw: 0 }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const listings = await this.findOpenListings(manager, userId, { mode: 'pessimistic_write' });
    for (const listing of listings) {
      await this.saleStatus.cancelListing(manager, listing, SYSTEM_ACTOR);
    }
  }

  /** A listing that is a partner's assignment stays, without the address, the photos and the typed text. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const unsoldListings = await manager.findBy(SaleListingEntity, { userId, partnerId: IsNull() });
    const unsoldIds = unsoldListings.map((listing) => listing.id);
    await this.statusHistory.deleteChanges(manager, unsoldIds);
    await this.notifications.deleteNotifications(manager, unsoldIds);
    await manager.delete(SaleListingEntity, { id: Any(unsoldIds) });

    for (const { id, address } of await manager.findBy(SaleListingEntity, { userId })) {
      await this.statusHistory.eraseReasons(manager, [id]);
      await this.notifications.deleteNotifications(manager, [id]);
      await manager.update(SaleListingEntity, id, {
        address: anonymizeAddress(address),
        brand: '',
        description: '',
        photoIds: [],
      });
    }

    const partner = await this.partners.findPartner(manager, userId);
    if (partner) {
      const assignments = await manager.findBy(SaleListingEntity, { partnerId: partner.id });
      const assignmentIds = assignments.map((assignment) => assignment.id);
      await this.statusHistory.eraseReasons(manager, assignmentIds);
    }
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const partner = await this.partners.findPartner(manager, userId);
    return {
      saleListings: await manager.findBy(SaleListingEntity, { userId }),
      bids: partner ? await manager.findBy(BidEntity, { partnerId: partner.id }) : [],
    };
  }

  private async findOpenListings(
    manager: EntityManager,
    userId: string,
    lock?: FindOneOptions['lock'],
  ): Promise<SaleListingEntity[]> {
    const now = this.clock.now();
    const listings = await manager.find(SaleListingEntity, {
      where: { userId, status: Any(['bidding', 'accepted']) },
      order: { id: 'ASC' },
      lock,
    });
    return listings.filter((listing) =>
      canTransition(SALE_STATUS_TRANSITIONS, getCurrentSaleStatus(listing, now), 'cancelled'),
    );
  }
}
