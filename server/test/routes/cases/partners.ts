import { createResident, signInOperator } from '../../support/accounts.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createQuotedRequest,
} from '../../support/carry-out.ts';
import {
  BUSINESS_CHANGE,
  createApplicant,
  createPartner,
  createPartnerWithChange,
  PDF_BYTES,
  prepareApplication,
  suspendPartner,
} from '../../support/partners.ts';
import { ANY_USER, APPLICANT, APPROVED_PARTNER, OPERATOR } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const PASSED_CHECKS = { idDoc: true, record: true, recordCheckDate: '2027-01-07' };

async function createReviewedPartner(testContext) {
  const { resident, partner, request } = await createCompletedAssignment(testContext);
  await getSuccessBody(resident.apiClient.post(`/carry-out/${request.id}/review`, { rating: 5 }));
  return { caller: resident, id: partner.partnerId };
}

export const PARTNER_CASES = [
  ...defineCases(ANY_USER, createResident, {
    'POST /partner/identity-code': (caller) => ({ caller }),
    'POST /partner/documents/:type': (caller) => ({
      caller,
      params: { type: 'record_consent' },
      file: { name: 'consent.pdf', bytes: PDF_BYTES },
    }),
  }),
  ...defineCases(APPLICANT, createResident, {
    'POST /partner/application': async (caller, testContext) => ({
      caller,
      body: await prepareApplication(testContext, caller, { birthDate: '1980-01-31' }),
    }),
  }),
  ...defineCases(ANY_USER, createPartner, {
    'GET /partner': (caller) => ({ caller, privateText: caller.partnerId }),
  }),
  ...defineCases(APPROVED_PARTNER, createPartner, {
    'POST /partner/change': (caller) => ({ caller, body: BUSINESS_CHANGE }),
    'DELETE /partner/change': (caller) => ({ caller }),
    'PUT /partner/coverage': (caller) => ({
      caller,
      body: { regions: ['11680'], introduction: '10년 경력' },
    }),
  }),
  ...defineCases(APPROVED_PARTNER, createQuotedRequest, {
    'GET /partner/job-board': ({ partner }) => ({
      caller: partner,
      query: { limit: 100 },
      privateText: '"amountKrw":50000',
    }),
    'GET /partner/jobs': ({ partner, request }) => ({
      caller: partner,
      query: { state: 'offered' },
      privateText: request.id,
    }),
  }),
  ...defineCases(APPROVED_PARTNER, createBookedAssignment, {
    'GET /partner/today': ({ partner, request }) => ({ caller: partner, privateText: request.id }),
  }),
  ...defineCases(APPROVED_PARTNER, createCompletedAssignment, {
    'GET /partner/earnings': ({ partner, request }) => ({
      caller: partner,
      query: { month: '2027-01' },
      privateText: request.id,
    }),
    'GET /partner/earnings/totals': ({ partner }) => ({
      caller: partner,
      query: { month: '2027-01' },
      privateText: '50000',
    }),
  }),
  ...defineCases(ANY_USER, createReviewedPartner, {
    'GET /partners/:id': (fixture) => fixture,
    'GET /partners/:id/reviews': (fixture) => fixture,
  }),
  ...defineCases(OPERATOR, createApplicant, {
    'GET /operator/partners': () => ({}),
    'GET /operator/partners/:id': ({ partnerId }) => ({ id: partnerId }),
    'GET /operator/partners/:id/documents/:documentId': ({ partnerId, application }) => ({
      id: partnerId,
      params: { documentId: application.idPhotoId },
    }),
    'PATCH /operator/partners/:id/verification': ({ partnerId }) => ({
      id: partnerId,
      body: PASSED_CHECKS,
    }),
    'POST /operator/partners/:id/reject': ({ partnerId }) => ({
      id: partnerId,
      body: { reason: '서류 미비' },
    }),
    'POST /operator/partners/:id/approve': async ({ partnerId }, testContext) => {
      const caller = await signInOperator(testContext);
      await getSuccessBody(
        caller.apiClient.patch(`/operator/partners/${partnerId}/verification`, PASSED_CHECKS),
      );
      return { caller, id: partnerId };
    },
  }),
  ...defineCases(OPERATOR, createPartnerWithChange, {
    'POST /operator/partners/:id/changes/:changeId/approve': ({ partnerId, changeId }) => ({
      id: partnerId,
      params: { changeId },
    }),
    'POST /operator/partners/:id/changes/:changeId/reject': ({ partnerId, changeId }) => ({
      id: partnerId,
      params: { changeId },
      body: { reason: '서류 미비' },
    }),
  }),
  ...defineCases(OPERATOR, createPartner, {
    'POST /operator/partners/:id/suspend': ({ partnerId }) => ({
      id: partnerId,
      body: { reason: '무단 불참' },
    }),
    'POST /operator/partners/:id/reinstate': async (partner, testContext) => {
      await suspendPartner(testContext, partner);
      return { id: partner.partnerId };
    },
  }),
];
