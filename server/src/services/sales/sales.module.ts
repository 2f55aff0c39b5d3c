import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { JobBoardModule } from '../../partners/job-board/job-board.module.ts';
import { JobSourceRegistry } from '../../partners/job-board/job-source-registry.service.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PayoutsModule } from '../../partners/payouts/payouts.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { BidQueriesService } from './bid-queries.service.ts';
import { BidEntity } from './bid.entity.ts';
import { BidsController } from './bids.controller.ts';
import { BidsService } from './bids.service.ts';
import { OperatorSalesController } from './operator-sales.controller.ts';
import { OperatorSalesService } from './operator-sales.service.ts';
import { SaleDeadlinesService } from './sale-deadlines.service.ts';
import { SaleAssignmentsController } from './sale-assignments.controller.ts';
import { SaleAssignmentsService } from './sale-assignments.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleListingsController } from './sale-listings.controller.ts';
import { SaleListingsService } from './sale-listings.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { SALE_JOB_SOURCE } from './sale-sources.ts';
import { SaleStatusService } from './sale-status.service.ts';
import { SalesPersonalDataService } from './sales-personal-data.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([BidEntity, SaleListingEntity]),
    AddressesModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PayoutsModule,
    PhotosModule,
    QuotasModule,
    StatusHistoryModule,
  ],
  controllers: [
    OperatorSalesController,
    BidsController,
    SaleAssignmentsController,
    SaleListingsController,
  ],
  providers: [
    OperatorSalesService,
    BidQueriesService,
    BidsService,
    SaleDeadlinesService,
    SaleAssignmentsService,
    SaleListingsService,
    SaleQueriesService,
    SaleStatusService,
    SalesPersonalDataService,
  ],
  exports: [SaleListingsService, SaleStatusService, SalesPersonalDataService],
})
export class SalesModule implements OnModuleInit {
  constructor(private readonly jobSources: JobSourceRegistry) {}

  onModuleInit(): void {
    this.jobSources.registerHandler('purchase', SALE_JOB_SOURCE);
  }
}
