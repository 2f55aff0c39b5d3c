import type { EntityManager } from 'typeorm';

/** A new-job alert can have more recipients than one statement has parameters, so the rows are one JSON value. */
export async function insertNotifications(
  manager: EntityManager,
  notifications: object[],
  createdAt: Date,
): Promise<void> {
  await manager.query(
    `INSERT INTO notifications (id, "userId", type, "recordType", "recordId", params, "createdAt")
     SELECT gen_random_uuid(), "userId", type, "recordType", "recordId", coalesce(params, '{}'), $2
     FROM jsonb_populate_recordset(NULL::notifications, $1)`,
    [JSON.stringify(notifications), createdAt],
  );
}
