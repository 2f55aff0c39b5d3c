import type { EntityManager } from 'typeorm';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import type { PartnerEntity } from '../accounts/partner.entity.ts';
import { requireApprovedPartner } from '../accounts/partners.service.ts';

interface BoardPartner extends Pick<PartnerEntity, 'id' | 'status' | 'kinds' | 'regions'> {
  hiddenUserIds: string[];
}

/** An array of the user `$1` and the users who share a block with them. No job passes between these. */
export const HIDDEN_USER_IDS_SQL = `ARRAY(
  SELECT $1::uuid
  UNION ALL SELECT "blockedId" FROM user_blocks WHERE "blockerId" = $1
  UNION ALL SELECT "blockerId" FROM user_blocks WHERE "blockedId" = $1)`;

const BOARD_PARTNER_STATEMENT = prepareStatement(`
  SELECT id, status, kinds, regions, ${HIDDEN_USER_IDS_SQL} AS "hiddenUserIds"
  FROM partners WHERE "userId" = $1`);

/** Throws unless the partner is approved. */
export async function getBoardPartner(
  manager: EntityManager,
  userId: string,
): Promise<BoardPartner> {
  const [partner = null] = await queryRows<BoardPartner>(manager, BOARD_PARTNER_STATEMENT, [
    userId,
  ]);
  return requireApprovedPartner(partner);
}
