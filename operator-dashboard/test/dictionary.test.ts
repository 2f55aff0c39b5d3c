import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  fillDialogFields,
  getDialog,
  openPage,
  openRow,
  waitForToast,
} from './support/page-actions';

test('finds an entry by an alias that an operator added', async ({ page, resident }) => {
  await openPage(page, '/dictionary/?q=전기밥솥');
  await openRow(page, '전기밥솥');
  const aliasesField = getDialog(page).getByLabel('다른 이름');
  await aliasesField.fill(`${await aliasesField.inputValue()}, 취사도우미`);

  await clickDialogButton(page, '저장');

  await waitForToast(page, '사전을 수정했어요.');
  const { items } = await resident.get('/dictionary', { q: '취사도우미' });
  expect(items[0].name).toBe('전기밥솥');
});

test('finds a suggested item after it is accepted as a new entry', async ({ page, resident }) => {
  await resident.post('/dictionary/suggestions', { name: '석빙고모형' });
  await openPage(page, '/suggestions/');
  await openRow(page, '석빙고모형');
  await clickDialogButton(page, '새 품목으로 추가');
  await fillDialogFields(page, { '한 줄 안내': '대형폐기물로 신고해요.' });

  await clickDialogButton(page, '저장하고 반영');

  await waitForToast(page, '제안을 사전에 반영했어요.');
  const { items } = await resident.get('/dictionary', { q: '석빙고모형' });
  expect(items[0].method).toBe('대형폐기물로 신고해요.');
});

test('shows the error of one alias beside the list of aliases', async ({ page }) => {
  await openPage(page, '/dictionary/');
  await page.getByRole('button', { name: '품목 추가' }).click();
  await fillDialogFields(page, { '다른 이름': `평상, ${'가'.repeat(61)}` });

  await clickDialogButton(page, '추가');

  await expect(getDialog(page).getByLabel('다른 이름')).toHaveAccessibleDescription(
    '60자까지 입력할 수 있어요.',
  );
});

test('keeps every field of an entry that is saved without an edit', async ({ page }) => {
  const listResponse = await page.request.get('/operator/dictionary-entries?q=김치냉장고');
  const [entry] = (await listResponse.json()).items;
  await openPage(page, `/dictionary/?id=${entry.id}`);

  await clickDialogButton(page, '저장');

  await waitForToast(page, '사전을 수정했어요.');
  const entryResponse = await page.request.get(`/operator/dictionary-entries/${entry.id}`);
  expect(await entryResponse.json()).toEqual({
    ...entry,
    constructionWasteType: null,
    source: 'operator',
    revision: expect.any(Number),
  });
});

test('clears the construction waste type of an entry', async ({ page }) => {
  const response = await page.request.post('/operator/dictionary-entries', {
    data: {
      name: '구들장조각',
      wasteType: 'construction',
      constructionWasteType: 'tile',
      method: '공사장 폐기물로 신고해요.',
    },
  });
  const { id } = await response.json();
  await openPage(page, `/dictionary/?id=${id}`);

  await getDialog(page).getByLabel('공사장 폐기물 종류').selectOption('미리 선택하지 않음');
  await clickDialogButton(page, '저장');
  await waitForToast(page, '사전을 수정했어요.');

  const entryResponse = await page.request.get(`/operator/dictionary-entries/${id}`);
  expect((await entryResponse.json()).constructionWasteType).toBeNull();
});

test('refuses to save over an edit that another operator made', async ({ page, context }) => {
  const otherPage = await context.newPage();
  for (const editorPage of [page, otherPage]) {
    await openPage(editorPage, '/dictionary/?q=병풍');
    await openRow(editorPage, '병풍');
  }
  await fillDialogFields(page, { '한 줄 안내': '끈으로 묶어서 내놓아요.' });
  await fillDialogFields(otherPage, { '한 줄 안내': '접어서 내놓아요.' });
  await clickDialogButton(otherPage, '저장');
  await waitForToast(otherPage, '사전을 수정했어요.');

  await clickDialogButton(page, '저장');

  await expect(getDialog(page)).toContainText('그사이 내용이 바뀌어 저장하지 않았어요.');
});
