import { UNPAID_ORDER_LIFETIME_MS } from '@holgabun/contracts/orders/order-rules';
import type { ActivitySource } from '../activity-source.ts';
import { SEOUL_TODAY_SQL } from '../../platform/database/sql.ts';
import {
  DUE_FOR_SCHEDULING_SQL,
  getDeadlineParameters,
  NOT_EXPIRED_SQL,
} from './order-deadlines.ts';

const LINES_SQL = `
  SELECT count(*)::integer AS "lineCount",
    (array_agg("itemName" ORDER BY position))[1] AS "firstItemName",
    (array_agg("englishName" ORDER BY position))[1] AS "firstEnglishName",
    bool_or("collectionFailure" IS NOT NULL) AS "hasFailure",
    bool_or("collectedAt" IS NULL AND "feeKrw" > 0) AS "hasRefundableLine"
  FROM order_lines WHERE "orderId" = orders.id`;

/** A failed or late collection does not show as scheduled, nor a cancellation without money as refunded. */
const ACTIVITY_STATUS_SQL = `CASE
  WHEN status = 'scheduled' AND "hasFailure" THEN 'collection_failed'
  WHEN status IN ('paid', 'scheduled') AND "expectedCollectionDate" < ${SEOUL_TODAY_SQL} THEN 'overdue'
  WHEN ${DUE_FOR_SCHEDULING_SQL} THEN 'scheduled'
  WHEN status = 'refunded' AND NOT "hasRefundableLine" THEN 'cancelled'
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
      "firstItemName" AS title,
      "firstEnglishName" AS "englishTitle",
      "lineCount" AS "itemCount",
      "putOutDate" AS date,
      "totalKrw" AS "amountKrw",
      CASE WHEN status = 'pending_payment'
        THEN "createdAt" + interval '${UNPAID_ORDER_LIFETIME_MS} milliseconds' END AS "deadlineAt",
      "createdAt"
    FROM orders, LATERAL (${LINES_SQL}) lines
    WHERE "userId" = :userId AND ${NOT_EXPIRED_SQL}`,
  hasEnglishTitle: true,
  hasDeadline: true,
  getParameters: getDeadlineParameters,
};
