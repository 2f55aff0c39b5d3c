import { isDeepStrictEqual } from 'node:util';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import {
  PAYOUT_ACCOUNT_CHANGE_DELAY_MS,
  type SaveBankAccountRequest,
} from '@holgabun/contracts/identity/account-security';
import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import type { User } from '@holgabun/contracts/identity/users';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';

@Injectable()
export class PayoutAccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly users: UsersService,
  ) {}

  async sendCode(userId: string, ip: string): Promise<CodeDelivery> {
    const { phone, language } = await this.getCodeRecipient(userId);
    return this.oneTimeCodes.sendCode({ phone, purpose: 'payout_account' }, ip, language);
  }

  async saveAccount(
    userId: string,
    { code, ...bankAccount }: SaveBankAccountRequest,
  ): Promise<User> {
    const savedAccounts = await this.users.findUnmaskedBankAccounts(this.dataSource.manager, [
      userId,
    ]);
    // A repeat after a lost response has a code that is already used.
    if (isDeepStrictEqual(savedAccounts.get(userId), bankAccount)) {
      return this.users.getUser(this.dataSource.manager, userId);
    }
    if (code) {
      const { phone } = await this.getCodeRecipient(userId);
      await this.oneTimeCodes.verifyCode({ phone, purpose: 'payout_account' }, code);
    }
    return this.dataSource.transaction(async (manager) => {
      const { hasSavedBankAccount } = await this.users.lockUser(manager, userId);
      if (hasSavedBankAccount && !code) {
        throw new ApiError('CODE_REQUIRED', 'code is required to change the payout account');
      }
      await this.users.saveBankAccount(manager, userId, bankAccount);
      if (hasSavedBankAccount) {
        await this.notifications.notifyUsers(manager, [
          { userId, type: 'payout_account_changed', recordType: 'account', recordId: userId },
        ]);
      }
      return this.users.getUser(manager, userId);
    });
  }

  /** Throws unless the user has had their number for `PAYOUT_ACCOUNT_CHANGE_DELAY_MS`. */
  private async getCodeRecipient(userId: string): Promise<UserEntity> {
    const user = await this.users.getUserEntity(this.dataSource.manager, userId);
    if (!user.phone) {
      throw new ApiError('PHONE_REQUIRED', 'the account has no phone number to receive a code');
    }
    const availableAt =
      user.phoneChangedAt && addDuration(user.phoneChangedAt, PAYOUT_ACCOUNT_CHANGE_DELAY_MS);
    if (availableAt && this.clock.now() < availableAt) {
      const params = { availableAt: availableAt.toISOString() };
      throw new ApiError(
        'PHONE_RECENTLY_CHANGED',
        `the phone number changed, so the payout account is locked until ${params.availableAt}`,
        { params },
      );
    }
    return user;
  }
}
