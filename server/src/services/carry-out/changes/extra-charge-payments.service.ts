import type { Refund } from '@holgabun/contracts/billing/payments';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../../billing/payments/payable-registry.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { BookingPaymentsService } from '../bookings/booking-payments.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import { assertPaidStatus } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { EXTRA_CHARGE_LIFECYCLE, ExtraChargeEntity } from './extra-charge.entity.ts';

/** The resident approves an extra charge by paying it. */
@Injectable()
export class ExtraChargePaymentsService implements OnModuleInit, PayableHandler {
  readonly description = '내려드림 추가 요금';

  constructor(
    private readonly bookingPayments: BookingPaymentsService,
    private readonly notifier: CarryOutNotifier,
    private readonly payables: PayableRegistry,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.payables.registerHandler('extra_charge', this);
  }

  async lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null> {
    const reference = await manager.findOneBy(ExtraChargeEntity, { id: orderRef });
    if (!reference) {
      return null;
    }
    const request = await this.requestStatus.lockRequest(manager, { id: reference.requestId });
    // The charge can be declined or withdrawn while the lock is awaited.
    const charge = await manager.findOneByOrFail(ExtraChargeEntity, { id: orderRef });
    const { id: recordId, userId } = request;
    if (charge.status !== 'pending') {
      return { userId, recordId, duePayment: null };
    }
    return {
      userId,
      recordId,
      duePayment: {
        amountKrw: charge.amountKrw,
        districtCode: null,
        markPaid: () => this.applyCharge(manager, request, charge),
      },
    };
  }

  completeRefund(manager: EntityManager, refund: Refund): Promise<void> {
    return this.bookingPayments.completeRefund(manager, refund);
  }

  private async applyCharge(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    charge: ExtraChargeEntity,
  ): Promise<void> {
    assertPaidStatus(request, 'booked');
    const { id, userId, partnerId } = request;
    const { amountKrw } = charge;
    const actor: Actor = { type: 'resident', id: userId };
    await this.statusHistory.changeStatus(manager, EXTRA_CHARGE_LIFECYCLE, [charge], {
      status: 'paid',
      actor,
    });
    await manager.increment(CarryOutRequestEntity, { id }, 'extraKrw', amountKrw);
    await this.requestStatus.recordEvent(manager, id, 'extra_charge_paid', actor);
    await this.notifier.notifyPartners(manager, request, {
      partnerIds: [partnerId],
      type: 'extra_charge_paid',
      params: { amountKrw },
    });
    this.notifier.publishToResident(manager, request);
  }
}
