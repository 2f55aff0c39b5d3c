import type { MessageParams } from '@holgabun/contracts/common/errors';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import {
  StatusHistoryService,
  type StatusUpdate,
} from '../../platform/status-history/status-history.service.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { LedgerEntryEntity } from './ledger-entry.entity.ts';
import { PayeesService } from './payees.service.ts';
import { SETTLEMENT_LIFECYCLE, SettlementEntity } from './settlement.entity.ts';

@Injectable()
export class SettlementStatusService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
    private readonly payees: PayeesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  markTransferred(operatorId: string, id: string, note: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { partnerId, amountKrw } = await this.changeStatus(manager, operatorId, id, {
        status: 'transferred',
        fields: { note, transferredAt: this.clock.now() },
      });
      await this.payees.eraseEntryCopies(manager, [id]);
      await this.notifyPartner(manager, partnerId, 'settlement_recorded', { amountKrw });
    });
  }

  /** Returns the entries of a reserved batch to the partner's balance. */
  voidSettlement(operatorId: string, id: string, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await this.changeStatus(manager, operatorId, id, { status: 'voided', reason });
      await manager.update(LedgerEntryEntity, { settlementId: id }, { settlementId: null });
    });
  }

  /** Returns the entries of a transferred batch to the partner's balance. */
  reverseSettlement(operatorId: string, id: string, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { partnerId, amountKrw } = await this.changeStatus(manager, operatorId, id, {
        status: 'reversed',
        reason,
      });
      await manager.update(LedgerEntryEntity, { settlementId: id }, { settlementId: null });
      await this.notifyPartner(manager, partnerId, 'settlement_reversed', { amountKrw, reason });
    });
  }

  /** Does nothing for a closed partner. */
  async notifyPartner(
    manager: EntityManager,
    partnerId: string,
    type: NotificationType,
    params: MessageParams,
  ): Promise<void> {
    const userIds = await this.partners.findUserIds(manager, [partnerId]);
    await this.notifications.notifyUsers(
      manager,
      userIds.map((userId) => ({
        userId,
        type,
        recordType: 'partner',
        recordId: partnerId,
        params,
      })),
    );
  }

  private async changeStatus(
    manager: EntityManager,
    operatorId: string,
    id: string,
    update: Omit<StatusUpdate<SettlementEntity>, 'actor'>,
  ): Promise<SettlementEntity> {
    await lockAccountChanges(manager);
    const settlement = await lockRecord(manager, SettlementEntity, { id }, 'settlement');
    await this.statusHistory.changeStatus(manager, SETTLEMENT_LIFECYCLE, [settlement], {
      ...update,
      actor: { type: 'operator', id: operatorId },
    });
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: update.status === 'transferred' ? 'settle' : 'cancel',
      targetType: 'settlement',
      targetId: id,
      details: { amountKrw: settlement.amountKrw },
    });
    return settlement;
  }
}
