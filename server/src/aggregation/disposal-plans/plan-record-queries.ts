import type { PlanRecord } from '@holgabun/contracts/disposal-plans/plans';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';
import type { DisposalPlanEntity } from './disposal-plan.entity.ts';
import { getRecordParameters, LINKED_RECORD_SQL } from './plan-sources.ts';

export interface PlanRecordRow extends Omit<PlanRecord, 'deadlineAt'> {
  deadlineAt: Date | null;
  /** Null unless the record is a post. */
  availableUntil: Date | null;
  /** One side of a post's reservation has marked Picked up. */
  isPickupMarked: boolean;
}

/** Waiting 48 hours for the picker's confirmation would leave the item's line on the crew's list. */
const IS_CONFIRMED_BY_OWNER_SQL = `EXISTS (
  SELECT FROM pickup_requests
  WHERE "postId" = post.id AND status = 'accepted' AND "confirmedById" = post."userId")`;

// A post that is deleted after its pickup stays picked up.
const RECORDS_SQL = `
  SELECT link."recordId" AS id, link."recordType",
    CASE WHEN post."pickedUpAt" IS NOT NULL OR ${IS_CONFIRMED_BY_OWNER_SQL} THEN 'picked_up'
      ELSE coalesce(record.status, 'deleted') END AS status,
    coalesce(record."isActive", false) AS "isActive",
    record."pendingAction", record.date, record."amountKrw", record."deadlineAt",
    post."availableUntil", post."completesAt" IS NOT NULL AS "isPickupMarked"
  FROM disposal_plan_records link
  LEFT JOIN LATERAL (${LINKED_RECORD_SQL}) record ON true
  LEFT JOIN share_posts post ON post.id = link."recordId"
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
  const rows = await queryRows<PlanRecordRow>(manager, sql, values);
  return new Map(rows.map((row) => [row.id, row]));
}
