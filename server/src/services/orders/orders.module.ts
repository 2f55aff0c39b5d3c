import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { DictionaryModule } from '../../catalog/dictionary/dictionary.module.ts';
import { DistrictsModule } from '../../catalog/districts/districts.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { FeesModule } from '../../catalog/fees/fees.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PaymentsModule } from '../../billing/payments/payments.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { AmendmentApplicationService } from './amendments/amendment-application.service.ts';
import { AmendmentPaymentsService } from './amendments/amendment-payments.service.ts';
import { AmendmentsController } from './amendments/amendments.controller.ts';
import { AmendmentsService } from './amendments/amendments.service.ts';
import { OrderAmendmentEntity } from './amendments/order-amendment.entity.ts';
import { OperatorOrderActionsService } from './operator-order-actions.service.ts';
import { OperatorOrdersController } from './operator-orders.controller.ts';
import { OperatorOrderQueriesService } from './operator-order-queries.service.ts';
import { OrderCollectionService } from './order-collection.service.ts';
import { OrderCreationService } from './order-creation.service.ts';
import { OrderDatesService } from './order-dates.service.ts';
import { OrderNotifier } from './order-notifier.service.ts';
import { OrderPaymentsService } from './order-payments.service.ts';
import { OrderPricingService } from './order-pricing.service.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity, OrderLineEntity } from './order.entity.ts';
import { OrdersPersonalDataService } from './orders-personal-data.service.ts';
import { OrdersController } from './orders.controller.ts';
import { OrdersScheduler } from './orders.scheduler.ts';
import { OrdersService } from './orders.service.ts';
import { CertificatesController } from './certificates/certificates.controller.ts';
import { CertificatesService } from './certificates/certificates.service.ts';
import { OperatorOverdueOrdersController } from './overdue/operator-overdue-orders.controller.ts';
import { OverdueOrdersService } from './overdue/overdue-orders.service.ts';
import { OverdueReportsController } from './overdue/overdue-reports.controller.ts';
import { OverdueReportsService } from './overdue/overdue-reports.service.ts';
import { OrderReceiptsController } from './receipts/order-receipts.controller.ts';
import { OrderReceiptsService } from './receipts/order-receipts.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([OrderAmendmentEntity, OrderEntity, OrderLineEntity]),
    AddressesModule,
    AuditLogModule,
    DictionaryModule,
    DistrictsModule,
    FeesModule,
    NotificationsModule,
    PaymentsModule,
    PhotosModule,
    SmsModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    AmendmentsController,
    CertificatesController,
    OperatorOrdersController,
    OperatorOverdueOrdersController,
    OrderReceiptsController,
    OrdersController,
    OverdueReportsController,
  ],
  providers: [
    AmendmentApplicationService,
    AmendmentPaymentsService,
    AmendmentsService,
    CertificatesService,
    OperatorOrderActionsService,
    OperatorOrderQueriesService,
    OrderCollectionService,
    OrderCreationService,
    OrderDatesService,
    OrderNotifier,
    OrderPaymentsService,
    OrderPricingService,
    OrderReceiptsService,
    OrdersPersonalDataService,
    OrdersScheduler,
    OrdersService,
    OrderStatusService,
    OverdueOrdersService,
    OverdueReportsService,
  ],
  exports: [
    AmendmentsService,
    OperatorOrderQueriesService,
    OrderCollectionService,
    OrderCreationService,
    OrderDatesService,
    OrderNotifier,
    OrdersPersonalDataService,
    OrdersService,
    OrderStatusService,
  ],
})
export class OrdersModule {}
