import type { PlanRecord } from '@holgabun/contracts/disposal-plans/plans';
import type { EntityManager } from 'typeorm';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import type { DisposalPlanEntity } from './disposal-plan.entity.ts';
import { getRecordParameters, LINKED_RECORD_SQL } from './plan-sources.ts';

export interface PlanRecordRow extends Omit<PlanRecord, 'deadlineAt'> {
  deadlineAt: Date | null;
  /** Null unless the record is a post. */
  availableUntil: Date | null;
  /** When the first side of a post's reservation marked Picked up. */
  pickupMarkedAt: Date | null;
}

/**
 * The owner's confirmation alone makes a post picked up, because waiting 48 hours for the picker's
 * would leave the line on the crew's list. A post that is deleted afterwards stays picked up.
 */
const RECORDS_SQL = `
  SELECT link."recordId" AS id, link."recordType",
    CASE WHEN post."pickedUpAt" IS NOT NULL OR request."confirmedById" = post."userId" THEN 'picked_up'
      ELSE coalesce(record.status, 'deleted') END AS status,
    coalesce(record."isActive", false) AS "isActive",
    record."pendingAction", record.date, record."amountKrw", record."deadlineAt",
    post."availableUntil", request."confirmedAt" AS "pickupMarkedAt"
  FROM disposal_plan_records link
  LEFT JOIN LATERAL (${LINKED_RECORD_SQL}) record ON true
  LEFT JOIN share_posts post ON post.id = link."recordId"
  LEFT JOIN pickup_requests request ON request."postId" = post.id
    AND request."confirmedById" IS NOT NULL
    AND (request.status <> 'declined' OR request."declineReason" = 'post_deleted')
  WHERE link."planId" = :planId`;

export async function findRecordsById(
  manager: EntityManager,
  { id: planId, userId }: DisposalPlanEntity,
  now: Date,
): Promise<Map<string, PlanRecordRow>> {
  const [sql, values] = manager.dataSource.driver.escapeQueryWithParameters(RECORDS_SQL, {
    ...getRecordParameters(now),
    planId,
    userId,
    now,
  });
  const rows = await queryRows<PlanRecordRow>(manager, prepareStatement(sql), values);
  return new Map(rows.map((row) => [row.id, row]));
}
