import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { ConstructionReportEntity } from './construction-report.entity.ts';
import { toConstructionReport } from './construction-responses.ts';

@Injectable()
export class ConstructionPersonalDataService implements PersonalDataProvider {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const count = await manager.countBy(ConstructionReportEntity, { userId, status: 'submitted' });
    return [{ recordType: 'construction_report', count, refundKrw: 0 }];
  }

  /** A report has no cancelled status, so one that awaits its decision is deleted. */
  closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteReports(manager, { userId, status: 'submitted' });
  }

  purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteReports(manager, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const reports = await manager.findBy(ConstructionReportEntity, { userId });
    return { constructionReports: reports.map(toConstructionReport) };
  }

  private async deleteReports(
    manager: EntityManager,
    where: FindOptionsWhere<ConstructionReportEntity>,
  ): Promise<void> {
    const reports = await manager.findBy(ConstructionReportEntity, where);
    const reportIds = reports.map((report) => report.id);
    await manager.delete(ConstructionReportEntity, { id: Any(reportIds) });
    await this.statusHistory.deleteChanges(manager, reportIds);
  }
}
