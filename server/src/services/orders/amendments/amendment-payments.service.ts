import type { Refund } from '@holgabun/contracts/billing/payments';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../../billing/payments/payable-registry.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { isAmendmentPayable } from '../order-deadlines.ts';
import { OrderPaymentsService } from '../order-payments.service.ts';
import { OrderStatusService } from '../order-status.service.ts';
import { AmendmentApplicationService } from './amendment-application.service.ts';
import { OrderAmendmentEntity } from './order-amendment.entity.ts';

/** An increase is applied when its difference is paid. */
@Injectable()
export class AmendmentPaymentsService implements PayableHandler, OnModuleInit {
  readonly description = '대형폐기물 추가 수수료';

  constructor(
    private readonly clock: Clock,
    private readonly application: AmendmentApplicationService,
    private readonly orderPayments: OrderPaymentsService,
    private readonly orderStatus: OrderStatusService,
    private readonly payables: PayableRegistry,
  ) {}

  onModuleInit(): void {
    this.payables.registerHandler('order_amendment', this);
  }

  async lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null> {
    const reference = await manager.findOne(OrderAmendmentEntity, {
      select: { id: true, orderId: true },
      where: { id: orderRef },
    });
    if (!reference) {
      return null;
    }
    const order = await this.orderStatus.lockOrder(manager, { id: reference.orderId });
    // The amendment is read under the order's lock, because another transaction may have changed it.
    const amendment = await manager.findOneByOrFail(OrderAmendmentEntity, { id: orderRef });
    const { id: recordId, userId, districtCode } = order;
    if (!isAmendmentPayable(amendment, order, this.clock.now())) {
      return { userId, recordId, duePayment: null };
    }
    return {
      userId,
      recordId,
      duePayment: {
        amountKrw: amendment.amountDueKrw,
        districtCode,
        markPaid: () =>
          this.application.applyAmendment(manager, order, amendment, {
            type: 'resident',
            id: userId,
          }),
      },
    };
  }

  completeRefund(manager: EntityManager, refund: Refund): Promise<void> {
    return this.orderPayments.completeRefund(manager, refund);
  }
}
