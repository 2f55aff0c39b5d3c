import { toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { GRAMS_PER_KG } from '@holgabun/contracts/common/weight';
import { getTimeWindowEnd, TIME_WINDOWS } from '@holgabun/contracts/partners/time-windows';
import type { ActivitySource } from '../activity-source.ts';
import { SEOUL_TODAY_SQL } from '../../platform/database/sql.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import {
  buildOutstandingPayoutSql,
  buildPayoutEarningsSql,
} from '../../partners/payouts/payout-sources.ts';
import { OPEN_PICKUP_SQL } from './clothes-pickup.entity.ts';

/** The SQL form of `isPickupUnclaimed` and `isPickupMissed`. */
const ACTIVITY_STATUS_SQL = `CASE WHEN ${OPEN_PICKUP_SQL} AND "pickupDate" <= ${SEOUL_TODAY_SQL}
  THEN 'unclaimed' WHEN "pickupDeadlineAt" <= :now THEN 'missed' ELSE status END`;

/** A window ends at the same time on every date. */
const REFERENCE_DATE = '2000-01-01';

const WINDOW_END_CASES_SQL = TIME_WINDOWS.map((timeWindow) => {
  const endMs =
    getTimeWindowEnd(REFERENCE_DATE, timeWindow).getTime() -
    toSeoulInstant(REFERENCE_DATE).getTime();
  return `WHEN '${timeWindow}' THEN interval '${endMs} milliseconds'`;
}).join(' ');

/** The instant at which `isPickupClaimable` turns false. */
const CLAIM_DEADLINE_SQL = `("pickupDate" + CASE "pickupWindow" ${WINDOW_END_CASES_SQL}
  ELSE interval '1 day' END) AT TIME ZONE 'Asia/Seoul'`;

const IS_ACTIVE_SQL = `(status = 'booked' OR ${buildOutstandingPayoutSql('pickup.id')})`;

const SUMMARY_SQL = `jsonb_build_object(
  'bags', bags, 'estKg', "estimatedGrams"::numeric / ${GRAMS_PER_KG}) AS summary`;

const JOB_COLUMNS_SQL = `id, status, ${SUMMARY_SQL}, "pickupDate" AS date,
  "pickupWindow" AS "timeWindow", false AS "isSameDay", address, NULL AS "photoIds",
  "payoutKrw" AS "amountKrw", NULL AS "closesAt", "createdAt"`;

export const CLOTHES_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, ${ACTIVITY_STATUS_SQL} AS status, ${IS_ACTIVE_SQL} AS "isActive", '' AS title,
      bags AS "itemCount", "pickupDate" AS date, "payoutKrw" AS "amountKrw", "createdAt",
      CASE WHEN ${ACTIVITY_STATUS_SQL} IN ('unclaimed', 'missed') THEN 'reschedule' END
        AS "pendingAction"
    FROM clothes_pickups pickup WHERE "userId" = :userId`,
};

export const CLOTHES_JOB_SOURCE: JobSource = {
  kind: 'clothes',
  openJobsSql: `
    SELECT ${JOB_COLUMNS_SQL}, "userId", "districtCode" FROM clothes_pickups
    WHERE ${OPEN_PICKUP_SQL} AND :now < ${CLAIM_DEADLINE_SQL}`,
  assignmentsSql: `
    SELECT ${JOB_COLUMNS_SQL}, CASE WHEN ${IS_ACTIVE_SQL} THEN 'active' ELSE 'finished' END AS state
    FROM clothes_pickups pickup WHERE "partnerId" = :partnerId`,
  stopsSql: `
    SELECT id, status, ${SUMMARY_SQL}, "pickupWindow" AS "timeWindow", address, "userId", "threadId"
    FROM clothes_pickups
    WHERE "partnerId" = :partnerId AND status = 'booked' AND "pickupDate" = :date`,
  earningsSql: buildPayoutEarningsSql('clothes_pickups', SUMMARY_SQL),
};
