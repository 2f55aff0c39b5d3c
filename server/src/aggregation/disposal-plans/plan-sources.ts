import type { PlanRecordType } from '@holgabun/contracts/disposal-plans/plans';
import type { ActivitySource } from '../../services/activity-source.ts';
import { CARRY_OUT_ACTIVITY_SOURCE } from '../../services/carry-out/carry-out-sources.ts';
import { CLOTHES_ACTIVITY_SOURCE } from '../../services/clothes/clothes-sources.ts';
import { DONATION_ACTIVITY_SOURCE } from '../../services/donations/donation-sources.ts';
import { ORDER_ACTIVITY_SOURCE } from '../../services/orders/order-sources.ts';
import { SALE_ACTIVITY_SOURCE } from '../../services/sales/sale-sources.ts';
import { SHARE_POST_ACTIVITY_SOURCE } from '../../services/share/share-sources.ts';

/** A plan reads its records through their own sources, which apply each service's deadlines. */
const RECORD_SOURCES: Record<PlanRecordType, ActivitySource> = {
  order: ORDER_ACTIVITY_SOURCE,
  share_post: SHARE_POST_ACTIVITY_SOURCE,
  sale_listing: SALE_ACTIVITY_SOURCE,
  clothes_pickup: CLOTHES_ACTIVITY_SOURCE,
  donation: DONATION_ACTIVITY_SOURCE,
  carry_out: CARRY_OUT_ACTIVITY_SOURCE,
};

/** Selects the record of `link`, a row of disposal_plan_records. A deleted record gives no row. */
export const LINKED_RECORD_SQL = Object.entries(RECORD_SOURCES)
  .map(
    ([recordType, { selectSql, hasDeadline }]) => `
      SELECT source.status, "isActive", "pendingAction"::text, date::date, "amountKrw"::integer,
        ${hasDeadline ? '"deadlineAt"' : 'NULL::timestamptz'} AS "deadlineAt"
      FROM (${selectSql}) source
      WHERE link."recordType" = '${recordType}' AND source.id = link."recordId"`,
  )
  .join(' UNION ALL ');

export function getRecordParameters(now: Date): Record<string, unknown> {
  return Object.assign(
    {},
    ...Object.values(RECORD_SOURCES).map((source) => source.getParameters?.(now)),
  );
}

/**
 * A condition on `source`, a row of another activity source: the plan's card replaces its card.
 * A record that is still active when its plan has ended, such as an unpaid sale, shows again.
 */
export const REPLACED_BY_PLAN_SQL = `EXISTS (
  SELECT FROM disposal_plan_records link JOIN disposal_plans plan ON plan.id = link."planId"
  WHERE link."recordId" = source.id
    AND (plan.status IN ('pending_payment', 'active') OR NOT source."isActive"))`;

const RECORD_SUMMARY_SQL = `
  SELECT min(record.status) FILTER (WHERE link."recordType" = 'order') AS "orderStatus",
    min("amountKrw") FILTER (
      WHERE link."recordType" = 'order' AND record.status NOT IN ('cancelled', 'refunded')
    ) AS "amountKrw",
    coalesce(min("pendingAction") FILTER (WHERE link."recordType" = 'order'), min("pendingAction"))
      AS "pendingAction",
    min("deadlineAt") FILTER (WHERE "deadlineAt" > :now) AS "deadlineAt"
  FROM disposal_plan_records link, LATERAL (${LINKED_RECORD_SQL}) record
  WHERE link."planId" = plan.id`;

const ITEM_SUMMARY_SQL = `
  SELECT count(*) AS "itemCount", (array_agg(name ORDER BY position))[1] AS title,
    (array_agg("englishName" ORDER BY position))[1] AS "englishTitle"
  FROM disposal_plan_items WHERE "planId" = plan.id`;

/** Applies the payment or the deletion of the order, whether or not a job has stored it. */
const STATUS_SQL = `CASE
  WHEN plan.status <> 'pending_payment' OR "orderStatus" = 'pending_payment' THEN plan.status
  WHEN "orderStatus" IS NULL THEN 'expired'
  ELSE 'active' END`;

export const PLAN_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, ${STATUS_SQL} AS status, ${STATUS_SQL} IN ('pending_payment', 'active') AS "isActive",
      CASE WHEN plan.status IN ('pending_payment', 'active') THEN "pendingAction" END
        AS "pendingAction",
      title, "englishTitle", "itemCount", "deadlineDate" AS date, "amountKrw", "deadlineAt",
      "createdAt"
    FROM disposal_plans plan,
      LATERAL (${RECORD_SUMMARY_SQL}) record_summary, LATERAL (${ITEM_SUMMARY_SQL}) item_summary
    WHERE "userId" = :userId`,
  hasEnglishTitle: true,
  hasDeadline: true,
  getParameters: getRecordParameters,
};
