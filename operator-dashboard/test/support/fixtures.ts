import { test as baseTest } from '@playwright/test';
import { PagePool } from './page-pool';
import { createResident } from './residents';

export const test = baseTest.extend({
  isSignedIn: [true, { option: true }],

  pagePool: [({ browser }, provide) => provide(new PagePool(browser)), { scope: 'worker' }],

  page: async ({ pagePool, locale, viewport, colorScheme, isSignedIn }, provide) => {
    const page = await pagePool.acquirePage({ locale, viewport, colorScheme });
    if (isSignedIn) {
      await page.request.post('/dev/operator-sign-in', { failOnStatusCode: true });
    }
    await provide(page);
    await pagePool.releasePage(page);
  },

  context: ({ page }, provide) => provide(page.context()),

  resident: async ({ request }, provide) => provide(await createResident(request)),
  neighbor: async ({ request }, provide) => provide(await createResident(request)),
});
