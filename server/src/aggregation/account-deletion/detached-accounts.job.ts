import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import { UserEntity } from '../../identity/users/user.entity.ts';
import { Clock } from '../../platform/clock.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

const DETACHED_ACCOUNT_RETENTION_MS = 365 * DAY_MS;

/** Requests deletion of unused accounts without a number, whose owners cannot request it. */
@Injectable()
export class DetachedAccountsJob implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly accountDeletion: AccountDeletionService,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_detached_accounts',
      frequency: 'hourly',
      run: () => this.requestDueDeletions(),
    });
  }

  private async requestDueDeletions(): Promise<void> {
    const beforeRetentionPeriod = LessThanOrEqual(
      addDuration(this.clock.now(), -DETACHED_ACCOUNT_RETENTION_MS),
    );
    const users = await this.manager.findBy(UserEntity, {
      phone: '',
      deletionRequestedAt: IsNull(),
      lastActiveAt: beforeRetentionPeriod,
      phoneChangedAt: beforeRetentionPeriod,
    });
    for (const { id } of users) {
      await this.accountDeletion.requestDeletion(id, 'detached');
    }
  }
}
