import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { OperatorDistrictTotalsController } from './operator-district-totals.controller.ts';
import { OperatorRemittancesController } from './operator-remittances.controller.ts';
import { OperatorStatementsController } from './operator-statements.controller.ts';
import { RemittanceEntity } from './remittance.entity.ts';
import { RemittancesService } from './remittances.service.ts';
import { StatementClosingEntity } from './statement-closing.entity.ts';
import { StatementEntriesService } from './statement-entries.service.ts';
import { StatementEntryEntity } from './statement-entry.entity.ts';
import { StatementExportsService } from './statement-exports.service.ts';
import { StatementsService } from './statements.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([RemittanceEntity, StatementClosingEntity, StatementEntryEntity]),
    AuditLogModule,
  ],
  controllers: [
    OperatorDistrictTotalsController,
    OperatorRemittancesController,
    OperatorStatementsController,
  ],
  providers: [
    RemittancesService,
    StatementEntriesService,
    StatementExportsService,
    StatementsService,
  ],
  exports: [StatementEntriesService],
})
export class StatementsModule {}
