import { expect, it } from 'vitest';
import { listNotificationTypes } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createPartner, suspendPartner } from '../support/partners.ts';
import {
  createAcceptedSale,
  createSaleWithBid,
  createScheduledSale,
  getListing,
  placeBid,
} from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function proposePrice({ partner, assignmentPath }, amountKrw) {
  return partner.apiClient.post(`${assignmentPath}/propose-price`, {
    amountKrw,
    reason: '문 찌그러짐',
  });
}

function scheduleCollection({ partner, assignmentPath }, collectionDate) {
  return partner.apiClient.post(`${assignmentPath}/schedule`, {
    collectionDate,
    collectionSlot: 'morning',
  });
}

it('gives the accepted partner the address and the phone number', async () => {
  const { seller, partner, assignmentPath } = await createAcceptedSale(testContext);

  const { body } = await partner.apiClient.get(assignmentPath);

  expect(body.assignment.customer).toMatchObject({
    phone: seller.phone,
    address: { unitDetail: '101동 1203호' },
  });
});

it.each([
  ['offered', createSaleWithBid],
  ['active', createAcceptedSale],
])("lists the sale among the partner's %s jobs", async (state, createSale) => {
  const { listing, partner } = await createSale(testContext);

  const { body } = await partner.apiClient.get('/partner/jobs', { state });

  expect(body.items).toMatchObject([{ id: listing.id, amountKrw: 120_000 }]);
});

it('shows the seller the scheduled collection', async () => {
  const sale = await createAcceptedSale(testContext);

  await scheduleCollection(sale, '2027-01-07');

  expect(await getListing(sale)).toMatchObject({
    collectionDate: '2027-01-07',
    collectionSlot: 'morning',
  });
});

it('rejects a collection date in the past', async () => {
  const sale = await createAcceptedSale(testContext);

  expect((await scheduleCollection(sale, '2027-01-06')).body.code).toBe('PICKUP_DATE_TOO_EARLY');
});

it('rejects collection by a partner whose bid is not accepted', async () => {
  const { partner, assignmentPath } = await createSaleWithBid(testContext);

  expect((await partner.apiClient.post(`${assignmentPath}/collect`)).status).toBe(404);
});

it('rejects collection while a lower price awaits approval', async () => {
  const sale = await createAcceptedSale(testContext);
  await proposePrice(sale, 90_000);

  const response = await sale.partner.apiClient.post(`${sale.assignmentPath}/collect`);

  expect(response.body.code).toBe('PRICE_APPROVAL_PENDING');
});

it.each([
  ['approve-price', 90_000],
  ['decline-price', 120_000],
])('owes after %s a payout of %i KRW', async (action, expectedKrw) => {
  const sale = await createAcceptedSale(testContext);
  await proposePrice(sale, 90_000);

  await sale.seller.apiClient.post(`/sale-listings/${sale.listing.id}/${action}`);
  await sale.partner.apiClient.post(`${sale.assignmentPath}/collect`);

  expect((await getListing(sale)).payout).toMatchObject({ status: 'due', amountKrw: expectedKrw });
});

it('lets only the seller approve a lower price', async () => {
  const sale = await createAcceptedSale(testContext);
  await proposePrice(sale, 90_000);

  const response = await sale.partner.apiClient.post(
    `/sale-listings/${sale.listing.id}/approve-price`,
  );

  expect(response.status).toBe(404);
});

it('rejects the approval of a price that the partner lowered again', async () => {
  const sale = await createAcceptedSale(testContext);
  await proposePrice(sale, 90_000);
  await proposePrice(sale, 9000);

  const response = await sale.seller.apiClient.post(
    `/sale-listings/${sale.listing.id}/approve-price`,
    { expectedAmountKrw: 90_000 },
  );

  expect(response.body.code).toBe('OFFER_CHANGED');
});

it('rejects a proposed price that is not lower', async () => {
  const sale = await createAcceptedSale(testContext);

  expect((await proposePrice(sale, 120_000)).body.code).toBe('PRICE_NOT_LOWER');
});

it('reopens bidding for 48 hours when the accepted partner withdraws', async () => {
  const sale = await createAcceptedSale(testContext);
  testContext.clock.freezeAt('2027-01-15T01:00:00Z');

  await sale.partner.apiClient.post(`${sale.assignmentPath}/release`, { reason: '차량 고장' });

  expect(await getListing(sale)).toMatchObject({
    status: 'bidding',
    closesAt: '2027-01-17T01:00:00.000Z',
    partner: null,
    bids: [],
  });
});

it('reopens bidding when the accepted partner is suspended', async () => {
  const sale = await createAcceptedSale(testContext);

  await suspendPartner(testContext, sale.partner);

  expect(await getListing(sale)).toMatchObject({ status: 'bidding', partner: null });
});

it("hides an earlier partner's timeline from the next one", async () => {
  const { seller, listing, partner, assignmentPath } = await createAcceptedSale(testContext);
  await partner.apiClient.post(`${assignmentPath}/release`, { reason: '12만 원은 어려워요' });
  const nextPartner = await createPartner(testContext);
  const bid = await getSuccessBody(placeBid(nextPartner, listing));
  await seller.apiClient.post(`/bids/${bid.id}/accept`);

  const { body } = await nextPartner.apiClient.get(assignmentPath);

  expect(body.assignment.history).toMatchObject([{ status: 'accepted' }]);
});

it('collects at the agreed price after the partner withdraws a lower one', async () => {
  const sale = await createAcceptedSale(testContext);
  await proposePrice(sale, 90_000);

  await sale.partner.apiClient.post(`${sale.assignmentPath}/withdraw-price`);
  await sale.partner.apiClient.post(`${sale.assignmentPath}/collect`);

  expect((await getListing(sale)).payout.amountKrw).toBe(120_000);
});

it('rejects a collection before its scheduled date', async () => {
  const { partner, assignmentPath } = await createScheduledSale(testContext);

  expect((await partner.apiClient.post(`${assignmentPath}/collect`)).body.code).toBe(
    'PICKUP_DATE_NOT_REACHED',
  );
});

it('rejects a time window that has ended', async () => {
  const { partner, assignmentPath } = await createAcceptedSale(testContext);
  testContext.clock.moveTo('2027-01-07T12:00:00+09:00');

  const { body } = await partner.apiClient.post(`${assignmentPath}/schedule`, {
    collectionDate: '2027-01-07',
    collectionSlot: 'morning',
  });

  expect(body.fieldErrors.collectionSlot.code).toBe('TIME_WINDOW_ENDED');
});

it('reports a withdrawal when the only bid is withdrawn after closing', async () => {
  const { seller, partner, bid } = await createSaleWithBid(testContext);
  testContext.clock.moveTo('2027-01-10T10:00:00+09:00');

  await partner.apiClient.delete(`/bids/${bid.id}`);

  expect(await listNotificationTypes(seller)).toContain('sale_closed_bids_withdrawn');
});
