import { hasPermission, type OperatorRole } from '@holgabun/contracts/identity/permissions';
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
import { assertDistrictInScope, type DistrictScope } from '../../platform/http/district-scope.ts';
import {
  DUE_FOR_SCHEDULING_SQL,
  getDeadlineParameters,
  NOT_EXPIRED_SQL,
} from './order-deadlines.ts';
import { loadLines } from './order-lines.ts';
import { buildScopeCondition } from './order-scope.ts';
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

export interface OrderViewer {
  role: OperatorRole;
  scope: DistrictScope;
}

function canIdentifyResidents({ role }: OrderViewer): boolean {
  return hasPermission(role, 'read_orders');
}

/** Reads orders for operators, within the viewer's districts. */
@Injectable()
export class OperatorOrderQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly orders: OrdersService,
    private readonly users: UsersService,
  ) {}

  async listOrders(
    viewer: OrderViewer,
    { cursor, limit, q, status, ...filters }: OperatorOrderQuery,
  ): Promise<Page<OperatorOrder>> {
    const queryBuilder = this.dataSource
      .createQueryBuilder(OrderEntity, 'orders')
      .where({ ...filters, ...(await this.getSearchFilter(q)) })
      .andWhere(NOT_EXPIRED_SQL, getDeadlineParameters(this.clock.now()));
    if (viewer.scope) {
      queryBuilder.andWhere(buildScopeCondition(viewer.scope));
    }
    if (status) {
      filterByStatus(queryBuilder, status);
    }
    const page = await findNewestFirstPage(queryBuilder, { cursor, limit });
    return { ...page, items: await this.toOperatorOrders(viewer, page.items) };
  }

  async getOrder(viewer: OrderViewer, id: string): Promise<OperatorOrderDetail> {
    const order = await this.orders.getOrder({ id, ...buildScopeCondition(viewer.scope) });
    if (!canIdentifyResidents(viewer)) {
      // A reason is an operator's free text, which can name the resident.
      const history = order.history.map((change) => ({ ...change, reason: null }));
      return { ...order, history, pendingPayment: null, resident: null };
    }
    // Only the payer receives `checkoutUrl`.
    const pendingPayment = order.pendingPayment && { ...order.pendingPayment, checkoutUrl: null };
    const contacts = await this.users.findContacts(this.dataSource.manager, [order.userId]);
    return { ...order, pendingPayment, resident: contacts.get(order.userId) ?? null };
  }

  /** Lists the paid orders of one district and put-out date, in address order. */
  async getCollectionList(
    operatorId: string,
    viewer: OrderViewer,
    query: CollectionListQuery,
    auditAction: 'view' | 'export' = 'view',
  ): Promise<Page<OperatorOrder>> {
    assertDistrictInScope(viewer.scope, query.districtCode);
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
      action: auditAction,
      targetType: 'collection_list',
      details: query,
    });
    return { items: await this.toOperatorOrders(viewer, orders), nextCursor: null };
  }

  async toOperatorOrders(viewer: OrderViewer, orders: OrderEntity[]): Promise<OperatorOrder[]> {
    const now = this.clock.now();
    const { manager } = this.dataSource;
    await loadLines(manager, orders);
    const userIds = canIdentifyResidents(viewer) ? orders.map((order) => order.userId) : [];
    const contacts = await this.users.findContacts(manager, userIds);
    return orders.map((order) => ({
      ...toOrder(order, now),
      resident: contacts.get(order.userId) ?? null,
    }));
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
}
