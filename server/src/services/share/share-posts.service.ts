import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type {
  CreateSharePostRequest,
  UpdateSharePostRequest,
} from '@holgabun/contracts/share/share-posts';
import {
  findAvailableUntilErrorCode,
  MAX_AVAILABLE_DAYS,
} from '@holgabun/contracts/share/share-rules';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { RealtimeService } from '../../identity/realtime/realtime.service.ts';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { assertStatus } from '../../platform/status-history/transitions.ts';
import { lockUnsuspendedUser } from '../../identity/users/active-user-lock.ts';
import { countActivePosts } from './active-records.ts';
import { getCellId } from './grid.ts';
import { AlertDeliveryService } from './keyword-alerts/alert-delivery.service.ts';
import { ProhibitedTermsService } from './prohibited-terms/prohibited-terms.service.ts';
import { isActivePost } from './share-deadlines.ts';
import { buildPostNotification } from './share-notifications.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { ShareStatusService } from './share-status.service.ts';
import { buildTitleTerms } from './title-terms.ts';

type PostLocation = Pick<SharePostEntity, 'address' | 'districtCode' | 'neighborhood' | 'cellId'>;

export type NewSharePost = Pick<
  SharePostEntity,
  'id' | 'title' | 'description' | 'photoIds' | 'availableUntil'
>;

interface PostOwner extends Pick<SharePostEntity, 'userId' | 'addressId'> {
  /** The address book may no longer have `addressId`. */
  address: AddressSnapshot;
}

function toPostLocation(address: AddressSnapshot): PostLocation {
  const { districtCode, neighborhood } = address;
  return { address, districtCode, neighborhood, cellId: getCellId(address) };
}

/** A method that takes `manager` runs in the transaction of its caller. */
@Injectable()
export class SharePostsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly alertDelivery: AlertDeliveryService,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly prohibitedTerms: ProhibitedTermsService,
    private readonly quotas: QuotasService,
    private readonly realtime: RealtimeService,
    private readonly statusHistory: StatusHistoryService,
    private readonly shareStatus: ShareStatusService,
  ) {}

  async createPost(userId: string, id: string, request: CreateSharePostRequest): Promise<void> {
    await createIdempotentRecord<unknown>(
      () =>
        this.dataSource.transaction(async (manager) => {
          await lockUnsuspendedUser(manager, userId);
          const { addressId } = request;
          const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
          const post = { ...request, id, availableUntil: new Date(request.availableUntil) };
          await this.insertPosts(manager, { userId, addressId, address }, [post]);
        }),
      () => this.dataSource.manager.findOneBy(SharePostEntity, { id }),
    );
  }

  /** The caller has called `lockUnsuspendedUser`. Other records of the owner may use the same photos. */
  async insertPosts(
    manager: EntityManager,
    owner: PostOwner,
    posts: NewSharePost[],
  ): Promise<void> {
    const { userId } = owner;
    const createdAt = this.clock.now();
    const countOpenPosts = (): Promise<number> => countActivePosts(manager, userId, createdAt);
    await this.quotas.consumeQuota(manager, userId, 'share_post', countOpenPosts, posts.length);
    posts.forEach((post) => this.assertAvailableUntil(post.availableUntil));
    const texts = posts.flatMap((post) => [post.title, post.description]);
    await this.prohibitedTerms.assertTextsAllowed(manager, texts);
    await this.photos.attachRecordPhotos(manager, userId, posts);
    const rows = posts.map((post) => ({
      ...post,
      ...owner,
      ...toPostLocation(owner.address),
      titleTerms: buildTitleTerms(post.title),
      status: 'open' as const,
      createdAt,
    }));
    await manager.insert(SharePostEntity, rows);
    const postIds = posts.map((post) => post.id);
    await this.statusHistory.recordChange(manager, postIds, {
      status: 'open',
      actor: { type: 'resident', id: userId },
    });
    await this.alertDelivery.enqueueAlerts(manager, postIds);
  }

  /** A field that `changes` leaves out keeps its value. */
  updatePost(userId: string, id: string, changes: UpdateSharePostRequest): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await lockUnsuspendedUser(manager, userId);
      const post = await this.lockOwnPost(manager, userId, id);
      assertStatus(post.status, 'open');
      if (changes.availableUntil) {
        this.assertAvailableUntil(new Date(changes.availableUntil));
      }
      const { title = post.title, description = post.description, photoIds, addressId } = changes;
      await this.prohibitedTerms.assertTextsAllowed(manager, [title, description]);
      if (photoIds) {
        await this.photos.detachPhotos(manager, [id]);
        await this.photos.attachPhotos(manager, userId, photoIds, id);
      }
      const location = addressId
        ? toPostLocation(await this.addresses.getAddressSnapshot(manager, userId, addressId))
        : {};
      const titleTerms = buildTitleTerms(title);
      await manager.update(SharePostEntity, id, { ...changes, ...location, titleTerms });
    });
  }

  /** Moves the end of the posts among `ids` that are open or reserved. */
  async changeAvailableUntil(
    manager: EntityManager,
    ids: string[],
    availableUntil: Date,
  ): Promise<void> {
    const posts = await this.lockActivePosts(manager, ids);
    if (posts.length > 0) {
      this.assertAvailableUntil(availableUntil);
      await manager.update(
        SharePostEntity,
        posts.map((post) => post.id),
        { availableUntil },
      );
      const ownerIds = posts.map((post) => post.userId);
      this.realtime.publishChange(manager, ownerIds, { recordType: 'share_post', recordId: null });
    }
  }

  /** Deletes the posts among `ids` that are open or reserved, and notifies their pickers. */
  async withdrawPosts(manager: EntityManager, ids: string[], actor: Actor): Promise<void> {
    await this.shareStatus.deletePosts(manager, await this.lockActivePosts(manager, ids), actor);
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

  private async lockActivePosts(manager: EntityManager, ids: string[]): Promise<SharePostEntity[]> {
    const posts = await this.shareStatus.lockPosts(manager, { id: Any(ids) });
    return posts.filter((post) => isActivePost(post, this.clock.now()));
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

  private assertAvailableUntil(availableUntil: Date): void {
    const errorCode = findAvailableUntilErrorCode(availableUntil, this.clock.now());
    if (errorCode) {
      const message = `availableUntil must be within the next ${MAX_AVAILABLE_DAYS} days, received ${availableUntil.toISOString()}`;
      throw new FieldRuleError('availableUntil', errorCode, message, MAX_AVAILABLE_DAYS);
    }
  }
}
