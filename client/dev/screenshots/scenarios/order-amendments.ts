import type { Page } from '@holgabun/contracts/common/pagination';
import type { Order } from '@holgabun/contracts/orders/orders';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'orders-amend',
    user: 'resident',
    route: async (api) => `/orders/${await api.findId('/orders', { status: 'paid' })}`,
    async runSteps({ api, captureScreenshot, page, pressControl, t, typeText }) {
      await page.getByText(t('orders.statuses.order.amended')).scrollIntoViewIfNeeded();
      await captureScreenshot('1-timeline');
      await page.getByLabel(t('orders.payments.receipt')).scrollIntoViewIfNeeded();
      await captureScreenshot('2-payments');
      await pressControl(t('orders.amend.action'));
      await captureScreenshot('3-items');
      await pressControl(t('orders.amend.addItem'));
      await typeText(t('orders.form.search'), '냉장고');
      await pressControl(new RegExp(t('orders.form.add', { label: '.*500 ?L (이상|or more)' })));
      await captureScreenshot('4-picker');
      await pressControl(t('orders.amend.closePicker'));
      await captureScreenshot('5-difference');

      await api.put('/dev/payment-gateway', { paymentOutcome: 'slow' });
      await pressControl(new RegExp(t('payments.pay', { amount: '.*10,000.*' })));
      await page.getByLabel(t('payments.abandon')).waitFor();
      await page.getByText(t('orders.pendingAmendment.title')).scrollIntoViewIfNeeded();
      await captureScreenshot('6-pending-payment');
      await pressControl(t('payments.abandon'));
      await page.getByLabel(t('payments.abandon')).waitFor({ state: 'detached' });
      await api.put('/dev/payment-gateway', { paymentOutcome: 'paid' });
      await captureScreenshot('7-unpaid');
      await pressControl(t('orders.pendingAmendment.discard'));
    },
  },
  {
    name: 'orders-amend-wrong-size',
    user: 'picker',
    async route(api) {
      const { items } = await api.get<Page<Order>>('/orders');
      return `/orders/${items.find((order) => order.collectionFailure)?.id}`;
    },
    async runSteps({ captureScreenshot, page, pressControl, t }) {
      await captureScreenshot('1-notice');
      await pressControl(t('orders.amend.correctSize'));
      await captureScreenshot('2-items');
      await page.getByText(t('orders.form.locationHint')).scrollIntoViewIfNeeded();
    },
  },
];
