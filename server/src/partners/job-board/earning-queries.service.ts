import { calendarDateSchema, idSchema } from '@holgabun/contracts/common/fields';
import type {
  Earning,
  EarningsPeriod,
  EarningsQuery,
  EarningStatus,
  EarningTotals,
} from '@holgabun/contracts/partners/job-board';
import type { Page } from '@holgabun/contracts/common/pagination';
import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { Clock } from '../../platform/clock.ts';
import { queryMergedRows } from '../../platform/database/merged-rows.ts';
import { decodeCursor, toPage } from '../../platform/database/pagination.ts';
import { queryRow } from '../../platform/database/sql.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { IS_REFUND_SQL } from '../settlements/settlement-queries.ts';
import { JobSourceRegistry } from './job-source-registry.service.ts';
import { buildKindColumnsSql } from './job-sources.ts';

const earningsCursorSchema = z.tuple([calendarDateSchema, idSchema]);

function buildTotalSql(status: EarningStatus): string {
  return `coalesce(sum("amountKrw") FILTER (WHERE status = '${status}'), 0)`;
}

@Injectable()
export class EarningQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly sources: JobSourceRegistry,
  ) {}

  async listEarnings(userId: string, query: EarningsQuery): Promise<Page<Earning>> {
    const { cursor, limit } = query;
    const parameters = await this.getParameters(userId, query);
    const cursorValues = cursor
      ? decodeCursor(cursor, earningsCursorSchema)
      : ['infinity', MAX_UUID];
    const rows = await queryMergedRows<Earning>(this.dataSource, {
      selectSqls: this.buildMonthSqls().map((sql) => `${sql} AND (date, id) < (:...cursorValues)`),
      orderSql: 'date DESC, id DESC',
      limit,
      parameters: { ...parameters, cursorValues },
    });
    return toPage(rows, limit, (row) => [row.date, row.id]);
  }

  async getTotals(userId: string, period: EarningsPeriod): Promise<EarningTotals> {
    const [sql, parameters] = this.dataSource.driver.escapeQueryWithParameters(
      `SELECT count(DISTINCT "jobId") FILTER (WHERE status <> 'paid_out' AND NOT ${IS_REFUND_SQL}) AS "jobCount",
         coalesce(-sum("amountKrw") FILTER (WHERE ${IS_REFUND_SQL}), 0) AS "refundKrw",
         ${buildTotalSql('disputed')} AS "disputedKrw",
         ${buildTotalSql('pending')} AS "pendingKrw", ${buildTotalSql('ready')} AS "readyKrw",
         ${buildTotalSql('settled')} AS "settledKrw", ${buildTotalSql('paid_out')} AS "paidOutKrw"
       FROM (${this.buildMonthSqls().join(' UNION ALL ')}) earnings`,
      await this.getParameters(userId, period),
    );
    return queryRow<EarningTotals>(this.dataSource.manager, sql, parameters);
  }

  private buildMonthSqls(): string[] {
    return this.sources.getSources(PARTNER_KINDS).map(
      ({ kind, earningsSql }) => `
        SELECT id, "jobId", ${buildKindColumnsSql(kind)}, date, "amountKrw"::integer,
          "isCarriedForward", "isCompensation", status
        FROM (${earningsSql}) source
        WHERE date >= :monthStart AND date < CAST(:monthStart AS date) + interval '1 month'`,
    );
  }

  private async getParameters(
    userId: string,
    period: EarningsPeriod,
  ): Promise<Record<string, unknown>> {
    const partner = await this.partners.getApprovedPartner(this.dataSource.manager, userId);
    const now = this.clock.now();
    const month = period.month ?? getSeoulDate(now).slice(0, 7);
    return { partnerId: partner.id, now, monthStart: `${month}-01` };
  }
}
