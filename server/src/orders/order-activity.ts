import type { ActivitySource } from '../activity/activity.service.ts';
import {
  DUE_FOR_SCHEDULING_SQL,
  getDeadlineParameters,
  NOT_EXPIRED_SQL,
} from './order-deadlines.ts';

export const ORDER_ACTIVITY_SOURCE: ActivitySource = {
  recordType: 'order',
  selectSql: `
    SELECT id,
      CASE WHEN ${DUE_FOR_SCHEDULING_SQL} THEN 'scheduled' ELSE status END AS status,
      status NOT IN ('collected', 'refunded') AS "isActive",
      items -> 0 ->> 'itemName' AS title,
      jsonb_array_length(items) AS "itemCount",
      "putOutDate" AS date,
      "totalKrw" AS "amountKrw",
      "createdAt"
    FROM orders WHERE "userId" = :userId AND ${NOT_EXPIRED_SQL}`,
  getParameters: getDeadlineParameters,
};
