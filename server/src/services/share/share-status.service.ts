import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { type DeclineReason, type SharePostStatus } from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { ChatThreadsService } from '../../messaging/chat/chat-threads.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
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

  /** Locks the post and applies a passed deadline, so that the caller reads the current status. */
  async lockPost(manager: EntityManager, id: string): Promise<SharePostEntity> {
    const post = await lockRecord(manager, SharePostEntity, { id }, 'share post');
    const status = getCurrentPostStatus(post, this.clock.now());
    if (status !== post.status && status === 'expired') {
      await this.expirePosts(manager, [post]);
    } else if (status !== post.status && status === 'picked_up') {
      await this.completePickups(manager, [post], SYSTEM_ACTOR);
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

  /** Ends the post's requests and detaches its photos. */
  async deletePost(
    manager: EntityManager,
    post: SharePostEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const activeRequests = await this.findActiveRequests(manager, [post]);
    await this.changePostStatus(manager, [post], { status: 'deleted', actor, reason });
    await this.declineRequests(manager, activeRequests, 'post_deleted', actor);
    await this.chatThreads.updateSubject(manager, post.id, { coverPhotoId: null });
    await manager.update(SharePostEntity, post.id, { photoIds: [] });
    await this.photos.detachPhotos(manager, [post.id]);
  }

  /** A change by the system is dated at the post's deadline, not at the time that a job ran. */
  private getChangeInstant(post: SharePostEntity, actor: Actor): Date {
    const now = this.clock.now();
    return actor.type === 'system' ? (findPassedDeadline(post, now) ?? now) : now;
  }
}
