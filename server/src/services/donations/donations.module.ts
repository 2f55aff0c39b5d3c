import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { SettingsModule } from '../../catalog/settings/settings.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { DonationReceiptEntity } from './donation-receipt.entity.ts';
import { DonationStatusService } from './donation-status.service.ts';
import { DonationEntity } from './donation.entity.ts';
import { DonationsPersonalDataService } from './donations-personal-data.service.ts';
import { DonationsController } from './donations.controller.ts';
import { DonationsService } from './donations.service.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';
import { OperatorDonationsController } from './operator-donations.controller.ts';
import { OperatorDonationsService } from './operator-donations.service.ts';
import { OperatorReceiptsController } from './operator-receipts.controller.ts';
import { OperatorReceiptsService } from './operator-receipts.service.ts';
import { ReceiptCounterEntity } from './receipt-counter.entity.ts';
import { ReceiptsService } from './receipts.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DonationEntity, DonationReceiptEntity, ReceiptCounterEntity]),
    AddressesModule,
    AuditLogModule,
    NotificationsModule,
    QuotasModule,
    SettingsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [DonationsController, OperatorDonationsController, OperatorReceiptsController],
  providers: [
    DonationsPersonalDataService,
    DonationsService,
    DonationStatusService,
    OperatorDonationQueriesService,
    OperatorDonationsService,
    OperatorReceiptsService,
    ReceiptsService,
  ],
  exports: [DonationsPersonalDataService, DonationsService, DonationStatusService],
})
export class DonationsModule {}
