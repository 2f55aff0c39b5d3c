import { describe, expect, it } from 'vitest';
import {
  createResident,
  listAuditEntries,
  listNotificationTypes,
  signInOperator,
} from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { createOpenPost, createReservation, sendChatMessage } from '../support/share.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

function postReport(reporter, targetType, target, note = '') {
  return reporter.apiClient.post('/content-reports', {
    targetType,
    targetId: target.id,
    reason: 'spam',
    note,
  });
}

async function createReportedPost() {
  const fixture = await createOpenPost(testContext);
  const report = await getSuccessBody(postReport(fixture.picker, 'share_post', fixture.post));
  const operator = await signInOperator(testContext);
  return { ...fixture, operator, report, reportPath: `/operator/content-reports/${report.id}` };
}

describe('reports', () => {
  it('shows the operator a post as it was when reported', async () => {
    const { operator, owner, post, reportPath } = await createReportedPost();

    await owner.apiClient.patch(`/share-posts/${post.id}`, { title: '고친 제목' });

    expect((await operator.apiClient.get(reportPath)).body.content).toBe(
      '3인용 소파\n깨끗하게 썼어요.',
    );
  });

  it('puts a reported message in the queue with its sender', async () => {
    const { owner, picker, threadId } = await createReservation(testContext);
    const { body: message } = await sendChatMessage(owner, threadId, '3만 원 주세요');
    const operator = await signInOperator(testContext);

    await postReport(picker, 'chat_message', message);

    const response = await operator.apiClient.get('/operator/content-reports', { status: 'open' });
    expect(response.body.items).toContainEqual(
      expect.objectContaining({ content: '3만 원 주세요', reportedUserName: '김하늘' }),
    );
  });

  it("rejects a message of other users' thread", async () => {
    const { owner, threadId } = await createReservation(testContext);
    const { body: message } = await sendChatMessage(owner, threadId, '안녕하세요');

    const response = await postReport(await createResident(testContext), 'chat_message', message);

    expect(response.status).toBe(404);
  });

  it('keeps the note of a second report of one user', async () => {
    const { owner, picker } = await createOpenPost(testContext);
    const operator = await signInOperator(testContext);
    await getSuccessBody(postReport(picker, 'user', owner));

    const { id } = await getSuccessBody(postReport(picker, 'user', owner, '또 연락이 왔어요'));

    const response = await operator.apiClient.get(`/operator/content-reports/${id}`);
    expect(response.body.note).toBe('또 연락이 왔어요');
  });

  it('does not resolve a dismissed report', async () => {
    const { operator, reportPath } = await createReportedPost();
    await operator.apiClient.post(`${reportPath}/dismiss`);

    expect((await operator.apiClient.post(`${reportPath}/resolve`)).status).toBe(409);
  });
});

describe("an operator's removal of a post", () => {
  async function createRemovedPost() {
    const fixture = await createReportedPost();
    const path = `/operator/share-posts/${fixture.post.id}/remove`;
    await getSuccessBody(fixture.operator.apiClient.post(path, { reason: '광고 글' }));
    return fixture;
  }

  it('is possible after the report was resolved', async () => {
    const { operator, post, reportPath } = await createReportedPost();
    await getSuccessBody(operator.apiClient.post(`${reportPath}/resolve`));

    await operator.apiClient.post(`/operator/share-posts/${post.id}/remove`, { reason: '광고 글' });

    expect((await operator.apiClient.get(reportPath)).body.isTargetRemoved).toBe(true);
  });

  it('leaves the post readable for operators, with the reason', async () => {
    const { operator, post } = await createRemovedPost();

    const response = await operator.apiClient.get(`/operator/share-posts/${post.id}`);

    expect(response.body.history.at(-1)).toMatchObject({ status: 'deleted', reason: '광고 글' });
  });

  it.each([
    ['deleted', 1],
    ['open', 0],
  ])("leaves the owner's %s posts at %i in the operators' list", async (status, postCount) => {
    const { operator, owner } = await createRemovedPost();

    const response = await operator.apiClient.get('/operator/share-posts', {
      status,
      userId: owner.id,
    });

    expect(response.body.items).toHaveLength(postCount);
  });

  it('hides the post', async () => {
    const { picker, post } = await createRemovedPost();

    expect((await picker.apiClient.get(`/share-posts/${post.id}`)).status).toBe(404);
  });

  it('notifies the owner', async () => {
    const { owner } = await createRemovedPost();

    expect(await listNotificationTypes(owner)).toEqual(['share_post_removed']);
  });

  it('resolves the report', async () => {
    const { operator, reportPath } = await createRemovedPost();

    expect((await operator.apiClient.get(reportPath)).body.status).toBe('resolved');
  });

  it('is in the audit log', async () => {
    const { operator, post } = await createRemovedPost();

    const entries = await listAuditEntries(operator, 'share_post');

    expect(entries).toContainEqual(
      expect.objectContaining({ action: 'delete', targetId: post.id }),
    );
  });
});

describe("an operator's removal of a message", () => {
  async function createMessage() {
    const fixture = await createReservation(testContext);
    const message = await getSuccessBody(
      sendChatMessage(fixture.owner, fixture.threadId, '3만 원 주세요'),
    );
    const operator = await signInOperator(testContext);
    return { ...fixture, message, operator, path: `/operator/chat-messages/${message.id}/remove` };
  }

  async function createRemovedMessage() {
    const fixture = await createMessage();
    const report = await getSuccessBody(
      postReport(fixture.picker, 'chat_message', fixture.message),
    );
    await getSuccessBody(fixture.operator.apiClient.post(fixture.path));
    return { ...fixture, report };
  }

  it('leaves the message in its thread without text', async () => {
    const { picker, threadId } = await createRemovedMessage();

    expect(await listItems(picker, `/chat/${threadId}/messages`)).toMatchObject([{ text: '' }]);
  });

  it('resolves the report, which keeps the text', async () => {
    const { operator, report } = await createRemovedMessage();

    const response = await operator.apiClient.get(`/operator/content-reports/${report.id}`);

    expect(response.body).toMatchObject({ status: 'resolved', content: '3만 원 주세요' });
  });

  it('is in the audit log', async () => {
    const { operator, message } = await createRemovedMessage();

    expect(await listAuditEntries(operator, 'chat_message')).toContainEqual(
      expect.objectContaining({ action: 'delete', targetId: message.id }),
    );
  });

  it('is rejected when nobody has reported the message', async () => {
    const { operator, path } = await createMessage();

    expect((await operator.apiClient.post(path)).status).toBe(404);
  });
});
