import { test as baseTest } from '@playwright/test';
import { BrowserContextPool } from './browser-context-pool';
import { createResident } from './residents';

export const test = baseTest.extend({
  isSignedIn: [true, { option: true }],

  contextPool: [
    ({ browser }, provide) => provide(new BrowserContextPool(browser)),
    { scope: 'worker' },
  ],

  context: async ({ contextPool, locale, isSignedIn }, provide) => {
    const context = await contextPool.acquireContext(locale);
    if (isSignedIn) {
      await context.request.post('/dev/operator-sign-in', { failOnStatusCode: true });
    }
    await provide(context);
    await contextPool.releaseContext(context);
  },

  page: async ({ context, viewport, colorScheme }, provide) => {
    const page = await context.newPage();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await provide(page);
  },

  resident: async ({ request }, provide) => provide(await createResident(request)),
  neighbor: async ({ request }, provide) => provide(await createResident(request)),
});
