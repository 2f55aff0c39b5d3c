import type {
  CreateSharePostRequest,
  UpdateSharePostRequest,
} from '@holgabun/contracts/share/share-posts';
import {
  findAvailableUntilErrorCode,
  MAX_AVAILABLE_DAYS,
} from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { lockActiveUser } from '../../identity/users/active-user-lock.ts';
import { getCellId } from './grid.ts';
import { buildPostNotification } from './share-notifications.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';
import { buildTitleTerms } from './title-terms.ts';

type PostLocation = Pick<SharePostEntity, 'address' | 'districtCode' | 'neighborhood' | 'cellId'>;

@Injectable()
export class SharePostsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
    private readonly shareStatus: ShareStatusService,
  ) {}

  async createPost(userId: string, id: string, request: CreateSharePostRequest): Promise<void> {
    await createIdempotentRecord<unknown>(
      () => this.dataSource.transaction((manager) => this.insertPost(manager, userId, id, request)),
      () => this.dataSource.manager.findOneBy(SharePostEntity, { id }),
    );
  }

  /** A field that `changes` leaves out keeps its value. */
  updatePost(userId: string, id: string, changes: UpdateSharePostRequest): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockActiveUser(manager, userId);
      const post = await this.lockOwnPost(manager, userId, id);
      assertStatus(post.status, 'open');
      if (changes.availableUntil) {
        this.assertAvailableUntil(changes.availableUntil);
      }
      await this.photos.attachPhotos(manager, userId, changes.photoIds ?? []);
      const location = changes.addressId
        ? await this.getAddressSnapshot(manager, userId, changes.addressId)
        : {};
      const titleTerms = buildTitleTerms(changes.title ?? post.title);
      await manager.update(SharePostEntity, id, { ...changes, ...location, titleTerms });
    });
  }

  deletePost(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const post = await this.lockOwnPost(manager, userId, id);
      await this.shareStatus.deletePosts(manager, [post], { type: 'resident', id: userId });
    });
  }

  /** An operator's removal. A post that is already deleted stays as it is. */
  async removePost(
    manager: EntityManager,
    operatorId: string,
    id: string,
    reason: string,
  ): Promise<void> {
    const post = await this.shareStatus.lockPost(manager, id);
    if (post.status === 'deleted') {
      return;
    }
    await this.shareStatus.deletePosts(
      manager,
      [post],
      { type: 'operator', id: operatorId },
      reason,
    );
    await this.notifications.notifyUsers(manager, [
      buildPostNotification('share_post_removed', post.userId, post),
    ]);
  }

  private async insertPost(
    manager: EntityManager,
    userId: string,
    id: string,
    request: CreateSharePostRequest,
  ): Promise<void> {
    this.assertAvailableUntil(request.availableUntil);
    const location = await this.getAddressSnapshot(manager, userId, request.addressId);
    await this.photos.attachPhotos(manager, userId, request.photoIds);
    await manager.insert(SharePostEntity, {
      ...request,
      ...location,
      id,
      userId,
      titleTerms: buildTitleTerms(request.title),
      status: 'open',
      createdAt: this.clock.now(),
    });
    await this.statusHistory.recordChange(manager, [id], {
      status: 'open',
      actor: { type: 'resident', id: userId },
    });
  }

  private async lockOwnPost(
    manager: EntityManager,
    userId: string,
    id: string,
  ): Promise<SharePostEntity> {
    const post = await this.shareStatus.lockPost(manager, id);
    if (post.userId !== userId) {
      throw new NotFoundError('share post', id);
    }
    return post;
  }

  private async getAddressSnapshot(
    manager: EntityManager,
    userId: string,
    addressId: string,
  ): Promise<PostLocation> {
    await lockActiveUser(manager, userId);
    const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
    const { districtCode, neighborhood } = address;
    return { address, districtCode, neighborhood, cellId: getCellId(address) };
  }

  private assertAvailableUntil(availableUntil: string): void {
    const errorCode = findAvailableUntilErrorCode(new Date(availableUntil), this.clock.now());
    if (errorCode) {
      const message = `availableUntil must be within the next ${MAX_AVAILABLE_DAYS} days, received ${availableUntil}`;
      throw new FieldRuleError('availableUntil', errorCode, message, MAX_AVAILABLE_DAYS);
    }
  }
}
