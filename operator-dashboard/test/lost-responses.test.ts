import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { getTestNow } from '../../server/dev/test-clock';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  fillDialogFields,
  getDialog,
  getRow,
  openPage,
  submitAction,
  waitForToast,
} from './support/page-actions';

const FORM_CASES = [
  {
    route: '/operator/fee-items',
    getPagePath: () => '/fees/table/?districtCode=51830',
    getValues: (name) => ({ 분류: '가구류', 품목: name, 수수료: '80000' }),
    correction: { 수수료: '8000' },
    savedText: '80,000',
  },
  {
    route: '/operator/dictionary-entries',
    getPagePath: (name) => `/dictionary/?q=${name}`,
    getValues: (name) => ({ '품목 이름': name, '한 줄 안내': '대형폐기물로 신고해요.' }),
    correction: { '한 줄 안내': '종량제 봉투에 버려요.' },
    savedText: '대형폐기물로 신고해요.',
  },
];

function dropNextResponse(page, route) {
  return page.route(
    `**${route}`,
    async (request) => {
      await request.fetch();
      await request.abort();
    },
    { times: 1 },
  );
}

async function submitWithoutResponse(page, { route, getPagePath, getValues }, name) {
  await openPage(page, getPagePath(name));
  await page.getByRole('button', { name: '품목 추가' }).click();
  await fillDialogFields(page, getValues(name));
  await dropNextResponse(page, route);
  await clickDialogButton(page, '추가');
  await expect(getDialog(page).getByRole('alert')).toBeVisible();
}

for (const formCase of FORM_CASES) {
  test.describe(`a lost response of ${formCase.route}`, () => {
    test('leaves one record after a retry', async ({ page }) => {
      await submitWithoutResponse(page, formCase, '옥돌평상');

      await clickDialogButton(page, '추가');

      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(getRow(page, '옥돌평상')).toHaveCount(1);
    });

    test('says that a correction was not saved, and lists what was', async ({ page }) => {
      await submitWithoutResponse(page, formCase, '자개병풍');
      await fillDialogFields(page, formCase.correction);

      await clickDialogButton(page, '추가');

      await expect(getDialog(page)).toContainText('고친 내용은 저장하지 않았어요');
      await expect(getRow(page, '자개병풍')).toContainText(formCase.savedText);
    });
  });
}

test('moves a date once when the request is retried', async ({ page, resident }) => {
  const pickupDate = addCalendarDays(getSeoulDate(getTestNow()), 3);
  const { addressId } = resident;
  const { id } = await resident.post('/donations', {
    addressId,
    kind: 'books',
    boxes: 1,
    pickupDate,
    isReceiptRequested: false,
  });
  await openPage(page, `/donations/?id=${id}`);
  await dropNextResponse(page, '/reschedule');
  await submitAction(page, '날짜 변경', {
    '바꿀 날짜': addCalendarDays(pickupDate, 1),
    사유: '전화 요청',
  });
  await expect(getDialog(page).getByRole('alert')).toBeVisible();

  await clickDialogButton(page, '날짜 변경');

  await waitForToast(page, '날짜를 바꿨어요.');
  const { history } = await resident.get(`/donations/${id}`);
  expect(history.map(({ status }) => status)).toEqual(['booked', 'rescheduled']);
});
