import { expect } from '@playwright/test';
import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { test } from './support/fixtures';
import { openPage, openRow, submitAction, waitForToast } from './support/page-actions';

async function createChat(owner, picker) {
  const post = await owner.post('/share-posts', {
    title: '원목 책상',
    addressId: owner.addressId,
    availableUntil: new Date(Date.now() + DAY_MS),
  });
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
