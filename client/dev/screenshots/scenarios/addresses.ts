import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'addresses-book', user: 'resident', route: '/addresses' },
  { name: 'addresses-empty', user: 'new', route: '/addresses' },
  {
    name: 'addresses-selector',
    user: 'resident',
    route: '/',
    runSteps: ({ pressControl, t }) => pressControl(t('addresses.choose')),
  },
  {
    name: 'addresses-new',
    user: 'new',
    route: '/addresses/new',
    async runSteps({ page, pressControl, typeText, captureScreenshot, t }) {
      await captureScreenshot('tips');
      await typeText(t('addresses.search.label'), '강남구');
      await page.getByText('서울특별시 강남구 테헤란로 152').waitFor();
      await captureScreenshot('results');
      await pressControl('서울특별시 강남구 테헤란로 152');
      await page.frameLocator('iframe').locator('canvas').first().waitFor();
      await captureScreenshot('map');
      await pressControl(t('addresses.map.confirm'));
    },
  },
  {
    name: 'addresses-unlisted',
    user: 'new',
    route: '/addresses/new',
    async runSteps({ page, pressControl, typeText, captureScreenshot, t }) {
      await captureScreenshot('1-tips');
      await typeText(t('addresses.search.label'), '청호로 426');
      await page.getByText(t('addresses.search.similarTitle')).waitFor();
      await captureScreenshot('2-similar');
      await typeText(t('addresses.search.label'), '인천 중구 하늘달빛로 94 302호');
      await page.getByText(t('addresses.area.neighborhoodQuestion')).waitFor();
      await captureScreenshot('3-split');
      await pressControl(t('addresses.search.chooseFromList'));
      await captureScreenshot('4-neighborhoods');
      await typeText(t('addresses.area.search'), '중산');
      await pressControl(/중산동|Jungsan-dong/);
    },
  },
  {
    name: 'addresses-edit',
    user: 'resident',
    route: async (api) => `/addresses/${await api.findId('/addresses', { isCapital: false })}`,
  },
];
