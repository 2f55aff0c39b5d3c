import type { chat as korean } from '../ko/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof korean> = {
  errors: {
    CHAT_BLOCKED: 'You can’t exchange messages with this person.',
    CHAT_RECIPIENT_DELETED: 'This account was deleted, so it can’t receive messages.',
  },
  title: 'Chat',
  titleWithUnread: 'Chat ({{count}})',
  closed: 'This chat has ended.',
  openRecord: 'View details',
  deletedRecord: 'Deleted item',
  attachPhotos: 'Attach photos',
  photoCount: '{{count}} photos',
  photoCount_one: '1 photo',
  serviceIntroduction:
    'Ask about the items or the visit. A new price or date counts only when it is set on the details screen.',
  shareIntroduction:
    'Agree on a pickup time. The item is free, so report anyone who asks for money.',
  reservationHint: 'Reserved · Pickup details',
  message: 'Message',
  placeholder: 'Write a message',
  send: 'Send',
  sending: 'Sending',
  sendFailed: 'Not sent',
  resend: 'Resend',
  discard: 'Delete the unsent message',
  read: 'Read',
  me: 'You',
  deletedMessage: 'This message was deleted.',
  loadOlder: 'Show earlier messages',
  messageMenu: 'Message options',
};
