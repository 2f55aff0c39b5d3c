import type { ActivitySource } from '../activity-source.ts';

/** A condition on `donations`. */
export const AWAITING_VALUATION_SQL = `status = 'collected' AND "isReceiptRequested"`;

export const DONATION_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, status, status = 'booked' OR (${AWAITING_VALUATION_SQL}) AS "isActive",
      kind AS title, boxes AS "itemCount", coalesce("collectedDate", "pickupDate") AS date,
      "amountKrw", "createdAt", NULL AS "pendingAction"
    FROM donations WHERE "userId" = :userId`,
};
