import { Module } from '@nestjs/common';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { CollectionImportsService } from './collection-imports.service.ts';
import { OperatorCollectionImportsController } from './operator-collection-imports.controller.ts';

@Module({
  imports: [AuditLogModule, OrdersModule, StatusHistoryModule],
  controllers: [OperatorCollectionImportsController],
  providers: [CollectionImportsService],
})
export class CollectionsModule {}
