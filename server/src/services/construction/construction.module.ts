import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { ConstructionPersonalDataService } from './construction-personal-data.service.ts';
import { ConstructionReportEntity } from './construction-report.entity.ts';
import { ConstructionReportsController } from './construction-reports.controller.ts';
import { ConstructionReportsService } from './construction-reports.service.ts';
import { OperatorConstructionReportsController } from './operator-construction-reports.controller.ts';
import { OperatorConstructionReportsService } from './operator-construction-reports.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ConstructionReportEntity]),
    AddressesModule,
    AuditLogModule,
    NotificationsModule,
    PhotosModule,
    QuotasModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [ConstructionReportsController, OperatorConstructionReportsController],
  providers: [
    ConstructionPersonalDataService,
    ConstructionReportsService,
    OperatorConstructionReportsService,
  ],
  exports: [ConstructionPersonalDataService],
})
export class ConstructionModule {}
