import { expect } from '@playwright/test';
import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { getTestNow } from '../../server/dev/test-clock';
import { test } from './support/fixtures';
import { openPage, openRow, submitAction, waitForToast } from './support/page-actions';

function createPost(owner) {
  return owner.post('/share-posts', {
    title: '원목 책상',
    addressId: owner.addressId,
    availableUntil: addDuration(getTestNow(), DAY_MS),
  });
}

async function createChat(owner, picker) {
  const post = await createPost(owner);
  const request = await picker.post('/pickup-requests', { postId: post.id });
  const { threadId } = await owner.post(`/pickup-requests/${request.id}/accept`);
  return `/chat/${threadId}/messages`;
}

test('removes a reported message from its chat', async ({ page, resident, neighbor }) => {
  const messagesPath = await createChat(resident, neighbor);
  const { id } = await resident.post(messagesPath, { text: '3만 원 주세요' });
  await neighbor.post('/content-reports', {
    targetType: 'chat_message',
    targetId: id,
    reason: 'payment_demanded',
  });
  await openPage(page, '/content-reports/');
  await openRow(page, '3만 원 주세요');

  await submitAction(page, '메시지 삭제');

  await waitForToast(page, '메시지를 삭제했어요.');
  expect((await neighbor.get(messagesPath)).items).toMatchObject([{ text: '' }]);
});

test('removes a post whose report is already resolved', async ({ page, resident, neighbor }) => {
  const { id: targetId } = await createPost(resident);
  const report = await neighbor.post('/content-reports', {
    targetType: 'share_post',
    targetId,
    reason: 'spam',
  });
  await openPage(page, `/content-reports/?id=${report.id}`);
  await submitAction(page, '처리 완료');
  await waitForToast(page, '신고를 처리했어요.');

  await submitAction(page, '글 내리기', { 사유: '광고 글' });

  await waitForToast(page, '글을 내렸어요.');
  expect((await resident.get(`/share-posts/${targetId}`)).status).toBe('deleted');
});

test('opens a post from a link, whatever the status filter', async ({ page, resident }) => {
  const { id } = await createPost(resident);

  await openPage(page, `/share-posts/?status=deleted&id=${id}`);

  await expect(page.getByRole('dialog')).toContainText('원목 책상');
});
