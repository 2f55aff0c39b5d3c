import { createResident } from '../../support/accounts.ts';
import {
  BICYCLE,
  buildPlanRequest,
  MATTRESS,
  REFRIGERATOR,
  startPlan,
} from '../../support/disposal-plans.ts';
import { ANY_USER, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

async function createPlanRequest(testContext) {
  const caller = await createResident(testContext);
  return { caller, body: await buildPlanRequest(testContext, caller, [BICYCLE]) };
}

async function createStartedPlan(testContext) {
  const caller = await createResident(testContext);
  return { caller, plan: await startPlan(testContext, caller, [REFRIGERATOR, MATTRESS]) };
}

function buildPlanAction({ caller, plan }, body) {
  return { caller, id: plan.id, body };
}

export const DISPOSAL_PLAN_CASES = [
  ...defineCases(ANY_USER, createResident, {
    'GET /disposal-plans/item-matches': (caller) => ({ caller, query: { text: '침대, 장롱 2' } }),
  }),
  ...defineCases(OWNER, createPlanRequest, {
    'POST /disposal-plans': (request) => request,
    'GET /disposal-plans/proposal': ({ caller, body: { addressId, deadlineDate, items } }) => ({
      caller,
      query: { addressId, deadlineDate, entryIds: items[0].dictionaryEntryId },
    }),
  }),
  ...defineCases(ANY_USER, createStartedPlan, {
    'GET /disposal-plans/by-record/:id': ({ caller, plan }) => ({
      caller,
      id: plan.orderId,
      privateText: plan.id,
    }),
  }),
  ...defineCases(OWNER, createStartedPlan, {
    'GET /disposal-plans/:id': (fixture) => buildPlanAction(fixture),
    'PATCH /disposal-plans/:id': (fixture) =>
      buildPlanAction(fixture, { deadlineDate: '2027-01-20' }),
    'PATCH /disposal-plans/:id/checklist': (fixture) =>
      buildPlanAction(fixture, { itemId: fixture.plan.items[0].id, isCheckedOff: true }),
    'POST /disposal-plans/:id/carry-out': (fixture) =>
      buildPlanAction(fixture, { floor: 3, hasLift: true }),
    'POST /disposal-plans/:id/cancel': (fixture) => buildPlanAction(fixture),
    'POST /disposal-plans/line-offers': ({ caller, plan: { order } }) => ({
      caller,
      body: { orderId: order.id, lineId: order.items[0].id },
    }),
  }),
];
