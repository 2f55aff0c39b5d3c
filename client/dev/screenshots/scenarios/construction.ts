import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

async function findReportRoute(api: ApiClient, status: string): Promise<string> {
  return `/construction-reports/${await api.findId('/construction-reports', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'construction-new',
    user: 'picker',
    route: '/construction-reports/new',
    async runSteps({ page, press, typeText, capture, t }) {
      const dateCards = page.getByRole('radio');
      await dateCards.nth(1).click();
      await dateCards.nth((await dateCards.count()) / 2 + 3).click();
      await capture('site');
      await press(t('common.next'));
      await press(t('construction.wasteTypes.concrete'));
      await press(t('construction.wasteTypes.tile'));
      await typeText(t('construction.weight'), '6000');
      await press(t('common.next'));
      await capture('waste');
      await typeText(t('construction.weight'), '1,200');
      await press(t('common.next'));
      await typeText(t('construction.vehicleNo'), '80바1234');
      await capture('transport');
      await press(t('construction.submit'));
      await page.getByText(/^CW-/).waitFor();
    },
  },
  {
    name: 'construction-outside-seoul',
    user: 'resident',
    route: '/construction-reports/new',
    async runSteps({ press, t }) {
      await press(t('construction.site'));
      await press('부모님 댁');
    },
  },
  {
    name: 'construction-accepted',
    user: 'resident',
    route: (api) => findReportRoute(api, 'accepted'),
  },
  {
    name: 'construction-rejected',
    user: 'neighbor',
    route: (api) => findReportRoute(api, 'rejected'),
  },
];
