import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { PartnersModule } from '../accounts/partners.module.ts';
import { BalancesService } from './balances.service.ts';
import { DebtsService } from './debts.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { LedgerService } from './ledger.service.ts';
import { OperatorBalancesController } from './operator-balances.controller.ts';
import { OperatorSettlementsController } from './operator-settlements.controller.ts';
import { PartnerSettlementsController } from './partner-settlements.controller.ts';
import { PayeesService } from './payees.service.ts';
import { SettlementFilesService } from './settlement-files.service.ts';
import { SettlementStatusService } from './settlement-status.service.ts';
import { SettlementEntity } from './settlement.entity.ts';
import { SettlementsPersonalDataService } from './settlements-personal-data.service.ts';
import { SettlementsService } from './settlements.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([LedgerEntryEntity, SettlementEntity]),
    AuditLogModule,
    NotificationsModule,
    PartnersModule,
    StatusHistoryModule,
    UsersModule,
  ],
  controllers: [
    OperatorBalancesController,
    OperatorSettlementsController,
    PartnerSettlementsController,
  ],
  providers: [
    BalancesService,
    DebtsService,
    LedgerService,
    PayeesService,
    SettlementFilesService,
    SettlementsPersonalDataService,
    SettlementsService,
    SettlementStatusService,
  ],
  exports: [LedgerService, SettlementsPersonalDataService],
})
export class SettlementsModule {}
