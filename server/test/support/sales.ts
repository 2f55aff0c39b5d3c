import { createResident } from './accounts.ts';
import { createAddress } from './addresses.ts';
import { getSuccessBody } from './api-client.ts';
import { createPartner } from './partners.ts';
import { uploadPhoto } from './photos.ts';

export async function buildListingRequest(seller, overrides = {}) {
  const [address, photo] = await Promise.all([createAddress(seller), uploadPhoto(seller)]);
  return {
    category: 'refrigerator',
    brand: 'LG',
    ageYears: 4,
    condition: 'B',
    photoIds: [photo.id],
    addressId: address.id,
    ...overrides,
  };
}

export function placeBid(partner, listing, amountKrw = 120_000) {
  return partner.apiClient.post('/bids', { listingId: listing.id, amountKrw });
}

export function getListing({ seller, listing }) {
  return getSuccessBody(seller.apiClient.get(`/sale-listings/${listing.id}`));
}

export async function createOpenSale(testContext, overrides = {}) {
  const seller = await createResident(testContext);
  const request = await buildListingRequest(seller, overrides);
  const listing = await getSuccessBody(seller.apiClient.post('/sale-listings', request));
  return { seller, listing, assignmentPath: `/partner/sale-listings/${listing.id}` };
}

/** The bid is 120,000 KRW unless `amountKrw` is given. */
export async function createSaleWithBid(testContext, { amountKrw, ...overrides } = {}) {
  const sale = await createOpenSale(testContext, overrides);
  const partner = await createPartner(testContext);
  const bid = await getSuccessBody(placeBid(partner, sale.listing, amountKrw));
  return { ...sale, partner, bid };
}

export async function createAcceptedSale(testContext, overrides) {
  const sale = await createSaleWithBid(testContext, overrides);
  await getSuccessBody(sale.seller.apiClient.post(`/bids/${sale.bid.id}/accept`));
  return sale;
}

/** The collection is on the morning of January 9. */
export async function createScheduledSale(testContext) {
  const sale = await createAcceptedSale(testContext);
  const schedule = { collectionDate: '2027-01-09', collectionSlot: 'morning' };
  await getSuccessBody(sale.partner.apiClient.post(`${sale.assignmentPath}/schedule`, schedule));
  return sale;
}

export async function createCollectedSale(testContext, overrides) {
  const sale = await createAcceptedSale(testContext, overrides);
  await getSuccessBody(sale.partner.apiClient.post(`${sale.assignmentPath}/collect`));
  return { ...sale, payoutPath: `/payouts/${sale.listing.id}` };
}

export function addBankAccount(user) {
  return getSuccessBody(
    user.apiClient.put('/me/bank-account', {
      bank: 'kookmin',
      accountNo: '123456-78-901234',
      holderName: '김하늘',
    }),
  );
}
