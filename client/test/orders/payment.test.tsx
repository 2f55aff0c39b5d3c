import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { once } from 'node:events';
import { get } from 'node:http';
import { redirectSystemPath } from '../../src/utils/system-links';
import {
  createResident,
  dropResponseAndRepeat,
  moveClock,
  pressControl,
  renderApp,
  setPaymentOutcomes,
} from '../support';
import { createUnpaidOrder, ORDER_INSTANT, RESERVATION_NO_PATTERN } from './fixtures';
import { addItem, goToReviewStep } from './form-steps';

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
  await screen.findByText(/^7,000원 결제 결과를 확인하고 있어요/);

  await setPaymentOutcomes({ paymentOutcome: 'paid' });

  expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
});

it('confirms the order after Pay on the gateway’s page redirects to the app', async () => {
  const resident = await createResident();
  const order = await createUnpaidOrder(resident);
  await setPaymentOutcomes({ paymentOutcome: 'checkout' });
  await renderApp({ account: resident, url: `/orders/${order.id}` });
  await pressControl('7,000원 결제하기');
  await screen.findByText('결제창 다시 열기');
  const [checkoutUrl, returnUrl] = openAuthSessionAsync.mock.lastCall;

  const [response] = await once(get(`${checkoutUrl}/pay`, { agent: false }), 'response');

  expect(response.resume().headers.location).toBe(returnUrl);
  expect(await screen.findByText('배출 신청이 끝났어요')).toBeOnTheScreen();
});

it('offers Pay again after the pending payment of a reopened order is abandoned', async () => {
  const resident = await createResident();
  const order = await createUnpaidOrder(resident);
  await setPaymentOutcomes({ paymentOutcome: 'slow' });
  await resident.api.post('/payments', { orderRef: order.id, amountKrw: 7000 });
  await renderApp({ account: resident, url: `/orders/${order.id}` });

  await pressControl('결제 그만두기');

  expect(await screen.findByLabelText('7,000원 결제하기')).toBeEnabled();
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
  dropResponseAndRepeat('POST /payments');

  await pressControl('7,000원 결제하기');

  expect(await screen.findByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
});
