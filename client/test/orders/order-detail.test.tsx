import { screen, waitFor } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  device,
  moveClock,
  moveServerAndAppClocks,
  openUrl,
  pressControl,
  renderApp,
  restartApp,
  setPaymentOutcomes,
} from '../support';
import { createPaidOrder, createUnpaidOrder } from './fixtures';
import { addItem, goToReviewStep } from './form-steps';

describe('order detail', () => {
  it('moves the date after a failed collection', async () => {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await moveClock('2027-01-09T11:00:00+09:00');
    const operatorApi = await createOperatorApi();
    await operatorApi.post(`/operator/orders/${order.id}/collection-failure`, {
      reason: 'not_found',
    });
    await renderApp({ account: resident, url: `/orders/${order.id}` });

    await pressControl('배출일 변경');
    await pressControl('1월 12일 (화)');
    await pressControl('이 날짜로 변경');

    expect(await screen.findByText('1월 12일 (화)에 내놓아 주세요')).toBeOnTheScreen();
  });

  it('opens the order form with the items of a cancelled order', async () => {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await resident.api.post(`/orders/${order.id}/cancel`);
    await renderApp({ account: resident, url: `/orders/${order.id}` });

    await pressControl('같은 품목 다시 신청');
    await goToReviewStep();

    expect(await screen.findByLabelText('7,000원 결제하기')).toBeEnabled();
  });

  it('explains the deletion of an unpaid order when its countdown ends', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    await screen.findByLabelText('7,000원 결제하기');

    await moveServerAndAppClocks('2027-01-07T10:31:00+09:00');

    expect(await screen.findByText('삭제된 신청이에요')).toBeOnTheScreen();
  });
});

describe('changing a paid order', () => {
  let resident;
  let order;

  beforeEach(async () => {
    resident = await createResident();
    order = await createPaidOrder(resident);
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    await pressControl('품목 변경');
  });

  it('shows the refund for a smaller size in the timeline', async () => {
    await pressControl('쇼파 3인용 줄이기');
    await pressControl('품목 추가');
    await addItem('쇼파 2인용');
    await pressControl('선택 완료');

    await pressControl('변경하기');

    expect(
      await screen.findByText(/제외: 쇼파 3인용\s추가: 쇼파 2인용 1개\s2,000원 환불/),
    ).toBeOnTheScreen();
  });

  it('restores an unsaved change after a restart', async () => {
    await pressControl('쇼파 3인용 늘리기');
    device.confirmAction.mockResolvedValue(false);

    await restartApp(`/orders/${order.id}/amend`);

    expect(await screen.findByLabelText('7,000원 결제하기')).toBeOnTheScreen();
  });

  it('discards an unsaved change once the order has other lines', async () => {
    await pressControl('쇼파 3인용 늘리기');
    const items = [{ feeItemId: order.items[0].feeItemId, qty: 3 }];
    const { id } = await resident.api.post(`/orders/${order.id}/amendments`, { items });

    await resident.api.post('/payments', { orderRef: id, amountKrw: 14_000 });

    expect(await screen.findByLabelText('쇼파 3인용 3')).toBeOnTheScreen();
  });

  it('applies an increase when a declined payment is retried from the order', async () => {
    await setPaymentOutcomes({ paymentOutcome: 'failed' });
    await pressControl('쇼파 3인용 늘리기');
    await pressControl('7,000원 결제하기');
    await screen.findByText('결제하면 이렇게 바뀌어요');
    await setPaymentOutcomes({ paymentOutcome: 'paid' });

    await pressControl('7,000원 결제하기');

    expect(await screen.findByText(/1개 → 2개\s7,000원 추가 결제/)).toBeOnTheScreen();
  });
});

describe('put-out reminder', () => {
  function listReminderInstants() {
    return device.reminders.listScheduled().map((reminder) => reminder.date.toISOString());
  }

  async function renderOrderWithReminder() {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    await waitFor(() => expect(listReminderInstants()).toEqual(['2027-01-08T10:00:00.000Z']));
  }

  it('moves to 19:00 in Seoul on the evening before a new date', async () => {
    await renderOrderWithReminder();

    await pressControl('배출일 변경');
    await pressControl('1월 12일 (화)');
    await pressControl('이 날짜로 변경');

    await waitFor(() => expect(listReminderInstants()).toEqual(['2027-01-11T10:00:00.000Z']));
  });

  it('is removed when the order is cancelled', async () => {
    await renderOrderWithReminder();

    await pressControl('신청 취소');

    await waitFor(() => expect(listReminderInstants()).toEqual([]));
  });

  it('is removed at sign-out', async () => {
    await renderOrderWithReminder();

    openUrl('/profile');
    await pressControl('로그아웃');

    await waitFor(() => expect(listReminderInstants()).toEqual([]));
  });
});

describe('a late order', () => {
  beforeEach(async () => {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await moveClock('2027-01-15T10:00:00+09:00');
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    await screen.findByText('수거가 늦어지고 있어요');
  });

  it('is reported as still here', async () => {
    await pressControl('아직 있어요');
    await pressControl('신고하기');

    expect(await screen.findByText('미수거 신고를 접수했어요')).toBeOnTheScreen();
  });

  it('asks whether the item is back indoors before a cancellation', async () => {
    await pressControl('신청 취소');

    await screen.findByText(/7,000원을 환불/);
    expect(device.confirmAction.mock.lastCall?.[0].title).toBe('물건을 다시 들여놓으셨나요?');
  });

  it('is reported as taken', async () => {
    await pressControl('가져갔어요');

    expect(await screen.findByText('담당자가 확인하고 있어요')).toBeOnTheScreen();
  });
});
