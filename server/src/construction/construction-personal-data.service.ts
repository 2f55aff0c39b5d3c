import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../personal-data/personal-data-provider.ts';
import { StatusHistoryService } from '../status-history/status-history.service.ts';
import { toConstructionReport } from './construction-report-responses.ts';
import { ConstructionReportEntity } from './construction-report.entity.ts';

@Injectable()
export class ConstructionPersonalDataService implements PersonalDataProvider {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const reports = await manager.findBy(ConstructionReportEntity, { userId });
    const reportIds = reports.map((report) => report.id);
    await manager.delete(ConstructionReportEntity, { userId });
    await this.statusHistory.deleteChanges(manager, reportIds);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const reports = await manager.findBy(ConstructionReportEntity, { userId });
    return { constructionReports: reports.map(toConstructionReport) };
  }
}
