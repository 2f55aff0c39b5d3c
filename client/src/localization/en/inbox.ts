import type { inbox as korean } from '../ko/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof korean> = {
  title: 'Inbox',
  segments: { updates: 'Updates', chats: 'Chats' },
  markAllRead: 'Mark all read',
  unread: 'Unread',
  unreadMessages: '{{count}} unread',
  noMessages: 'Send the first message.',
  noChatsTitle: 'No chats yet',
  noChatsMessage: 'A chat opens when a pickup request is accepted.',
  noUpdatesTitle: 'No updates yet',
  noUpdatesMessage: 'Start an order or a post, and its progress shows up here.',
  sms: {
    title: 'SMS alerts',
    recipient: 'We text {{phone}}. We never send ads.',
    noRecipient: 'To get texts, add a mobile number in Profile.',
    isUrgentSmsEnabled: {
      label: 'Urgent updates',
      description:
        'A failed collection, a moved or cancelled visit, a first quote or an answer from support, if you don’t read it within 2 minutes.',
    },
    isJobDigestEnabled: {
      label: 'New jobs',
      description:
        'The number of new jobs in your area, at most every 30 minutes and {{limit}} times a day, and never from 9 PM to 8 AM.',
    },
    alwaysSent: {
      title: 'Sent even when off',
      description:
        'Verification codes, reservation numbers, refunds, and changes of your payout account or mobile number.',
    },
    dailyLimit:
      'Apart from codes and account changes, we send up to {{limit}} texts a day. Later updates are in the app.',
  },
};
