import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

async function getTicketRoute(api: ApiClient, status: string): Promise<string> {
  return `/support-tickets/${await api.findId('/support-tickets', { status })}`;
}

export const scenarios: Scenario[] = [
  {
    name: 'support-help',
    user: 'resident',
    route: '/profile',
    async runSteps({ pressControl, captureScreenshot, t }) {
      await captureScreenshot('profile');
      await pressControl(t('support.title'));
      await pressControl(t('support.questions.label.question'));
    },
  },
  {
    name: 'support-unlisted-item',
    user: 'picker',
    route: '/orders/new',
    async runSteps({ page, pressControl, typeText, captureScreenshot, t }) {
      await typeText(t('orders.form.search'), '각게수리');
      await page.getByText(t('support.askWithPhoto')).waitFor();
      await captureScreenshot('no-match');
      await pressControl(t('support.askWithPhoto'));
    },
  },
  {
    name: 'support-record',
    user: 'resident',
    route: async (api) =>
      `/construction-reports/${await api.findId('/construction-reports', { status: 'accepted' })}`,
    async runSteps({ pressControl, captureScreenshot, t }) {
      await captureScreenshot('detail');
      await pressControl(t('support.askAboutRecord'));
      await pressControl(t('support.form.submit'));
    },
  },
  { name: 'support-tickets', user: 'resident', route: '/support-tickets' },
  { name: 'support-answered', user: 'resident', route: (api) => getTicketRoute(api, 'answered') },
  { name: 'support-closed', user: 'resident', route: (api) => getTicketRoute(api, 'closed') },
];
