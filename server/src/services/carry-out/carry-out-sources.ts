import type { ActivitySource } from '../activity-source.ts';
import { buildSeoulDateSql } from '../../platform/database/sql.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import { CURRENT_STATUS_SQL } from './requests/request-state.ts';

const IS_OPEN_SQL = `request.status IN ('open', 'quoted') AND request."expiresAt" > :now`;
const SUMMARY_SQL = `jsonb_build_object('items', items, 'floor', floor, 'hasLift', "hasLift") AS summary`;

const JOB_COLUMNS_SQL = `
  request.id, ${SUMMARY_SQL}, date, "sameDay" AS "isSameDay", address, "photoIds", request."createdAt",
  CASE WHEN status = 'booked' AND "startedAt" IS NOT NULL THEN 'started' ELSE status END AS status,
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
  SELECT ${JOB_COLUMNS_SQL}, "priceKrw", CASE status WHEN 'booked' THEN 'active' ELSE 'finished' END
  FROM carry_out_requests request WHERE "partnerId" = :partnerId`;

const EARNINGS_SQL = `
  SELECT entry.id, request.id AS "jobId", ${SUMMARY_SQL}, entry."amountKrw",
    ${buildSeoulDateSql('entry."createdAt"')} AS date,
    CASE WHEN "settlementId" IS NOT NULL THEN 'settled'
      WHEN "settlementReadyAt" <= :now THEN 'ready' ELSE 'pending' END AS status
  FROM ledger_entries entry JOIN carry_out_requests request ON request.id = entry."requestId"
  WHERE entry."partnerId" = :partnerId`;

const PENDING_ACTION_SQL = `CASE
  WHEN ${CURRENT_STATUS_SQL} = 'quoted' THEN 'choose_quote'
  WHEN status = 'done' AND "settlementReadyAt" > :now THEN 'confirm_completion'
  END`;

// A completed job stays active while it awaits the resident's confirmation or a dispute's decision.
const ACTIVITY_SQL = `
  SELECT id, ${CURRENT_STATUS_SQL} AS status,
    (${IS_OPEN_SQL}) OR status = 'booked'
      OR (status = 'done' AND coalesce("settlementReadyAt" > :now, true)) AS "isActive",
    items AS title, NULL AS "itemCount", date, "priceKrw" AS "amountKrw", "createdAt",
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
  earningsSql: EARNINGS_SQL,
};
