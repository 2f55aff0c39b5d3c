import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/api-client.ts';
import {
  createCompletedAssignment,
  createConfirmedAssignment,
  postAnsweredDispute,
  postDispute,
} from '../support/carry-out.ts';
import { approveClaim, createOverpaidPartner, findBalance } from '../support/settlements.ts';
import { createTestContext, TEST_START_INSTANT } from '../support/test-context.ts';

const testContext = createTestContext();

async function getBalanceKrw(partner) {
  return (await findBalance(testContext, partner))?.amountKrw ?? 0;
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

    await approveClaim(testContext, await getSuccessBody(postAnsweredDispute(fixture)), {
      refundKrw: 20_000,
    });

    expect(await getBalanceKrw(fixture.partner)).toBe(30_000);
  });

  it('deducts a refund that followed a settlement from the next one', async () => {
    const partner = await createOverpaidPartner(testContext);

    await createConfirmedAssignment(testContext, { partner });

    expect(await getBalanceKrw(partner)).toBe(42_000);
  });
});

describe("a partner's earnings", () => {
  it('lists a refund as its own row', async () => {
    const partner = await createOverpaidPartner(testContext);

    const response = await partner.apiClient.get('/partner/earnings');

    const rows = response.body.items.map(({ status, amountKrw }) => `${status} ${amountKrw}`);
    expect(rows.sort()).toEqual(['ready -8000', 'settled 50000']);
  });

  it('totals the month by status', async () => {
    const partner = await createOverpaidPartner(testContext);
    await createCompletedAssignment(testContext, { partner });

    const response = await partner.apiClient.get('/partner/earnings/totals');

    expect(response.body).toEqual({
      jobCount: 2,
      refundKrw: 8000,
      disputedKrw: 0,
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
