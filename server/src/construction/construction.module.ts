import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityModule } from '../activity/activity.module.ts';
import { ActivityService } from '../activity/activity.service.ts';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { AuditLogModule } from '../audit-log/audit-log.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { ConstructionPersonalDataService } from './construction-personal-data.service.ts';
import { ConstructionReportEntity } from './construction-report.entity.ts';
import { ConstructionReportsController } from './construction-reports.controller.ts';
import { ConstructionReportsService } from './construction-reports.service.ts';
import { CONSTRUCTION_ACTIVITY_SOURCE } from './construction-sources.ts';
import { OperatorConstructionReportsController } from './operator-construction-reports.controller.ts';
import { OperatorConstructionReportsService } from './operator-construction-reports.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([ConstructionReportEntity]),
    ActivityModule,
    AddressesModule,
    AuditLogModule,
    NotificationsModule,
    StatusHistoryModule,
  ],
  controllers: [ConstructionReportsController, OperatorConstructionReportsController],
  providers: [
    ConstructionPersonalDataService,
    ConstructionReportsService,
    OperatorConstructionReportsService,
  ],
  exports: [ConstructionPersonalDataService],
})
export class ConstructionModule implements OnModuleInit {
  constructor(private readonly activity: ActivityService) {}

  onModuleInit(): void {
    this.activity.registerSource(CONSTRUCTION_ACTIVITY_SOURCE);
  }
}
