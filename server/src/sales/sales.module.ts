import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityModule } from '../activity/activity.module.ts';
import { ActivityService } from '../activity/activity.service.ts';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { JobBoardModule } from '../job-board/job-board.module.ts';
import { JobSourceRegistry } from '../job-board/job-source-registry.service.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { PayoutsModule } from '../payouts/payouts.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { BidQueriesService } from './bid-queries.service.ts';
import { BidEntity } from './bid.entity.ts';
import { BidsController } from './bids.controller.ts';
import { BidsService } from './bids.service.ts';
import { SaleDeadlinesService } from './sale-deadlines.service.ts';
import { SaleJobsController } from './sale-jobs.controller.ts';
import { SaleJobsService } from './sale-jobs.service.ts';
import { SaleListingEntity } from './sale-listing.entity.ts';
import { SaleListingsController } from './sale-listings.controller.ts';
import { SaleListingsService } from './sale-listings.service.ts';
import { SaleQueriesService } from './sale-queries.service.ts';
import { SALE_ACTIVITY_SOURCE, SALE_JOB_SOURCE } from './sale-sources.ts';
import { SaleStatusService } from './sale-status.service.ts';
import { SalesPersonalDataService } from './sales-personal-data.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([BidEntity, SaleListingEntity]),
    ActivityModule,
    AddressesModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PayoutsModule,
    PhotosModule,
    SmsModule,
    StatusHistoryModule,
  ],
  controllers: [BidsController, SaleJobsController, SaleListingsController],
  providers: [
    BidQueriesService,
    BidsService,
    SaleDeadlinesService,
    SaleJobsService,
    SaleListingsService,
    SaleQueriesService,
    SaleStatusService,
    SalesPersonalDataService,
  ],
  exports: [SalesPersonalDataService],
})
export class SalesModule implements OnModuleInit {
  constructor(
    private readonly activity: ActivityService,
    private readonly jobSources: JobSourceRegistry,
  ) {}

  onModuleInit(): void {
    this.activity.registerSource(SALE_ACTIVITY_SOURCE);
    this.jobSources.registerSource(SALE_JOB_SOURCE);
  }
}
