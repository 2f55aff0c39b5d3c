import type { Refund, RefundCause } from '@holgabun/contracts/billing/payments';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type EntityManager, Not } from 'typeorm';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import {
  type Payable,
  type PayableHandler,
  PayableRegistry,
} from '../../../billing/payments/payable-registry.service.ts';
import { RefundsService } from '../../../billing/payments/refunds.service.ts';
import { SmsService } from '../../../messaging/sms/sms.service.ts';
import { formatSmsAmount, formatSmsDate } from '../../../messaging/sms/sms-text.ts';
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
    private readonly notifier: CarryOutNotifier,
    private readonly partners: PartnersService,
    private readonly payables: PayableRegistry,
    private readonly refunds: RefundsService,
    private readonly requestStatus: RequestStatusService,
    private readonly sms: SmsService,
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

  /** `request` is locked. Throws if `amountKrw` exceeds the part of the payment that is not yet refunded. */
  async requestRefund(
    manager: EntityManager,
    request: PaidRequest,
    cause: RefundCause,
    amountKrw: number,
  ): Promise<void> {
    await this.refunds.requestRefund(manager, { paymentId: request.paymentId, cause, amountKrw });
    await manager.increment(CarryOutRequestEntity, { id: request.id }, 'refundKrw', amountKrw);
  }

  async completeRefund(manager: EntityManager, refund: Refund): Promise<void> {
    const { orderRef, amountKrw } = refund;
    const request = await manager.findOneByOrFail(CarryOutRequestEntity, { id: orderRef });
    await this.requestStatus.recordEvent(manager, orderRef, 'refunded', SYSTEM_ACTOR);
    await this.notifier.notifyResident(manager, request, 'carry_out_refunded', { amountKrw });
    await this.refunds.enqueueRefundSms(manager, request.userId, refund);
  }

  private async bookQuote(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    { partnerId, priceKrw }: QuoteEntity,
    paymentId: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
      status: 'booked',
      actor: { type: 'resident', id: request.userId },
      fields: { partnerId, priceKrw, paymentId },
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

    const text = `${formatSmsDate(request.date)} 내려드림 예약이 확정됐어요. 결제 금액은 ${formatSmsAmount(priceKrw)}이에요.`;
    const partnerUserIds = await this.partners.findUserIds(manager, [partnerId]);
    for (const userId of [request.userId, ...partnerUserIds]) {
      await this.sms.enqueueMessage(manager, userId, text);
    }
  }
}
