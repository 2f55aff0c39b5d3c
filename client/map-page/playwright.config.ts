import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/local-servers/chromium';

export default defineConfig({
  testDir: 'test',
  reporter: 'dot',
  // These only end a test that hangs. They allow for other suites on the same cores.
  timeout: 180_000,
  expect: { timeout: 60_000 },
  use: { viewport: { width: 390, height: 500 }, launchOptions: { executablePath: findChromium() } },
});
