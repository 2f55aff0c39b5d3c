import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { getTestNow } from '../../server/dev/test-clock';
import { test } from './support/fixtures';
import {
  clickDialogButton,
  fillDialogFields,
  getDialog,
  openPage,
  submitAction,
  waitForToast,
} from './support/page-actions';

/** Marks a new donation collected, and returns its id. */
async function collectDonation(page, resident) {
  await resident.patch('/me', { taxId: '900101-2234567' });
  const { id } = await resident.post('/donations', {
    addressId: resident.addressId,
    kind: 'books',
    boxes: 2,
    pickupDate: addCalendarDays(getSeoulDate(getTestNow()), 2),
    isReceiptRequested: true,
  });
  await openPage(page, `/donations/?id=${id}`);
  await submitAction(page, '수거 완료 처리');
  return id;
}

/** Enters a valuation of 30,000 KRW for a new donation, and returns the donation's id. */
async function fillValuation(page, resident) {
  const id = await collectDonation(page, resident);
  await clickDialogButton(page, '영수증 발급');
  await fillDialogFields(page, { 품목: '아동 전집', 수량: '12', 단가: '2,500' });
  return id;
}

async function confirmPreview(page) {
  await clickDialogButton(page, '미리 보기');
  await clickDialogButton(page, '영수증 발급');
  await expect(getDialog(page).getByRole('button', { name: '발급 취소' })).toBeVisible();
}

test('books a donation again that was marked collected by mistake', async ({ page, resident }) => {
  const id = await collectDonation(page, resident);

  await submitAction(page, '수거 완료 되돌리기', { 사유: '다른 기부와 혼동' });
  await waitForToast(page, '예약 상태로 되돌렸어요.');

  expect((await resident.get(`/donations/${id}`)).status).toBe('booked');
});

test('issues a receipt that the donor can open', async ({ page, request, resident }) => {
  const id = await fillValuation(page, resident);

  await confirmPreview(page);

  const donation = await resident.get(`/donations/${id}`);
  const receiptResponse = await request.get(donation.receiptUrl);
  expect(donation.amountKrw).toBe(30_000);
  expect(receiptResponse.headers()['content-type']).toBe('application/pdf');
});

test('opens a preview on Enter without issuing the receipt', async ({ page, resident }) => {
  const id = await fillValuation(page, resident);

  await page.keyboard.press('Enter');

  await expect(getDialog(page)).toContainText('이대로 발급할까요?');
  expect((await resident.get(`/donations/${id}`)).status).toBe('collected');
});

test('reissues a voided receipt from its valuation', async ({ page, resident }) => {
  const id = await fillValuation(page, resident);
  await confirmPreview(page);
  await submitAction(page, '발급 취소', { 사유: '수량 오류' });

  await clickDialogButton(page, '영수증 발급');
  await fillDialogFields(page, { 수량: '21' });
  await confirmPreview(page);

  expect((await resident.get(`/donations/${id}`)).amountKrw).toBe(52_500);
});

test('voids a receipt from the register', async ({ page, resident }) => {
  const id = await fillValuation(page, resident);
  await confirmPreview(page);
  await openPage(page, '/donations/receipts/');
  const row = page.getByRole('row').filter({ has: page.locator(`[href$="${id}"]`) });

  await row.getByRole('button', { name: '발급 취소' }).click();
  await fillDialogFields(page, { 사유: '중복 발급' });
  await clickDialogButton(page, '발급 취소');

  await expect(row).toContainText(/취소됨.*중복 발급/);
});
