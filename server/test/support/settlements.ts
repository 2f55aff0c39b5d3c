import { signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';
import { createConfirmedAssignment, postPriceClaim } from './carry-out.ts';
import { createPartner } from './partners.ts';
import { getAsFinance, postAsFinance } from './statements.ts';

export const PAYEE_ACCOUNT = { bank: 'kookmin', accountNo: '001234567890', holderName: '박한결' };

/** Returns the fixture of a confirmed 50,000 KRW assignment whose partner has a bank account. */
export async function createPayableAssignment(testContext, partnerOverrides) {
  const partner = await createPartner(testContext, partnerOverrides);
  await getSuccessBody(partner.apiClient.put('/me/bank-account', PAYEE_ACCOUNT));
  return createConfirmedAssignment(testContext, { partner });
}

export async function findBalance(testContext, { partnerId }) {
  const { items } = await getAsFinance(testContext, 'settlements/balances', { limit: 100 });
  return items.find((balance) => balance.partnerId === partnerId);
}

export async function reserveBatch(testContext, { partnerId }) {
  const { exportId } = await getSuccessBody(
    postAsFinance(testContext, 'settlements/export', { partnerId }),
  );
  const { items } = await getAsFinance(testContext, 'settlements', {
    status: 'reserved',
    limit: 100,
  });
  return items.find((batch) => batch.exportId === exportId);
}

export async function settleBalance(testContext, partner, note = '') {
  const { id } = await reserveBatch(testContext, partner);
  return getSuccessBody(postAsFinance(testContext, `settlements/${id}/transfer`, { note }));
}

export async function approveClaim(testContext, claim, body) {
  const operator = await signInOperator(testContext);
  await getSuccessBody(operator.apiClient.post(`/operator/claims/${claim.id}/approve`, body));
}

/** The partner was paid 50,000 KRW for an assignment, of which 8,000 KRW was then refunded. */
export async function createOverpaidPartner(testContext, partnerOverrides) {
  const fixture = await createPayableAssignment(testContext, partnerOverrides);
  await settleBalance(testContext, fixture.partner);
  await approveClaim(testContext, await getSuccessBody(postPriceClaim(fixture, 42_000)));
  return fixture.partner;
}

async function postDebtSettlement(testContext, partner, action, body) {
  const balance = await findBalance(testContext, partner);
  return postAsFinance(testContext, `settlements/${action}`, {
    partnerId: partner.partnerId,
    previousBalanceKrw: balance.amountKrw,
    ...body,
  });
}

export function postRepayment(testContext, partner, body) {
  return postDebtSettlement(testContext, partner, 'repay', body);
}

export function postWriteOff(testContext, partner, body) {
  return postDebtSettlement(testContext, partner, 'write-off', { reason: '폐업', ...body });
}
