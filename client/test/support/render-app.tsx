import path from 'node:path';
import type { Session } from '@holgabun/contracts/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { PREFERENCES_KEY } from '../../src/config/storage-keys';
import { DeviceServicesContext } from '../../src/context/device-services-context';
import { writeSession } from '../../src/services/session-storage';
import { device } from './device';
import { abortRequests } from './network';
import { cancelQueryTimers, hasPendingCacheWrite } from './query-timers';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../src/app');

interface RenderOptions {
  /** Without it the app starts signed out. */
  account?: Session;
  url?: string;
  language?: 'ko' | 'en';
}

let currentApp: { getPathname(): string };

function DeviceServicesProvider({ children }: PropsWithChildren) {
  return <DeviceServicesContext value={device}>{children}</DeviceServicesContext>;
}

/** Starts the app as a link to `url` would, and waits for its first screen. */
export async function renderApp({ account, url = '/', language }: RenderOptions = {}) {
  if (account) {
    await writeSession(device.secureStore, account);
  }
  if (language) {
    await AsyncStorage.setItem(
      PREFERENCES_KEY,
      JSON.stringify({ state: { language, theme: 'system' } }),
    );
  }
  currentApp = renderRouter(ROUTES_DIRECTORY, { initialUrl: url, wrapper: DeviceServicesProvider });
  // `renderRouter` installs fake timers, under which no request completes.
  jest.useRealTimers();
  await screen.findAllByText(/./);
}

export function getPathname() {
  return currentApp.getPathname();
}

/** Closes the app once its cache is stored, and starts it again with what is on the device. */
export async function restartApp(url = '/') {
  await waitFor(() => expect(hasPendingCacheWrite()).toBe(false));
  screen.unmount();
  await abortRequests();
  cancelQueryTimers();
  await renderApp({ url });
}

export function openUrl(url: string) {
  act(() => router.navigate(url));
}
