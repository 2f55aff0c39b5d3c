import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'privacy-settings', user: 'resident', route: '/settings/privacy' },
  { name: 'privacy-delete-resident', user: 'resident', route: '/settings/delete-account' },
  { name: 'privacy-delete-partner', user: 'partner', route: '/settings/delete-account' },
  { name: 'privacy-delete-new-account', user: 'new', route: '/settings/delete-account' },
  { name: 'sms-settings-resident', user: 'resident', route: '/settings/sms' },
  { name: 'sms-settings-partner', user: 'partner', route: '/settings/sms' },
];
