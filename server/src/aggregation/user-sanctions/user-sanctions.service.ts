import type { SanctionAction, SanctionHistory } from '@holgabun/contracts/identity/user-sanctions';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { SuspensionEffectsService } from './suspension-effects.service.ts';
import { UserSanctionEntity } from './user-sanction.entity.ts';

type NewSanction = Pick<UserSanctionEntity, 'id' | 'userId' | 'operatorId' | 'action' | 'reason'>;

const NOTIFICATION_TYPES_BY_ACTION: Record<SanctionAction, NotificationType> = {
  warn: 'account_warned',
  suspend: 'account_suspended',
  reinstate: 'account_reinstated',
};

function assertApplicable(action: SanctionAction, { id, suspendedAt }: UserEntity): void {
  if (action === 'suspend' && suspendedAt) {
    throw new InvalidStatusError(`user ${id} is already suspended`);
  }
  if (action === 'reinstate' && !suspendedAt) {
    throw new InvalidStatusError(`user ${id} is not suspended`);
  }
}

@Injectable()
export class UserSanctionsService implements PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly suspensionEffects: SuspensionEffectsService,
    private readonly users: UsersService,
  ) {}

  /** A repeat with the same `id` changes nothing. */
  applySanction(sanction: NewSanction): Promise<SanctionHistory> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const user = await this.users.lockUser(manager, sanction.userId);
      if (!(await manager.existsBy(UserSanctionEntity, { id: sanction.id }))) {
        assertApplicable(sanction.action, user);
        await this.insertSanction(manager, sanction);
      }
      return this.getHistory(manager, user.id);
    });
  }

  async getHistory(manager: EntityManager, userId: string): Promise<SanctionHistory> {
    const user = await this.users.getUserEntity(manager, userId);
    const sanctions = await manager.find(UserSanctionEntity, {
      where: { userId },
      relations: { operator: true },
      order: { createdAt: 'DESC' },
    });
    return {
      userId,
      isSuspended: user.suspendedAt !== null,
      isDeleted: user.deletionRequestedAt !== null,
      sanctions: sanctions.map(({ id, action, reason, operator, createdAt }) => ({
        id,
        action,
        reason,
        operatorName: operator.name,
        createdAt: createdAt.toISOString(),
      })),
    };
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(UserSanctionEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const sanctions = await manager.findBy(UserSanctionEntity, { userId });
    return {
      sanctions: sanctions.map(({ action, reason, createdAt }) => ({ action, reason, createdAt })),
    };
  }

  private async insertSanction(manager: EntityManager, sanction: NewSanction): Promise<void> {
    const { userId, operatorId, action, reason } = sanction;
    await manager.insert(UserSanctionEntity, { ...sanction, createdAt: this.clock.now() });
    if (action !== 'warn') {
      await this.users.setSuspension(manager, userId, action === 'suspend' ? reason : null);
    }
    if (action === 'suspend') {
      await this.suspensionEffects.withdrawOffers(manager, userId);
    }
    const type = NOTIFICATION_TYPES_BY_ACTION[action];
    await this.notifications.notifyUsers(manager, [
      { userId, type, recordType: 'account', recordId: userId, params: { reason } },
    ]);
    await this.auditLog.recordAction(manager, {
      operatorId,
      action,
      targetType: 'user',
      targetId: userId,
    });
  }
}
