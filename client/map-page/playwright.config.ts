import { defineConfig } from '@playwright/test';
import { findChromium } from '../dev/local-servers/chromium';

export default defineConfig({
  testDir: 'test',
  reporter: 'list',
  use: { viewport: { width: 390, height: 500 }, launchOptions: { executablePath: findChromium() } },
});
