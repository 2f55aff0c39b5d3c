import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BlocksService } from '../../messaging/blocks/blocks.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { ContentReportEntity } from './content-report.entity.ts';
import { toContentReport } from './content-reports.service.ts';

@Injectable()
export class ModerationPersonalDataService implements PersonalDataProvider {
  constructor(
    private readonly blocks: BlocksService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** A report that the user made stays in the operators' queue, without the user's note. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const reports = await manager.findBy(ContentReportEntity, { reportedUserId: userId });
    const reportIds = reports.map((report) => report.id);
    await this.statusHistory.deleteChanges(manager, reportIds);
    await manager.delete(ContentReportEntity, { reportedUserId: userId });
    await manager.update(ContentReportEntity, { reporterId: userId }, { note: '' });
    await this.blocks.deleteBlocks(manager, userId);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const reports = await manager.findBy(ContentReportEntity, { reporterId: userId });
    return {
      contentReports: reports.map(toContentReport),
      blocks: await this.blocks.exportBlocks(manager, userId),
    };
  }
}
