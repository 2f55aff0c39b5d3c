import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

async function getReportRoute(api: ApiClient, status: string): Promise<string> {
  return `/construction-reports/${await api.findId('/construction-reports', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'construction-new',
    user: 'picker',
    route: '/construction-reports/new',
    async runSteps({ page, pressControl, typeText, captureScreenshot, t }) {
      const dateCards = page.getByRole('radio');
      await dateCards.nth(1).click();
      await dateCards.nth((await dateCards.count()) / 2 + 3).click();
      await captureScreenshot('site');
      await pressControl(t('common.next'));
      await pressControl(t('construction.wasteTypes.concrete'));
      await pressControl(t('construction.wasteTypes.tile'));
      await typeText(t('construction.weight'), '6000');
      await pressControl(t('common.next'));
      await captureScreenshot('waste');
      await typeText(t('construction.weight'), '1,200');
      await pressControl(t('common.next'));
      await typeText(t('construction.vehicleNo'), '80바1234');
      await captureScreenshot('transport');
      await pressControl(t('construction.submit'));
      await page.getByText(/^CW-/).waitFor();
    },
  },
  {
    name: 'construction-outside-seoul',
    user: 'resident',
    route: '/construction-reports/new',
    async runSteps({ pressControl, t }) {
      await pressControl(t('construction.site'));
      await pressControl('부모님 댁');
    },
  },
  {
    name: 'construction-accepted',
    user: 'resident',
    route: (api) => getReportRoute(api, 'accepted'),
  },
  {
    name: 'construction-rejected',
    user: 'neighbor',
    route: (api) => getReportRoute(api, 'rejected'),
  },
];
