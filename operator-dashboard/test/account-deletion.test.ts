import { formatPhone } from '@holgabun/contracts/common/phone';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { createScheduledOrder } from './support/orders';
import { getRow, openPage } from './support/page-actions';

/** Opens the public page, and returns the code that it sends to `phone`. */
async function requestCode(page, phone) {
  await page.goto('/account-deletion');
  await page.getByLabel('가입한 휴대폰 번호').fill(formatPhone(phone));
  await page.getByRole('button', { name: '인증번호 받기' }).click();
  await expect(page.getByLabel('인증번호')).toBeFocused();
  const response = await page.request.get('/dev/sms-messages', { params: { phone } });
  const { items } = await response.json();
  return items[0].text.match(/\d{6}/)[0];
}

async function submitCode(page, code) {
  await page.getByLabel('인증번호').fill(code);
  await page.getByLabel('되돌릴 수 없다는 것을 확인했어요').check();
  await page.getByRole('button', { name: '탈퇴하기' }).click();
}

test.describe('the public page', () => {
  test.use({ isSignedIn: false, viewport: { width: 320, height: 640 } });

  test('deletes the account after the SMS code', async ({ page, resident }) => {
    await submitCode(page, await requestCode(page, resident.phone));

    await expect(page.getByText('탈퇴가 끝났어요')).toBeVisible();
    await expect(resident.get('/me')).rejects.toThrow('401');
  });

  test('deletes an idle account after its road is confirmed', async ({ page }) => {
    const phone = '01020000803';
    await page.request.post('/dev/idle-accounts', { data: { phone } });
    await submitCode(page, await requestCode(page, phone));

    await page.getByLabel('쓰던 이름 또는 주소의 도로명').fill('테헤란로');
    await page.getByRole('button', { name: '확인하고 탈퇴하기' }).click();

    await expect(page.getByText('탈퇴가 끝났어요')).toBeVisible();
  });

  test('shows the refund of a cancelled order', async ({ page, request, resident }) => {
    const { totalKrw } = await createScheduledOrder(request, resident);

    await submitCode(page, await requestCode(page, resident.phone));

    await expect(page.getByText(`환불 예정 금액 ${totalKrw.toLocaleString('ko')}원`)).toBeVisible();
  });

  test('shows the error of a wrong code beside its field', async ({ page, resident }) => {
    const code = await requestCode(page, resident.phone);

    await submitCode(page, code === '000000' ? '111111' : '000000');

    await expect(page.getByLabel('인증번호')).toHaveAccessibleDescription(/인증번호가 맞지 않아요/);
  });

  test('switches to English', async ({ page }) => {
    await page.goto('/account-deletion');

    await page.getByRole('link', { name: 'English' }).click();

    await expect(page.getByRole('heading', { name: 'Delete your account' })).toBeVisible();
  });

  test('loads within its security policy', async ({ page, resident }) => {
    await requestCode(page, resident.phone);

    const messages = await page.consoleMessages();
    expect(messages.filter((message) => message.type() === 'error').map(String)).toEqual([]);
  });

  test('is accessible', async ({ page, resident }) => {
    await requestCode(page, resident.phone);

    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('lists a request from the public page for the operator', async ({ page, resident }) => {
  await submitCode(page, await requestCode(page, resident.phone));
  await page.getByText('탈퇴가 끝났어요').waitFor();

  await openPage(page, '/deletion-requests/');

  await expect(getRow(page, formatPhone(resident.phone))).toContainText(/웹에서 요청.*파기 대기/);
});
