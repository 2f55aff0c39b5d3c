import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function routeToPickup(fields: Record<string, unknown>) {
  return async (api: ApiClient) =>
    `/clothes-pickups/${await api.findId('/clothes-pickups', fields)}`;
}

function routeToJob(listPath: string) {
  return async (api: ApiClient) =>
    `/partner/clothes-pickups/${await api.findId(listPath, { kind: 'clothes' })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'clothes-new',
    user: 'resident',
    route: '/clothes-pickups/new',
    async runSteps({ t, press, typeText, capture }) {
      await typeText(t('clothes.estimatedWeight'), '12.5');
      await capture('amount');
      await press(t('common.next'));
    },
  },
  { name: 'clothes-paid', user: 'resident', route: routeToPickup({ status: 'paid' }) },
  { name: 'clothes-unclaimed', user: 'resident', route: routeToPickup({ isUnclaimed: true }) },
  { name: 'clothes-job-open', user: 'partner', route: routeToJob('/partner/job-board') },
  {
    name: 'clothes-job-weighing',
    user: 'partner',
    route: routeToJob('/partner/jobs'),
    async runSteps({ t, press, typeText, capture }) {
      await capture('claimed');
      await press(t('clothes.job.weigh'));
      await typeText(t('clothes.weighing.weight'), '18.4');
    },
  },
];
