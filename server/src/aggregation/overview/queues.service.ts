import {
  type DueCollection,
  MAX_DUE_COLLECTION_COUNT,
  MAX_QUEUE_COUNT,
  type QueueCounts,
  type QueueName,
} from '@holgabun/contracts/aggregation/overview';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { BALANCES_SQL } from '../../services/carry-out/settlements/settlement-sql.ts';
import { Clock } from '../../platform/clock.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { AWAITING_VALUATION_SQL } from '../../services/donations/donation-sql.ts';
import { OVERDUE_REFUND_SQL } from '../../billing/payments/refund-sql.ts';

// By its put-out date a paid order is scheduled, whether or not the scheduling job has run.
const UNCOLLECTED_ORDERS_SQL = `orders WHERE status IN ('paid', 'scheduled')`;

/** The rows of each queue. `$1` is the current instant and `$2` is today's date. */
const QUEUE_ROWS_SQL: Record<QueueName, string> = {
  dueCollections: `${UNCOLLECTED_ORDERS_SQL} AND "putOutDate" <= $2 ORDER BY "putOutDate"`,
  constructionReports: `construction_reports WHERE status = 'submitted'`,
  donationPickups: `donations WHERE status = 'booked'`,
  donationValuations: `donations WHERE ${AWAITING_VALUATION_SQL}`,
  partnerApplications: `partners WHERE status = 'pending' AND NOT "isClosed"`,
  priceClaims: `carry_out_claims WHERE status = 'pending' AND type = 'price_claim'`,
  disputes: `carry_out_claims WHERE status = 'pending' AND type = 'dispute'`,
  contentReports: `content_reports WHERE status = 'open'`,
  stuckRefunds: `refunds WHERE ${OVERDUE_REFUND_SQL}`,
  settlements: `(${BALANCES_SQL}) balances WHERE "amountKrw" > 0`,
  missingPayouts: `payouts WHERE status = 'missing'`,
  dictionarySuggestions: `dictionary_suggestions WHERE status = 'pending'`,
  deletionRequests: `deletion_requests WHERE status IN ('pending', 'failed')`,
};

const QUEUE_COUNT_COLUMNS = Object.entries(QUEUE_ROWS_SQL).map(
  ([name, rowsSql]) =>
    `(SELECT count(*) FROM (SELECT 1 FROM ${rowsSql} LIMIT ${MAX_QUEUE_COUNT}) queue) AS "${name}"`,
);

@Injectable()
export class QueuesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  countQueues(): Promise<QueueCounts> {
    const now = this.clock.now();
    return queryRow(this.manager, `SELECT ${QUEUE_COUNT_COLUMNS.join(', ')}`, [
      now,
      getSeoulDate(now),
    ]);
  }

  listDueCollections(): Promise<DueCollection[]> {
    return queryRows(
      this.manager,
      `SELECT "putOutDate", "districtCode", count(*) AS "orderCount"
       FROM ${UNCOLLECTED_ORDERS_SQL} AND "putOutDate" <= $1
       GROUP BY "putOutDate", "districtCode"
       ORDER BY "putOutDate" DESC, "districtCode" LIMIT $2`,
      [getSeoulDate(this.clock.now()), MAX_DUE_COLLECTION_COUNT],
    );
  }
}
