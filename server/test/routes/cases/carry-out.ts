import { createResident, signInOperator } from '../../support/accounts.ts';
import { createAddress } from '../../support/addresses.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createOpenRequest,
  createQuotedRequest,
  createStartedAssignment,
  postAnsweredDispute,
} from '../../support/carry-out.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { ANY_USER, APPROVED_PARTNER, ASSIGNED_PARTNER, OPERATOR, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const REASON_BODY = { reason: '일정이 바뀌었어요' };

function buildResidentRequest({ resident, request }, body) {
  return { caller: resident, id: request.id, body };
}

function buildPartnerRequest({ partner, request }, body) {
  return { caller: partner, id: request.id, body };
}

async function uploadPhotoIds(user) {
  return [(await uploadPhoto(user)).id];
}

async function createDispute(testContext) {
  return getSuccessBody(postAnsweredDispute(await createCompletedAssignment(testContext)));
}

export const CARRY_OUT_CASES = [
  ...defineCases(APPROVED_PARTNER, createOpenRequest, {
    'POST /quotes': ({ partner, request }) => ({
      caller: partner,
      body: { requestId: request.id, priceKrw: 50_000, note: '2명 방문' },
    }),
  }),
  ...defineCases(ANY_USER, createOpenRequest, {
    'GET /carry-out': ({ resident, request }) => ({ caller: resident, privateText: request.id }),
  }),
  ...defineCases(OWNER, createResident, {
    'POST /carry-out': async (caller) => ({
      caller,
      body: {
        addressId: (await createAddress(caller)).id,
        items: '장롱',
        photoIds: await uploadPhotoIds(caller),
        floor: 3,
        hasLift: false,
        date: '2027-01-08',
        sameDay: false,
      },
    }),
  }),
  ...defineCases(OWNER, createQuotedRequest, {
    'GET /quotes': ({ resident, request }) => ({
      caller: resident,
      query: { requestId: request.id },
    }),
    'POST /quotes/:id/select': ({ resident, quote }) => ({ caller: resident, id: quote.id }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createQuotedRequest, {
    'PUT /quotes/:id': ({ partner, quote }) => ({
      caller: partner,
      id: quote.id,
      body: { priceKrw: 45_000, note: '할인' },
    }),
    'DELETE /quotes/:id': ({ partner, quote }) => ({ caller: partner, id: quote.id }),
  }),
  ...defineCases(OWNER, createBookedAssignment, {
    'POST /carry-out/:id/cancel': (fixture) => buildResidentRequest(fixture),
    'POST /carry-out/:id/no-show': (fixture, testContext) => {
      testContext.clock.moveTo('2027-01-07T20:00:00+09:00');
      return buildResidentRequest(fixture);
    },
  }),
  ...defineCases(APPROVED_PARTNER, createBookedAssignment, {
    'GET /partner/carry-out/:id': (fixture) => ({
      ...buildPartnerRequest(fixture),
      privateText: '"priceKrw":50000',
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createBookedAssignment, {
    'POST /partner/carry-out/:id/start': (fixture) => buildPartnerRequest(fixture),
    'POST /partner/carry-out/:id/cancel': (fixture) => buildPartnerRequest(fixture, REASON_BODY),
  }),
  ...defineCases(ASSIGNED_PARTNER, createStartedAssignment, {
    'POST /partner/carry-out/:id/complete': async (fixture) =>
      buildPartnerRequest(fixture, { photoIds: await uploadPhotoIds(fixture.partner) }),
  }),
  ...defineCases(OWNER, createCompletedAssignment, {
    'GET /carry-out/:id': (fixture) => buildResidentRequest(fixture),
    'POST /carry-out/:id/confirm': (fixture) => buildResidentRequest(fixture),
    'POST /carry-out/:id/dispute': (fixture) => buildResidentRequest(fixture, REASON_BODY),
    'POST /carry-out/:id/review': (fixture) =>
      buildResidentRequest(fixture, { rating: 5, text: '친절해요' }),
    'POST /carry-out/:id/price-claim': async (fixture) =>
      buildResidentRequest(fixture, {
        lowerPriceKrw: 42_000,
        photoIds: await uploadPhotoIds(fixture.resident),
      }),
  }),
  ...defineCases(OPERATOR, createBookedAssignment, {
    'GET /operator/carry-out': () => ({}),
    'GET /operator/carry-out/:id': ({ request }) => ({ id: request.id }),
    'POST /operator/carry-out/:id/cancel': ({ request }) => ({ id: request.id, body: REASON_BODY }),
  }),
  ...defineCases(OPERATOR, createDispute, {
    'GET /operator/claims': () => ({}),
    'POST /operator/claims/:id/approve': ({ id }) => ({ id, body: { refundKrw: 10_000 } }),
    'POST /operator/claims/:id/reject': ({ id }) => ({ id, body: REASON_BODY }),
    'POST /operator/claims/:id/compensate': async ({ id }, testContext) => {
      const { apiClient } = await signInOperator(testContext);
      await getSuccessBody(apiClient.post(`/operator/claims/${id}/approve`));
      return { id, body: REASON_BODY };
    },
    'POST /operator/claims/:id/reopen': async ({ id }, testContext) => {
      const { apiClient } = await signInOperator(testContext);
      await getSuccessBody(apiClient.post(`/operator/claims/${id}/reject`, REASON_BODY));
      return { id, body: REASON_BODY };
    },
  }),
];
