import type { CarryOut } from '@holgabun/contracts/carry-out';
import type { Quote } from '@holgabun/contracts/quotes';
import { createUser, devApi, moveClock, type TestAccount, uploadPhoto } from '../support';

/** A Wednesday morning in Seoul. Jobs are for the Friday after it. */
export const START_INSTANT = '2030-05-01T10:00:00+09:00';
export const JOB_DATE = '2030-05-03';

// No sample record or other test file has a job in this district.
const JEJU_ADDRESS = {
  roadAddress: '제주특별자치도 제주시 광양9길 10',
  lat: 33.4996,
  lng: 126.5312,
};

export async function createResident() {
  const resident = await createUser();
  const address = await resident.api.post('/addresses', {
    ...JEJU_ADDRESS,
    label: '우리 집',
    unitDetail: '301호',
  });
  return { ...resident, addressId: address.id };
}

export async function createPartner(overrides = {}) {
  const partner = await createUser();
  await devApi.post('/dev/partners', {
    userId: partner.user.id,
    kinds: ['carry_out'],
    regions: ['50'],
    status: 'approved',
    businessName: '튼튼운반',
    ...overrides,
  });
  return partner;
}

export function sendQuote(
  partner: TestAccount,
  request: CarryOut,
  priceKrw: number,
): Promise<Quote> {
  return partner.api.post('/quotes', { requestId: request.id, priceKrw });
}

export async function createOpenRequest(items = '3인용 소파') {
  const resident = await createResident();
  const request: CarryOut = await resident.api.post('/carry-out', {
    addressId: resident.addressId,
    items,
    floor: 3,
    hasLift: false,
    date: JOB_DATE,
  });
  return { resident, request, partner: await createPartner() };
}

export async function createBookedJob() {
  const fixture = await createOpenRequest();
  const { resident, partner, request } = fixture;
  const quote = await sendQuote(partner, request, 50_000);
  await resident.api.post(`/quotes/${quote.id}/select`);
  await resident.api.post('/payments', { orderRef: request.id, amountKrw: 50_000 });
  return fixture;
}

export async function completeJob(partner: TestAccount, request: CarryOut) {
  await moveClock(`${JOB_DATE}T10:00:00+09:00`);
  const photo = await uploadPhoto(partner);
  await partner.api.post(`/partner/carry-out/${request.id}/start`);
  await partner.api.post(`/partner/carry-out/${request.id}/complete`, { photoIds: [photo.id] });
}
