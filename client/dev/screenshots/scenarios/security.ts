import { createPhoneNumber, readSmsCode } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'security-confirm-account',
    route: '/',
    async runSteps({ api, t, pressControl, typeText }) {
      const phone = createPhoneNumber();
      await api.post('/dev/idle-accounts', { phone });
      await typeText(t('auth.signIn.phone'), phone);
      await pressControl(t('auth.signIn.submit'));
      await typeText(t('auth.verify.code'), '');
      await typeText(t('auth.verify.code'), await readSmsCode(api, phone));
      await typeText(t('security.confirmation.answer'), '테헤란로');
    },
  },
  {
    name: 'security-change-phone',
    user: 'new',
    route: '/settings/phone',
    async runSteps({ t, pressControl, typeText, captureScreenshot }) {
      await typeText(t('security.phone.newPhone'), createPhoneNumber());
      await captureScreenshot('form');
      await pressControl(t('auth.signIn.submit'));
      await typeText(t('auth.verify.code'), '204');
    },
  },
  {
    name: 'security-suspended',
    user: 'new',
    route: '/profile',
    async runSteps({ page, api, signInOperator, t }) {
      const { id } = await api.get('/me');
      const operatorApi = await signInOperator();
      await operatorApi.post(`/operator/users/${id}/suspend`, {
        reason: '나눔 받은 물건을 되판다는 신고가 반복됐어요.',
      });
      await page.reload();
      await page.getByText(t('security.suspension.title')).waitFor();
    },
  },
];
