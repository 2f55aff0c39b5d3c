import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'settlements-list', user: 'partner', route: '/partner/settlements' },
  { name: 'settlements-empty', user: 'secondPartner', route: '/partner/settlements' },
  {
    name: 'settlements-detail',
    user: 'partner',
    route: async (api) =>
      `/partner/settlements/${await api.findId('/partner/settlements', { status: 'transferred' })}`,
  },
];
