import type { PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import { InvalidStatusError } from '../../platform/http/api-error.ts';
import { AmendmentsService } from '../orders/amendments/amendments.service.ts';
import { OrderDatesService } from '../orders/order-dates.service.ts';
import { OrderNotifier } from '../orders/order-notifier.service.ts';
import { buildScopeCondition, type ScopedOperator } from '../orders/order-scope.ts';
import { OrderStatusService } from '../orders/order-status.service.ts';
import { OrdersService } from '../orders/orders.service.ts';

@Injectable()
export class OrderCorrectionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly amendments: AmendmentsService,
    private readonly auditLog: AuditLogService,
    private readonly notifier: OrderNotifier,
    private readonly orderDates: OrderDatesService,
    private readonly orders: OrdersService,
    private readonly orderStatus: OrderStatusService,
    private readonly putOutDates: PutOutDatesService,
  ) {}

  async listPutOutDates(scope: DistrictScope, id: string): Promise<PutOutDateList> {
    const order = await this.orders.getOrder({ id, ...buildScopeCondition(scope) });
    return this.putOutDates.listPutOutDates(this.dataSource.manager, order.address);
  }

  /** Unlike its resident, an operator can move an order that has a collected line. */
  moveOrder({ operatorId, scope }: ScopedOperator, id: string, putOutDate: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, {
        id,
        ...buildScopeCondition(scope),
      });
      if (!canAmendOrder(order)) {
        throw new InvalidStatusError(`status must be paid or scheduled, received ${order.status}`);
      }
      const previousDate = order.putOutDate;
      if (putOutDate === previousDate) {
        return;
      }
      await this.putOutDates.getPutOutDate(manager, order.address, putOutDate);
      await this.orderDates.moveOrder(manager, order, putOutDate, {
        type: 'operator',
        id: operatorId,
      });
      await this.notifier.notifyResidents(manager, [order], 'order_date_moved', { previousDate });
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'reschedule',
        targetType: 'order',
        targetId: id,
        details: { putOutDate },
      });
    });
  }

  /** Refunds the line. Removing the last line cancels the order. */
  removeLine({ operatorId, scope }: ScopedOperator, id: string, lineId: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const order = await this.orderStatus.lockOrder(manager, {
        id,
        ...buildScopeCondition(scope),
      });
      const { refundKrw } = await this.amendments.reduceLines(
        manager,
        order,
        [{ lineId, qty: 0 }],
        { type: 'operator', id: operatorId },
      );
      if (order.status === 'cancelled') {
        await this.notifier.notifyResidents(manager, [order], 'order_cancelled');
      }
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'remove_line',
        targetType: 'order',
        targetId: id,
        details: { refundKrw },
      });
    });
  }
}
