import { SAMPLE_CHARITY } from '../../dev/seeds/settings.ts';
import { createResident, signInOperator } from './accounts.ts';
import { createAddress } from './addresses.ts';
import { getSuccessBody, listItems } from './api-client.ts';
import { updateSettings } from './settings.ts';

/** The total is 63,000 KRW. */
const VALUATION_ITEMS = [
  { itemName: '겨울 코트', qty: 2, unitPriceKrw: 18_000 },
  { itemName: '니트', qty: 6, unitPriceKrw: 4500 },
];

export async function createDonor(testContext, taxId = '900101-2234567') {
  const donor = await createResident(testContext);
  await getSuccessBody(donor.apiClient.patch('/me', { taxId }));
  return donor;
}

export async function bookDonation(donor, overrides = {}) {
  const address = await createAddress(donor);
  return donor.apiClient.post('/donations', {
    addressId: address.id,
    kind: 'clothes',
    boxes: 2,
    pickupDate: '2027-01-09',
    isReceiptRequested: true,
    donorName: '남궁하늘',
    ...overrides,
  });
}

export async function createCollectedDonation(testContext, donor, overrides) {
  const { id } = await getSuccessBody(bookDonation(donor, overrides));
  const operator = await signInOperator(testContext);
  return getSuccessBody(operator.apiClient.post(`/operator/donations/${id}/collect`));
}

export async function issueReceipt(testContext, donation, overrides = {}) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post(`/operator/donations/${donation.id}/receipt`, {
    items: VALUATION_ITEMS,
    ...overrides,
  });
}

/** Returns the donor's view, which has `receiptUrl`. */
export async function createReceiptedDonation(testContext, donor, { booking, valuation } = {}) {
  await updateSettings(testContext, { charity: SAMPLE_CHARITY });
  const donation = await createCollectedDonation(testContext, donor, booking);
  await getSuccessBody(issueReceipt(testContext, donation, valuation));
  return getSuccessBody(donor.apiClient.get(`/donations/${donation.id}`));
}

export async function findIssuedReceipt(testContext, { receiptNo }) {
  const operator = await signInOperator(testContext);
  const [receipt] = await listItems(operator, '/operator/donation-receipts', { receiptNo });
  return receipt;
}
