import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { FeesModule } from '../../catalog/fees/fees.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { AccountSecurityModule } from '../account-security/account-security.module.ts';
import { ActivityModule } from '../activity/activity.module.ts';
import { OperatorSearchController } from './search/operator-search.controller.ts';
import { SearchQueriesService } from './search/search-queries.service.ts';
import { OperatorTicketQueriesService } from './tickets/operator-ticket-queries.service.ts';
import { OperatorTicketsController } from './tickets/operator-tickets.controller.ts';
import { OperatorTicketsService } from './tickets/operator-tickets.service.ts';
import { TicketMessageEntity } from './tickets/ticket-message.entity.ts';
import { TicketMessagesService } from './tickets/ticket-messages.service.ts';
import { TicketNoteEntity } from './tickets/ticket-note.entity.ts';
import { TicketStatusService } from './tickets/ticket-status.service.ts';
import { TicketEntity } from './tickets/ticket.entity.ts';
import { TicketsPersonalDataService } from './tickets/tickets-personal-data.service.ts';
import { TicketsController } from './tickets/tickets.controller.ts';
import { TicketsScheduler } from './tickets/tickets.scheduler.ts';
import { TicketsService } from './tickets/tickets.service.ts';
import { OperatorUsersController } from './users/operator-users.controller.ts';
import { OperatorUsersService } from './users/operator-users.service.ts';
import { UserHistoryQueriesService } from './users/user-history-queries.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([TicketEntity, TicketMessageEntity, TicketNoteEntity]),
    AccountSecurityModule,
    ActivityModule,
    AddressesModule,
    AuditLogModule,
    FeesModule,
    NotificationsModule,
    PartnersModule,
    PhotosModule,
    QuotasModule,
    RealtimeModule,
    SmsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    OperatorSearchController,
    OperatorTicketsController,
    OperatorUsersController,
    TicketsController,
  ],
  providers: [
    OperatorTicketQueriesService,
    OperatorTicketsService,
    OperatorUsersService,
    SearchQueriesService,
    TicketMessagesService,
    TicketsPersonalDataService,
    TicketsScheduler,
    TicketsService,
    TicketStatusService,
    UserHistoryQueriesService,
  ],
  exports: [TicketsPersonalDataService],
})
export class SupportModule {}
