import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { getTestNow } from '../../server/dev/test-clock';
import { test } from './support/fixtures';
import { getDialog, openPage, openRow, submitAction, waitForToast } from './support/page-actions';

const TODAY = getSeoulDate(getTestNow());
const NEXT_WEEK = addCalendarDays(TODAY, 7);

test('moves the date of a clothes pickup that a link opened', async ({ page, resident }) => {
  const { id } = await resident.post('/clothes-pickups', {
    addressId: resident.addressId,
    bags: 2,
    estKg: 10,
    pickupDate: addCalendarDays(TODAY, 2),
  });
  await openPage(page, `/clothes-pickups/?id=${id}`);

  await submitAction(page, '날짜 변경', { '바꿀 날짜': NEXT_WEEK, 사유: '전화 요청' });

  await waitForToast(page, '날짜를 바꿨어요.');
  expect((await resident.get(`/clothes-pickups/${id}`)).pickupDate).toBe(NEXT_WEEK);
});

test('keeps a missing payout due when its partner promises to pay', async ({ page }) => {
  await openPage(page, '/missing-payouts/');
  await openRow(page);

  await submitAction(page, '기한 다시 정하기', {
    '입금 기한': NEXT_WEEK,
    사유: '월요일 입금 약속',
  });

  await expect(getDialog(page)).toContainText('송금 대기');
});
