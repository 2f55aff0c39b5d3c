import { type DynamicModule, Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.ts';
import { ActivityModule } from './activity/activity.module.ts';
import { AddressesModule } from './addresses/addresses.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CarryOutModule } from './carry-out/carry-out.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { ClothesModule } from './clothes/clothes.module.ts';
import { CollectionsModule } from './collections/collections.module.ts';
import { CompanyModule } from './company/company.module.ts';
import { ConstructionModule } from './construction/construction.module.ts';
import { DashboardModule } from './dashboard/dashboard.module.ts';
import { DictionaryModule } from './dictionary/dictionary.module.ts';
import { DisposalOptionsModule } from './disposal-options/disposal-options.module.ts';
import { DonationsModule } from './donations/donations.module.ts';
import { FeesModule } from './fees/fees.module.ts';
import { GeoModule } from './geo/geo.module.ts';
import { HealthModule } from './health/health.module.ts';
import { HomeModule } from './home/home.module.ts';
import { JobBoardModule } from './job-board/job-board.module.ts';
import { ModerationModule } from './moderation/moderation.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { OrdersModule } from './orders/orders.module.ts';
import { OverviewModule } from './overview/overview.module.ts';
import { PartnersModule } from './partners/partners.module.ts';
import { PaymentsModule } from './payments/payments.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { SalesModule } from './sales/sales.module.ts';
import { SettingsModule } from './settings/settings.module.ts';
import { ShareModule } from './share/share.module.ts';
import { type ApplicationDependencies, CoreModule } from './core.module.ts';

@Module({
  imports: [
    AccountDeletionModule,
    ActivityModule,
    AddressesModule,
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
    DonationsModule,
    FeesModule,
    GeoModule,
    HealthModule,
    HomeModule,
    JobBoardModule,
    ModerationModule,
    NotificationsModule,
    OrdersModule,
    OverviewModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    SalesModule,
    SettingsModule,
    ShareModule,
  ],
})
export class AppModule {
  static forRoot(dependencies: ApplicationDependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.forRoot(dependencies)] };
  }
}
