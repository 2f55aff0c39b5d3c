import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorSaleListing,
  OperatorSaleListingDetail,
  OperatorSaleQuery,
  OperatorScheduleRequest,
} from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { OperatorTradesService } from '../../partners/payouts/operator-trades.service.ts';
import { Clock } from '../../platform/clock.ts';
import { mapPage } from '../../platform/database/pagination.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { toSaleListing } from './sale-responses.ts';
import { SaleStatusService } from './sale-status.service.ts';

@Injectable()
export class OperatorSalesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly queries: SaleQueriesService,
    private readonly saleStatus: SaleStatusService,
    private readonly trades: OperatorTradesService,
  ) {}

  async listListings(query: OperatorSaleQuery): Promise<Page<OperatorSaleListing>> {
    const page = await this.trades.listTrades(SaleListingEntity, query);
    const getParties = await this.trades.loadParties(page.items);
    const photoIds = page.items.flatMap((listing) => listing.photoIds);
    const photosById = await this.photos.findPhotosById(this.dataSource.manager, photoIds);
    return mapPage(page, (listing) => ({
      ...toSaleListing(listing, selectPhotos(photosById, listing.photoIds), this.clock.now()),
      ...getParties(listing),
    }));
  }

  async getListing(id: string): Promise<OperatorSaleListingDetail> {
    const listing = await this.trades.getTrade(SaleListingEntity, id);
    const getParties = await this.trades.loadParties([listing]);
    return { ...(await this.queries.getListing(listing.userId, id)), ...getParties(listing) };
  }

  async rescheduleListing(
    operatorId: string,
    id: string,
    request: OperatorScheduleRequest,
  ): Promise<OperatorSaleListingDetail> {
    await this.trades.runAuditedChange(operatorId, 'reschedule', async (manager, actor) => {
      const listing = await this.saleStatus.lockListing(manager, { id });
      await this.saleStatus.scheduleCollection(manager, listing, request, actor, request.reason);
      return listing;
    });
    return this.getListing(id);
  }

  async cancelListing(
    operatorId: string,
    id: string,
    reason: string,
  ): Promise<OperatorSaleListingDetail> {
    await this.trades.runAuditedChange(operatorId, 'cancel', async (manager, actor) => {
      const listing = await this.saleStatus.lockListing(manager, { id });
      await this.saleStatus.cancelListing(manager, listing, actor, reason);
      return listing;
    });
    return this.getListing(id);
  }
}
