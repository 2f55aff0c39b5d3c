import { addDuration } from '@holgabun/contracts/common/seoul-time';
import {
  ACCOUNT_IDLE_DURATION_MS,
  type ConfirmAccountRequest,
  CONFIRMATION_LIFETIME_MS,
  CONFIRMATION_MAX_FAILED_ATTEMPTS,
  PHONE_REASSIGNMENT_DELAY_MS,
} from '@holgabun/contracts/identity/account-security';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, MoreThan } from 'typeorm';
import type { UserEntity } from '../../identity/users/user.entity.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { generateToken, hashToken } from '../../platform/crypto/tokens.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import {
  AccountConfirmationEntity,
  type ConfirmationPurpose,
} from './account-confirmation.entity.ts';
import { isCorrectAnswer } from './confirmation-answers.ts';
import { hasPersonalData, listRoadAddresses } from './personal-data-queries.ts';

interface LockedConfirmation {
  user: UserEntity;
  failedAttemptCount: number;
}

function createAnswerError(failedAttemptCount: number): ApiError {
  const remainingAttemptCount = CONFIRMATION_MAX_FAILED_ATTEMPTS - failedAttemptCount;
  if (remainingAttemptCount <= 0) {
    return new ApiError(
      'CONFIRMATION_LOCKED',
      `the limit is ${CONFIRMATION_MAX_FAILED_ATTEMPTS} incorrect answers for an account`,
    );
  }
  const code = 'CONFIRMATION_INCORRECT';
  const message = `answer is incorrect; ${remainingAttemptCount} attempts remain`;
  return new ApiError(code, message, {
    params: { remainingAttemptCount },
    fieldErrors: { answer: { code, message } },
  });
}

/** Carriers reassign phone numbers, so an SMS code alone does not always prove who owns an account. */
@Injectable()
export class AccountConfirmationsService implements PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  /** Activity alone does not prove who holds a number, because a session outlives the number. */
  mayHaveReassignedPhone(user: UserEntity): boolean {
    const now = this.clock.now();
    return (
      user.lastActiveAt <= addDuration(now, -ACCOUNT_IDLE_DURATION_MS) ||
      user.phoneVerifiedAt <= addDuration(now, -PHONE_REASSIGNMENT_DELAY_MS)
    );
  }

  /** Call it after the SMS code is verified and outside a transaction, because it commits a token. */
  async assertNoConfirmationRequired(phone: string, purpose: ConfirmationPurpose): Promise<void> {
    const confirmationToken = generateToken();
    const confirmation = await this.dataSource.transaction(async (manager) => {
      const user = await this.users.lockUserByPhone(manager, phone);
      if (!user) {
        return null;
      }
      const previous = await manager.findOneBy(AccountConfirmationEntity, { userId: user.id });
      const isRequired =
        previous !== null ||
        (this.mayHaveReassignedPhone(user) && (await hasPersonalData(manager, user)));
      if (!isRequired) {
        return null;
      }
      return manager.save(AccountConfirmationEntity, {
        userId: user.id,
        tokenHash: hashToken(confirmationToken),
        purpose,
        failedAttemptCount: previous?.failedAttemptCount ?? 0,
        expiresAt: addDuration(this.clock.now(), CONFIRMATION_LIFETIME_MS),
      });
    });
    if (confirmation) {
      const remainingAttemptCount =
        CONFIRMATION_MAX_FAILED_ATTEMPTS - confirmation.failedAttemptCount;
      throw new ApiError(
        'ACCOUNT_CONFIRMATION_REQUIRED',
        'phone may have a new holder; send confirmationToken with the display name or the road of a saved address',
        { params: { confirmationToken, remainingAttemptCount } },
      );
    }
  }

  /** Returns the user's id, or throws. Call it outside a transaction, because it commits a failed attempt. */
  async verifyAnswer(
    { confirmationToken, answer }: ConfirmAccountRequest,
    purpose: ConfirmationPurpose,
  ): Promise<string> {
    const result = await this.dataSource.transaction(async (manager) => {
      const { user, failedAttemptCount } = await this.lockConfirmation(
        manager,
        confirmationToken,
        purpose,
      );
      if (failedAttemptCount >= CONFIRMATION_MAX_FAILED_ATTEMPTS) {
        return createAnswerError(failedAttemptCount);
      }
      const roadAddresses = await listRoadAddresses(manager, user.id);
      if (!isCorrectAnswer(answer, user.displayName, roadAddresses)) {
        await manager.update(AccountConfirmationEntity, user.id, {
          failedAttemptCount: failedAttemptCount + 1,
        });
        return createAnswerError(failedAttemptCount + 1);
      }
      await this.deleteConfirmation(manager, user.id);
      return user.id;
    });
    if (result instanceof ApiError) {
      throw result;
    }
    return result;
  }

  /** Locks the user of a valid token. That lock guards every write of their confirmation. */
  async lockConfirmation(
    manager: EntityManager,
    confirmationToken: string,
    purpose: ConfirmationPurpose,
  ): Promise<LockedConfirmation> {
    const { userId } = await this.getConfirmation(manager, confirmationToken, purpose);
    const user = await this.users.lockUser(manager, userId);
    // Read again, because a concurrent request may have committed while this one waited.
    const { failedAttemptCount } = await this.getConfirmation(manager, confirmationToken, purpose);
    return { user, failedAttemptCount };
  }

  async deleteConfirmation(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(AccountConfirmationEntity, { userId });
  }

  closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteConfirmation(manager, userId);
  }

  purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteConfirmation(manager, userId);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const confirmations = await manager.findBy(AccountConfirmationEntity, { userId });
    return {
      accountConfirmations: confirmations.map(({ purpose, failedAttemptCount }) => ({
        purpose,
        failedAttemptCount,
      })),
    };
  }

  private async getConfirmation(
    manager: EntityManager,
    confirmationToken: string,
    purpose: ConfirmationPurpose,
  ): Promise<AccountConfirmationEntity> {
    const confirmation = await manager.findOneBy(AccountConfirmationEntity, {
      tokenHash: hashToken(confirmationToken),
      purpose,
      expiresAt: MoreThan(this.clock.now()),
    });
    if (!confirmation) {
      throw new ApiError('CONFIRMATION_EXPIRED', 'confirmationToken is expired or already used');
    }
    return confirmation;
  }
}
