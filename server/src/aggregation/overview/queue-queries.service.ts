import {
  type DueCollection,
  MAX_DUE_COLLECTION_COUNT,
  MAX_QUEUE_COUNT,
  QUEUE_NAMES,
  QUEUE_PERMISSIONS,
  type QueueCounts,
  type QueueName,
} from '@holgabun/contracts/aggregation/overview';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { hasPermission, type OperatorRole } from '@holgabun/contracts/identity/permissions';
import { TICKET_TIMEOUT_DAYS } from '@holgabun/contracts/support/tickets';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { MISSING_PAYOUT_SQL } from '../../partners/payouts/payout-sources.ts';
import { DUE_TRANSFERS_SQL } from '../../partners/settlements/settlement-queries.ts';
import { Clock } from '../../platform/clock.ts';
import { queryRow, queryRows } from '../../platform/database/sql.ts';
import { AWAITING_VALUATION_SQL } from '../../services/donations/donation-sources.ts';
import { OVERDUE_REFUND_SQL } from '../../billing/payments/refund-sql.ts';

/** `$3` is the operator's district scope. */
const IN_SCOPE_SQL = `($3::text[] IS NULL OR "districtCode" = ANY($3))`;

// By its put-out date a paid order is scheduled, whether or not the scheduling job has run.
const UNCOLLECTED_ORDERS_SQL = `orders WHERE status IN ('paid', 'scheduled') AND ${IN_SCOPE_SQL}`;

/** The rows of each queue. `$1` is the current instant and `$2` is today's date. */
const QUEUE_ROWS_SQL: Record<QueueName, string> = {
  supportTickets: `support_tickets WHERE status = 'open'
    AND "statusChangedAt" > $1::timestamptz - interval '${TICKET_TIMEOUT_DAYS.open} days'`,
  dueCollections: `${UNCOLLECTED_ORDERS_SQL} AND "putOutDate" <= $2 ORDER BY "putOutDate"`,
  overdueOrders: `${UNCOLLECTED_ORDERS_SQL} AND "expectedCollectionDate" < $2 ORDER BY "expectedCollectionDate"`,
  constructionReports: `construction_reports WHERE status = 'submitted' AND ${IN_SCOPE_SQL}`,
  donationPickups: `donations WHERE status = 'booked'`,
  donationValuations: `donations WHERE ${AWAITING_VALUATION_SQL}`,
  partnerApplications: `partners WHERE (status = 'pending' OR "pendingChange" IS NOT NULL) AND NOT "isClosed"`,
  overdueBookings: `carry_out_requests WHERE status = 'booked' AND date < $2`,
  priceClaims: `carry_out_claims WHERE status = 'pending' AND type = 'price_claim'`,
  disputes: `carry_out_claims WHERE status = 'pending' AND type = 'dispute'`,
  contentReports: `content_reports WHERE status = 'open'`,
  stuckRefunds: `refunds WHERE ${OVERDUE_REFUND_SQL}`,
  collectionDiscrepancies: `collection_discrepancies WHERE status = 'open'`,
  settlements: `(${DUE_TRANSFERS_SQL}) transfers`,
  missingPayouts: `payouts payout WHERE ${MISSING_PAYOUT_SQL}`,
  overduePayouts: `payouts WHERE status = 'due' AND "dueAt" <= $1`,
  missedSalePickups: 'sale_listings WHERE "pickupDeadlineAt" <= $1',
  missedClothesPickups: 'clothes_pickups WHERE "pickupDeadlineAt" <= $1',
  dictionarySuggestions: `dictionary_suggestions WHERE status = 'pending'`,
  deletionRequests: `deletion_requests WHERE status IN ('pending', 'failed')`,
};

function buildCountColumnSql(name: QueueName): string {
  const rowsSql = `SELECT 1 FROM ${QUEUE_ROWS_SQL[name]} LIMIT ${MAX_QUEUE_COUNT}`;
  return `(SELECT count(*) FROM (${rowsSql}) queue) AS "${name}"`;
}

@Injectable()
export class QueueQueriesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  countQueues(role: OperatorRole, scope: DistrictScope): Promise<QueueCounts> {
    const now = this.clock.now();
    const names = QUEUE_NAMES.filter((name) => hasPermission(role, QUEUE_PERMISSIONS[name]));
    // The FROM clause gives a type to each parameter that none of the selected queues uses.
    return queryRow(
      this.manager,
      `SELECT ${names.map(buildCountColumnSql).join(', ')}
       FROM (SELECT $1::timestamptz, $2::date, $3::text[]) parameters`,
      [now, getSeoulDate(now), scope],
    );
  }

  listDueCollections(scope: DistrictScope): Promise<DueCollection[]> {
    return queryRows(
      this.manager,
      `SELECT "putOutDate", "districtCode", count(*) AS "orderCount"
       FROM ${UNCOLLECTED_ORDERS_SQL} AND "putOutDate" <= $1
       GROUP BY "putOutDate", "districtCode"
       ORDER BY "putOutDate" DESC, "districtCode" LIMIT $2`,
      [getSeoulDate(this.clock.now()), MAX_DUE_COLLECTION_COUNT, scope],
    );
  }
}
