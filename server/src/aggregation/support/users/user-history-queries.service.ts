import type { Payment, Refund } from '@holgabun/contracts/billing/payments';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { UserRecord, UserReport } from '@holgabun/contracts/support/operator-users';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { toPayment, toRefund } from '../../../billing/payments/payment-responses.ts';
import { PaymentEntity } from '../../../billing/payments/payment.entity.ts';
import { RefundEntity } from '../../../billing/payments/refund.entity.ts';
import { queryMergedRows } from '../../../platform/database/merged-rows.ts';
import {
  decodeNewestFirstCursor,
  findNewestFirstPage,
  mapPage,
  toNewestFirstPage,
} from '../../../platform/database/pagination.ts';
import { ActivityService } from '../../activity/activity.service.ts';
import { ContentReportEntity } from '../../moderation/content-report.entity.ts';
import { findRecordLinks } from '../../record-link-queries.ts';

type UnlinkedRecord = Omit<UserRecord, 'link'>;
type AssignmentRow = Omit<UnlinkedRecord, 'createdAt'> & { createdAt: Date };

const ASSIGNMENT_CONDITION_SQL = `
  "partnerId" = (SELECT id FROM partners WHERE "userId" = :userId)
  AND ("createdAt", id) < (:...cursorValues)`;

const ASSIGNMENT_SQLS = [
  `SELECT id, 'carry_out' AS "recordType", status, status = 'booked' AS "isActive", date,
     "priceKrw" AS "amountKrw", "createdAt"
   FROM carry_out_requests WHERE ${ASSIGNMENT_CONDITION_SQL}`,
  `SELECT id, 'sale_listing' AS "recordType", status, status = 'accepted' AS "isActive",
     "collectionDate" AS date, "priceKrw" AS "amountKrw", "createdAt"
   FROM sale_listings WHERE ${ASSIGNMENT_CONDITION_SQL}`,
  `SELECT id, 'clothes_pickup' AS "recordType", status, status = 'booked' AS "isActive",
     "pickupDate" AS date, "payoutKrw" AS "amountKrw", "createdAt"
   FROM clothes_pickups WHERE ${ASSIGNMENT_CONDITION_SQL}`,
];

/** The lists of the user page, each newest first. */
@Injectable()
export class UserHistoryQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly activity: ActivityService,
  ) {}

  async listRecords(userId: string, query: PageQuery): Promise<Page<UserRecord>> {
    return this.addLinks(await this.activity.listActivity(userId, query));
  }

  /** The other users' records that are assigned to this user as a partner. */
  async listAssignments(userId: string, { cursor, limit }: PageQuery): Promise<Page<UserRecord>> {
    const rows = await queryMergedRows<AssignmentRow>(this.dataSource, {
      selectSqls: ASSIGNMENT_SQLS,
      orderSql: '"createdAt" DESC, id DESC',
      limit,
      parameters: { userId, cursorValues: decodeNewestFirstCursor(cursor) },
    });
    return this.addLinks(
      mapPage(toNewestFirstPage(rows, limit), (row) => ({
        ...row,
        createdAt: row.createdAt.toISOString(),
      })),
    );
  }

  async listPayments(userId: string, query: PageQuery): Promise<Page<Payment>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(PaymentEntity, 'payment')
      .where({ userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toPayment);
  }

  async listRefunds(userId: string, query: PageQuery): Promise<Page<Refund>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(RefundEntity, 'refund')
      .innerJoin(PaymentEntity, 'payment', 'payment.id = refund.paymentId')
      .where('payment.userId = :userId', { userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), toRefund);
  }

  async listReports(userId: string, query: PageQuery): Promise<Page<UserReport>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(ContentReportEntity, 'report')
      .where('(report.reporterId = :userId OR report.reportedUserId = :userId)', { userId });
    return mapPage(await findNewestFirstPage(queryBuilder, query), (report) => ({
      id: report.id,
      isReporter: report.reporterId === userId,
      targetType: report.targetType,
      reason: report.reason,
      status: report.status,
      createdAt: report.createdAt.toISOString(),
    }));
  }

  private async addLinks(page: Page<UnlinkedRecord>): Promise<Page<UserRecord>> {
    const sources = page.items.map(({ recordType, id }) => ({ type: recordType, id }));
    const linksById = await findRecordLinks(this.dataSource.manager, sources);
    return mapPage(page, ({ id, recordType, status, isActive, date, amountKrw, createdAt }) => ({
      id,
      recordType,
      status,
      isActive,
      date,
      amountKrw,
      createdAt,
      link: linksById.get(id) ?? null,
    }));
  }
}
