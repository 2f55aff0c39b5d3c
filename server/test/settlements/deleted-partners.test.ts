import { beforeEach, describe, expect, it } from 'vitest';
import { purgeAccount, requestDeletion, runJobsAfterDays } from '../support/account-deletion.ts';
import { getSuccessBody } from '../support/api-client.ts';
import {
  createCompletedAssignment,
  createConfirmedAssignment,
  postAnsweredDispute,
  postPriceClaim,
} from '../support/carry-out.ts';
import {
  approveClaim,
  createOverpaidPartner,
  createPayableAssignment,
  findBalance,
  PAYEE_ACCOUNT,
  postRepayment,
  reserveBatch,
  settleBalance,
} from '../support/settlements.ts';
import { signInOperator } from '../support/accounts.ts';
import { deleteMoneyRecords, getAsFinance, postAsFinance } from '../support/statements.ts';
import { createTestContext } from '../support/test-context.ts';

const BUSINESS = { businessName: '새벽운송' };
const TRANSFER_ROW_PATTERN = /새벽운송,[\d-]{12},KB국민은행,0012-3456-7890,박한결,1,0,50000/;

const testContext = createTestContext();

beforeEach(() => deleteMoneyRecords(testContext));

async function exportTransferFile(partner) {
  const { exportId } = await reserveBatch(testContext, partner);
  return (await getAsFinance(testContext, 'settlements/export', { exportId })).toString();
}

async function putBankAccount({ partnerId }, overrides) {
  const { apiClient } = await signInOperator(testContext);
  return apiClient.put(`/operator/settlements/balances/${partnerId}/bank-account`, {
    ...PAYEE_ACCOUNT,
    ...overrides,
  });
}

it('exports the payee of a purged partner who is owed money', async () => {
  const { partner } = await createPayableAssignment(testContext, BUSINESS);

  await purgeAccount(testContext, partner);

  expect(await exportTransferFile(partner)).toMatch(TRANSFER_ROW_PATTERN);
});

it('names a purged partner who owes money', async () => {
  const partner = await createOverpaidPartner(testContext, BUSINESS);

  await purgeAccount(testContext, partner);

  expect(await findBalance(testContext, partner)).toMatchObject({
    ...BUSINESS,
    phone: partner.phone,
    amountKrw: -8000,
  });
});

it('names a purged partner who has repaid a part', async () => {
  const partner = await createOverpaidPartner(testContext, BUSINESS);
  await purgeAccount(testContext, partner);

  await postRepayment(testContext, partner, { amountKrw: 3000 });

  expect(await findBalance(testContext, partner)).toMatchObject({ ...BUSINESS, amountKrw: -5000 });
});

it("counts only a closed partner's debt in the settlement queue", async () => {
  await createOverpaidPartner(testContext);

  await requestDeletion(await createOverpaidPartner(testContext));

  expect((await getAsFinance(testContext, 'overview/queue-counts')).settlements).toBe(1);
});

it('names a purged partner whose debt arises after the purge', async () => {
  const fixture = await createPayableAssignment(testContext, BUSINESS);
  await settleBalance(testContext, fixture.partner);
  const claim = await getSuccessBody(postPriceClaim(fixture));
  await purgeAccount(testContext, fixture.partner);

  await approveClaim(testContext, claim);

  expect(await findBalance(testContext, fixture.partner)).toMatchObject(BUSINESS);
});

it('keeps the payee of a past batch', async () => {
  const { partner } = await createPayableAssignment(testContext, BUSINESS);
  const { id } = await settleBalance(testContext, partner);

  await purgeAccount(testContext, partner);

  expect(await getAsFinance(testContext, `settlements/${id}`)).toMatchObject({
    ...BUSINESS,
    bankAccount: { holderName: '박한결' },
  });
});

it('keeps the payee of a batch that was stored without one', async () => {
  const { partner } = await createPayableAssignment(testContext, BUSINESS);
  const { id } = await settleBalance(testContext, partner);
  await testContext.dataSource.query('UPDATE settlements SET "encryptedPayee" = NULL');

  await purgeAccount(testContext, partner);

  expect(await getAsFinance(testContext, `settlements/${id}`)).toMatchObject(BUSINESS);
});

it('pays a purged partner again after the bank returned the transfer', async () => {
  const { partner } = await createPayableAssignment(testContext, BUSINESS);
  await purgeAccount(testContext, partner);
  const { id } = await settleBalance(testContext, partner);

  await postAsFinance(testContext, `settlements/${id}/reverse`, { reason: '반송' });

  expect(await exportTransferFile(partner)).toMatch(TRANSFER_ROW_PATTERN);
});

it("erases the entries' copy of the payee once they are settled", async () => {
  const { partner } = await createPayableAssignment(testContext);
  await purgeAccount(testContext, partner);

  await settleBalance(testContext, partner);

  expect(await testContext.dataSource.query('SELECT "encryptedPayee" FROM ledger_entries')).toEqual(
    [{ encryptedPayee: null }],
  );
});

it('keeps through the purge a bank account that an operator entered', async () => {
  const { partner } = await createConfirmedAssignment(testContext);
  await requestDeletion(partner);

  await putBankAccount(partner);
  await runJobsAfterDays(testContext, 30);

  expect(await exportTransferFile(partner)).toContain('0012-3456-7890');
});

it("refuses an operator's bank account for a partner who has an account", async () => {
  const { partner } = await createConfirmedAssignment(testContext);

  expect((await putBankAccount(partner)).status).toBe(404);
});

it("settles a closed partner's entries that cancel out with the next export", async () => {
  const fixture = await createCompletedAssignment(testContext);
  await approveClaim(testContext, await getSuccessBody(postAnsweredDispute(fixture)));
  await requestDeletion(fixture.partner);

  await getSuccessBody(postAsFinance(testContext, 'settlements/export', {}));

  expect((await getAsFinance(testContext, 'settlements')).items).toMatchObject([
    { status: 'transferred', amountKrw: 0 },
  ]);
});

it.each([
  ['deletes a transferred', settleBalance, 0],
  ['keeps a reserved', reserveBatch, 1],
])('%s batch after five years', async (_description, createBatch, expectedCount) => {
  const { partner } = await createPayableAssignment(testContext);
  await createBatch(testContext, partner);

  // The first run deletes the entries, and the second the batch.
  await runJobsAfterDays(testContext, 5 * 366);
  await runJobsAfterDays(testContext, 1);

  expect((await getAsFinance(testContext, 'settlements')).items).toHaveLength(expectedCount);
});

describe("after an edit of the masked digits of a closed partner's account", () => {
  let partner;
  let expectedFields;

  beforeEach(async () => {
    ({ partner } = await createPayableAssignment(testContext));
    await requestDeletion(partner);
    expectedFields = await findBalance(testContext, partner);
    await getSuccessBody(putBankAccount(partner, { accountNo: '111111117890', expectedFields }));
  });

  it('refuses another edit that is based on the original', async () => {
    const response = await putBankAccount(partner, { accountNo: '222222227890', expectedFields });

    expect(response).toMatchObject({ status: 409, body: { code: 'STALE_WRITE' } });
  });

  it('accepts a repeat of the edit', async () => {
    const response = await putBankAccount(partner, { accountNo: '111111117890', expectedFields });

    expect(response.status).toBe(204);
  });

  it('lists the account masked', async () => {
    expect((await findBalance(testContext, partner)).bankAccount.accountNo).toBe('********7890');
  });
});
