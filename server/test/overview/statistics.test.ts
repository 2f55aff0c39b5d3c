import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, signInOperator } from '../support/accounts.ts';
import { createAddress, MAPO_ADDRESS } from '../support/addresses.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createCompletedAssignment, postPriceClaim } from '../support/carry-out.ts';
import { createWeighedPickup } from '../support/clothes.ts';
import { createCollectedDonation, createDonor } from '../support/donations.ts';
import { createFeeItem } from '../support/fees.ts';
import { createPaidOrder, createUnpaidOrder } from '../support/orders.ts';
import { createAcceptedSale, createCollectedSale } from '../support/sales.ts';
import { createReservation, postPickupAction } from '../support/share.ts';
import { createTestContext, resetDatabaseBeforeEach } from '../support/test-context.ts';

const testContext = createTestContext();
resetDatabaseBeforeEach(testContext);

let resident;

beforeEach(async () => {
  resident = await createResident(testContext);
});

async function requestStatistics(query) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.get('/operator/overview/statistics', query);
}

function getStatistics(query) {
  return getSuccessBody(requestStatistics(query));
}

async function getTodaysMetrics(query) {
  const { days } = await getStatistics({ dayCount: 1, ...query });
  return days[0];
}

async function createMapoOrder() {
  const address = await createAddress(resident, MAPO_ADDRESS);
  const feeItem = await createFeeItem(testContext, { districtCode: '11440', feeKrw: 3000 });
  await createPaidOrder(testContext, resident, {
    addressId: address.id,
    items: [{ feeItemId: feeItem.id, qty: 1 }],
  });
}

async function createPickedUpPost() {
  const { owner, picker, request } = await createReservation(testContext);
  await getSuccessBody(postPickupAction(owner, request, 'picked-up'));
  await getSuccessBody(postPickupAction(picker, request, 'picked-up'));
}

describe('orders and revenue', () => {
  it('splits days at midnight in Seoul and lists a day without orders', async () => {
    testContext.clock.moveTo('2027-01-05T23:50:00+09:00');
    await createPaidOrder(testContext, resident);
    testContext.clock.moveTo('2027-01-06T00:00:00+09:00');
    await createMapoOrder();
    testContext.clock.moveTo('2027-01-07T00:00:00+09:00');

    const { days } = await getStatistics({ dayCount: 3 });

    expect(days).toEqual([
      { date: '2027-01-05', orderCount: 1, revenueKrw: 7000, reusedCount: 0 },
      { date: '2027-01-06', orderCount: 1, revenueKrw: 3000, reusedCount: 0 },
      { date: '2027-01-07', orderCount: 0, revenueKrw: 0, reusedCount: 0 },
    ]);
  });

  it('totals each district', async () => {
    await createPaidOrder(testContext, resident);
    await createPaidOrder(testContext, resident);
    await createMapoOrder();

    const { districts } = await getStatistics();

    expect(districts).toEqual([
      { districtCode: '11440', orderCount: 1, revenueKrw: 3000, reusedCount: 0 },
      { districtCode: '11680', orderCount: 2, revenueKrw: 14_000, reusedCount: 0 },
    ]);
  });

  it('counts only the requested district', async () => {
    await createPaidOrder(testContext, resident);
    await createMapoOrder();

    expect(await getTodaysMetrics({ districtCode: '11440' })).toMatchObject({
      orderCount: 1,
      revenueKrw: 3000,
    });
  });

  it('leaves out unpaid and cancelled orders', async () => {
    await createUnpaidOrder(testContext, resident);
    const order = await createPaidOrder(testContext, resident);
    await getSuccessBody(resident.apiClient.post(`/orders/${order.id}/cancel`));

    expect(await getTodaysMetrics()).toMatchObject({ orderCount: 0, revenueKrw: 0 });
  });

  it('counts a carry-out at its price less its refunds', async () => {
    const job = await createCompletedAssignment(testContext);
    await getSuccessBody(postPriceClaim(job, 42_000));
    const operator = await signInOperator(testContext);
    const items = await listItems(operator, '/operator/claims');
    await getSuccessBody(operator.apiClient.post(`/operator/claims/${items[0].id}/approve`, {}));

    const { districts } = await getStatistics();

    expect(districts).toMatchObject([{ orderCount: 1, revenueKrw: 42_000 }]);
  });
});

describe('items reused', () => {
  it.each([
    ['a picked-up share post', createPickedUpPost],
    ['a collected sale', () => createCollectedSale(testContext)],
    ['a weighed clothes pickup', () => createWeighedPickup(testContext)],
    [
      'a collected donation',
      async () => createCollectedDonation(testContext, await createDonor(testContext)),
    ],
  ])('counts %s', async (_description, createRecord) => {
    await createRecord();

    const { districts } = await getStatistics();

    expect(districts).toEqual([
      { districtCode: '11680', orderCount: 0, revenueKrw: 0, reusedCount: 1 },
    ]);
  });

  it('leaves out what is not collected yet', async () => {
    await createReservation(testContext);
    await createAcceptedSale(testContext);

    expect((await getStatistics()).districts).toEqual([]);
  });
});

it('rejects a period of more than 90 days', async () => {
  const response = await requestStatistics({ dayCount: 91 });

  expect(response.body.fieldErrors.dayCount).toMatchObject({ code: 'TOO_LARGE', limit: 90 });
});
