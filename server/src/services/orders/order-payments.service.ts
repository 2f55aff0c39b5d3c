import type { Refund } from '@holgabun/contracts/billing/payments';
import {
  getDistrictPrefix,
  RESERVATION_SERIAL_LENGTH,
} from '@holgabun/contracts/orders/reservation-number';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import {
  buildColumnsSql,
  prepareStatement,
  queryRow,
  queryRows,
} from '../../platform/database/sql.ts';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../billing/payments/payable-registry.service.ts';
import { formatSmsDate } from '../../messaging/sms/sms-text.ts';
import { SmsService } from '../../messaging/sms/sms.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../platform/status-history/status-history.service.ts';
import { isOrderExpired } from './order-deadlines.ts';
import { OrderStatusService } from './order-status.service.ts';
import { OrderEntity } from './order.entity.ts';

// The multiplier is coprime with 10, so the first 10^8 sequence values give distinct serials,
// and neighbouring orders differ in many digits: a miswritten digit does not name the next order.
const NEXT_SERIAL_SQL = `lpad(
  (nextval('reservation_serials') * 61803399 % ${10 ** RESERVATION_SERIAL_LENGTH})::text,
  ${RESERVATION_SERIAL_LENGTH}, '0')`;

@Injectable()
export class OrderPaymentsService implements PayableHandler, OnModuleInit {
  readonly payableType = 'order';
  readonly description = '대형폐기물 신고필증';

  constructor(
    private readonly clock: Clock,
    private readonly orderStatus: OrderStatusService,
    private readonly payables: PayableRegistry,
    private readonly sms: SmsService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.payables.registerHandler(this);
  }

  async lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null> {
    const [order] = await queryRows<OrderEntity>(
      manager,
      prepareStatement(
        `SELECT ${buildColumnsSql(manager, OrderEntity)} FROM orders WHERE id = $1 FOR UPDATE`,
      ),
      [orderRef],
    );
    if (!order || isOrderExpired(order, this.clock.now())) {
      return null;
    }
    return {
      userId: order.userId,
      amountDueKrw: order.status === 'pending_payment' ? order.totalKrw : null,
      markPaid: (paymentId) => this.markPaid(manager, order, paymentId),
    };
  }

  async completeRefund(manager: EntityManager, refund: Refund): Promise<void> {
    const order = await this.orderStatus.lockOrder(manager, { id: refund.orderRef });
    await this.orderStatus.changeStatus(manager, [order], {
      status: 'refunded',
      actor: SYSTEM_ACTOR,
    });
    await this.orderStatus.notifyResidents(manager, [order], 'order_refunded');
  }

  private async markPaid(
    manager: EntityManager,
    order: OrderEntity,
    paymentId: string,
  ): Promise<void> {
    const { reservationNo } = await queryRow<{ reservationNo: string }>(
      manager,
      prepareStatement(`UPDATE orders SET status = 'paid', "paymentId" = $2, "reservationNo" = $3 || ${NEXT_SERIAL_SQL}
       WHERE id = $1 RETURNING "reservationNo"`),
      [order.id, paymentId, getDistrictPrefix(order.districtCode)],
    );
    await this.statusHistory.recordChange(manager, [order.id], {
      status: 'paid',
      actor: { type: 'resident', id: order.userId },
    });
    await this.orderStatus.scheduleIfDue(manager, { ...order, status: 'paid' });

    const text =
      `대형폐기물 예약번호는 ${reservationNo}, 배출일은 ${formatSmsDate(order.putOutDate)}이에요. ` +
      '번호를 품목마다 적어 붙여 주세요.';
    await this.sms.enqueueMessage(manager, order.userId, text);
  }
}
