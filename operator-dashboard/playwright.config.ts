import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from '../client/dev/local-servers/chromium';

// Each worker has its own API, and all suites share PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  globalSetup: './test/support/global-setup.ts',
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  reporter: 'dot',
  // These only end a test that hangs. They allow for other suites on the same cores.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: process.env[`TEST_API_URL_${process.env.TEST_PARALLEL_INDEX}`],
    locale: 'ko-KR',
    // A date that was formatted in the browser's time zone in place of Seoul's would be wrong in this one.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 1440, height: 900 },
    reducedMotion: 'reduce',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // Without a GPU, Chromium would emulate one, which is slower than its software compositor.
        '--disable-gpu',
        // A page lives for seconds, too briefly for V8's slowest compiler to pay off.
        '--js-flags=--no-turbofan --no-flush-bytecode',
      ],
    },
  },
});
