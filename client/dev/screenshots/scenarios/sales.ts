import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function createListingRoute(status: string, fields: Record<string, unknown> = {}) {
  return async (api: ApiClient) =>
    `/sale-listings/${await api.findId('/sale-listings', { status, ...fields })}`;
}

function createAssignmentRoute(state: string, status: string) {
  return async (api: ApiClient) =>
    `/partner/sale-listings/${await api.findId(`/partner/jobs?state=${state}`, { kind: 'purchase', status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'sales-new',
    user: 'resident',
    route: '/sale-listings/new',
    async runSteps({ t, pressControl, typeText, attachPhotos, captureScreenshot }) {
      await pressControl(t('sales.categories.refrigerator'));
      await typeText(t('sales.item.brand'), 'LG 디오스');
      await typeText(t('sales.item.age'), '4');
      await captureScreenshot('item');
      await pressControl(t('common.next'));
      await pressControl(t('sales.conditions.B.label'));
      await attachPhotos('refrigerator');
      await captureScreenshot('condition');
      await pressControl(t('common.next'));
    },
  },
  { name: 'sales-bids', user: 'resident', route: createListingRoute('bidding') },
  {
    name: 'sales-lower-price',
    user: 'resident',
    route: createListingRoute('accepted', { category: 'sofa' }),
  },
  {
    name: 'sales-missed',
    user: 'resident',
    route: createListingRoute('accepted', { proposedPriceKrw: null }),
  },
  { name: 'sales-paid', user: 'resident', route: createListingRoute('collected') },
  { name: 'sales-no-bid', user: 'resident', route: createListingRoute('closed_no_bid') },
  {
    name: 'sales-job-bid',
    user: 'partner',
    route: createAssignmentRoute('offered', 'bidding'),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('listing');
      await pressControl(t('sales.job.bid.change'));
    },
  },
  {
    name: 'sales-job-won',
    user: 'partner',
    route: createAssignmentRoute('active', 'accepted'),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('detail');
      await pressControl(t('sales.job.schedule.change'));
      await captureScreenshot('schedule');
      await pressControl(t('common.close'));
      await pressControl(t('sales.job.propose.action'));
    },
  },
  {
    name: 'sales-job-payout',
    user: 'partner',
    route: createAssignmentRoute('active', 'collected'),
  },
  { name: 'sales-suspended-debtor', user: 'suspendedPartner', route: '/partner/status' },
  { name: 'sales-payout-account', user: 'resident', route: '/settings/payout-account' },
];
