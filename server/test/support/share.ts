import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { createResident } from './accounts.ts';
import { createAddress } from './addresses.ts';
import { getSuccessBody } from './api-client.ts';

/** Sends a valid post, available for 3 days, with `overrides`. `address` overrides the address. */
export async function postSharePost(testContext, owner, { address, ...overrides } = {}) {
  const { id: addressId } = overrides.addressId ? {} : await createAddress(owner, address);
  return owner.apiClient.post('/share-posts', {
    title: '3인용 소파',
    description: '깨끗하게 썼어요.',
    photoIds: [],
    addressId,
    availableUntil: addDuration(testContext.clock.now(), 3 * DAY_MS),
    ...overrides,
  });
}

export function createSharePost(testContext, owner, overrides) {
  return getSuccessBody(postSharePost(testContext, owner, overrides));
}

export function postPickupRequest(picker, post) {
  return picker.apiClient.post('/pickup-requests', { postId: post.id, message: '오늘 갈게요.' });
}

export async function createOpenPost(testContext, overrides) {
  const owner = await createResident(testContext, { displayName: '김하늘' });
  const picker = await createResident(testContext, { displayName: '이도윤' });
  return { owner, picker, post: await createSharePost(testContext, owner, overrides) };
}

export async function createPendingRequest(testContext, overrides) {
  const fixture = await createOpenPost(testContext, overrides);
  return {
    ...fixture,
    request: await getSuccessBody(postPickupRequest(fixture.picker, fixture.post)),
  };
}

export async function createReservation(testContext, overrides) {
  const fixture = await createPendingRequest(testContext, overrides);
  const request = await getSuccessBody(postPickupAction(fixture.owner, fixture.request, 'accept'));
  return { ...fixture, request, threadId: request.threadId };
}

/** Returns a reservation for which the owner can report a no-show. */
export async function createMissedReservation(testContext) {
  const fixture = await createReservation(testContext);
  testContext.clock.moveTo(fixture.request.noShowReportableAt);
  return fixture;
}

export function postPickupAction(user, request, action) {
  return user.apiClient.post(`/pickup-requests/${request.id}/${action}`);
}

export function sendChatMessage(user, threadId, text) {
  return user.apiClient.post(`/chat/${threadId}/messages`, { text });
}

export function getPost(user, post) {
  return getSuccessBody(user.apiClient.get(`/share-posts/${post.id}`));
}

export function getPickupRequest(user, request) {
  return getSuccessBody(user.apiClient.get(`/pickup-requests/${request.id}`));
}

export function getFeed(user, query) {
  return user.apiClient.get('/share-posts', { lat: 37.5, lng: 127.0365, radius: 1, ...query });
}

export async function listFeedTitles(user, query) {
  const { items } = await getSuccessBody(getFeed(user, query));
  return items.map((post) => post.title);
}
