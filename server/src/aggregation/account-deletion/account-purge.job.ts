import {
  type DeletionStatus,
  PURGE_DELAY_MS,
} from '@holgabun/contracts/aggregation/account-deletion';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, In, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { DeletionRequestEntity } from './deletion-request.entity.ts';
import { PERSONAL_DATA_PROVIDERS } from './personal-data-providers.ts';

const UNPURGED_STATUSES: DeletionStatus[] = ['pending', 'failed'];

@Injectable()
export class AccountPurgeJob implements OnModuleInit {
  private readonly logger = new Logger(AccountPurgeJob.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly accountDeletion: AccountDeletionService,
    private readonly jobs: JobsService,
    @Inject(PERSONAL_DATA_PROVIDERS) private readonly providers: PersonalDataProvider[],
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'purge_deleted_accounts',
      frequency: 'hourly',
      run: () => this.purgeDueAccounts(),
    });
  }

  /** Each account has its own transaction, so that one failure does not block the others. */
  private async purgeDueAccounts(): Promise<void> {
    const requests = await this.dataSource.manager.find(DeletionRequestEntity, {
      where: {
        status: In(UNPURGED_STATUSES),
        createdAt: LessThanOrEqual(addDuration(this.clock.now(), -PURGE_DELAY_MS)),
      },
      order: { createdAt: 'ASC' },
    });
    for (const { id } of requests) {
      try {
        await this.dataSource.transaction((manager) => this.purgeAccount(manager, id));
      } catch (error) {
        this.logger.warn(`purge of user ${id} failed: ${String(error)}`);
        await this.dataSource.manager.update(
          DeletionRequestEntity,
          { id, status: 'pending' },
          { status: 'failed' },
        );
      }
    }
  }

  private async purgeAccount(manager: EntityManager, userId: string): Promise<void> {
    await lockAccountChanges(manager);
    const request = await manager.findOne(DeletionRequestEntity, {
      where: { id: userId, status: In(UNPURGED_STATUSES) },
      lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
    });
    if (!request) {
      return;
    }
    // A carry-out that was under way at the request, and was never completed, is refunded now.
    await this.accountDeletion.closeOpenRecords(manager, userId);
    for (const provider of this.providers) {
      await provider.purgeRecords(manager, userId);
    }
    await manager.update(DeletionRequestEntity, userId, {
      status: 'purged',
      purgedAt: this.clock.now(),
    });
  }
}
