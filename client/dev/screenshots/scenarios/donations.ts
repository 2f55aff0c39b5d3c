import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function routeToDonation(status: string) {
  return async (api: ApiClient) => `/donations/${await api.findId('/donations', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'donations-new',
    user: 'picker',
    route: '/donations/new',
    async runSteps({ t, page, press, capture }) {
      await capture('goods');
      await press(t('common.next'));
      await page.getByText(t('common.tomorrow'), { exact: true }).click();
      await capture('pickup');
      await press(t('donations.form.submit'));
    },
  },
  { name: 'donations-list', user: 'resident', route: '/donations' },
  { name: 'donations-booked', user: 'resident', route: routeToDonation('booked') },
  { name: 'donations-receipted', user: 'resident', route: routeToDonation('receipted') },
  { name: 'donations-tax-id', user: 'resident', route: '/settings/tax-id' },
];
