import {
  type ContentReportStatus,
  type OperatorContentReport,
  type OperatorContentReportQuery,
  type ReportTarget,
} from '@holgabun/contracts/aggregation/moderation';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { ChatMessagesService } from '../../messaging/chat/chat-messages.service.ts';
import { ReviewsService } from '../../partners/accounts/reviews.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { SharePostsService } from '../../services/share/share-posts.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { CONTENT_REPORT_LIFECYCLE, ContentReportEntity } from './content-report.entity.ts';
import { toContentReport } from './content-reports.service.ts';

const STATUS_BY_ACTION = { resolve: 'resolved', dismiss: 'dismissed' } as const;

/** The operator's side of moderation. */
@Injectable()
export class OperatorContentReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly clock: Clock,
    private readonly messages: ChatMessagesService,
    private readonly photos: PhotosService,
    private readonly posts: SharePostsService,
    private readonly reviews: ReviewsService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async listReports({
    status,
    ...pageQuery
  }: OperatorContentReportQuery): Promise<Page<OperatorContentReport>> {
    const queryBuilder = this.dataSource.createQueryBuilder(ContentReportEntity, 'report');
    if (status) {
      queryBuilder.where({ status });
    }
    const page = await findNewestFirstPage(queryBuilder, pageQuery);
    return { ...page, items: await this.toOperatorReports(page.items) };
  }

  async getReport(id: string): Promise<OperatorContentReport> {
    const reports = await this.dataSource.manager.findBy(ContentReportEntity, { id });
    const [report] = await this.toOperatorReports(reports);
    if (!report) {
      throw new NotFoundError('content report', id);
    }
    return report;
  }

  async closeReport(
    operatorId: string,
    id: string,
    action: keyof typeof STATUS_BY_ACTION,
  ): Promise<OperatorContentReport> {
    await this.dataSource.transaction(async (manager) => {
      const report = await lockRecord(manager, ContentReportEntity, { id }, 'content report');
      await this.closeReports(manager, operatorId, [report], STATUS_BY_ACTION[action]);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'content_report',
        targetId: id,
      });
    });
    return this.getReport(id);
  }

  removePost(operatorId: string, postId: string, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await this.posts.removePost(manager, operatorId, postId, reason);
      await this.recordRemoval(manager, operatorId, { targetType: 'share_post', targetId: postId });
    });
  }

  /** Chats are private, so only a reported message can be removed. */
  removeMessage(operatorId: string, messageId: string): Promise<void> {
    const target: ReportTarget = { targetType: 'chat_message', targetId: messageId };
    return this.dataSource.transaction(async (manager) => {
      if (!(await manager.existsBy(ContentReportEntity, target))) {
        throw new NotFoundError('report of chat message', messageId);
      }
      await this.messages.removeMessage(manager, messageId);
      await this.recordRemoval(manager, operatorId, target);
    });
  }

  removeReview(operatorId: string, reviewId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      await this.reviews.removeReview(manager, reviewId);
      await this.recordRemoval(manager, operatorId, { targetType: 'review', targetId: reviewId });
    });
  }

  /** A closed report no longer retains its photos. */
  private async closeReports(
    manager: EntityManager,
    operatorId: string,
    reports: ContentReportEntity[],
    status: ContentReportStatus,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, CONTENT_REPORT_LIFECYCLE, reports, {
      status,
      actor: { type: 'operator', id: operatorId },
      fields: { reviewedAt: this.clock.now() },
    });
    const reportIds = reports.map((report) => report.id);
    await this.photos.detachPhotos(manager, reportIds);
  }

  /** Resolves every open report of `target`, and writes the audit entry. */
  private async recordRemoval(
    manager: EntityManager,
    operatorId: string,
    target: ReportTarget,
  ): Promise<void> {
    // The update also locks the reports.
    await manager.update(ContentReportEntity, target, { isTargetRemoved: true });
    const openReports = await manager.findBy(ContentReportEntity, { ...target, status: 'open' });
    await this.closeReports(manager, operatorId, openReports, 'resolved');
    await this.auditLog.recordAction(manager, { operatorId, action: 'delete', ...target });
  }

  private async toOperatorReports(
    reports: ContentReportEntity[],
  ): Promise<OperatorContentReport[]> {
    const { manager } = this.dataSource;
    const userIds = reports.flatMap((report) => [report.reporterId, report.reportedUserId]);
    const photoIds = reports.flatMap((report) => report.photoIds);
    const displayNames = await this.users.findDisplayNames(manager, userIds);
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    return reports.map((report) => ({
      ...toContentReport(report),
      reporterName: displayNames.get(report.reporterId) ?? null,
      reportedUserId: report.reportedUserId,
      reportedUserName: displayNames.get(report.reportedUserId) ?? null,
      content: report.content,
      photos: selectPhotos(photosById, report.photoIds),
      isTargetRemoved: report.isTargetRemoved,
      reviewedAt: report.reviewedAt?.toISOString() ?? null,
    }));
  }
}
