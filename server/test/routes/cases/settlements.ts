import { requestDeletion } from '../../support/account-deletion.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { createBookedAssignment } from '../../support/carry-out.ts';
import {
  createOverpaidPartner,
  createPayableAssignment,
  PAYEE_ACCOUNT,
  reserveBatch,
  settleBalance,
} from '../../support/settlements.ts';
import { ANY_USER, OPERATOR, OWNER, SIGNED_LINK } from '../access-rules.ts';
import { defineCases, parseLinkSignature } from '../route-case.ts';

const REASON_BODY = { reason: '계좌 오류' };

async function createReservedBatch(testContext) {
  const { partner } = await createPayableAssignment(testContext);
  return { partner, ...(await reserveBatch(testContext, partner)) };
}

export const SETTLEMENT_CASES = [
  ...defineCases(OPERATOR, createPayableAssignment, {
    'GET /operator/settlements/balances': () => ({}),
    'PUT /operator/settlements/balances/:id/bank-account': async ({ partner }) => {
      await requestDeletion(partner);
      return { id: partner.partnerId, body: PAYEE_ACCOUNT };
    },
    'POST /operator/settlements/export': ({ partner: { partnerId } }) => ({ body: { partnerId } }),
    'POST /operator/settlements/:id/reverse': async ({ partner }, testContext) => ({
      id: (await settleBalance(testContext, partner)).id,
      body: REASON_BODY,
    }),
  }),
  ...defineCases(OPERATOR, createOverpaidPartner, {
    'POST /operator/settlements/repay': ({ partnerId }) => ({
      body: { partnerId, amountKrw: 3000, previousBalanceKrw: -8000, note: '입금 확인' },
    }),
    'POST /operator/settlements/write-off': ({ partnerId }) => ({
      body: { partnerId, amountKrw: 3000, previousBalanceKrw: -8000, reason: '폐업' },
    }),
  }),
  ...defineCases(OPERATOR, createReservedBatch, {
    'GET /operator/settlements': () => ({ query: { status: 'reserved' } }),
    'GET /operator/settlements/export': ({ exportId }) => ({ query: { exportId } }),
    'GET /operator/settlements/:id': ({ id }) => ({ id }),
    'POST /operator/settlements/:id/transfer': ({ id }) => ({ id, body: { note: '1월 정산' } }),
    'POST /operator/settlements/:id/void': ({ id }) => ({ id, body: REASON_BODY }),
  }),
  ...defineCases(ANY_USER, createReservedBatch, {
    'GET /partner/settlements': ({ partner, id }) => ({ caller: partner, privateText: id }),
  }),
  ...defineCases(OWNER, createReservedBatch, {
    'GET /partner/settlements/:id': ({ partner, id }) => ({ caller: partner, id }),
    'GET /partner/settlements/:id/export-link': ({ partner, id }) => ({ caller: partner, id }),
  }),
  ...defineCases(SIGNED_LINK, createReservedBatch, {
    'GET /partner/settlements/:id/export': async ({ partner, id }) => {
      const { exportUrl } = await getSuccessBody(
        partner.apiClient.get(`/partner/settlements/${id}/export-link`),
      );
      return { id, signature: parseLinkSignature(exportUrl) };
    },
  }),
  ...defineCases(OPERATOR, createBookedAssignment, {
    'GET /operator/reconciliation': () => ({ query: { month: '2027-01' } }),
    'GET /operator/reconciliation/differences': () => ({ query: { month: '2027-01' } }),
  }),
];
