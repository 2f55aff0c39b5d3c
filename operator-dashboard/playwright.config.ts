import { defineConfig } from '@playwright/test';
import { findChromium } from '../client/dev/local-servers/chromium';

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  globalSetup: './test/support/global-setup.ts',
  workers: 2,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env[`TEST_API_URL_${process.env.TEST_PARALLEL_INDEX}`],
    locale: 'ko-KR',
    // A date that was formatted in the browser's time zone in place of Seoul's would be wrong in this one.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 1440, height: 900 },
    // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
