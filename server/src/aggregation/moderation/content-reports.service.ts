import type {
  ContentReport,
  CreateContentReportRequest,
  ReportTarget,
} from '@holgabun/contracts/aggregation/moderation';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { lockActiveUser } from '../../identity/users/active-user-lock.ts';
import { ChatMessagesService } from '../../messaging/chat/chat-messages.service.ts';
import { ReviewsService } from '../../partners/accounts/reviews.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { SharePostQueriesService } from '../../services/share/share-post-queries.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { ContentReportEntity } from './content-report.entity.ts';

type ReportedContent = Pick<ContentReportEntity, 'reportedUserId' | 'content' | 'photoIds'>;

export function toContentReport(report: ContentReportEntity): ContentReport {
  const { id, targetType, targetId, reason, note, status, createdAt } = report;
  return { id, targetType, targetId, reason, note, status, createdAt: createdAt.toISOString() };
}

@Injectable()
export class ContentReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly messages: ChatMessagesService,
    private readonly photos: PhotosService,
    private readonly postQueries: SharePostQueriesService,
    private readonly quotas: QuotasService,
    private readonly reviews: ReviewsService,
    private readonly users: UsersService,
  ) {}

  async createReport(
    reporterId: string,
    id: string,
    request: CreateContentReportRequest,
  ): Promise<ContentReport> {
    const report = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.insertReport(manager, reporterId, id, request),
        ),
      () => this.dataSource.manager.findOneBy(ContentReportEntity, { id }),
    );
    return toContentReport(report);
  }

  private async insertReport(
    manager: EntityManager,
    reporterId: string,
    id: string,
    request: CreateContentReportRequest,
  ): Promise<ContentReportEntity> {
    await lockActiveUser(manager, reporterId);
    await this.quotas.consumeQuota(manager, reporterId, 'content_report');
    const reportedContent = await this.getReportedContent(manager, reporterId, request);
    if (reportedContent.reportedUserId === reporterId) {
      throw new ApiError('CANNOT_TARGET_SELF', 'targetId must name another user or their content');
    }
    const report: ContentReportEntity = {
      ...request,
      ...reportedContent,
      id,
      reporterId,
      status: 'open',
      isTargetRemoved: false,
      reviewedAt: null,
      createdAt: this.clock.now(),
    };
    await manager.insert(ContentReportEntity, report);
    await this.photos.attachPhotos(manager, report.reportedUserId, report.photoIds, id);
    return report;
  }

  private async getReportedContent(
    manager: EntityManager,
    reporterId: string,
    { targetType, targetId }: ReportTarget,
  ): Promise<ReportedContent> {
    switch (targetType) {
      case 'share_post': {
        const post = await this.postQueries.getPost(manager, targetId);
        return {
          reportedUserId: post.userId,
          content: `${post.title}\n${post.description}`.trim(),
          photoIds: post.status === 'deleted' ? [] : post.photoIds,
        };
      }
      case 'chat_message': {
        const { senderId, text, photoIds } = await this.messages.getMessage(
          manager,
          reporterId,
          targetId,
        );
        return { reportedUserId: senderId, content: text, photoIds };
      }
      case 'review': {
        const { userId, rating, text } = await this.reviews.getPublishedReview(manager, targetId);
        return { reportedUserId: userId, content: `★ ${rating}\n${text}`.trim(), photoIds: [] };
      }
      case 'user': {
        const displayNames = await this.users.findDisplayNames(manager, [targetId]);
        const displayName = displayNames.get(targetId);
        if (displayName === undefined) {
          throw new NotFoundError('user', targetId);
        }
        return { reportedUserId: targetId, content: displayName, photoIds: [] };
      }
    }
  }
}
