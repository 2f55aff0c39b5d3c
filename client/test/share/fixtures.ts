import { screen, waitFor } from '@testing-library/react-native';
import { randomInt } from 'node:crypto';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { BUSAN_ADDRESS, createResident, type Resident, sentRequests } from '../support';

export function createNeighbor(displayName = '김하늘') {
  return createResident(BUSAN_ADDRESS, { displayName });
}

/** The feed also holds the posts of other tests. */
export function generateUniqueTitle() {
  return `의자 ${randomInt(10_000_000, 100_000_000)}`;
}

export function createPost(owner: Resident, overrides = {}) {
  return owner.api.post('/share-posts', {
    title: '3인용 소파',
    addressId: owner.address.id,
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

export async function waitForUpload() {
  await screen.findByLabelText('사진 1 삭제');
  await waitFor(() => expect(sentRequests).toContain('POST /photos'));
  // A count keeps each failed attempt cheap, where a matcher on the element would print its tree.
  await waitFor(() =>
    expect(screen.queryAllByLabelText(/사진 1 (올리는 중|다시 올리기)/).length).toBe(0),
  );
}
