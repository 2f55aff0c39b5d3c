import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { fillDialogFields, getDialog, openPage, waitForToast } from './support/page-actions';

const DISCARD_PROMPT = '입력한 내용을 버릴까요?';

/** Opens the page through the sidebar, so that Back stays inside the dashboard. */
async function openFromSidebar(page, path) {
  await openPage(page, '/');
  await page.locator(`nav a[href^="/dashboard${path}"]`).first().click();
  await expect(page).toHaveURL(new RegExp(path));
}

/** `page.goBack` would wait for a navigation that the dashboard may cancel. */
async function pressBack(page) {
  const prompt = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => history.back()));
  return prompt;
}

async function typeIntoDialog(page) {
  await openFromSidebar(page, '/accounts');
  await page.getByRole('button', { name: '운영자 추가' }).click();
  await fillDialogFields(page, { 이름: '박운영' });
}

async function changeClothesRate(page) {
  await openFromSidebar(page, '/settings');
  const field = page.locator('form:not([role="search"]) input').first();
  await field.fill(`${await field.inputValue()} `);
}

test("keeps a dialog's input when the confirmation of Back is dismissed", async ({ page }) => {
  await typeIntoDialog(page);

  const prompt = await pressBack(page);
  await prompt.dismiss();

  expect(prompt.message()).toBe(DISCARD_PROMPT);
  await expect(getDialog(page).getByLabel('이름', { exact: true })).toHaveValue('박운영');
});

test('goes back when the confirmation is accepted', async ({ page }) => {
  await typeIntoDialog(page);

  await (await pressBack(page)).accept();

  await expect(page).toHaveURL(/dashboard\/$/);
});

test('opens a confirmation before a link leaves unsaved settings', async ({ page }) => {
  await changeClothesRate(page);
  const prompt = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog;
  });

  await page.locator('nav a[href^="/dashboard/orders"]').first().click();

  expect((await prompt).message()).toBe(DISCARD_PROMPT);
});

test('leaves saved settings without a confirmation', async ({ page }) => {
  await changeClothesRate(page);
  await page.getByRole('button', { name: '저장' }).first().click();
  await waitForToast(page, '설정을 저장했어요.');

  await page.locator('nav a[href^="/dashboard/orders"]').first().click();

  await expect(page).toHaveURL(/orders/);
});

test('names the limit of a search that is too long', async ({ page }) => {
  await openPage(page, '/dictionary/');

  await page.getByRole('search').getByRole('textbox').last().fill('가'.repeat(101));

  await expect(page.getByRole('search').getByRole('alert')).toContainText('100자');
});
