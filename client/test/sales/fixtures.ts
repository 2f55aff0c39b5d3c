import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/seoul-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createUser, devApi, type TestAccount, uploadPhoto } from '../support';
import { hasPendingCacheWrite } from '../support/query-timers';

export const ACCOUNT_NO = '12345678901234';
export const PICKUP_DATE = addCalendarDays(getSeoulDate(new Date()), 3);

export async function createSeller() {
  const seller = await createUser();
  const address = await seller.api.post('/addresses', {
    label: '우리 집',
    roadAddress: '서울특별시 강남구 테헤란로 152',
    lat: 37.5,
    lng: 127.0365,
  });
  return { ...seller, addressId: address.id };
}

export async function createBuyer(businessName = '새살림중고') {
  const buyer = await createUser();
  await devApi.post('/dev/partners', {
    userId: buyer.user.id,
    kinds: ['purchase', 'clothes'],
    regions: ['11'],
    status: 'approved',
    businessName,
  });
  return buyer;
}

export function addBankAccount(seller: TestAccount) {
  return seller.api.put('/me/bank-account', {
    bank: 'kookmin',
    accountNo: ACCOUNT_NO,
    holderName: '김하늘',
  });
}

export async function createListing() {
  const seller = await createSeller();
  const photo = await uploadPhoto(seller);
  const listing = await seller.api.post('/sale-listings', {
    category: 'sofa',
    brand: '한샘',
    ageYears: 3,
    condition: 'B',
    photoIds: [photo.id],
    addressId: seller.addressId,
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

/** Returns the query cache and the drafts as one text, once pending writes have finished. */
export async function readDeviceStorage() {
  await waitFor(() => expect(hasPendingCacheWrite()).toBe(false));
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
