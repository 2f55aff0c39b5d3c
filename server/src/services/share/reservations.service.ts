import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { PICKUP_CONFIRMATION_TIMEOUT_MS } from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, type FindOptionsWhere, Not } from 'typeorm';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PostVisibilityService } from './post-visibility.service.ts';
import { findNoShowReportableAt } from './share-deadlines.ts';
import { buildPostNotification, buildRequestNotification } from './share-notifications.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';

/** What the owner and the picker can do with an accepted request. */
@Injectable()
export class ReservationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly blocks: BlocksService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly shareStatus: ShareStatusService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
    private readonly visibility: PostVisibilityService,
  ) {}

  /** The second side's confirmation completes the pickup. A repeat by the first changes nothing. */
  confirmPickup(userId: string, requestId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockAcceptedRequest(manager, userId, requestId);
      if (request.confirmedById === null) {
        await this.recordFirstConfirmation(manager, request, userId);
      } else if (request.confirmedById !== userId) {
        await this.shareStatus.completePickups(manager, [request.post], {
          type: 'resident',
          id: userId,
        });
      }
    });
  }

  releaseReservation(userId: string, requestId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockAcceptedRequest(manager, userId, requestId);
      await this.cancelReservation(manager, request, 'released', { type: 'resident', id: userId });
    });
  }

  reportNoShow(ownerId: string, requestId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockAcceptedRequest(manager, ownerId, requestId);
      if (request.post.userId !== ownerId) {
        throw new NotFoundError('pickup request', requestId);
      }
      this.assertNoShowReportable(request);
      await this.cancelReservation(manager, request, 'no_show', { type: 'resident', id: ownerId });
    });
  }

  /** Ends the requests of either user for the other's posts, on behalf of `userId`. */
  endRequestsBetween(manager: EntityManager, userId: string, otherUserId: string): Promise<void> {
    const userIds = [userId, otherUserId];
    return this.endRequests(manager, userId, {
      pickerId: Any(userIds),
      post: { userId: Any(userIds) },
    });
  }

  /** Ends the requests that `userId` has sent or received, on behalf of that user. */
  async endUserRequests(manager: EntityManager, userId: string): Promise<void> {
    await this.endRequests(manager, userId, { post: { userId } });
    await this.endRequests(manager, userId, { pickerId: userId });
  }

  /** An operator's correction, after which the reservation counts as released. Returns the post's id. */
  async clearNoShow(manager: EntityManager, requestId: string): Promise<string> {
    const request = await lockRecord(
      manager,
      PickupRequestEntity,
      { id: requestId },
      'pickup request',
    );
    assertStatus(request.declineReason ?? request.status, 'no_show');
    const post = await manager.findOneByOrFail(SharePostEntity, { id: request.postId });
    await manager.update(PickupRequestEntity, requestId, { declineReason: 'released' });
    if (!(await this.blocks.hasBlockBetween(manager, post.userId, request.pickerId))) {
      await this.notifications.notifyUsers(manager, [
        buildRequestNotification('pickup_no_show_cleared', request.pickerId, { ...request, post }),
      ]);
    }
    return post.id;
  }

  private async endRequests(
    manager: EntityManager,
    userId: string,
    filter: FindOptionsWhere<PickupRequestEntity>,
  ): Promise<void> {
    const actor: Actor = { type: 'resident', id: userId };
    const requests = await manager.find(PickupRequestEntity, {
      where: { ...filter, status: Any(['pending', 'accepted']) },
      order: { postId: 'ASC' },
    });
    for (const { id } of requests) {
      const request = await this.shareStatus.lockRequest(manager, userId, id);
      if (request.status === 'accepted' && request.confirmedById === request.post.userId) {
        // A release would reopen the post of an item that its owner has handed over.
        await this.shareStatus.completePickups(manager, [request.post], actor);
      } else if (request.status === 'accepted') {
        await this.cancelReservation(manager, request, 'released', actor);
      } else if (request.status === 'pending') {
        const declineReason = request.pickerId === userId ? 'withdrawn' : 'closed';
        await this.shareStatus.declineRequests(manager, [request], declineReason, actor);
      }
    }
  }

  private assertNoShowReportable(request: PickupRequestEntity): void {
    const reportableAt = findNoShowReportableAt(request);
    if (!reportableAt) {
      throw new ApiError(
        'NO_SHOW_AFTER_PICKUP',
        `pickup request ${request.id} is marked as picked up`,
      );
    }
    if (this.clock.now() < reportableAt) {
      const params = { reportableAt: reportableAt.toISOString() };
      throw new ApiError(
        'NO_SHOW_TOO_EARLY',
        `a no-show can be reported from ${params.reportableAt}`,
        { params },
      );
    }
  }

  /** Ends an accepted request. The post reopens, unless its `availableUntil` has passed. */
  private async cancelReservation(
    manager: EntityManager,
    request: PickupRequestEntity,
    declineReason: 'released' | 'no_show',
    actor: Actor,
  ): Promise<void> {
    const { post } = request;
    await this.shareStatus.declineRequests(manager, [request], declineReason, actor);
    if (post.availableUntil <= this.clock.now()) {
      await this.shareStatus.expirePosts(manager, [post]);
    } else {
      await this.shareStatus.changePostStatus(manager, [post], { status: 'open', actor });
      await this.notifyDeclinedPickers(manager, request);
    }
  }

  /** Notifies the pickers whose decline reason is `other_accepted` that the post is open. */
  private async notifyDeclinedPickers(
    manager: EntityManager,
    { post, pickerId }: PickupRequestEntity,
  ): Promise<void> {
    if (await this.visibility.isUserSuspended(manager, post.userId)) {
      return;
    }
    const hiddenUserIds = await this.blocks.findHiddenUserIds(manager, post.userId);
    const requests = await manager.findBy(PickupRequestEntity, {
      postId: post.id,
      declineReason: 'other_accepted',
      pickerId: Not(Any([pickerId, ...hiddenUserIds])),
    });
    // The map has each picker once, and leaves out deleted accounts.
    const displayNames = await this.users.findDisplayNames(
      manager,
      requests.map((request) => request.pickerId),
    );
    const pickerIds = [...displayNames.keys()];
    await this.notifications.notifyUsers(
      manager,
      pickerIds.map((userId) => buildPostNotification('share_post_reopened', userId, post)),
    );
    this.realtime.publishChange(manager, pickerIds, {
      recordType: 'pickup_request',
      recordId: null,
    });
  }

  private async lockAcceptedRequest(
    manager: EntityManager,
    userId: string,
    requestId: string,
  ): Promise<PickupRequestEntity> {
    const request = await this.shareStatus.lockRequest(manager, userId, requestId);
    assertStatus(request.status, 'accepted');
    return request;
  }

  private async recordFirstConfirmation(
    manager: EntityManager,
    request: PickupRequestEntity,
    userId: string,
  ): Promise<void> {
    const confirmedAt = this.clock.now();
    const completesAt = addDuration(confirmedAt, PICKUP_CONFIRMATION_TIMEOUT_MS);
    const otherUserId = userId === request.pickerId ? request.post.userId : request.pickerId;
    await manager.update(PickupRequestEntity, request.id, { confirmedById: userId, confirmedAt });
    await manager.update(SharePostEntity, request.postId, { completesAt });
    await this.statusHistory.callListeners(manager, [request.postId], 'pickup_marked');
    await this.notifications.notifyUsers(manager, [
      buildRequestNotification('pickup_confirmation_requested', otherUserId, request),
    ]);
  }
}
