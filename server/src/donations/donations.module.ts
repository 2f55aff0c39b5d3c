import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityModule } from '../activity/activity.module.ts';
import { ActivityService } from '../activity/activity.service.ts';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { AuditLogModule } from '../audit-log/audit-log.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { SettingsModule } from '../settings/settings.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { DonationReceiptEntity } from './donation-receipt.entity.ts';
import { DONATION_ACTIVITY_SOURCE } from './donation-sources.ts';
import { DonationStatusService } from './donation-status.service.ts';
import { DonationEntity } from './donation.entity.ts';
import { DonationsPersonalDataService } from './donations-personal-data.service.ts';
import { DonationsController } from './donations.controller.ts';
import { DonationsService } from './donations.service.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';
import { OperatorDonationsController } from './operator-donations.controller.ts';
import { OperatorDonationsService } from './operator-donations.service.ts';
import { ReceiptCounterEntity } from './receipt-counter.entity.ts';
import { ReceiptsService } from './receipts.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DonationEntity, DonationReceiptEntity, ReceiptCounterEntity]),
    ActivityModule,
    AddressesModule,
    AuditLogModule,
    NotificationsModule,
    SettingsModule,
    SmsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [DonationsController, OperatorDonationsController],
  providers: [
    DonationsPersonalDataService,
    DonationsService,
    DonationStatusService,
    OperatorDonationQueriesService,
    OperatorDonationsService,
    ReceiptsService,
  ],
  exports: [DonationsPersonalDataService],
})
export class DonationsModule implements OnModuleInit {
  constructor(private readonly activity: ActivityService) {}

  onModuleInit(): void {
    this.activity.registerSource(DONATION_ACTIVITY_SOURCE);
  }
}
