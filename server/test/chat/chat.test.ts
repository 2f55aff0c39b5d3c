import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ChatThreadsService } from '../../src/messaging/chat/chat-threads.service.ts';
import { createResident } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createReservation, sendChatMessage } from '../support/share.ts';
import { connectSocket } from '../support/sockets.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function createThreadWithMessages(texts) {
  const fixture = await createReservation(testContext);
  for (const text of texts) {
    await sendChatMessage(fixture.owner, fixture.threadId, text);
  }
  return fixture;
}

describe('messages', () => {
  it('pages the history, newest first', async () => {
    const { picker, threadId } = await createThreadWithMessages(['하나', '둘', '셋']);
    const path = `/chat/${threadId}/messages`;

    const firstPage = (await picker.apiClient.get(path, { limit: 2 })).body;
    const secondPage = (await picker.apiClient.get(path, { cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ text: '셋' }, { text: '둘' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '하나' }], nextCursor: null });
  });

  it('stores a message once when it is resent with the same Idempotency-Key', async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    const sender = { apiClient: owner.apiClient.withHeaders({ 'idempotency-key': 'key' }) };

    const responses = await runConcurrently(4, () =>
      sendChatMessage(sender, threadId, '안녕하세요'),
    );

    expect(responses.map((response) => response.body.sequenceNo)).toEqual([1, 1, 1, 1]);
    expect(await listItems(picker, `/chat/${threadId}/messages`)).toHaveLength(1);
  });

  it('numbers concurrent messages without a gap', async () => {
    const { owner, picker, threadId } = await createReservation(testContext);

    const responses = await runConcurrently(6, (index) =>
      sendChatMessage(index % 2 === 0 ? owner : picker, threadId, '네'),
    );

    expect(responses.map(({ body }) => body.sequenceNo).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it.each([
    ['blank', ' \n', 'REQUIRED'],
    ['1,001-character', '가'.repeat(1001), 'TOO_LONG'],
  ])('rejects a %s message', async (_description, text, errorCode) => {
    const { owner, threadId } = await createReservation(testContext);

    const response = await sendChatMessage(owner, threadId, text);

    expect(response.body.fieldErrors.text.code).toBe(errorCode);
  });

  it('delivers a message that has a photo and no text', async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    const { id } = await uploadPhoto(owner);

    await owner.apiClient.post(`/chat/${threadId}/messages`, { photoIds: [id] });

    expect(await listItems(picker, `/chat/${threadId}/messages`)).toMatchObject([
      { text: '', photos: [{ id }] },
    ]);
  });

  it("rejects another user's photo", async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    const { id } = await uploadPhoto(picker);

    const response = await owner.apiClient.post(`/chat/${threadId}/messages`, { photoIds: [id] });

    expect(response.body.code).toBe('PHOTO_UNAVAILABLE');
  });

  it('rejects a message to a deleted account', async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    await getSuccessBody(picker.apiClient.delete('/me'));

    const response = await sendChatMessage(owner, threadId, '계세요?');

    expect(response.body.code).toBe('CHAT_RECIPIENT_DELETED');
  });

  it("reaches the other user's open app", async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    const { changes } = await connectSocket(testContext, picker);

    await sendChatMessage(owner, threadId, '안녕하세요');

    await expect
      .poll(() => changes)
      .toContainEqual({ recordType: 'chat_thread', recordId: threadId });
  });
});

describe('threads', () => {
  it('lists a thread with its post, last message and unread count', async () => {
    const { picker } = await createThreadWithMessages(['안녕하세요', '언제 오세요?']);

    expect(await listItems(picker, '/chat')).toMatchObject([
      {
        title: '3인용 소파',
        otherUserName: '김하늘',
        lastMessageText: '언제 오세요?',
        unreadCount: 2,
      },
    ]);
  });

  it.each([
    [[2], 1],
    [[3, 1], 0],
    [[99], 0],
  ])('after reading up to %j of 3 messages, has %i unread', async (sequenceNos, unreadCount) => {
    const { picker, threadId } = await createThreadWithMessages(['하나', '둘', '셋']);

    for (const sequenceNo of sequenceNos) {
      await picker.apiClient.post(`/chat/${threadId}/read`, { sequenceNo });
    }

    expect((await picker.apiClient.get(`/chat/${threadId}`)).body.unreadCount).toBe(unreadCount);
  });

  it.each([
    ['picker', 2],
    ['owner', 0],
  ])("counts the owner's two messages for the %s as %i unread", async (role, unreadCount) => {
    const fixture = await createThreadWithMessages(['하나', '둘']);

    const response = await fixture[role].apiClient.get('/home');

    expect(response.body.unreadMessageCount).toBe(unreadCount);
  });

  it('gives Home the unread count of each thread', async () => {
    const { picker, threadId } = await createThreadWithMessages(['하나', '둘']);

    const response = await picker.apiClient.get('/home');

    expect(response.body.unreadCountsByThreadId).toEqual({ [threadId]: 2 });
  });
});

