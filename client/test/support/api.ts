import type { Photo } from '@holgabun/contracts/common/photos';
import {
  createApiClient,
  createPhoneNumber,
  readSmsCode,
  signInOperator,
  signInUser,
  type TestAccount,
  type TestProfile,
} from '../../dev/local-servers/api-client';
import { appendFilePart } from './fakes/file-part';

export { createPhoneNumber, type TestAccount };

const API_URL = String(process.env.EXPO_PUBLIC_API_URL);

/** Has no session. It calls the `/dev` and public routes. */
export const devApi = createApiClient(API_URL);

/** Creates an onboarded account that has no records. */
export function createUser(profile: TestProfile = {}) {
  return signInUser(API_URL, profile);
}

export function createOperatorApi() {
  return signInOperator(API_URL);
}

export async function uploadPhoto(account: TestAccount): Promise<Photo> {
  const formData = new FormData();
  await appendFilePart(formData, 'file', {
    uri: 'file:///photo.png',
    name: 'photo.png',
    mimeType: 'image/png',
  });
  return account.api.post('/photos', formData);
}

export function getLatestSmsCode(phone: string) {
  return readSmsCode(devApi, phone);
}

export async function runJobs() {
  await devApi.post('/dev/jobs/run');
}

export async function setPaymentOutcomes(outcomes: {
  paymentOutcome?: 'paid' | 'failed' | 'slow' | 'checkout';
  refundOutcome?: 'refunded' | 'failed';
}) {
  await devApi.put('/dev/payment-gateway', outcomes);
}
