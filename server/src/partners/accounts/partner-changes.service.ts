import { randomUUID } from 'node:crypto';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import type {
  BusinessDetails,
  Partner,
  PartnerChange,
} from '@holgabun/contracts/partners/partners';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { assertBusinessNoUnused } from './business-number-check.ts';
import { toPartner } from './partner-responses.ts';
import { PartnerEntity } from './partner.entity.ts';
import { PartnersService } from './partners.service.ts';

interface ChangeDecision {
  operatorId: string;
  partnerId: string;
  /** The change that the operator read, which the partner may have replaced since. */
  changeId: string;
}

/** An approved partner applies to add services or change business details, and stays approved. */
@Injectable()
export class PartnerChangesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly partners: PartnersService,
  ) {}

  /** Replaces a pending change. `kinds` only adds, because assignments may exist for the current kinds. */
  submitChange(userId: string, details: BusinessDetails): Promise<Partner> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const partner = await this.partners.getApprovedPartner(manager, userId);
      if (details.businessNo !== partner.businessNo) {
        await assertBusinessNoUnused(manager, userId, details.businessNo);
      }
      const kinds = removeDuplicates([...partner.kinds, ...details.kinds]);
      const values = {
        pendingChange: {
          ...details,
          id: randomUUID(),
          kinds,
          createdAt: this.clock.now().toISOString(),
        },
        changeRejectionReason: null,
      };
      await manager.update(PartnerEntity, partner.id, values);
      return toPartner({ ...partner, ...values });
    });
  }

  /** Also dismisses the reason of a rejected change. */
  async withdrawChange(userId: string): Promise<Partner> {
    const { manager } = this.dataSource;
    const partner = await this.partners.getApprovedPartner(manager, userId);
    const values = { pendingChange: null, changeRejectionReason: null };
    await manager.update(PartnerEntity, partner.id, values);
    return toPartner({ ...partner, ...values });
  }

  approveChange(decision: ChangeDecision): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { partner, change } = await this.lockChange(manager, decision);
      const { id, createdAt, ...details } = change;
      if (details.businessNo !== partner.businessNo) {
        await assertBusinessNoUnused(manager, partner.userId, details.businessNo);
      }
      await manager.update(PartnerEntity, partner.id, { ...details, pendingChange: null });
      await this.recordDecision(manager, decision, partner.userId, 'approve');
    });
  }

  rejectChange(decision: ChangeDecision, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const { partner } = await this.lockChange(manager, decision);
      await manager.update(PartnerEntity, partner.id, {
        pendingChange: null,
        changeRejectionReason: reason,
      });
      await this.recordDecision(manager, decision, partner.userId, 'reject');
    });
  }

  private async lockChange(
    manager: EntityManager,
    { partnerId, changeId }: ChangeDecision,
  ): Promise<{ partner: PartnerEntity; change: PartnerChange }> {
    await lockAccountChanges(manager);
    const partner = await lockRecord(manager, PartnerEntity, { id: partnerId }, 'partner');
    if (partner.pendingChange?.id !== changeId) {
      throw new InvalidStatusError(`change ${changeId} is not pending`);
    }
    return { partner, change: partner.pendingChange };
  }

  private async recordDecision(
    manager: EntityManager,
    { operatorId, partnerId, changeId }: ChangeDecision,
    userId: string,
    action: 'approve' | 'reject',
  ): Promise<void> {
    await this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'partner',
      targetId: partnerId,
      details: { changeId },
    });
    const type = action === 'approve' ? 'partner_change_approved' : 'partner_change_rejected';
    await this.notifications.notifyUsers(manager, [
      { userId, type, recordType: 'partner', recordId: partnerId },
    ]);
  }
}
