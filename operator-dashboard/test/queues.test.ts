import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  getDialog,
  openPage,
  openRow,
  submitAction,
  waitForToast,
} from './support/page-actions';

// The sample data leaves at least one record in each of these queues.
const DECISIONS = [
  { queue: 'constructionReports', path: '/construction-reports/', action: '승인 기록' },
  { queue: 'priceClaims', path: '/price-claims/', action: '차액 환불' },
  { queue: 'disputes', path: '/disputes/', action: '환불 승인' },
];

async function getQueueCount(page, queue) {
  const response = await page.request.get('/operator/overview/queue-counts');
  return (await response.json())[queue];
}

/** Ignores the 409 that follows when an earlier test has approved the only sample dispute. */
async function approveSampleDispute(page) {
  const response = await page.request.get('/operator/claims?type=dispute');
  const [{ id }] = (await response.json()).items;
  await page.request.post(`/operator/claims/${id}/approve`, { data: {} });
  return id;
}

test('returns a rejected construction report to its queue', async ({ page }) => {
  const initialCount = await getQueueCount(page, 'constructionReports');
  await openPage(page, '/construction-reports/?status=rejected');
  await openRow(page);

  await submitAction(page, '다시 검토', { 사유: '다른 신고와 혼동' });
  await waitForToast(page, '신고 접수 상태로 되돌렸어요.');

  expect(await getQueueCount(page, 'constructionReports')).toBe(initialCount + 1);
});

test('returns a declined dispute to its queue', async ({ page }) => {
  const response = await page.request.get('/operator/claims?type=dispute&status=pending');
  const [{ id }] = (await response.json()).items;
  await page.request.post(`/operator/claims/${id}/reject`, { data: { reason: '증빙 부족' } });
  const initialCount = await getQueueCount(page, 'disputes');
  await openPage(page, `/disputes/?id=${id}`);

  await submitAction(page, '다시 검토', { 사유: '사진 추가 접수' });
  await waitForToast(page, '검토 중으로 되돌렸어요.');

  expect(await getQueueCount(page, 'disputes')).toBe(initialCount + 1);
});

for (const { queue, path, action } of DECISIONS) {
  test(`removes a decided record from the queue ${queue}`, async ({ page }) => {
    const initialCount = await getQueueCount(page, queue);
    await openPage(page, path);
    await openRow(page);

    await submitAction(page, action);

    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await getQueueCount(page, queue)).toBe(initialCount - 1);
  });
}

test('restores a partner’s earnings for an approved dispute once', async ({ page }) => {
  const id = await approveSampleDispute(page);
  await openPage(page, `/disputes/?id=${id}`);

  await submitAction(page, '차감액 보전', { 사유: '잘못 승인' });
  await waitForToast(page, '파트너의 다음 정산에 더했어요.');

  await openPage(page, `/disputes/?id=${id}`);
  await expect(getDialog(page)).toContainText('잘못 승인');
  await expect(page.getByRole('button', { name: '차감액 보전' })).toHaveCount(0);
});

test('removes a decided content report from the queue, and keeps it open for a sanction', async ({
  page,
}) => {
  const initialCount = await getQueueCount(page, 'contentReports');
  await openPage(page, '/content-reports/');
  await openRow(page, '무료나눔');

  await submitAction(page, '글 내리기', { 사유: '확인 후 처리했어요' });

  await expect(getDialog(page)).toContainText(/처리 완료.*이용 정지하기/s);
  expect(await getQueueCount(page, 'contentReports')).toBe(initialCount - 1);
});

test('removes a partner from the settlement queue once the transfer is recorded', async ({
  page,
}) => {
  const initialCount = await getQueueCount(page, 'settlements');
  await openPage(page, '/settlements/');
  await page.getByRole('button', { name: '이체 목록 만들기' }).click();
  await clickDialogButton(page, '이체 목록 만들기');
  await expect(page.getByRole('button', { name: '이체 목록 내려받기' })).toBeVisible();
  await page.keyboard.press('Escape');
  await page.getByRole('row', { name: '이체 예정' }).getByRole('button').click();
  await clickDialogButton(page, '이체 기록');

  await page.getByRole('textbox', { name: '메모' }).press('Enter');

  await expect(page.getByText('이체를 기록했어요.')).toBeVisible();
  expect(await getQueueCount(page, 'settlements')).toBe(initialCount - 1);
});
