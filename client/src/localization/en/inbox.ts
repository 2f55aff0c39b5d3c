import type { inbox as korean } from '../ko/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof korean> = {
  errors: {},
  notifications: {},
  statuses: {},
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
};
