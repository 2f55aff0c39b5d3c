import { idSchema } from '@holgabun/contracts/common/fields';
import { FEED_RADII_KM } from '@holgabun/contracts/share/share-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { z } from 'zod';
import { DictionaryCache } from '../../../catalog/dictionary/dictionary-cache.service.ts';
import { BlocksService } from '../../../messaging/blocks/blocks.service.ts';
import { NotificationsService } from '../../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { acquireAdvisoryLock } from '../../../platform/database/locks.ts';
import { yieldToEventLoop } from '../../../platform/event-loop.ts';
import { JobsService, type QueuedJob } from '../../../platform/queue/jobs.service.ts';
import {
  getCellDistanceMeters,
  getCellIdRange,
  getSnappedPoint,
  METERS_PER_KILOMETER,
} from '../grid.ts';
import { PostVisibilityService } from '../post-visibility.service.ts';
import { getCurrentPostStatus } from '../share-deadlines.ts';
import { buildPostNotification } from '../share-notifications.ts';
import { SharePostEntity } from '../share-post.entity.ts';
import { listCandidateNames, matchesKeyword, type SynonymLookup } from '../title-terms.ts';
import { type CandidateAlert, listAlertsByKeyword } from './keyword-alert-queries.ts';

const MAX_RADIUS_METERS = Math.max(...FEED_RADII_KM) * METERS_PER_KILOMETER;

const SEND_KEYWORD_ALERTS_JOB: QueuedJob<{ postIds: string[] }> = {
  name: 'send_keyword_alerts',
  payloadSchema: z.object({ postIds: z.array(idSchema) }),
};

function isWithinRadius(alert: CandidateAlert, cellId: number): boolean {
  const distanceMeters = getCellDistanceMeters(getSnappedPoint(alert.cellId), cellId);
  return distanceMeters <= alert.radiusKm * METERS_PER_KILOMETER;
}

/** Notifies the users whose keyword alerts match a new post. */
@Injectable()
export class AlertDeliveryService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly dictionaryCache: DictionaryCache,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly visibility: PostVisibilityService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerQueuedJob(SEND_KEYWORD_ALERTS_JOB, async ({ postIds }) => {
      for (const postId of postIds) {
        await this.sendAlerts(postId);
      }
    });
  }

  enqueueAlerts(manager: EntityManager, postIds: string[]): Promise<void> {
    return this.jobs.enqueueJob(manager, SEND_KEYWORD_ALERTS_JOB, { postIds });
  }

  /** A user gets one notification for a post, however many of their keywords match. */
  private async sendAlerts(postId: string): Promise<void> {
    const now = this.clock.now();
    const unsentPostFilter = { id: postId, alertsSentAt: IsNull() };
    const post = await this.dataSource.manager.findOneBy(SharePostEntity, unsentPostFilter);
    if (
      !post ||
      getCurrentPostStatus(post, now) !== 'open' ||
      (await this.visibility.isUserSuspended(this.dataSource.manager, post.userId))
    ) {
      return;
    }
    const userIds = await this.findRecipientIds(post);
    if (userIds.length === 0) {
      return;
    }
    await this.dataSource.transaction(async (manager) => {
      // Users' requests lock the post's row, so only the last statement here takes that lock.
      await acquireAdvisoryLock(manager, `post_alerts ${postId}`);
      if (await manager.existsBy(SharePostEntity, unsentPostFilter)) {
        await this.notifications.notifyUsers(
          manager,
          userIds.map((userId) => buildPostNotification('share_keyword_matched', userId, post)),
        );
        await manager.update(SharePostEntity, postId, { alertsSentAt: now });
      }
    });
  }

  /** The indexes select candidates by name and latitude, and the exact rules then filter them. */
  private async findRecipientIds(post: SharePostEntity): Promise<string[]> {
    const { manager } = this.dataSource;
    const { search } = this.dictionaryCache.getDictionary();
    const listSynonyms: SynonymLookup = (name) => search.listSynonyms(name);
    const candidates = await listAlertsByKeyword(manager, {
      names: listCandidateNames(post.title, listSynonyms),
      cellIdRange: getCellIdRange(post.cellId, MAX_RADIUS_METERS),
      excludedUserIds: [
        post.userId,
        ...(await this.blocks.findHiddenUserIds(manager, post.userId)),
      ],
    });

    const userIds = new Set<string>();
    for (const { keyword, alerts } of candidates) {
      await yieldToEventLoop();
      if (matchesKeyword(post.title, keyword, listSynonyms)) {
        for (const { userId } of alerts.filter((alert) => isWithinRadius(alert, post.cellId))) {
          userIds.add(userId);
        }
      }
    }
    return [...userIds];
  }
}
