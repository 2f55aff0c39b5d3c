import type { Page } from '@holgabun/contracts/common/pagination';
import type { Order } from '@holgabun/contracts/orders/orders';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'orders-overdue',
    user: 'picker',
    route: async (api) => `/orders/${await api.findId('/orders', { totalKrw: 3000 })}`,
    async runSteps({ captureScreenshot, pressControl, t, typeText }) {
      await captureScreenshot('1-question');
      await pressControl(t('orders.overdue.reportStillHere'));
      await typeText(t('orders.missed.note'), '주차장 입구 옆에 있어요');
    },
  },
  {
    name: 'orders-overdue-reported',
    user: 'neighbor',
    async route(api) {
      const { items } = await api.get<Page<Order>>('/orders');
      return `/orders/${items.find((order) => order.overdueReport)?.id}`;
    },
  },
];
