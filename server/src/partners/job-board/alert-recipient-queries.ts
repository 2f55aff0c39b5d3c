import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { getCoveringRegions, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';

interface RecipientFilter {
  kind: PartnerKind;
  type: NotificationType;
  jobId: string;
  userId: string;
  districtCode: string;
  excludedPartnerId?: string;
  postedAt?: string;
}

/** Returns the covering partners who have no notification of `type` for `jobId` since `postedAt`. */
export function listAlertRecipients(
  manager: EntityManager,
  { kind, type, jobId, userId, districtCode, excludedPartnerId, postedAt }: RecipientFilter,
): Promise<{ userId: string }[]> {
  return queryRows(
    manager,
    `SELECT "userId" FROM partners
     WHERE status = 'approved' AND regions && $1 AND $2 = ANY(kinds) AND "userId" <> $3
       AND id IS DISTINCT FROM $4
       AND EXISTS (SELECT FROM users WHERE users.id = $3 AND "deletionRequestedAt" IS NULL)
     EXCEPT
     SELECT "userId" FROM notifications WHERE "recordId" = $5 AND type = $6 AND "createdAt" >= $7`,
    [
      getCoveringRegions(districtCode),
      kind,
      userId,
      excludedPartnerId ?? null,
      jobId,
      type,
      postedAt ?? '-infinity',
    ],
  );
}
