import type { Page } from '@holgabun/contracts/common/pagination';
import type { AuditAction } from '@holgabun/contracts/identity/audit-log';
import type {
  OperatorSaleListing,
  OperatorSaleListingDetail,
  OperatorSaleQuery,
  OperatorScheduleRequest,
} from '@holgabun/contracts/sales/sales';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { TradePartiesService } from '../../partners/payouts/trade-parties.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { toSaleListing } from './sale-responses.ts';
import { SaleStatusService } from './sale-status.service.ts';

@Injectable()
export class OperatorSalesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly parties: TradePartiesService,
    private readonly photos: PhotosService,
    private readonly queries: SaleQueriesService,
    private readonly saleStatus: SaleStatusService,
  ) {}

  async listListings({
    status,
    userId,
    ...pageQuery
  }: OperatorSaleQuery): Promise<Page<OperatorSaleListing>> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const queryBuilder = manager.createQueryBuilder(SaleListingEntity, 'listing');
    if (status) {
      queryBuilder.andWhere(
        status === 'missed' ? { pickupDeadlineAt: LessThanOrEqual(now) } : { status },
      );
    }
    if (userId) {
      queryBuilder.andWhere({ userId });
    }
    const page = await findNewestFirstPage(queryBuilder, pageQuery);
    const getParties = await this.parties.loadParties(manager, page.items);
    const photosById = await this.photos.findPhotosById(
      manager,
      page.items.flatMap((listing) => listing.photoIds),
    );
    return mapPage(page, (listing) => ({
      ...toSaleListing(listing, selectPhotos(photosById, listing.photoIds), now),
      ...getParties(listing),
    }));
  }

  async getListing(id: string): Promise<OperatorSaleListingDetail> {
    const { manager } = this.dataSource;
    const listing = await manager.findOneBy(SaleListingEntity, { id });
    if (!listing) {
      throw new NotFoundError('sale listing', id);
    }
    const getParties = await this.parties.loadParties(manager, [listing]);
    return { ...(await this.queries.getListing(listing.userId, id)), ...getParties(listing) };
  }

  rescheduleListing(
    operatorId: string,
    id: string,
    request: OperatorScheduleRequest,
  ): Promise<OperatorSaleListingDetail> {
    return this.runAuditedChange(operatorId, id, 'reschedule', (manager, listing, actor) =>
      this.saleStatus.scheduleCollection(manager, listing, request, actor, request.reason),
    );
  }

  cancelListing(
    operatorId: string,
    id: string,
    reason: string,
  ): Promise<OperatorSaleListingDetail> {
    return this.runAuditedChange(operatorId, id, 'cancel', (manager, listing, actor) =>
      this.saleStatus.cancelListing(manager, listing, actor, reason),
    );
  }

  private async runAuditedChange(
    operatorId: string,
    id: string,
    action: AuditAction,
    applyChange: (
      manager: EntityManager,
      listing: SaleListingEntity,
      actor: Actor,
    ) => Promise<void>,
  ): Promise<OperatorSaleListingDetail> {
    await this.dataSource.transaction(async (manager) => {
      const listing = await this.saleStatus.lockListing(manager, { id });
      await applyChange(manager, listing, { type: 'operator', id: operatorId });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'sale_listing',
        targetId: id,
      });
    });
    return this.getListing(id);
  }
}
