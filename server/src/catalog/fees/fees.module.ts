import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { DictionaryModule } from '../dictionary/dictionary.module.ts';
import { FeeImportsService } from './fee-imports.service.ts';
import { FeeItemEntity } from './fee-item.entity.ts';
import { FeeListCache } from './fee-list-cache.service.ts';
import { FeeTablesService } from './fee-tables.service.ts';
import { FeesController } from './fees.controller.ts';
import { FeesService } from './fees.service.ts';
import { OperatorFeeImportsController } from './operator-fee-imports.controller.ts';
import { OperatorFeeItemsController } from './operator-fee-items.controller.ts';
import { OperatorFeeTablesController } from './operator-fee-tables.controller.ts';

@Module({
  imports: [TypeOrmModule.forFeature([FeeItemEntity]), AuditLogModule, DictionaryModule],
  controllers: [
    FeesController,
    OperatorFeeImportsController,
    OperatorFeeItemsController,
    OperatorFeeTablesController,
  ],
  providers: [FeeImportsService, FeeListCache, FeesService, FeeTablesService],
  exports: [FeesService],
})
export class FeesModule {}
