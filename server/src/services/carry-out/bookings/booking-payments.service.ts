import type { Refund, RefundCause } from '@holgabun/contracts/billing/payments';
import { hasTimeWindowEnded } from '@holgabun/contracts/partners/time-windows';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type EntityManager, Not } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../../billing/payments/payable-registry.service.ts';
import { RefundsService } from '../../../billing/payments/refunds.service.ts';
import {
  StatusHistoryService,
  SYSTEM_ACTOR,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { QuoteEntity } from '../quotes/quote.entity.ts';
import {
  CARRY_OUT_LIFECYCLE,
  CarryOutRequestEntity,
} from '../requests/carry-out-request.entity.ts';
import type { PaidRequest } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';

/** A request is booked when the price of its chosen quote is paid. */
@Injectable()
export class BookingPaymentsService implements OnModuleInit, PayableHandler {
  readonly description = '내려드림 이용료';

  constructor(
    private readonly clock: Clock,
    private readonly notifier: CarryOutNotifier,
    private readonly payables: PayableRegistry,
    private readonly refunds: RefundsService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  onModuleInit(): void {
    this.payables.registerHandler('carry_out', this);
  }

  async lockPayable(manager: EntityManager, orderRef: string): Promise<Payable | null> {
    const [request] = await this.requestStatus.lockRequests(manager, { id: orderRef });
    if (!request) {
      return null;
    }
    const { userId, status, chosenQuoteId } = request;
    if (status !== 'quoted' || !chosenQuoteId) {
      return { userId, recordId: orderRef, duePayment: null };
    }
    const quote = await manager.findOneByOrFail(QuoteEntity, { id: chosenQuoteId });
    return {
      userId,
      recordId: orderRef,
      duePayment: {
        amountKrw: quote.priceKrw,
        districtCode: null,
        markPaid: (paymentId) => this.bookQuote(manager, request, quote, paymentId),
      },
    };
  }

  /** `request` is locked. Throws if `amountKrw` exceeds the unrefunded part of its payments. */
  async requestRefund(
    manager: EntityManager,
    request: PaidRequest,
    cause: RefundCause,
    amountKrw: number,
  ): Promise<void> {
    await this.refunds.requestRecordRefund(manager, { recordId: request.id, cause, amountKrw });
    await manager.increment(CarryOutRequestEntity, { id: request.id }, 'refundKrw', amountKrw);
  }

  async completeRefund(manager: EntityManager, refund: Refund): Promise<void> {
    const { recordId, amountKrw } = refund;
    const request = await manager.findOneByOrFail(CarryOutRequestEntity, { id: recordId });
    if (!(await this.refunds.hasPendingRefund(manager, recordId))) {
      await this.requestStatus.recordEvent(manager, recordId, 'refunded', SYSTEM_ACTOR);
    }
    await this.notifier.notifyResident(manager, request, 'carry_out_refunded', { amountKrw });
  }

  private async bookQuote(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    { partnerId, priceKrw, arrivalWindow }: QuoteEntity,
    paymentId: string,
  ): Promise<void> {
    // A payment that settles after the window must not make the partner a no-show at once.
    const hasWindowEnded = hasTimeWindowEnded(request.date, arrivalWindow, this.clock.now());
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
      status: 'booked',
      actor: { type: 'resident', id: request.userId },
      fields: { partnerId, priceKrw, paymentId, timeWindow: hasWindowEnded ? null : arrivalWindow },
    });
    const otherQuotes = await manager.findBy(QuoteEntity, {
      requestId: request.id,
      partnerId: Not(partnerId),
    });
    await this.notifier.notifyPartners(manager, request, {
      partnerIds: [partnerId],
      type: 'quote_booked',
      params: { priceKrw },
    });
    await this.notifier.notifyPartners(manager, request, {
      partnerIds: otherQuotes.map((quote) => quote.partnerId),
      type: 'quote_not_chosen',
    });
    this.notifier.publishToResident(manager, request);
  }
}
