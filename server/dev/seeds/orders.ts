import { randomUUID } from 'node:crypto';
import type { LineFailure } from '@holgabun/contracts/collections/visits';
import { type Order, PUT_OUT_LOCATION_PRESETS } from '@holgabun/contracts/orders/orders';
import {
  addCalendarDays,
  addDuration,
  DAY_MS,
  getSeoulDate,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { EntityManager } from 'typeorm';
import { FeesService } from '../../src/catalog/fees/fees.service.ts';
import { OverdueReportsService } from '../../src/services/orders/overdue/overdue-reports.service.ts';
import { VisitsService } from '../../src/services/collections/stops/visits.service.ts';
import { AmendmentsService } from '../../src/services/orders/amendments/amendments.service.ts';
import { OperatorOrderActionsService } from '../../src/services/orders/operator-order-actions.service.ts';
import { OrderCreationService } from '../../src/services/orders/order-creation.service.ts';
import { OrdersService } from '../../src/services/orders/orders.service.ts';
import { PaymentsService } from '../../src/billing/payments/payments.service.ts';
import { SAMPLE_OPERATOR, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const GANGNAM_DISTRICT_CODE = '11680';
const OPERATOR = { operatorId: SAMPLE_OPERATOR.id, scope: null };

interface SampleOrder {
  userName: SampleUserName;
  qtyByItemName: Record<string, number>;
  /** Days from today to the put-out date. The order is placed three days before that. */
  dayOffset: number;
  outcome:
    | 'paid'
    | 'amended'
    | 'collected'
    | 'collection_failed'
    | 'wrong_size'
    | 'refunded'
    | 'collected_after_refund'
    | 'overdue'
    | 'missed';
}

const SAMPLE_ORDERS: SampleOrder[] = [
  {
    userName: 'resident',
    qtyByItemName: { 매트리스: 1, 침대틀: 1 },
    dayOffset: -18,
    outcome: 'collected',
  },
  { userName: 'picker', qtyByItemName: { 장롱: 2 }, dayOffset: -13, outcome: 'collected' },
  { userName: 'picker', qtyByItemName: { 자전거: 1 }, dayOffset: -12, outcome: 'overdue' },
  { userName: 'neighbor', qtyByItemName: { 책장: 1 }, dayOffset: -12, outcome: 'missed' },
  {
    userName: 'neighbor',
    qtyByItemName: { 책상: 1 },
    dayOffset: -10,
    outcome: 'collected_after_refund',
  },
  { userName: 'resident', qtyByItemName: { 책장: 1 }, dayOffset: -9, outcome: 'refunded' },
  {
    userName: 'neighbor',
    qtyByItemName: { 식탁: 1, 의자: 4 },
    dayOffset: -6,
    outcome: 'collected',
  },
  {
    userName: 'neighbor',
    qtyByItemName: { 서랍장: 1 },
    dayOffset: -1,
    outcome: 'collection_failed',
  },
  { userName: 'picker', qtyByItemName: { 쇼파: 1, 의자: 2 }, dayOffset: -1, outcome: 'wrong_size' },
  { userName: 'picker', qtyByItemName: { 책상: 1 }, dayOffset: 0, outcome: 'paid' },
  { userName: 'neighbor', qtyByItemName: { 매트리스: 2 }, dayOffset: 0, outcome: 'paid' },
  {
    userName: 'resident',
    qtyByItemName: { 쇼파: 1, 의자: 2, 책장: 1 },
    dayOffset: 2,
    outcome: 'amended',
  },
];

async function createPaidOrder(
  context: SeedContext,
  { userName, qtyByItemName, dayOffset, outcome }: SampleOrder,
): Promise<Order> {
  const { application, clock } = context;
  const userId = await getSampleUserId(context, userName);
  const addressId = await getSampleAddressId(context, userName);
  const feeRows = await application
    .get(FeesService)
    .listRows(application.get(EntityManager), GANGNAM_DISTRICT_CODE);
  const items = Object.entries(qtyByItemName).flatMap(([itemName, qty]) => {
    // A table that was imported before the first start may not list the item.
    const itemRows = feeRows.filter((row) => row.itemName.includes(itemName));
    const feeRow = itemRows.at(outcome === 'wrong_size' ? 0 : -1) ?? feeRows.at(-1);
    return feeRow ? [{ feeItemId: feeRow.id, qty, photoIds: [] }] : [];
  });

  const putOutDate = addCalendarDays(getSeoulDate(context.referenceClock.now()), dayOffset);
  clock.moveTo(addDuration(context.referenceClock.now(), (dayOffset - 3) * DAY_MS));
  const request = {
    addressId,
    items,
    putOutDate,
    putOutLocation: PUT_OUT_LOCATION_PRESETS.frontDoor,
  };
  const order = await application
    .get(OrderCreationService)
    .createOrder(userId, randomUUID(), request);
  await application
    .get(PaymentsService)
    .createPayment(userId, randomUUID(), { orderRef: order.id, amountKrw: order.totalKrw });
  return order;
}

async function recordVisit(
  { application }: SeedContext,
  order: Order,
  firstLineFailure: LineFailure | null,
): Promise<void> {
  const results = order.items.map(({ id, feeItemId, qty }, index) => ({
    lineId: id,
    feeItemId,
    qty,
    failure: index === 0 ? firstLineFailure : null,
  }));
  await application
    .get(VisitsService)
    .recordVisit(OPERATOR, order.id, { id: randomUUID(), results });
}

/** Collects every line but the first, which the crew finds to be another size of its item. */
async function recordWrongSize(context: SeedContext, order: Order): Promise<void> {
  const { application } = context;
  const feeRows = await application
    .get(FeesService)
    .listRows(application.get(EntityManager), GANGNAM_DISTRICT_CODE);
  const largestRow = feeRows.findLast((row) => row.itemName === order.items[0]?.itemName);
  await recordVisit(context, order, {
    reason: 'wrong_size',
    note: '',
    photoIds: [],
    correctItem: largestRow && { feeItemId: largestRow.id, qty: 1 },
  });
}

export async function seedOrders(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const operatorActions = application.get(OperatorOrderActionsService);

  for (const sample of SAMPLE_ORDERS) {
    const order = await createPaidOrder(context, sample);
    if (sample.outcome === 'amended') {
      const request = { id: randomUUID(), items: order.items.slice(0, -1) };
      await application.get(AmendmentsService).createAmendment(order.userId, order.id, request);
    }
    if (sample.outcome === 'refunded' || sample.outcome === 'collected_after_refund') {
      await application.get(OrdersService).cancelOrder(order.userId, order.id);
    }
    clock.moveTo(toSeoulInstant(order.putOutDate, '10:20'));
    if (sample.outcome === 'collected') {
      await operatorActions.collectOrder(OPERATOR, order.id);
    }
    if (sample.outcome === 'collected_after_refund') {
      await recordVisit(context, order, null);
    }
    if (sample.outcome === 'missed') {
      clock.moveTo(toSeoulInstant(addCalendarDays(order.expectedCollectionDate, 1), '08:30'));
      await application.get(OverdueReportsService).saveReport(order.userId, order.id, {
        answer: 'still_here',
        note: '주차장 입구 옆에 그대로 있어요.',
        photoIds: [],
      });
    }
    if (sample.outcome === 'wrong_size') {
      await recordWrongSize(context, order);
    }
    if (sample.outcome === 'collection_failed') {
      const failure = { reason: 'not_found', note: '집 앞에서 물건을 찾지 못했어요.' } as const;
      await operatorActions.recordFailure(OPERATOR, order.id, failure);
    }
  }
}
