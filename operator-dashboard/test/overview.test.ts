import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openPage } from './support/page-actions';

test("shows the server's count of today's SMS", async ({ page }) => {
  const response = page.waitForResponse('**/overview/sms-counts*');
  await openPage(page, '/');
  const { sent } = await (await response).json();

  const section = page.getByRole('region', { name: '오늘의 문자' });
  await expect(section).toContainText(new RegExp(`발송 완료\\s*${sent}`));
});
