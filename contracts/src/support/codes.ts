export const SUPPORT_NOTIFICATION_TYPES = [
  'support_ticket_answered',
  'support_ticket_expired',
] as const;
