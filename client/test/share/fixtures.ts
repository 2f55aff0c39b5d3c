import { randomInt } from 'node:crypto';
import { DAY_MS } from '@holgabun/contracts/seoul-time';
import { createUser, type TestAccount } from '../support';

/** Lives in Busan, where the sample data has no posts. */
export async function createNeighbor(displayName = '김하늘') {
  const account = await createUser({ displayName });
  const address = await account.api.post('/addresses', {
    label: '우리 집',
    roadAddress: '부산광역시 해운대구 중동2로 11',
    unitDetail: '302호',
    lat: 35.1631,
    lng: 129.1636,
  });
  return { ...account, addressId: address.id };
}

/** The feed also holds the posts of other tests. */
export function generateUniqueTitle() {
  return `의자 ${randomInt(10_000_000, 100_000_000)}`;
}

export function createPost(owner: TestAccount & { addressId: string }, overrides = {}) {
  return owner.api.post('/share-posts', {
    title: '3인용 소파',
    addressId: owner.addressId,
    availableUntil: new Date(Date.now() + DAY_MS),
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
