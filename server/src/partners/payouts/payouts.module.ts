import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { ChatModule } from '../../messaging/chat/chat.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../accounts/partners.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { MissedPickupsScheduler } from './missed-pickups.scheduler.ts';
import { OperatorPayoutsController } from './operator-payouts.controller.ts';
import { OperatorPayoutsService } from './operator-payouts.service.ts';
import { OperatorTradesService } from './operator-trades.service.ts';
import { PayoutPartiesService } from './payout-parties.service.ts';
import { PayoutEntity } from './payout.entity.ts';
import { PayoutsPersonalDataService } from './payouts-personal-data.service.ts';
import { PayoutsController } from './payouts.controller.ts';
import { PayoutsService } from './payouts.service.ts';
import { TradeNotifier } from './trade-notifier.service.ts';
import { TradePartiesService } from './trade-parties.service.ts';
import { TradeRegistry } from './trade-registry.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PayoutEntity]),
    AuditLogModule,
    ChatModule,
    NotificationsModule,
    PartnersModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [OperatorPayoutsController, PayoutsController],
  providers: [
    MissedPickupsScheduler,
    OperatorPayoutsService,
    OperatorTradesService,
    PayoutPartiesService,
    PayoutsPersonalDataService,
    PayoutsService,
    TradeNotifier,
    TradePartiesService,
    TradeRegistry,
  ],
  exports: [
    OperatorTradesService,
    PayoutsPersonalDataService,
    PayoutsService,
    TradeNotifier,
    TradePartiesService,
    TradeRegistry,
  ],
})
export class PayoutsModule {}
