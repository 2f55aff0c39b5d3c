import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { StatementsModule } from '../../billing/statements/statements.module.ts';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { PhotosModule } from '../../platform/media/photos.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { OrdersModule } from '../orders/orders.module.ts';
import { CollectionsPersonalDataService } from './collections-personal-data.service.ts';
import { DiscrepanciesService } from './discrepancies/discrepancies.service.ts';
import { DiscrepancyEntity } from './discrepancies/discrepancy.entity.ts';
import { OperatorDiscrepanciesController } from './discrepancies/operator-discrepancies.controller.ts';
import { CollectionImportsService } from './imports/collection-imports.service.ts';
import { OperatorCollectionImportsController } from './imports/operator-collection-imports.controller.ts';
import { OperatorCollectionListsController } from './lists/operator-collection-lists.controller.ts';
import { OperatorStopsController } from './stops/operator-stops.controller.ts';
import { StopsService } from './stops/stops.service.ts';
import { VisitUndoService } from './stops/visit-undo.service.ts';
import { VisitEntity } from './stops/visit.entity.ts';
import { VisitsService } from './stops/visits.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DiscrepancyEntity, VisitEntity]),
    AuditLogModule,
    OrdersModule,
    PhotosModule,
    StatementsModule,
    StatusHistoryModule,
  ],
  controllers: [
    OperatorCollectionImportsController,
    OperatorCollectionListsController,
    OperatorDiscrepanciesController,
    OperatorStopsController,
  ],
  providers: [
    CollectionImportsService,
    CollectionsPersonalDataService,
    DiscrepanciesService,
    StopsService,
    VisitsService,
    VisitUndoService,
  ],
  exports: [CollectionsPersonalDataService, DiscrepanciesService],
})
export class CollectionsModule {}
