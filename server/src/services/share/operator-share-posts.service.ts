import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorSharePost,
  OperatorSharePostDetail,
  OperatorSharePostQuery,
} from '@holgabun/contracts/share/operator-share-posts';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { PickupRequestEntity } from './pickup-request.entity.ts';
import { ReservationsService } from './reservations.service.ts';
import { buildPostTimeline, getCurrentRequestState } from './share-deadlines.ts';
import { SharePostQueriesService } from './share-post-queries.service.ts';
import { SharePostEntity } from './share-post.entity.ts';
import { toSharePost } from './share-responses.ts';

@Injectable()
export class OperatorSharePostsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly photos: PhotosService,
    private readonly postQueries: SharePostQueriesService,
    private readonly reservations: ReservationsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async listPosts({
    status,
    userId,
    ...pageQuery
  }: OperatorSharePostQuery): Promise<Page<OperatorSharePost>> {
    const queryBuilder = this.dataSource.createQueryBuilder(SharePostEntity, 'post');
    if (status) {
      queryBuilder.andWhere({ status });
    }
    if (userId) {
      queryBuilder.andWhere({ userId });
    }
    const page = await findNewestFirstPage(queryBuilder, pageQuery);
    const ownerIds = page.items.map((post) => post.userId);
    const displayNames = await this.users.findDisplayNames(this.dataSource.manager, ownerIds);
    const context = await this.postQueries.loadPostContext(page.items);
    return mapPage(page, (post) => ({
      ...toSharePost(post, context),
      ownerName: displayNames.get(post.userId) ?? null,
    }));
  }

  async getPost(id: string): Promise<OperatorSharePostDetail> {
    const { manager } = this.dataSource;
    const post = await this.postQueries.getPost(manager, id);
    const requests = await manager.find(PickupRequestEntity, {
      where: { postId: id },
      order: { createdAt: 'DESC' },
    });
    const pickerIds = requests.map((request) => request.pickerId);
    const displayNames = await this.users.findDisplayNames(manager, [post.userId, ...pickerIds]);
    const history = await this.statusHistory.listChanges(manager, id);
    const context = await this.postQueries.loadPostContext([post]);
    return {
      ...toSharePost(post, context),
      ownerName: displayNames.get(post.userId) ?? null,
      photos: await this.photos.findPhotos(manager, post.photoIds),
      history: buildPostTimeline(history, post, context.now),
      requests: requests.map((request) => ({
        id: request.id,
        pickerId: request.pickerId,
        pickerName: displayNames.get(request.pickerId) ?? null,
        ...getCurrentRequestState({ ...request, post }, context.now),
        createdAt: request.createdAt.toISOString(),
      })),
    };
  }

  clearNoShow(operatorId: string, requestId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const postId = await this.reservations.clearNoShow(manager, requestId);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'update',
        targetType: 'share_post',
        targetId: postId,
        details: { clearedNoShowRequestId: requestId },
      });
    });
  }
}
