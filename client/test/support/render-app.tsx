import path from 'node:path';
import type { Session } from '@holgabun/contracts/identity/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { PREFERENCES_KEY } from '../../src/config/storage-keys';
import { DeviceServicesContext } from '../../src/context/device-services-context';
import { writeSession } from '../../src/services/session-storage';
import { device } from './device';
import { abortRequests } from './network';
import { cancelQueryTimers, waitForCacheWrites } from './query-timers';

const routes = getMockContext(path.resolve(__dirname, '../../src/app'));

interface RenderOptions {
  /** Without it the app starts signed out. */
  account?: Session;
  url?: string;
  language?: 'ko' | 'en';
}

let currentPathname = '';

function PathnameRecorder({ children }: PropsWithChildren) {
  currentPathname = usePathname();
  return children;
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
  // Expo's `renderRouter` would install fake timers, under which no request completes.
  render(
    <DeviceServicesContext value={device}>
      <ExpoRoot context={routes} location={url} wrapper={PathnameRecorder} />
    </DeviceServicesContext>,
  );
  await screen.findAllByText(/./);
}

export function getPathname() {
  return currentPathname;
}

export function waitForPathname(pathname: string) {
  return waitFor(() => expect(getPathname()).toBe(pathname));
}

export async function closeApp() {
  await cleanupAsync();
  await abortRequests();
  cancelQueryTimers();
}

/** Closes the app once its cache is stored, and starts it again with what is on the device. */
export async function restartApp(url = '/') {
  await waitForCacheWrites();
  await closeApp();
  await renderApp({ url });
}

export async function switchAccount(account: Session, url: string) {
  await closeApp();
  await renderApp({ account, url });
}

export function openUrl(url: string) {
  act(() => router.navigate(url));
}
