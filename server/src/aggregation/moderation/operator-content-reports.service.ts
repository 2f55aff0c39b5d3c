import {
  CONTENT_REPORT_STATUS_TRANSITIONS,
  type OperatorContentReport,
  type OperatorContentReportQuery,
  type ReportTarget,
} from '@holgabun/contracts/aggregation/moderation';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { ChatMessagesService } from '../../messaging/chat/chat-messages.service.ts';
import { Clock } from '../../platform/clock.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { SharePostsService } from '../../services/share/share-posts.service.ts';
import { assertTransition } from '../../platform/status-history/transitions.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { ContentReportEntity } from './content-report.entity.ts';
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
      const status = STATUS_BY_ACTION[action];
      assertTransition(CONTENT_REPORT_STATUS_TRANSITIONS, report.status, status);
      await manager.update(ContentReportEntity, id, { status, reviewedAt: this.clock.now() });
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

  /** Chats are private, so only a message with an open report can be removed. */
  removeMessage(operatorId: string, messageId: string): Promise<void> {
    const target: ReportTarget = { targetType: 'chat_message', targetId: messageId };
    return this.dataSource.transaction(async (manager) => {
      if (!(await manager.existsBy(ContentReportEntity, { ...target, status: 'open' }))) {
        throw new NotFoundError('open report of chat message', messageId);
      }
      await this.messages.removeMessage(manager, messageId);
      await this.recordRemoval(manager, operatorId, target);
    });
  }

  /** Resolves every open report of `target`, and writes the audit entry. */
  private async recordRemoval(
    manager: EntityManager,
    operatorId: string,
    target: ReportTarget,
  ): Promise<void> {
    await manager.update(
      ContentReportEntity,
      { ...target, status: 'open' },
      { status: 'resolved', reviewedAt: this.clock.now() },
    );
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
      reviewedAt: report.reviewedAt?.toISOString() ?? null,
    }));
  }
}
