import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'home-resident', user: 'resident', route: '/' },
  { name: 'home-picker', user: 'picker', route: '/' },
  { name: 'home-partner', user: 'partner', route: '/' },
  { name: 'activity', user: 'resident', route: '/activity' },
  { name: 'profile', user: 'resident', route: '/profile' },
  { name: 'profile-edit', user: 'resident', route: '/settings/profile' },
  {
    name: 'profile-language',
    user: 'resident',
    route: '/profile',
    runSteps: ({ t, pressControl }) => pressControl(t('profile.language')),
  },
  { name: 'not-found', user: 'resident', route: '/no-such-page' },
];
