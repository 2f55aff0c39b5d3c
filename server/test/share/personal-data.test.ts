import { expect, it } from 'vitest';
import { ChatPersonalDataService } from '../../src/messaging/chat/chat-personal-data.service.ts';
import { ModerationPersonalDataService } from '../../src/aggregation/moderation/moderation-personal-data.service.ts';
import { SharePersonalDataService } from '../../src/services/share/share-personal-data.service.ts';
import { listNotificationTypes } from '../support/accounts.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import {
  createPendingRequest,
  createReservation,
  getPost,
  getPickupRequest,
  sendChatMessage,
} from '../support/share.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const chatData = bindDataProvider(testContext, ChatPersonalDataService);
const moderationData = bindDataProvider(testContext, ModerationPersonalDataService);
const shareData = bindDataProvider(testContext, SharePersonalDataService);

async function purgeUser(user) {
  await shareData.closeOpenRecords(user);
  for (const personalData of [shareData, chatData, moderationData]) {
    await personalData.purgeRecords(user);
  }
}

it.each([
  ['owner', 'share_post'],
  ['picker', 'pickup_request'],
])("summarizes the %s's open records", async (role, recordType) => {
  const fixture = await createReservation(testContext);

  const summaries = await shareData.summarizeOpenRecords(fixture[role]);

  expect(summaries).toEqual([{ recordType, count: 1, refundKrw: 0 }]);
});

it("notifies the picker when the owner's records are closed", async () => {
  const { owner, picker } = await createReservation(testContext);

  await shareData.closeOpenRecords(owner);

  expect(await listNotificationTypes(picker)).toContain('share_post_deleted');
});

it("reopens the post when the picker's records are closed", async () => {
  const { owner, picker, post } = await createReservation(testContext);

  await shareData.closeOpenRecords(picker);

  expect((await getPost(owner, post)).status).toBe('open');
});

it.each(['share_posts', 'chat_messages', 'chat_threads', 'content_reports', 'notifications'])(
  "leaves none of a purged owner's text in %s",
  async (table) => {
    const overrides = { title: 'secret', description: 'secret', address: { unitDetail: 'secret' } };
    const { owner, picker, post, threadId } = await createReservation(testContext, overrides);
    await sendChatMessage(owner, threadId, 'secret');
    await picker.apiClient.post('/content-reports', {
      targetType: 'share_post',
      targetId: post.id,
      reason: 'spam',
    });

    await purgeUser(owner);

    const rows = await testContext.dataSource.query(`SELECT * FROM ${table}`);
    expect(JSON.stringify(rows)).not.toContain('secret');
  },
);

it("keeps a purged picker's request readable for the owner, without its message", async () => {
  const { owner, picker, request } = await createReservation(testContext);

  await purgeUser(picker);

  expect((await getPickupRequest(owner, request)).message).toBe('');
});

it("exports a picker's request without the owner's address", async () => {
  const { picker } = await createPendingRequest(testContext);

  const records = await shareData.exportRecords(picker);

  expect(records.pickupRequests).toMatchObject([{ message: '오늘 갈게요.' }]);
  expect(JSON.stringify(records)).not.toContain('테헤란로');
});
