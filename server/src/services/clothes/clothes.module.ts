import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { JobBoardModule } from '../../partners/job-board/job-board.module.ts';
import { JobSourceRegistry } from '../../partners/job-board/job-source-registry.service.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PayoutsModule } from '../../partners/payouts/payouts.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { SettingsModule } from '../../catalog/settings/settings.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { ClothesAssignmentsController } from './clothes-assignments.controller.ts';
import { ClothesAssignmentsService } from './clothes-assignments.service.ts';
import { ClothesPersonalDataService } from './clothes-personal-data.service.ts';
import { ClothesPickupEntity } from './clothes-pickup.entity.ts';
import { ClothesPickupsController } from './clothes-pickups.controller.ts';
import { ClothesPickupsService } from './clothes-pickups.service.ts';
import { ClothesQueriesService } from './clothes-queries.service.ts';
import { CLOTHES_JOB_SOURCE } from './clothes-sources.ts';
import { ClothesStatusService } from './clothes-status.service.ts';
import { ClothesScheduler } from './clothes.scheduler.ts';
import { OperatorClothesController } from './operator-clothes.controller.ts';
import { OperatorClothesService } from './operator-clothes.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ClothesPickupEntity]),
    AddressesModule,
    AuditLogModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PayoutsModule,
    PhotosModule,
    QuotasModule,
    SettingsModule,
    StatusHistoryModule,
  ],
  controllers: [OperatorClothesController, ClothesAssignmentsController, ClothesPickupsController],
  providers: [
    OperatorClothesService,
    ClothesAssignmentsService,
    ClothesPersonalDataService,
    ClothesPickupsService,
    ClothesQueriesService,
    ClothesScheduler,
    ClothesStatusService,
  ],
  exports: [ClothesPersonalDataService, ClothesPickupsService, ClothesStatusService],
})
export class ClothesModule implements OnModuleInit {
  constructor(private readonly jobSources: JobSourceRegistry) {}

  onModuleInit(): void {
    this.jobSources.registerHandler('clothes', CLOTHES_JOB_SOURCE);
  }
}
