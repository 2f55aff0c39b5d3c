import { randomUUID } from 'node:crypto';
import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import {
  addCalendarDays,
  getSeoulDate,
  HOUR_MS,
  MINUTE_MS,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { AssignmentProgressService } from '../../src/services/carry-out/bookings/assignment-progress.service.ts';
import { DateProposalsService } from '../../src/services/carry-out/changes/date-proposals.service.ts';
import { ExtraChargesService } from '../../src/services/carry-out/changes/extra-charges.service.ts';
import { ClaimsService } from '../../src/services/carry-out/claims/claims.service.ts';
import { QuoteSelectionService } from '../../src/services/carry-out/quotes/quote-selection.service.ts';
import { QuotesService } from '../../src/services/carry-out/quotes/quotes.service.ts';
import { RequestsService } from '../../src/services/carry-out/requests/requests.service.ts';
import { PaymentsService } from '../../src/billing/payments/payments.service.ts';
import { getSampleAddressId } from './addresses.ts';
import { SAMPLE_CARRY_OUTS, SAMPLE_QUOTERS, type SampleCarryOut } from './sample-carry-outs.ts';
import { uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

async function createRequest(context: SeedContext, sample: SampleCarryOut): Promise<CarryOut> {
  const { userName, items, floor, hasLift } = sample;
  const userId = await getSampleUserId(context, userName);
  const date = addCalendarDays(getSeoulDate(context.referenceClock.now()), sample.dayOffset);
  context.clock.moveTo(sample.isBooked ? toSeoulInstant(date) : context.referenceClock.now());
  context.clock.advanceBy(-5 * HOUR_MS);
  return context.application.get(RequestsService).createRequest(userId, randomUUID(), {
    addressId: await getSampleAddressId(context, userName),
    photoIds: [await uploadSamplePhoto(context, userId, sample.drawingName)],
    items,
    floor,
    hasLift,
    date,
    sameDay: false,
    timeWindow: sample.timeWindow ?? null,
    needsDismantling: sample.needsDismantling ?? false,
    needsLadderTruck: false,
  });
}

async function createQuotes(
  context: SeedContext,
  requestId: string,
  pricesKrw: number[],
): Promise<Quote[]> {
  const quotesService = context.application.get(QuotesService);
  const quotes: Quote[] = [];
  for (const [index, { userName, ...terms }] of SAMPLE_QUOTERS.entries()) {
    const priceKrw = pricesKrw[index];
    if (priceKrw) {
      context.clock.advanceBy(12 * MINUTE_MS);
      const userId = await getSampleUserId(context, userName);
      quotes.push(
        await quotesService.createQuote(userId, randomUUID(), { ...terms, requestId, priceKrw }),
      );
    }
  }
  return quotes;
}

async function bookQuote(
  { application, clock }: SeedContext,
  { id, userId }: CarryOut,
  quote: Quote,
): Promise<void> {
  clock.advanceBy(HOUR_MS);
  await application.get(QuoteSelectionService).selectQuote(userId, quote.id);
  await application
    .get(PaymentsService)
    .createPayment(userId, randomUUID(), { orderRef: id, amountKrw: quote.priceKrw });
}

async function startAssignment(context: SeedContext, id: string, startedAt: Date): Promise<void> {
  const userId = await getSampleUserId(context, 'partner');
  context.clock.moveTo(startedAt);
  await context.application.get(AssignmentProgressService).startAssignment(userId, id);
}

async function proposeChanges(
  context: SeedContext,
  { id: requestId, date }: CarryOut,
  { extraKrw, hasDateProposal, drawingName }: SampleCarryOut,
): Promise<void> {
  const userId = await getSampleUserId(context, 'partner');
  if (hasDateProposal) {
    await context.application
      .get(DateProposalsService)
      .proposeDate({ type: 'partner', id: userId }, requestId, {
        date: addCalendarDays(date, 1),
        timeWindow: 'morning',
      });
  }
  if (extraKrw) {
    const photoIds = [await uploadSamplePhoto(context, userId, drawingName)];
    await context.application
      .get(ExtraChargesService)
      .createCharge(
        userId,
        { id: randomUUID(), requestId },
        { amountKrw: extraKrw, reason: '세탁기 받침대와 건조대도 함께 내려요.', photoIds },
      );
  }
}

async function completeAssignment(context: SeedContext, id: string): Promise<void> {
  const assignmentProgress = context.application.get(AssignmentProgressService);
  const userId = await getSampleUserId(context, 'partner');
  context.clock.advanceBy(35 * MINUTE_MS);
  await assignmentProgress.completeAssignment(userId, id, [
    await uploadSamplePhoto(context, userId, 'empty-room'),
  ]);
}

async function submitFeedback(
  context: SeedContext,
  { id: requestId, userId }: CarryOut,
  sample: SampleCarryOut,
): Promise<void> {
  const { review, claimedPriceKrw, disputeReason } = sample;
  const claims = context.application.get(ClaimsService);
  context.clock.advanceBy(2 * HOUR_MS);
  if (review) {
    await context.application
      .get(AssignmentProgressService)
      .reviewAssignment(userId, requestId, { ...review, id: randomUUID() });
  }
  if (claimedPriceKrw) {
    const photoIds = [await uploadSamplePhoto(context, userId, 'paper-quote')];
    const claim = {
      lowerPriceKrw: claimedPriceKrw,
      photoIds,
      reason: '동네 용달에서 받은 견적이에요.',
    };
    await claims.createPriceClaim(userId, { id: randomUUID(), requestId }, claim);
  }
  if (disputeReason) {
    await claims.createDispute(
      userId,
      { id: randomUUID(), requestId },
      { reason: disputeReason, photoIds: [] },
    );
  }
}

export async function seedCarryOut(context: SeedContext): Promise<void> {
  for (const sample of SAMPLE_CARRY_OUTS) {
    const request = await createRequest(context, sample);
    const [firstQuote] = await createQuotes(context, request.id, sample.pricesKrw);
    if (sample.isBooked && firstQuote) {
      await bookQuote(context, request, firstQuote);
    }
    if (sample.isStarted) {
      await startAssignment(context, request.id, context.referenceClock.now());
    }
    await proposeChanges(context, request, sample);
    if (sample.dayOffset < 0) {
      await startAssignment(context, request.id, toSeoulInstant(request.date, '10:05'));
      await completeAssignment(context, request.id);
      await submitFeedback(context, request, sample);
    }
  }
}
