import type { ConfirmAccountRequest } from '@holgabun/contracts/identity/account-security';
import type { SignInResult, VerifyRequest } from '@holgabun/contracts/identity/auth';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { AuthService } from '../../identity/auth/auth.service.ts';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { AccountConfirmationsService } from './account-confirmations.service.ts';
import { PhoneNumbersService } from './phone-numbers.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly auth: AuthService,
    private readonly blocks: BlocksService,
    private readonly confirmations: AccountConfirmationsService,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly phoneNumbers: PhoneNumbersService,
    private readonly users: UsersService,
  ) {}

  async signInWithCode({ phone, code }: VerifyRequest): Promise<SignInResult> {
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'sign_in' }, code);
    await this.confirmations.assertNoConfirmationRequired(phone, 'sign_in');
    return this.signInWithPhone(phone);
  }

  async signInWithAnswer(request: ConfirmAccountRequest): Promise<SignInResult> {
    const userId = await this.confirmations.verifyAnswer(request, 'sign_in');
    return this.dataSource.transaction(async (manager) => {
      await this.users.lockUser(manager, userId);
      return this.startSession(manager, userId);
    });
  }

  async startNewAccount(confirmationToken: string): Promise<SignInResult> {
    const phone = await this.dataSource.transaction(async (manager) => {
      const { user } = await this.confirmations.lockConfirmation(
        manager,
        confirmationToken,
        'sign_in',
      );
      await this.phoneNumbers.detachAccount(manager, user);
      return user.phone;
    });
    return this.signInWithPhone(phone);
  }

  /** Starts a session without any check, and creates the number's account the first time. */
  signInWithPhone(verifiedPhone: string): Promise<SignInResult> {
    return this.dataSource.transaction(async (manager) => {
      const user = await this.lockOrCreateUser(manager, verifiedPhone);
      // The number can have a new holder, whose data the earlier sessions must not read.
      if (this.confirmations.mayHaveReassignedPhone(user)) {
        await this.phoneNumbers.endSessions(manager, user.id);
      }
      return this.startSession(manager, user.id);
    });
  }

  /** The lock makes a concurrent deletion request wait, and then end the caller's new session. */
  private async lockOrCreateUser(manager: EntityManager, phone: string): Promise<UserEntity> {
    const existingUser = await this.users.lockUserByPhone(manager, phone);
    if (existingUser) {
      return existingUser;
    }
    const formerUsers = await this.users.listFormerUsers(manager, phone);
    const user = await this.users.createUser(manager, phone, formerUsers);
    const formerUserIds = formerUsers.map(({ id }) => id);
    await this.blocks.copyBlocks(manager, formerUserIds, user.id);
    return user;
  }

  private async startSession(manager: EntityManager, userId: string): Promise<SignInResult> {
    const session = await this.auth.startSession(manager, userId);
    return { ...session, addresses: await this.addresses.listAllAddresses(manager, userId) };
  }
}
