import type { StickerOrder } from '@holgabun/contracts/carry-out/carry-out';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../../platform/database/sql.ts';

/** Matches the paid, uncollected `orders` that have the resident, address and unit of `request`. */
export const STICKER_ORDER_CONDITION_SQL = `
  orders."userId" = request."userId" AND orders.status IN ('paid', 'scheduled')
  AND orders.address->>'roadAddress' = request.address->>'roadAddress'
  AND orders.address->>'unitDetail' = request.address->>'unitDetail'`;

export function listStickerOrders(
  manager: EntityManager,
  requestId: string,
): Promise<StickerOrder[]> {
  return queryRows(
    manager,
    `SELECT orders.id, "reservationNo", "putOutDate"
     FROM carry_out_requests request JOIN orders ON ${STICKER_ORDER_CONDITION_SQL}
     WHERE request.id = $1 ORDER BY orders."createdAt"`,
    [requestId],
  );
}
