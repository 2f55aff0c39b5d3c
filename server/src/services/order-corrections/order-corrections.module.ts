import { Module } from '@nestjs/common';
import { DistrictsModule } from '../../catalog/districts/districts.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { OperatorOrderCorrectionsController } from './operator-order-corrections.controller.ts';
import { OrderCorrectionsService } from './order-corrections.service.ts';

/** The changes that an operator makes to an order on its resident's behalf. */
@Module({
  imports: [AuditLogModule, DistrictsModule, OrdersModule],
  controllers: [OperatorOrderCorrectionsController],
  providers: [OrderCorrectionsService],
})
export class OrderCorrectionsModule {}
