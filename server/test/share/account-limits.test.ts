import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { describe, expect, it } from 'vitest';
import { QuotaUsageEntity } from '../../src/platform/quotas/quota-usage.entity.ts';
import { signInOperator, suspendUser } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { runConcurrently } from '../support/concurrency.ts';
import {
  createOpenPost,
  createReservation,
  createSharePost,
  getPickupRequest,
  getPost,
  listFeedTitles,
  postPickupRequest,
  postSharePost,
  sendChatMessage,
} from '../support/share.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

/** Each function creates one record as the fixture's picker. */
const RECORD_CREATORS = {
  share_post: ({ picker }) => postSharePost(testContext, picker),
  pickup_request: async ({ owner, picker }) =>
    postPickupRequest(picker, await createSharePost(testContext, owner)),
  chat_message: ({ picker, threadId }) => sendChatMessage(picker, threadId, '안녕하세요'),
  content_report: ({ owner, picker }) =>
    picker.apiClient.post('/content-reports', {
      targetType: 'user',
      targetId: owner.id,
      reason: 'spam',
    }),
};

function listErrors(responses) {
  return responses.filter(({ status }) => status >= 400).map(({ body }) => body);
}

describe('quotas', () => {
  it('admits 50 open posts until they expire', async () => {
    const { owner, post } = await createOpenPost(testContext);
    const sendPost = () => postSharePost(testContext, owner, { addressId: post.addressId });

    const responses = await runConcurrently(50, sendPost);
    testContext.clock.moveTo('2027-01-20T00:00:00Z');

    expect(listErrors(responses)).toMatchObject([
      { code: 'OPEN_LIMIT_REACHED', params: { limit: 50 } },
    ]);
    expect((await sendPost()).status).toBe(201);
  });

  it('admits 30 open pickup requests', async () => {
    const { owner, picker, post } = await createOpenPost(testContext);
    const posts = await runConcurrently(31, () =>
      createSharePost(testContext, owner, { addressId: post.addressId }),
    );

    const responses = await runConcurrently(31, (index) => postPickupRequest(picker, posts[index]));

    expect(listErrors(responses)).toMatchObject([
      { code: 'OPEN_LIMIT_REACHED', params: { limit: 30 } },
    ]);
  });

  it.each([
    ['share_post', 100],
    ['pickup_request', 60],
    ['chat_message', 1000],
    ['content_report', 20],
  ] as const)('rejects a %s after %i in a day', async (quotaName, limit) => {
    const fixture = await createReservation(testContext);
    const date = getSeoulDate(testContext.clock.now());
    await testContext.dataSource.manager.save(QuotaUsageEntity, {
      userId: fixture.picker.id,
      quotaName,
      date,
      recordCount: limit,
    });

    const response = await RECORD_CREATORS[quotaName](fixture);

    expect(response.body).toMatchObject({ code: 'DAILY_LIMIT_REACHED', params: { limit } });
  });
});

describe('a suspended user', () => {
  it('has no post in the feed', async () => {
    const { owner, picker } = await createOpenPost(testContext, { title: '전신 거울' });

    await suspendUser(testContext, owner);

    expect(await listFeedTitles(picker, { q: '거울' })).toEqual([]);
  });

  it('has a post that only they can open', async () => {
    const { owner, picker, post } = await createOpenPost(testContext);

    await suspendUser(testContext, owner);

    expect((await picker.apiClient.get(`/share-posts/${post.id}`)).status).toBe(404);
    expect((await getPost(owner, post)).status).toBe('open');
  });

  it('has the post in the feed again once reinstated', async () => {
    const { owner, picker } = await createOpenPost(testContext, { title: '화분' });
    const operator = await signInOperator(testContext);
    await suspendUser(testContext, owner);

    await getSuccessBody(
      operator.apiClient.post(`/operator/users/${owner.id}/reinstate`, { reason: '소명 확인' }),
    );

    expect(await listFeedTitles(picker, { q: '화분' })).toEqual(['화분']);
  });

  it.each(['owner', 'picker'])('loses a reservation as its %s', async (role) => {
    const fixture = await createReservation(testContext);

    await suspendUser(testContext, fixture[role]);

    expect(await getPickupRequest(fixture.picker, fixture.request)).toMatchObject({
      declineReason: 'released',
      address: null,
    });
  });

  it.each(['share_post', 'pickup_request', 'chat_message'])('cannot create a %s', async (name) => {
    const fixture = await createReservation(testContext);

    await suspendUser(testContext, fixture.picker);

    expect((await RECORD_CREATORS[name](fixture)).body.code).toBe('ACCOUNT_SUSPENDED');
  });
});
