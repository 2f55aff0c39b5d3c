import { OTP_DAILY_LIMIT, OTP_RESEND_INTERVAL_MS } from '@holgabun/contracts/identity/auth';
import { addDuration, DAY_MS, HOUR_MS, SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { type EntityManager, type FindOptionsWhere, MoreThan } from 'typeorm';
import { acquireAdvisoryLock } from '../../platform/database/locks.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { OneTimeCodeEntity } from './one-time-code.entity.ts';

type NewCode = Pick<OneTimeCodeEntity, 'phoneHash' | 'ipHash' | 'purpose' | 'createdAt'>;

/** The caller holds the lock from `lockPhone`. */
export async function assertSendLimits(
  manager: EntityManager,
  { phoneHash, ipHash, purpose, createdAt }: NewCode,
  codesPerHourPerIp: number,
): Promise<void> {
  const countRecentCodes = (
    where: FindOptionsWhere<OneTimeCodeEntity>,
    periodMs: number,
  ): Promise<number> =>
    manager.countBy(OneTimeCodeEntity, {
      ...where,
      createdAt: MoreThan(addDuration(createdAt, -periodMs)),
    });

  if ((await countRecentCodes({ phoneHash, purpose }, DAY_MS)) >= OTP_DAILY_LIMIT) {
    throw new ApiError(
      'CODE_DAILY_LIMIT_REACHED',
      `the limit is ${OTP_DAILY_LIMIT} codes per day for a phone number and purpose`,
      { params: { limit: OTP_DAILY_LIMIT } },
    );
  }
  if ((await countRecentCodes({ phoneHash, purpose }, OTP_RESEND_INTERVAL_MS)) > 0) {
    const limit = OTP_RESEND_INTERVAL_MS / SECOND_MS;
    throw new ApiError(
      'CODE_RESEND_TOO_SOON',
      `the limit is 1 code per ${limit} seconds for a phone number and purpose`,
      { params: { limit } },
    );
  }
  await acquireAdvisoryLock(manager, `one_time_codes ${ipHash}`);
  if ((await countRecentCodes({ ipHash }, HOUR_MS)) >= codesPerHourPerIp) {
    throw new ApiError(
      'RATE_LIMITED',
      `the limit is ${codesPerHourPerIp} codes per hour for an IP address`,
    );
  }
}
