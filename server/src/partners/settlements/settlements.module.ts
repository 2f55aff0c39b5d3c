import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../accounts/partners.module.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { LedgerService } from './ledger.service.ts';
import { OperatorSettlementsController } from './operator-settlements.controller.ts';
import { SettlementEntity } from './settlement.entity.ts';
import { SettlementsService } from './settlements.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([LedgerEntryEntity, SettlementEntity]),
    AuditLogModule,
    NotificationsModule,
    PartnersModule,
    UsersModule,
  ],
  controllers: [OperatorSettlementsController],
  providers: [LedgerService, SettlementsService],
  exports: [LedgerService],
})
export class SettlementsModule {}
