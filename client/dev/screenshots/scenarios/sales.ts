import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function routeToListing(status: string) {
  return async (api: ApiClient) =>
    `/sale-listings/${await api.findId('/sale-listings', { status })}`;
}

function routeToJob(state: string, status: string) {
  return async (api: ApiClient) =>
    `/partner/sale-listings/${await api.findId(`/partner/jobs?state=${state}`, { kind: 'purchase', status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'sales-new',
    user: 'resident',
    route: '/sale-listings/new',
    async runSteps({ t, page, press, typeText, capture }) {
      await press(t('sales.categories.refrigerator'));
      await typeText(t('sales.item.brand'), 'LG 디오스');
      await typeText(t('sales.item.age'), '4');
      await capture('item');
      await press(t('common.next'));
      await press(t('sales.conditions.B.label'));
      const buffer = await page.screenshot();
      const fileChooserPromise = page.waitForEvent('filechooser');
      await press(t('photos.sources.gallery'));
      await (
        await fileChooserPromise
      ).setFiles({ name: 'item.png', mimeType: 'image/png', buffer });
      await capture('condition');
      await press(t('common.next'));
    },
  },
  { name: 'sales-bids', user: 'resident', route: routeToListing('bidding') },
  { name: 'sales-lower-price', user: 'resident', route: routeToListing('accepted') },
  { name: 'sales-paid', user: 'resident', route: routeToListing('collected') },
  { name: 'sales-no-bid', user: 'resident', route: routeToListing('closed_no_bid') },
  {
    name: 'sales-job-bid',
    user: 'partner',
    route: routeToJob('offered', 'bidding'),
    async runSteps({ t, press, capture }) {
      await capture('listing');
      await press(t('sales.job.bid.change'));
    },
  },
  {
    name: 'sales-job-won',
    user: 'partner',
    route: routeToJob('active', 'accepted'),
    async runSteps({ t, press, capture }) {
      await capture('detail');
      await press(t('sales.job.schedule.change'));
      await capture('schedule');
      await press(t('common.close'));
      await press(t('sales.job.propose.action'));
    },
  },
  { name: 'sales-job-payout', user: 'partner', route: routeToJob('active', 'collected') },
  { name: 'sales-payout-account', user: 'resident', route: '/settings/payout-account' },
];
