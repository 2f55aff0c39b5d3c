import type { ActivitySource } from '../activity-source.ts';
import { SEOUL_TODAY_SQL } from '../../platform/database/sql.ts';
import {
  DUE_FOR_SCHEDULING_SQL,
  getDeadlineParameters,
  NOT_EXPIRED_SQL,
} from './order-deadlines.ts';

/** Home must not call an order scheduled after the crew has left it behind. */
const ACTIVITY_STATUS_SQL = `CASE
  WHEN ${DUE_FOR_SCHEDULING_SQL} THEN 'scheduled'
  WHEN status = 'scheduled' AND "collectionFailure" IS NOT NULL THEN 'collection_failed'
  ELSE status END`;

const PENDING_ACTION_SQL = `CASE
  WHEN status = 'pending_payment' THEN 'pay'
  WHEN ${ACTIVITY_STATUS_SQL} = 'collection_failed' THEN 'reschedule'
  WHEN ${ACTIVITY_STATUS_SQL} = 'scheduled' AND "putOutDate" >= ${SEOUL_TODAY_SQL} THEN 'put_out'
  END`;

export const ORDER_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id,
      ${ACTIVITY_STATUS_SQL} AS status,
      ${PENDING_ACTION_SQL} AS "pendingAction",
      status NOT IN ('collected', 'refunded') AS "isActive",
      items -> 0 ->> 'itemName' AS title,
      items -> 0 ->> 'englishName' AS "englishTitle",
      jsonb_array_length(items) AS "itemCount",
      "putOutDate" AS date,
      "totalKrw" AS "amountKrw",
      "createdAt"
    FROM orders WHERE "userId" = :userId AND ${NOT_EXPIRED_SQL}`,
  hasEnglishTitle: true,
  getParameters: getDeadlineParameters,
};
