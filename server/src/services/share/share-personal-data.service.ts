import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, Not } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { countActivePosts, countActiveRequests } from './active-records.ts';
import { KeywordAlertEntity } from './keyword-alerts/keyword-alert.entity.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { ReservationsService } from './reservations.service.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';

const PURGED_POST_FIELDS = {
  title: '',
  titleTerms: '',
  description: '',
  photoIds: [],
  address: null,
  neighborhood: '',
  cellId: 0,
};

@Injectable()
export class SharePersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly reservations: ReservationsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly shareStatus: ShareStatusService,
  ) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const now = this.clock.now();
    const postCount = await countActivePosts(manager, userId, now);
    const requestCount = await countActiveRequests(manager, userId, now);
    const summaries: OpenRecordSummary[] = [
      { recordType: 'share_post', count: postCount, refundKrw: 0 },
      { recordType: 'pickup_request', count: requestCount, refundKrw: 0 },
    ];
    return summaries.filter((summary) => summary.count > 0);
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const actor: Actor = { type: 'resident', id: userId };
    await manager.delete(KeywordAlertEntity, { userId });
    const posts = await this.shareStatus.lockPosts(manager, { userId, status: Not('deleted') });
    await this.shareStatus.deletePosts(manager, posts, actor);
    await this.reservations.endUserRequests(manager, userId);
  }

  /** The rows stay without their content, so that the other party's requests and chats still open. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const posts = await manager.findBy(SharePostEntity, { userId });
    const postIds = posts.map((post) => post.id);
    const receivedRequests = await manager.findBy(PickupRequestEntity, { postId: Any(postIds) });
    const requestIds = receivedRequests.map((request) => request.id);
    // These notifications hold the titles of the posts.
    await this.notifications.deleteNotifications(manager, [...postIds, ...requestIds]);
    await this.statusHistory.deleteChanges(manager, postIds);
    await manager.update(SharePostEntity, { userId }, PURGED_POST_FIELDS);
    await manager.update(PickupRequestEntity, { pickerId: userId }, { message: '' });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    return {
      sharePosts: await manager.findBy(SharePostEntity, { userId }),
      pickupRequests: await manager.findBy(PickupRequestEntity, { pickerId: userId }),
      keywordAlerts: await manager.findBy(KeywordAlertEntity, { userId }),
    };
  }
}
