import type { ActivitySource } from '../activity-source.ts';

export const CONSTRUCTION_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, status, status = 'submitted' AS "isActive", address->>'roadAddress' AS title,
      NULL AS "itemCount", "startDate" AS date, NULL AS "amountKrw", "createdAt",
      NULL AS "pendingAction"
    FROM construction_reports WHERE "userId" = :userId`,
};
