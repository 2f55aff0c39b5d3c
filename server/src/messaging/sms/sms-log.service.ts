import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import {
  addDuration,
  DAY_MS,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import {
  SMS_LOG_RETENTION_DAY_COUNT,
  type SmsCounts,
  type SmsLogEntry,
  type SmsStatus,
} from '@holgabun/contracts/messaging/sms';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, LessThan, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import { streamRows } from '../../platform/database/row-stream.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { SmsMessageEntity } from './sms-message.entity.ts';
import { renderSmsText } from './sms-rendering.ts';

function toSmsLogEntry({
  id,
  type,
  params,
  text,
  status,
  createdAt,
  sentAt,
}: SmsMessageEntity): SmsLogEntry {
  return {
    id,
    type,
    text: text ?? renderSmsText(type, params, 'ko'),
    status,
    createdAt: createdAt.toISOString(),
    sentAt: sentAt?.toISOString() ?? null,
  };
}

@Injectable()
export class SmsLogService implements OnModuleInit, PersonalDataProvider {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_old_sms_messages',
      frequency: 'hourly',
      run: () => this.deleteOldMessages(),
    });
  }

  async listMessages(userId: string, query: PageQuery): Promise<Page<SmsLogEntry>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(SmsMessageEntity, 'message')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toSmsLogEntry);
  }

  async countTodaysMessages(): Promise<SmsCounts> {
    const rows = await this.dataSource
      .createQueryBuilder(SmsMessageEntity, 'message')
      .select('message.status', 'status')
      .addSelect('count(*)::integer', 'count')
      .where({ createdAt: MoreThanOrEqual(toSeoulInstant(getSeoulDate(this.clock.now()))) })
      .groupBy('message.status')
      .getRawMany<{ status: SmsStatus; count: number }>();
    const counts = { queued: 0, sent: 0, capped: 0, dropped: 0 };
    for (const { status, count } of rows) {
      counts[status] = count;
    }
    return counts;
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SmsMessageEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const queryBuilder = manager.createQueryBuilder(SmsMessageEntity, 'message').where({ userId });
    return { smsMessages: streamRows(queryBuilder, 'createdAt', toSmsLogEntry) };
  }

  private async deleteOldMessages(): Promise<void> {
    const cutoff = addDuration(this.clock.now(), -SMS_LOG_RETENTION_DAY_COUNT * DAY_MS);
    await this.dataSource.manager.delete(SmsMessageEntity, { createdAt: LessThan(cutoff) });
  }
}
