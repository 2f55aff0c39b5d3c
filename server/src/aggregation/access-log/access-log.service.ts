import { randomUUID } from 'node:crypto';
import type { AccessLogEntry, AccessLogQuery } from '@holgabun/contracts/aggregation/operator-logs';
import type { Page } from '@holgabun/contracts/common/pagination';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ArrayContains, EntityManager, LessThan } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage, mapPage } from '../../platform/database/pagination.ts';
import type { AccessLog, OperatorAccess } from '../../platform/http/access-log.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import { findRecordLinks } from '../record-link-queries.ts';
import { AccessLogEntryEntity } from './access-log-entry.entity.ts';
import { findSubjectIds } from './subject-queries.ts';

// Two years with a leap day (개인정보의 안전성 확보조치 기준 제8조).
const RETENTION_MS = 731 * DAY_MS;
const MAX_NAMED_SUBJECT_COUNT = 3;

@Injectable()
export class AccessLogService implements AccessLog, OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_access_log_entries',
      frequency: 'hourly',
      run: () => this.deleteExpiredEntries(),
    });
  }

  async recordAccess(access: OperatorAccess, accessedValues: unknown[]): Promise<void> {
    await this.manager.insert(AccessLogEntryEntity, {
      ...access,
      id: randomUUID(),
      subjectIds: await findSubjectIds(this.manager, accessedValues),
      createdAt: this.clock.now(),
    });
  }

  async listEntries({
    operatorId,
    userId,
    endDate,
    ...pageQuery
  }: AccessLogQuery): Promise<Page<AccessLogEntry>> {
    const queryBuilder = this.manager
      .createQueryBuilder(AccessLogEntryEntity, 'entry')
      .innerJoinAndSelect('entry.operator', 'operator')
      .where({
        ...(operatorId && { operatorId }),
        ...(userId && { subjectIds: ArrayContains([userId]) }),
        ...(endDate && { createdAt: LessThan(toSeoulInstant(addCalendarDays(endDate, 1))) }),
      });
    const page = await findNewestFirstPage(queryBuilder, pageQuery);

    const selectNamedIds = (subjectIds: string[]): string[] =>
      userId ? [userId] : subjectIds.slice(0, MAX_NAMED_SUBJECT_COUNT);
    const namedIds = page.items.flatMap((entry) => selectNamedIds(entry.subjectIds));
    const linksById = await findRecordLinks(
      this.manager,
      namedIds.map((id) => ({ type: 'user', id })),
    );
    return mapPage(page, ({ operator, subjectIds, createdAt, ...fields }) => ({
      ...fields,
      operatorName: operator.name,
      subjects: selectNamedIds(subjectIds).flatMap((id) => linksById.get(id) ?? []),
      subjectCount: subjectIds.length,
      createdAt: createdAt.toISOString(),
    }));
  }

  private async deleteExpiredEntries(): Promise<void> {
    const createdAt = LessThan(addDuration(this.clock.now(), -RETENTION_MS));
    await this.manager.delete(AccessLogEntryEntity, { createdAt });
  }
}
