import { createResident } from '../../support/accounts.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { createPartner } from '../../support/partners.ts';
import {
  addBankAccount,
  buildListingRequest,
  createAcceptedSale,
  createCollectedSale,
  createOpenSale,
  createSaleWithBid,
} from '../../support/sales.ts';
import { ANY_USER, APPROVED_PARTNER, ASSIGNED_PARTNER, OPERATOR, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const SCHEDULE = { collectionDate: '2027-01-09', collectionSlot: 'morning' };
const PRICE_PROPOSAL = { amountKrw: 90_000, reason: '문에 흠집이 있어요' };

function buildSellerRequest({ seller, listing }, body) {
  return { caller: seller, id: listing.id, body };
}

function buildPartnerRequest({ partner, listing }, body) {
  return { caller: partner, id: listing.id, body };
}

async function createSaleWithProposal(testContext) {
  const sale = await createAcceptedSale(testContext);
  await getSuccessBody(
    sale.partner.apiClient.post(`${sale.assignmentPath}/propose-price`, PRICE_PROPOSAL),
  );
  return sale;
}

async function createMissedSale(testContext) {
  const sale = await createAcceptedSale(testContext);
  await testContext.dataSource.query(
    `UPDATE sale_listings SET "pickupDeadlineAt" = "createdAt" WHERE id = $1`,
    [sale.listing.id],
  );
  return sale;
}

async function createDuePayout(testContext) {
  const sale = await createCollectedSale(testContext);
  await addBankAccount(sale.seller);
  return sale;
}

async function createTransferredPayout(testContext) {
  const sale = await createDuePayout(testContext);
  await getSuccessBody(sale.partner.apiClient.post(`${sale.payoutPath}/transfer`));
  return sale;
}

async function createMissingPayout(testContext) {
  const { seller, payoutPath } = await createTransferredPayout(testContext);
  return getSuccessBody(seller.apiClient.post(`${payoutPath}/report-missing`));
}

export const SALE_CASES = [
  ...defineCases(OWNER, createResident, {
    'POST /sale-listings': async (caller) => ({ caller, body: await buildListingRequest(caller) }),
  }),
  ...defineCases(ANY_USER, createOpenSale, {
    'GET /sale-listings': ({ seller, listing }) => ({ caller: seller, privateText: listing.id }),
  }),
  ...defineCases(APPROVED_PARTNER, createOpenSale, {
    'POST /bids': async ({ listing }, testContext) => ({
      caller: await createPartner(testContext),
      body: { listingId: listing.id, amountKrw: 120_000 },
    }),
  }),
  // An approved partner is admitted, and gets only their own bid.
  ...defineCases({ ...ANY_USER, otherResident: 404, pendingPartner: 404 }, createSaleWithBid, {
    'GET /bids': ({ seller, listing, bid }) => ({
      caller: seller,
      query: { listingId: listing.id },
      privateText: bid.id,
    }),
  }),
  ...defineCases(OWNER, createSaleWithBid, {
    'GET /sale-listings/:id': (sale) => buildSellerRequest(sale),
    'POST /sale-listings/:id/cancel': (sale) => buildSellerRequest(sale),
    'POST /bids/:id/accept': ({ seller, bid }) => ({
      caller: seller,
      id: bid.id,
      body: { expectedAmountKrw: bid.amountKrw },
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createSaleWithBid, {
    'DELETE /bids/:id': ({ partner, bid }) => ({ caller: partner, id: bid.id }),
  }),
  ...defineCases(APPROVED_PARTNER, createAcceptedSale, {
    'GET /partner/sale-listings/:id': (sale) => ({
      ...buildPartnerRequest(sale),
      privateText: 'Krw":120000',
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createAcceptedSale, {
    'POST /partner/sale-listings/:id/schedule': (sale) => buildPartnerRequest(sale, SCHEDULE),
    'POST /partner/sale-listings/:id/propose-price': (sale) =>
      buildPartnerRequest(sale, PRICE_PROPOSAL),
    'POST /partner/sale-listings/:id/collect': (sale) => buildPartnerRequest(sale),
    'POST /partner/sale-listings/:id/release': (sale) =>
      buildPartnerRequest(sale, { reason: '차량 고장' }),
  }),
  ...defineCases(OWNER, createSaleWithProposal, {
    'POST /sale-listings/:id/approve-price': (sale) =>
      buildSellerRequest(sale, { expectedAmountKrw: 90_000 }),
    'POST /sale-listings/:id/decline-price': (sale) =>
      buildSellerRequest(sale, { expectedAmountKrw: 90_000 }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createSaleWithProposal, {
    'POST /partner/sale-listings/:id/withdraw-price': (sale) => buildPartnerRequest(sale),
  }),
  ...defineCases(OWNER, createMissedSale, {
    'POST /sale-listings/:id/reschedule': (sale) => buildSellerRequest(sale, SCHEDULE),
    'POST /sale-listings/:id/replace-partner': (sale) => buildSellerRequest(sale),
  }),
  ...defineCases(OPERATOR, createAcceptedSale, {
    'GET /operator/sale-listings': () => ({}),
    'GET /operator/sale-listings/:id': ({ listing }) => ({ id: listing.id }),
    'POST /operator/sale-listings/:id/reschedule': ({ listing }) => ({
      id: listing.id,
      body: { ...SCHEDULE, reason: '전화 요청' },
    }),
    'POST /operator/sale-listings/:id/cancel': ({ listing }) => ({
      id: listing.id,
      body: { reason: '전화 요청' },
    }),
  }),
  ...defineCases(ANY_USER, createDuePayout, {
    'GET /payouts/outstanding': ({ partner, listing }) => ({
      caller: partner,
      privateText: listing.id,
    }),
  }),
  ...defineCases(OWNER, createDuePayout, {
    'GET /payouts/:id/account': (sale) => buildPartnerRequest(sale),
    'POST /payouts/:id/transfer': (sale) => buildPartnerRequest(sale),
  }),
  ...defineCases(OWNER, createTransferredPayout, {
    'POST /payouts/:id/report-missing': (sale) => buildSellerRequest(sale),
    'POST /sale-listings/:id/review': (sale) =>
      buildSellerRequest(sale, { rating: 5, text: '친절해요' }),
  }),
  ...defineCases(OPERATOR, createMissingPayout, {
    'GET /operator/payouts': () => ({}),
    'GET /operator/payouts/:id': ({ id }) => ({ id }),
    'POST /operator/payouts/:id/resolve': ({ id }) => ({
      id,
      body: { outcome: 'paid', reason: '입금 확인' },
    }),
  }),
];
