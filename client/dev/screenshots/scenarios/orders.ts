import { randomUUID } from 'node:crypto';
import type { Scenario, ScenarioTools } from '../scenario';

function createOrderRoute(status: string, suffix = ''): Scenario['route'] {
  return async (api) => `/orders/${await api.findId('/orders', { status })}${suffix}`;
}

async function addItem(
  { pressControl, typeText, t }: ScenarioTools,
  itemName: string,
  sizePattern: string,
) {
  await typeText(t('orders.form.search'), itemName);
  await pressControl(new RegExp(t('orders.form.add', { label: `.*${sizePattern}` })));
}

export const scenarios: Scenario[] = [
  { name: 'orders-list', user: 'resident', route: '/orders' },
  { name: 'orders-detail', user: 'resident', route: createOrderRoute('paid') },
  { name: 'orders-refunded', user: 'resident', route: createOrderRoute('refunded') },
  {
    name: 'orders-confirmation',
    user: 'resident',
    route: createOrderRoute('paid', '/confirmation'),
  },
  {
    name: 'orders-not-collected',
    user: 'neighbor',
    route: async (api) => `/orders/${await api.findId('/orders', { totalKrw: 5000 })}`,
    async runSteps({ captureScreenshot, pressControl, t }) {
      await captureScreenshot('notice');
      await pressControl(t('orders.reschedule.action'));
    },
  },
  { name: 'orders-deleted', user: 'resident', route: `/orders/${randomUUID()}` },
  { name: 'orders-new-without-address', user: 'new', route: '/orders/new' },
  {
    name: 'orders-new',
    user: 'resident',
    route: '/orders/new',
    async runSteps(tools) {
      const { api, captureScreenshot, page, pressControl, t } = tools;
      await captureScreenshot('1-items');
      await addItem(tools, '쇼파', '3(인용|-person)');
      await addItem(tools, '냉장고', '500L (이상|or more)');
      await captureScreenshot('2-search');
      await pressControl(t('common.next'));
      await captureScreenshot('3-put-out');
      await pressControl(t('common.next'));
      await captureScreenshot('4-review');
      await api.put('/dev/payment-gateway', { paymentOutcome: 'failed' });
      await pressControl(/17,000/);
      await page.getByText(t('payments.failed')).waitFor();
      await api.put('/dev/payment-gateway', { paymentOutcome: 'paid' });
    },
  },
];
