import { idSchema } from '@holgabun/contracts/common/fields';
import { FEED_RADII_KM } from '@holgabun/contracts/share/share-rules';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Any, Between, DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { z } from 'zod';
import { DictionaryCache } from '../../../catalog/dictionary/dictionary-cache.service.ts';
import { BlocksService } from '../../../messaging/blocks/blocks.service.ts';
import { NotificationsService } from '../../../messaging/notifications/notifications.service.ts';
import { Clock } from '../../../platform/clock.ts';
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
import { KeywordAlertEntity } from './keyword-alert.entity.ts';

const MAX_RADIUS_METERS = Math.max(...FEED_RADII_KM) * METERS_PER_KILOMETER;

const SEND_KEYWORD_ALERTS_JOB: QueuedJob<{ postIds: string[] }> = {
  name: 'send_keyword_alerts',
  payloadSchema: z.object({ postIds: z.array(idSchema) }),
};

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
    const { search } = this.dictionaryCache.getDictionary();
    await this.dataSource.transaction(async (manager) => {
      const now = this.clock.now();
      const post = await manager.findOne(SharePostEntity, {
        where: { id: postId, alertsSentAt: IsNull() },
        lock: { mode: 'for_no_key_update' },
      });
      if (
        !post ||
        getCurrentPostStatus(post, now) !== 'open' ||
        (await this.visibility.isUserSuspended(manager, post.userId))
      ) {
        return;
      }
      const alerts = await this.findMatchingAlerts(manager, post, (name) =>
        search.listSynonyms(name),
      );
      const userIds = [...new Set(alerts.map((alert) => alert.userId))];
      await this.notifications.notifyUsers(
        manager,
        userIds.map((userId) => buildPostNotification('share_keyword_matched', userId, post)),
      );
      await manager.update(SharePostEntity, postId, { alertsSentAt: now });
    });
  }

  /** The indexes select candidates by name and latitude, and the exact rules then filter them. */
  private async findMatchingAlerts(
    manager: EntityManager,
    post: SharePostEntity,
    listSynonyms: SynonymLookup,
  ): Promise<KeywordAlertEntity[]> {
    const candidateNames = listCandidateNames(post.title, listSynonyms);
    const hiddenUserIds = await this.blocks.findHiddenUserIds(manager, post.userId);
    const filter = {
      cellId: Between(...getCellIdRange(post.cellId, MAX_RADIUS_METERS)),
      userId: Not(Any([post.userId, ...hiddenUserIds])),
    };
    const candidates = await manager.findBy(KeywordAlertEntity, [
      { ...filter, firstWord: Any(candidateNames) },
      { ...filter, normalizedKeyword: Any(candidateNames) },
    ]);
    return candidates.filter(({ cellId, radiusKm, keyword }) => {
      const distanceMeters = getCellDistanceMeters(getSnappedPoint(cellId), post.cellId);
      return (
        distanceMeters <= radiusKm * METERS_PER_KILOMETER &&
        matchesKeyword(post.title, keyword, listSynonyms)
      );
    });
  }
}
