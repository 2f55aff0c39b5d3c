import { ACCEPTANCE_DURATION_MS } from '@holgabun/contracts/sales/sale-rules';
import type { ActivitySource } from '../activity-source.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import {
  buildOutstandingPayoutSql,
  buildPayoutEarningsSql,
} from '../../partners/payouts/payout-sources.ts';

export const ACCEPTANCE_DEADLINE_SQL = `"closesAt" + interval '${ACCEPTANCE_DURATION_MS} milliseconds'`;

/** The SQL form of `getCurrentSaleStatus`. */
const CURRENT_STATUS_SQL = `CASE
  WHEN listing.status <> 'bidding' OR :now < "closesAt" THEN listing.status
  WHEN "bidCount" = 0 THEN 'closed_no_bid'
  WHEN :now < ${ACCEPTANCE_DEADLINE_SQL} THEN 'bidding'
  ELSE 'expired' END`;

const ACTIVITY_STATUS_SQL = `CASE WHEN "pickupDeadlineAt" <= :now THEN 'missed'
  ELSE ${CURRENT_STATUS_SQL} END`;

const IS_ACTIVE_SQL = `(${CURRENT_STATUS_SQL} IN ('bidding', 'accepted')
  OR ${buildOutstandingPayoutSql('listing.id')})`;

const PENDING_ACTION_SQL = `CASE
  WHEN ${CURRENT_STATUS_SQL} = 'bidding' AND "bidCount" > 0 THEN 'choose_bid'
  WHEN listing.status = 'accepted' AND "proposedPriceKrw" IS NOT NULL THEN 'answer_price'
  WHEN "pickupDeadlineAt" <= :now THEN 'reschedule'
  END`;

const DEADLINE_SQL = `CASE
  WHEN ${CURRENT_STATUS_SQL} <> 'bidding' THEN NULL
  WHEN :now < "closesAt" THEN "closesAt"
  ELSE ${ACCEPTANCE_DEADLINE_SQL} END`;

const SUMMARY_SQL = `jsonb_build_object(
  'category', category, 'brand', brand, 'ageYears', "ageYears", 'condition', condition,
  'qty', qty) AS summary`;

const JOB_COLUMNS_SQL = `listing.id, listing.status, ${SUMMARY_SQL}, "collectionDate" AS date,
  "collectionSlot" AS "timeWindow", false AS "isSameDay", address, "photoIds", listing."createdAt"`;

export const SALE_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, ${ACTIVITY_STATUS_SQL} AS status, ${IS_ACTIVE_SQL} AS "isActive", category AS title,
      NULL AS "itemCount", "collectionDate" AS date, "priceKrw" AS "amountKrw", "createdAt",
      ${PENDING_ACTION_SQL} AS "pendingAction", ${DEADLINE_SQL} AS "deadlineAt"
    FROM sale_listings listing WHERE "userId" = :userId`,
  hasDeadline: true,
};

export const SALE_JOB_SOURCE: JobSource = {
  kind: 'purchase',
  // Without coalesce the planner expects few open rows, and sorts the region in place of using the index.
  openJobsSql: `
    SELECT ${JOB_COLUMNS_SQL}, bid."amountKrw", "closesAt", "userId", "districtCode"
    FROM sale_listings listing
    LEFT JOIN bids bid ON bid."listingId" = listing.id AND bid."partnerId" = :partnerId
    WHERE listing.status = 'bidding' AND coalesce(:now < "closesAt", false)`,
  assignmentsSql: `
    SELECT ${JOB_COLUMNS_SQL}, bid."amountKrw", "closesAt", 'offered' AS state
    FROM sale_listings listing JOIN bids bid ON bid."listingId" = listing.id
    WHERE bid."partnerId" = :partnerId AND listing.status = 'bidding'
      AND :now < ${ACCEPTANCE_DEADLINE_SQL}
    UNION ALL
    SELECT ${JOB_COLUMNS_SQL}, "priceKrw", NULL,
      CASE WHEN ${IS_ACTIVE_SQL} THEN 'active' ELSE 'finished' END
    FROM sale_listings listing WHERE "partnerId" = :partnerId`,
  stopsSql: `
    SELECT id, status, ${SUMMARY_SQL}, "collectionSlot" AS "timeWindow", address, "userId", "threadId"
    FROM sale_listings
    WHERE "partnerId" = :partnerId AND status = 'accepted' AND "collectionDate" = :date`,
  earningsSql: buildPayoutEarningsSql('sale_listings', SUMMARY_SQL),
};
