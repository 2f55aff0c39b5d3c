import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { SESSION_LIFETIME_MS } from '@holgabun/contracts/identity/session-lifetime';
import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import { randomInt, randomUUID } from 'node:crypto';
import { SessionEntity } from '../../src/identity/sessions/session.entity.ts';
import { UserEntity } from '../../src/identity/users/user.entity.ts';
import { UsersService } from '../../src/identity/users/users.service.ts';
import { generateToken, hashToken } from '../../src/platform/crypto/tokens.ts';
import { getSuccessBody, listItems } from './api-client.ts';

let phoneCount = randomInt(10_000_000);

export function generatePhone() {
  phoneCount += 1;
  return `010${30_000_000 + phoneCount}`;
}

/** Stores what a first sign-in and the onboarding leave, in a fifth of their statements. */
async function insertSignedInUser({ application, clock, dataSource: { manager } }, profile) {
  const id = randomUUID();
  const token = generateToken();
  const now = clock.now();
  await manager.insert(UserEntity, {
    id,
    phone: generatePhone(),
    displayName: '홍길동',
    role: 'resident',
    acceptedTermsVersion: TERMS_VERSION,
    acceptedTermsAt: now,
    phoneVerifiedAt: now,
    lastActiveAt: now,
    createdAt: now,
    ...profile,
  });
  await manager.insert(SessionEntity, {
    tokenHash: hashToken(token),
    userId: id,
    expiresAt: addDuration(now, SESSION_LIFETIME_MS),
  });
  return { token, user: await application.get(UsersService).getUser(manager, id) };
}

/**
 * Returns an onboarded user with `token` and an `apiClient` that sends it. With `profile.phone`, it
 * signs in to that number's account if there is one.
 */
export async function createResident(testContext, profile = {}) {
  const { token, user } = profile.phone
    ? await getSuccessBody(testContext.apiClient.post('/dev/sign-in', profile))
    : await insertSignedInUser(testContext, profile);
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

/** Returns the `{phone, code}` of a code that `caller` requests at `path`. */
export async function receiveCode(testContext, path, phone, caller = testContext) {
  await getSuccessBody(caller.apiClient.post(path, { phone }));
  return { phone, code: readLatestCode(testContext, phone) };
}

/** Makes the account idle without moving the clock. */
export async function markIdle({ dataSource, clock }, user) {
  const lastActiveAt = addDuration(clock.now(), -300 * DAY_MS);
  await dataSource.manager.update(UserEntity, user.id, { lastActiveAt });
}

/** Returns the response of `POST /auth/verify` to a correct code. */
export async function signInWithCode(testContext, phone) {
  return testContext.apiClient.post(
    '/auth/verify',
    await receiveCode(testContext, '/auth/request-code', phone),
  );
}

export async function suspendUser(testContext, user, reason = '반복된 광고 글') {
  const operator = await signInOperator(testContext);
  await getSuccessBody(operator.apiClient.post(`/operator/users/${user.id}/suspend`, { reason }));
}

/** Newest first. */
export async function listNotificationTypes(user) {
  const items = await listItems(user, '/notifications');
  return items.map((notification) => notification.type);
}

export function listAuditEntries(operator, targetType) {
  return listItems(operator, '/operator/audit-log', { targetType, limit: 100 });
}
