import { RESERVATION_GRACE_PERIOD_MS } from '@holgabun/contracts/share/share-rules';
import type { ActivitySource } from '../activity-source.ts';
import { buildSeoulDateSql } from '../../platform/database/sql.ts';

const RESERVATION_EXPIRY_SQL = `"availableUntil" + interval '${RESERVATION_GRACE_PERIOD_MS} milliseconds'`;
const IS_RESERVATION_EXPIRED_SQL = `"completesAt" IS NULL AND ${RESERVATION_EXPIRY_SQL} <= :now`;
const RESERVATION_DEADLINE_SQL = `coalesce("completesAt", ${RESERVATION_EXPIRY_SQL})`;

// The SQL forms of `getCurrentPostStatus` and `getCurrentRequestState`.
const POST_STATUS_SQL = `CASE
  WHEN status = 'open' AND "availableUntil" <= :now THEN 'expired'
  WHEN status = 'reserved' AND "completesAt" <= :now THEN 'picked_up'
  WHEN status = 'reserved' AND ${IS_RESERVATION_EXPIRED_SQL} THEN 'expired'
  ELSE status END`;
const REQUEST_STATUS_SQL = `CASE
  WHEN request.status = 'pending' AND post."availableUntil" <= :now THEN 'declined'
  WHEN request.status = 'accepted' AND post."completesAt" <= :now THEN 'done'
  WHEN request.status = 'accepted' AND ${IS_RESERVATION_EXPIRED_SQL} THEN 'declined'
  ELSE request.status END`;

const POST_ACTION_SQL = `CASE
  WHEN ${POST_STATUS_SQL} = 'open' AND EXISTS (
    SELECT FROM pickup_requests WHERE "postId" = share_posts.id AND status = 'pending'
  ) THEN 'choose_picker'
  WHEN ${POST_STATUS_SQL} = 'reserved' AND EXISTS (
    SELECT FROM pickup_requests
    WHERE "postId" = share_posts.id AND status = 'accepted' AND "confirmedById" <> :userId
  ) THEN 'confirm_pickup'
  END`;
const REQUEST_ACTION_SQL = `CASE
  WHEN ${REQUEST_STATUS_SQL} = 'accepted' AND "confirmedById" <> :userId THEN 'confirm_pickup'
  END`;

export const SHARE_POST_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT id, ${POST_STATUS_SQL} AS status, ${POST_STATUS_SQL} IN ('open', 'reserved') AS "isActive",
      title, NULL AS "itemCount", ${buildSeoulDateSql('"availableUntil"')} AS date,
      NULL AS "amountKrw", "createdAt", ${POST_ACTION_SQL} AS "pendingAction",
      CASE status
        WHEN 'open' THEN "availableUntil" WHEN 'reserved' THEN ${RESERVATION_DEADLINE_SQL}
      END AS "deadlineAt"
    FROM share_posts WHERE "userId" = :userId AND status <> 'deleted'`,
  hasDeadline: true,
};

export const PICKUP_REQUEST_ACTIVITY_SOURCE: ActivitySource = {
  selectSql: `
    SELECT request.id, ${REQUEST_STATUS_SQL} AS status,
      ${REQUEST_STATUS_SQL} IN ('pending', 'accepted') AS "isActive",
      post.title, NULL AS "itemCount", ${buildSeoulDateSql('post."availableUntil"')} AS date,
      NULL AS "amountKrw", request."createdAt", ${REQUEST_ACTION_SQL} AS "pendingAction",
      CASE request.status
        WHEN 'pending' THEN post."availableUntil" WHEN 'accepted' THEN ${RESERVATION_DEADLINE_SQL}
      END AS "deadlineAt"
    FROM pickup_requests request JOIN share_posts post ON post.id = request."postId"
    WHERE request."pickerId" = :userId AND NOT EXISTS (
      SELECT FROM user_blocks
      WHERE ("blockerId", "blockedId") IN ((:userId, post."userId"), (post."userId", :userId))
    )`,
  hasDeadline: true,
};
