import type { security as korean } from '../ko/security';
import type { Translation } from '../translation';

export const security: Translation<typeof korean> = {
  errors: {
    ACCOUNT_CONFIRMATION_REQUIRED: 'One more check that this account is yours.',
    CONFIRMATION_INCORRECT:
      'That doesn’t match the account. Tries left: {{remainingAttemptCount}}.',
    CONFIRMATION_LOCKED: 'Too many answers didn’t match. Contact support, or start a new account.',
    CONFIRMATION_EXPIRED: 'This check has timed out. Go back and get a new code.',
    PHONE_IN_USE: 'Another account uses this number. Delete that account, or contact support.',
    PHONE_RECENTLY_CHANGED:
      'Your phone number changed recently. To keep your money safe, you can change the account from {{availableAt}}.',
    PHONE_REQUIRED: 'Add your phone number in Profile first.',
    CODE_REQUIRED: 'This needs a code by text message.',
    ACCOUNT_SUSPENDED: 'You can’t do this while your account is suspended. Profile shows why.',
    OPEN_LIMIT_REACHED:
      'You can have {{limit}} open $t(security.quotaNames.{{quotaName}}) at a time. Try again when one has ended.',
    DAILY_LIMIT_REACHED:
      'The limit is {{limit}} $t(security.quotaNames.{{quotaName}}) a day. Try again tomorrow.',
  },
  quotaNames: {
    disposal_plan: 'plans',
    share_post: 'giveaway posts',
    sale_listing: 'sale listings',
    pickup_request: 'pickup requests',
    carry_out: 'carry-out requests',
    clothes_pickup: 'clothes pickups',
    donation: 'donations',
    construction_report: 'construction waste reports',
    support_ticket: 'help requests',
    photo: 'photos',
    content_report: 'reports',
    chat_message: 'chat messages',
    data_export: 'data downloads',
  },
  notifications: {
    account_warned: 'You received a warning for breaking the terms of service. Reason: {{reason}}',
    account_suspended: 'Your account was suspended. Reason: {{reason}}',
    account_reinstated: 'Your suspension was lifted. Reason: {{reason}}',
    phone_changed: 'Your phone number was changed. If it wasn’t you, contact support.',
    payout_account_changed: 'Your payout account was changed. If it wasn’t you, contact support.',
  },
  title: 'Security',
  callSupport: 'Call support',
  confirmation: {
    title: 'Confirm your account',
    headline: 'Welcome back!\nIs this your account?',
    description:
      'Phone numbers change hands, so we ask one thing before opening your addresses and records.',
    answer: 'Your name in the app, or your road',
    answerHint: 'Either is enough. Write the road in Korean, such as 세종대로.',
    submit: 'Continue to my account',
    newHeading: 'New to Holgabun?',
    newDescription: 'The account may belong to someone who had this number before you.',
    newLabel: 'Start a new account',
    newQuestion: 'Start a new account?',
    newMessage:
      'Addresses and records don’t move to the new account, and this number will no longer open the old one.',
  },
  phone: {
    title: 'Change phone number',
    current: 'Current number',
    currentCaption: 'For signing in and for text messages',
    newPhone: 'New mobile number',
    newPhoneHint: 'Your addresses and records stay as they are.',
    unchanged: 'That is your current number.',
    notice:
      'We tell your old number about the change. For 24 hours you can’t change your payout account.',
    success: 'Your phone number was changed',
    missingTitle: 'Add your phone number',
    missingMessage:
      'A new account was started with your old number. Add the one you use now, so that you can sign in again.',
    missingAction: 'Add a number',
  },
  otherDevices: {
    label: 'Sign out other devices',
    question: 'Sign out all other devices?',
    message: 'Only this phone stays signed in.',
    success: 'Other devices were signed out',
  },
  suspension: {
    title: 'Your account is suspended',
    message:
      'Reason: {{reason}}\nDisposal stickers, refunds, payouts, help and account deletion still work.',
  },
};
