import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { apiClient } from '../../src/api/client';
import { redirectSystemPath } from '../../src/app/+native-intent';
import {
  createOperatorApi,
  device,
  dropNextResponse,
  goOffline,
  moveClock,
  openUrl,
  press,
  renderApp,
  restartApp,
  runJobs,
  setPaymentOutcomes,
} from '../support';
import {
  addItem,
  createPaidOrder,
  createResident,
  createUnpaidOrder,
  goToReviewStep,
  RESERVATION_NO_PATTERN,
} from './order-support';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })),
}));

describe('order detail', () => {
  it('acceptance 2: cancelling a scheduled order shows cancelled, then refunded', async () => {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await moveClock('2027-01-08T18:00:00+09:00');
    await setPaymentOutcomes({ refundOutcome: 'failed' });
    await renderApp({ account: resident, url: `/orders/${order.id}` });

    await press('신청 취소');
    expect(await screen.findByText('7,000원을 환불하고 있어요')).toBeOnTheScreen();
    await setPaymentOutcomes({ refundOutcome: 'refunded' });

    // The worker may still hold the first attempt, which a single run would skip.
    await waitFor(async () => {
      await runJobs();
      expect(await resident.api.get(`/payments/${order.paymentId}`)).toMatchObject({
        status: 'refunded',
      });
    });
    expect(await screen.findByText('7,000원을 환불했어요')).toBeOnTheScreen();
  });

  it('acceptance 11: offline, the order list shows cached data under a banner and Pay is disabled', async () => {
    const resident = await createResident();
    await createUnpaidOrder(resident);
    await renderApp({ account: resident, url: '/orders' });
    await press(/^쇼파, 결제 대기/);
    await screen.findByLabelText('7,000원 결제하기');

    goOffline();
    await restartApp('/orders');

    expect(await screen.findByText(/^오프라인이에요/)).toBeOnTheScreen();
    await press(/^쇼파, 결제 대기/);
    expect(await screen.findByLabelText('7,000원 결제하기')).toBeDisabled();
  });

  it('moves the date after a failed collection', async () => {
    const resident = await createResident();
    const order = await createPaidOrder(resident);
    await moveClock('2027-01-09T11:00:00+09:00');
    const operatorApi = await createOperatorApi();
    await operatorApi.post(`/operator/orders/${order.id}/collection-failure`, {
      reason: 'not_found',
    });
    await renderApp({ account: resident, url: `/orders/${order.id}` });

    await press('배출일 변경');
    await press('1월 12일 (화)');
    await press('이 날짜로 변경');

    expect(await screen.findByText('1월 12일 (화)에 내놓아 주세요')).toBeOnTheScreen();
  });

  it('explains the deletion of an unpaid order when its countdown ends', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await moveClock('2027-01-07T10:29:58+09:00');

    await renderApp({ account: resident, url: `/orders/${order.id}` });

    expect(await screen.findByText('삭제된 신청이에요')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('pays on a retry after the gateway declines', async () => {
    await setPaymentOutcomes({ paymentOutcome: 'failed' });
    await renderApp({ account: await createResident(), url: '/orders/new' });
    await addItem('쇼파 3인용');
    await goToReviewStep();
    await press('7,000원 결제하기');
    await screen.findByText(/^결제가 완료되지 않았어요/);

    await setPaymentOutcomes({ paymentOutcome: 'paid' });
    await press('7,000원 다시 결제하기');

    expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
  });

  it('confirms a slow payment once it settles', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await setPaymentOutcomes({ paymentOutcome: 'slow' });
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    await press('7,000원 결제하기');
    await screen.findByText(/^결제 결과를 확인하고 있어요/);

    await setPaymentOutcomes({ paymentOutcome: 'paid' });

    expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
  });

  it('opens the gateway’s checkout page in the system browser', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await setPaymentOutcomes({ paymentOutcome: 'slow' });
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    // The fake gateway has no checkout page.
    const interceptorId = apiClient.interceptors.response.use((response) => {
      if (response.config.url === '/payments') {
        response.data.checkoutUrl = 'https://gateway.example/checkout';
        apiClient.interceptors.response.eject(interceptorId);
      }
      return response;
    });

    await press('7,000원 결제하기');

    await screen.findByText('결제창 다시 열기');
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://gateway.example/checkout',
      'holgabun://payment-return',
      expect.anything(),
    );
  });

  it('opens no route for the gateway’s return link', () => {
    expect(
      redirectSystemPath({ path: 'holgabun://payment-return?result=ok', initial: false }),
    ).toBeNull();
  });

  it('opens Home when the gateway’s return link starts the app', () => {
    expect(redirectSystemPath({ path: 'holgabun://payment-return', initial: true })).toBe('/');
  });

  it('shows the reservation number when the payment’s response is lost', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await renderApp({ account: resident, url: `/orders/${order.id}` });
    dropNextResponse('POST /payments');

    await press('7,000원 결제하기');

    expect(await screen.findByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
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

    await press('배출일 변경');
    await press('1월 12일 (화)');
    await press('이 날짜로 변경');

    await waitFor(() => expect(listReminderInstants()).toEqual(['2027-01-11T10:00:00.000Z']));
  });

  it('is removed when the order is cancelled', async () => {
    await renderOrderWithReminder();

    await press('신청 취소');

    await waitFor(() => expect(listReminderInstants()).toEqual([]));
  });

  it('is removed at sign-out', async () => {
    await renderOrderWithReminder();

    openUrl('/profile');
    await press('로그아웃');

    await waitFor(() => expect(listReminderInstants()).toEqual([]));
  });
});
