import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import type { EntityManager } from 'typeorm';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { buildNotExpiredSql, getUnpaidCutoff } from './order-deadlines.ts';
import { toLineEntities } from './order-lines.ts';
import { OrderEntity } from './order.entity.ts';

interface OrderRow extends Omit<OrderEntity, 'lines'> {
  lines: OrderLine[];
}

// One statement reads the orders and their lines, so an amendment shows in both or in neither.
const USER_ORDERS_STATEMENT = prepareStatement(`
  SELECT id, "userId", "addressId", address, "districtCode", "reservationNo", "totalKrw", "putOutDate",
    "expectedCollectionDate", "putOutLocation", status, "paymentId", "overdueReport", revision, "createdAt",
    (SELECT coalesce(json_agg(line ORDER BY position), '[]') FROM order_lines line WHERE "orderId" = orders.id) AS lines
  FROM orders
  WHERE "userId" = $1 AND ${buildNotExpiredSql('$2')} AND ("createdAt", id) < ($3, $4)
  ORDER BY "createdAt" DESC, id DESC LIMIT $5`);

export async function listUserOrders(
  manager: EntityManager,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<OrderEntity>> {
  const rows = await queryRows<OrderRow>(manager, USER_ORDERS_STATEMENT, [
    userId,
    getUnpaidCutoff(now),
    ...decodeNewestFirstCursor(cursor),
    limit + 1,
  ]);
  return mapPage(toNewestFirstPage(rows, limit), (row) => ({
    ...row,
    lines: toLineEntities(row.id, row.lines),
  }));
}
