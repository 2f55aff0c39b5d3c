import { beforeEach, expect, it } from 'vitest';
import { createResident, signInOperator } from '../support/accounts.ts';
import { createAddress } from '../support/addresses.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  buildSejongOrderRequest,
  createOrderOnClosedDate,
  SEJONG_CALENDAR,
  SEJONG_PATH,
  setSejongCalendar,
} from '../support/districts.ts';
import { buildOrderRequest, createPaidOrder, getOrder } from '../support/orders.ts';
import { createCsv } from '../support/spreadsheets.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;
let clerk;
let orderRequest;

beforeEach(async () => {
  await setSejongCalendar(testContext);
  resident = await createResident(testContext);
  clerk = await signInOperator(testContext, { role: 'district_clerk', districtCodes: ['36110'] });
  orderRequest = await buildSejongOrderRequest(testContext, resident, '2027-01-13');
});

function moveOrders(request) {
  return getSuccessBody(clerk.apiClient.post(`${SEJONG_PATH}/move-orders`, request));
}

it('refuses an order for a Sunday in 연동면', async () => {
  const response = await resident.apiClient.post('/orders', {
    ...orderRequest,
    putOutDate: '2027-01-10',
  });

  expect([response.status, response.body.code]).toEqual([422, 'PUT_OUT_DATE_UNAVAILABLE']);
});

it('refuses an order in a district that has suspended sales', async ({ onTestFinished }) => {
  await clerk.apiClient.patch(SEJONG_PATH, { isStickerSaleOpen: false });
  onTestFinished(() => clerk.apiClient.patch(SEJONG_PATH, { isStickerSaleOpen: true }));

  const response = await resident.apiClient.post('/orders', {
    ...orderRequest,
    putOutDate: '2027-01-13',
  });

  expect(response.body.code).toBe('STICKERS_NOT_ON_SALE');
});

it('refuses an order for an address without a number', async () => {
  const address = await createAddress(resident, { roadAddress: '서울특별시 강남구 역삼동' });
  const request = await buildOrderRequest(testContext, resident, { addressId: address.id });

  const response = await resident.apiClient.post('/orders', request);

  expect([response.status, response.body.code]).toEqual([422, 'ADDRESS_INCOMPLETE']);
});

it('lists the dates of an order whose address was deleted', async () => {
  const order = await createPaidOrder(testContext, resident, {
    ...orderRequest,
    putOutDate: '2027-01-20',
  });
  await resident.apiClient.delete(`/addresses/${order.addressId}`);

  const [first] = await listItems(resident, `/orders/${order.id}/put-out-dates`);

  expect(first.date).toBe('2027-01-13');
});

it('lists an order on a closed date with its next date', async () => {
  const { id } = await createOrderOnClosedDate(testContext, resident, '2027-01-13');

  expect(await listItems(clerk, `${SEJONG_PATH}/closed-dates`)).toMatchObject([
    { date: '2027-01-13', orders: { rows: [{ id, nextDate: '2027-01-20' }] } },
  ]);
});

it.each([
  [undefined, '2027-02-03', '2027-02-10'],
  ['2027-02-11', '2027-02-17', '2027-02-22'],
  ['2020-01-01', '2027-01-13', '2027-01-18'],
])(
  'moves an order from the earliest date %s to %s',
  async (earliestDate, putOutDate, expectedCollectionDate) => {
    const order = await createOrderOnClosedDate(testContext, resident, '2027-01-27');

    await moveOrders({ closedDate: '2027-01-27', earliestDate });

    expect(await getOrder(resident, order)).toMatchObject({ putOutDate, expectedCollectionDate });
  },
);

it('notifies the resident once when two requests move the same order', async () => {
  await createOrderOnClosedDate(testContext, resident, '2027-03-03');

  await Promise.all([
    moveOrders({ closedDate: '2027-03-03' }),
    moveOrders({ closedDate: '2027-03-03' }),
  ]);

  expect(await listItems(resident, '/notifications')).toMatchObject([
    { type: 'order_date_moved', params: { previousDate: '2027-03-03', date: '2027-03-10' } },
  ]);
});

it('leaves an order for which no later date is on offer', async () => {
  await createOrderOnClosedDate(testContext, resident, '2027-04-07');

  expect(await moveOrders({ closedDate: '2027-04-07' })).toEqual({
    movedCount: 0,
    remainingCount: 1,
  });
});

it.each([
  ['GET', '', undefined],
  ['PATCH', '', { notice: '안내' }],
  ['PUT', '/calendar', { ...SEJONG_CALENDAR, neighborhoodOverrides: [] }],
  ['GET', '/closed-dates', undefined],
  ['POST', '/move-orders', { closedDate: '2027-01-13' }],
])('gives a clerk 404 for %s of another district%s', async (method, path, body) => {
  const response = await clerk.apiClient.sendRequest(
    method,
    `/operator/districts/11680${path}`,
    body,
  );

  expect(response.status).toBe(404);
});

it('skips the rows of other districts in the file of a clerk', async () => {
  const bytes = createCsv('시도,시군구,부서,전화', '서울,강남구,청소과,02-555-0100');

  const response = await clerk.apiClient.uploadFile(
    '/operator/district-imports/preview',
    bytes,
    'rules.csv',
  );

  expect(response.body.report.skipped.rows).toMatchObject([{ reason: 'other_district' }]);
});
