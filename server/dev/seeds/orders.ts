import { randomUUID } from 'node:crypto';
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
import { AmendmentsService } from '../../src/services/orders/amendments/amendments.service.ts';
import { OperatorOrderActionsService } from '../../src/services/orders/operator-order-actions.service.ts';
import { OrderCollectionService } from '../../src/services/orders/order-collection.service.ts';
import { OrderCreationService } from '../../src/services/orders/order-creation.service.ts';
import { OrderStatusService } from '../../src/services/orders/order-status.service.ts';
import { OrdersService } from '../../src/services/orders/orders.service.ts';
import { PaymentsService } from '../../src/billing/payments/payments.service.ts';
import { SAMPLE_OPERATOR, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const GANGNAM_DISTRICT_CODE = '11680';

interface SampleOrder {
  userName: SampleUserName;
  qtyByItemName: Record<string, number>;
  /** Days from today to the put-out date. The order is placed three days before that. */
  dayOffset: number;
  outcome: 'paid' | 'amended' | 'collected' | 'collection_failed' | 'wrong_size' | 'refunded';
}

const SAMPLE_ORDERS: SampleOrder[] = [
  {
    userName: 'resident',
    qtyByItemName: { 매트리스: 1, 침대틀: 1 },
    dayOffset: -18,
    outcome: 'collected',
  },
  { userName: 'picker', qtyByItemName: { 장롱: 2 }, dayOffset: -13, outcome: 'collected' },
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

  const putOutDate = addCalendarDays(getSeoulDate(new Date()), dayOffset);
  clock.moveTo(addDuration(new Date(), (dayOffset - 3) * DAY_MS));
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

/** Collects every line but the first, which the crew finds to be another size of its item. */
function recordWrongSize({ application }: SeedContext, { id }: Order): Promise<void> {
  const collection = application.get(OrderCollectionService);
  const actor = { type: 'operator', id: SAMPLE_OPERATOR.id } as const;
  return application.get(EntityManager).transaction(async (manager) => {
    const order = await application.get(OrderStatusService).lockOrder(manager, { id });
    const [line, ...otherLines] = order.lines;
    const feeRows = await application.get(FeesService).listRows(manager, order.districtCode);
    const largestRow = feeRows.findLast((row) => row.itemName === line?.itemName);
    if (line && largestRow) {
      const lineIds = otherLines.map((otherLine) => otherLine.id);
      const report = { lineId: line.id, item: { feeItemId: largestRow.id, qty: 1 }, note: '' };
      await collection.markCollected(manager, [order], { actor, lineIds });
      await collection.prepareSizeCorrection(manager, order, report, actor);
    }
  });
}

export async function seedOrders(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const operatorActions = application.get(OperatorOrderActionsService);
  const operator = { operatorId: SAMPLE_OPERATOR.id, scope: null };

  for (const sample of SAMPLE_ORDERS) {
    const order = await createPaidOrder(context, sample);
    if (sample.outcome === 'amended') {
      const request = { id: randomUUID(), items: order.items.slice(0, -1) };
      await application.get(AmendmentsService).createAmendment(order.userId, order.id, request);
    }
    if (sample.outcome === 'refunded') {
      await application.get(OrdersService).cancelOrder(order.userId, order.id);
    }
    clock.moveTo(toSeoulInstant(order.putOutDate, '10:20'));
    if (sample.outcome === 'collected') {
      await operatorActions.collectOrder(operator, order.id);
    }
    if (sample.outcome === 'wrong_size') {
      await recordWrongSize(context, order);
    }
    if (sample.outcome === 'collection_failed') {
      const failure = { reason: 'not_found', note: '집 앞에서 물건을 찾지 못했어요.' } as const;
      await operatorActions.recordFailure(operator, order.id, failure);
    }
  }
}
