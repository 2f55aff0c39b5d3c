import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function createPickupRoute(fields: Record<string, unknown>) {
  return async (api: ApiClient) =>
    `/clothes-pickups/${await api.findId('/clothes-pickups', fields)}`;
}

function createAssignmentRoute(listPath: string, status = 'booked') {
  return async (api: ApiClient) =>
    `/partner/clothes-pickups/${await api.findId(listPath, { kind: 'clothes', status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'clothes-new',
    user: 'resident',
    route: '/clothes-pickups/new',
    async runSteps({ t, pressControl, typeText, captureScreenshot }) {
      await typeText(t('clothes.estimatedWeight'), '12.5');
      await captureScreenshot('amount');
      await pressControl(t('common.next'));
    },
  },
  { name: 'clothes-paid', user: 'resident', route: createPickupRoute({ status: 'paid' }) },
  { name: 'clothes-unclaimed', user: 'resident', route: createPickupRoute({ isUnclaimed: true }) },
  {
    name: 'clothes-missed',
    user: 'resident',
    route: createPickupRoute({ isMissed: true }),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('detail');
      await pressControl(t('sales.replacePartner.action'));
    },
  },
  {
    name: 'clothes-job-correction',
    user: 'partner',
    route: createAssignmentRoute('/partner/jobs', 'collected'),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('detail');
      await pressControl(t('clothes.correction.action'));
    },
  },
  { name: 'clothes-job-open', user: 'partner', route: createAssignmentRoute('/partner/job-board') },
  {
    name: 'clothes-job-weighing',
    user: 'partner',
    route: createAssignmentRoute('/partner/jobs'),
    async runSteps({ t, pressControl, typeText, captureScreenshot }) {
      await captureScreenshot('claimed');
      await pressControl(t('clothes.job.weigh'));
      await typeText(t('clothes.weighing.weight'), '18.4');
    },
  },
];
