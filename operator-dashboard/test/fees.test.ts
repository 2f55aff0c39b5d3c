import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  fillDialogFields,
  getDialog,
  openPage,
  uploadCsv,
  waitForToast,
} from './support/page-actions';

const FEE_LINES = [
  '분류,품목,규격,수수료',
  '가구류,쇼파,3인용,"7,000원"',
  '가구류,장롱,,5000~9000',
  '가전류,선풍기,,면제',
];

async function openImportDialog(page, districtCode) {
  await openPage(page, `/fees/table/?districtCode=${districtCode}`);
  await page.getByRole('button', { name: '수수료표 가져오기' }).click();
}

async function applyImport(page) {
  await clickDialogButton(page, '반영하기');
  await waitForToast(page, '파일 내용을 반영했어요.');
}

async function getFeesByItemName(resident, districtCode) {
  const { items } = await resident.get('/fee-items', { districtCode });
  return Object.fromEntries(items.map((item) => [item.itemName, item.feeKrw]));
}

test('gives residents the fees of an imported file', async ({ page, resident }) => {
  await openImportDialog(page, '51110');
  await uploadCsv(page, FEE_LINES);

  await applyImport(page);

  expect(await getFeesByItemName(resident, '51110')).toEqual({ 쇼파: 7000, 선풍기: 0 });
});

test('previews a skipped row with its row number and reason', async ({ page }) => {
  await openImportDialog(page, '51130');
  await uploadCsv(page, FEE_LINES);

  await page.getByRole('tab', { name: '건너뜀 1' }).click();

  await expect(page.getByRole('tabpanel').getByRole('cell')).toHaveText([
    '3',
    '수수료를 읽을 수 없음',
    /5000~9000/,
  ]);
});

test('names the row limit in Korean', async ({ page }) => {
  await openImportDialog(page, '51130');

  await uploadCsv(page, ['품목,수수료', 'a,1\n'.repeat(300_001)]);

  await expect(getDialog(page)).toContainText('한 번에 300,000행까지 가져올 수 있어요.');
});

test('imports unknown columns through the mapping step', async ({ page, resident }) => {
  await openImportDialog(page, '51150');
  await uploadCsv(page, ['갑,을', '4000,책상', '2000,의자']);
  await getDialog(page).getByLabel('품목').selectOption('2. 을');
  await getDialog(page).getByLabel('수수료').selectOption('1. 갑');
  await clickDialogButton(page, '이대로 미리 보기');

  await applyImport(page);

  expect(await getFeesByItemName(resident, '51150')).toEqual({ 책상: 4000, 의자: 2000 });
});

test('asks for the district of a file that names none', async ({ page }) => {
  await openPage(page, '/fees/');
  await page.getByRole('button', { name: '수수료표 가져오기' }).click();

  await uploadCsv(page, FEE_LINES);

  await expect(getDialog(page).getByRole('alert')).toContainText('지역을 선택해 주세요');
});

test('exports a fee table as CSV', async ({ page }) => {
  await openPage(page, '/fees/table/?districtCode=11680');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'CSV 내려받기' }).click();

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain('쇼파');
});

test('finds a fee by another spelling of its item', async ({ page }) => {
  await openPage(page, '/fees/table/?districtCode=11680&q=소파');

  await expect(page.getByRole('row', { name: /쇼파/ })).toHaveCount(3);
});

test.describe('the fee item form', () => {
  test.beforeEach(async ({ page }) => {
    await openPage(page, '/fees/table/?districtCode=51170');
    await page.getByRole('button', { name: '품목 추가' }).click();
    await fillDialogFields(page, { 분류: '가구류', 품목: '평상', 수수료: '2,000,000' });
  });

  test('names the limit beside a fee that exceeds it', async ({ page }) => {
    await clickDialogButton(page, '추가');

    await expect(getDialog(page).getByLabel('수수료')).toHaveAccessibleDescription(
      '1,000,000 이하로 입력해 주세요.',
    );
  });

  test('opens a confirmation dialog before discarding typed text', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getDialog(page)).toHaveAccessibleName('입력한 내용을 버릴까요?');
  });
});
