import { createPartner, createResident, type TestAccount, uploadPhoto } from '../support';

export const ACCOUNT_NO = '12345678901234';

export function createBuyer(businessName = '새살림중고') {
  return createPartner({ kinds: ['purchase', 'clothes'], regions: ['11'], businessName });
}

export function addBankAccount(seller: TestAccount) {
  return seller.api.put('/me/bank-account', {
    bank: 'kookmin',
    accountNo: ACCOUNT_NO,
    holderName: '김하늘',
  });
}

export async function createListing(category = 'sofa') {
  const seller = await createResident();
  const photo = await uploadPhoto(seller);
  const listing = await seller.api.post('/sale-listings', {
    category,
    brand: '한샘',
    ageYears: 3,
    condition: 'B',
    photoIds: [photo.id],
    addressId: seller.address.id,
  });
  return { seller, listing, path: `/sale-listings/${listing.id}` };
}

export async function createAcceptedListing() {
  const fixture = await createListing();
  const buyer = await createBuyer();
  const bid = await buyer.api.post('/bids', { listingId: fixture.listing.id, amountKrw: 90_000 });
  await fixture.seller.api.post(`/bids/${bid.id}/accept`);
  return { ...fixture, buyer };
}
