import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { type DeclineReason, type SharePostStatus } from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { ChatThreadsService } from '../../messaging/chat/chat-threads.service.ts';
import { Clock } from '../../platform/clock.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
  type StatusUpdate,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { PICKUP_REQUEST_LIFECYCLE, PickupRequestEntity } from './pickup-request.entity.ts';
import { findPassedDeadline, getCurrentPostStatus } from './share-deadlines.ts';
import { buildPostNotification, buildRequestNotification } from './share-notifications.ts';
import { SHARE_POST_LIFECYCLE, SharePostEntity } from './share-post.entity.ts';

type StoredDeclineReason = Exclude<DeclineReason, 'post_reopened'>;

const DECLINE_NOTIFICATION_TYPES: Record<StoredDeclineReason, NotificationType> = {
  other_accepted: 'pickup_declined',
  withdrawn: 'pickup_withdrawn',
  released: 'pickup_released',
  no_show: 'pickup_no_show',
  post_expired: 'pickup_request_expired',
  post_deleted: 'share_post_deleted',
  reservation_expired: 'pickup_reservation_expired',
  closed: 'pickup_request_closed',
};

function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** The status changes that routes and jobs share. The caller holds the lock of each post. */
@Injectable()
export class ShareStatusService {
  constructor(
    private readonly chatThreads: ChatThreadsService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Locks the posts and applies passed deadlines, so that the caller reads the current statuses. */
  async lockPosts(
    manager: EntityManager,
    where: FindOptionsWhere<SharePostEntity>,
  ): Promise<SharePostEntity[]> {
    const posts = await manager.find(SharePostEntity, {
      where,
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    for (const post of posts) {
      const status = getCurrentPostStatus(post, this.clock.now());
      if (status !== post.status && status === 'expired') {
        await this.expirePosts(manager, [post]);
      } else if (status !== post.status && status === 'picked_up') {
        await this.completePickups(manager, [post], SYSTEM_ACTOR);
      }
    }
    return posts;
  }

  async lockPost(manager: EntityManager, id: string): Promise<SharePostEntity> {
    const [post] = await this.lockPosts(manager, { id });
    if (!post) {
      throw new NotFoundError('share post', id);
    }
    return post;
  }

  /** Locks the request's post. Throws unless `userId` is the picker or the post's owner. */
  async lockRequest(
    manager: EntityManager,
    userId: string,
    id: string,
  ): Promise<PickupRequestEntity> {
    const request = await manager.findOneBy(PickupRequestEntity, { id });
    const post = request && (await this.lockPost(manager, request.postId));
    if (!post || ![request.pickerId, post.userId].includes(userId)) {
      throw new NotFoundError('pickup request', id);
    }
    // The request may have changed while this transaction waited for the lock.
    return { ...(await manager.findOneByOrFail(PickupRequestEntity, { id })), post };
  }

  /** Returns the pending and accepted requests for `posts`. */
  findActiveRequests(
    manager: EntityManager,
    posts: SharePostEntity[],
  ): Promise<PickupRequestEntity[]> {
    return manager.find(PickupRequestEntity, {
      where: { postId: Any(getIds(posts)), status: Any(['pending', 'accepted']) },
      relations: { post: true },
    });
  }

  async changePostStatus(
    manager: EntityManager,
    posts: SharePostEntity[],
    change: NewStatusChange<SharePostStatus>,
  ): Promise<void> {
    const pickupFields = change.status === 'picked_up' ? { pickedUpAt: this.clock.now() } : {};
    await this.statusHistory.changeStatus(manager, SHARE_POST_LIFECYCLE, posts, {
      ...change,
      fields: { ...pickupFields, completesAt: null },
      getOccurredAt: (post) => this.getChangeInstant(post, change.actor),
    });
    const ownerIds = posts.map((post) => post.userId);
    this.realtime.publishChange(manager, ownerIds, { recordType: 'share_post', recordId: null });
  }

  async changeRequestStatus(
    manager: EntityManager,
    requests: PickupRequestEntity[],
    update: StatusUpdate<PickupRequestEntity>,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, PICKUP_REQUEST_LIFECYCLE, requests, {
      ...update,
      getOccurredAt: ({ post }) => this.getChangeInstant(post, update.actor),
    });
    const userIds = requests.flatMap((request) => [request.pickerId, request.post.userId]);
    this.realtime.publishChange(manager, userIds, { recordType: 'pickup_request', recordId: null });
    this.realtime.publishChange(manager, userIds, { recordType: 'share_post', recordId: null });
  }

  /** Notifies each picker, or the owner when the picker is the actor. */
  async declineRequests(
    manager: EntityManager,
    requests: PickupRequestEntity[],
    declineReason: StoredDeclineReason,
    actor: Actor,
  ): Promise<void> {
    await this.changeRequestStatus(manager, requests, {
      status: 'declined',
      actor,
      fields: { declineReason },
    });
    const type = DECLINE_NOTIFICATION_TYPES[declineReason];
    const notifications = requests.map((request) =>
      request.pickerId === actor.id
        ? buildPostNotification(type, request.post.userId, request.post)
        : buildRequestNotification(type, request.pickerId, request),
    );
    await this.notifications.notifyUsers(manager, notifications);
  }

  async expirePosts(manager: EntityManager, posts: SharePostEntity[]): Promise<void> {
    const requests = await this.findActiveRequests(manager, posts);
    const pendingRequests = requests.filter((request) => request.status === 'pending');
    const acceptedRequests = requests.filter((request) => request.status === 'accepted');
    await this.changePostStatus(manager, posts, { status: 'expired', actor: SYSTEM_ACTOR });
    await this.declineRequests(manager, pendingRequests, 'post_expired', SYSTEM_ACTOR);
    await this.declineRequests(manager, acceptedRequests, 'reservation_expired', SYSTEM_ACTOR);
    await this.notifications.notifyUsers(
      manager,
      posts.map((post) => buildPostNotification('share_post_expired', post.userId, post)),
    );
  }

  async completePickups(
    manager: EntityManager,
    posts: SharePostEntity[],
    actor: Actor,
  ): Promise<void> {
    const requests = await this.findActiveRequests(manager, posts);
    await this.changePostStatus(manager, posts, { status: 'picked_up', actor });
    await this.changeRequestStatus(manager, requests, { status: 'done', actor });
    const notifications = requests.flatMap((request) => [
      buildRequestNotification('pickup_completed', request.pickerId, request),
      buildRequestNotification('pickup_completed', request.post.userId, request),
    ]);
    await this.notifications.notifyUsers(
      manager,
      notifications.filter((notification) => notification.userId !== actor.id),
    );
  }

  /** Ends the requests for `posts` and detaches their photos. */
  async deletePosts(
    manager: EntityManager,
    posts: SharePostEntity[],
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    if (posts.length === 0) {
      return;
    }
    const postIds = getIds(posts);
    const activeRequests = await this.findActiveRequests(manager, posts);
    await this.changePostStatus(manager, posts, { status: 'deleted', actor, reason });
    await this.declineRequests(manager, activeRequests, 'post_deleted', actor);
    await this.chatThreads.removeCoverPhotos(manager, postIds);
    await manager.update(SharePostEntity, { id: Any(postIds) }, { photoIds: [] });
    await this.photos.detachPhotos(manager, postIds);
  }

  /** A change by the system is dated at the post's deadline, not at the time that a job ran. */
  private getChangeInstant(post: SharePostEntity, actor: Actor): Date {
    const now = this.clock.now();
    return actor.type === 'system' ? (findPassedDeadline(post, now) ?? now) : now;
  }
}
