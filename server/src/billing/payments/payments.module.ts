import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { StatementsModule } from '../statements/statements.module.ts';
import { ChargesService } from './charges.service.ts';
import { OperatorPaymentsController } from './operator-payments.controller.ts';
import { OperatorRefundsController } from './operator-refunds.controller.ts';
import { PayableRegistry } from './payable-registry.service.ts';
import { PaymentEntity } from './payment.entity.ts';
import { PaymentsPersonalDataService } from './payments-personal-data.service.ts';
import { PaymentsController } from './payments.controller.ts';
import { PaymentsScheduler } from './payments.scheduler.ts';
import { PaymentsService } from './payments.service.ts';
import { RefundEntity } from './refund.entity.ts';
import { RefundsService } from './refunds.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([PaymentEntity, RefundEntity]),
    AuditLogModule,
    NotificationsModule,
    RealtimeModule,
    StatementsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [OperatorPaymentsController, OperatorRefundsController, PaymentsController],
  providers: [
    ChargesService,
    PayableRegistry,
    PaymentsPersonalDataService,
    PaymentsScheduler,
    PaymentsService,
    RefundsService,
  ],
  exports: [PayableRegistry, PaymentsPersonalDataService, PaymentsService, RefundsService],
})
export class PaymentsModule {}
