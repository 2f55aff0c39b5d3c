import type { ActivityItem, ActivityQuery } from '@holgabun/contracts/activity';
import type { Page } from '@holgabun/contracts/pagination';
import type { ActivityRecordType } from '@holgabun/contracts/records';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { queryMergedRows } from '../database/merged-rows.ts';
import { decodeNewestFirstCursor, mapPage, toNewestFirstPage } from '../database/pagination.ts';

/** How one domain's records appear on Home and in Activity. */
export interface ActivitySource {
  recordType: ActivityRecordType;
  /**
   * Selects the records of `:userId` with the columns id, status, "isActive", "pendingAction",
   * title, "itemCount", date, "amountKrw" and "createdAt", with the deadlines at `:now` applied.
   */
  selectSql: string;
  /** True when `selectSql` also has the column "englishTitle". */
  hasEnglishTitle?: boolean;
  /** Values for further named parameters in `selectSql`. The names must be unique across sources. */
  getParameters?: (now: Date) => Record<string, unknown>;
}

type ActivityRow = Omit<ActivityItem, 'createdAt'> & { createdAt: Date };

function buildSourceSql({ recordType, selectSql, hasEnglishTitle }: ActivitySource): string {
  return `
    SELECT id, '${recordType}' AS "recordType", status, "isActive", "pendingAction"::text, title,
      ${hasEnglishTitle ? '"englishTitle"' : 'NULL::text'} AS "englishTitle",
      "itemCount"::integer, date::date, "amountKrw"::integer, "createdAt"
    FROM (${selectSql}) source
    WHERE "isActive" = ANY(:activeValues) AND ("createdAt", id) < (:...cursorValues)`;
}

/** Merges every domain's records in one statement. Each domain registers its source in `onModuleInit`. */
@Injectable()
export class ActivityService {
  private readonly sources: ActivitySource[] = [];

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  registerSource(source: ActivitySource): void {
    this.sources.push(source);
  }

  async listActivity(
    userId: string,
    { state, recordType, cursor, limit }: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    const now = this.clock.now();
    const sources = this.sources.filter(
      (source) => !recordType || source.recordType === recordType,
    );
    const cursorValues = decodeNewestFirstCursor(cursor);
    const activeValues = state ? [state === 'active'] : [true, false];
    const parameters = { userId, now, activeValues, cursorValues };
    for (const source of sources) {
      Object.assign(parameters, source.getParameters?.(now));
    }

    const rows = await queryMergedRows<ActivityRow>(this.dataSource, {
      selectSqls: sources.map(buildSourceSql),
      orderSql: '"createdAt" DESC, id DESC',
      limit,
      parameters,
      isPrepared: true,
    });
    return mapPage(toNewestFirstPage(rows, limit), (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }
}
