import {
  CONTENT_REPORT_STATUS_TRANSITIONS,
  type ContentReportStatus,
  type ReportReason,
  type ReportTargetType,
} from '@holgabun/contracts/aggregation/moderation';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('content_reports')
@Index('content_reports_by_time', ['createdAt', 'id'])
@Index('content_reports_by_status', ['status', 'createdAt', 'id'])
@Index('content_reports_by_reporter', ['reporterId'])
@Index('content_reports_by_reported_user', ['reportedUserId'])
@Index('content_reports_by_target', ['targetId'])
export class ContentReportEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') reporterId: string;
  @Column('uuid') @ForeignKey('users') reportedUserId: string;
  @Column('text') targetType: ReportTargetType;
  @Column('uuid') targetId: string;
  @Column('text') reason: ReportReason;
  @Column('text') note: string;
  /** With `photoIds`, a copy of what was reported, so that a later edit hides nothing. */
  @Column('text') content: string;
  @Column('uuid', { array: true }) photoIds: string[];
  @Column('text') status: ContentReportStatus;
  @Column('boolean', { default: false }) isTargetRemoved: boolean;
  @Column('timestamptz', { nullable: true }) reviewedAt: Date | null;
  @Column('timestamptz') createdAt: Date;
}

export const CONTENT_REPORT_LIFECYCLE: Lifecycle<ContentReportEntity> = {
  entity: ContentReportEntity,
  transitions: CONTENT_REPORT_STATUS_TRANSITIONS,
};
