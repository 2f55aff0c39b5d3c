import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { openPage, submitAction, waitForToast } from './support/page-actions';

test('issues a receipt that the donor can open', async ({ page, request, resident }) => {
  await resident.patch('/me', { taxId: '900101-2234567' });
  const { id } = await resident.post('/donations', {
    addressId: resident.addressId,
    kind: 'books',
    boxes: 2,
    pickupDate: addCalendarDays(getSeoulDate(new Date()), 2),
    isReceiptRequested: true,
  });
  await openPage(page, `/donations/?id=${id}`);
  await submitAction(page, '수거 완료 처리');

  await submitAction(page, '영수증 발급', { 품목: '아동 전집', 수량: '12', 단가: '2,500' });

  await waitForToast(page, '영수증을 발급했어요.');
  const donation = await resident.get(`/donations/${id}`);
  const receiptResponse = await request.get(donation.receiptUrl);
  expect(donation.amountKrw).toBe(30_000);
  expect(receiptResponse.headers()['content-type']).toBe('application/pdf');
});
