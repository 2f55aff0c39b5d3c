import { addDuration } from '@holgabun/contracts/common/seoul-time';
import { getSmsDueAt, getUrgency } from '@holgabun/contracts/messaging/notification-urgency';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { JOB_DIGEST_INTERVAL_MS } from '@holgabun/contracts/messaging/sms';
import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import type { EntityManager } from 'typeorm';
import type { NewSmsMessage } from '../sms/sms.service.ts';

const NEW_JOB_TYPES = PARTNER_KINDS.map((kind): NotificationType => `${kind}_job_posted`);

interface DueEscalationRow extends NewSmsMessage {
  needsSms: boolean;
}

interface DueDigestRow {
  userId: string;
  jobCount: number;
}

/** A new-job alert can have more recipients than one statement has parameters, so the rows are one JSON value. */
export async function insertNotifications(
  manager: EntityManager,
  notifications: { type: NotificationType }[],
  createdAt: Date,
): Promise<void> {
  const rows = notifications.map((row) => ({
    ...row,
    smsDueAt: getSmsDueAt(row.type, createdAt),
    isUrgentOnce: getUrgency(row.type) === 'urgent_once',
  }));
  await manager.query(
    `INSERT INTO notifications
       (id, "userId", type, "recordType", "recordId", params, "createdAt", "smsDueAt")
     SELECT gen_random_uuid(), "userId", type, "recordType", "recordId", coalesce(params, '{}'), $2,
       CASE WHEN "isUrgentOnce" AND (
         SELECT count(*) FROM notifications earlier
         WHERE earlier."recordId" = added."recordId" AND earlier.type = added.type
       ) > 0 THEN NULL ELSE "smsDueAt" END
     FROM jsonb_to_recordset($1) AS added ("userId" uuid, type text, "recordType" text,
       "recordId" uuid, params jsonb, "smsDueAt" timestamptz, "isUrgentOnce" boolean)`,
    [JSON.stringify(rows), createdAt],
  );
}

/**
 * Clears `smsDueAt` of the due notifications and returns them, oldest first. One needs an SMS if it
 * is unread, is the newest of its record and type in the batch, and its user has neither opted out
 * nor deleted the account.
 */
export function claimDueEscalations(
  manager: EntityManager,
  now: Date,
  batchSize: number,
): Promise<DueEscalationRow[]> {
  return manager.query(
    `WITH claimed AS (
       UPDATE notifications SET "smsDueAt" = NULL
       WHERE id = ANY(ARRAY(
         SELECT id FROM notifications WHERE "smsDueAt" <= $1
         ORDER BY "smsDueAt" LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
       ))
       RETURNING *
     )
     SELECT "userId", type, params,
       "readAt" IS NULL AND "isUrgentSmsEnabled" IS NOT FALSE AND "deletionRequestedAt" IS NULL
         AND row_number() OVER (
           PARTITION BY "userId", "recordId", type ORDER BY claimed."createdAt" DESC
         ) = 1 AS "needsSms"
     FROM claimed JOIN users ON users.id = "userId" LEFT JOIN sms_settings USING ("userId")
     ORDER BY claimed."createdAt"`,
    [now, batchSize],
  );
}

/**
 * Counts each subscriber's unread new-job alerts from their `digestStartsAt` to `endsAt`, within
 * the last day. Skips a subscriber whose last digest is unsent or under 30 minutes old.
 */
export function listDueDigests(
  manager: EntityManager,
  now: Date,
  endsAt: Date,
): Promise<DueDigestRow[]> {
  return manager.query(
    `SELECT settings."userId", alerts."jobCount"
     FROM sms_settings settings JOIN users ON users.id = settings."userId", LATERAL (
       SELECT count(DISTINCT "recordId")::integer AS "jobCount" FROM notifications
       WHERE "userId" = settings."userId" AND type = ANY($1) AND "readAt" IS NULL
         AND "createdAt" >= greatest(settings."digestStartsAt", $2::timestamptz - interval '1 day')
         AND "createdAt" < $2
     ) alerts
     WHERE settings."isJobDigestEnabled" AND alerts."jobCount" > 0
       AND users."deletionRequestedAt" IS NULL AND NOT EXISTS (
       SELECT FROM sms_messages
       WHERE "userId" = settings."userId" AND type = 'job_digest'
         AND "createdAt" > $2::timestamptz - interval '1 day'
         AND (status = 'queued' OR coalesce("sentAt", "createdAt") > $3)
     )`,
    [NEW_JOB_TYPES, endsAt, addDuration(now, -JOB_DIGEST_INTERVAL_MS)],
  );
}
