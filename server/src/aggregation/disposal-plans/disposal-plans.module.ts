import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PaymentsModule } from '../../billing/payments/payments.module.ts';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { DistrictsModule } from '../../catalog/districts/districts.module.ts';
import { FeesModule } from '../../catalog/fees/fees.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { CarryOutModule } from '../../services/carry-out/carry-out.module.ts';
import { ClothesModule } from '../../services/clothes/clothes.module.ts';
import { CollectionsModule } from '../../services/collections/collections.module.ts';
import { DonationsModule } from '../../services/donations/donations.module.ts';
import { OrdersModule } from '../../services/orders/orders.module.ts';
import { SalesModule } from '../../services/sales/sales.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { DisposalOptionsModule } from '../disposal-options/disposal-options.module.ts';
import { DisposalPlanEntity, PlanItemEntity, PlanRecordEntity } from './disposal-plan.entity.ts';
import { DisposalPlansController } from './disposal-plans.controller.ts';
import { DisposalPlansScheduler } from './disposal-plans.scheduler.ts';
import { DisposalPlansService } from './disposal-plans.service.ts';
import { OfferChangesService } from './offer-changes.service.ts';
import { OfferCreationService } from './offer-creation.service.ts';
import { PlanCarryOutService } from './plan-carry-out.service.ts';
import { PlanCreationService } from './plan-creation.service.ts';
import { PlanDatesService } from './plan-dates.service.ts';
import { PlanProposalsService } from './plan-proposals.service.ts';
import { PlanRefundsService } from './plan-refunds.service.ts';
import { PlanStore } from './plan-store.service.ts';
import { PlanSyncService } from './plan-sync.service.ts';
import { PlansPersonalDataService } from './plans-personal-data.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DisposalPlanEntity, PlanItemEntity, PlanRecordEntity]),
    AddressesModule,
    CarryOutModule,
    ClothesModule,
    CollectionsModule,
    DictionaryModule,
    DisposalOptionsModule,
    DistrictsModule,
    DonationsModule,
    FeesModule,
    NotificationsModule,
    OrdersModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    SalesModule,
    ShareModule,
    StatusHistoryModule,
  ],
  controllers: [DisposalPlansController],
  providers: [
    DisposalPlansScheduler,
    DisposalPlansService,
    OfferChangesService,
    OfferCreationService,
    PlanCarryOutService,
    PlanCreationService,
    PlanDatesService,
    PlanProposalsService,
    PlanRefundsService,
    PlanStore,
    PlanSyncService,
    PlansPersonalDataService,
  ],
  exports: [PlansPersonalDataService],
})
export class DisposalPlansModule {}
