import { expect } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';
import { SAMPLE_OPERATOR } from '../../server/dev/sample-accounts';
import { test } from './support/fixtures';
import { clickDialogButton, fillDialogFields, getDialog, openPage } from './support/page-actions';

/** Each test signs in with its own account, because a phone number gets one code in 30 seconds. */
async function createAccount(request, access = {}) {
  const account = {
    email: `${randomUUID().slice(0, 8)}@holgabun.example`,
    name: '새 운영자',
    phone: `010${randomInt(30_000_000, 100_000_000)}`,
    password: 'a-long-test-password',
    ...access,
  };
  await request.post('/dev/operator-sign-in');
  await request.post('/operator/accounts', { data: account, failOnStatusCode: true });
  return account;
}

async function submitCredentials(page, { email, password }) {
  await page.getByLabel('이메일').fill(email);
  await page.getByLabel('비밀번호').fill(password);
  await page.getByRole('button', { name: '인증번호 받기' }).click();
}

async function signIn(page, account) {
  await submitCredentials(page, account);
  await page.getByLabel('인증번호').waitFor();
  const response = await page.request.get('/dev/sms-messages', {
    params: { phone: account.phone },
  });
  const [message] = (await response.json()).items;
  await page.getByLabel('인증번호').fill(message.text.match(/\d{6}/)[0]);
  await page.getByRole('button', { name: '로그인', exact: true }).click();
}

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('opens the requested page after the password and the SMS code', async ({
    page,
    request,
  }) => {
    const account = await createAccount(request);
    await openPage(page, '/partners/');

    await signIn(page, account);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('파트너');
  });

  test('reports an incorrect password', async ({ page, request }) => {
    const account = await createAccount(request);
    await openPage(page, '/');

    await submitCredentials(page, { ...account, password: 'not-the-password' });

    await expect(page.getByText('이메일 또는 비밀번호가 맞지 않아요.')).toBeVisible();
  });
});

test('shows the sign-in screen after signing out', async ({ page }) => {
  await openPage(page, '/settings/');

  await page.getByRole('button', { name: '로그아웃' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('운영자 로그인');
});

test.describe('after a session expires under an open form', () => {
  test.beforeEach(async ({ page, context }) => {
    await openPage(page, '/fees/table/?districtCode=11680');
    await page.getByRole('button', { name: '품목 추가' }).click();
    await fillDialogFields(page, { 분류: '가구류', 품목: '평상', 수수료: '9,000' });
    await context.clearCookies();
    await clickDialogButton(page, '추가');
  });

  test('keeps the typed text for the same operator', async ({ page }) => {
    await signIn(page, SAMPLE_OPERATOR);

    await expect(getDialog(page).getByLabel('품목', { exact: true })).toHaveValue('평상');
  });

  test('drops the loaded records for an operator of another district', async ({
    page,
    request,
  }) => {
    const access = { role: 'district_clerk', districtCodes: ['11440'] };

    await signIn(page, await createAccount(request, access));

    await expect(page.getByRole('main').getByRole('alert')).toBeVisible();
    await expect(page.locator('table')).toHaveCount(0);
  });
});
