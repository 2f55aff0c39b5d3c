import { createPhoneNumber, readSmsCode } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'auth-sign-in', route: '/sign-in' },
  { name: 'auth-terms', route: '/legal/terms' },
  { name: 'auth-privacy-policy', route: '/legal/privacy' },
  {
    name: 'auth-sign-up',
    route: '/',
    async runSteps({ api, t, pressControl, typeText, captureScreenshot, page }) {
      const phone = createPhoneNumber();
      await typeText(t('auth.signIn.phone'), phone);
      await pressControl(t('auth.signIn.submit'));
      await typeText(t('auth.verify.code'), '204');
      await captureScreenshot('code');
      await typeText(t('auth.verify.code'), await readSmsCode(api, phone));
      await typeText(t('profile.displayName'), '새이웃');
      await pressControl(t('auth.onboarding.consentToAll'));
      await captureScreenshot('onboarding');
      await page.getByText(t('legal.privacy.title')).last().scrollIntoViewIfNeeded();
      await captureScreenshot('consents');
      await pressControl(t('auth.onboarding.submit'));
    },
  },
];
