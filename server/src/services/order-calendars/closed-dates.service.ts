import { removeDuplicates } from '@holgabun/contracts/common/fields';
import { toRowList } from '@holgabun/contracts/common/imports';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import {
  type CalendarWithHolidays,
  findFirstOpenDate,
  isOpenDate,
} from '@holgabun/contracts/districts/calendar-rules';
import type {
  ClosedDate,
  MoveOrdersRequest,
  MoveOrdersResult,
} from '@holgabun/contracts/districts/closed-dates';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { OrderDatesService } from '../orders/order-dates.service.ts';
import { OrderNotifier } from '../orders/order-notifier.service.ts';
import { OrderStatusService } from '../orders/order-status.service.ts';
import { listUpcomingOrders, type UpcomingOrderRow } from './closed-date-queries.ts';

/** Finds and moves the orders whose date a change of the district's calendar has closed. */
@Injectable()
export class ClosedDatesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly putOutDates: PutOutDatesService,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly orderNotifier: OrderNotifier,
  ) {}

  async listClosedDates(districtCode: string): Promise<ClosedDate[]> {
    const calendar = await this.putOutDates.getCalendar(this.dataSource.manager, districtCode);
    const rows = await this.listAffectedOrders(districtCode, calendar);
    const now = this.clock.now();
    return removeDuplicates(rows.map((row) => row.putOutDate)).map((date) => {
      const orders = rows
        .filter((row) => row.putOutDate === date)
        .map(({ id, reservationNo, neighborhood }) => ({
          id,
          reservationNo,
          neighborhood,
          nextDate: findFirstOpenDate(calendar, neighborhood, date, now) ?? null,
        }));
      return { date, orders: toRowList(orders) };
    });
  }

  /** Each order commits alone, so a repeat of an interrupted request moves only the rest. */
  async moveOrders(
    operatorId: string,
    districtCode: string,
    { closedDate, earliestDate = closedDate }: MoveOrdersRequest,
  ): Promise<MoveOrdersResult> {
    const calendar = await this.putOutDates.getCalendar(this.dataSource.manager, districtCode);
    const rows = await this.listAffectedOrders(districtCode, calendar);
    const result = { movedCount: 0, remainingCount: 0 };
    for (const row of rows.filter(({ putOutDate }) => putOutDate === closedDate)) {
      const newDate = findFirstOpenDate(calendar, row.neighborhood, earliestDate, this.clock.now());
      if (!newDate) {
        result.remainingCount += 1;
      } else if (await this.moveOrder(operatorId, row, newDate)) {
        result.movedCount += 1;
      }
    }
    return result;
  }

  private async listAffectedOrders(
    districtCode: string,
    calendar: CalendarWithHolidays,
  ): Promise<UpcomingOrderRow[]> {
    const today = getSeoulDate(this.clock.now());
    const rows = await listUpcomingOrders(this.dataSource.manager, districtCode, today);
    return rows.filter((row) => !isOpenDate(calendar, row.neighborhood, row.putOutDate));
  }

  /** Returns false if the order was cancelled, collected or moved after `row` was read. */
  private moveOrder(operatorId: string, row: UpcomingOrderRow, newDate: string): Promise<boolean> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, { id: row.id });
      if (!canAmendOrder(order) || order.putOutDate !== row.putOutDate) {
        return false;
      }
      await this.orderDates.moveOrder(manager, order, newDate, {
        type: 'operator',
        id: operatorId,
      });
      await this.orderNotifier.notifyResidents(manager, [order], 'order_date_moved', {
        previousDate: row.putOutDate,
      });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'update',
        targetType: 'order',
        targetId: order.id,
        details: { reservationNo: row.reservationNo, putOutDate: newDate },
      });
      return true;
    });
  }
}
