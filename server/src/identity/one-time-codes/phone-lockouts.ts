import {
  OTP_LOCKOUT_DURATION_MS,
  OTP_MAX_FAILED_ATTEMPTS,
} from '@holgabun/contracts/identity/auth';
import { addDuration, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import type { EntityManager } from 'typeorm';
import type { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { PhoneLockoutEntity } from './phone-lockout.entity.ts';

function createLockedError(lockedUntil: Date, clock: Clock): ApiError {
  const retryInMinutes = Math.ceil((lockedUntil.getTime() - clock.now().getTime()) / MINUTE_MS);
  const message = `phone is locked for ${retryInMinutes} more minutes after ${OTP_MAX_FAILED_ATTEMPTS} wrong codes`;
  return new ApiError('PHONE_LOCKED', message, { params: { retryInMinutes } });
}

/** Locks the number's row, so that concurrent requests on any replica are counted one by one. */
export async function lockPhone(
  manager: EntityManager,
  phoneHash: string,
  clock: Clock,
): Promise<PhoneLockoutEntity> {
  const now = clock.now();
  await manager
    .createQueryBuilder()
    .insert()
    .into(PhoneLockoutEntity)
    .values({ phoneHash, failedAttemptCount: 0, updatedAt: now })
    .orUpdate(['updatedAt'], ['phoneHash'])
    .execute();
  const lockout = await manager.findOneByOrFail(PhoneLockoutEntity, { phoneHash });
  if (lockout.lockedUntil && lockout.lockedUntil > now) {
    throw createLockedError(lockout.lockedUntil, clock);
  }
  return lockout;
}

/** Returns the error for the response, so that the caller commits the count before it throws. */
export async function recordFailedAttempt(
  manager: EntityManager,
  lockout: PhoneLockoutEntity,
  clock: Clock,
): Promise<ApiError> {
  const { phoneHash } = lockout;
  const failedAttemptCount = lockout.failedAttemptCount + 1;
  const remainingAttemptCount = OTP_MAX_FAILED_ATTEMPTS - failedAttemptCount;
  if (remainingAttemptCount > 0) {
    await manager.update(PhoneLockoutEntity, phoneHash, { failedAttemptCount });
    return new ApiError(
      'CODE_INCORRECT',
      `code is incorrect; ${remainingAttemptCount} attempts remain`,
      { params: { remainingAttemptCount } },
    );
  }
  const lockedUntil = addDuration(clock.now(), OTP_LOCKOUT_DURATION_MS);
  await manager.update(PhoneLockoutEntity, phoneHash, { failedAttemptCount: 0, lockedUntil });
  return createLockedError(lockedUntil, clock);
}
