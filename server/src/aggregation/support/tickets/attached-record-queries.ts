import type { ActivityRecordType, RecordType } from '@holgabun/contracts/common/records';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../platform/database/sql.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';

type AttachableRecordType = ActivityRecordType | Extract<RecordType, `${string}_job`>;

// A partner can ask about a job that is not theirs yet. The ticket shows nothing of the record.
const IS_PARTNER_SQL = '"userId" <> $2 AND EXISTS (SELECT 1 FROM partners WHERE "userId" = $2)';

/** The rows that the user `$2` can attach. A share post is public. */
const ATTACHABLE_ROWS_SQL: Record<AttachableRecordType, string> = {
  disposal_plan: 'disposal_plans WHERE "userId" = $2',
  order: 'orders WHERE "userId" = $2',
  share_post: 'share_posts WHERE true',
  pickup_request: `pickup_requests WHERE $2 IN ("pickerId", (SELECT "userId" FROM share_posts WHERE id = "postId"))`,
  carry_out: 'carry_out_requests WHERE "userId" = $2',
  sale_listing: 'sale_listings WHERE "userId" = $2',
  clothes_pickup: 'clothes_pickups WHERE "userId" = $2',
  donation: 'donations WHERE "userId" = $2',
  construction_report: 'construction_reports WHERE "userId" = $2',
  carry_out_job: `carry_out_requests WHERE ${IS_PARTNER_SQL}`,
  sale_job: `sale_listings WHERE ${IS_PARTNER_SQL}`,
  clothes_job: `clothes_pickups WHERE ${IS_PARTNER_SQL}`,
};

const RECORD_TYPE_SQL = Object.entries(ATTACHABLE_ROWS_SQL)
  .map(
    ([recordType, rowsSql]) => `SELECT '${recordType}' AS "recordType" FROM ${rowsSql} AND id = $1`,
  )
  .join(' UNION ALL ');

/** Returns the type under which `userId` sees the record. Throws a 404 for one that they cannot attach. */
export async function getAttachedRecordType(
  manager: EntityManager,
  userId: string,
  recordId: string,
): Promise<RecordType> {
  const [row] = await queryRows<{ recordType: RecordType }>(manager, RECORD_TYPE_SQL, [
    recordId,
    userId,
  ]);
  if (!row) {
    throw new NotFoundError('record', recordId);
  }
  return row.recordType;
}
