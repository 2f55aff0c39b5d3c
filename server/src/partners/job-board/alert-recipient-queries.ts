import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { getCoveringRegions, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';
import { HIDDEN_USER_IDS_SQL } from './board-partner-queries.ts';

interface RecipientFilter {
  kind: PartnerKind;
  type: NotificationType;
  jobId: string;
  userId: string;
  districtCode: string;
  excludedPartnerId?: string;
  postedAt?: string;
}

/**
 * Returns the covering partners who have no notification of `type` for `jobId` since `postedAt`.
 * Returns none after the customer's deletion request, because an alert must not outlive the purge.
 */
export function listAlertRecipients(
  manager: EntityManager,
  { kind, type, jobId, userId, districtCode, excludedPartnerId, postedAt }: RecipientFilter,
): Promise<{ userId: string }[]> {
  return queryRows(
    manager,
    `SELECT "userId" FROM partners
     WHERE status = 'approved' AND regions && $2 AND $3 = ANY(kinds) AND id IS DISTINCT FROM $4
       AND "userId" <> ALL(${HIDDEN_USER_IDS_SQL})
       AND EXISTS (SELECT FROM users WHERE users.id = $1 AND "deletionRequestedAt" IS NULL)
     EXCEPT
     SELECT "userId" FROM notifications WHERE "recordId" = $5 AND type = $6 AND "createdAt" >= $7`,
    [
      userId,
      getCoveringRegions(districtCode),
      kind,
      excludedPartnerId ?? null,
      jobId,
      type,
      postedAt ?? '-infinity',
    ],
  );
}
