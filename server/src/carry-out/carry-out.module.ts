import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityModule } from '../activity/activity.module.ts';
import { ActivityService } from '../activity/activity.service.ts';
import { AddressesModule } from '../addresses/addresses.module.ts';
import { AuditLogModule } from '../audit-log/audit-log.module.ts';
import { JobBoardModule } from '../job-board/job-board.module.ts';
import { JobSourceRegistry } from '../job-board/job-source-registry.service.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { StatusHistoryModule } from '../status-history/status-history.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { BookingPaymentsService } from './bookings/booking-payments.service.ts';
import { CancellationsService } from './bookings/cancellations.service.ts';
import { JobProgressService } from './bookings/job-progress.service.ts';
import { PartnerJobsController } from './bookings/partner-jobs.controller.ts';
import { PartnerJobsService } from './bookings/partner-jobs.service.ts';
import { CarryOutNotifier } from './carry-out-notifier.service.ts';
import { CarryOutPersonalDataService } from './carry-out-personal-data.service.ts';
import { CARRY_OUT_ACTIVITY_SOURCE, CARRY_OUT_JOB_SOURCE } from './carry-out-sources.ts';
import { CarryOutSuspensionService } from './carry-out-suspension.service.ts';
import { CarryOutScheduler } from './carry-out.scheduler.ts';
import { ClaimEntity } from './claims/claim.entity.ts';
import { ClaimsController } from './claims/claims.controller.ts';
import { ClaimsService } from './claims/claims.service.ts';
import { OperatorClaimsController } from './claims/operator-claims.controller.ts';
import { OperatorClaimsService } from './claims/operator-claims.service.ts';
import { QuoteSelectionService } from './quotes/quote-selection.service.ts';
import { QuoteEntity } from './quotes/quote.entity.ts';
import { QuotesController } from './quotes/quotes.controller.ts';
import { QuotesService } from './quotes/quotes.service.ts';
import { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';
import { OperatorRequestsController } from './requests/operator-requests.controller.ts';
import { OperatorRequestsService } from './requests/operator-requests.service.ts';
import { RequestStatusService } from './requests/request-status.service.ts';
import { RequestsController } from './requests/requests.controller.ts';
import { RequestsService } from './requests/requests.service.ts';
import { LedgerEntryEntity } from './settlements/ledger-entry.entity.ts';
import { OperatorSettlementsController } from './settlements/operator-settlements.controller.ts';
import { SettlementEntity } from './settlements/settlement.entity.ts';
import { SettlementsService } from './settlements/settlements.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      CarryOutRequestEntity,
      ClaimEntity,
      LedgerEntryEntity,
      QuoteEntity,
      SettlementEntity,
    ]),
    ActivityModule,
    AddressesModule,
    AuditLogModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    RealtimeModule,
    SmsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    ClaimsController,
    OperatorClaimsController,
    OperatorRequestsController,
    OperatorSettlementsController,
    PartnerJobsController,
    QuotesController,
    RequestsController,
  ],
  providers: [
    BookingPaymentsService,
    CancellationsService,
    CarryOutNotifier,
    CarryOutPersonalDataService,
    CarryOutScheduler,
    CarryOutSuspensionService,
    ClaimsService,
    JobProgressService,
    OperatorClaimsService,
    OperatorRequestsService,
    PartnerJobsService,
    QuoteSelectionService,
    QuotesService,
    RequestsService,
    RequestStatusService,
    SettlementsService,
  ],
  exports: [CarryOutPersonalDataService],
})
export class CarryOutModule implements OnModuleInit {
  constructor(
    private readonly activity: ActivityService,
    private readonly jobSources: JobSourceRegistry,
  ) {}

  onModuleInit(): void {
    this.activity.registerSource(CARRY_OUT_ACTIVITY_SOURCE);
    this.jobSources.registerSource(CARRY_OUT_JOB_SOURCE);
  }
}
