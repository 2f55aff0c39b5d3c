import type {
  DeletionSource,
  DeletionSummary,
} from '@holgabun/contracts/aggregation/account-deletion';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockAccountChanges } from '../../platform/database/account-changes-lock.ts';
import { runAfterCommit } from '../../platform/database/after-commit.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { UsersPersonalDataService } from '../../identity/users/users-personal-data.service.ts';
import { DeletionRequestEntity } from './deletion-request.entity.ts';
import { getOutstandingAmounts } from './outstanding-amount-queries.ts';
import { PERSONAL_DATA_PROVIDERS } from './personal-data-providers.ts';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly realtime: RealtimeService,
    private readonly usersPersonalData: UsersPersonalDataService,
    @Inject(PERSONAL_DATA_PROVIDERS) private readonly providers: PersonalDataProvider[],
  ) {}

  async summarizeEffects(manager: EntityManager, userId: string): Promise<DeletionSummary> {
    const summaries: OpenRecordSummary[] = [];
    for (const provider of this.providers) {
      summaries.push(...((await provider.summarizeOpenRecords?.(manager, userId)) ?? []));
    }
    const outstandingAmounts = await getOutstandingAmounts(manager, userId);
    return {
      openRecords: summaries
        .filter((summary) => summary.count > 0)
        .map(({ recordType, count }) => ({ recordType, count })),
      refundKrw: summaries.reduce((totalKrw, summary) => totalKrw + summary.refundKrw, 0),
      ...outstandingAmounts,
    };
  }

  /** Returns what the request cancelled. A concurrent second request changes nothing. */
  requestDeletion(userId: string, source: DeletionSource): Promise<DeletionSummary> {
    return this.dataSource.transaction(async (manager) => {
      await lockAccountChanges(manager);
      const createdAt = this.clock.now();
      const isFirstRequest = await this.usersPersonalData.markDeletionRequested(
        manager,
        userId,
        createdAt,
      );
      const summary = await this.summarizeEffects(manager, userId);
      if (isFirstRequest) {
        await manager.insert(DeletionRequestEntity, {
          id: userId,
          source,
          status: 'pending',
          createdAt,
        });
        await this.closeOpenRecords(manager, userId);
        runAfterCommit(manager, () => this.realtime.disconnectUser(userId));
      }
      return summary;
    });
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    for (const provider of this.providers) {
      await provider.closeOpenRecords?.(manager, userId);
    }
  }
}
