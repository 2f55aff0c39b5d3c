import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

const DETACHED_ACCOUNT_RETENTION_MS = 365 * DAY_MS;

/** Requests deletion of unused accounts without a number, whose owners cannot request it. */
@Injectable()
export class DetachedAccountsJob implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly accountDeletion: AccountDeletionService,
    private readonly jobs: JobsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_detached_accounts',
      frequency: 'hourly',
      run: () => this.requestDueDeletions(),
    });
  }

  private async requestDueDeletions(): Promise<void> {
    const retentionStart = addDuration(this.clock.now(), -DETACHED_ACCOUNT_RETENTION_MS);
    for (const id of await this.users.listDetachedUserIds(retentionStart)) {
      await this.accountDeletion.requestDeletion(id, 'detached');
    }
  }
}