describe('recordStatus', () => {
  it("is the status of the thread's pickup request", async () => {
    const { picker, threadId } = await createReservation(testContext);

    const response = await picker.apiClient.get(`/chat/${threadId}`);

    expect(response.body.recordStatus).toBe('accepted');
  });

  it('is the reason once the request is declined', async () => {
    const { owner, picker, post, threadId } = await createReservation(testContext);
    await owner.apiClient.delete(`/share-posts/${post.id}`);

    const response = await picker.apiClient.get(`/chat/${threadId}`);

    expect(response.body.recordStatus).toBe('post_deleted');
  });
});

describe('the thread of a carry-out request', () => {
  function openThread({ recordId, resident, partner }) {
    return testContext.application
      .get(ChatThreadsService)
      .openThread(testContext.dataSource.manager, {
        recordId,
        title: '장롱 2개',
        coverPhotoId: null,
        owner: { userId: resident.id, recordType: 'carry_out' },
        counterpart: { userId: partner.id, recordType: 'carry_out_job', businessName: '한결운반' },
      });
  }

  async function createThread() {
    const resident = await createResident(testContext, { displayName: '김하늘' });
    const fixture = {
      recordId: randomUUID(),
      resident,
      partner: await createResident(testContext),
    };
    return { ...fixture, threadId: await openThread(fixture) };
  }

  it.each([
    ['resident', 'carry_out', '한결운반'],
    ['partner', 'carry_out_job', '김하늘'],
  ])('links the %s to %s and names %s', async (role, recordType, otherUserName) => {
    const fixture = await createThread();

    expect(await listItems(fixture[role], '/chat')).toMatchObject([
      { recordType, recordId: fixture.recordId, otherUserName },
    ]);
  });

  it('is reused for the same partner', async () => {
    const fixture = await createThread();

    expect(await openThread(fixture)).toBe(fixture.threadId);
  });

  it('is separate for each partner', async () => {
    const fixture = await createThread();

    await openThread({ ...fixture, partner: await createResident(testContext) });

    expect(await listItems(fixture.resident, '/chat')).toHaveLength(2);
  });
});

describe('a third user', () => {
  it.each([
    ['get', '', undefined],
    ['get', '/messages', undefined],
    ['post', '/messages', { text: '안녕하세요' }],
    ['post', '/read', { sequenceNo: 1 }],
  ])('gets 404 for %s /chat/:threadId%s', async (method, suffix, body) => {
    const { threadId } = await createThreadWithMessages(['하나']);
    const thirdUser = await createResident(testContext);

    expect((await thirdUser.apiClient[method](`/chat/${threadId}${suffix}`, body)).status).toBe(
      404,
    );
  });

  it('receives no event of the thread, even after asking to join it', async () => {
    const { owner, threadId } = await createReservation(testContext);
    const third = await createReservation(testContext);
    const { socket, changes } = await connectSocket(testContext, third.picker);
    socket.emit('join', threadId).emit('subscribe', { threadId });

    await sendChatMessage(owner, threadId, '비밀');
    // Events arrive in order, so this one shows that the first would have arrived.
    await sendChatMessage(third.owner, third.threadId, '안녕하세요');

    await expect
      .poll(() => changes)
      .toContainEqual({ recordType: 'chat_thread', recordId: third.threadId });
    expect(changes).not.toContainEqual({ recordType: 'chat_thread', recordId: threadId });
  });
});
