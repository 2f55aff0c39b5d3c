import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';

export interface UpcomingOrderRow {
  id: string;
  reservationNo: string;
  neighborhood: string;
  putOutDate: string;
}

/** Lists a district's uncollected orders from `firstDate` on. The index `orders_uncollected` covers the condition. */
export function listUpcomingOrders(
  manager: EntityManager,
  districtCode: string,
  firstDate: string,
): Promise<UpcomingOrderRow[]> {
  return queryRows<UpcomingOrderRow>(
    manager,
    `SELECT id, "reservationNo", address ->> 'neighborhood' AS neighborhood, "putOutDate"
     FROM orders
     WHERE status IN ('paid', 'scheduled') AND "districtCode" = $1 AND "putOutDate" >= $2
     ORDER BY "putOutDate", neighborhood, "reservationNo"`,
    [districtCode, firstDate],
  );
}
