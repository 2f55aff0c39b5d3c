import { type Quota, type QuotaName, QUOTAS } from '@holgabun/contracts/common/quotas';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock.ts';
import { acquireAdvisoryLock } from '../database/locks.ts';
import { ApiError } from '../http/api-error.ts';
import { QuotaUsageEntity } from './quota-usage.entity.ts';

type OpenRecordCounter = () => Promise<number>;

async function assertBelowOpenLimit(
  quotaName: QuotaName,
  newCount: number,
  countOpenRecords?: OpenRecordCounter,
): Promise<void> {
  const { openLimit: limit }: Quota = QUOTAS[quotaName];
  if (limit === undefined) {
    return;
  }
  if (!countOpenRecords) {
    throw new Error(`quota ${quotaName} has an openLimit, so it requires countOpenRecords`);
  }
  if ((await countOpenRecords()) + newCount > limit) {
    throw new ApiError(
      'OPEN_LIMIT_REACHED',
      `the limit is ${limit} open ${quotaName} records for an account`,
      {
        params: { quotaName, limit },
      },
    );
  }
}

function assertUsageBelowLimit({ quotaName, recordCount }: QuotaUsageEntity, newCount = 1): void {
  const limit = QUOTAS[quotaName].dailyLimit;
  if (recordCount + newCount > limit) {
    throw new ApiError(
      'DAILY_LIMIT_REACHED',
      `the limit is ${limit} new ${quotaName} records per day for an account`,
      {
        params: { quotaName, limit },
      },
    );
  }
}

@Injectable()
export class QuotasService {
  constructor(private readonly clock: Clock) {}

  /**
   * Counts `newCount` records, or throws at a limit. Call it in the transaction of the insert,
   * after the user's lock and before any other. A rollback undoes the count.
   */
  async consumeQuota(
    manager: EntityManager,
    userId: string,
    quotaName: QuotaName,
    countOpenRecords?: OpenRecordCounter,
    newCount = 1,
  ): Promise<void> {
    // Serializes one user's inserts, so that concurrent requests cannot pass a count together.
    await acquireAdvisoryLock(manager, `quota ${quotaName} ${userId}`);
    await assertBelowOpenLimit(quotaName, newCount, countOpenRecords);
    const usage = await this.getTodaysUsage(manager, userId, quotaName);
    assertUsageBelowLimit(usage, newCount);
    const newUsage = { ...usage, recordCount: usage.recordCount + newCount };
    await manager.upsert(QuotaUsageEntity, newUsage, ['userId', 'quotaName']);
  }

  /** Refuses before costly work. It counts nothing, so `consumeQuota` must follow. */
  async assertBelowDailyLimit(
    manager: EntityManager,
    userId: string,
    quotaName: QuotaName,
  ): Promise<void> {
    assertUsageBelowLimit(await this.getTodaysUsage(manager, userId, quotaName));
  }

  async deleteUsages(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(QuotaUsageEntity, { userId });
  }

  private async getTodaysUsage(
    manager: EntityManager,
    userId: string,
    quotaName: QuotaName,
  ): Promise<QuotaUsageEntity> {
    const key = { userId, quotaName, date: getSeoulDate(this.clock.now()) };
    return (await manager.findOneBy(QuotaUsageEntity, key)) ?? { ...key, recordCount: 0 };
  }
}
