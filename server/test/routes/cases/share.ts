import { randomUUID } from 'node:crypto';
import { createResident, signInOperator } from '../../support/accounts.ts';
import { createAddress } from '../../support/addresses.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { createCompletedAssignment } from '../../support/carry-out.ts';
import {
  createMissedReservation,
  createOpenPost,
  createPendingRequest,
  createReservation,
  postPickupAction,
  sendChatMessage,
} from '../../support/share.ts';
import { ANY_USER, OPERATOR, OWNER } from '../access-rules.ts';
import { defineCases } from '../route-case.ts';

const POST_FIELDS = {
  title: '원목 책상',
  description: '깨끗해요.',
  availableUntil: '2027-01-10T00:00:00Z',
};

async function createChat(testContext) {
  const { owner, picker, threadId } = await createReservation(testContext);
  const message = await getSuccessBody(sendChatMessage(picker, threadId, '지금 출발해요'));
  return { caller: owner, params: { threadId }, messageId: message.id };
}

async function createBlock(testContext) {
  const caller = await createResident(testContext);
  const { id } = await createResident(testContext);
  await getSuccessBody(caller.apiClient.post('/blocks', { userId: id }));
  return { caller, id };
}

async function createContentReport(testContext) {
  const { picker, post } = await createOpenPost(testContext);
  const body = { targetType: 'share_post', targetId: post.id, reason: 'spam' };
  return getSuccessBody(picker.apiClient.post('/content-reports', body));
}

async function createMessageReport(testContext) {
  const { caller, messageId } = await createChat(testContext);
  const body = { targetType: 'chat_message', targetId: messageId, reason: 'abuse' };
  return getSuccessBody(caller.apiClient.post('/content-reports', body));
}

async function createKeywordAlert(testContext) {
  const caller = await createResident(testContext);
  const fields = { keyword: '소파', addressId: (await createAddress(caller)).id, radiusKm: 3 };
  const { id } = await getSuccessBody(caller.apiClient.post('/keyword-alerts', fields));
  return { caller, fields, id };
}

async function createNoShow(testContext) {
  const { owner, request } = await createMissedReservation(testContext);
  return getSuccessBody(postPickupAction(owner, request, 'no-show'));
}

function generateTerm() {
  return `term ${randomUUID().slice(0, 8)}`;
}

async function createProhibitedTerm(testContext) {
  const { apiClient } = await signInOperator(testContext);
  return getSuccessBody(apiClient.post('/operator/prohibited-terms', { term: generateTerm() }));
}

async function createReview(testContext) {
  const { resident, request } = await createCompletedAssignment(testContext);
  return getSuccessBody(resident.apiClient.post(`/carry-out/${request.id}/review`, { rating: 1 }));
}

