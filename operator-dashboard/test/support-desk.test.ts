import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { getTestNow } from '../../server/dev/test-clock';
import { test } from './support/fixtures';
import { createScheduledOrder } from './support/orders';
import {
  clickDialogButton,
  fillDialogFields,
  getDialog,
  getRow,
  openPage,
  openRow,
  submitAction,
  waitForToast,
} from './support/page-actions';

/** Returns a function that reads the number of clicks since this call. */
async function startClickCounter(page) {
  await page.evaluate(() => {
    window.clickCount = 0;
    window.addEventListener('pointerdown', () => (window.clickCount += 1), true);
  });
  return () => page.evaluate(() => window.clickCount);
}

// `selectOption` sends no pointer events. A person opens the list and then picks the option.
const SELECT_CLICK_COUNT = 2;

test('finds an order from a name and moves its date in seven clicks', async ({
  page,
  request,
  resident,
}) => {
  await resident.patch('/me', { displayName: '봉순자' });
  const order = await createScheduledOrder(request, resident);
  const putOutDate = addCalendarDays(getSeoulDate(getTestNow()), 5);
  await openPage(page, '/');
  const getClickCount = await startClickCounter(page);

  await page.getByRole('textbox', { name: '이름, 전화번호, 예약번호' }).click();
  await page.keyboard.insertText('봉순자');
  await page.keyboard.press('Enter');
  await getRow(page, '봉순자').getByRole('button').click();
  await openRow(page, order.items[0].itemName);
  await clickDialogButton(page, '배출일 변경');
  await getDialog(page).getByLabel('새 배출일').selectOption(putOutDate);
  await clickDialogButton(page, '배출일 변경');
  await waitForToast(page, '배출일을 바꿨어요.');

  expect(await resident.get(`/orders/${order.id}`)).toMatchObject({ putOutDate });
  expect((await getClickCount()) + SELECT_CLICK_COUNT).toBe(7);
});

test('names a donation by its kind on the user page', async ({ page, resident }) => {
  const pickupDate = addCalendarDays(getSeoulDate(getTestNow()), 3);
  const { addressId } = resident;
  await resident.post('/donations', {
    addressId,
    kind: 'books',
    boxes: 1,
    pickupDate,
    isReceiptRequested: false,
  });
  const { id } = await resident.get('/me');

  await openPage(page, `/users/profile/?userId=${id}`);

  await expect(getRow(page, '기부')).toContainText('책');
});

test('answers a ticket with a fee row', async ({ page, resident }) => {
  const ticket = await resident.post('/support-tickets', { text: '카우치는 얼마인가요?' });
  await openPage(page, '/support-tickets/');
  await openRow(page, '카우치는');

  await fillDialogFields(page, { 답변: '이 품목으로 신청해 주세요.' });
  await clickDialogButton(page, '품목 추천');
  await getDialog(page).getByRole('textbox', { name: '품목 이름' }).fill('쇼파');
  await page.keyboard.press('Enter');
  await getRow(page, /쇼파\s*3인용/)
    .getByRole('button')
    .click();
  await clickDialogButton(page, '답변 보내기');
  await waitForToast(page, '답변을 보냈어요.');

  const { items } = await resident.get(`/support-tickets/${ticket.id}/messages`);
  expect(items[0].feeItem).toMatchObject({ itemName: '쇼파', sizeLabel: '3인용' });
});

test('shows a message that arrived during typing, and keeps the unsent answer', async ({
  page,
  resident,
}) => {
  const ticket = await resident.post('/support-tickets', { text: '날짜를 바꿔 주세요' });
  await openPage(page, `/support-tickets/?id=${ticket.id}`);
  await expect(getDialog(page).getByText('날짜를 바꿔 주세요')).toBeVisible();
  await fillDialogFields(page, { 답변: '바꿔 드릴게요.' });
  await resident.post(`/support-tickets/${ticket.id}/messages`, { text: '그냥 두세요' });

  await clickDialogButton(page, '답변 보내기');

  await expect(getDialog(page).getByText('그냥 두세요')).toBeVisible();
  await expect(getDialog(page).getByLabel('답변', { exact: true })).toHaveValue('바꿔 드릴게요.');
});

test('refuses to close a ticket with an unseen message, and loads it', async ({
  page,
  resident,
}) => {
  const ticket = await resident.post('/support-tickets', { text: '해결됐어요' });
  await openPage(page, `/support-tickets/?id=${ticket.id}`);
  await expect(getDialog(page).getByText('해결됐어요')).toBeVisible();
  await resident.post(`/support-tickets/${ticket.id}/messages`, { text: '하나 더 여쭐게요' });

  await submitAction(page, '문의 종료');

  await expect(getDialog(page).getByRole('alert')).toContainText('그사이 내용이 바뀌어');
  await expect(page.locator('li', { hasText: '하나 더 여쭐게요' })).toBeVisible();
});

test('opens a decided record from its audit entry', async ({ page, resident }) => {
  const suggestion = await resident.post('/dictionary/suggestions', { name: '맷돌받침' });
  await page.request.post(`/operator/dictionary-suggestions/${suggestion.id}/dismiss`, {
    failOnStatusCode: true,
  });
  await openPage(page, '/audit-log/?targetType=dictionary_suggestion');

  await page.getByRole('link', { name: '맷돌받침' }).click();

  await expect(page.getByRole('dialog', { name: '맷돌받침' })).toBeVisible();
});
