import type {
  OperatorConstructionReport,
  OperatorConstructionReportQuery,
} from '@holgabun/contracts/construction/construction';
import type { Page } from '@holgabun/contracts/common/pagination';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { lockRecord } from '../../platform/database/locks.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { NotFoundError } from '../../platform/http/api-error.ts';
import { NotificationsService } from '../../messaging/notifications/notifications.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import {
  CONSTRUCTION_REPORT_LIFECYCLE,
  ConstructionReportEntity,
} from './construction-report.entity.ts';
import { toConstructionReport } from './construction-responses.ts';

type ReportRow = ConstructionReportEntity &
  Pick<OperatorConstructionReport, 'displayName' | 'phone'>;

/** What the district office decided. */
interface Decision {
  status: 'accepted' | 'rejected';
  reason?: string;
}

const SELECT_REPORTS_SQL = `
  SELECT report.*, users."displayName", users.phone
  FROM construction_reports report
  LEFT JOIN users ON users.id = report."userId" AND users."deletionRequestedAt" IS NULL`;

function toOperatorReport({
  displayName,
  phone,
  ...report
}: ReportRow): OperatorConstructionReport {
  return { ...toConstructionReport(report), displayName, phone };
}

@Injectable()
export class OperatorConstructionReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async listReports({
    status,
    cursor,
    limit,
  }: OperatorConstructionReportQuery): Promise<Page<OperatorConstructionReport>> {
    const rows = await queryRows<ReportRow>(
      this.dataSource.manager,
      `${SELECT_REPORTS_SQL}
       WHERE ($1::text IS NULL OR report.status = $1) AND (report."createdAt", report.id) < ($2, $3)
       ORDER BY report."createdAt" DESC, report.id DESC LIMIT $4`,
      [status, ...decodeNewestFirstCursor(cursor), limit + 1],
    );
    return mapPage(toNewestFirstPage(rows, limit), toOperatorReport);
  }

  async getReport(manager: EntityManager, id: string): Promise<OperatorConstructionReport> {
    const [row] = await queryRows<ReportRow>(
      manager,
      `${SELECT_REPORTS_SQL} WHERE report.id = $1`,
      [id],
    );
    if (!row) {
      throw new NotFoundError('construction report', id);
    }
    return toOperatorReport(row);
  }

  recordDecision(
    operatorId: string,
    id: string,
    { status, reason }: Decision,
  ): Promise<OperatorConstructionReport> {
    return this.dataSource.transaction(async (manager) => {
      const report = await lockRecord(
        manager,
        ConstructionReportEntity,
        { id },
        'construction report',
      );
      await this.statusHistory.changeStatus(manager, CONSTRUCTION_REPORT_LIFECYCLE, [report], {
        status,
        reason,
        actor: { type: 'operator', id: operatorId },
        fields: { rejectionReason: reason ?? null },
      });
      await this.notifications.notifyUsers(manager, [
        {
          userId: report.userId,
          type: `construction_report_${status}`,
          recordType: 'construction_report',
          recordId: id,
          params: { reportNo: report.reportNo },
        },
      ]);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: status === 'accepted' ? 'approve' : 'reject',
        targetType: 'construction_report',
        targetId: id,
        details: { reportNo: report.reportNo },
      });
      return this.getReport(manager, id);
    });
  }
}
