import type {
  OperatorConstructionReport,
  OperatorConstructionReportDetail,
  OperatorConstructionReportQuery,
} from '@holgabun/contracts/construction/construction';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { Photo } from '@holgabun/contracts/common/photos';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { type Contact, UsersService } from '../../identity/users/users.service.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { PhotosService, selectPhotos } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import {
  CONSTRUCTION_REPORT_LIFECYCLE,
  ConstructionReportEntity,
} from './construction-report.entity.ts';
import { toConstructionReport } from './construction-responses.ts';

const DECISION_RULES = {
  accepted: { action: 'approve', notificationType: 'construction_report_accepted' },
  rejected: { action: 'reject', notificationType: 'construction_report_rejected' },
  submitted: { action: 'reopen', notificationType: 'construction_report_reopened' },
} as const;

/** What the district office decided. `submitted` undoes a decision that was recorded by mistake. */
interface Decision {
  status: keyof typeof DECISION_RULES;
  reason?: string;
}

function buildScopeCondition(scope: DistrictScope): FindOptionsWhere<ConstructionReportEntity> {
  return scope ? { districtCode: Any(scope) } : {};
}

function toOperatorReport(
  report: ConstructionReportEntity,
  contactsByUserId: Map<string, Contact>,
  photosById: Map<string, Photo>,
): OperatorConstructionReport {
  const contact = contactsByUserId.get(report.userId) ?? { displayName: null, phone: null };
  return {
    ...toConstructionReport(report),
    ...contact,
    photos: selectPhotos(photosById, report.photoIds),
  };
}

@Injectable()
export class OperatorConstructionReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
    private readonly users: UsersService,
  ) {}

  async listReports(
    scope: DistrictScope,
    { status, ...pageQuery }: OperatorConstructionReportQuery,
  ): Promise<Page<OperatorConstructionReport>> {
    const { manager } = this.dataSource;
    const queryBuilder = manager
      .createQueryBuilder(ConstructionReportEntity, 'report')
      .where({ ...buildScopeCondition(scope), ...(status && { status }) });
    const page = await findNewestFirstPage(queryBuilder, pageQuery);
    const userIds = page.items.map((report) => report.userId);
    const contactsByUserId = await this.users.findContacts(manager, userIds);
    const photoIds = page.items.flatMap((report) => report.photoIds);
    const photosById = await this.photos.findPhotosById(manager, photoIds);
    return mapPage(page, (report) => toOperatorReport(report, contactsByUserId, photosById));
  }

  async getReport(
    manager: EntityManager,
    scope: DistrictScope,
    id: string,
  ): Promise<OperatorConstructionReportDetail> {
    const report = await manager.findOneBy(ConstructionReportEntity, {
      ...buildScopeCondition(scope),
      id,
    });
    if (!report) {
      throw new NotFoundError('construction report', id);
    }
    const contactsByUserId = await this.users.findContacts(manager, [report.userId]);
    const photosById = await this.photos.findPhotosById(manager, report.photoIds);
    const history = await this.statusHistory.listChanges(manager, id);
    return { ...toOperatorReport(report, contactsByUserId, photosById), history };
  }

  recordDecision(
    operatorId: string,
    scope: DistrictScope,
    id: string,
    { status, reason }: Decision,
  ): Promise<OperatorConstructionReportDetail> {
    const { action, notificationType } = DECISION_RULES[status];
    return this.dataSource.transaction(async (manager) => {
      if (status === 'submitted') {
        // A deleted account has no open record. The user is locked before the report.
        const { userId } = await this.getReport(manager, scope, id);
        await this.users.lockUser(manager, userId);
      }
      const report = await lockRecord(
        manager,
        ConstructionReportEntity,
        { ...buildScopeCondition(scope), id },
        'construction report',
      );
      await this.statusHistory.changeStatus(manager, CONSTRUCTION_REPORT_LIFECYCLE, [report], {
        status,
        reason,
        actor: { type: 'operator', id: operatorId },
        fields: { rejectionReason: status === 'rejected' ? reason : null },
      });
      await this.notifications.notifyUsers(manager, [
        {
          userId: report.userId,
          type: notificationType,
          recordType: 'construction_report',
          recordId: id,
          params: {
            reportNo: report.reportNo,
            title: report.wasteTypes[0] ?? '',
            neighborhood: report.address.neighborhood,
            date: report.putOutDate ?? report.startDate,
          },
        },
      ]);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action,
        targetType: 'construction_report',
        targetId: id,
        details: { reportNo: report.reportNo },
      });
      return this.getReport(manager, scope, id);
    });
  }
}