export const SHARE_CASES = [
  ...defineCases(OWNER, createResident, {
    'POST /share-posts': async (caller) => ({
      caller,
      body: { ...POST_FIELDS, addressId: (await createAddress(caller)).id },
    }),
  }),
  ...defineCases(ANY_USER, createOpenPost, {
    'GET /share-posts': ({ picker }) => ({
      caller: picker,
      query: { lat: 37.5, lng: 127.04, radius: 1 },
    }),
    'GET /share-posts/mine': ({ owner, post }) => ({ caller: owner, privateText: post.id }),
    'POST /pickup-requests': ({ picker, post }) => ({
      caller: picker,
      body: { postId: post.id, message: '오늘 갈게요.' },
    }),
    'POST /blocks': ({ picker, owner }) => ({ caller: picker, body: { userId: owner.id } }),
  }),
  ...defineCases(OWNER, createOpenPost, {
    'PATCH /share-posts/:id': ({ owner, post }) => ({
      caller: owner,
      id: post.id,
      body: POST_FIELDS,
    }),
    'DELETE /share-posts/:id': ({ owner, post }) => ({ caller: owner, id: post.id }),
  }),
  ...defineCases(ANY_USER, createPendingRequest, {
    'GET /pickup-requests': ({ owner, post, request }) => ({
      caller: owner,
      query: { postId: post.id },
      privateText: request.id,
    }),
  }),
  ...defineCases(OWNER, createPendingRequest, {
    'POST /pickup-requests/:id/accept': ({ owner, request }) => ({ caller: owner, id: request.id }),
    'POST /pickup-requests/:id/withdraw': ({ picker, request }) => ({
      caller: picker,
      id: request.id,
    }),
  }),
  ...defineCases(ANY_USER, createReservation, {
    'GET /share-posts/:id': ({ picker, post, request }) => ({
      caller: picker,
      id: post.id,
      privateText: request.id,
    }),
    'GET /chat': ({ owner, threadId }) => ({ caller: owner, privateText: threadId }),
  }),
  ...defineCases(OWNER, createReservation, {
    'GET /pickup-requests/:id': ({ picker, request }) => ({ caller: picker, id: request.id }),
    'POST /pickup-requests/:id/picked-up': ({ picker, request }) => ({
      caller: picker,
      id: request.id,
    }),
    'POST /pickup-requests/:id/release': ({ picker, request }) => ({
      caller: picker,
      id: request.id,
    }),
  }),
  ...defineCases(OWNER, createMissedReservation, {
    'POST /pickup-requests/:id/no-show': ({ owner, request }) => ({
      caller: owner,
      id: request.id,
    }),
  }),
  ...defineCases(OWNER, createChat, {
    'GET /chat/:threadId': (chat) => chat,
    'GET /chat/:threadId/messages': (chat) => chat,
    'POST /chat/:threadId/messages': (chat) => ({ ...chat, body: { text: '기다릴게요' } }),
    'POST /chat/:threadId/read': (chat) => ({ ...chat, body: { sequenceNo: 1 } }),
    'POST /content-reports': ({ caller, messageId }) => ({
      caller,
      body: { targetType: 'chat_message', targetId: messageId, reason: 'abuse', note: '욕설' },
    }),
  }),
  ...defineCases(ANY_USER, createBlock, {
    'GET /blocks': ({ caller, id }) => ({ caller, privateText: id }),
    'DELETE /blocks/:id': (block) => block,
  }),
  ...defineCases(ANY_USER, createKeywordAlert, {
    'GET /keyword-alerts': ({ caller, id }) => ({ caller, privateText: id }),
  }),
  ...defineCases(OWNER, createKeywordAlert, {
    'POST /keyword-alerts': ({ caller, fields }) => ({
      caller,
      body: { ...fields, keyword: '책상' },
    }),
    'DELETE /keyword-alerts/:id': ({ caller, id }) => ({ caller, id }),
  }),
  ...defineCases(OPERATOR, createNoShow, {
    'GET /operator/share-posts': () => ({}),
    'GET /operator/share-posts/:id': ({ postId }) => ({ id: postId }),
    'POST /operator/pickup-requests/:id/clear-no-show': ({ id }) => ({ id }),
  }),
  ...defineCases(OPERATOR, createProhibitedTerm, {
    'GET /operator/prohibited-terms': () => ({}),
    'POST /operator/prohibited-terms': () => ({ body: { term: generateTerm() } }),
    'DELETE /operator/prohibited-terms/:id': ({ id }) => ({ id }),
  }),
  ...defineCases(OPERATOR, createReview, {
    'POST /operator/reviews/:id/remove': ({ id }) => ({ id }),
  }),
  ...defineCases(OPERATOR, createMessageReport, {
    'POST /operator/chat-messages/:id/remove': ({ targetId }) => ({ id: targetId }),
  }),
  ...defineCases(OPERATOR, createContentReport, {
    'GET /operator/content-reports': () => ({}),
    'GET /operator/content-reports/:id': ({ id }) => ({ id }),
    'POST /operator/content-reports/:id/resolve': ({ id }) => ({ id }),
    'POST /operator/content-reports/:id/dismiss': ({ id }) => ({ id }),
    'POST /operator/share-posts/:id/remove': ({ targetId }) => ({
      id: targetId,
      body: { reason: '광고' },
    }),
  }),
];
