import type { auth as korean } from '../ko/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof korean> = {
  signIn: {
    headline: 'Let it go.\nFeel lighter.',
    tagline: 'Dispose of, give away, sell or donate bulky things',
    phone: 'Mobile number',
    phoneHint: 'New here? This number creates your account. Neighbours never see it.',
    submit: 'Get a code',
  },
  verify: {
    title: 'Verify your number',
    headline: 'Enter the 6-digit code from the text message',
    sentTo: 'We sent it to {{phone}}.',
    code: 'Verification code',
    remaining: '{{time}} left',
    incomplete: 'Enter all 6 digits.',
    resend: 'Get a new code',
    resendIn: 'You can get a new code in {{count}} s.',
    resent: 'We sent a new code',
  },
  onboarding: {
    title: 'Sign up',
    headline: 'Welcome!\nWhat should we call you?',
    consentToAll: 'Agree to all',
    submit: 'Get started',
  },
};
