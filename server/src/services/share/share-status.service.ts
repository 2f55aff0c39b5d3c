import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import {
  type DeclineReason,
  PICKUP_REQUEST_STATUS_TRANSITIONS,
  type PickupRequestStatus,
  SHARE_POST_STATUS_TRANSITIONS,
  type SharePostStatus,
} from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { assertTransition } from '../../platform/status-history/transitions.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { findPassedDeadline, getCurrentPostStatus } from './share-deadlines.ts';
import { buildPostNotification, buildRequestNotification } from './share-notifications.ts';
import { SharePostEntity } from './share-post.entity.ts';

interface RequestChange {
  status: PickupRequestStatus;
  actor: Actor;
  declineReason?: DeclineReason;
}

const DECLINE_NOTIFICATION_TYPES: Record<DeclineReason, NotificationType> = {
  other_accepted: 'pickup_declined',
  withdrawn: 'pickup_withdrawn',
  released: 'pickup_released',
  no_show: 'pickup_no_show',
  post_expired: 'pickup_request_expired',
  post_deleted: 'share_post_deleted',
};

function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** The status changes that routes and jobs share. The caller holds the lock of each post. */
@Injectable()
export class ShareStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Locks the post and applies a passed deadline, so that the caller reads the current status. */
  async lockPost(manager: EntityManager, id: string): Promise<SharePostEntity> {
    const post = await lockRecord(manager, SharePostEntity, { id }, 'share post');
    const status = getCurrentPostStatus(post, this.clock.now());
    if (post.status === 'open' && status === 'expired') {
      await this.expirePosts(manager, [post]);
    } else if (post.status === 'reserved' && status === 'picked_up') {
      await this.completePickups(manager, [post], SYSTEM_ACTOR);
    }
    return { ...post, status };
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
    const { status } = change;
    posts.forEach((post) => assertTransition(SHARE_POST_STATUS_TRANSITIONS, post.status, status));
    const pickedUpAt = status === 'picked_up' ? this.clock.now() : undefined;
    await manager.update(
      SharePostEntity,
      { id: Any(getIds(posts)) },
      { status, pickedUpAt, completesAt: null },
    );
    const records = posts.map((post) => ({ id: post.id, post }));
    await this.recordHistory(manager, records, change);
    const ownerIds = posts.map((post) => post.userId);
    this.realtime.publishChange(manager, ownerIds, { recordType: 'share_post', recordId: null });
  }

  async changeRequestStatus(
    manager: EntityManager,
    requests: PickupRequestEntity[],
    { status, actor, declineReason }: RequestChange,
  ): Promise<void> {
    for (const request of requests) {
      assertTransition(PICKUP_REQUEST_STATUS_TRANSITIONS, request.status, status);
    }
    await manager.update(
      PickupRequestEntity,
      { id: Any(getIds(requests)) },
      { status, declineReason },
    );
    await this.recordHistory(manager, requests, {
      status: declineReason ?? status,
      actor,
    });
    const userIds = requests.flatMap((request) => [request.pickerId, request.post.userId]);
    this.realtime.publishChange(manager, userIds, { recordType: 'pickup_request', recordId: null });
    this.realtime.publishChange(manager, userIds, { recordType: 'share_post', recordId: null });
  }

  /** Notifies each picker, or the owner when the picker is the actor. */
  async declineRequests(
    manager: EntityManager,
    requests: PickupRequestEntity[],
    declineReason: DeclineReason,
    actor: Actor,
  ): Promise<void> {
    await this.changeRequestStatus(manager, requests, { status: 'declined', declineReason, actor });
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
    await this.changePostStatus(manager, posts, { status: 'expired', actor: SYSTEM_ACTOR });
    await this.declineRequests(manager, requests, 'post_expired', SYSTEM_ACTOR);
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

  async deletePosts(
    manager: EntityManager,
    posts: SharePostEntity[],
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    const requests = await this.findActiveRequests(manager, posts);
    await this.changePostStatus(manager, posts, { status: 'deleted', actor, reason });
    await this.declineRequests(manager, requests, 'post_deleted', actor);
  }

  /** A change by the system is dated at the post's deadline, not at the time that a job ran. */
  private recordHistory(
    manager: EntityManager,
    records: { id: string; post: SharePostEntity }[],
    change: NewStatusChange,
  ): Promise<void> {
    if (change.actor.type !== 'system') {
      return this.statusHistory.recordChange(manager, getIds(records), change);
    }
    const now = this.clock.now();
    const deadlines = records.map(({ id, post }) => ({
      recordId: id,
      occurredAt: findPassedDeadline(post, now) ?? now,
    }));
    return this.statusHistory.recordDeadlines(manager, change.status, deadlines);
  }
}
