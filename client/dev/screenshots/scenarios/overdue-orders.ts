import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'orders-overdue',
    user: 'picker',
    route: async (api) => `/orders/${await api.findId('/orders', { totalKrw: 3000 })}`,
    async runSteps({ captureScreenshot, page, pressControl, t, typeText }) {
      await captureScreenshot('1-question');
      await pressControl(t('orders.overdue.reportStillHere'));
      await typeText(t('orders.missed.note'), '주차장 입구 옆에 있어요');
      await captureScreenshot('2-report');
      await pressControl(t('orders.missed.submit'));
      await page.getByText(t('orders.overdue.still_here.title')).waitFor();
    },
  },
];
