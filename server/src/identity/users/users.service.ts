import { randomUUID } from 'node:crypto';
import {
  type BankAccount,
  bankAccountSchema,
  maskBankAccount,
} from '@holgabun/contracts/identity/bank-account';
import { maskTaxId } from '@holgabun/contracts/identity/tax-id';
import {
  type OnboardingRequest,
  TERMS_VERSION,
  type UpdateUserRequest,
  type User,
  type UserRole,
} from '@holgabun/contracts/identity/users';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { EncryptionService } from '../../platform/crypto/encryption.service.ts';
import {
  buildColumnsSql,
  prepareStatement,
  queryRow,
  queryRows,
} from '../../platform/database/sql.ts';
import { UserEntity } from './user.entity.ts';

export type Contact = Pick<UserEntity, 'displayName' | 'phone'>;

@Injectable()
export class UsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly encryption: EncryptionService,
  ) {}

  /** The upsert locks the row, so that a concurrent deletion request also ends the new session. */
  async findOrCreateUser(manager: EntityManager, phone: string): Promise<User> {
    const user = await queryRow<UserEntity>(
      manager,
      `INSERT INTO users (id, phone, role, "displayName", "createdAt")
       VALUES ($1, $2, 'resident', '', $3)
       ON CONFLICT (phone) WHERE "deletionRequestedAt" IS NULL DO UPDATE SET phone = $2
       RETURNING *`,
      [randomUUID(), phone, this.clock.now()],
    );
    return this.toUser(user);
  }

  async getUser(manager: EntityManager, userId: string): Promise<User> {
    const statement = prepareStatement(
      `SELECT ${buildColumnsSql(manager, UserEntity)} FROM users WHERE id = $1`,
    );
    return this.toUser(await queryRow<UserEntity>(manager, statement, [userId]));
  }

  async findUserIdByPhone(manager: EntityManager, phone: string): Promise<string | null> {
    const user = await manager.findOneBy(UserEntity, { phone, deletionRequestedAt: IsNull() });
    return user?.id ?? null;
  }

  /** A user who requested deletion is left out. */
  async findContacts(manager: EntityManager, userIds: string[]): Promise<Map<string, Contact>> {
    const rows = await queryRows<Contact & { id: string }>(
      manager,
      'SELECT id, "displayName", phone FROM users WHERE id = ANY($1) AND "deletionRequestedAt" IS NULL',
      [userIds],
    );
    return new Map(rows.map(({ id, ...contact }) => [id, contact]));
  }

  /** A user who requested deletion is left out, and the app shows them as 탈퇴한 사용자. */
  async findDisplayNames(manager: EntityManager, userIds: string[]): Promise<Map<string, string>> {
    const contacts = await this.findContacts(manager, userIds);
    return new Map(Array.from(contacts, ([id, contact]) => [id, contact.displayName]));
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

  completeOnboarding(userId: string, { displayName, role }: OnboardingRequest): Promise<User> {
    return this.applyChanges(userId, {
      displayName,
      role,
      acceptedTermsVersion: TERMS_VERSION,
      acceptedTermsAt: this.clock.now(),
    });
  }

  updateUser(userId: string, { displayName, role, taxId }: UpdateUserRequest): Promise<User> {
    const encryptedTaxId = typeof taxId === 'string' ? this.encryption.encrypt(taxId) : taxId;
    return this.applyChanges(userId, { displayName, role, encryptedTaxId });
  }

  setBankAccount(userId: string, bankAccount: BankAccount | null): Promise<User> {
    const encryptedBankAccount =
      bankAccount && this.encryption.encrypt(JSON.stringify(bankAccount));
    return this.applyChanges(userId, { encryptedBankAccount });
  }

  async setRole(manager: EntityManager, userId: string, role: UserRole): Promise<void> {
    await manager.update(UserEntity, userId, { role });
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
      isOnboarded: user.acceptedTermsAt !== null,
      taxId: taxId && maskTaxId(taxId),
      bankAccount: bankAccount && maskBankAccount(bankAccount),
      deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
      createdAt: user.createdAt.toISOString(),
    };
  }
}
