import type { Payment, Refund } from '@holgabun/contracts/billing/payments';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { UserRecord, UserReport } from '@holgabun/contracts/support/operator-users';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { toPayment, toRefund } from '../../../billing/payments/payment-responses.ts';
import type { PaymentEntity } from '../../../billing/payments/payment.entity.ts';
import type { RefundEntity } from '../../../billing/payments/refund.entity.ts';
import { queryMergedRows } from '../../../platform/database/merged-rows.ts';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../../platform/database/pagination.ts';
import { ActivityService } from '../../activity/activity.service.ts';
import { findRecordLinks } from '../../record-link-queries.ts';

type UnlinkedRecord = Omit<UserRecord, 'link'>;
type AssignmentRow = Omit<UnlinkedRecord, 'createdAt'> & { createdAt: Date };
type ReportRow = Omit<UserReport, 'createdAt'> & { createdAt: Date };

const IS_ASSIGNED_SQL = '"partnerId" = (SELECT id FROM partners WHERE "userId" = :userId)';

const ASSIGNMENT_SQLS = [
  `SELECT id, 'carry_out_job' AS "recordType", status, status = 'booked' AS "isActive", date,
     "priceKrw" AS "amountKrw", "createdAt", replace(items, chr(10), ', ') AS title
   FROM carry_out_requests WHERE ${IS_ASSIGNED_SQL}`,
  `SELECT id, 'sale_job' AS "recordType", status, status = 'accepted' AS "isActive",
     "collectionDate" AS date, "priceKrw" AS "amountKrw", "createdAt", category AS title
   FROM sale_listings WHERE ${IS_ASSIGNED_SQL}`,
  `SELECT id, 'clothes_job' AS "recordType", status, status = 'booked' AS "isActive",
     "pickupDate" AS date, "payoutKrw" AS "amountKrw", "createdAt", '' AS title
   FROM clothes_pickups WHERE ${IS_ASSIGNED_SQL}`,
];

const PAYMENTS_SQL = 'SELECT * FROM payments WHERE "userId" = :userId';

const REFUNDS_SQL = `
  SELECT * FROM refunds WHERE "paymentId" IN (SELECT id FROM payments WHERE "userId" = :userId)`;

const REPORTS_SQL = `
  SELECT id, "reporterId" = :userId AS "isReporter", "targetType", reason, status, "createdAt"
  FROM content_reports WHERE ("reporterId" = :userId OR "reportedUserId" = :userId)`;

/** The lists of the user page, each newest first. */
@Injectable()
export class UserHistoryQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly activity: ActivityService,
  ) {}

  async listRecords(userId: string, query: PageQuery): Promise<Page<UserRecord>> {
    return this.addLinks(
      await this.activity.listOwnRecords(userId, { ...query, hasPlanRecords: true }),
    );
  }

  /** The other users' records that are assigned to this user as a partner, even a suspended one. */
  async listAssignments(userId: string, query: PageQuery): Promise<Page<UserRecord>> {
    const page = await this.queryPage<AssignmentRow>(ASSIGNMENT_SQLS, userId, query);
    return this.addLinks(
      mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    );
  }

  async listPayments(userId: string, query: PageQuery): Promise<Page<Payment>> {
    return mapPage(await this.queryPage<PaymentEntity>([PAYMENTS_SQL], userId, query), toPayment);
  }

  async listRefunds(userId: string, query: PageQuery): Promise<Page<Refund>> {
    return mapPage(await this.queryPage<RefundEntity>([REFUNDS_SQL], userId, query), toRefund);
  }

  async listReports(userId: string, query: PageQuery): Promise<Page<UserReport>> {
    const page = await this.queryPage<ReportRow>([REPORTS_SQL], userId, query);
    return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  /** Each of `selectSqls` must end with its WHERE clause. */
  private async queryPage<Row extends { id: string; createdAt: Date }>(
    selectSqls: string[],
    userId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<Row>> {
    const rows = await queryMergedRows<Row>(this.dataSource, {
      selectSqls: selectSqls.map((sql) => `${sql} AND ("createdAt", id) < (:...cursorValues)`),
      orderSql: '"createdAt" DESC, id DESC',
      limit,
      parameters: { userId, cursorValues: decodeNewestFirstCursor(cursor) },
    });
    return toNewestFirstPage(rows, limit);
  }

  private async addLinks(page: Page<UnlinkedRecord>): Promise<Page<UserRecord>> {
    const sources = page.items.map(({ recordType, id }) => ({ type: recordType, id }));
    const linksById = await findRecordLinks(this.dataSource.manager, sources);
    return mapPage(page, (record) => ({
      id: record.id,
      recordType: record.recordType,
      status: record.status,
      isActive: record.isActive,
      title: record.title,
      date: record.date,
      amountKrw: record.amountKrw,
      createdAt: record.createdAt,
      link: linksById.get(record.id) ?? null,
    }));
  }
}
