import { expect, it } from 'vitest';
import { createResident, listNotificationTypes } from '../support/accounts.ts';
import { uploadPhoto } from '../support/photos.ts';
import {
  buildListingRequest,
  createAcceptedSale,
  createCollectedSale,
  createOpenSale,
  createSaleWithBid,
  getListing,
} from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

it('opens bidding for 48 hours', async () => {
  testContext.clock.freezeAt('2027-01-07T01:00:00Z');

  const { listing } = await createOpenSale(testContext);

  expect(listing).toMatchObject({ status: 'bidding', closesAt: '2027-01-09T01:00:00.000Z' });
});

it('rejects a listing without a photo', async () => {
  const seller = await createResident(testContext);
  const request = await buildListingRequest(seller, { photoIds: [] });

  const response = await seller.apiClient.post('/sale-listings', request);

  expect(response.body.fieldErrors.photoIds.code).toBe('TOO_FEW');
});

it("rejects a listing with another user's photo", async () => {
  const seller = await createResident(testContext);
  const photo = await uploadPhoto(await createResident(testContext));
  const request = await buildListingRequest(seller, { photoIds: [photo.id] });

  const response = await seller.apiClient.post('/sale-listings', request);

  expect(response.body.code).toBe('PHOTO_UNAVAILABLE');
});

it('creates one listing for a repeated Idempotency-Key', async () => {
  const seller = await createResident(testContext);
  const apiClient = seller.apiClient.withHeaders({ 'idempotency-key': 'listing-1' });
  const request = await buildListingRequest(seller);

  await apiClient.post('/sale-listings', request);
  const repeatResponse = await apiClient.post('/sale-listings', request);

  const { body } = await apiClient.get('/sale-listings');
  expect(body.items.map((listing) => listing.id)).toEqual([repeatResponse.body.id]);
});

it('hides a listing from another resident', async () => {
  const { listing } = await createOpenSale(testContext);
  const otherResident = await createResident(testContext);

  expect((await otherResident.apiClient.get(`/sale-listings/${listing.id}`)).status).toBe(404);
});

it('notifies a bidder that the listing was cancelled', async () => {
  const { seller, listing, partner } = await createSaleWithBid(testContext);

  await seller.apiClient.post(`/sale-listings/${listing.id}/cancel`);

  expect(await listNotificationTypes(partner)).toContain('sale_cancelled');
});

it('does not cancel a collected listing', async () => {
  const { seller, listing } = await createCollectedSale(testContext);

  expect((await seller.apiClient.post(`/sale-listings/${listing.id}/cancel`)).status).toBe(409);
});

it('rates the partner after collection', async () => {
  const sale = await createCollectedSale(testContext);

  await sale.seller.apiClient.post(`/sale-listings/${sale.listing.id}/review`, { rating: 4 });

  expect((await getListing(sale)).partner).toMatchObject({ rating: 4, reviewCount: 1 });
});

it('rejects a review before collection', async () => {
  const { seller, listing } = await createAcceptedSale(testContext);

  const response = await seller.apiClient.post(`/sale-listings/${listing.id}/review`, {
    rating: 4,
  });

  expect(response.status).toBe(409);
});
