import { describe, expect, it } from 'vitest';
import { GANGNAM_ADDRESS, MAPO_ADDRESS } from '../support/addresses.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createQuotedRequest,
  getCarryOut,
} from '../support/carry-out.ts';
import { createPaidOrder } from '../support/orders.ts';
import { createPartner } from '../support/partners.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function createPartnerWithStops(timeWindows) {
  const partner = await createPartner(testContext);
  for (const timeWindow of timeWindows) {
    await createBookedAssignment(testContext, { partner, timeWindow });
  }
  return partner;
}

describe("today's stops", () => {
  it('are ordered by window, with any time last', async () => {
    const partner = await createPartnerWithStops([null, 'evening', 'morning', 'afternoon']);

    const stops = await listItems(partner, '/partner/today');

    expect(stops.map((stop) => stop.timeWindow)).toEqual(['morning', 'afternoon', 'evening', null]);
  });

  it('continue on the next page', async () => {
    const partner = await createPartnerWithStops([null, 'morning']);
    const { nextCursor } = await getSuccessBody(partner.apiClient.get('/partner/today?limit=1'));

    const stops = await listItems(partner, '/partner/today', { cursor: nextCursor });

    expect(stops).toMatchObject([{ timeWindow: null }]);
  });

  it('exclude quotes, later bookings and completed assignments', async () => {
    const { partner } = await createQuotedRequest(testContext);
    await createBookedAssignment(testContext, { partner, date: '2027-01-08' });
    await createCompletedAssignment(testContext, { partner });

    expect(await listItems(partner, '/partner/today')).toEqual([]);
  });

  it('have the phone, the address, the thread and the reservation number', async () => {
    const { resident, partner, request, quote } = await createBookedAssignment(testContext, {
      date: '2027-01-08',
    });
    const order = await createPaidOrder(testContext, resident, {
      addressId: request.addressId,
      putOutDate: '2027-01-08',
    });
    testContext.clock.moveTo('2027-01-08T07:00:00+09:00');

    expect(await listItems(partner, '/partner/today')).toMatchObject([
      {
        customer: { phone: resident.phone, address: { roadAddress: GANGNAM_ADDRESS.roadAddress } },
        threadId: quote.threadId,
        reservationNos: [order.reservationNo],
      },
    ]);
  });
});

it('matches no sticker order of another address to a booking', async () => {
  const fixture = await createBookedAssignment(testContext, {
    address: MAPO_ADDRESS,
    date: '2027-01-08',
  });
  await createPaidOrder(testContext, fixture.resident, { putOutDate: '2027-01-08' });

  expect((await getCarryOut(fixture)).stickerOrders).toEqual([]);
});

it("lists a booking, and no quote, in the partner's activity", async () => {
  const { partner, request } = await createBookedAssignment(testContext);
  await createQuotedRequest(testContext, { partner });

  expect(await listItems(partner, '/activity')).toMatchObject([
    { id: request.id, recordType: 'carry_out_job', title: '3인용 소파', isActive: true },
  ]);
});
