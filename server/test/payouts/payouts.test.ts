import { beforeEach, describe, expect, it } from 'vitest';
import { purgeAccount, requestDeletion, runJobsAfterDays } from '../support/account-deletion.ts';
import { listNotificationTypes, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createWeighedPickup } from '../support/clothes.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner, suspendPartner } from '../support/partners.ts';
import { addBankAccount, createCollectedSale, getListing } from '../support/sales.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

const STILL_DUE = { outcome: 'still_due', dueDate: '2027-01-11' };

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

async function resolveReport(payoutId, decision = { outcome: 'paid' }) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post(`/operator/payouts/${payoutId}/resolve`, {
    ...decision,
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

it("stores the actor and the reason of each status change on the listing's timeline", async () => {
  const sale = await createMissingPayout();

  await resolveReport(sale.listing.id);

  expect((await getListing(sale)).history.slice(-3)).toMatchObject([
    { status: 'payout_transferred', actorType: 'partner' },
    { status: 'payout_reported_missing', actorType: 'resident' },
    { status: 'payout_resolved', actorType: 'operator', reason: '재입금 확인' },
  ]);
});

it("shows a transfer once on a pickup's timeline", async () => {
  const { resident, partner, pickup, pickupPath } = await createWeighedPickup(testContext);
  await addBankAccount(resident);

  await partner.apiClient.post(`/payouts/${pickup.id}/transfer`);

  const { body } = await resident.apiClient.get(pickupPath);
  expect(body.history.slice(-2)).toMatchObject([{ status: 'collected' }, { status: 'paid' }]);
});

it('does not resolve a transfer that nobody reported', async () => {
  const { listing } = await createTransferredPayout();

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

describe.each([
  [STILL_DUE, 'due'],
  [{ outcome: 'written_off' }, 'written_off'],
])('a paid pickup after the decision %j', (decision, payoutStatus) => {
  async function getDecidedPickup() {
    const { resident, partner, pickup, pickupPath } = await createWeighedPickup(testContext);
    await addBankAccount(resident);
    await partner.apiClient.post(`/payouts/${pickup.id}/transfer`);
    await resident.apiClient.post(`/payouts/${pickup.id}/report-missing`);
    await resolveReport(pickup.id, decision);
    return getSuccessBody(resident.apiClient.get(pickupPath));
  }

  it('returns to collected', async () => {
    expect(await getDecidedPickup()).toMatchObject({
      status: 'collected',
      payout: { status: payoutStatus, transferredAt: null },
    });
  });

  it('ends its timeline with the voided transfer', async () => {
    const { history } = await getDecidedPickup();

    expect(history.at(-1)).toMatchObject({ status: 'transfer_voided', actorType: 'operator' });
  });
});

it('lets the partner record the transfer of a payout that is still due', async () => {
  const { partner, listing, payoutPath } = await createMissingPayout();
  await resolveReport(listing.id, STILL_DUE);

  expect((await partner.apiClient.post(`${payoutPath}/transfer`)).body.status).toBe('transferred');
});

it.each([
  ['2027-01-11T23:00:00+09:00', false],
  ['2027-01-12T00:00:00+09:00', true],
])('lists a payout promised for January 11 as overdue at %s: %s', async (now, isOverdue) => {
  const { listing } = await createMissingPayout();
  await resolveReport(listing.id, STILL_DUE);
  testContext.clock.moveTo(now);

  const payouts = await listItems(await signInOperator(testContext), '/operator/payouts', {
    status: 'overdue',
    limit: 100,
  });

  expect(payouts.some(({ id }) => id === listing.id)).toBe(isOverdue);
});

it('reopens a payout that was written off by mistake', async () => {
  const { listing } = await createMissingPayout();
  await resolveReport(listing.id, { outcome: 'written_off' });

  expect((await resolveReport(listing.id, STILL_DUE)).body.status).toBe('due');
});

describe('a suspended partner', () => {
  let sale;

  beforeEach(async () => {
    sale = await createDuePayout();
    await suspendPartner(testContext, sale.partner);
  });

  it('lists what they owe', async () => {
    expect(await listItems(sale.partner, '/payouts/outstanding')).toMatchObject([
      { id: sale.listing.id, amountKrw: 120_000 },
    ]);
  });

  it('opens the unpaid assignment', async () => {
    const { body } = await sale.partner.apiClient.get(sale.assignmentPath);

    expect(body.assignment.payout.status).toBe('due');
  });

  it("does not see the seller's address or phone number", async () => {
    const { body } = await sale.partner.apiClient.get(sale.assignmentPath);

    expect(body.assignment.customer).toBeNull();
  });

  it('records the transfer', async () => {
    await sale.partner.apiClient.post(`${sale.payoutPath}/transfer`);

    expect((await getListing(sale)).payout.status).toBe('transferred');
  });
});

describe('after a purge', () => {
  async function getOperatorPayout({ payoutPath }) {
    const operator = await signInOperator(testContext);
    return getSuccessBody(operator.apiClient.get(`/operator${payoutPath}`));
  }

  it("shows the partner the seller's account", async () => {
    const { seller, partner, payoutPath } = await createDuePayout();

    await purgeAccount(testContext, seller);

    const { body } = await partner.apiClient.get(`${payoutPath}/account`);
    expect(body.bankAccount.accountNo).toBe('12345678901234');
  });

  it('stores no inbox entry for the seller when the partner pays', async () => {
    const { seller, partner, payoutPath } = await createDuePayout();
    await purgeAccount(testContext, seller);

    await getSuccessBody(partner.apiClient.post(`${payoutPath}/transfer`));

    expect(
      await testContext.dataSource.query('SELECT FROM notifications WHERE "userId" = $1', [
        seller.id,
      ]),
    ).toEqual([]);
  });

  describe('a transfer to the deleted seller', () => {
    let sale;

    beforeEach(async () => {
      sale = await createDuePayout();
      await purgeAccount(testContext, sale.seller);
      await getSuccessBody(sale.partner.apiClient.post(`${sale.payoutPath}/transfer`));
    });

    it("enters the operator's queue with the seller's phone number", async () => {
      const payouts = await listItems(await signInOperator(testContext), '/operator/payouts', {
        status: 'missing',
        limit: 100,
      });

      expect(payouts.find(({ id }) => id === sale.listing.id)).toMatchObject({
        isTransferUnconfirmed: true,
        sellerPhone: sale.seller.phone,
      });
    });

    it('is payable again when the operator finds it still due', async () => {
      await getSuccessBody(resolveReport(sale.listing.id, { outcome: 'still_due' }));

      const { body } = await sale.partner.apiClient.get(`${sale.payoutPath}/account`);
      expect(body.bankAccount.accountNo).toBe('12345678901234');
    });

    it('retains a partner who deletes their account before the confirmation', async () => {
      await purgeAccount(testContext, sale.partner);

      expect((await getOperatorPayout(sale)).debtor.phone).toBe(sale.partner.phone);
    });

    it("erases the seller's details when the operator confirms it", async () => {
      await getSuccessBody(resolveReport(sale.listing.id));

      expect(
        await testContext.dataSource.query('SELECT "encryptedPayee" FROM payouts WHERE id = $1', [
          sale.listing.id,
        ]),
      ).toEqual([{ encryptedPayee: null }]);
    });
  });

  it('shows an operator both parties and the account', async () => {
    const sale = await createDuePayout();
    const { debtor } = await getOperatorPayout(sale);

    await requestDeletion(sale.seller);
    await purgeAccount(testContext, sale.partner);

    expect(debtor.businessNo).toMatch(/^\d{10}$/);
    expect(await getOperatorPayout(sale)).toMatchObject({
      sellerPhone: sale.seller.phone,
      partnerPhone: sale.partner.phone,
      bankAccount: { accountNo: '12345678901234' },
      debtor,
    });
  });

  it('retains a partner who was reported after their deletion request', async () => {
    const sale = await createTransferredPayout();
    await requestDeletion(sale.partner);
    await sale.seller.apiClient.post(`${sale.payoutPath}/report-missing`);

    await runJobsAfterDays(testContext, 30);

    expect((await getOperatorPayout(sale)).debtor.phone).toBe(sale.partner.phone);
  });

  it.each(['paid', 'written_off'])('erases both parties once the payout is %s', async (outcome) => {
    const { seller, partner, listing } = await createDuePayout();
    await requestDeletion(seller);
    await purgeAccount(testContext, partner);

    await resolveReport(listing.id, { outcome });

    expect(
      await testContext.dataSource.query(
        'SELECT "encryptedPayee", "encryptedDebtor" FROM payouts WHERE id = $1',
        [listing.id],
      ),
    ).toEqual([{ encryptedPayee: null, encryptedDebtor: null }]);
  });
});
