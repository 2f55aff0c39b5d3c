import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { apiClient } from '../../src/api/client';
import { redirectSystemPath } from '../../src/utils/system-links';
import {
  createResident,
  dropNextResponse,
  moveClock,
  pressControl,
  renderApp,
  setPaymentOutcomes,
} from '../support';
import { createUnpaidOrder, ORDER_INSTANT, RESERVATION_NO_PATTERN } from './fixtures';
import { addItem, goToReviewStep } from './form-steps';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })),
}));

beforeEach(() => moveClock(ORDER_INSTANT));

it('pays on a retry after the gateway declines', async () => {
  await setPaymentOutcomes({ paymentOutcome: 'failed' });
  await renderApp({ account: await createResident(), url: '/orders/new' });
  await addItem('쇼파 3인용');
  await goToReviewStep();
  await pressControl('7,000원 결제하기');
  await screen.findByText(/^결제가 완료되지 않았어요/);

  await setPaymentOutcomes({ paymentOutcome: 'paid' });
  await pressControl('7,000원 다시 결제하기');

  expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
});

it('confirms a slow payment once it settles', async () => {
  const resident = await createResident();
  const order = await createUnpaidOrder(resident);
  await setPaymentOutcomes({ paymentOutcome: 'slow' });
  await renderApp({ account: resident, url: `/orders/${order.id}` });
  await pressControl('7,000원 결제하기');
  await screen.findByText(/^결제 결과를 확인하고 있어요/);

  await setPaymentOutcomes({ paymentOutcome: 'paid' });

  expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
});

describe('with a checkout page, which the fake gateway lacks', () => {
  let interceptorId;

  beforeEach(() => {
    interceptorId = apiClient.interceptors.response.use((response) => {
      if (response.config.url.startsWith('/payments')) {
        response.data.checkoutUrl = 'https://gateway.example/checkout';
      }
      return response;
    });
  });

  afterEach(() => apiClient.interceptors.response.eject(interceptorId));

  it('opens the gateway’s checkout page in the system browser', async () => {
    const resident = await createResident();
    const order = await createUnpaidOrder(resident);
    await setPaymentOutcomes({ paymentOutcome: 'slow' });
    await renderApp({ account: resident, url: `/orders/${order.id}` });

    await pressControl('7,000원 결제하기');

    await screen.findByText('결제창 다시 열기');
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      'https://gateway.example/checkout',
      'holgabun://payment-return',
      expect.anything(),
    );
  });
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

  await pressControl('7,000원 결제하기');

  expect(await screen.findByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
});
