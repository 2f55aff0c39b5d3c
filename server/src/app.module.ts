import { type DynamicModule, Module } from '@nestjs/common';
import { AccessLogModule } from './aggregation/access-log/access-log.module.ts';
import { AccountDeletionModule } from './aggregation/account-deletion/account-deletion.module.ts';
import { AccountSecurityModule } from './aggregation/account-security/account-security.module.ts';
import { ActivityModule } from './aggregation/activity/activity.module.ts';
import { AuditEntriesModule } from './aggregation/audit-entries/audit-entries.module.ts';
import { SupportModule } from './aggregation/support/support.module.ts';
import { UserSanctionsModule } from './aggregation/user-sanctions/user-sanctions.module.ts';
import { AddressesModule } from './catalog/addresses/addresses.module.ts';
import { AuthModule } from './identity/auth/auth.module.ts';
import { CarryOutModule } from './services/carry-out/carry-out.module.ts';
import { ChatModule } from './messaging/chat/chat.module.ts';
import { ClothesModule } from './services/clothes/clothes.module.ts';
import { CollectionsModule } from './services/collections/collections.module.ts';
import { CompanyModule } from './platform/config/company.module.ts';
import { ConstructionModule } from './services/construction/construction.module.ts';
import { DashboardModule } from './platform/dashboard/dashboard.module.ts';
import { DictionaryModule } from './catalog/dictionary/dictionary.module.ts';
import { DisposalOptionsModule } from './aggregation/disposal-options/disposal-options.module.ts';
import { DisposalPlansModule } from './aggregation/disposal-plans/disposal-plans.module.ts';
import { DistrictsModule } from './catalog/districts/districts.module.ts';
import { DonationsModule } from './services/donations/donations.module.ts';
import { FeesModule } from './catalog/fees/fees.module.ts';
import { GeoModule } from './catalog/geo/geo.module.ts';
import { HealthModule } from './aggregation/monitoring/health.module.ts';
import { HomeModule } from './aggregation/home/home.module.ts';
import { IdempotencyModule } from './platform/idempotency/idempotency.module.ts';
import { JobBoardModule } from './partners/job-board/job-board.module.ts';
import { ModerationModule } from './aggregation/moderation/moderation.module.ts';
import { NotificationsModule } from './messaging/notifications/notifications.module.ts';
import { OrderCalendarsModule } from './services/order-calendars/order-calendars.module.ts';
import { OrderCorrectionsModule } from './services/order-corrections/order-corrections.module.ts';
import { OrdersModule } from './services/orders/orders.module.ts';
import { OverviewModule } from './aggregation/overview/overview.module.ts';
import { PartnersModule } from './partners/accounts/partners.module.ts';
import { PaymentsModule } from './billing/payments/payments.module.ts';
import { PhotosModule } from './platform/media/photos.module.ts';
import { ReconciliationModule } from './aggregation/reconciliation/reconciliation.module.ts';
import { SalesModule } from './services/sales/sales.module.ts';
import { SettingsModule } from './catalog/settings/settings.module.ts';
import { ShareModule } from './services/share/share.module.ts';
import { type ApplicationDependencies, CoreModule } from './core.module.ts';

@Module({
  imports: [
    AccessLogModule,
    AccountDeletionModule,
    AccountSecurityModule,
    ActivityModule,
    AddressesModule,
    AuditEntriesModule,
    AuthModule,
    CarryOutModule,
    ChatModule,
    ClothesModule,
    CollectionsModule,
    CompanyModule,
    ConstructionModule,
    DashboardModule,
    DictionaryModule,
    DisposalOptionsModule,
    DisposalPlansModule,
    DistrictsModule,
    DonationsModule,
    FeesModule,
    GeoModule,
    HealthModule,
    HomeModule,
    IdempotencyModule,
    JobBoardModule,
    ModerationModule,
    NotificationsModule,
    OrderCalendarsModule,
    OrderCorrectionsModule,
    OrdersModule,
    OverviewModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    ReconciliationModule,
    SalesModule,
    SettingsModule,
    ShareModule,
    SupportModule,
    UserSanctionsModule,
  ],
})
export class AppModule {
  static forRoot(dependencies: ApplicationDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.forRoot(dependencies)] };
  }
}
