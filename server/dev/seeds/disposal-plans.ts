import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
  HOUR_MS,
} from '@holgabun/contracts/common/seoul-time';
import { findOption, type PlanOptionType } from '@holgabun/contracts/disposal-plans/plan-rules';
import {
  createPlanRequestSchema,
  type PlanItemRequest,
} from '@holgabun/contracts/disposal-plans/plans';
import { ROOMS } from '@holgabun/contracts/disposal-plans/rooms';
import { DisposalOptionsService } from '../../src/aggregation/disposal-options/disposal-options.service.ts';
import { DisposalPlansService } from '../../src/aggregation/disposal-plans/disposal-plans.service.ts';
import { PlanCreationService } from '../../src/aggregation/disposal-plans/plan-creation.service.ts';
import { PaymentsService } from '../../src/billing/payments/payments.service.ts';
import { PayoutsService } from '../../src/partners/payouts/payouts.service.ts';
import { BidsService } from '../../src/services/sales/bids.service.ts';
import { SaleAssignmentsService } from '../../src/services/sales/sale-assignments.service.ts';
import { PickupRequestsService } from '../../src/services/share/pickup-requests.service.ts';
import { ReservationsService } from '../../src/services/share/reservations.service.ts';
import { getSampleAddressId } from './addresses.ts';
import { addBankAccount } from './sales.ts';
import { type SampleDrawingName, uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

interface SampleItem {
  name: string;
  optionType: PlanOptionType;
  qty?: number;
  drawing?: SampleDrawingName;
  /** Without it, nobody has shown interest. */
  progress?: 'requested' | 'taken';
  bidKrw?: number;
}

const PLAN_DAY_COUNT = 7;

const FINISHED_ITEMS: SampleItem[] = [
  { name: '책상', optionType: 'sale', drawing: 'desk', progress: 'taken', bidKrw: 30_000 },
  { name: '의자', optionType: 'share', qty: 2, drawing: 'chair', progress: 'taken' },
];

const MOVING_ITEMS: SampleItem[] = [
  { name: '자전거', optionType: 'share', drawing: 'bicycle', progress: 'taken' },
  {
    name: '냉장고',
    optionType: 'sale',
    drawing: 'refrigerator',
    progress: 'taken',
    bidKrw: 120_000,
  },
  { name: '소파', optionType: 'sale', drawing: 'sofa', progress: 'requested', bidKrw: 60_000 },
  { name: '책장', optionType: 'share', qty: 2, drawing: 'bookshelf', progress: 'taken' },
  { name: '침대 프레임', optionType: 'share', drawing: 'bed' },
  { name: '매트리스', optionType: 'sticker' },
  { name: '장롱', optionType: 'sticker' },
  { name: '세탁기', optionType: 'e_waste' },
];

async function buildItem(context: SeedContext, item: SampleItem): Promise<PlanItemRequest> {
  const { name, optionType, qty = 1, drawing } = item;
  const entry = ROOMS.flatMap((room) => [...room.entries]).find((other) => other.name === name);
  if (!entry) {
    throw new Error(`ROOMS has no entry with the name ${name}`);
  }
  const userId = await getSampleUserId(context, 'mover');
  const { options } = await context.application
    .get(DisposalOptionsService)
    .listOptions(userId, entry.entryId, await getSampleAddressId(context, 'mover'));
  const sticker = findOption(options, 'e_waste') ? undefined : findOption(options, 'sticker');
  return {
    dictionaryEntryId: entry.entryId,
    optionType,
    qty,
    photoIds: drawing ? [await uploadSamplePhoto(context, userId, drawing)] : [],
    feeItemId: sticker?.feeItems.findLast((row) => !row.isSurcharge)?.id,
  };
}

async function advancePost(context: SeedContext, postId: string, item: SampleItem): Promise<void> {
  const requests = context.application.get(PickupRequestsService);
  const reservations = context.application.get(ReservationsService);
  const ownerId = await getSampleUserId(context, 'mover');
  const pickerId = await getSampleUserId(context, 'pendingPartner');
  const requestId = randomUUID();
  await requests.createRequest(pickerId, requestId, {
    postId,
    message: '오늘 저녁에 갈 수 있어요.',
  });
  if (item.progress === 'taken') {
    await requests.acceptRequest(ownerId, requestId);
    await reservations.confirmPickup(pickerId, requestId);
    await reservations.confirmPickup(ownerId, requestId);
  }
}

async function advanceListing(
  context: SeedContext,
  bid: { listingId: string; amountKrw: number },
  item: SampleItem,
): Promise<void> {
  const { application } = context;
  const buyerId = await getSampleUserId(context, 'secondPartner');
  const { id: bidId } = await application.get(BidsService).placeBid(buyerId, randomUUID(), bid);
  if (item.progress === 'taken') {
    await application
      .get(BidsService)
      .acceptBid(await getSampleUserId(context, 'mover'), bidId, {});
    await application.get(SaleAssignmentsService).collectItem(buyerId, bid.listingId);
    await application.get(PayoutsService).recordTransfer(buyerId, bid.listingId);
  }
}

async function seedPlan(context: SeedContext, daysAgo: number, items: SampleItem[]): Promise<void> {
  const { application, clock } = context;
  const plans = application.get(DisposalPlansService);
  const userId = await getSampleUserId(context, 'mover');
  const id = randomUUID();
  clock.moveTo(addDuration(context.referenceClock.now(), -daysAgo * DAY_MS));
  const request = createPlanRequestSchema.parse({
    addressId: await getSampleAddressId(context, 'mover'),
    deadlineDate: addCalendarDays(getSeoulDate(clock.now()), PLAN_DAY_COUNT),
    items: await Promise.all(items.map((item) => buildItem(context, item))),
  });
  await application.get(PlanCreationService).createPlan(userId, id, request);
  const { orderId: orderRef, totalKrw: amountKrw } = await plans.getPlan(userId, id);
  if (orderRef) {
    await application
      .get(PaymentsService)
      .createPayment(userId, randomUUID(), { orderRef, amountKrw });
  }

  const plan = await plans.getPlan(userId, id);
  for (const [index, item] of items.entries()) {
    const recordId = plan.items[index]?.recordId;
    if (recordId && item.progress) {
      clock.advanceBy(2 * HOUR_MS);
      await (item.bidKrw
        ? advanceListing(context, { listingId: recordId, amountKrw: item.bidKrw }, item)
        : advancePost(context, recordId, item));
      // Reading the plan refunds the item at the sample time, and not when the jobs run.
      await plans.getPlan(userId, id);
    }
  }
}

export async function seedDisposalPlans(context: SeedContext): Promise<void> {
  await addBankAccount(context, 'mover');
  await seedPlan(context, 20, FINISHED_ITEMS);
  await seedPlan(context, 1, MOVING_ITEMS);
}
