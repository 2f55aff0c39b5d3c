import { randomInt } from 'node:crypto';
import type { Session } from '@holgabun/contracts/auth';
import type { Photo } from '@holgabun/contracts/photos';
import {
  type ApiClient,
  createApiClient,
  SAMPLE_USERS,
  type SampleUserName,
} from '../../dev/local-servers/api-client';
import { appendFilePart } from './fakes/file-part';

export interface TestAccount extends Session {
  api: ApiClient;
}

const API_URL = String(process.env.EXPO_PUBLIC_API_URL);

/** Has no session. It calls the `/dev` and public routes. */
export const devApi = createApiClient(API_URL);

export function createPhoneNumber() {
  return `010${randomInt(30_000_000, 100_000_000)}`;
}

/** Creates an onboarded account that has no records. */
export async function createUser(
  profile: { phone?: string; displayName?: string; role?: string } = {},
): Promise<TestAccount> {
  const session = await devApi.post('/dev/sign-in', { phone: createPhoneNumber(), ...profile });
  return {
    ...session,
    api: createApiClient(API_URL, { authorization: `Bearer ${session.token}` }),
  };
}

/** Other test files share the sample accounts, so a test that changes data uses `createUser`. */
export function signInSampleUser(name: SampleUserName) {
  return createUser(SAMPLE_USERS[name]);
}

export async function createOperatorApi() {
  const response = await devApi.sendRequest('POST', '/dev/operator-sign-in');
  const [cookie = ''] = String(response.headers.get('set-cookie')).split(';');
  return createApiClient(API_URL, { cookie });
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

export async function getLatestSmsCode(phone: string): Promise<string> {
  const { items } = await devApi.get(`/dev/sms-messages?phone=${phone}`);
  return items[0].text.match(/\d{6}/)[0];
}

export async function moveClock(now: string | Date) {
  await devApi.put('/dev/clock', { now });
}

export async function runJobs() {
  await devApi.post('/dev/jobs/run');
}

export async function setPaymentOutcomes(outcomes: {
  paymentOutcome?: 'paid' | 'failed' | 'slow';
  refundOutcome?: 'refunded' | 'failed';
}) {
  await devApi.put('/dev/payment-gateway', outcomes);
}

export async function resetServer() {
  await moveClock(new Date());
  await setPaymentOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
}
