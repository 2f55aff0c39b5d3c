import { calendarDateSchema, idSchema } from '@holgabun/contracts/fields';
import type {
  Earning,
  EarningsPeriod,
  EarningsQuery,
  EarningStatus,
  EarningTotals,
} from '@holgabun/contracts/job-board';
import type { Page } from '@holgabun/contracts/pagination';
import { PARTNER_KINDS } from '@holgabun/contracts/partner-rules';
import { getSeoulDate } from '@holgabun/contracts/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MAX as MAX_UUID } from 'uuid';
import { z } from 'zod';
import { Clock } from '../clock/clock.ts';
import { decodeCursor, toPage } from '../database/pagination.ts';
import { PartnersService } from '../partners/partners.service.ts';
import { JobSourceRegistry } from './job-source-registry.service.ts';
import {
  buildKindColumnsSql,
  queryMergedRows,
  queryWithNamedParameters,
} from './source-queries.ts';

const earningsCursorSchema = z.tuple([calendarDateSchema, idSchema]);

interface StatusTotal {
  status: EarningStatus;
  jobCount: number;
  totalKrw: number;
}

function getTotalKrw(totals: StatusTotal[], status: EarningStatus): number {
  return totals.find((total) => total.status === status)?.totalKrw ?? 0;
}

@Injectable()
export class EarningsService {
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
    const totals = await queryWithNamedParameters<StatusTotal>(
      this.dataSource,
      `SELECT status, count(*) AS "jobCount", sum("amountKrw") AS "totalKrw"
       FROM (${this.buildMonthSqls().join(' UNION ALL ')}) earnings GROUP BY status`,
      await this.getParameters(userId, period),
    );
    return {
      jobCount: totals.reduce((count, total) => count + total.jobCount, 0),
      pendingKrw: getTotalKrw(totals, 'pending'),
      readyKrw: getTotalKrw(totals, 'ready'),
      settledKrw: getTotalKrw(totals, 'settled'),
      paidOutKrw: getTotalKrw(totals, 'paid_out'),
    };
  }

  private buildMonthSqls(): string[] {
    return this.sources.getSources(PARTNER_KINDS).map(
      ({ kind, earningsSql }) => `
        SELECT id, "jobId", ${buildKindColumnsSql(kind)}, date, "amountKrw"::integer, status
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
