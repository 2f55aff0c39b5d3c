import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { OrderLine } from '@holgabun/contracts/orders/orders';
import type { DataSource } from 'typeorm';
import {
  decodeNewestFirstCursor,
  mapPage,
  toNewestFirstPage,
} from '../../platform/database/pagination.ts';
import { buildColumnsSql, prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { getUnpaidCutoff, NOT_EXPIRED_SQL } from './order-deadlines.ts';
import { toLineEntities } from './order-lines.ts';
import { OrderEntity } from './order.entity.ts';

interface OrderRow extends Omit<OrderEntity, 'lines'> {
  lines: OrderLine[];
}

/** One statement reads the orders and their lines, so an amendment shows in both or in neither. */
export async function listUserOrders(
  { driver, manager }: DataSource,
  userId: string,
  { cursor, limit }: PageQuery,
  now: Date,
): Promise<Page<OrderEntity>> {
  const [sql, values] = driver.escapeQueryWithParameters(
    `SELECT ${buildColumnsSql(manager, OrderEntity)},
       (SELECT coalesce(json_agg(line ORDER BY position), '[]') FROM order_lines line WHERE "orderId" = orders.id) AS lines
     FROM orders
     WHERE "userId" = :userId AND ${NOT_EXPIRED_SQL} AND ("createdAt", id) < (:...cursorValues)
     ORDER BY "createdAt" DESC, id DESC LIMIT :rowLimit`,
    {
      userId,
      unpaidCutoff: getUnpaidCutoff(now),
      cursorValues: decodeNewestFirstCursor(cursor),
      rowLimit: limit + 1,
    },
  );
  const rows = await queryRows<OrderRow>(manager, prepareStatement(sql), values);
  return mapPage(toNewestFirstPage(rows, limit), (row) => ({
    ...row,
    lines: toLineEntities(row.id, row.lines),
  }));
}
