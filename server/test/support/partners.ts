import { generateBusinessNo } from '../../dev/business-numbers.ts';
import { createResident, readLatestCode, signInOperator } from './accounts.ts';
import { getSuccessBody } from './api-client.ts';
import { createImage } from './photos.ts';

export const PDF_BYTES = Buffer.from('%PDF-1.7\n% signed consent form\n%%EOF\n');

/** Returns a resident with `partnerId`. By default they are approved for every kind, in all of Seoul. */
export async function createPartner(testContext, overrides = {}) {
  const user = await createResident(testContext);
  const partner = await getSuccessBody(
    testContext.apiClient.post('/dev/partners', {
      userId: user.id,
      kinds: ['carry_out', 'purchase', 'clothes'],
      regions: ['11'],
      status: 'approved',
      ...overrides,
    }),
  );
  return { ...user, partnerId: partner.id };
}

export async function suspendPartner(testContext, partner) {
  const operator = await signInOperator(testContext);
  return getSuccessBody(
    operator.apiClient.post(`/operator/partners/${partner.partnerId}/suspend`, {
      reason: '무단 불참 반복',
    }),
  );
}

/** Uploads both documents, requests the SMS code, and returns a valid body for `POST /partner/application`. */
export async function prepareApplication(testContext, user, overrides = {}) {
  const imageBytes = await createImage().jpeg().toBuffer();
  const idPhoto = await getSuccessBody(
    user.apiClient.uploadFile('/partner/documents/id_photo', imageBytes, 'id.jpg'),
  );
  const recordConsent = await getSuccessBody(
    user.apiClient.uploadFile('/partner/documents/record_consent', PDF_BYTES, 'consent.pdf'),
  );
  await getSuccessBody(user.apiClient.post('/partner/identity-code'));
  return {
    businessName: '한결운반',
    businessNo: generateBusinessNo(),
    businessAddress: '서울특별시 송파구 올림픽로 300',
    businessPhone: '02-555-0134',
    businessEmail: 'hangyeol@example.com',
    kinds: ['carry_out'],
    regions: ['11'],
    idPhotoId: idPhoto.id,
    recordConsentId: recordConsent.id,
    representativeName: '박한결',
    birthDate: '19800131',
    code: readLatestCode(testContext, user.phone),
    ...overrides,
  };
}

/** Returns a resident with the `partnerId` of their pending application. */
export async function createApplicant(testContext, overrides = {}) {
  const user = await createResident(testContext);
  const application = await prepareApplication(testContext, user, overrides);
  const partner = await getSuccessBody(user.apiClient.post('/partner/application', application));
  return { ...user, partnerId: partner.id, application };
}

export const BUSINESS_CHANGE = {
  kinds: ['purchase'],
  businessName: '튼튼자원',
  businessNo: '1234567891',
  businessAddress: '서울특별시 마포구 월드컵로 212',
  businessPhone: '1588-0134',
  businessEmail: 'office@example.com',
  mailOrderNo: '2027-서울마포-0001',
};

/** Returns a carry-out partner with the `changeId` of their pending `BUSINESS_CHANGE`. */
export async function createPartnerWithChange(testContext) {
  const partner = await createPartner(testContext, { kinds: ['carry_out'] });
  const { pendingChange } = await getSuccessBody(
    partner.apiClient.post('/partner/change', BUSINESS_CHANGE),
  );
  return { ...partner, changeId: pendingChange.id };
}
