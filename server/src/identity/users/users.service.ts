import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { ACCOUNT_IDLE_DURATION_MS } from '@holgabun/contracts/identity/account-security';
import { randomUUID } from 'node:crypto';
import {
  type BankAccount,
  bankAccountSchema,
  maskBankAccount,
} from '@holgabun/contracts/identity/bank-account';
import { maskTaxId } from '@holgabun/contracts/identity/tax-id';
import {
  type OnboardingRequest,
  CONSENT_NAMES,
  TERMS_VERSION,
  type UpdateUserRequest,
  type User,
  type UserRole,
} from '@holgabun/contracts/identity/users';
import { Injectable } from '@nestjs/common';
import {
  Any,
  DataSource,
  type EntityManager,
  IsNull,
  LessThanOrEqual,
  MoreThan,
  Not,
} from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import { acquireAdvisoryLock, lockRecord } from '../../platform/database/locks.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { UserEntity } from './user.entity.ts';

// The number can have a new holder, who must not read the reason that the former one was given.
const INHERITED_SUSPENSION_REASON =
  '이 번호의 이전 계정이 정지됐어요. An earlier account with this number was suspended.';

export type Contact = Pick<UserEntity, 'displayName' | 'phone'>;

function findPendingTermsVersion(user: UserEntity): string | null {
  const isCurrent = [user.acceptedTermsVersion, user.acknowledgedTermsVersion].includes(
    TERMS_VERSION,
  );
  return user.acceptedTermsVersion === null || isCurrent ? null : TERMS_VERSION;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
  ) {}

  /**
   * Lists the accounts whose restrictions pass to a new one with `phone`: those that are deleted
   * but not purged, and those that were detached from it and are not idle.
   */
  listFormerUsers(manager: EntityManager, phone: string): Promise<UserEntity[]> {
    const lastActiveAt = MoreThan(addDuration(this.clock.now(), -ACCOUNT_IDLE_DURATION_MS));
    return manager.findBy(UserEntity, [
      { phone, deletionRequestedAt: Not(IsNull()) },
      { phone: '', formerPhone: phone, lastActiveAt },
    ]);
  }

  /** The caller holds the lock of `lockUserByPhone`. */
  async createUser(
    manager: EntityManager,
    phone: string,
    formerUsers: UserEntity[],
  ): Promise<UserEntity> {
    const id = randomUUID();
    const now = this.clock.now();
    const suspendedAt = formerUsers.find((user) => user.suspendedAt)?.suspendedAt;
    await manager.insert(UserEntity, {
      id,
      phone,
      role: 'resident',
      displayName: '',
      suspendedAt,
      suspensionReason: suspendedAt && INHERITED_SUSPENSION_REASON,
      phoneVerifiedAt: now,
      lastActiveAt: now,
      createdAt: now,
    });
    return manager.findOneByOrFail(UserEntity, { id });
  }

  /** Also locks a number without an account, so that only one transaction can give it one. */
  async lockUserByPhone(manager: EntityManager, phone: string): Promise<UserEntity | null> {
    await acquireAdvisoryLock(manager, `user_phone ${phone}`);
    return manager.findOne(UserEntity, {
      where: { phone, deletionRequestedAt: IsNull() },
      lock: { mode: 'for_no_key_update' },
    });
  }

  /** Locks a user for an update. Throws a 404 for one who requested deletion. */
  lockUser(manager: EntityManager, id: string): Promise<UserEntity> {
    return lockRecord(manager, UserEntity, { id, deletionRequestedAt: IsNull() }, 'user');
  }

  async getUser(manager: EntityManager, userId: string): Promise<User> {
    return this.toUser(await this.getUserEntity(manager, userId));
  }

  /** Returns the stored row, with the fields that no response shows. */
  async getUserEntity(manager: EntityManager, id: string): Promise<UserEntity> {
    const user = await manager.findOneBy(UserEntity, { id });
    if (!user) {
      throw new NotFoundError('user', id);
    }
    return user;
  }

  /** Lists the users who have had neither a phone number nor any activity since `instant`. */
  async listDetachedUserIds(instant: Date): Promise<string[]> {
    const users = await this.dataSource.manager.findBy(UserEntity, {
      phone: '',
      deletionRequestedAt: IsNull(),
      lastActiveAt: LessThanOrEqual(instant),
      phoneChangedAt: LessThanOrEqual(instant),
    });
    return users.map((user) => user.id);
  }

  async findUserIdByPhone(manager: EntityManager, phone: string): Promise<string | null> {
    const user = await manager.findOneBy(UserEntity, { phone, deletionRequestedAt: IsNull() });
    return user?.id ?? null;
  }

  /** A user who requested deletion is left out. */
  async findContacts(manager: EntityManager, userIds: string[]): Promise<Map<string, Contact>> {
    const users = await manager.find(UserEntity, {
      select: { id: true, displayName: true, phone: true },
      where: { id: Any(userIds), deletionRequestedAt: IsNull() },
    });
    return new Map(users.map(({ id, displayName, phone }) => [id, { displayName, phone }]));
  }

  /** A user who requested deletion is left out, and the app shows them as 탈퇴한 사용자. */
  async findDisplayNames(manager: EntityManager, userIds: string[]): Promise<Map<string, string>> {
    const contacts = await this.findContacts(manager, userIds);
    return new Map(Array.from(contacts, ([id, contact]) => [id, contact.displayName]));
  }

  /** Unlike `findContacts`, it includes a user who requested deletion. */
  async findPhones(manager: EntityManager, userIds: string[]): Promise<Map<string, string>> {
    const users = await manager.find(UserEntity, {
      select: { id: true, phone: true },
      where: { id: Any(userIds) },
    });
    return new Map(users.map(({ id, phone }) => [id, phone]));
  }

  async filterSuspendedUserIds(manager: EntityManager, userIds: string[]): Promise<string[]> {
    const users = await manager.find(UserEntity, {
      select: { id: true },
      where: { id: Any(userIds), suspendedAt: Not(IsNull()) },
    });
    return users.map((user) => user.id);
  }

  async findUnmaskedTaxId(manager: EntityManager, userId: string): Promise<string | null> {
    const { encryptedTaxId } = await manager.findOneByOrFail(UserEntity, { id: userId });
    return this.encryption.decryptText(encryptedTaxId);
  }

  /** A user without a bank account is left out. */
  async findUnmaskedBankAccounts(
    manager: EntityManager,
    userIds: string[],
  ): Promise<Map<string, BankAccount | null>> {
    const users = await manager.findBy(UserEntity, {
      id: Any(userIds),
      encryptedBankAccount: Not(IsNull()),
    });
    return new Map(users.map((user) => [user.id, this.decryptBankAccount(user)]));
  }

  completeOnboarding(
    userId: string,
    { displayName, role, ...consents }: OnboardingRequest,
  ): Promise<User> {
    return this.applyChanges(userId, {
      displayName,
      role,
      consents: CONSENT_NAMES.filter((name) => consents[name]),
      acceptedTermsVersion: TERMS_VERSION,
      acceptedTermsAt: this.clock.now(),
    });
  }

  /** A repeat keeps the time of the first acknowledgement. */
  async acknowledgeTerms(userId: string, termsVersion: string): Promise<User> {
    const user = await this.getUser(this.dataSource.manager, userId);
    if (user.pendingTermsVersion !== termsVersion) {
      return user;
    }
    return this.applyChanges(userId, {
      acknowledgedTermsVersion: termsVersion,
      acknowledgedTermsAt: this.clock.now(),
    });
  }

  updateUser(userId: string, { taxId, ...fields }: UpdateUserRequest): Promise<User> {
    const encryptedTaxId = typeof taxId === 'string' ? this.encryption.encrypt(taxId) : taxId;
    return this.applyChanges(userId, { ...fields, encryptedTaxId });
  }

  async saveBankAccount(
    manager: EntityManager,
    userId: string,
    bankAccount: BankAccount,
  ): Promise<void> {
    const encryptedBankAccount = this.encryption.encrypt(JSON.stringify(bankAccount));
    await manager.update(UserEntity, userId, { encryptedBankAccount, hasSavedBankAccount: true });
  }

  deleteBankAccount(userId: string): Promise<User> {
    return this.applyChanges(userId, { encryptedBankAccount: null });
  }

  async recordActivity(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(UserEntity, userId, { lastActiveAt: this.clock.now() });
  }

  async recordPhoneVerification(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(UserEntity, userId, { phoneVerifiedAt: this.clock.now() });
  }

  async setRole(manager: EntityManager, userId: string, role: UserRole): Promise<void> {
    await manager.update(UserEntity, userId, { role });
  }

  /** A null `suspensionReason` reinstates the user. */
  async setSuspension(
    manager: EntityManager,
    userId: string,
    suspensionReason: string | null,
  ): Promise<void> {
    const suspendedAt = suspensionReason === null ? null : this.clock.now();
    await manager.update(UserEntity, userId, { suspendedAt, suspensionReason });
  }

  /** Changes the number of a locked user. An empty `phone` detaches the account from its number. */
  async setPhone(manager: EntityManager, user: UserEntity, phone: string): Promise<void> {
    await manager.update(UserEntity, user.id, {
      phone,
      formerPhone: user.phone || user.formerPhone,
      phoneChangedAt: this.clock.now(),
    });
  }

  /** An undefined field keeps its value. Only an operator's decision changes a partner's role. */
  private applyChanges(userId: string, changes: Partial<UserEntity>): Promise<User> {
    return this.dataSource.transaction(async (manager) => {
      const user = await manager.findOneOrFail(UserEntity, {
        where: { id: userId },
        lock: { mode: 'for_no_key_update' },
      });
      const role = user.role === 'partner' ? user.role : (changes.role ?? user.role);
      await manager.update(UserEntity, userId, { ...changes, role });
      return this.getUser(manager, userId);
    });
  }

  private decryptBankAccount({ encryptedBankAccount }: UserEntity): BankAccount | null {
    const json = this.encryption.decryptText(encryptedBankAccount);
    return json === null ? null : bankAccountSchema.parse(JSON.parse(json));
  }

  private toUser(user: UserEntity): User {
    const taxId = this.encryption.decryptText(user.encryptedTaxId);
    const bankAccount = this.decryptBankAccount(user);
    return {
      id: user.id,
      phone: user.phone,
      role: user.role,
      displayName: user.displayName,
      language: user.language,
      isOnboarded: user.acceptedTermsAt !== null,
      pendingTermsVersion: findPendingTermsVersion(user),
      taxId: taxId && maskTaxId(taxId),
      bankAccount: bankAccount && maskBankAccount(bankAccount),
      suspensionReason: user.suspensionReason,
      deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
      createdAt: user.createdAt.toISOString(),
    };
  }
}
