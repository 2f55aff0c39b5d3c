import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { FeesModule } from '../../catalog/fees/fees.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PaymentsModule } from '../../billing/payments/payments.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { DistrictTotalsService } from './district-totals.service.ts';
import { OperatorDistrictTotalsController } from './operator-district-totals.controller.ts';
import { OperatorOrderActionsService } from './operator-order-actions.service.ts';
import { OperatorOrdersController } from './operator-orders.controller.ts';
import { OperatorOrdersService } from './operator-orders.service.ts';
import { OrderCollectionService } from './order-collection.service.ts';
import { OrderCreationService } from './order-creation.service.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';
import { OrdersPersonalDataService } from './orders-personal-data.service.ts';
import { OrdersController } from './orders.controller.ts';
import { OrdersScheduler } from './orders.scheduler.ts';
import { OrdersService } from './orders.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([OrderEntity]),
    AddressesModule,
    AuditLogModule,
    FeesModule,
    NotificationsModule,
    PaymentsModule,
    PhotosModule,
    SmsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [OperatorDistrictTotalsController, OperatorOrdersController, OrdersController],
  providers: [
    DistrictTotalsService,
    OperatorOrderActionsService,
    OperatorOrdersService,
    OrderCollectionService,
    OrderCreationService,
    OrderPaymentsService,
    OrdersPersonalDataService,
    OrdersScheduler,
    OrdersService,
    OrderStatusService,
  ],
  exports: [OrderCollectionService, OrdersPersonalDataService],
})
export class OrdersModule {}
