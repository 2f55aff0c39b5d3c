import { readXlsx } from 'hucre/xlsx';
import { beforeEach, describe, expect, it } from 'vitest';
import { listAuditEntries, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createConfirmedAssignment } from '../support/carry-out.ts';
import { getSortedStatuses, runConcurrently } from '../support/concurrency.ts';
import {
  createOverpaidPartner,
  createPayableAssignment,
  findBalance,
  postRepayment,
  postWriteOff,
  reserveBatch,
  settleBalance,
} from '../support/settlements.ts';
import { deleteMoneyRecords, getAsFinance, postAsFinance } from '../support/statements.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

beforeEach(() => deleteMoneyRecords(testContext));

function createExport() {
  return getSuccessBody(postAsFinance(testContext, 'settlements/export', {}));
}

async function readTransferRows({ exportId }) {
  const file = await getAsFinance(testContext, 'settlements/export', { exportId });
  return file.toString().trim().split('\r\n').slice(1);
}

function postAction({ id }, action) {
  return postAsFinance(
    testContext,
    `settlements/${id}/${action}`,
    action === 'transfer' ? {} : { reason: '계좌 오류' },
  );
}

describe('an export', () => {
  it('lists the account and the amount, and keeps a formula as text', async () => {
    await createPayableAssignment(testContext, { businessName: '=1+1' });

    const rows = await readTransferRows(await createExport());

    expect(rows).toEqual([
      expect.stringMatching(/^'=1\+1,[\d-]{12},KB국민은행,0012-3456-7890,박한결,1,0,50000,/),
    ]);
  });

  it('reserves each entry once when several operators export', async () => {
    await createPayableAssignment(testContext);

    const results = await runConcurrently(3, createExport);

    expect(results.map((result) => result.amountKrw).sort()).toEqual([0, 0, 50_000]);
  });

  it('omits the batches of an earlier export from its file', async () => {
    const { partner } = await createPayableAssignment(testContext);
    await createExport();
    await createConfirmedAssignment(testContext, { partner, priceKrw: 40_000 });

    const rows = await readTransferRows(await createExport());

    expect(rows).toEqual([expect.stringContaining(',40000,')]);
  });

  it('skips a partner without a bank account', async () => {
    await createConfirmedAssignment(testContext);

    expect(await createExport()).toMatchObject({ batchCount: 0, skippedCount: 1 });
  });
});

describe('a reserved batch', () => {
  let partner;
  let batch;

  beforeEach(async () => {
    ({ partner } = await createPayableAssignment(testContext));
    batch = await reserveBatch(testContext, partner);
  });

  it('leaves an assignment that became ready after the export for the next batch', async () => {
    await createConfirmedAssignment(testContext, { partner, priceKrw: 40_000 });

    const { body } = await postAction(batch, 'transfer');

    expect([body.amountKrw, (await findBalance(testContext, partner)).amountKrw]).toEqual([
      50_000, 40_000,
    ]);
  });

  it.each([[['transfer', 'transfer']], [['transfer', 'void']]])(
    'accepts one of the concurrent actions %j',
    async (actions) => {
      const responses = await Promise.all(actions.map((action) => postAction(batch, action)));

      expect(getSortedStatuses(responses)).toEqual([200, 409]);
    },
  );

  it.each([[['void']], [['transfer', 'reverse']]])(
    'returns its entries to the balance after %j',
    async (actions) => {
      for (const action of actions) {
        await getSuccessBody(postAction(batch, action));
      }

      expect((await findBalance(testContext, partner)).amountKrw).toBe(50_000);
    },
  );

  it.each(['transfer', 'void'])('leaves the transfer file after the action %s', async (action) => {
    await postAction(batch, action);

    expect(await readTransferRows(batch)).toEqual([]);
  });

  it("does not count as settled in the partner's earnings", async () => {
    expect(await listItems(partner, '/partner/earnings')).toMatchObject([{ status: 'ready' }]);
  });

  it('notifies the partner of its transfer', async () => {
    await postAction(batch, 'transfer');

    expect(await listItems(partner, '/notifications')).toContainEqual(
      expect.objectContaining({ type: 'settlement_recorded', params: { amountKrw: 50_000 } }),
    );
  });
});

describe('a negative balance of 8,000 KRW', () => {
  let partner;

  beforeEach(async () => {
    partner = await createOverpaidPartner(testContext);
  });

  function recordRepayment(amountKrw) {
    return getSuccessBody(postRepayment(testContext, partner, { amountKrw }));
  }

  function recordWriteOff(amountKrw) {
    return getSuccessBody(postWriteOff(testContext, partner, { amountKrw }));
  }

  it('is carried forward into the next batch', async () => {
    await createExport();
    await createConfirmedAssignment(testContext, { partner });

    expect(await reserveBatch(testContext, partner)).toMatchObject({
      jobCount: 1,
      refundKrw: 8000,
      amountKrw: 42_000,
    });
  });

  it('is cleared by a repayment', async () => {
    await recordRepayment(8000);

    expect(await findBalance(testContext, partner)).toBeUndefined();
  });

  it('is cleared by a partial repayment and a write-off of the remainder', async () => {
    await recordRepayment(3000);
    await recordWriteOff(5000);

    expect(await findBalance(testContext, partner)).toBeUndefined();
  });

  it('has its remainder deducted from the next batch after a partial repayment', async () => {
    await recordRepayment(3000);
    await createConfirmedAssignment(testContext, { partner });

    expect(await reserveBatch(testContext, partner)).toMatchObject({
      jobCount: 1,
      refundKrw: 5000,
      amountKrw: 45_000,
    });
  });

  it('keeps its entry in the batch of a partial repayment, offset by the remainder', async () => {
    expect(await recordRepayment(3000)).toMatchObject({
      jobCount: 0,
      refundKrw: 3000,
      amountKrw: -3000,
      entries: [
        { amountKrw: -8000, isCarriedForward: false },
        { amountKrw: 5000, isCarriedForward: true },
      ],
    });
  });

  it("counts a partial repayment as neither a job nor a refund in the partner's totals", async () => {
    await recordRepayment(3000);

    const { body } = await partner.apiClient.get('/partner/earnings/totals');

    expect(body).toMatchObject({
      jobCount: 1,
      refundKrw: 8000,
      readyKrw: -5000,
      settledKrw: 47_000,
    });
  });

  it('is restored by the reversal of a partial write-off', async () => {
    const batch = await recordWriteOff(3000);

    await getSuccessBody(postAction(batch, 'reverse'));

    expect(await findBalance(testContext, partner)).toMatchObject({
      jobCount: 0,
      refundKrw: 8000,
      amountKrw: -8000,
    });
  });

  it.each([8000, 3000])('accepts one of two concurrent repayments of %i', async (amountKrw) => {
    const body = { amountKrw, previousBalanceKrw: -8000 };

    const responses = await runConcurrently(2, () => postRepayment(testContext, partner, body));

    expect(getSortedStatuses(responses)).toEqual([200, 409]);
  });

  it('refuses a repayment above the debt', async () => {
    const { body } = await postRepayment(testContext, partner, { amountKrw: 8001 });

    expect(body.fieldErrors.amountKrw).toMatchObject({ code: 'TOO_LARGE', limit: 8000 });
  });

  it('shows the partner the reason of a write-off', async () => {
    const { id } = await recordWriteOff(8000);

    const { body } = await partner.apiClient.get(`/partner/settlements/${id}`);

    expect(body).toMatchObject({ isWriteOff: true, history: [{ reason: '폐업' }] });
  });

  it('notifies the partner of a write-off', async () => {
    await recordWriteOff(3000);

    expect(await listItems(partner, '/notifications')).toContainEqual(
      expect.objectContaining({ type: 'settlement_written_off', params: { amountKrw: 3000 } }),
    );
  });

  it('audits a write-off', async () => {
    const { id } = await recordWriteOff(3000);

    expect(await listAuditEntries(await signInOperator(testContext), 'settlement')).toContainEqual(
      expect.objectContaining({ action: 'write_off', targetId: id, details: { amountKrw: -3000 } }),
    );
  });
});

it('refuses a write-off of a positive balance', async () => {
  const { partner } = await createPayableAssignment(testContext);

  const { body } = await postWriteOff(testContext, partner, { amountKrw: 50_000 });

  expect(body.fieldErrors.amountKrw).toMatchObject({ code: 'TOO_LARGE', limit: 0 });
});

describe("a partner's batch", () => {
  let partner;
  let path;

  beforeEach(async () => {
    partner = await createOverpaidPartner(testContext);
    await createConfirmedAssignment(testContext, { partner });
    path = `/partner/settlements/${(await settleBalance(testContext, partner)).id}`;
  });

  it('masks the account number', async () => {
    const { bankAccount } = await getSuccessBody(partner.apiClient.get(path));

    expect(bankAccount.accountNo).toBe('********7890');
  });

  it('opens while the partner is suspended', async () => {
    const { apiClient } = await signInOperator(testContext);
    await getSuccessBody(
      apiClient.post(`/operator/partners/${partner.partnerId}/suspend`, { reason: '민원' }),
    );

    expect((await partner.apiClient.get(path)).status).toBe(200);
  });

  it('exports its entries as xlsx', async () => {
    const { exportUrl } = await getSuccessBody(partner.apiClient.get(`${path}/export-link`));

    const { sheets } = await readXlsx(await getSuccessBody(testContext.apiClient.get(exportUrl)));

    expect(sheets[0].rows.slice(1).map((row) => row.slice(0, 4))).toEqual([
      ['2027-01-07', '환불', '3인용 소파', -8000],
      ['2027-01-07', '작업', '3인용 소파', 50_000],
    ]);
  });
});
