import { SERVICE_ICONS } from '../../components/activity-card';

export const RECORD_ICONS = {
  ...SERVICE_ICONS,
  chat_thread: 'chat-outline',
  support_ticket: 'headset',
  partner: 'check-decagram-outline',
  carry_out_job: 'briefcase-outline',
  sale_job: 'briefcase-outline',
  clothes_job: 'briefcase-outline',
  dictionary_entry: 'book-search-outline',
  account: 'shield-account-outline',
} as const;
