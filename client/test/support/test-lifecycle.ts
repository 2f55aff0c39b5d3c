import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { useServerClock } from '../../src/store/server-time';
import { resetServer } from './api';
import { resetDevice } from './device';
import { resetNetwork } from './network';
import { closeApp } from './render-app';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 8;

beforeEach(async () => {
  // Responses from the real API arrive between a test's steps, as they do on a phone. React's
  // setting for end-to-end tests lets it render them without `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
  useServerClock.setState({ offsetMs: 0 });
  resetDevice();
  resetNetwork();
});

afterEach(async () => {
  await closeApp();
  await resetServer();
});
