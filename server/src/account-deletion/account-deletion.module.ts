import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { CarryOutModule } from '../carry-out/carry-out.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { ClothesModule } from '../clothes/clothes.module.ts';
import { ConstructionModule } from '../construction/construction.module.ts';
import { DictionaryModule } from '../dictionary/dictionary.module.ts';
import { DonationsModule } from '../donations/donations.module.ts';
import { ModerationModule } from '../moderation/moderation.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { OneTimeCodesModule } from '../one-time-codes/one-time-codes.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PayoutsModule } from '../payouts/payouts.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SalesModule } from '../sales/sales.module.ts';
import { SessionsModule } from '../sessions/sessions.module.ts';
import { ShareModule } from '../share/share.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountDeletionController } from './account-deletion.controller.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountPurgeJob } from './account-purge.job.ts';
import { DataExportService } from './data-export.service.ts';
import { DeletionRequestEntity } from './deletion-request.entity.ts';
import { OperatorDeletionRequestsController } from './operator-deletion-requests.controller.ts';
import { OperatorDeletionRequestsService } from './operator-deletion-requests.service.ts';
import { personalDataProviderList } from './personal-data-providers.ts';
import { PublicDeletionController } from './public-deletion.controller.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DeletionRequestEntity]),
    AddressesModule,
    CarryOutModule,
    ChatModule,
    ClothesModule,
    ConstructionModule,
    DictionaryModule,
    DonationsModule,
    ModerationModule,
    NotificationsModule,
    OneTimeCodesModule,
    OrdersModule,
    PartnersModule,
    PaymentsModule,
    PayoutsModule,
    PhotosModule,
    RealtimeModule,
    SalesModule,
    SessionsModule,
    ShareModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    AccountDeletionController,
    OperatorDeletionRequestsController,
    PublicDeletionController,
  ],
  providers: [
    AccountDeletionService,
    AccountPurgeJob,
    DataExportService,
    OperatorDeletionRequestsService,
    personalDataProviderList,
  ],
})
export class AccountDeletionModule {}
