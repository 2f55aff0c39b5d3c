import { expect, it } from 'vitest';
import { createResident, listNotificationTypes } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner, suspendPartner } from '../support/partners.ts';
import {
  buildListingRequest,
  createAcceptedSale,
  createOpenSale,
  createSaleWithBid,
  getListing,
  placeBid,
} from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function placeOtherBid(listing, amountKrw) {
  const otherPartner = await createPartner(testContext);
  return {
    otherPartner,
    otherBid: await getSuccessBody(placeBid(otherPartner, listing, amountKrw)),
  };
}

function getAmounts(bids) {
  return bids.map((bid) => bid.amountKrw);
}

it('pages the bids for the seller, highest first', async () => {
  const { seller, listing } = await createSaleWithBid(testContext);
  await placeOtherBid(listing, '150,000');
  await placeOtherBid(listing, 120_000);
  const query = { listingId: listing.id, limit: 2 };

  const { body: firstPage } = await seller.apiClient.get('/bids', query);
  const { body: secondPage } = await seller.apiClient.get('/bids', {
    ...query,
    cursor: firstPage.nextCursor,
  });

  expect(getAmounts([...firstPage.items, ...secondPage.items])).toEqual([
    150_000, 120_000, 120_000,
  ]);
});

it('lists only their own bid for a partner', async () => {
  const { listing, partner } = await createSaleWithBid(testContext);
  await placeOtherBid(listing, 150_000);

  const response = await partner.apiClient.get('/bids', { listingId: listing.id });

  expect(getAmounts(response.body.items)).toEqual([120_000]);
});

it('hides the bids from another resident', async () => {
  const { listing } = await createSaleWithBid(testContext);
  const otherResident = await createResident(testContext);

  expect((await otherResident.apiClient.get('/bids', { listingId: listing.id })).status).toBe(404);
});

it('shows a losing bidder neither the winning price nor the address', async () => {
  const { seller, listing, partner, assignmentPath } = await createSaleWithBid(testContext);
  const { otherBid } = await placeOtherBid(listing, 7_654_321);
  await seller.apiClient.post(`/bids/${otherBid.id}/accept`);

  const job = await getSuccessBody(partner.apiClient.get(assignmentPath));

  expect(JSON.stringify(job)).not.toMatch(/7654321|테헤란로/);
});

it("shows a listing on the job board with the partner's own bid", async () => {
  const { listing, partner } = await createSaleWithBid(testContext);
  await placeOtherBid(listing, 150_000);

  const { body } = await partner.apiClient.get('/partner/job-board', { limit: 100 });

  expect(body.items.find((job) => job.id === listing.id).amountKrw).toBe(120_000);
});

it('replaces the amount when a partner bids again', async () => {
  const sale = await createSaleWithBid(testContext);

  await placeBid(sale.partner, sale.listing, 130_000);

  expect(await getListing(sale)).toMatchObject({ bidCount: 1, bids: [{ amountKrw: 130_000 }] });
});

it('counts every one of several concurrent bids', async () => {
  const sale = await createOpenSale(testContext);

  await runConcurrently(5, () => placeOtherBid(sale.listing, 50_000));

  expect((await getListing(sale)).bidCount).toBe(5);
});

it.each([
  [{ status: 'pending' }, 403],
  [{ kinds: ['carry_out'] }, 403],
  [{ regions: ['26'] }, 404],
])('rejects a bid from a partner with %j', async (overrides, expectedStatus) => {
  const { listing } = await createOpenSale(testContext);
  const partner = await createPartner(testContext, overrides);

  expect((await placeBid(partner, listing)).status).toBe(expectedStatus);
});

it("rejects a bid on the partner's own listing", async () => {
  const partner = await createPartner(testContext);
  const { body: listing } = await partner.apiClient.post(
    '/sale-listings',
    await buildListingRequest(partner),
  );

  expect((await placeBid(partner, listing)).status).toBe(404);
});

it('accepts one of two bids that are accepted at once', async () => {
  const { seller, listing, bid } = await createSaleWithBid(testContext);
  const { otherBid } = await placeOtherBid(listing, 150_000);

  const responses = await Promise.all(
    [bid, otherBid].map(({ id }) => seller.apiClient.post(`/bids/${id}/accept`)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409]);
});

it('lets only the seller accept a bid', async () => {
  const { partner, bid } = await createSaleWithBid(testContext);

  expect((await partner.apiClient.post(`/bids/${bid.id}/accept`)).status).toBe(404);
});

it('does not accept a bid that changed after the seller saw it', async () => {
  const { seller, listing, partner, bid } = await createSaleWithBid(testContext);
  await placeBid(partner, listing, 20_000);

  const response = await seller.apiClient.post(`/bids/${bid.id}/accept`, {
    expectedAmountKrw: 120_000,
  });

  expect(response.body.code).toBe('OFFER_CHANGED');
});

it('notifies the other bidders that they were not chosen', async () => {
  const { seller, listing, bid } = await createSaleWithBid(testContext);
  const { otherPartner } = await placeOtherBid(listing, 100_000);

  await seller.apiClient.post(`/bids/${bid.id}/accept`);

  expect(await listNotificationTypes(otherPartner)).toContain('sale_bid_not_accepted');
});

it('removes a bid that its partner withdraws', async () => {
  const sale = await createSaleWithBid(testContext);

  await sale.partner.apiClient.delete(`/bids/${sale.bid.id}`);

  expect(await getListing(sale)).toMatchObject({ bidCount: 0, bids: [] });
});

it("does not withdraw another partner's bid", async () => {
  const { bid } = await createSaleWithBid(testContext);
  const otherPartner = await createPartner(testContext);

  expect((await otherPartner.apiClient.delete(`/bids/${bid.id}`)).status).toBe(404);
});

it('does not withdraw an accepted bid', async () => {
  const { partner, bid } = await createAcceptedSale(testContext);

  expect((await partner.apiClient.delete(`/bids/${bid.id}`)).status).toBe(409);
});

it('withdraws the open bids of a suspended partner', async () => {
  const sale = await createSaleWithBid(testContext);
  await placeOtherBid(sale.listing, 100_000);

  await suspendPartner(testContext, sale.partner);

  expect(getAmounts((await getListing(sale)).bids)).toEqual([100_000]);
});
