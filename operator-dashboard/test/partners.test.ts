import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  getDialog,
  getRow,
  openPage,
  openRow,
  submitAction,
  waitForToast,
} from './support/page-actions';

async function openNewApplication(page, resident) {
  const { id: userId } = await resident.get('/me');
  const response = await page.request.post('/dev/partners', {
    data: { userId, kinds: ['carry_out'], regions: ['11'], status: 'pending' },
  });
  const { id } = await response.json();
  await page.request.patch(`/operator/partners/${id}/verification`, {
    data: { phone: true, idDoc: false, record: false },
  });
  await openPage(page, `/partners/?id=${id}`);
}

test('approves a partner after the three checks', async ({ page, resident }) => {
  await openNewApplication(page, resident);
  await clickDialogButton(page, '일치 확인');
  await clickDialogButton(page, '결과 기록');
  await getDialog(page).getByLabel('조회 결과').selectOption('해당 없음');
  await clickDialogButton(page, '결과 기록');

  await submitAction(page, '승인');

  await waitForToast(page, '파트너를 승인했어요.');
  expect((await resident.get('/home')).partnerStatus).toBe('approved');
});

test('disables approval while a check is missing', async ({ page, resident }) => {
  await openNewApplication(page, resident);

  await expect(getDialog(page).getByRole('button', { name: '승인' })).toBeDisabled();
});

test('lists a viewed document in the audit log', async ({ page }) => {
  await openPage(page, '/partners/');
  await openRow(page, '새봄용달');
  await expect(page.getByRole('img', { name: '신분증' })).not.toHaveJSProperty('naturalWidth', 0);

  await openPage(page, '/audit-log/');

  await expect(getRow(page, '파트너 서류').first()).toContainText(/열람.*신분증/);
});

test('keeps a check passed after a second click on its button', async ({ page, resident }) => {
  await openNewApplication(page, resident);
  const checkRow = getDialog(page).getByRole('listitem').filter({ hasText: '신분증 확인' });
  await checkRow.getByRole('button', { name: '일치 확인' }).click();

  await checkRow.getByRole('button', { name: '확인 취소' }).click();

  await expect(page.getByText('이 확인을 취소할까요?')).toBeVisible();
  expect((await resident.get('/partner')).partner.verification.idDoc).toBe(true);
});
