import type * as korean from '../ko/shell';

export const shell: typeof korean.shell = {
  brand: 'Holgabun',
  product: 'Operations',
  documentTitle: '{{title}} · Holgabun Operations',
  languageName: 'English',
  menu: 'Menu',
  notifications: 'Notifications',
  skipToContent: 'Skip to content',
  findOrder: 'Reservation or phone number',
  useLightTheme: 'Use the light theme',
  useDarkTheme: 'Use the dark theme',
  signOut: 'Sign out',
  notFoundTitle: 'Page not found',
  notFoundDescription: 'Check the address, or pick a page from the menu.',
  forbiddenTitle: 'Your role cannot open this page',
  forbiddenDescription: 'If your work needs it, ask an administrator.',
  goToStart: 'Go to your start page',
  goToOverview: 'Go to the overview',
};

export const navigationGroups: typeof korean.navigationGroups = {
  disposal: 'Disposal',
  review: 'Review',
  money: 'Money',
  data: 'Reference data',
  administration: 'Administration',
};

export const navigation: typeof korean.navigation = {
  overview: 'Overview',
  orders: 'Sticker orders',
  collections: 'Collections',
  carryOut: 'Carry-out',
  construction: 'Construction waste',
  donations: 'Donations',
  partners: 'Partners',
  priceClaims: 'Lowest-price claims',
  disputes: 'Disputes',
  contentReports: 'Reported content',
  payments: 'Payments',
  refunds: 'Refunds',
  settlements: 'Settlements',
  missingPayouts: 'Missing payouts',
  districtTotals: 'District totals',
  fees: 'Fee tables',
  dictionary: 'Dictionary',
  suggestions: 'Suggestions',
  deletionRequests: 'Deletion requests',
  accounts: 'Operators',
  auditLog: 'Audit log',
  settings: 'Settings',
};

export const signIn: typeof korean.signIn = {
  title: 'Operator sign-in',
  headline: 'Heavy things gone, a lighter neighbourhood',
  tagline: 'Orders, collections, partner reviews and settlements in one place.',
  requestCode: 'Send me a code',
  code: 'Verification code',
  codeHint: 'Enter the 6 digits sent to your phone within {{minutes}} minutes.',
  submit: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code was sent.',
  forgottenPassword: 'If you forgot your password, ask an administrator to reset it.',
  expiredTitle: 'Your session has expired',
  expiredDescription: 'Sign in again to continue where you were.',
};
