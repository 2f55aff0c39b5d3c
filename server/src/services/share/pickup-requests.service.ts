import type { CreatePickupRequest } from '@holgabun/contracts/share/pickup-requests';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { ChatThreadsService } from '../../messaging/chat/chat-threads.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { countActiveRequests } from './active-records.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PostVisibilityService } from './post-visibility.service.ts';
import { buildPostNotification, buildRequestNotification } from './share-notifications.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import type { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';

/** A request from its creation until it is accepted or withdrawn. */
@Injectable()
export class PickupRequestsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly chatThreads: ChatThreadsService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly postQueries: SharePostQueriesService,
    private readonly quotas: QuotasService,
    private readonly statusHistory: StatusHistoryService,
    private readonly shareStatus: ShareStatusService,
    private readonly visibility: PostVisibilityService,
  ) {}

  async createRequest(pickerId: string, id: string, body: CreatePickupRequest): Promise<void> {
    await createIdempotentRecord<unknown>(
      () =>
        this.dataSource.transaction((manager) => this.insertRequest(manager, pickerId, id, body)),
      () => this.dataSource.manager.findOneBy(PickupRequestEntity, { id }),
    );
  }

  withdrawRequest(pickerId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.shareStatus.lockRequest(manager, pickerId, id);
      if (request.pickerId !== pickerId) {
        throw new NotFoundError('pickup request', id);
      }
      assertStatus(request.status, 'pending');
      await this.shareStatus.declineRequests(manager, [request], 'withdrawn', {
        type: 'resident',
        id: pickerId,
      });
    });
  }

  /** Reserves the post, declines the other requests and opens a chat. */
  acceptRequest(ownerId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, ownerId);
      const request = await this.shareStatus.lockRequest(manager, ownerId, id);
      const { post, pickerId } = request;
      if (
        post.userId !== ownerId ||
        (await this.visibility.isUserHidden(manager, ownerId, pickerId))
      ) {
        throw new NotFoundError('pickup request', id);
      }
      const actor: Actor = { type: 'resident', id: ownerId };
      await this.shareStatus.changeRequestStatus(manager, [request], {
        status: 'accepted',
        actor,
        fields: { acceptedAt: this.clock.now() },
      });
      await this.shareStatus.changePostStatus(manager, [post], { status: 'reserved', actor });

      const activeRequests = await this.shareStatus.findActiveRequests(manager, [post]);
      const otherRequests = activeRequests.filter((activeRequest) => activeRequest.id !== id);
      await this.shareStatus.declineRequests(manager, otherRequests, 'other_accepted', actor);

      const threadId = await this.chatThreads.openThread(manager, {
        recordId: id,
        subjectId: post.id,
        title: post.title,
        coverPhotoId: post.photoIds[0] ?? null,
        owner: { userId: ownerId, recordType: 'pickup_request' },
        counterpart: { userId: pickerId, recordType: 'pickup_request' },
      });
      await manager.update(PickupRequestEntity, id, { threadId });
      await this.notifications.notifyUsers(manager, [
        buildRequestNotification('pickup_accepted', pickerId, request),
      ]);
    });
  }

  private async insertRequest(
    manager: EntityManager,
    pickerId: string,
    id: string,
    { postId, message }: CreatePickupRequest,
  ): Promise<void> {
    await lockUnsuspendedUser(manager, pickerId);
    await this.quotas.consumeQuota(manager, pickerId, 'pickup_request', () =>
      countActiveRequests(manager, pickerId, this.clock.now()),
    );
    const { userId: ownerId } = await this.postQueries.getPost(manager, postId);
    await this.blocks.lockUserPair(manager, ownerId, pickerId);
    const post = await this.shareStatus.lockPost(manager, postId);
    await this.assertRequestable(manager, post, pickerId);
    await manager.insert(PickupRequestEntity, {
      id,
      postId,
      pickerId,
      message,
      status: 'pending',
      createdAt: this.clock.now(),
    });
    await this.statusHistory.recordChange(manager, [id], {
      status: 'pending',
      actor: { type: 'resident', id: pickerId },
    });
    await this.notifications.notifyUsers(manager, [
      buildPostNotification('pickup_requested', post.userId, post),
    ]);
  }

  private async assertRequestable(
    manager: EntityManager,
    post: SharePostEntity,
    pickerId: string,
  ): Promise<void> {
    if (post.userId === pickerId) {
      throw new ApiError('CANNOT_REQUEST_OWN_POST', 'postId must name a post of another user');
    }
    await this.visibility.assertPostVisible(manager, pickerId, post);
    assertStatus(post.status, 'open');
    if (
      await manager.existsBy(PickupRequestEntity, { postId: post.id, pickerId, status: 'pending' })
    ) {
      throw new ApiError('ALREADY_EXISTS', `this user has a pending request for post ${post.id}`);
    }
  }
}
