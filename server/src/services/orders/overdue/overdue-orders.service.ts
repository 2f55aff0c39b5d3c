import type { OverdueOrderQuery } from '@holgabun/contracts/collections/collection-lists';
import { calendarDateSchema, idSchema } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { OperatorOrder } from '@holgabun/contracts/orders/operator-orders';
import { Injectable } from '@nestjs/common';
import { DataSource, LessThan } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../../platform/clock.ts';
import { decodeCursor, toPage } from '../../../platform/database/pagination.ts';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import {
  OperatorOrderQueriesService,
  type OrderViewer,
} from '../operator-order-queries.service.ts';
import { buildScopeCondition } from '../order-scope.ts';
import { OrderEntity } from '../order.entity.ts';

const ANSWERED_SQL = `status = 'scheduled' AND "overdueReport" IS NOT NULL`;
const UNANSWERED_SQL = `status IN ('paid', 'scheduled') AND "overdueReport" IS NULL`;

const cursorSchema = z
  .tuple([z.boolean(), calendarDateSchema, idSchema])
  .transform(([isAnswered, date, id]) => ({ isAnswered, date, id }));
type Cursor = z.infer<typeof cursorSchema>;

/** The clerk's queue of open orders whose expected collection date has passed. */
@Injectable()
export class OverdueOrdersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly operatorOrders: OperatorOrderQueriesService,
  ) {}

  /** Lists the orders with an answer and then the others, each from the longest overdue on. */
  async listOrders(viewer: OrderViewer, query: OverdueOrderQuery): Promise<Page<OperatorOrder>> {
    const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : undefined;
    const orders: OrderEntity[] = [];
    if (query.answer !== 'unanswered' && (!cursor || cursor.isAnswered)) {
      orders.push(...(await this.findOrders(ANSWERED_SQL, viewer.scope, query, cursor)));
    }
    if (!query.answer || query.answer === 'unanswered') {
      const start = cursor?.isAnswered ? undefined : cursor;
      orders.push(...(await this.findOrders(UNANSWERED_SQL, viewer.scope, query, start)));
    }
    const page = toPage(orders, query.limit, (order) => [
      order.overdueReport !== null,
      order.expectedCollectionDate,
      order.id,
    ]);
    return { ...page, items: await this.operatorOrders.toOperatorOrders(viewer, page.items) };
  }

  private findOrders(
    conditionSql: string,
    scope: DistrictScope,
    { answer, districtCode, limit }: OverdueOrderQuery,
    cursor: Cursor | undefined,
  ): Promise<OrderEntity[]> {
    const today = getSeoulDate(this.clock.now());
    const queryBuilder = this.dataSource
      .createQueryBuilder(OrderEntity, 'orders')
      .where({ expectedCollectionDate: LessThan(today), ...buildScopeCondition(scope) })
      .andWhere(conditionSql);
    if (districtCode) {
      queryBuilder.andWhere({ districtCode });
    }
    if (answer && answer !== 'unanswered') {
      queryBuilder.andWhere(`"overdueReport" ->> 'answer' = :answer`, { answer });
    }
    if (cursor) {
      queryBuilder.andWhere('("expectedCollectionDate", id) > (:date, :id)', cursor);
    }
    return queryBuilder
      .orderBy({ 'orders.expectedCollectionDate': 'ASC', 'orders.id': 'ASC' })
      .limit(limit + 1)
      .getMany();
  }
}
