import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { UserEntity } from './user.entity.ts';
import { UsersService } from './users.service.ts';

@Injectable()
export class UsersPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly quotas: QuotasService,
    private readonly users: UsersService,
  ) {}

  /**
   * Hides the profile and frees the phone number. It waits for every transaction that called
   * `lockActiveUser`. Returns false if deletion was already requested.
   */
  async markDeletionRequested(
    manager: EntityManager,
    id: string,
    deletionRequestedAt: Date,
  ): Promise<boolean> {
    const { affected } = await manager.update(
      UserEntity,
      { id, deletionRequestedAt: IsNull() },
      { deletionRequestedAt },
    );
    return affected === 1;
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(UserEntity, userId, {
      phone: '',
      formerPhone: null,
      displayName: '',
      consents: [],
      acceptedTermsVersion: null,
      acceptedTermsAt: null,
      acknowledgedTermsVersion: null,
      acknowledgedTermsAt: null,
      encryptedTaxId: null,
      encryptedBankAccount: null,
      suspensionReason: null,
    });
    await this.quotas.deleteUsages(manager, userId);
  }

  /** The tax ID and the account number stay masked, because the download is an unencrypted file. */
  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const profile = await this.users.getUser(manager, userId);
    const user = await this.users.getUserEntity(manager, userId);
    return {
      account: {
        ...profile,
        formerPhone: user.formerPhone,
        phoneVerifiedAt: user.phoneVerifiedAt,
        lastActiveAt: user.lastActiveAt,
        consents: user.consents,
        acceptedTermsVersion: user.acceptedTermsVersion,
        acceptedTermsAt: user.acceptedTermsAt,
        acknowledgedTermsVersion: user.acknowledgedTermsVersion,
        acknowledgedTermsAt: user.acknowledgedTermsAt,
      },
    };
  }
}
