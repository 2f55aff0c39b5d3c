import {
  type ActivityItem,
  type ActivityQuery,
  getServiceRecordType,
} from '@holgabun/contracts/aggregation/activity';
import type { Page } from '@holgabun/contracts/common/pagination';
import { ACTIVITY_RECORD_TYPES } from '@holgabun/contracts/common/records';
import { JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { queryMergedRows } from '../../platform/database/merged-rows.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { JobSourceRegistry } from '../../partners/job-board/job-source-registry.service.ts';
import type { ActivitySource } from '../../services/activity-source.ts';
import { REPLACED_BY_PLAN_SQL } from '../disposal-plans/plan-sources.ts';
import { ACTIVITY_SOURCES, buildAssignmentActivitySource } from './activity-sources.ts';

type ActivityRow = Omit<ActivityItem, 'deadlineAt' | 'createdAt'> & {
  deadlineAt: Date | null;
  createdAt: Date;
};

interface TypedSource extends ActivitySource {
  recordType: ActivityItem['recordType'];
}

interface SourceQuery extends ActivityQuery {
  /** Also lists the records that a plan's card replaces. It is the default with a `recordType`. */
  hasPlanRecords?: boolean;
}

const RESIDENT_SOURCES: TypedSource[] = ACTIVITY_RECORD_TYPES.map((recordType) => ({
  ...ACTIVITY_SOURCES[recordType],
  recordType,
}));

function buildSourceSql({
  recordType,
  selectSql,
  hasEnglishTitle,
  hasDeadline,
}: TypedSource): string {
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
    private readonly jobSources: JobSourceRegistry,
    private readonly partners: PartnersService,
  ) {}

  /** Lists the user's own records and, for an approved partner, their assignments. */
  async listActivity(userId: string, query: ActivityQuery): Promise<Page<ActivityItem>> {
    const assignmentSources = await this.listAssignmentSources(userId);
    return this.querySources([...RESIDENT_SOURCES, ...assignmentSources], userId, query);
  }

  listOwnRecords(userId: string, query: SourceQuery): Promise<Page<ActivityItem>> {
    return this.querySources(RESIDENT_SOURCES, userId, query);
  }

  private async listAssignmentSources(userId: string): Promise<TypedSource[]> {
    const partner = await this.partners.findPartner(this.dataSource.manager, userId);
    if (partner?.status !== 'approved') {
      return [];
    }
    return this.jobSources.getSources(partner.kinds).map((source) => ({
      ...buildAssignmentActivitySource(source),
      recordType: JOB_RECORD_TYPES[source.kind],
      getParameters: () => ({ partnerId: partner.id }),
    }));
  }

  private async querySources(
    allSources: TypedSource[],
    userId: string,
    { state, recordType, cursor, limit, hasPlanRecords = Boolean(recordType) }: SourceQuery,
  ): Promise<Page<ActivityItem>> {
    const now = this.clock.now();
    const sources = allSources.filter(
      (source) => !recordType || getServiceRecordType(source.recordType) === recordType,
    );
    const cursorValues = decodeNewestFirstCursor(cursor);
    const activeValues = state ? [state === 'active'] : [true, false];
    const parameters = { userId, now, activeValues, cursorValues };
    for (const source of sources) {
      Object.assign(parameters, source.getParameters?.(now));
    }

    const planFilterSql = hasPlanRecords ? '' : ` AND NOT ${REPLACED_BY_PLAN_SQL}`;
    const rows = await queryMergedRows<ActivityRow>(this.dataSource, {
      selectSqls: sources.map((source) => buildSourceSql(source) + planFilterSql),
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
