import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import type { EntityManager } from 'typeorm';
import { decodeNewestFirstCursor, toNewestFirstPage } from '../../platform/database/pagination.ts';
import { prepareStatement, queryRow } from '../../platform/database/sql.ts';
import { buildNotExpiredSql, getUnpaidCutoff } from './order-deadlines.ts';
import { toLineEntities } from './order-lines.ts';
import { OrderEntity } from './order.entity.ts';

interface OrderJson extends Omit<OrderEntity, 'lines' | 'createdAt'> {
  lines: OrderLine[];
  createdAt: string;
}

// One statement reads the orders and their lines, so an amendment shows in both or in neither.
// The driver decodes one JSON value faster than 16 columns in each row.
const USER_ORDERS_STATEMENT = prepareStatement(`
  SELECT array_to_json(ARRAY(
    SELECT page FROM (
      SELECT id, "userId", "addressId", address, "districtCode", "reservationNo", "totalKrw", "putOutDate",
        "expectedCollectionDate", "putOutLocation", status, "paymentId", "overdueReport", revision, "createdAt",
        ARRAY(SELECT line FROM order_lines line WHERE "orderId" = orders.id ORDER BY position) AS lines
      FROM orders
      WHERE "userId" = $1 AND ${buildNotExpiredSql('$2')} AND ("createdAt", id) < ($3, $4)
    ) page ORDER BY "createdAt" DESC, id DESC LIMIT $5
  )) AS orders`);

export async function listUserOrders(
  manager: EntityManager,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<OrderEntity>> {
  const { orders } = await queryRow<{ orders: OrderJson[] }>(manager, USER_ORDERS_STATEMENT, [
    userId,
    getUnpaidCutoff(now),
    ...decodeNewestFirstCursor(cursor),
    limit + 1,
  ]);
  const entities = orders.map((order) => ({
    ...order,
    createdAt: new Date(order.createdAt),
    lines: toLineEntities(order.id, order.lines),
  }));
  return toNewestFirstPage(entities, limit);
}
