import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { SettlementsModule } from '../../partners/settlements/settlements.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { CarryOutModule } from '../../services/carry-out/carry-out.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { ClothesModule } from '../../services/clothes/clothes.module.ts';
import { CollectionsModule } from '../../services/collections/collections.module.ts';
import { ConstructionModule } from '../../services/construction/construction.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { DisposalPlansModule } from '../disposal-plans/disposal-plans.module.ts';
import { DonationsModule } from '../../services/donations/donations.module.ts';
import { AccountSecurityModule } from '../account-security/account-security.module.ts';
import { ModerationModule } from '../moderation/moderation.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { OneTimeCodesModule } from '../../identity/one-time-codes/one-time-codes.module.ts';
import { OrdersModule } from '../../services/orders/orders.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PaymentsModule } from '../../billing/payments/payments.module.ts';
import { PayoutsModule } from '../../partners/payouts/payouts.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { SalesModule } from '../../services/sales/sales.module.ts';
import { SessionsModule } from '../../identity/sessions/sessions.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { SupportModule } from '../support/support.module.ts';
import { UserSanctionsModule } from '../user-sanctions/user-sanctions.module.ts';
import { AccountDeletionController } from './account-deletion.controller.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountPurgeJob } from './account-purge.job.ts';
import { DataExportService } from './data-export.service.ts';
import { DeletionRequestEntity } from './deletion-request.entity.ts';
import { DetachedAccountsJob } from './detached-accounts.job.ts';
import { OperatorDeletionRequestsController } from './operator-deletion-requests.controller.ts';
import { DeletionRequestQueriesService } from './deletion-request-queries.service.ts';
import { personalDataProviderList } from './personal-data-providers.ts';
import { PublicDeletionController } from './public-deletion.controller.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DeletionRequestEntity]),
    AccountSecurityModule,
    AddressesModule,
    CarryOutModule,
    ChatModule,
    ClothesModule,
    CollectionsModule,
    ConstructionModule,
    DictionaryModule,
    DisposalPlansModule,
    DonationsModule,
    ModerationModule,
    NotificationsModule,
    OneTimeCodesModule,
    OrdersModule,
    PartnersModule,
    PaymentsModule,
    PayoutsModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    SalesModule,
    SessionsModule,
    SettlementsModule,
    ShareModule,
    SmsModule,
    StatusHistoryModule,
    SupportModule,
    UserSanctionsModule,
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
    DetachedAccountsJob,
    DeletionRequestQueriesService,
    personalDataProviderList,
  ],
})
export class AccountDeletionModule {}
