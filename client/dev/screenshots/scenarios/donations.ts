import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function createDonationRoute(status: string) {
  return async (api: ApiClient) => `/donations/${await api.findId('/donations', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'donations-new',
    user: 'picker',
    route: '/donations/new',
    async runSteps({ t, page, pressControl, captureScreenshot }) {
      await captureScreenshot('goods');
      await pressControl(t('common.next'));
      await page.getByText(t('common.tomorrow'), { exact: true }).click();
      await captureScreenshot('pickup');
      await pressControl(t('donations.form.submit'));
    },
  },
  { name: 'donations-list', user: 'resident', route: '/donations' },
  { name: 'donations-booked', user: 'resident', route: createDonationRoute('booked') },
  { name: 'donations-receipted', user: 'resident', route: createDonationRoute('receipted') },
  { name: 'donations-tax-id', user: 'resident', route: '/settings/tax-id' },
];
