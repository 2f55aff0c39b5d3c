import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { expect } from '@playwright/test';
import { getTestNow } from '../../server/dev/test-clock';
import { findAxeViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openPage, openRow, uploadCsv, waitUntilLoaded } from './support/page-actions';

const PAGES_WITHOUT_DIALOG = [
  '/',
  '/collections/',
  '/crew/?districtCode=11680',
  '/overdue-orders/',
  '/discrepancies/',
  '/payments/',
  '/refunds/?status=all',
  '/settlements/',
  '/district-totals/',
  '/district-totals/?districtCode=11680',
  '/reconciliation/',
  '/districts/profile/?districtCode=36110',
  '/fees/?q=서울',
  '/prohibited-terms/',
  '/deletion-requests/',
  '/audit-log/',
  '/access-log/',
  '/users/?q=김하늘',
  '/settings/',
];
const PAGES_WITH_DIALOG = [
  '/support-tickets/?status=answered',
  '/orders/',
  '/carry-out/',
  '/share-posts/',
  '/construction-reports/?status=all',
  '/donations/?status=all',
  '/partners/?status=all',
  '/price-claims/?status=all',
  '/disputes/?status=all',
  '/content-reports/?status=all',
  '/missing-payouts/?status=all',
  '/sale-listings/?status=accepted',
  '/clothes-pickups/?status=paid',
  '/fees/table/?districtCode=11680&q=쇼파',
  '/dictionary/?q=의자',
  '/suggestions/',
  '/accounts/',
];

// A UUID, an ISO date, a snake_case enum value, a translation key or an unfilled placeholder.
const RAW_VALUE_PATTERN =
  /[\da-f]{8}-[\da-f]{4}-|\b\d{4}-\d\d-\d\d|\b[a-z]+_[a-z]+\b|\b[a-z]+\.[a-z]+[A-Z]|\{\{|undefined|NaN/g;

/** Returns axe's serious violations, and any text that is not meant for people. */
async function findDefects(page) {
  const violations = await findAxeViolations(page);
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  const rawValues = (await page.locator('body').innerText()).match(RAW_VALUE_PATTERN) ?? [];
  return [...seriousViolations, ...rawValues];
}

for (const path of PAGES_WITHOUT_DIALOG) {
  test(`${path} is accessible`, async ({ page }) => {
    await openPage(page, path);

    expect(await findDefects(page)).toEqual([]);
  });
}

for (const path of PAGES_WITH_DIALOG) {
  test(`${path} and its dialog are accessible`, async ({ page }) => {
    await openPage(page, path);
    const pageDefects = await findDefects(page);

    await openRow(page);
    await waitUntilLoaded(page);

    expect([...pageDefects, ...(await findDefects(page))]).toEqual([]);
  });
}

test('a user page is accessible', async ({ page }) => {
  await openPage(page, '/users/?q=김하늘');

  await page.getByRole('button', { name: '김하늘' }).first().click();
  await page.getByRole('heading', { name: '김하늘' }).waitFor();
  await waitUntilLoaded(page);

  expect(await findDefects(page)).toEqual([]);
});

test('a collection list is accessible', async ({ page }) => {
  await openPage(page, `/collections/?districtCode=11680&putOutDate=${getSeoulDate(getTestNow())}`);

  expect(await findDefects(page)).toEqual([]);
});

test('an import preview is accessible', async ({ page }) => {
  await openPage(page, '/fees/table/?districtCode=51190');
  await page.getByRole('button', { name: '수수료표 가져오기' }).click();
  await uploadCsv(page, ['품목,규격,수수료', '쇼파,3인용,7000']);
  await page.getByRole('tabpanel').waitFor();

  expect(await findDefects(page)).toEqual([]);
});

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('the sign-in screen is accessible', async ({ page }) => {
    await openPage(page, '/');

    expect(await findDefects(page)).toEqual([]);
  });
});

test.describe('in English and the dark theme', () => {
  test.use({ locale: 'en-US', colorScheme: 'dark' });

  for (const path of ['/', '/orders/']) {
    test(`${path} is accessible`, async ({ page }) => {
      await openPage(page, path);

      expect(await findDefects(page)).toEqual([]);
    });
  }
});
