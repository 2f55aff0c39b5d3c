import type { ActivityItem, ActivityQuery } from '@holgabun/contracts/aggregation/activity';
import type { Page } from '@holgabun/contracts/common/pagination';
import { ACTIVITY_RECORD_TYPES, type ActivityRecordType } from '@holgabun/contracts/common/records';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { queryMergedRows } from '../../platform/database/merged-rows.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { ACTIVITY_SOURCES } from './activity-sources.ts';

type ActivityRow = Omit<ActivityItem, 'deadlineAt' | 'createdAt'> & {
  deadlineAt: Date | null;
  createdAt: Date;
};

function buildSourceSql(recordType: ActivityRecordType): string {
  const { selectSql, hasEnglishTitle, hasDeadline } = ACTIVITY_SOURCES[recordType];
  return `
    SELECT id, '${recordType}' AS "recordType", status, "isActive", "pendingAction"::text, title,
      ${hasEnglishTitle ? '"englishTitle"' : 'NULL::text'} AS "englishTitle",
      ${hasDeadline ? '"deadlineAt"' : 'NULL::timestamptz'} AS "deadlineAt",
      "itemCount"::integer, date::date, "amountKrw"::integer, "createdAt"
    FROM (${selectSql}) source
    WHERE "isActive" = ANY(:activeValues) AND ("createdAt", id) < (:...cursorValues)`;
}

/** Merges every domain's records in one statement. */
@Injectable()
export class ActivityService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listActivity(
    userId: string,
    { state, recordType, cursor, limit }: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    const now = this.clock.now();
    const recordTypes = recordType ? [recordType] : ACTIVITY_RECORD_TYPES;
    const cursorValues = decodeNewestFirstCursor(cursor);
    const activeValues = state ? [state === 'active'] : [true, false];
    const parameters = { userId, now, activeValues, cursorValues };
    for (const type of recordTypes) {
      Object.assign(parameters, ACTIVITY_SOURCES[type].getParameters?.(now));
    }

    const rows = await queryMergedRows<ActivityRow>(this.dataSource, {
      selectSqls: recordTypes.map(buildSourceSql),
      orderSql: '"createdAt" DESC, id DESC',
      limit,
      parameters,
      isPrepared: true,
    });
    return mapPage(toNewestFirstPage(rows, limit), (row) => ({
      ...row,
      deadlineAt: row.deadlineAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
