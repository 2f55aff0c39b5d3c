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
import { SettingsModule } from '../settings/settings.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { ClothesJobsController } from './clothes-jobs.controller.ts';
import { ClothesJobsService } from './clothes-jobs.service.ts';
import { ClothesPersonalDataService } from './clothes-personal-data.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesPickupsController } from './clothes-pickups.controller.ts';
import { ClothesPickupsService } from './clothes-pickups.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { CLOTHES_ACTIVITY_SOURCE, CLOTHES_JOB_SOURCE } from './clothes-sources.ts';
import { ClothesStatusService } from './clothes-status.service.ts';
import { ClothesScheduler } from './clothes.scheduler.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ClothesPickupEntity]),
    ActivityModule,
    AddressesModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PayoutsModule,
    PhotosModule,
    SettingsModule,
    SmsModule,
    StatusHistoryModule,
  ],
  controllers: [ClothesJobsController, ClothesPickupsController],
  providers: [
    ClothesJobsService,
    ClothesPersonalDataService,
    ClothesPickupsService,
    ClothesQueriesService,
    ClothesScheduler,
    ClothesStatusService,
  ],
  exports: [ClothesPersonalDataService],
})
export class ClothesModule implements OnModuleInit {
  constructor(
    private readonly activity: ActivityService,
    private readonly jobSources: JobSourceRegistry,
  ) {}

  onModuleInit(): void {
    this.activity.registerSource(CLOTHES_ACTIVITY_SOURCE);
    this.jobSources.registerSource(CLOTHES_JOB_SOURCE);
  }
}
