import { SAMPLE_CHARITY } from '../../../dev/seeds/settings.ts';
import { createAddress } from '../../support/addresses.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import {
  bookDonation,
  createCollectedDonation,
  createDonor,
  createReceiptedDonation,
  findIssuedReceipt,
} from '../../support/donations.ts';
import { updateSettings } from '../../support/settings.ts';
import { ANY_USER, OPERATOR, OWNER, SIGNED_LINK } from '../access-rules.ts';
import { defineCases, parseLinkSignature } from '../route-case.ts';

async function createDonationWithoutReceipt(testContext) {
  const donor = await createDonor(testContext);
  const { id } = await getSuccessBody(bookDonation(donor, { isReceiptRequested: false }));
  return { donor, id };
}

async function createDonationWithReceipt(testContext) {
  const donor = await createDonor(testContext);
  const { id, receiptUrl } = await createReceiptedDonation(testContext, donor);
  return { donor, id, receiptUrl };
}

async function createIssuedReceipt(testContext) {
  const donation = await createReceiptedDonation(testContext, await createDonor(testContext));
  return findIssuedReceipt(testContext, donation);
}

async function createDonationAwaitingValuation(testContext) {
  await updateSettings(testContext, { charity: SAMPLE_CHARITY });
  return createCollectedDonation(testContext, await createDonor(testContext));
}

export const DONATION_CASES = [
  ...defineCases(OWNER, createDonor, {
    'POST /donations': async (caller) => ({
      caller,
      body: {
        addressId: (await createAddress(caller)).id,
        kind: 'books',
        boxes: 2,
        pickupDate: '2027-01-09',
        isReceiptRequested: true,
        donorName: '김하늘',
      },
    }),
  }),
  ...defineCases(OWNER, createDonationWithoutReceipt, {
    'POST /donations/:id/reschedule': ({ donor, id }) => ({
      caller: donor,
      id,
      body: { pickupDate: '2027-01-12' },
    }),
    'POST /donations/:id/cancel': ({ donor, id }) => ({ caller: donor, id }),
    'POST /donations/:id/request-receipt': ({ donor, id }) => ({
      caller: donor,
      id,
      body: { donorName: '김하늘' },
    }),
  }),
  ...defineCases(OPERATOR, createDonationWithoutReceipt, {
    'GET /operator/donations': () => ({}),
    'GET /operator/donations/:id': ({ id }) => ({ id }),
    'POST /operator/donations/:id/reschedule': ({ id }) => ({
      id,
      body: { pickupDate: '2027-01-12', reason: '폭설' },
    }),
    'POST /operator/donations/:id/cancel': ({ id }) => ({ id, body: { reason: '연락 두절' } }),
    'POST /operator/donations/:id/collect': ({ id }) => ({
      id,
      body: { collectedDate: '2027-01-07' },
    }),
  }),
  ...defineCases(OPERATOR, createDonationAwaitingValuation, {
    'GET /operator/donations/:id/receipt-preview': ({ id }) => ({ id }),
    'POST /operator/donations/:id/reopen': ({ id }) => ({ id, body: { reason: '잘못 처리함' } }),
    'POST /operator/donations/:id/receipt': ({ id }) => ({
      id,
      body: { items: [{ itemName: '코트', qty: 2, unitPriceKrw: 18_000 }] },
    }),
  }),
  ...defineCases(ANY_USER, createDonationWithReceipt, {
    'GET /donations': ({ donor, id }) => ({ caller: donor, privateText: id }),
    'GET /donations/year-totals': ({ donor }) => ({ caller: donor, privateText: '63000' }),
  }),
  ...defineCases(OWNER, createDonationWithReceipt, {
    'GET /donations/:id': ({ donor, id }) => ({ caller: donor, id }),
    'GET /donations/:id/receipt-name': ({ donor, id }) => ({ caller: donor, id }),
    'GET /donations/:id/receipt-link': ({ donor, id }) => ({ caller: donor, id }),
  }),
  ...defineCases(SIGNED_LINK, createDonationWithReceipt, {
    'GET /donations/:id/receipt': ({ id, receiptUrl }) => ({
      id,
      signature: parseLinkSignature(receiptUrl),
    }),
  }),
  ...defineCases(OPERATOR, createDonationWithReceipt, {
    'GET /operator/donations/:id/receipt': ({ id }) => ({ id }),
    'POST /operator/donations/:id/void-receipt': ({ id }) => ({
      id,
      body: { reason: '품목 누락' },
    }),
    'GET /operator/donation-receipts': () => ({}),
  }),
  ...defineCases(OPERATOR, createIssuedReceipt, {
    'GET /operator/donation-receipts/:id/file': ({ id }) => ({ id }),
    'POST /operator/donation-receipts/:id/void': ({ id }) => ({
      id,
      body: { reason: '품목 누락' },
    }),
  }),
];
