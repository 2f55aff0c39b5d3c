import { createResident } from '../../support/accounts.ts';
import {
  buildClothesPickupRequest,
  createBookedPickup,
  createClaimedPickup,
  createDuePickup,
  createWeighedPickup,
} from '../../support/clothes.ts';
import { createPartner } from '../../support/partners.ts';
import { ANY_USER, APPROVED_PARTNER, ASSIGNED_PARTNER, OPERATOR, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

function buildResidentRequest({ resident, pickup }, body) {
  return { caller: resident, id: pickup.id, body };
}

function buildPartnerRequest({ partner, pickup }, body) {
  return { caller: partner, id: pickup.id, body };
}

async function createMissedPickup(testContext) {
  const booking = await createClaimedPickup(testContext);
  await testContext.dataSource.query(
    `UPDATE clothes_pickups SET "pickupDeadlineAt" = "createdAt" WHERE id = $1`,
    [booking.pickup.id],
  );
  return booking;
}

const WEIGHT_CORRECTION = { actualKg: 10.5, reason: '잘못 입력했어요' };

export const CLOTHES_CASES = [
  ...defineCases(OWNER, createMissedPickup, {
    'POST /clothes-pickups/:id/replace-partner': (booking) =>
      buildResidentRequest(booking, { pickupDate: '2027-01-12', pickupWindow: 'morning' }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createWeighedPickup, {
    'POST /clothes-pickups/:id/correct-weight': (booking) =>
      buildPartnerRequest(booking, WEIGHT_CORRECTION),
  }),
  ...defineCases(OPERATOR, createWeighedPickup, {
    'POST /operator/clothes-pickups/:id/correct-weight': ({ pickup }) => ({
      id: pickup.id,
      body: WEIGHT_CORRECTION,
    }),
  }),
  ...defineCases(OPERATOR, createClaimedPickup, {
    'GET /operator/clothes-pickups': () => ({}),
    'GET /operator/clothes-pickups/:id': ({ pickup }) => ({ id: pickup.id }),
    'POST /operator/clothes-pickups/:id/reschedule': ({ pickup }) => ({
      id: pickup.id,
      body: { pickupDate: '2027-01-12', reason: '전화 요청' },
    }),
    'POST /operator/clothes-pickups/:id/cancel': ({ pickup }) => ({
      id: pickup.id,
      body: { reason: '전화 요청' },
    }),
  }),
  ...defineCases(OWNER, createResident, {
    'POST /clothes-pickups': async (caller) => ({
      caller,
      body: await buildClothesPickupRequest(caller),
    }),
  }),
  ...defineCases(ANY_USER, createBookedPickup, {
    'GET /clothes-pickups': ({ resident, pickup }) => ({
      caller: resident,
      privateText: pickup.id,
    }),
  }),
  ...defineCases(OWNER, createBookedPickup, {
    'POST /clothes-pickups/:id/cancel': (booking) => buildResidentRequest(booking),
    'POST /clothes-pickups/:id/reschedule': (booking) =>
      buildResidentRequest(booking, { pickupDate: '2027-01-12' }),
  }),
  ...defineCases(APPROVED_PARTNER, createBookedPickup, {
    'POST /clothes-pickups/:id/claim': async ({ pickup }, testContext) => ({
      caller: await createPartner(testContext),
      id: pickup.id,
    }),
  }),
  ...defineCases(ASSIGNED_PARTNER, createDuePickup, {
    'POST /clothes-pickups/:id/weigh': (booking) =>
      buildPartnerRequest(booking, { actualKg: 12.5 }),
    'POST /clothes-pickups/:id/release': (booking) =>
      buildPartnerRequest(booking, { reason: '차량 고장' }),
  }),
  ...defineCases(APPROVED_PARTNER, createWeighedPickup, {
    'GET /partner/clothes-pickups/:id': (booking) => ({
      ...buildPartnerRequest(booking),
      privateText: '"payoutKrw":3750',
    }),
  }),
  ...defineCases(OWNER, createWeighedPickup, {
    'GET /clothes-pickups/:id': (booking) => buildResidentRequest(booking),
    'POST /clothes-pickups/:id/review': (booking) =>
      buildResidentRequest(booking, { rating: 5, text: '친절해요' }),
  }),
];
