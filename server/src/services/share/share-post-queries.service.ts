import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { SharePost, SharePostDetail } from '@holgabun/contracts/share/share-posts';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, Not } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { PostVisibilityService } from './post-visibility.service.ts';
import { buildPostTimeline, getCurrentRequestState } from './share-deadlines.ts';
import { SharePostEntity } from './share-post.entity.ts';
import {
  getRevealedAddress,
  type PostContext,
  type PublicPostRow,
  toSharePost,
} from './share-responses.ts';

type ViewerFields = Pick<SharePostDetail, 'addressId' | 'address' | 'pickupRequestId' | 'history'>;

@Injectable()
export class SharePostQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
    private readonly visibility: PostVisibilityService,
  ) {}

  async listOwnPosts(userId: string, query: PageQuery): Promise<Page<SharePost>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(SharePostEntity, 'post')
      .where({ userId, status: Not('deleted') });
    const page = await findNewestFirstPage(queryBuilder, query);
    const context = await this.loadPostContext(page.items);
    return mapPage(page, (post) => toSharePost(post, context));
  }

  async getPostDetail(userId: string, id: string): Promise<SharePostDetail> {
    const { manager } = this.dataSource;
    const post = await this.getPost(manager, id);
    const viewerFields =
      post.userId === userId
        ? await this.getOwnerFields(post)
        : await this.getPickerFields(post, userId);
    const displayNames = await this.users.findDisplayNames(manager, [post.userId]);
    return {
      ...toSharePost(post, await this.loadPostContext([post])),
      ...viewerFields,
      ownerName: displayNames.get(post.userId) ?? null,
      photos: await this.photos.findPhotos(manager, post.photoIds),
    };
  }

  async getPost(manager: EntityManager, id: string): Promise<SharePostEntity> {
    const post = await manager.findOneBy(SharePostEntity, { id });
    if (!post) {
      throw new NotFoundError('share post', id);
    }
    return post;
  }

  /** Loads what `toSharePost` needs for a whole page, in two statements. */
  async loadPostContext(posts: PublicPostRow[]): Promise<PostContext> {
    const { manager } = this.dataSource;
    const coverPhotoIds = posts.flatMap((post) => post.photoIds.slice(0, 1));
    const [photosById, requestCounts] = await Promise.all([
      this.photos.findPhotosById(manager, coverPhotoIds),
      queryRows<{ postId: string; count: number }>(
        manager,
        `SELECT "postId", count(*) FROM pickup_requests
         WHERE "postId" = ANY($1) AND status = 'pending' GROUP BY "postId"`,
        [posts.map((post) => post.id)],
      ),
    ]);
    const pendingRequestCounts = new Map(requestCounts.map((row) => [row.postId, row.count]));
    return { now: this.clock.now(), photosById, pendingRequestCounts };
  }

  private async getOwnerFields(post: SharePostEntity): Promise<ViewerFields> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const request = await manager.findOneBy(PickupRequestEntity, {
      postId: post.id,
      status: Any(['accepted', 'done']),
    });
    const history = await this.statusHistory.listChanges(manager, post.id);
    return {
      addressId: post.addressId,
      address: post.address,
      pickupRequestId: request?.id ?? null,
      history: buildPostTimeline(history, post, now),
    };
  }

  /** Throws for a post that is hidden from `pickerId`. */
  private async getPickerFields(post: SharePostEntity, pickerId: string): Promise<ViewerFields> {
    const { manager } = this.dataSource;
    await this.visibility.assertPostVisible(manager, pickerId, post);
    const request = await manager.findOneBy(PickupRequestEntity, {
      postId: post.id,
      pickerId,
      status: Not('declined'),
    });
    const state = request && getCurrentRequestState({ ...request, post }, this.clock.now());
    return {
      addressId: null,
      address: state && getRevealedAddress(post, state.status),
      pickupRequestId: request?.id ?? null,
      history: [],
    };
  }
}
