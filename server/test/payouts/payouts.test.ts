import { expect, it } from 'vitest';
import { PayoutsPersonalDataService } from '../../src/partners/payouts/payouts-personal-data.service.ts';
import { listNotificationTypes, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createWeighedPickup } from '../support/clothes.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner } from '../support/partners.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { addBankAccount, createCollectedSale, getListing } from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, PayoutsPersonalDataService);

async function createDuePayout() {
  const sale = await createCollectedSale(testContext);
  await addBankAccount(sale.seller);
  return sale;
}

async function createTransferredPayout() {
  const sale = await createDuePayout();
  await getSuccessBody(sale.partner.apiClient.post(`${sale.payoutPath}/transfer`));
  return sale;
}

async function createMissingPayout() {
  const sale = await createTransferredPayout();
  await getSuccessBody(sale.seller.apiClient.post(`${sale.payoutPath}/report-missing`));
  return sale;
}

async function resolveReport(payoutId) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post(`/operator/payouts/${payoutId}/resolve`, {
    reason: '재입금 확인',
  });
}

it('shows the account to the partner who owes the payout', async () => {
  const { partner, payoutPath } = await createDuePayout();

  const { body } = await partner.apiClient.get(`${payoutPath}/account`);

  expect(body.bankAccount.accountNo).toBe('12345678901234');
});

it('hides the account from another partner', async () => {
  const { payoutPath } = await createDuePayout();
  const otherPartner = await createPartner(testContext);

  expect((await otherPartner.apiClient.get(`${payoutPath}/account`)).status).toBe(404);
});

it('hides the account once the transfer is recorded', async () => {
  const { partner, payoutPath } = await createTransferredPayout();

  expect((await partner.apiClient.get(`${payoutPath}/account`)).status).toBe(404);
});

it('asks a seller without an account for one at collection', async () => {
  const { seller } = await createCollectedSale(testContext);

  expect(await listNotificationTypes(seller)).toContain('payout_account_needed');
});

it('does not record a transfer to a seller without an account', async () => {
  const { partner, payoutPath } = await createCollectedSale(testContext);

  const response = await partner.apiClient.post(`${payoutPath}/transfer`);

  expect(response.body.code).toBe('PAYOUT_ACCOUNT_REQUIRED');
});

it('records one of several concurrent transfers', async () => {
  const { partner, payoutPath } = await createDuePayout();

  const responses = await runConcurrently(3, () =>
    partner.apiClient.post(`${payoutPath}/transfer`),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409, 409]);
});

it.each([
  ['due', true, createDuePayout],
  ['transferred', false, createTransferredPayout],
  ['missing', true, createMissingPayout],
])('gives a sale with a %s payout isActive %s', async (_status, isActive, createPayout) => {
  const { seller } = await createPayout();

  expect(await listItems(seller, '/activity')).toMatchObject([{ isActive }]);
});

it("lists a recorded transfer in the partner's earnings", async () => {
  const { partner } = await createTransferredPayout();

  const { body } = await partner.apiClient.get('/partner/earnings');

  expect(body.items).toMatchObject([
    { status: 'paid_out', amountKrw: 120_000, date: '2027-01-07' },
  ]);
});

it.each([
  ['2027-01-08T00:59:59.999Z', 409],
  ['2027-01-08T01:00:00.000Z', 201],
])('responds to a report of an unrecorded transfer at %s with %i', async (now, expectedStatus) => {
  testContext.clock.freezeAt('2027-01-07T01:00:00Z');
  const { seller, payoutPath } = await createDuePayout();
  testContext.clock.freezeAt(now);

  expect((await seller.apiClient.post(`${payoutPath}/report-missing`)).status).toBe(expectedStatus);
});

it("puts a reported payout in the operator's queue with both phone numbers", async () => {
  const { seller, partner, listing } = await createMissingPayout();
  const operator = await signInOperator(testContext);

  const { body } = await operator.apiClient.get('/operator/payouts', { status: 'missing' });

  expect(body.items).toContainEqual(
    expect.objectContaining({
      id: listing.id,
      sellerPhone: seller.phone,
      partnerPhone: partner.phone,
    }),
  );
});

it('keeps a partner from closing a report by recording the transfer again', async () => {
  const { partner, payoutPath } = await createMissingPayout();

  expect((await partner.apiClient.post(`${payoutPath}/transfer`)).status).toBe(409);
});

it("shows the seller the operator's resolution", async () => {
  const sale = await createMissingPayout();

  await resolveReport(sale.listing.id);

  expect((await getListing(sale)).payout).toMatchObject({
    status: 'resolved',
    resolution: '재입금 확인',
  });
});

it('does not resolve a payout that nobody reported', async () => {
  const { listing } = await createDuePayout();

  expect((await resolveReport(listing.id)).status).toBe(409);
});

it('marks a pickup paid when the operator resolves its unrecorded transfer', async () => {
  const { resident, pickup, pickupPath } = await createWeighedPickup(testContext);
  await addBankAccount(resident);
  testContext.clock.moveTo('2027-01-09T00:00:00Z');
  await resident.apiClient.post(`/payouts/${pickup.id}/report-missing`);

  await resolveReport(pickup.id);

  expect((await resident.apiClient.get(pickupPath)).body.status).toBe('paid');
});

it("ends the partner's job when an unpaid seller is purged", async () => {
  const { seller, partner } = await createDuePayout();

  await personalData.purgeRecords(seller);

  expect(await listItems(partner, '/partner/jobs', { state: 'active' })).toEqual([]);
});
