import type { OperatorPayoutQuery } from '@holgabun/contracts/billing/payouts';
import type { EntityManager } from 'typeorm';
import { decodeNewestFirstCursor } from '../../platform/database/pagination.ts';
import { queryRows } from '../../platform/database/sql.ts';
import { MISSING_PAYOUT_SQL } from './payout-sources.ts';
import type { PayoutEntity } from './payout.entity.ts';

/** The names and phone numbers are those of the accounts, and are empty after a purge. */
export interface PayoutRow extends PayoutEntity {
  sellerName: string;
  sellerPhone: string;
  isSellerDeleted: boolean;
  partnerName: string;
  partnerPhone: string;
  isPartnerDeleted: boolean;
}

const SELECT_PAYOUTS_SQL = `
  SELECT payout.*, seller."displayName" AS "sellerName", seller.phone AS "sellerPhone",
    seller."deletionRequestedAt" IS NOT NULL AS "isSellerDeleted",
    partner."businessName" AS "partnerName", partner_user.phone AS "partnerPhone",
    partner."isClosed" AS "isPartnerDeleted"
  FROM payouts payout
  JOIN partners partner ON partner.id = payout."partnerId"
  JOIN users partner_user ON partner_user.id = partner."userId"
  JOIN users seller ON seller.id = payout."userId"`;

/** Returns up to `limit + 1` rows, newest first. */
export function listPayoutRows(
  manager: EntityManager,
  { status, cursor, limit }: OperatorPayoutQuery,
  now: Date,
): Promise<PayoutRow[]> {
  const isOverdueFilter = status === 'overdue';
  return queryRows(
    manager,
    `${SELECT_PAYOUTS_SQL}
     WHERE ($1::text IS NULL OR payout.status = $1 OR ($1 = 'missing' AND ${MISSING_PAYOUT_SQL}))
       AND ($2::timestamptz IS NULL OR payout."dueAt" <= $2)
       AND (payout."createdAt", payout.id) < ($3, $4)
     ORDER BY payout."createdAt" DESC, payout.id DESC LIMIT $5`,
    [
      isOverdueFilter ? 'due' : status,
      isOverdueFilter ? now : null,
      ...decodeNewestFirstCursor(cursor),
      limit + 1,
    ],
  );
}

export async function findPayoutRow(
  manager: EntityManager,
  id: string,
): Promise<PayoutRow | undefined> {
  const [row] = await queryRows<PayoutRow>(manager, `${SELECT_PAYOUTS_SQL} WHERE payout.id = $1`, [
    id,
  ]);
  return row;
}
