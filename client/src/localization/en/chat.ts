import type { chat as korean } from '../ko/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof korean> = {
  errors: { CHAT_BLOCKED: 'You can’t exchange messages with this neighbour.' },
  notifications: {},
  statuses: {},
  title: 'Chat',
  introduction: 'Agree on a pickup time. The item is free, so report anyone who asks for money.',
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
