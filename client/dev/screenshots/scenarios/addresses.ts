import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'addresses-book', user: 'resident', route: '/addresses' },
  { name: 'addresses-empty', user: 'new', route: '/addresses' },
  {
    name: 'addresses-selector',
    user: 'resident',
    route: '/',
    runSteps: ({ press, t }) => press(t('addresses.choose')),
  },
  {
    name: 'addresses-new',
    user: 'new',
    route: '/addresses/new',
    async runSteps({ page, press, typeText, capture, t }) {
      await capture('tips');
      await typeText(t('addresses.search.label'), '강남구');
      await page.getByText('서울특별시 강남구 테헤란로 152').waitFor();
      await capture('results');
      await press('서울특별시 강남구 테헤란로 152');
      await page.frameLocator('iframe').locator('canvas').first().waitFor();
      await capture('map');
      await press(t('addresses.map.confirm'));
    },
  },
  {
    name: 'addresses-edit',
    user: 'resident',
    route: async (api) => `/addresses/${await api.findId('/addresses', { isCapital: false })}`,
  },
];
