import type { ActivitySource } from '../activity-source.ts';
import { buildSeoulDateSql, SEOUL_TODAY_SQL } from '../../platform/database/sql.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import { STICKER_ORDER_CONDITION_SQL } from './requests/sticker-order-queries.ts';
import { IS_ENTRY_SETTLED_SQL } from '../../partners/settlements/settlement-queries.ts';

/** The SQL form of `applyDeadline`. */
const CURRENT_STATUS_SQL = `
  CASE WHEN request.status IN ('open', 'quoted') AND request."expiresAt" <= :now
    THEN 'expired' ELSE request.status END`;

/** The paid total less the refunds of claims. A cancelled booking shows the total that it had. */
const AMOUNT_SQL = `request."priceKrw" + "extraKrw" - CASE status WHEN 'done' THEN "refundKrw" ELSE 0 END`;

/** Only a request with a refund can have a compensation, which saves the others the subquery. */
const PARTNER_AMOUNT_SQL = `${AMOUNT_SQL} + CASE "refundKrw" WHEN 0 THEN 0 ELSE (
  SELECT coalesce(sum("amountKrw"), 0)::integer FROM ledger_entries
  WHERE "requestId" = request.id AND "isCompensation") END`;

const IS_OPEN_SQL = `request.status IN ('open', 'quoted') AND request."expiresAt" > :now`;
const SUMMARY_SQL = `jsonb_build_object('items', items, 'floor', floor, 'hasLift', "hasLift",
  'needsDismantling', "needsDismantling", 'needsLadderTruck', "needsLadderTruck") AS summary`;

const ASSIGNMENT_STATUS_SQL = `CASE WHEN status = 'booked' AND "startedAt" IS NOT NULL THEN 'started' ELSE status END`;

const JOB_COLUMNS_SQL = `
  request.id, ${SUMMARY_SQL}, date, "timeWindow", "sameDay" AS "isSameDay", address, "photoIds",
  request."createdAt",
  ${ASSIGNMENT_STATUS_SQL} AS status,
  CASE WHEN status IN ('open', 'quoted') THEN "expiresAt" END AS "closesAt"`;

const OPEN_JOBS_SQL = `
  SELECT ${JOB_COLUMNS_SQL}, "userId", "districtCode",
    (SELECT "priceKrw" FROM quotes WHERE "partnerId" = :partnerId AND "requestId" = request.id) AS "amountKrw"
  FROM carry_out_requests request WHERE ${IS_OPEN_SQL}`;

const ASSIGNMENTS_SQL = `
  SELECT ${JOB_COLUMNS_SQL}, quotes."priceKrw" AS "amountKrw", 'offered' AS state
  FROM quotes JOIN carry_out_requests request ON request.id = quotes."requestId"
  WHERE quotes."partnerId" = :partnerId AND ${IS_OPEN_SQL}
  UNION ALL
  SELECT ${JOB_COLUMNS_SQL}, ${PARTNER_AMOUNT_SQL},
    CASE status WHEN 'booked' THEN 'active' ELSE 'finished' END
  FROM carry_out_requests request WHERE "partnerId" = :partnerId`;

// An assignment that was started on an earlier date stays a stop until it is completed.
const STOPS_SQL = `
  SELECT id, ${ASSIGNMENT_STATUS_SQL} AS status, ${SUMMARY_SQL}, "timeWindow", address, "userId",
    (SELECT "threadId" FROM quotes WHERE quotes.id = request."chosenQuoteId") AS "threadId",
    ARRAY(
      SELECT "reservationNo" FROM orders
      WHERE ${STICKER_ORDER_CONDITION_SQL} AND "putOutDate" = request.date ORDER BY orders."createdAt"
    ) AS "reservationNos"
  FROM carry_out_requests request
  WHERE "partnerId" = :partnerId AND status = 'booked' AND (date = :date OR "startedAt" IS NOT NULL)`;

const EARNINGS_SQL = `
  SELECT entry.id, request.id AS "jobId", ${SUMMARY_SQL}, entry."amountKrw", "isCarriedForward",
    "isCompensation", ${buildSeoulDateSql('entry."createdAt"')} AS date,
    CASE WHEN ${IS_ENTRY_SETTLED_SQL} THEN 'settled'
      WHEN "settlementReadyAt" IS NULL THEN 'disputed'
      WHEN "settlementReadyAt" <= :now THEN 'ready' ELSE 'pending' END AS status
  FROM ledger_entries entry JOIN carry_out_requests request ON request.id = entry."requestId"
  WHERE entry."partnerId" = :partnerId`;

const PENDING_ACTION_SQL = `CASE
  WHEN ${CURRENT_STATUS_SQL} = 'quoted' THEN 'choose_quote'
  WHEN status = 'done' AND "settlementReadyAt" > :now THEN 'confirm_completion'
  WHEN status <> 'booked' THEN NULL
  WHEN EXISTS (SELECT FROM extra_charges WHERE "requestId" = request.id AND status = 'pending')
    THEN 'answer_extra_charge'
  WHEN "dateProposal"->>'proposedBy' = 'partner'
    AND CAST("dateProposal"->>'date' AS date) >= ${SEOUL_TODAY_SQL} THEN 'answer_date_proposal'
  END`;

// A completed request stays active while it awaits the resident's confirmation or a dispute's decision.
const ACTIVITY_SQL = `
  SELECT id, ${CURRENT_STATUS_SQL} AS status,
    (${IS_OPEN_SQL}) OR status = 'booked'
      OR (status = 'done' AND coalesce("settlementReadyAt" > :now, true)) AS "isActive",
    replace(items, chr(10), ', ') AS title, NULL AS "itemCount", date,
    ${AMOUNT_SQL} AS "amountKrw", "createdAt",
    ${PENDING_ACTION_SQL} AS "pendingAction",
    CASE WHEN ${IS_OPEN_SQL} THEN "expiresAt" ELSE "settlementReadyAt" END AS "deadlineAt"
  FROM carry_out_requests request WHERE "userId" = :userId`;

export const CARRY_OUT_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: ACTIVITY_SQL,
  hasDeadline: true,
};

export const CARRY_OUT_JOB_SOURCE: JobSource = {
  kind: 'carry_out',
  openJobsSql: OPEN_JOBS_SQL,
  assignmentsSql: ASSIGNMENTS_SQL,
  stopsSql: STOPS_SQL,
  hasReservationNos: true,
  earningsSql: EARNINGS_SQL,
};
