import { expect } from '@playwright/test';
import { test } from './support/fixtures';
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

async function openPageAs(page, role, path) {
  await page.request.post('/dev/operator-sign-in', { data: { role } });
  await openPage(page, path);
}

test('shows a crew only the collections of its district', async ({ page }) => {
  await openPageAs(page, 'crew', '/');

  await expect(page.getByRole('main')).toContainText(/현장 수거.*강남구/);
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('shows a clerk their queues without the statistics', async ({ page }) => {
  await openPageAs(page, 'district_clerk', '/');

  await expect(page.getByRole('main')).toContainText('공사장');
  await expect(page.getByRole('main').getByRole('heading', { level: 2 })).toHaveText([
    '수거 결과를 기다리는 목록',
  ]);
});

test('closes a page that the role cannot use', async ({ page }) => {
  await openPageAs(page, 'finance', '/accounts/');

  await expect(page.locator('h1')).toHaveText('내 역할로는 열 수 없는 페이지예요');
});

test('hides an order’s payment link from a role that cannot read payments', async ({ page }) => {
  await openPageAs(page, 'support', '/orders/');

  await openRow(page);

  await expect(getDialog(page).getByRole('link', { name: '결제 내역 보기' })).toHaveCount(0);
});

test('adds a clerk with a district', async ({ page }) => {
  await openPage(page, '/accounts/');
  await page.getByRole('button', { name: '운영자 추가' }).click();

  await fillDialogFields(page, {
    이름: '마포 담당',
    이메일: 'mapo@holgabun.example',
    '휴대폰 번호': '010-2000-0811',
    비밀번호: 'lantern-otter-gravel',
  });
  await getDialog(page).getByLabel('역할').selectOption('district_clerk');
  await getDialog(page).getByLabel('담당 지역').selectOption('11440');
  await clickDialogButton(page, '추가');

  await expect(getRow(page, '마포 담당')).toContainText(/지자체 담당자.*마포구/);
});

test('changes a colleague’s phone number with the admin’s own password', async ({ page }) => {
  await openPage(page, '/accounts/');
  await openRow(page, 'crew-11680@');

  await fillDialogFields(page, {
    '휴대폰 번호': '010-2000-0812',
    '내 비밀번호': 'holgabun-operator',
  });
  await clickDialogButton(page, '저장');

  await expect(getRow(page, 'crew-11680@')).toContainText('010-2000-0812');
});

test('keeps a role that a colleague changed while the form was open', async ({ page }) => {
  const response = await page.request.post('/operator/accounts', {
    data: {
      name: '전임 관리자',
      email: 'demoted@holgabun.example',
      phone: '01020000813',
      password: 'lantern-otter-gravel',
    },
  });
  const { id } = await response.json();
  await openPage(page, `/accounts/?id=${id}`);
  await fillDialogFields(page, { 이름: '정산 담당' });
  await page.request.patch(`/operator/accounts/${id}`, { data: { role: 'finance' } });
  // A return to the tab refetches the account.
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expect(getRow(page, 'demoted@')).toContainText('재무');

  await clickDialogButton(page, '저장');

  await expect(getRow(page, 'demoted@')).toContainText(/정산 담당.*재무/);
});

test('lets support suspend a reported user', async ({ page, resident, neighbor }) => {
  const { id } = await resident.patch('/me', { displayName: '광고 계정' });
  await neighbor.post('/content-reports', {
    targetType: 'user',
    targetId: id,
    reason: 'payment_demanded',
  });
  await openPageAs(page, 'support', '/content-reports/');
  await openRow(page, '광고 계정');

  await submitAction(page, '이용 정지하기', { 사유: '반복된 광고 글' });

  await waitForToast(page, '이용을 정지했어요.');
  expect((await resident.get('/me')).suspensionReason).toBe('반복된 광고 글');
});
