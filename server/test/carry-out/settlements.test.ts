import { describe, expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import {
  createCompletedAssignment,
  createConfirmedAssignment,
  postDispute,
  postPriceClaim,
} from '../support/carry-out.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import { createPartner } from '../support/partners.ts';
import { createTestContext, TEST_START_INSTANT } from '../support/test-context.ts';

const testContext = createTestContext();

async function getBalanceKrw({ partnerId }) {
  const operator = await signInOperator(testContext);
  const items = await listItems(operator, '/operator/settlements/balances', { limit: 100 });
  return items.find((balance) => balance.partnerId === partnerId)?.amountKrw ?? 0;
}

async function postSettlement({ partnerId }, amountKrw) {
  const operator = await signInOperator(testContext);
  return operator.apiClient.post('/operator/settlements', { partnerId, amountKrw });
}

async function approveClaim(claim, body) {
  const operator = await signInOperator(testContext);
  await getSuccessBody(operator.apiClient.post(`/operator/claims/${claim.id}/approve`, body));
}

/** The partner was paid 50,000 KRW for a job, of which 8,000 KRW was then refunded. */
async function createOverpaidPartner() {
  const fixture = await createConfirmedAssignment(testContext);
  await getSuccessBody(postSettlement(fixture.partner, 50_000));
  await approveClaim(await getSuccessBody(postPriceClaim(fixture, 42_000)));
  return fixture.partner;
}

describe('settlement balance', () => {
  it('includes a job as soon as the resident confirms it', async () => {
    const { partner } = await createConfirmedAssignment(testContext);

    expect(await getBalanceKrw(partner)).toBe(50_000);
  });

  it.each([
    ['2027-01-10T09:59:59+09:00', 0],
    ['2027-01-10T10:00:00+09:00', 50_000],
  ])('at %s, 72 hours after an unconfirmed completion, is %i', async (instant, expectedKrw) => {
    testContext.clock.freezeAt(TEST_START_INSTANT);
    const { partner } = await createCompletedAssignment(testContext);

    testContext.clock.freezeAt(instant);

    expect(await getBalanceKrw(partner)).toBe(expectedKrw);
  });

  it('excludes a job with an open dispute', async () => {
    const fixture = await createCompletedAssignment(testContext);
    await postDispute(fixture);

    testContext.clock.moveTo('2027-01-20T10:00:00+09:00');

    expect(await getBalanceKrw(fixture.partner)).toBe(0);
  });

  it('includes the remainder of a decided dispute', async () => {
    const fixture = await createCompletedAssignment(testContext);

    await approveClaim(await getSuccessBody(postDispute(fixture)), { refundKrw: 20_000 });

    expect(await getBalanceKrw(fixture.partner)).toBe(30_000);
  });

  it('deducts a refund that followed a settlement from the next one', async () => {
    const partner = await createOverpaidPartner();

    await createConfirmedAssignment(testContext, { partner });

    expect(await getBalanceKrw(partner)).toBe(42_000);
  });
});

describe('recording a transfer', () => {
  it('settles a balance once for concurrent requests', async () => {
    const { partner } = await createConfirmedAssignment(testContext);

    const responses = await runConcurrently(3, () => postSettlement(partner, 50_000));

    expect(getSortedStatuses(responses)).toEqual([201, 422, 422]);
  });

  it('rejects an amount that was never the balance', async () => {
    const { partner } = await createConfirmedAssignment(testContext);

    const response = await postSettlement(partner, 49_000);

    expect(response.body.code).toBe('AMOUNT_MISMATCH');
  });

  it('leaves a job that became ready after the export for the next transfer', async () => {
    const { partner } = await createConfirmedAssignment(testContext);
    await createConfirmedAssignment(testContext, { partner });

    await postSettlement(partner, 50_000);

    expect(await getBalanceKrw(partner)).toBe(50_000);
  });

  it('adds the transfer to the history', async () => {
    const { partner } = await createConfirmedAssignment(testContext);
    const settlement = await getSuccessBody(postSettlement(partner, 50_000));
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.get('/operator/settlements');

    expect(response.body.items).toContainEqual(settlement);
  });
});

describe('settlement export', () => {
  it('lists the account and the amount, and keeps a formula as text', async () => {
    const partner = await createPartner(testContext, { businessName: '=1+1' });
    await partner.apiClient.put('/me/bank-account', {
      bank: 'kookmin',
      accountNo: '001234567890',
      holderName: '박한결',
    });
    await createConfirmedAssignment(testContext, { partner });
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.get('/operator/settlements/export');

    expect(response.body.toString()).toContain(
      "'=1+1,123-45-67891,KB국민은행,0012-3456-7890,박한결,1,0,50000",
    );
  });
});

describe("a partner's earnings", () => {
  it('lists a refund as its own row', async () => {
    const partner = await createOverpaidPartner();

    const response = await partner.apiClient.get('/partner/earnings');

    const rows = response.body.items.map(({ status, amountKrw }) => `${status} ${amountKrw}`);
    expect(rows.sort()).toEqual(['ready -8000', 'settled 50000']);
  });

  it('totals the month by status', async () => {
    const partner = await createOverpaidPartner();
    await createCompletedAssignment(testContext, { partner });

    const response = await partner.apiClient.get('/partner/earnings/totals');

    expect(response.body).toEqual({
      jobCount: 2,
      pendingKrw: 50_000,
      readyKrw: -8_000,
      settledKrw: 50_000,
      paidOutKrw: 0,
    });
  });

  it('leaves out other months', async () => {
    const { partner } = await createCompletedAssignment(testContext);

    const response = await partner.apiClient.get('/partner/earnings', { month: '2026-12' });

    expect(response.body.items).toEqual([]);
  });
});
