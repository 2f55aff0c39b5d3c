import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import { createResident, receiveCode } from '../../support/accounts.ts';
import { createAddress, MAPO_ADDRESS } from '../../support/addresses.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { createImage, uploadPhoto } from '../../support/photos.ts';
import { createOpenPost, createPendingRequest } from '../../support/share.ts';
import { ANY_USER, OWNER, PUBLIC, SIGNED_LINK } from '../access-rules.ts';
import { defineCases, parseLinkSignature } from '../route-case.ts';

async function createUserWithAddress(testContext) {
  const caller = await createResident(testContext);
  return { caller, id: (await createAddress(caller)).id };
}

async function createUserWithNotification(testContext) {
  const { owner } = await createPendingRequest(testContext);
  const { items } = await getSuccessBody(owner.apiClient.get('/notifications'));
  return { caller: owner, id: items[0].id };
}

const ADDRESS_BODY = { label: '회사', unitDetail: '3층', ...MAPO_ADDRESS };

export const ACCOUNT_CASES = [
  ...defineCases(PUBLIC, createResident, {
    'GET /health': () => ({}),
    'GET /company': () => ({}),
    'POST /auth/request-code': ({ phone }) => ({ body: { phone } }),
    'POST /auth/verify': async ({ phone }, testContext) => ({
      body: await receiveCode(testContext, '/auth/request-code', phone),
    }),
    'GET /account-deletion': () => ({}),
    'POST /account-deletion/request-code': ({ phone }) => ({ body: { phone } }),
    'POST /account-deletion/confirm': async ({ phone }, testContext) => ({
      body: await receiveCode(testContext, '/account-deletion/request-code', phone),
    }),
  }),
  ...defineCases(ANY_USER, createResident, {
    'POST /auth/sign-out': (caller) => ({ caller }),
    'GET /me': (caller) => ({ caller, privateText: caller.id }),
    'PATCH /me': (caller) => ({
      caller,
      body: { displayName: '하늘', role: 'picker', taxId: '900101-2234567' },
    }),
    'DELETE /me': (caller) => ({ caller }),
    'POST /me/onboarding': (caller) => ({
      caller,
      body: { displayName: '하늘', role: 'picker', hasAcceptedTerms: true },
    }),
    'POST /me/terms-acknowledgement': (caller) => ({
      caller,
      body: { termsVersion: TERMS_VERSION },
    }),
    'PUT /me/bank-account': (caller) => ({
      caller,
      body: { bank: 'kookmin', accountNo: '12345678901234', holderName: '김하늘' },
    }),
    'DELETE /me/bank-account': (caller) => ({ caller }),
    'POST /addresses': (caller) => ({ caller, body: ADDRESS_BODY }),
    'GET /geo/search': (caller) => ({ caller, query: { q: '월드컵로' } }),
    'GET /settings': (caller) => ({ caller }),
    'POST /notifications/read': (caller) => ({ caller }),
    'POST /photos': async (caller) => ({
      caller,
      file: { name: 'photo.jpg', bytes: await createImage().jpeg().toBuffer() },
    }),
  }),
  ...defineCases(ANY_USER, createUserWithAddress, {
    'GET /addresses': ({ caller, id }) => ({ caller, privateText: id }),
  }),
  ...defineCases(OWNER, createUserWithAddress, {
    'PATCH /addresses/:id': (fixture) => ({ ...fixture, body: ADDRESS_BODY }),
    'DELETE /addresses/:id': (fixture) => fixture,
  }),
  ...defineCases(ANY_USER, createOpenPost, {
    'GET /activity': ({ owner, post }) => ({ caller: owner, privateText: post.id }),
    'GET /home': ({ owner, post }) => ({ caller: owner, privateText: post.id }),
    'GET /me/export': ({ owner, post }) => ({ caller: owner, privateText: post.id }),
    'GET /me/deletion-summary': ({ owner }) => ({ caller: owner, privateText: 'share_post' }),
  }),
  ...defineCases(ANY_USER, createUserWithNotification, {
    'GET /notifications': ({ caller, id }) => ({ caller, privateText: id }),
  }),
  ...defineCases(OWNER, createUserWithNotification, {
    'POST /notifications/:id/read': (fixture) => fixture,
  }),
  ...defineCases(SIGNED_LINK, createResident, {
    'GET /photos/:id/:variant': async (resident) => {
      const { id, url } = await uploadPhoto(resident);
      return { id, params: { variant: 'full' }, signature: parseLinkSignature(url) };
    },
  }),
];
