import type { ActivitySource } from '../activity/activity.service.ts';

export const CONSTRUCTION_ACTIVITY_SOURCE: ActivitySource = {
  recordType: 'construction_report',
  selectSql: `
    SELECT id, status, status = 'submitted' AS "isActive", address->>'roadAddress' AS title,
      NULL AS "itemCount", "startDate" AS date, NULL AS "amountKrw", "createdAt",
      NULL AS "pendingAction"
    FROM construction_reports WHERE "userId" = :userId`,
};
