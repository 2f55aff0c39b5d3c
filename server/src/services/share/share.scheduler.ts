import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { RESERVATION_GRACE_PERIOD_MS } from '@holgabun/contracts/share/share-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  IsNull,
  LessThanOrEqual,
} from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { processInBatches } from '../../platform/database/batches.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';

@Injectable()
export class ShareScheduler implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly shareStatus: ShareStatusService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'expire_share_posts',
      frequency: 'minutely',
      run: () => this.expireSharePosts(),
    });
    this.jobs.registerScheduledJob({
      name: 'complete_unconfirmed_pickups',
      frequency: 'minutely',
      run: () => this.completeUnconfirmedPickups(),
    });
  }

  private expireSharePosts(): Promise<void> {
    const now = this.clock.now();
    const gracePeriodStart = addDuration(now, -RESERVATION_GRACE_PERIOD_MS);
    return this.processPosts(
      [
        { status: 'open', availableUntil: LessThanOrEqual(now) },
        {
          status: 'reserved',
          completesAt: IsNull(),
          availableUntil: LessThanOrEqual(gracePeriodStart),
        },
      ],
      (manager, posts) => this.shareStatus.expirePosts(manager, posts),
    );
  }

  private completeUnconfirmedPickups(): Promise<void> {
    return this.processPosts(
      [{ status: 'reserved', completesAt: LessThanOrEqual(this.clock.now()) }],
      (manager, posts) => this.shareStatus.completePickups(manager, posts, SYSTEM_ACTOR),
    );
  }

  private processPosts(
    where: FindOptionsWhere<SharePostEntity>[],
    processBatch: (manager: EntityManager, posts: SharePostEntity[]) => Promise<void>,
  ): Promise<void> {
    return processInBatches(this.dataSource, async (manager, batchSize) => {
      const posts = await manager.find(SharePostEntity, {
        where,
        take: batchSize,
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      });
      if (posts.length > 0) {
        await processBatch(manager, posts);
      }
      return posts.length;
    });
  }
}
