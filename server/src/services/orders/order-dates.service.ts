import { calculateExpectedCollectionDate } from '@holgabun/contracts/districts/calendar-rules';
import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import { canRescheduleOrder } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { Clock } from '../../platform/clock.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import {
  incrementRevision,
  listUncollectedLines,
  NO_COLLECTION_RESULT,
  setCollectionState,
} from './order-lines.ts';
import { toOrder } from './order-responses.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';

/** Changes the put-out date of locked orders. */
@Injectable()
export class OrderDatesService {
  constructor(
    private readonly clock: Clock,
    private readonly orderStatus: OrderStatusService,
    private readonly putOutDates: PutOutDatesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async rescheduleOrder(
    manager: EntityManager,
    order: OrderEntity,
    putOutDate: string,
    actor: Actor,
  ): Promise<void> {
    await this.assertNewDate(manager, order, putOutDate);
    await this.moveOrder(manager, order, putOutDate, actor);
  }

  /** Unlike `rescheduleOrder`, it leaves the checks of the status and the date to the caller. */
  async moveOrder(
    manager: EntityManager,
    order: OrderEntity,
    putOutDate: string,
    actor: Actor,
  ): Promise<void> {
    await this.statusHistory.recordChange(manager, [order.id], { status: 'rescheduled', actor });
    await incrementRevision(manager, [order]);
    await this.setPutOutDate(manager, order, putOutDate);
  }

  async assertNewDate(
    manager: EntityManager,
    order: OrderEntity,
    putOutDate: string,
  ): Promise<void> {
    if (!canRescheduleOrder(toOrder(order, this.clock.now()))) {
      throw new InvalidStatusError(
        `putOutDate can change only while no line is collected, or after a failed collection; status is ${order.status}`,
      );
    }
    await this.putOutDates.getPutOutDate(manager, order.address, putOutDate);
  }

  /** Returns `putOutDate`, or the first date on offer when `putOutDate` is today or earlier. */
  async resolvePutOutDate(
    manager: EntityManager,
    order: OrderEntity,
    putOutDate: string,
  ): Promise<string> {
    const earliestDate = getEarliestPutOutDate(this.clock.now());
    if (putOutDate >= earliestDate) {
      return putOutDate;
    }
    const { items } = await this.putOutDates.listPutOutDates(manager, order.address);
    return items[0]?.date ?? earliestDate;
  }

  /** Writes a date that the caller has checked. The new date clears the failures and the report of the old one. */
  async setPutOutDate(
    manager: EntityManager,
    order: OrderEntity,
    putOutDate: string,
  ): Promise<void> {
    const calendar = await this.putOutDates.getCalendar(manager, order.districtCode);
    const fields = {
      putOutDate,
      expectedCollectionDate: calculateExpectedCollectionDate(calendar, putOutDate),
      overdueReport: null,
    };
    await manager.update(OrderEntity, order.id, fields);
    Object.assign(order, fields);
    await setCollectionState(manager, listUncollectedLines(order), NO_COLLECTION_RESULT);
    await this.orderStatus.scheduleIfDue(manager, order);
  }
}
