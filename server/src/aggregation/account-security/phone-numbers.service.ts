import type { VerifyRequest } from '@holgabun/contracts/identity/auth';
import type { User } from '@holgabun/contracts/identity/users';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { SessionsService } from '../../identity/sessions/sessions.service.ts';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { SmsService } from '../../messaging/sms/sms.service.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { runAfterCommit } from '../../platform/database/after-commit.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';
import { AccountConfirmationsService } from './account-confirmations.service.ts';
import { hasPersonalData } from './personal-data-queries.ts';

@Injectable()
export class PhoneNumbersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly confirmations: AccountConfirmationsService,
    private readonly notifications: NotificationsService,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly realtime: RealtimeService,
    private readonly sessions: SessionsService,
    private readonly sms: SmsService,
    private readonly users: UsersService,
  ) {}

  /** Only the new number receives a code, because its owner has usually lost the old one. */
  async changePhone(userId: string, { phone, code }: VerifyRequest): Promise<User> {
    const user = await this.users.getUser(this.dataSource.manager, userId);
    // A repeat after a lost response has a code that is already used.
    if (user.phone === phone) {
      return user;
    }
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'phone_change' }, code);
    return this.dataSource.transaction(async (manager) => {
      await this.attachPhone(manager, userId, phone);
      // The former number of a detached account has another holder.
      if (user.phone) {
        await this.sms.enqueueMessages(manager, [{ userId, type: 'former_phone_notice' }]);
      }
      return this.users.getUser(manager, userId);
    });
  }

  /**
   * Gives an account to the holder of `phone`, whose identity an operator has checked. It ends
   * every session, and the next sign-in needs only an SMS code. Call it before any other lock.
   */
  async reattachAccount(manager: EntityManager, userId: string, phone: string): Promise<void> {
    await this.attachPhone(manager, userId, phone);
    await this.users.recordActivity(manager, userId);
    await this.endSessions(manager, userId);
  }

  async endSessions(manager: EntityManager, userId: string): Promise<void> {
    await this.sessions.deleteUserSessions(manager, userId);
    runAfterCommit(manager, () => this.realtime.disconnectUser(userId));
  }

  /** The sessions of the locked `user` stay valid, so that a signed-in owner can add a new number. */
  async detachAccount(manager: EntityManager, user: UserEntity): Promise<void> {
    await this.users.setPhone(manager, user, '');
    await this.confirmations.deleteConfirmation(manager, user.id);
  }

  private async attachPhone(manager: EntityManager, userId: string, phone: string): Promise<void> {
    await lockAccountChanges(manager);
    const holder = await this.users.lockUserByPhone(manager, phone);
    const user = await this.users.lockUser(manager, userId);
    await this.confirmations.deleteConfirmation(manager, userId);
    await this.users.recordPhoneVerification(manager, userId);
    if (holder?.id === userId) {
      return;
    }
    if (holder) {
      if (
        !this.confirmations.mayHaveReassignedPhone(holder) &&
        (await hasPersonalData(manager, holder))
      ) {
        throw new FieldRuleError('phone', 'PHONE_IN_USE', 'phone belongs to an active account');
      }
      await this.detachAccount(manager, holder);
    }
    await this.users.setPhone(manager, user, phone);
    await this.notifications.notifyUsers(manager, [
      { userId, type: 'phone_changed', recordType: 'account', recordId: userId },
    ]);
  }
}
