import { randomInt } from 'node:crypto';
import type { Refund } from '@holgabun/contracts/billing/payments';
import { calculateUncollectedTotal } from '@holgabun/contracts/orders/order-rules';
import {
  getDistrictPrefix,
  RESERVATION_SERIAL_LENGTH,
} from '@holgabun/contracts/orders/reservation-number';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../billing/payments/payable-registry.service.ts';
import { RefundsService } from '../../billing/payments/refunds.service.ts';
import { SmsService } from '../../messaging/sms/sms.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { OrderDatesService } from './order-dates.service.ts';
import { loadLines } from './order-lines.ts';
import { OrderNotifier } from './order-notifier.service.ts';
import { OrderStatusService } from './order-status.service.ts';
import { ORDER_LIFECYCLE, OrderEntity } from './order.entity.ts';

/**
 * The serial is random, so that no number can be derived from another. If two transactions pick the
 * same one, the unique constraint fails one of them, and the next query of its payment repeats it.
 */
async function generateReservationNo(
  manager: EntityManager,
  districtCode: string,
): Promise<string> {
  let reservationNo: string;
  do {
    const serial = String(randomInt(10 ** RESERVATION_SERIAL_LENGTH));
    reservationNo =
      getDistrictPrefix(districtCode) + serial.padStart(RESERVATION_SERIAL_LENGTH, '0');
  } while (await manager.existsBy(OrderEntity, { reservationNo }));
  return reservationNo;
}

@Injectable()
export class OrderPaymentsService implements PayableHandler, OnModuleInit {
  readonly description = '대형폐기물 신고필증';

  constructor(
    private readonly notifier: OrderNotifier,
    private readonly orderDates: OrderDatesService,
    private readonly orderStatus: OrderStatusService,
    private readonly payables: PayableRegistry,
    private readonly refunds: RefundsService,
    private readonly sms: SmsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.payables.registerHandler('order', this);
  }

  async lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null> {
    const [order] = await this.orderStatus.lockOrdersWithoutLines(manager, { id: orderRef });
    if (!order) {
      return null;
    }
    const { id: recordId, userId, totalKrw, districtCode } = order;
    if (order.status !== 'pending_payment') {
      return { userId, recordId, duePayment: null };
    }
    return {
      userId,
      recordId,
      duePayment: {
        amountKrw: totalKrw,
        districtCode,
        markPaid: (paymentId) => this.markPaid(manager, order, paymentId),
      },
    };
  }

  /** Only the last refund of a cancelled order changes it. An amendment has reported its own refund. */
  async completeRefund(manager: EntityManager, { recordId }: Refund): Promise<void> {
    const order = await this.orderStatus.lockOrder(manager, { id: recordId });
    if (order.status !== 'cancelled' || (await this.refunds.hasPendingRefund(manager, recordId))) {
      return;
    }
    await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
      status: 'refunded',
      actor: SYSTEM_ACTOR,
    });
    const amountKrw = calculateUncollectedTotal(order.lines);
    if (amountKrw > 0) {
      await this.notifier.notifyResidents(manager, [order], 'order_refunded', { amountKrw });
    }
  }

  private async markPaid(
    manager: EntityManager,
    order: OrderEntity,
    paymentId: string,
  ): Promise<void> {
    const reservationNo = await generateReservationNo(manager, order.districtCode);
    await this.statusHistory.changeStatus(manager, ORDER_LIFECYCLE, [order], {
      status: 'paid',
      actor: { type: 'resident', id: order.userId },
      fields: { paymentId, reservationNo },
    });
    // An order for tomorrow can be created before midnight and paid after it.
    const putOutDate = await this.orderDates.resolvePutOutDate(manager, order, order.putOutDate);
    if (putOutDate !== order.putOutDate) {
      await loadLines(manager, [order]);
      await this.orderDates.moveOrder(manager, order, putOutDate, SYSTEM_ACTOR);
      await this.notifier.notifyResidents(manager, [order], 'order_rescheduled');
    }
    await this.orderStatus.scheduleIfDue(manager, order);

    await this.sms.enqueueMessages(manager, [
      { userId: order.userId, type: 'order_paid', params: { reservationNo, date: putOutDate } },
    ]);
  }
}
