import { Module } from '@nestjs/common';
import { DistrictsModule } from '../../catalog/districts/districts.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { ClosedDatesService } from './closed-dates.service.ts';
import { OperatorClosedDatesController } from './operator-closed-dates.controller.ts';
import { OrderPutOutDatesController } from './order-put-out-dates.controller.ts';

/** Applies district calendars to orders that already exist. */
@Module({
  imports: [AuditLogModule, DistrictsModule, OrdersModule],
  controllers: [OperatorClosedDatesController, OrderPutOutDatesController],
  providers: [ClosedDatesService],
})
export class OrderCalendarsModule {}
