import { randomInt } from 'node:crypto';
import { getSuccessBody, listItems } from './api-client.ts';

let phoneCount = randomInt(10_000_000);

export function generatePhone() {
  phoneCount += 1;
  return `010${30_000_000 + phoneCount}`;
}

/** Returns an onboarded user with `token` and an `apiClient` that sends it. */
export async function createResident(testContext, profile = {}) {
  const { token, user } = await getSuccessBody(
    testContext.apiClient.post('/dev/sign-in', { phone: generatePhone(), ...profile }),
  );
  return {
    ...user,
    token,
    apiClient: testContext.apiClient.withHeaders({ authorization: `Bearer ${token}` }),
  };
}

/**
 * `access` is `{role, districtCodes}`: by default an admin, and 강남구 for a district role. The
 * session lasts 12 hours on the test clock, so call this after a longer move of the clock.
 */
export async function signInOperator(testContext, access = {}) {
  const response = await testContext.apiClient.post('/dev/operator-sign-in', access);
  const [cookie] = response.headers.get('set-cookie').split(';');
  return { ...response.body, apiClient: testContext.apiClient.withHeaders({ cookie }) };
}

export function readLatestCode(testContext, phone) {
  const [message] = testContext.smsSender.listMessages(phone);
  return message.text.match(/\d{6}/)[0];
}

/** Newest first. */
export async function listNotificationTypes(user) {
  const items = await listItems(user, '/notifications');
  return items.map((notification) => notification.type);
}

export function listAuditEntries(operator, targetType) {
  return listItems(operator, '/operator/audit-log', { targetType, limit: 100 });
}
