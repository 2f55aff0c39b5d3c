import { getSuccessBody } from '../../support/api-client.ts';
import {
  createBookedAssignment,
  createCompletedAssignment,
  createOpenRequest,
  createPendingExtraCharge,
  postDispute,
  postPartnerAction,
  postResidentAction,
} from '../../support/carry-out.ts';
import { uploadPhoto } from '../../support/photos.ts';
import { APPROVED_PARTNER, ASSIGNED_PARTNER, OPERATOR, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const NEW_TIME = { date: '2027-01-11', timeWindow: 'afternoon' };

async function createPartnerProposal(testContext) {
  const fixture = await createBookedAssignment(testContext);
  await getSuccessBody(postPartnerAction(fixture, 'date-proposal', NEW_TIME));
  return { caller: fixture.resident, id: fixture.request.id };
}

async function createResidentProposal(testContext) {
  const fixture = await createBookedAssignment(testContext);
  await getSuccessBody(postResidentAction(fixture, 'date-proposal', NEW_TIME));
  return { caller: fixture.partner, id: fixture.request.id };
}

async function createDisputedAssignment(testContext) {
  const fixture = await createCompletedAssignment(testContext);
  return { ...fixture, claim: await getSuccessBody(postDispute(fixture)) };
}

export const CARRY_OUT_CHANGE_CASES = [
  ...defineCases(OWNER, createOpenRequest, {
    'PUT /carry-out/:id': ({ resident, request }) => ({
      caller: resident,
      id: request.id,
      body: { items: '장롱', floor: 2, hasLift: true, ...NEW_TIME },
    }),
  }),
  ...defineCases(APPROVED_PARTNER, createOpenRequest, {
    'POST /partner/carry-out/:id/thread': ({ partner, request }) => ({
      caller: partner,
      id: request.id,
    }),
  }),
  ...defineCases(OWNER, createPartnerProposal, {
    'POST /carry-out/:id/date-proposal': (booking) => ({ ...booking, body: NEW_TIME }),
    'POST /carry-out/:id/date-proposal/accept': (booking) => ({ ...booking, body: NEW_TIME }),
    'DELETE /carry-out/:id/date-proposal': (booking) => booking,
  }),
  ...defineCases(ASSIGNED_PARTNER, createResidentProposal, {
    'POST /partner/carry-out/:id/date-proposal': (booking) => ({ ...booking, body: NEW_TIME }),
    'POST /partner/carry-out/:id/date-proposal/accept': (booking) => ({
      ...booking,
      body: NEW_TIME,
    }),
    'DELETE /partner/carry-out/:id/date-proposal': (booking) => booking,
    'POST /partner/carry-out/:id/extra-charges': async (booking) => ({
      ...booking,
      body: {
        amountKrw: 20_000,
        reason: '장롱 분해',
        photoIds: [(await uploadPhoto(booking.caller)).id],
      },
    }),
  }),
  ...defineCases(OWNER, createPendingExtraCharge, {
    'POST /carry-out/:id/extra-charges/:chargeId/decline': ({ resident, charge }) => ({
      caller: resident,
      id: charge.requestId,
      params: { chargeId: charge.id },
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createPendingExtraCharge, {
    'POST /partner/carry-out/:id/extra-charges/:chargeId/withdraw': ({ partner, charge }) => ({
      caller: partner,
      id: charge.requestId,
      params: { chargeId: charge.id },
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createDisputedAssignment, {
    'POST /partner/carry-out/:id/dispute-response': ({ partner, request }) => ({
      caller: partner,
      id: request.id,
      body: { reason: '원래 있던 흠집이에요' },
    }),
  }),
  ...defineCases(OPERATOR, createDisputedAssignment, {
    'GET /operator/claims/:id': ({ claim }) => ({ id: claim.id }),
  }),
];
