import { calendarDateSchema, idSchema } from '@holgabun/contracts/common/fields';
import type { Job, JobBoardQuery, AssignmentsQuery } from '@holgabun/contracts/partners/job-board';
import type { Page } from '@holgabun/contracts/common/pagination';
import { listCoveredDistricts, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { Clock } from '../../platform/clock.ts';
import { queryMergedRows } from '../../platform/database/merged-rows.ts';
import {
  cursorInstantSchema,
  decodeCursor,
  mapPage,
  toPage,
} from '../../platform/database/pagination.ts';
import { buildSeoulDateSql } from '../../platform/database/sql.ts';
import { buildPhotoSql, type PhotoRow } from '../../platform/media/photo-sources.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { getBoardPartner } from './board-partner-queries.ts';
import { JobSourceRegistry } from './job-source-registry.service.ts';
import { buildKindColumnsSql } from './job-sources.ts';

interface JobRow extends Omit<Job, 'photo' | 'closesAt' | 'createdAt'> {
  photo: PhotoRow | null;
  closesAt: Date | null;
  createdAt: Date;
  sortDate: string;
}

const boardCursorSchema = z.tuple([z.boolean(), cursorInstantSchema, idSchema]);
const assignmentsCursorSchema = z.tuple([calendarDateSchema, idSchema]);

// A sale has no date until its collection is scheduled.
const SORT_DATE_SQL = `coalesce(date::date, ${buildSeoulDateSql('"createdAt"')})`;

// For `IS NULL` the planner expects few rows, and sorts the whole region in place of using the index.
const HAS_NO_OFFER_SQL = 'num_nulls("amountKrw") > 0';

function buildJobSelectSql(kind: PartnerKind, sourceSql: string): string {
  return `
    SELECT id, ${buildKindColumnsSql(kind)}, status, date::date, "timeWindow"::text, "isSameDay",
      address->>'districtName' AS "districtName", address->>'neighborhood' AS neighborhood,
      ${buildPhotoSql('("photoIds"::uuid[])[1]')} AS photo, "amountKrw"::integer,
      "closesAt"::timestamptz, "createdAt", ${SORT_DATE_SQL} AS "sortDate"
    FROM (${sourceSql}) source`;
}

@Injectable()
export class JobBoardQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly sources: JobSourceRegistry,
  ) {}

  /** Same-day jobs come first, then the newest. */
  async listOpenJobs(userId: string, query: JobBoardQuery): Promise<Page<Job>> {
    const { kind, districtCode, isSameDay, excludeOffered, cursor, limit } = query;
    const partner = await getBoardPartner(this.dataSource.manager, userId);
    const kinds = partner.kinds.filter((partnerKind) => !kind || partnerKind === kind);
    const districtCodes = listCoveredDistricts(partner.regions)
      .map((district) => district.code)
      .filter((code) => !districtCode || code === districtCode);
    if (districtCodes.length === 0) {
      return { items: [], nextCursor: null };
    }
    const cursorValues = cursor
      ? decodeCursor(cursor, boardCursorSchema)
      : [true, 'infinity', MAX_UUID];
    const conditionSqls = [
      // Only an equality lets the index by district return the rows in order.
      districtCodes.length === 1
        ? '"districtCode" = :districtCode'
        : '"districtCode" = ANY(:districtCodes)',
      '"userId" <> ALL(:hiddenUserIds)',
      '("isSameDay", "createdAt", id) < (:...cursorValues)',
      ...(isSameDay === undefined ? [] : ['"isSameDay" = :isSameDay']),
      ...(excludeOffered ? [HAS_NO_OFFER_SQL] : []),
    ];
    const whereSql = `WHERE ${conditionSqls.join(' AND ')}`;
    const rows = await queryMergedRows<JobRow>(this.dataSource, {
      selectSqls: this.sources
        .getSources(kinds)
        .map((source) => `${buildJobSelectSql(source.kind, source.openJobsSql)} ${whereSql}`),
      orderSql: '"isSameDay" DESC, "createdAt" DESC, id DESC',
      limit,
      parameters: {
        partnerId: partner.id,
        now: this.clock.now(),
        districtCode: districtCodes[0],
        districtCodes,
        hiddenUserIds: partner.hiddenUserIds,
        isSameDay,
        cursorValues,
      },
      isPrepared: true,
    });
    return this.toJobPage(toPage(rows, limit, (row) => [row.isSameDay, row.createdAt, row.id]));
  }

  /** Open assignments are listed earliest first, and finished ones latest first. */
  async listAssignments(
    userId: string,
    { state, cursor, limit }: AssignmentsQuery,
  ): Promise<Page<Job>> {
    const partner = await getBoardPartner(this.dataSource.manager, userId);
    const [direction, comparison] = state === 'finished' ? ['DESC', '<'] : ['ASC', '>'];
    const cursorValues = cursor && decodeCursor(cursor, assignmentsCursorSchema);
    const cursorSql = cursor ? `AND (${SORT_DATE_SQL}, id) ${comparison} (:...cursorValues)` : '';
    const selectSqls = this.sources
      .getSources(partner.kinds)
      .map(
        (source) =>
          `${buildJobSelectSql(source.kind, source.assignmentsSql)} WHERE state = :state ${cursorSql}`,
      );
    const rows = await queryMergedRows<JobRow>(this.dataSource, {
      selectSqls,
      orderSql: `"sortDate" ${direction}, id ${direction}`,
      limit,
      parameters: { partnerId: partner.id, now: this.clock.now(), state, cursorValues },
    });
    return this.toJobPage(toPage(rows, limit, (row) => [row.sortDate, row.id]));
  }

  private toJobPage(page: Page<JobRow>): Page<Job> {
    return mapPage(page, ({ photo, sortDate, closesAt, createdAt, ...fields }) => ({
      ...fields,
      photo: photo && this.photos.toPhoto(photo),
      closesAt: closesAt?.toISOString() ?? null,
      createdAt: createdAt.toISOString(),
    }));
  }
}
