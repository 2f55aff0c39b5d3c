import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'privacy-settings', user: 'resident', route: '/settings/privacy' },
  { name: 'privacy-delete-resident', user: 'resident', route: '/settings/delete-account' },
  { name: 'privacy-delete-partner', user: 'partner', route: '/settings/delete-account' },
  { name: 'privacy-delete-new-account', user: 'new', route: '/settings/delete-account' },
  { name: 'sms-settings-resident', user: 'resident', route: '/settings/sms' },
  { name: 'sms-settings-partner', user: 'partner', route: '/settings/sms' },
  {
    name: 'legal-home-notice',
    user: 'resident',
    route: '/',
    runSteps: ({ page }) => page.getByText(/구름호스팅/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'legal-processors',
    route: '/legal/privacy',
    runSteps: ({ page, t }) =>
      page
        .getByText(t('legal.processorList.smsProvider'), { exact: true })
        .scrollIntoViewIfNeeded(),
  },
];
