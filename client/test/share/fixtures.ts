import { randomInt } from 'node:crypto';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { BUSAN_ADDRESS, createResident, getServerTimeMs, type Resident } from '../support';

export function createNeighbor(displayName = '김하늘') {
  return createResident(BUSAN_ADDRESS, { displayName });
}

/** The feed and the job board also hold the records of other tests. */
export function generateUniqueTitle() {
  return `의자 ${randomInt(10_000_000, 100_000_000)}`;
}

export function createPost(owner: Resident, overrides = {}) {
  return owner.api.post('/share-posts', {
    title: '3인용 소파',
    addressId: owner.address.id,
    availableUntil: new Date(getServerTimeMs() + DAY_MS),
    ...overrides,
  });
}

export async function createPendingRequest(postOverrides = {}) {
  const owner = await createNeighbor();
  const picker = await createNeighbor('이도윤');
  const post = await createPost(owner, postOverrides);
  const request = await picker.api.post('/pickup-requests', { postId: post.id });
  return { owner, picker, post, request };
}

export async function createReservation() {
  const fixture = await createPendingRequest();
  const { threadId } = await fixture.owner.api.post(
    `/pickup-requests/${fixture.request.id}/accept`,
  );
  return { ...fixture, chatPath: `/chat/${threadId}`, messagesPath: `/chat/${threadId}/messages` };
}
