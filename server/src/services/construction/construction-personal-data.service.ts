import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { anonymizeAddress } from '../../catalog/addresses/anonymize-address.ts';
import type {
  OpenRecordSummary,
  PersonalDataProvider,
} from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import {
  CONSTRUCTION_REPORT_LIFECYCLE,
  ConstructionReportEntity,
} from './construction-report.entity.ts';
import { toConstructionReport } from './construction-responses.ts';

@Injectable()
export class ConstructionPersonalDataService implements PersonalDataProvider {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  async summarizeOpenRecords(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]> {
    const count = await manager.countBy(ConstructionReportEntity, { userId, status: 'submitted' });
    return [{ recordType: 'construction_report', count, refundKrw: 0 }];
  }

  async closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    const reports = await manager.find(ConstructionReportEntity, {
      where: { userId, status: 'submitted' },
      lock: { mode: 'for_no_key_update' },
    });
    await this.statusHistory.changeStatus(manager, CONSTRUCTION_REPORT_LIFECYCLE, reports, {
      status: 'withdrawn',
      actor: { type: 'resident', id: userId },
    });
  }

  /** The district keeps the number, dates, waste and status of a report that was filed with it. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const reports = await manager.findBy(ConstructionReportEntity, { userId });
    for (const report of reports) {
      await manager.update(ConstructionReportEntity, report.id, {
        address: anonymizeAddress(report.address),
        vehicleNo: null,
        photoIds: [],
        rejectionReason: null,
      });
    }
    const reportIds = reports.map((report) => report.id);
    await this.statusHistory.deleteChanges(manager, reportIds);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const reports = await manager.findBy(ConstructionReportEntity, { userId });
    return { constructionReports: reports.map(toConstructionReport) };
  }
}
