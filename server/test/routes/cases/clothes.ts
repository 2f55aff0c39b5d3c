import { createResident } from '../../support/accounts.ts';
import {
  buildClothesPickupRequest,
  createBookedPickup,
  createClaimedPickup,
  createWeighedPickup,
} from '../../support/clothes.ts';
import { createPartner } from '../../support/partners.ts';
import { ANY_USER, APPROVED_PARTNER, ASSIGNED_PARTNER, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

function buildResidentRequest({ resident, pickup }, body) {
  return { caller: resident, id: pickup.id, body };
}

function buildPartnerRequest({ partner, pickup }, body) {
  return { caller: partner, id: pickup.id, body };
}

export const CLOTHES_CASES = [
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
  ...defineCases(ASSIGNED_PARTNER, createClaimedPickup, {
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
