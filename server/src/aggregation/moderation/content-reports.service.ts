import type {
  ContentReport,
  CreateContentReportRequest,
  ReportTarget,
} from '@holgabun/contracts/aggregation/moderation';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ChatMessagesService } from '../../messaging/chat/chat-messages.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError, NotFoundError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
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
    private readonly postQueries: SharePostQueriesService,
    private readonly users: UsersService,
  ) {}

  /** A second report of one target by one user returns the first, while that is open. */
  async createReport(
    reporterId: string,
    id: string,
    request: CreateContentReportRequest,
  ): Promise<ContentReport> {
    const report = await createIdempotentRecord(
      () => this.insertReport(reporterId, id, request),
      () =>
        this.dataSource.manager.findOneBy(ContentReportEntity, [
          { id },
          { reporterId, targetId: request.targetId, status: 'open' },
        ]),
    );
    return toContentReport(report);
  }

  private async insertReport(
    reporterId: string,
    id: string,
    request: CreateContentReportRequest,
  ): Promise<ContentReportEntity> {
    const reportedContent = await this.getReportedContent(reporterId, request);
    if (reportedContent.reportedUserId === reporterId) {
      throw new ApiError('CANNOT_TARGET_SELF', 'targetId must name another user or their content');
    }
    const report: ContentReportEntity = {
      ...request,
      ...reportedContent,
      id,
      reporterId,
      status: 'open',
      reviewedAt: null,
      createdAt: this.clock.now(),
    };
    await this.dataSource.manager.insert(ContentReportEntity, report);
    return report;
  }

  private async getReportedContent(
    reporterId: string,
    { targetType, targetId }: ReportTarget,
  ): Promise<ReportedContent> {
    const { manager } = this.dataSource;
    switch (targetType) {
      case 'share_post': {
        const { userId, title, description, photoIds } = await this.postQueries.getPost(
          manager,
          targetId,
        );
        return { reportedUserId: userId, content: `${title}\n${description}`.trim(), photoIds };
      }
      case 'chat_message': {
        const { senderId, text } = await this.messages.getMessage(manager, reporterId, targetId);
        return { reportedUserId: senderId, content: text, photoIds: [] };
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
