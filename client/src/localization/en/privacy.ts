import type { privacy as korean } from '../ko/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof korean> = {
  headline: 'We keep only what we need',
  introduction: 'We never collect your phone’s location, your contacts or advertising data.',
  storedTitle: 'What we store',
  stored: {
    account: { title: 'Mobile number and name', detail: 'Neighbours never see your number.' },
    addresses: {
      title: 'Addresses',
      detail: 'Until a deal is agreed, partners and neighbours see only your neighbourhood.',
    },
    activity: {
      title: 'Activity, photos and chats',
      detail: 'A photo’s location is removed when you upload it.',
    },
    secrets: {
      title: 'Bank account and tax ID',
      detail: 'Stored encrypted, and only if you add them.',
    },
    payments: {
      title: 'Payments and donation receipts',
      detail: 'Kept for five years, by law. We never receive card details.',
    },
  },
  download: {
    title: 'A copy of your data',
    detail:
      'Your account and activity in one JSON file. Your bank account and tax ID are masked, and photos are links that work for 7 days.',
    action: 'Download my data',
  },
  deletion: {
    headline: 'Before you go',
    receivableKrw: {
      title: '{{amount}} is still due to you',
      detail:
        'It stays yours. Your name, number and bank account are kept, encrypted, until it is paid. Check that your payout account is correct.',
    },
    payableKrw: {
      title: 'You still owe {{amount}}',
      detail:
        'The debt remains, and your business and contact details are kept, encrypted, until it is settled. Make the transfers first.',
    },
    openRecordsTitle: 'These will be cancelled',
    recordCount: '{{count}}',
    partner: {
      title: 'Your work as a partner',
      detail: 'Your quotes, bids and jobs are withdrawn, and your customers are refunded.',
    },
    refund: 'Your refund',
    effectsTitle: 'What happens to your account',
    effects: {
      signOut: {
        title: 'Every device is signed out',
        detail: 'Your profile and posts are hidden, and others see a deleted user.',
      },
      purge: {
        title: 'Your data is erased within 30 days',
        detail:
          'You can join again with the same number, but addresses, photos and chats can’t be restored.',
      },
      retention: {
        title: 'Payments and receipts stay five years',
        detail:
          'By law, apart from your account. Save your donation receipts now: you can’t get them later.',
      },
    },
    consent: 'I understand that this can’t be undone',
    consentRequired: 'Tick the box above to continue.',
    submit: 'Delete my account',
    question: 'Delete your account?',
    message: 'A deleted account can’t be restored.',
    refundMessage:
      '{{amount}} goes back to your payment method. A deleted account can’t be restored.',
    success: 'Your account is deleted. Thank you for using Holgabun.',
  },
};
