import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

async function getRequestRoute(api: ApiClient, status: string): Promise<string> {
  return `/carry-out/${await api.findId('/carry-out', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'carry-out-form',
    user: 'resident',
    route: '/carry-out/new',
    async runSteps({ t, pressControl, typeText, captureScreenshot }) {
      await captureScreenshot('items');
      await typeText(t('carryOut.fields.items'), '3인용 소파 1개');
      await pressControl(t('common.next'));
      await typeText(t('carryOut.form.floor'), '12');
      await captureScreenshot('location');
      await pressControl(t('common.next'));
    },
  },
  {
    name: 'carry-out-open',
    user: 'neighbor',
    route: (api) => getRequestRoute(api, 'open'),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('collapsed');
      await pressControl(t('carryOut.comparison.showRequest'));
    },
  },
  {
    name: 'carry-out-quotes',
    user: 'resident',
    route: (api) => getRequestRoute(api, 'quoted'),
    runSteps: ({ pressControl }) => pressControl(/45,000/),
  },
  { name: 'carry-out-booked', user: 'resident', route: (api) => getRequestRoute(api, 'booked') },
  {
    name: 'carry-out-edit',
    user: 'resident',
    route: async (api) => `${await getRequestRoute(api, 'quoted')}/edit`,
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('items');
      await pressControl(t('common.next'));
      await captureScreenshot('location');
      await pressControl(t('common.next'));
    },
  },
  {
    name: 'carry-out-extra-charge',
    user: 'picker',
    route: (api) => getRequestRoute(api, 'booked'),
  },
  {
    name: 'carry-out-date-proposal',
    user: 'neighbor',
    route: (api) => getRequestRoute(api, 'booked'),
    async runSteps({ t, pressControl, captureScreenshot }) {
      await captureScreenshot('received');
      await pressControl(t('carryOut.dateProposal.open'));
    },
  },
  { name: 'carry-out-done', user: 'resident', route: (api) => getRequestRoute(api, 'done') },
  {
    name: 'carry-out-review',
    user: 'resident',
    route: (api) => getRequestRoute(api, 'done'),
    runSteps: ({ t, page }) => page.getByLabel(t('partners.review.stars', { count: 4 })).click(),
  },
  { name: 'carry-out-claimed', user: 'neighbor', route: (api) => getRequestRoute(api, 'done') },
  {
    name: 'carry-out-price-claim',
    user: 'resident',
    route: async (api) => `${await getRequestRoute(api, 'done')}/price-claim`,
    runSteps: ({ t, typeText }) => typeText(t('carryOut.priceClaim.lowerPrice'), '30,000'),
  },
  {
    name: 'carry-out-dispute',
    user: 'resident',
    route: async (api) => `${await getRequestRoute(api, 'done')}/dispute`,
  },
  {
    name: 'carry-out-cancelled',
    user: 'neighbor',
    async route(api) {
      const request = await api.post(
        '/carry-out',
        await api.get(await getRequestRoute(api, 'open')),
      );
      await api.post(`/carry-out/${request.id}/cancel`);
      return `/carry-out/${request.id}`;
    },
  },
];
