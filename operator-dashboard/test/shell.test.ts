import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { getRow, openPage, waitForToast } from './support/page-actions';

test('keeps a filter after a reload', async ({ page }) => {
  await openPage(page, '/partners/');
  await page.getByRole('radio', { name: '승인' }).click();

  await page.reload();

  await expect(getRow(page, '강산운반')).toBeVisible();
});

test('keeps the chosen language after a reload', async ({ page }) => {
  await openPage(page, '/settings/');
  await page.getByRole('button', { name: 'English' }).click();

  await page.reload();

  await expect(page).toHaveTitle('Settings · Holgabun Operations');
});

test('loads a list on retry after the connection returns', async ({ page, context }) => {
  await openPage(page, '/partners/');
  await context.setOffline(true);
  await page.getByRole('radio', { name: '승인' }).click();
  await expect(page.getByText('서버에 연결하지 못했어요.')).toBeVisible();
  await context.setOffline(false);

  await page.getByRole('button', { name: '다시 시도' }).click();

  await expect(getRow(page, '강산운반')).toBeVisible();
});

test('keeps a saved clothes rate after a reload', async ({ page }) => {
  await openPage(page, '/settings/');
  await page.getByLabel('1kg당 매입 단가').fill('1,200');
  await page.keyboard.press('Enter');
  await waitForToast(page, '설정을 저장했어요.');

  await page.reload();

  await expect(page.getByLabel('1kg당 매입 단가')).toHaveValue('1200');
});

test('appends the next page to a list', async ({ page }) => {
  await openPage(page, '/dictionary/');

  await page.getByRole('button', { name: '더 보기' }).click();

  await expect(page.locator('tbody tr')).toHaveCount(100);
});

test('scrolls the menu to the current page', async ({ page }) => {
  await openPage(page, '/settings/');

  await expect(page.getByRole('navigation').getByRole('link', { name: '설정' })).toBeInViewport();
});
