import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure } from '@testing-library/react-native';
import { setPaymentOutcomes } from './api';
import { resetClocks } from './clocks';
import { resetDevice } from './device';
import { abortRequests, resetNetwork, setApiReachable } from './network';
import { closeApp } from './render-app';

configure({ asyncUtilTimeout: 30_000 });

// Responses from the real API arrive between a test's steps, as they do on a phone. React's
// setting for end-to-end tests lets it render them without `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

beforeEach(async () => {
  await AsyncStorage.clear();
  resetDevice();
  resetNetwork();
});

afterEach(async () => {
  // Requests end before the app unmounts, because Expo Router would queue a later navigation and
  // apply it to the next test's app.
  setApiReachable(false);
  await act(abortRequests);
  await closeApp();
  await resetClocks();
  await setPaymentOutcomes({ paymentOutcome: 'paid', refundOutcome: 'refunded' });
});
