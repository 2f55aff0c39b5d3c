import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { OneTimeCodesModule } from '../../identity/one-time-codes/one-time-codes.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { OperatorPartnersController } from './operator-partners.controller.ts';
import { OperatorPartnersService } from './operator-partners.service.ts';
import { PartnerEntity } from './partner.entity.ts';
import { PartnerAccountController } from './partner-account.controller.ts';
import { PartnerApplicationsService } from './partner-applications.service.ts';
import { PartnerChangesService } from './partner-changes.service.ts';
import { PartnerDocumentEntity } from './partner-document.entity.ts';
import { PartnerDocumentsService } from './partner-documents.service.ts';
import { PartnerProfilesController } from './partner-profiles.controller.ts';
import { PartnerStatusService } from './partner-status.service.ts';
import { PartnersService } from './partners.service.ts';
import { PartnersPersonalDataService } from './partners-personal-data.service.ts';
import { ReviewEntity } from './review.entity.ts';
import { ReviewsService } from './reviews.service.ts';
import { SuspensionRegistry } from './suspension-registry.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PartnerDocumentEntity, PartnerEntity, ReviewEntity]),
    AuditLogModule,
    BlocksModule,
    NotificationsModule,
    OneTimeCodesModule,
    QuotasModule,
    RealtimeModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [OperatorPartnersController, PartnerAccountController, PartnerProfilesController],
  providers: [
    OperatorPartnersService,
    PartnerApplicationsService,
    PartnerChangesService,
    PartnerDocumentsService,
    PartnersPersonalDataService,
    PartnersService,
    PartnerStatusService,
    ReviewsService,
    SuspensionRegistry,
  ],
  exports: [PartnersPersonalDataService, PartnersService, ReviewsService, SuspensionRegistry],
})
export class PartnersModule {}
