import { GRAMS_PER_KG } from '@holgabun/contracts/common/weight';
import type { ActivitySource } from '../activity-source.ts';
import { SEOUL_TODAY_SQL } from '../../platform/database/sql.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import {
  buildOutstandingPayoutSql,
  buildPayoutEarningsSql,
} from '../../partners/payouts/payout-sql.ts';
import { OPEN_PICKUP_SQL } from './clothes-pickup.entity.ts';

/** The SQL form of `isPickupUnclaimed`. */
const ACTIVITY_STATUS_SQL = `CASE WHEN ${OPEN_PICKUP_SQL} AND "pickupDate" <= ${SEOUL_TODAY_SQL}
  THEN 'unclaimed' ELSE status END`;

const IS_ACTIVE_SQL = `(status = 'booked' OR ${buildOutstandingPayoutSql('pickup.id')})`;

const SUMMARY_SQL = `jsonb_build_object(
  'bags', bags, 'estKg', "estimatedGrams"::numeric / ${GRAMS_PER_KG}) AS summary`;

const JOB_COLUMNS_SQL = `id, status, ${SUMMARY_SQL}, "pickupDate" AS date,
  NULL::text AS "timeWindow", false AS "isSameDay", address, NULL AS "photoIds",
  "payoutKrw" AS "amountKrw", NULL AS "closesAt", "createdAt"`;

export const CLOTHES_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, ${ACTIVITY_STATUS_SQL} AS status, ${IS_ACTIVE_SQL} AS "isActive", '' AS title,
      bags AS "itemCount", "pickupDate" AS date, "payoutKrw" AS "amountKrw", "createdAt",
      CASE WHEN ${ACTIVITY_STATUS_SQL} = 'unclaimed' THEN 'reschedule' END AS "pendingAction"
    FROM clothes_pickups pickup WHERE "userId" = :userId`,
};

export const CLOTHES_JOB_SOURCE: JobSource = {
  kind: 'clothes',
  openJobsSql: `
    SELECT ${JOB_COLUMNS_SQL}, "userId", "districtCode" FROM clothes_pickups
    WHERE ${OPEN_PICKUP_SQL}
      AND "pickupDate" >= ${SEOUL_TODAY_SQL}`,
  assignmentsSql: `
    SELECT ${JOB_COLUMNS_SQL}, CASE WHEN ${IS_ACTIVE_SQL} THEN 'active' ELSE 'finished' END AS state
    FROM clothes_pickups pickup WHERE "partnerId" = :partnerId`,
  stopsSql: `
    SELECT id, status, ${SUMMARY_SQL}, NULL::text AS "timeWindow", address, "userId",
      NULL::uuid AS "threadId"
    FROM clothes_pickups
    WHERE "partnerId" = :partnerId AND status = 'booked' AND "pickupDate" = :date`,
  earningsSql: buildPayoutEarningsSql('clothes_pickups', SUMMARY_SQL),
};
