import { Module, type OnModuleInit } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { JobBoardModule } from '../../partners/job-board/job-board.module.ts';
import { JobSourceRegistry } from '../../partners/job-board/job-source-registry.service.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { SettlementsModule } from '../../partners/settlements/settlements.module.ts';
import { PaymentsModule } from '../../billing/payments/payments.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { BookingPaymentsService } from './bookings/booking-payments.service.ts';
import { CancellationsService } from './bookings/cancellations.service.ts';
import { AssignmentProgressService } from './bookings/assignment-progress.service.ts';
import { CarryOutAssignmentsController } from './bookings/carry-out-assignments.controller.ts';
import { CarryOutAssignmentsService } from './bookings/carry-out-assignments.service.ts';
import { CarryOutNotifier } from './carry-out-notifier.service.ts';
import { CarryOutPersonalDataService } from './carry-out-personal-data.service.ts';
import { CarryOutRetentionJob } from './carry-out-retention.job.ts';
import { CARRY_OUT_JOB_SOURCE } from './carry-out-sources.ts';
import { CarryOutSuspensionService } from './carry-out-suspension.service.ts';
import { CarryOutScheduler } from './carry-out.scheduler.ts';
import { AssignmentChangesController } from './changes/assignment-changes.controller.ts';
import { BookingChangesController } from './changes/booking-changes.controller.ts';
import { DateProposalsService } from './changes/date-proposals.service.ts';
import { ExtraChargePaymentsService } from './changes/extra-charge-payments.service.ts';
import { ExtraChargeEntity } from './changes/extra-charge.entity.ts';
import { ExtraChargesService } from './changes/extra-charges.service.ts';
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
import { RequestEditsService } from './requests/request-edits.service.ts';
import { RequestStatusService } from './requests/request-status.service.ts';
import { RequestsController } from './requests/requests.controller.ts';
import { RequestsService } from './requests/requests.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([CarryOutRequestEntity, ClaimEntity, ExtraChargeEntity, QuoteEntity]),
    AddressesModule,
    AuditLogModule,
    ChatModule,
    JobBoardModule,
    NotificationsModule,
    PartnersModule,
    PaymentsModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    SettlementsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    AssignmentChangesController,
    BookingChangesController,
    ClaimsController,
    OperatorClaimsController,
    OperatorRequestsController,
    CarryOutAssignmentsController,
    QuotesController,
    RequestsController,
  ],
  providers: [
    BookingPaymentsService,
    CancellationsService,
    CarryOutNotifier,
    CarryOutPersonalDataService,
    CarryOutRetentionJob,
    CarryOutScheduler,
    CarryOutSuspensionService,
    ClaimsService,
    DateProposalsService,
    ExtraChargePaymentsService,
    ExtraChargesService,
    AssignmentProgressService,
    OperatorClaimsService,
    OperatorRequestsService,
    CarryOutAssignmentsService,
    QuoteSelectionService,
    QuotesService,
    RequestEditsService,
    RequestsService,
    RequestStatusService,
  ],
  exports: [
    CancellationsService,
    CarryOutPersonalDataService,
    RequestEditsService,
    RequestsService,
    RequestStatusService,
  ],
})
export class CarryOutModule implements OnModuleInit {
  constructor(private readonly jobSources: JobSourceRegistry) {}

  onModuleInit(): void {
    this.jobSources.registerHandler('carry_out', CARRY_OUT_JOB_SOURCE);
  }
}
