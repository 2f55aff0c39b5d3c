import { expect } from '@playwright/test';

export async function waitUntilLoaded(page) {
  await expect(page.locator('h1')).toBeAttached();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

export async function openPage(page, path) {
  await page.goto(`/dashboard${path}`);
  await waitUntilLoaded(page);
}

/** The topmost one, when a dialog has opened another. */
export function getDialog(page) {
  return page.getByRole('dialog').last();
}

export function clickDialogButton(page, name) {
  return getDialog(page).getByRole('button', { name, exact: true }).click();
}

export async function fillDialogFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getDialog(page).getByLabel(label, { exact: true }).fill(value);
  }
}

/** Opens the action's own dialog, fills it, and submits it. */
export async function submitAction(page, name, valuesByLabel = {}) {
  await clickDialogButton(page, name);
  await fillDialogFields(page, valuesByLabel);
  await clickDialogButton(page, name);
}

export function getRow(page, text) {
  return page.locator('tbody tr').filter({ hasText: text });
}

export async function openRow(page, text = '') {
  await getRow(page, text).first().getByRole('button').click();
  await expect(getDialog(page)).toBeVisible();
}

export function waitForToast(page, text) {
  return expect(page.getByText(text, { exact: true })).toBeVisible();
}

export function uploadCsv(page, lines) {
  const buffer = Buffer.from(lines.join('\n'));
  return page
    .getByLabel('가져올 파일')
    .setInputFiles({ name: 'table.csv', mimeType: 'text/csv', buffer });
}
