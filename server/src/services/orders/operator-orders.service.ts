import type {
  CollectionListQuery,
  OperatorOrder,
  OperatorOrderDetail,
  OperatorOrderQuery,
} from '@holgabun/contracts/orders/operator-orders';
import type { OrderStatus } from '@holgabun/contracts/orders/order-rules';
import type { Page } from '@holgabun/contracts/common/pagination';
import { normalizePhone } from '@holgabun/contracts/common/phone';
import { normalizeReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { Injectable } from '@nestjs/common';
import { DataSource, In, type SelectQueryBuilder } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { findNewestFirstPage } from '../../platform/database/pagination.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import {
  DUE_FOR_SCHEDULING_SQL,
  getDeadlineParameters,
  NOT_EXPIRED_SQL,
} from './order-deadlines.ts';
import { OrderEntity } from './order.entity.ts';
import { toOrder } from './order-responses.ts';
import { OrdersService } from './orders.service.ts';

const ADDRESS_COLLATOR = new Intl.Collator('ko', { numeric: true });

// No index lists both kinds of scheduled order. This bound lets the scan skip the newer paid orders.
const NEWEST_SCHEDULED_SQL = `
  SELECT max("createdAt") FROM (
    SELECT max("createdAt") AS "createdAt" FROM orders WHERE status = 'scheduled'
    UNION ALL SELECT max("createdAt") FROM orders WHERE ${DUE_FOR_SCHEDULING_SQL} GROUP BY "putOutDate"
  ) newest`;

function filterByStatus(queryBuilder: SelectQueryBuilder<OrderEntity>, status: OrderStatus): void {
  if (status === 'scheduled') {
    queryBuilder
      .andWhere(`(status = 'scheduled' OR ${DUE_FOR_SCHEDULING_SQL})`)
      .andWhere(`"createdAt" <= (${NEWEST_SCHEDULED_SQL})`);
  } else {
    queryBuilder.andWhere(`status = :status AND NOT ${DUE_FOR_SCHEDULING_SQL}`, { status });
  }
}

/** The operator's view of orders. */
@Injectable()
export class OperatorOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly orders: OrdersService,
    private readonly users: UsersService,
  ) {}

  async listOrders({
    cursor,
    limit,
    q,
    status,
    ...filters
  }: OperatorOrderQuery): Promise<Page<OperatorOrder>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(OrderEntity, 'orders')
      .where({ ...filters, ...(await this.getSearchFilter(q)) })
      .andWhere(NOT_EXPIRED_SQL, getDeadlineParameters(this.clock.now()));
    if (status) {
      filterByStatus(queryBuilder, status);
    }
    const page = await findNewestFirstPage(queryBuilder, { cursor, limit });
    return { ...page, items: await this.toOperatorOrders(page.items) };
  }

  async getOrder(id: string): Promise<OperatorOrderDetail> {
    const order = await this.orders.getOrder({ id });
    const contacts = await this.users.findContacts(this.dataSource.manager, [order.userId]);
    return { ...order, resident: contacts.get(order.userId) ?? null };
  }

  /** Everything that a crew picks up in one district on one day, in address order. */
  async getCollectionList(
    operatorId: string,
    query: CollectionListQuery,
  ): Promise<Page<OperatorOrder>> {
    const { manager } = this.dataSource;
    const orders = await manager.findBy(OrderEntity, {
      ...query,
      status: In(['paid', 'scheduled', 'collected']),
    });
    orders.sort((first, second) =>
      ADDRESS_COLLATOR.compare(first.address.roadAddress, second.address.roadAddress),
    );
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'view',
      targetType: 'collection_list',
      details: query,
    });
    return { items: await this.toOperatorOrders(orders), nextCursor: null };
  }

  private async getSearchFilter(
    searchText?: string,
  ): Promise<{ userId?: string; reservationNo?: string }> {
    if (!searchText) {
      return {};
    }
    const phone = normalizePhone(searchText);
    const userId = phone && (await this.users.findUserIdByPhone(this.dataSource.manager, phone));
    return userId
      ? { userId }
      : { reservationNo: normalizeReservationNo(searchText) ?? searchText };
  }

  private async toOperatorOrders(orders: OrderEntity[]): Promise<OperatorOrder[]> {
    const now = this.clock.now();
    const contacts = await this.users.findContacts(
      this.dataSource.manager,
      orders.map((order) => order.userId),
    );
    return orders.map((order) => ({
      ...toOrder(order, now),
      resident: contacts.get(order.userId) ?? null,
    }));
  }
}
